import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { useAnswerRecorder } from '@/hooks/use-answer-recorder';
import { useServices } from '@/hooks/use-services';
import type { Entry } from '@/lib/dictionary/entry';
import { listRetryQuestions, type Answer, type Game, type RoundResult } from '@/lib/study/rounds';

import { DoubleTapGuard } from './double-tap-guard';
import type { RoundProps } from './game-screen';
import { RoundHeader } from './round-header';
import { ScoreResult } from './score-result';

export interface QuestionProps<Question> {
  question: Question;
  /** Undefined until the answer is stored. */
  answer: Answer | undefined;
  onAnswer(answer: Answer): void;
  nextAction: ButtonProps;
}

interface QuestionRoundProps<Question> extends RoundProps<Question[]> {
  game: Game;
  QuestionView: ComponentType<QuestionProps<Question>>;
  /** Changes a question before it is asked again. */
  prepareRetry?(question: Question): Question;
}

interface AttemptProps<Question> extends QuestionRoundProps<Question> {
  isRetry: boolean;
  onRetry(questions: Question[]): void;
}

function Attempt<Question extends { entry: Entry }>(props: AttemptProps<Question>): ReactElement {
  const { game, source, round: questions, QuestionView, prepareRetry, isRetry, onRetry, onNewRound } = props;
  const { t } = useTranslation();
  const { device } = useServices();
  const { submitAnswer } = useAnswerRecorder(game, source, isRetry);
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [result, setResult] = useState<RoundResult>();
  const question = questions[index];
  const isLast = index === questions.length - 1;

  async function handleAnswer(answer: Answer): Promise<void> {
    const allAnswers = [...answers, answer];
    const outcome = await submitAnswer({
      stepKey: index,
      answer,
      finalAnswers: isLast ? allAnswers : undefined,
    });
    if (outcome.status !== 'stored') return;
    if (!answer.isSkipped) device.playHaptic(answer.isCorrect ? 'success' : 'error');
    setAnswers(allAnswers);
    setResult(outcome.result);
  }

  return (
    <DoubleTapGuard stepKey={`${index}-${answers.length}`}>
      {question && (
        <>
          <RoundHeader position={index + 1} total={questions.length} />
          <QuestionView
            key={index}
            question={question}
            answer={answers[index]}
            onAnswer={(answer) => void handleAnswer(answer)}
            nextAction={{
              label: t(isLast ? 'games.seeResults' : 'games.nextQuestion'),
              onPress: () => setIndex(index + 1),
            }}
          />
        </>
      )}
      {!question && result && (
        <ScoreResult
          result={result}
          answers={answers}
          onRetry={() =>
            onRetry(
              listRetryQuestions(questions, answers).map((retried) => prepareRetry?.(retried) ?? retried),
            )
          }
          onNewRound={onNewRound}
        />
      )}
    </DoubleTapGuard>
  );
}

/** Asks each question in turn, shows the score, and can then ask the mistakes again. */
export function QuestionRound<Question extends { entry: Entry }>(
  props: QuestionRoundProps<Question>,
): ReactElement {
  const [attempt, setAttempt] = useState({ questions: props.round, retryCount: 0 });
  return (
    <Attempt
      {...props}
      key={attempt.retryCount}
      round={attempt.questions}
      isRetry={attempt.retryCount > 0}
      onRetry={(questions) => setAttempt({ questions, retryCount: attempt.retryCount + 1 })}
    />
  );
}
