import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroPanel } from '@/components/ui/hero-panel';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Typography } from '@/components/ui/typography';
import { goBack } from '@/hooks/navigation';
import { useSetting } from '@/hooks/use-settings';
import { useDailySummary } from '@/hooks/use-study';
import { listMistakes, type Answer, type RoundResult } from '@/lib/study/rounds';

import { ResultLayout, ResultWordList, RoundStatistics } from './result-layout';

interface ScoreResultProps {
  result: RoundResult;
  answers: readonly Answer[];
  onRetry(): void;
  onNewRound(): void;
}

const GOOD_SCORE_RATIO = 0.7;

function getPraiseKey(scoreRatio: number): 'games.praisePerfect' | 'games.praiseGood' | 'games.praiseLow' {
  if (scoreRatio === 1) return 'games.praisePerfect';
  return scoreRatio >= GOOD_SCORE_RATIO ? 'games.praiseGood' : 'games.praiseLow';
}

function ScoreCard({ result: { correct, total } }: { result: RoundResult }): ReactElement {
  const { t } = useTranslation();
  const dailyGoal = useSetting('dailyGoal');
  const { data: summary } = useDailySummary();
  return (
    <HeroPanel className="items-center">
      <ProgressRing size={150} progress={correct / total} label={t('games.score', { correct, total })}>
        <Typography
          variant="display"
          color="white"
          maxFontSizeMultiplier={1.1}
        >{`${correct}/${total}`}</Typography>
      </ProgressRing>
      <Typography role="heading" variant="title" color="white" className="mt-3 max-w-full text-center">
        {t(getPraiseKey(correct / total))}
      </Typography>
      {summary && (
        <Typography color="white" className="max-w-full text-center">
          {summary.isGoalMet
            ? t('learn.goalReachedMessage')
            : t('games.goalRemaining', { count: dailyGoal - summary.wordsStudied })}
        </Typography>
      )}
    </HeroPanel>
  );
}

/** The end of a Word Quiz or a Spelling Quiz. */
export function ScoreResult({ result, answers, onRetry, onNewRound }: ScoreResultProps): ReactElement {
  const { t } = useTranslation();
  const mistakes = listMistakes(answers);
  const count = mistakes.length;
  const newRoundAction = { label: t('games.newQuiz'), onPress: onNewRound };
  const practisedEntries = [...new Set(answers.map(({ entry }) => entry))];
  return (
    <ResultLayout
      game={result.game}
      secondaryAction={count > 0 ? newRoundAction : { label: t('games.done'), onPress: goBack }}
      primaryAction={
        count > 0 ? { label: t('games.retryMistakes', { count }), onPress: onRetry } : newRoundAction
      }
    >
      <ScoreCard result={result} />
      <RoundStatistics durationSeconds={result.durationSeconds} />
      {count > 0 ? (
        <ResultWordList
          label={t('games.reviewCount', { count })}
          words={mistakes.map(({ entry, isSkipped, response }) => ({
            entry,
            mistakeLabel: isSkipped ? t('games.skipped') : t('games.response', { response }),
          }))}
        />
      ) : (
        <ResultWordList
          label={t('games.practisedWords')}
          words={practisedEntries.map((entry) => ({ entry }))}
        />
      )}
    </ResultLayout>
  );
}
