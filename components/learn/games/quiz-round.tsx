import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ScreenScrollView } from '@/components/ui/screen';
import { SpeakButton } from '@/components/ui/speak-button';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useSetting } from '@/hooks/use-settings';
import type { Entry } from '@/lib/dictionary/entry';
import type { QuizQuestion } from '@/lib/study/quiz';
import { shuffleItems } from '@/lib/study/random';
import { formatWordWithAid, getMeaningLanguage, getPhoneticText, getWordText } from '@/lib/study/word-text';

import { AnswerSurface } from './answer-surface';
import { FeedbackPanel } from './feedback-panel';
import type { RoundProps } from './game-screen';
import { PromptCard, PromptWord } from './prompt-card';
import { QuestionRound, type QuestionProps } from './question-round';

const OPTION_MARKS = {
  correct: { icon: 'checkmark-circle', color: 'green', labelKey: 'games.correct' },
  incorrect: { icon: 'close-circle', color: 'red', labelKey: 'games.yourAnswer' },
} as const;

type OptionStatus = 'idle' | keyof typeof OPTION_MARKS;

interface AnswerOptionProps {
  text: string;
  status: OptionStatus;
  isDisabled: boolean;
  onPress(): void;
}

function AnswerOption({ text, status, isDisabled, onPress }: AnswerOptionProps): ReactElement {
  const { t } = useTranslation();
  const mark = status === 'idle' ? null : OPTION_MARKS[status];
  return (
    <Touchable
      role="radio"
      aria-checked={status !== 'idle'}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-16 md:min-h-24"
    >
      <AnswerSurface status={status}>
        <View className="grow flex-row flex-wrap content-center items-center justify-end gap-x-3 px-4 py-2">
          <Typography variant="heading" weight={500} className="max-w-full grow">
            {text}
          </Typography>
          {mark && (
            <View className="flex-row items-center gap-2">
              <Typography variant="small" weight={500} color={mark.color}>
                {t(mark.labelKey)}
              </Typography>
              <Icon name={mark.icon} size={24} color={mark.color} />
            </View>
          )}
        </View>
      </AnswerSurface>
    </Touchable>
  );
}

function QuizQuestionView({
  question,
  answer,
  onAnswer,
  nextAction,
}: QuestionProps<QuizQuestion>): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('studyLanguage');
  const scrollViewRef = useRef<ScrollView>(null);
  const { entry, options } = question;
  const getMeaning = (option: Entry): string => getWordText(option, getMeaningLanguage(language));
  const wrongOption = options.find((option) => option !== entry && getMeaning(option) === answer?.response);

  function getStatus(option: Entry): OptionStatus {
    if (answer && option === entry) return 'correct';
    return option === wrongOption ? 'incorrect' : 'idle';
  }

  return (
    <>
      {/* On a small phone the feedback panel would cover the last options. */}
      <ScreenScrollView ref={scrollViewRef} onLayout={() => answer && scrollViewRef.current?.scrollToEnd()}>
        <PromptCard
          instruction={t('games.chooseMeaning')}
          controls={
            <SpeakButton
              text={getPhoneticText(entry, language)}
              language={language}
              variant="onHero"
              size={56}
            />
          }
        >
          <PromptWord entry={entry} language={language} />
        </PromptCard>
        <View role="radiogroup" aria-label={t('games.chooseMeaning')} className="gap-2.5">
          {options.map((option) => (
            <AnswerOption
              key={option.id}
              text={getMeaning(option)}
              status={getStatus(option)}
              isDisabled={answer !== undefined}
              onPress={() => onAnswer({ entry, isCorrect: option === entry, response: getMeaning(option) })}
            />
          ))}
        </View>
      </ScreenScrollView>
      {answer && (
        <FeedbackPanel
          isCorrect={answer.isCorrect}
          title={t(answer.isCorrect ? 'games.correct' : 'games.incorrect')}
          lines={(wrongOption ? [entry, wrongOption] : [entry]).map((option) =>
            t('games.meaningSentence', {
              word: formatWordWithAid(option, language),
              meaning: getMeaning(option),
            }),
          )}
          nextAction={nextAction}
        />
      )}
    </>
  );
}

function reshuffleOptions(question: QuizQuestion): QuizQuestion {
  return { ...question, options: shuffleItems(question.options, Math.random) };
}

export function QuizRound(props: RoundProps<QuizQuestion[]>): ReactElement {
  return (
    <QuestionRound {...props} game="quiz" QuestionView={QuizQuestionView} prepareRetry={reshuffleOptions} />
  );
}
