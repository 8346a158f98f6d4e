import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import { useSetting } from '@/hooks/use-settings';
import type { Answer } from '@/lib/study/rounds';
import { findSpellingDifference, type MarkedText } from '@/lib/study/spelling-difference';

import { AnswerSurface } from './answer-surface';

interface GradedLineProps {
  label: string;
  text: MarkedText;
  isCorrect: boolean;
}

function GradedLine({ label, text, isCorrect }: GradedLineProps): ReactElement {
  const color = isCorrect ? 'green' : 'red';
  return (
    <View>
      <AnswerSurface status={isCorrect ? 'correct' : 'incorrect'}>
        <View accessible className="flex-row items-center gap-3 px-4 py-2">
          <View className="flex-1">
            <Typography variant="micro" color={color}>
              {label}
            </Typography>
            <Typography variant="heading" weight={500}>
              {text.before}
              <Typography color={color} weight={700} style={{ textDecorationLine: 'underline' }}>
                {text.marked}
              </Typography>
              {text.after}
            </Typography>
          </View>
          <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={24} color={color} />
        </View>
      </AnswerSurface>
    </View>
  );
}

/** The graded answer and, after a mistake, the correct spelling with the difference underlined in both. */
export function SpellingCorrection({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('studyLanguage');
  const { entry, isCorrect, isSkipped, response = '' } = answer;
  if (isCorrect)
    return (
      <GradedLine
        label={t('games.yourAnswer')}
        text={{ before: response, marked: '', after: '' }}
        isCorrect
      />
    );
  const difference = findSpellingDifference(entry, language, response);
  return (
    <>
      {!isSkipped && <GradedLine label={t('games.yourAnswer')} text={difference.answer} isCorrect={false} />}
      <GradedLine label={t('games.expectedSpelling')} text={difference.expected} isCorrect />
    </>
  );
}
