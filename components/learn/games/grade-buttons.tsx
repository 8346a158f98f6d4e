import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames, SOFT_FILLS } from '@/components/ui/class-names';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { getNextInterval, GRADES, roundInterval, type CardState, type Grade } from '@/lib/study/scheduler';
import type { Tone } from '@/lib/theme';

const GRADE_TONES: Record<Grade, Tone> = { again: 'red', hard: 'amber', good: 'green', easy: 'blue' };

export function GradeButtons({
  state,
  onGrade,
}: {
  state: CardState | null;
  onGrade(grade: Grade): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Typography variant="small" color="muted" className="text-center">
        {t('games.gradePrompt')}
      </Typography>
      <View className="flex-row flex-wrap gap-2">
        {GRADES.map((grade) => {
          const { unit, count } = roundInterval(getNextInterval(state, grade));
          return (
            <Touchable
              key={grade}
              onPress={() => onGrade(grade)}
              className={mergeClassNames(
                'min-h-[68px] min-w-[22%] grow items-center justify-center rounded-option px-1 py-2',
                SOFT_FILLS[GRADE_TONES[grade]],
              )}
            >
              <Typography weight={600} color={GRADE_TONES[grade]}>
                {t(`games.${grade}`)}
              </Typography>
              <Typography variant="small">{t(`learn.${unit}`, { count })}</Typography>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
