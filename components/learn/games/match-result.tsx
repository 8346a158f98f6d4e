import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroPanel } from '@/components/ui/hero-panel';
import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import { goBack } from '@/hooks/navigation';
import type { MatchRound } from '@/lib/study/match';
import { PAIR_COUNT } from '@/lib/study/rounds';
import { formatDuration } from '@/lib/study/stopwatch';

import { ResultLayout, ResultWordList } from './result-layout';

interface MatchResultProps {
  round: MatchRound;
  seconds: number;
  onNewRound(): void;
}

export function MatchResult({
  round: { columns, bestSeconds },
  seconds,
  onNewRound,
}: MatchResultProps): ReactElement {
  const { t } = useTranslation();
  const pairCount = columns.tl.length;
  const isRecord = pairCount === PAIR_COUNT && seconds < (bestSeconds ?? Infinity);

  function describeRecord(): string {
    if (pairCount < PAIR_COUNT) return t('games.smallGrid');
    if (bestSeconds === null) return t('games.firstRecord');
    return isRecord
      ? t('games.newRecord', { count: bestSeconds - seconds })
      : t('learn.bestTime', { time: formatDuration(bestSeconds) });
  }

  return (
    <ResultLayout
      game="match"
      secondaryAction={{ label: t('games.done'), onPress: goBack }}
      primaryAction={{ label: t('games.playAgain'), onPress: onNewRound }}
    >
      <HeroPanel className="items-center">
        <Icon name={isRecord ? 'trophy' : 'timer-outline'} size={44} color={isRecord ? 'sun' : 'white'} />
        <Typography
          role="heading"
          aria-label={t('games.elapsedTime', { time: formatDuration(seconds) })}
          variant="displayLarge"
          color="white"
        >
          {formatDuration(seconds)}
        </Typography>
        <Typography color="white" className="max-w-full text-center">
          {describeRecord()}
        </Typography>
      </HeroPanel>
      <ResultWordList
        label={t('games.pairs', { count: pairCount })}
        words={columns.tl.map((entry) => ({ entry }))}
      />
    </ResultLayout>
  );
}
