import type { ReactElement } from 'react';

import type { TimePickerProps } from '@/lib/services/time-picker';

export function TimePicker({ label, time, theme, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme: theme, fontSize: 20, margin: 16, marginTop: 0, padding: 12, borderRadius: 14 }}
    />
  );
}
