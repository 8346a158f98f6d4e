import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, View } from 'react-native';

import { useThemeName } from '@/hooks/use-theme';

import { mergeClassNames } from './class-names';
import { ThemeScope } from './theme-scope';

interface ModalLayerProps {
  isVisible: boolean;
  /** Names the dialog for screen readers. */
  label: string;
  /** Called by a press on the scrim and by Android's back button. */
  onClose(): void;
  className: string;
  children: ReactNode;
}

/** The scrim behind a sheet or a dialog. */
export function ModalLayer({
  isVisible,
  label,
  onClose,
  className,
  children,
}: ModalLayerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      // An open keyboard would cover a sheet, and consume the first tap on a button.
      onShow={() => Keyboard.dismiss()}
    >
      <ThemeScope theme={useThemeName()}>
        <View className={mergeClassNames('flex-1 items-center', className)} onAccessibilityEscape={onClose}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            className="absolute inset-0 bg-scrim"
          />
          {children}
        </View>
      </ThemeScope>
    </Modal>
  );
}
