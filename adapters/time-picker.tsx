import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { applyTimeOfDay, getTimeOfDay } from '@/lib/reminder/time-of-day';
import type { TimePickerProps } from '@/lib/services/time-picker';

/** The picker needs a date. No time zone changed its clocks on this one, so every time exists. */
const REFERENCE_DAY = new Date(2024, 0, 15);

function TimeDialog({ time, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: applyTimeOfDay(REFERENCE_DAY, time),
      onValueChange(_event, instant) {
        onChange(getTimeOfDay(instant));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function TimeWheel({ label, time, theme, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      aria-label={label}
      themeVariant={theme}
      value={applyTimeOfDay(REFERENCE_DAY, time)}
      onValueChange={(_event, instant) => onChange(getTimeOfDay(instant))}
      style={{ alignSelf: 'center' }}
    />
  );
}

export function TimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <TimeDialog {...props} /> : <TimeWheel {...props} />;
}
