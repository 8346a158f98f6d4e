import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DIRECTIONS, getSourceLanguage, getTargetLanguage, type Direction } from '@/lib/language';

import { SegmentedControl } from './segmented-control';

interface DirectionToggleProps {
  direction: Direction;
  onChange(direction: Direction): void;
}

export function DirectionToggle({ direction, onChange }: DirectionToggleProps): ReactElement {
  const { t } = useTranslation();
  const segments = DIRECTIONS.map((value) => ({
    value,
    label: `${t(`common.${getSourceLanguage(value)}`)} → ${t(`common.${getTargetLanguage(value)}`)}`,
    accessibilityLabel: t(`common.${value}`),
  }));
  return (
    <SegmentedControl
      label={t('common.direction')}
      segments={segments}
      value={direction}
      onChange={onChange}
    />
  );
}
