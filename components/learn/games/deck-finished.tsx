import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { mergeClassNames } from '@/components/ui/class-names';
import { HeroPanel } from '@/components/ui/hero-panel';
import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import { goBack } from '@/hooks/navigation';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { useStudyQuery } from '@/hooks/use-study';
import { formatDate, formatTime } from '@/lib/i18n/format';
import type { InterfaceLanguage } from '@/lib/settings';
import { loadDeckStatus, type DeckStatus } from '@/lib/study/flashcards';
import type { Answer, RoundResult } from '@/lib/study/rounds';
import type { StudySource } from '@/lib/study/sources';

import { ResultLayout, ResultWordList, RoundStatistics } from './result-layout';

interface DeckFinishedProps {
  source: StudySource;
  /** Undefined when nothing was due. */
  result: RoundResult | undefined;
  answers: readonly Answer[];
  onNewRound(): void;
}

function describeStatus(t: TFunction, status: DeckStatus, now: Date, language: InterfaceLanguage): string {
  const { availableCount, nextDueTime: dueTime } = status;
  if (availableCount > 0) return t('learn.wordCount', { count: availableCount });
  if (!dueTime) return t('games.newCardsTomorrow');
  const dayCount = differenceInCalendarDays(dueTime, now);
  if (dayCount === 0) return t('games.nextDueTime', { time: formatTime(dueTime) });
  return dayCount === 1
    ? t('games.nextDueTomorrow')
    : t('games.nextDueDate', { date: formatDate(dueTime, language, now) });
}

/** Follows the clock, so that cards which become due while it is open are offered. */
export function DeckFinished({ source, result, answers, onNewRound }: DeckFinishedProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useSetting('interfaceLanguage');
  const { data, isFetchedAfterMount } = useStudyQuery(['deck-status'], loadDeckStatus, source);
  // A cached status predates the round that has just ended.
  const status = isFetchedAfterMount ? data : undefined;
  const hasCards = status !== undefined && status.availableCount > 0;
  const quizAction = {
    label: t('games.takeQuiz'),
    onPress: () => router.replace({ pathname: '/games/quiz', params: { source } }),
  };
  const doneAction = { label: t('games.done'), onPress: goBack };
  const entries = [...new Set(answers.map(({ entry }) => entry))];

  return (
    <ResultLayout
      game="flashcards"
      secondaryAction={hasCards ? doneAction : quizAction}
      primaryAction={hasCards ? { label: t('games.continueStudying'), onPress: onNewRound } : doneAction}
    >
      <HeroPanel
        className={mergeClassNames('min-h-[190px] items-center justify-center gap-1', !result && 'grow')}
      >
        <Icon name={hasCards ? 'albums' : 'checkmark-done-circle'} size={64} color="white" />
        <Typography role="heading" variant="title" color="white" className="max-w-full text-center">
          {t(hasCards ? 'games.cardsWaiting' : 'games.deckFinished')}
        </Typography>
        <Typography color="white" className="max-w-full text-center">
          {status && describeStatus(t, status, clock.getNow(), language)}
        </Typography>
      </HeroPanel>
      {result && (
        <>
          <RoundStatistics durationSeconds={result.durationSeconds} />
          <ResultWordList label={t('games.practisedWords')} words={entries.map((entry) => ({ entry }))} />
        </>
      )}
    </ResultLayout>
  );
}
