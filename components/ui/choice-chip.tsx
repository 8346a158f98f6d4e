import type { ReactElement } from 'react';

import { mergeClassNames } from './class-names';
import { Icon } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

interface ChoiceChipProps {
  label: string;
  /** Leave undefined for a chip that acts as a button. */
  isSelected?: boolean;
  onPress(): void;
}

export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-chip border px-3.5',
        isSelected ? 'border-blue bg-blue-soft' : 'border-border bg-surface',
      )}
    >
      {isSelected && <Icon name="checkmark" size={16} color="blue" />}
      <Typography variant="small" weight={500} color={isSelected ? 'blue' : 'secondary'} className="shrink">
        {label}
      </Typography>
    </Touchable>
  );
}
