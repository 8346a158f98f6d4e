import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useShakeStyle } from '@/hooks/use-motion';

import { mergeClassNames } from './class-names';
import { GroupLabel } from './group-label';
import { Icon } from './icon';
import { TextField, type TextFieldProps } from './text-field';
import { Typography } from './typography';

interface FormFieldProps extends Omit<TextFieldProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Beside the label, such as "Required". */
  hint?: string;
  /** Inside the field, below the text, such as "63 / 1,000". */
  counter?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={16} color="red" />
      <Typography variant="small" color="red" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}

export function FormField({ label, hint, counter, error, ...fieldProps }: FormFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const shakeStyle = useShakeStyle(Boolean(error));
  return (
    <View className="gap-2">
      <GroupLabel label={label}>
        <Typography variant="micro" weight={400} color="muted" className="shrink text-right">
          {hint}
        </Typography>
      </GroupLabel>
      <Animated.View style={shakeStyle}>
        <View
          className={mergeClassNames(
            'rounded-control border border-outline bg-surface p-px',
            isFocused && 'border-2 border-blue p-0',
            error && 'border-2 border-red p-0',
          )}
        >
          <TextField
            {...fieldProps}
            aria-label={label}
            accessibilityHint={error ?? hint}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className={mergeClassNames('px-3.5 py-3', fieldProps.multiline ? 'min-h-40' : 'min-h-[50px]')}
          />
          {counter ? (
            <Typography
              variant="micro"
              weight={400}
              color={error ? 'red' : 'muted'}
              className="px-3.5 pb-2.5 text-right"
            >
              {counter}
            </Typography>
          ) : null}
        </View>
      </Animated.View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
