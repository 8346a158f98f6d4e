import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useToastOffset, type ToastContent } from '@/hooks/toast';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

import { Button } from './button';
import { Icon } from './icon';
import { Typography } from './typography';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'green' },
  error: { name: 'alert-circle', color: 'red' },
  info: { name: 'information-circle', color: 'blue' },
} as const;

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 76;

function ToastBody({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactElement | null {
  // The library avoids the keyboard only on iOS, and Android does not resize an edge-to-edge window.
  const keyboardHeight = useKeyboardHeight();
  const toastOffset = useToastOffset();
  if (!isVisible) return null;
  const { kind, message, action } = props;
  return (
    <View
      role="status"
      className="mx-5 min-h-[50px] max-w-[90%] flex-row flex-wrap content-center items-center justify-end gap-x-2 rounded-[25px] border border-outline bg-raised px-4"
      style={{ marginBottom: keyboardHeight + toastOffset }}
    >
      <View className="max-w-full grow flex-row items-center gap-2">
        <Icon {...ICONS[kind]} />
        <Typography weight={500} className="min-w-0 shrink py-3">
          {message}
        </Typography>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="ghost"
          isCompact
          className="-mr-2"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { status: (parameters) => <ToastBody {...parameters} /> };

/** Renders what `showToast` shows. */
export function StatusToast(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
