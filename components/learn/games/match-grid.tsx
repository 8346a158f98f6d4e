import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { LANGUAGES } from '@/lib/language';
import type { MatchRound, MatchTile } from '@/lib/study/match';
import { getWordText } from '@/lib/study/word-text';

import { AnswerSurface, type AnswerStatus } from './answer-surface';
import { WordText } from './word-text';

interface MatchGridProps {
  columns: MatchRound['columns'];
  getStatus(tile: MatchTile): AnswerStatus;
  onPress(tile: MatchTile): void;
}

function PairTile({
  tile,
  status,
  onPress,
}: {
  tile: MatchTile;
  status: AnswerStatus;
  onPress(): void;
}): ReactElement {
  const isMatched = status === 'matched';
  return (
    <Touchable
      role="checkbox"
      aria-label={getWordText(tile.entry, tile.language)}
      aria-checked={isMatched || status === 'selected'}
      disabled={isMatched}
      onPress={() => onPress()}
      className="flex-1"
    >
      <AnswerSurface status={status}>
        <View className="min-h-14 grow items-center justify-center px-2 py-1">
          <WordText
            {...tile}
            variant={tile.language === 'ja' ? 'heading' : 'strong'}
            color={isMatched ? 'green' : 'text'}
            isCentered
          />
        </View>
        {(isMatched || status === 'incorrect') && (
          <View className="absolute right-2 top-2">
            <Icon
              name={isMatched ? 'checkmark-circle' : 'close-circle'}
              color={isMatched ? 'green' : 'red'}
            />
          </View>
        )}
      </AnswerSurface>
    </Touchable>
  );
}

/** Tagalog on the left and Japanese on the right. The rows share the free height. */
export function MatchGrid({ columns, getStatus, onPress }: MatchGridProps): ReactElement {
  const rows = columns.tl.map((_, rowIndex) =>
    LANGUAGES.flatMap((language): MatchTile[] => {
      const entry = columns[language][rowIndex];
      return entry ? [{ entry, language }] : [];
    }),
  );
  return (
    <View className="grow gap-2.5">
      {rows.map((tiles, rowIndex) => (
        <View key={rowIndex} className="grow flex-row gap-2.5">
          {tiles.map((tile) => (
            <PairTile
              key={tile.language}
              tile={tile}
              status={getStatus(tile)}
              onPress={() => onPress(tile)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
