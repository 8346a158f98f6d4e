import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { GroupLabel } from '@/components/ui/group-label';
import { ScreenScrollView } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { Typography } from '@/components/ui/typography';
import { openTranslate, openWord } from '@/hooks/navigation';
import type { SearchResults } from '@/hooks/use-search';
import { MAX_WORD_LENGTH } from '@/lib/dictionary/user-word';
import { getMatchReference } from '@/lib/dictionary/word-reference';
import { containsJapanese } from '@/lib/japanese/kana';
import { reverseDirection } from '@/lib/language';

import { MatchRow } from './match-row';

const MAX_QUOTED_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 4;

function ReverseMatches({ query, direction, reverseMatches }: SearchResults): ReactElement {
  const { t } = useTranslation();
  const matchDirection = reverseDirection(direction);
  return (
    <>
      <GroupLabel label={t(`common.${matchDirection}`)} />
      <ListCard>
        {reverseMatches.map((match, index) => (
          <MatchRow
            key={index}
            match={match}
            direction={matchDirection}
            query={query}
            showsDerivation={index === 0}
          />
        ))}
      </ListCard>
    </>
  );
}

/** `matches` holds only suggestions. */
export function NoMatchView(results: SearchResults): ReactElement {
  const { query, direction, matches, reverseMatches } = results;
  const { t } = useTranslation();
  const isJapanese = containsJapanese(query);
  const characters = [...query];
  const quotedQuery =
    characters.length > MAX_QUOTED_LENGTH ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…` : query;
  const word = characters.slice(0, MAX_WORD_LENGTH).join('');
  const addWord = (): void =>
    router.push({ pathname: '/word/new', params: isJapanese ? { ja: word } : { tl: word } });
  const actions: ButtonProps[] = [
    { label: t('dictionary.addThisWord'), icon: 'add', onPress: addWord },
    {
      label: t('dictionary.translateAsSentence'),
      icon: 'language',
      onPress: () =>
        openTranslate({ text: query, direction: isJapanese ? 'ja-tl' : 'tl-ja', origin: 'typed' }),
    },
  ];

  return (
    <ScreenScrollView>
      {reverseMatches.length > 0 ? (
        <>
          <ReverseMatches {...results} />
          <GroupLabel label={t('dictionary.noMatch')} />
          <Typography color="muted" className="-mt-1 px-1">
            {t(`dictionary.noMatch-${direction}`, { query: quotedQuery })}
          </Typography>
          <View className="gap-2">
            {actions.map((action) => (
              <Button key={action.label} variant="neutral" {...action} />
            ))}
          </View>
        </>
      ) : (
        <StateView
          isCompact
          icon="search"
          tone="blue"
          title={t('dictionary.noMatch')}
          message={t('dictionary.noMatchMessage', { query: quotedQuery })}
          actions={actions}
        />
      )}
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
