import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/form-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { FEEDBACK_TYPES, MAX_FIELD_LENGTHS, MIN_MESSAGE_LENGTH, type Feedback } from '@/lib/feedback';

const TYPE_ICONS = { 'missing-word': 'search', problem: 'bug-outline' } as const;

interface FieldProps {
  control: Control<Feedback>;
}

export function TypeField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'type' });
  return (
    <SegmentedControl
      label={t('feedback.type')}
      segments={FEEDBACK_TYPES.map((type) => ({
        value: type,
        label: t(`feedback.${type}`),
        icon: TYPE_ICONS[type],
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function WordField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'word' });
  return (
    <FormField
      ref={ref}
      label={t('feedback.word')}
      hint={t('common.optional')}
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      error={error && t('feedback.tooLong', { maximum: MAX_FIELD_LENGTHS.word })}
    />
  );
}

export function MessageField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'message' });
  const limits = { minimum: MIN_MESSAGE_LENGTH, maximum: MAX_FIELD_LENGTHS.message };
  return (
    <FormField
      ref={ref}
      multiline
      label={t('feedback.message')}
      hint={t('feedback.messageHint', limits)}
      placeholder={t(`feedback.placeholder-${type}`)}
      counter={t('feedback.counter', { length: value.length, maximum: limits.maximum })}
      value={value}
      onChangeText={onChange}
      error={error && t(error.message === 'tooLong' ? 'feedback.tooLong' : 'feedback.tooShort', limits)}
    />
  );
}
