// eslint-disable-next-line no-restricted-imports -- A type adds no React code to lib/.
import type { ComponentType } from 'react';

import type { ThemeName } from '@/lib/theme';

export interface TimePickerProps {
  /** Read by screen readers. */
  label: string;
  /** HH:MM, on a 24-hour clock. */
  time: string;
  theme: ThemeName;
  onChange(time: string): void;
  /** Called when a picker that is a dialog has closed. An inline one stays until it is unmounted. */
  onClose(): void;
}

/** The platform's time picker, open for as long as it is mounted. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
