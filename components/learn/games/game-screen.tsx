import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useId, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';
import { useStudyContext } from '@/hooks/use-study';
import type { StudyContext } from '@/lib/study/context';
import { MINIMUM_WORD_COUNTS, type Game } from '@/lib/study/rounds';
import { parseStudySource, type StudySource } from '@/lib/study/sources';

import { RoundSkeleton } from './round-skeleton';

export interface RoundProps<Round> {
  round: Round;
  source: StudySource;
  onNewRound(): void;
}

interface GameScreenProps<Round> {
  game: Game;
  /** Resolves to null when the source has too few words. */
  loadRound(context: StudyContext): Promise<Round | null>;
  RoundView: ComponentType<RoundProps<Round>>;
}

function TooFewWordsView({ game, source }: { game: Game; source: StudySource }): ReactElement {
  const { t } = useTranslation();
  const count = MINIMUM_WORD_COUNTS[game];
  const allWordsAction: ButtonProps = {
    label: t('games.useAllWords'),
    onPress: () => router.setParams({ source: 'all' }),
  };
  return (
    <ScreenScrollView>
      {source === 'favourites' ? (
        <StateView
          icon="heart"
          tone="pink"
          title={t('games.needsFavourites')}
          message={t('games.needsFavouritesMessage', { count })}
          actions={[
            { label: t('games.findWords'), icon: 'search', onPress: () => router.dismissTo('/') },
            allWordsAction,
          ]}
        />
      ) : (
        <StateView
          icon="person"
          tone="violet"
          title={t('games.needsWords')}
          message={t('games.needsWordsMessage', { count })}
          actions={[
            { label: t('word.add'), icon: 'add', onPress: () => router.replace('/word/new') },
            allWordsAction,
          ]}
        />
      )}
    </ScreenScrollView>
  );
}

/** Loads a round for the route's `source`. A round is a snapshot: later writes do not change it. */
export function GameScreen<Round>({ game, loadRound, RoundView }: GameScreenProps<Round>): ReactElement {
  const { t } = useTranslation();
  const source = parseStudySource(useLocalSearchParams().source);
  const createContext = useStudyContext(source);
  const screenId = useId();
  const [roundNumber, setRoundNumber] = useState(0);
  const roundQuery = useQuery({
    queryKey: ['round', screenId, source, roundNumber],
    queryFn: () => loadRound(createContext()),
    gcTime: 0,
  });
  return (
    <Screen>
      {!roundQuery.data && <ScreenHeader leading="close" title={t(`learn.${game}`)} />}
      <QueryView query={roundQuery} skeleton={<RoundSkeleton game={game} />}>
        {(round) =>
          round ? (
            <RoundView
              key={`${source}-${roundNumber}`}
              round={round}
              source={source}
              onNewRound={() => setRoundNumber(roundNumber + 1)}
            />
          ) : (
            <TooFewWordsView game={game} source={source} />
          )
        }
      </QueryView>
    </Screen>
  );
}
