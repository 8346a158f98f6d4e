import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/ui/choice-chip';
import { ScreenScrollView } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { Typography } from '@/components/ui/typography';
import { openTranslate, openWord } from '@/hooks/navigation';
import type { SearchResults } from '@/hooks/use-search';
import { MAX_WORD_LENGTH } from '@/lib/dictionary/user-word';
import { getMatchReference } from '@/lib/dictionary/word-reference';
import { containsJapanese } from '@/lib/japanese/kana';

const MAX_QUOTED_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 4;

/** `matches` holds only typo suggestions. */
export function NoMatchView({ query, direction, matches }: SearchResults): ReactElement {
  const { t } = useTranslation();
  const isJapanese = containsJapanese(query);
  const characters = [...query];
  const quotedQuery =
    characters.length > MAX_QUOTED_LENGTH ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…` : query;
  const messageKey =
    isJapanese && direction === 'tl-ja' ? 'dictionary.noTagalogMatch' : 'dictionary.noMatchMessage';
  const word = characters.slice(0, MAX_WORD_LENGTH).join('');
  const addWord = (): void =>
    router.push({ pathname: '/word/new', params: isJapanese ? { ja: word } : { tl: word } });

  return (
    <ScreenScrollView>
      <StateView
        isCompact
        icon="search"
        tone="blue"
        title={t('dictionary.noMatch')}
        message={t(messageKey, { query: quotedQuery })}
        actions={[
          { label: t('dictionary.addThisWord'), icon: 'add', onPress: addWord },
          {
            label: t('dictionary.translateAsSentence'),
            icon: 'language',
            onPress: () =>
              openTranslate({ text: query, direction: isJapanese ? 'ja-tl' : direction, origin: 'typed' }),
          },
        ]}
      />
      {matches.length > 0 && (
        <View className="flex-row flex-wrap items-center justify-center gap-2">
          <Typography variant="small" color="muted">
            {t('dictionary.didYouMean')}
          </Typography>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map((match, index) => {
            const reference = getMatchReference(match, direction);
            return (
              <ChoiceChip
                key={index}
                label={reference.japaneseWord ?? match.entry.stressedTl}
                onPress={() => openWord(reference)}
              />
            );
          })}
        </View>
      )}
    </ScreenScrollView>
  );
}
