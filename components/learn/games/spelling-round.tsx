import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { Typography } from '@/components/ui/typography';
import { ExampleCard } from '@/components/word/example-card';
import { useSetting } from '@/hooks/use-settings';
import type { Entry } from '@/lib/dictionary/entry';
import { findExampleForm } from '@/lib/dictionary/word-details';
import {
  countLetters,
  formatHint,
  getHintText,
  getMaximumHintCount,
  gradeSpelling,
  type SpellingQuestion,
} from '@/lib/study/spelling';
import { formatWordWithAid, getMeaningLanguage, getWordText } from '@/lib/study/word-text';

import { FeedbackPanel } from './feedback-panel';
import type { RoundProps } from './game-screen';
import { QuestionRound, type QuestionProps } from './question-round';
import { SpellingCorrection } from './spelling-correction';
import { SpellingPrompt } from './spelling-prompt';

function HintRow({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('studyLanguage');
  const [hintCount, setHintCount] = useState(0);
  const text = getHintText(entry, language);
  return (
    <View className="-mt-1 flex-row items-center gap-2 pl-1">
      <View aria-live="polite" className="flex-1">
        {hintCount > 0 ? (
          <Typography variant="strong" color="amber">
            {formatHint(text, hintCount)}
          </Typography>
        ) : (
          <Typography variant="small" color="muted">
            {t(`games.spellingHelp-${language}`, { count: countLetters(text) })}
          </Typography>
        )}
      </View>
      <Button
        variant="ghost"
        isCompact
        icon="bulb-outline"
        label={t('games.hint')}
        isDisabled={hintCount === getMaximumHintCount(text)}
        onPress={() => setHintCount(hintCount + 1)}
      />
    </View>
  );
}

function SpellingQuestionView({
  question,
  answer,
  onAnswer,
  nextAction,
}: QuestionProps<SpellingQuestion>): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('studyLanguage');
  const [prompt, setPrompt] = useState(question.prompt);
  const [text, setText] = useState('');
  const { entry } = question;
  const response = text.trim();
  const verdict = gradeSpelling({ ...question, prompt }, language, response);

  function checkAnswer(): void {
    if (response) onAnswer({ entry, response, isCorrect: verdict !== 'incorrect' });
  }

  return (
    <>
      <ScreenScrollView>
        <SpellingPrompt
          question={question}
          isMeaningVisible={prompt === 'meaning' || answer !== undefined}
          onShowMeaning={() => setPrompt('meaning')}
        />
        {answer ? (
          <>
            <SpellingCorrection answer={answer} />
            {entry.example && (
              <ExampleCard
                example={entry.example}
                leadingLanguage={language}
                highlightedForm={findExampleForm(entry)}
              />
            )}
          </>
        ) : (
          <>
            <View className="rounded-option border-2 border-blue bg-surface">
              <TextField
                aria-label={t('games.yourAnswer')}
                placeholder={t('games.yourAnswer')}
                value={text}
                onChangeText={setText}
                onSubmitEditing={checkAnswer}
                submitBehavior="submit"
                returnKeyType="done"
                isJapanese={language === 'ja'}
                autoFocus
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                className="min-h-14 px-4 py-3 md:min-h-20 md:px-6"
              />
            </View>
            <HintRow entry={entry} />
          </>
        )}
      </ScreenScrollView>
      {answer ? (
        <FeedbackPanel
          isCorrect={answer.isCorrect}
          title={t(answer.isSkipped ? 'games.skipped' : `games.${verdict}`)}
          lines={[
            t('games.meaningSentence', {
              word: formatWordWithAid(entry, language),
              meaning: getWordText(entry, getMeaningLanguage(language)),
            }),
          ]}
          nextAction={nextAction}
        />
      ) : (
        <ScreenFooter>
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              variant="neutral"
              label={t('games.skip')}
              className="min-w-24"
              onPress={() => onAnswer({ entry, isCorrect: false, isSkipped: true })}
            />
            <Button label={t('games.check')} isDisabled={!response} className="grow" onPress={checkAnswer} />
          </View>
        </ScreenFooter>
      )}
    </>
  );
}

export function SpellingRound(props: RoundProps<SpellingQuestion[]>): ReactElement {
  return <QuestionRound {...props} game="spelling" QuestionView={SpellingQuestionView} />;
}
