import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Tag } from '@/components/ui/tag';
import { useAnswerRecorder } from '@/hooks/use-answer-recorder';
import { useServices } from '@/hooks/use-services';
import { advanceQueue, type Flashcard } from '@/lib/study/flashcards';
import type { Answer, RoundResult } from '@/lib/study/rounds';
import type { Grade } from '@/lib/study/scheduler';

import { DeckFinished } from './deck-finished';
import { DoubleTapGuard } from './double-tap-guard';
import { FlashcardBack, FlashcardFront } from './flashcard-faces';
import type { RoundProps } from './game-screen';
import { GradeButtons } from './grade-buttons';
import { RoundHeader } from './round-header';

function QueueCounts({ queue, doneCount }: { queue: readonly Flashcard[]; doneCount: number }): ReactElement {
  const { t } = useTranslation();
  const newCount = queue.filter(({ state }) => state === null).length;
  return (
    <View className="mb-2 flex-row flex-wrap justify-center gap-2">
      <Tag tone="pink" label={t('learn.dueCount', { count: queue.length - newCount })} />
      <Tag label={t('learn.newCount', { count: newCount })} />
      <Tag tone="green" label={t('learn.doneCount', { count: doneCount })} />
    </View>
  );
}

export function FlashcardRound({ round, source, onNewRound }: RoundProps<Flashcard[]>): ReactElement {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const { submitAnswer } = useAnswerRecorder('flashcards', source);
  const [queue, setQueue] = useState(round);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [isFlipped, setIsFlipped] = useState(false);
  const [result, setResult] = useState<RoundResult>();
  const [card] = queue;
  const doneCount = round.length - queue.length;
  const stepKey = `${answers.length}-${isFlipped}`;

  function flipCard(): void {
    device.playHaptic('impact');
    setIsFlipped(true);
  }

  async function handleGrade({ entry }: Flashcard, grade: Grade): Promise<void> {
    const answer = { entry, isCorrect: grade !== 'again' };
    const allAnswers = [...answers, answer];
    const nextQueue = advanceQueue(queue, grade, clock.getNow());
    const outcome = await submitAnswer({
      stepKey,
      answer,
      grade,
      finalAnswers: nextQueue.length === 0 ? allAnswers : undefined,
    });
    if (outcome.status !== 'stored') return;
    setQueue(nextQueue);
    setAnswers(allAnswers);
    setIsFlipped(false);
    setResult(outcome.result);
  }

  return (
    <DoubleTapGuard stepKey={stepKey}>
      {card ? (
        <>
          <RoundHeader position={doneCount + 1} total={round.length} />
          <ScreenScrollView key={stepKey} contentContainerClassName="pb-1">
            {isFlipped ? <FlashcardBack card={card} /> : <FlashcardFront card={card} onFlip={flipCard} />}
          </ScreenScrollView>
          <ScreenFooter>
            {isFlipped ? (
              <GradeButtons state={card.state} onGrade={(grade) => void handleGrade(card, grade)} />
            ) : (
              <>
                <QueueCounts queue={queue} doneCount={doneCount} />
                <Button label={t('games.showAnswer')} onPress={flipCard} />
              </>
            )}
          </ScreenFooter>
        </>
      ) : (
        <DeckFinished source={source} result={result} answers={answers} onNewRound={onNewRound} />
      )}
    </DoubleTapGuard>
  );
}
