import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  kind: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress(): void };
}

const CONFIRMATION_DURATION_MS = 3000;
/** For a toast that has to be read or acted on. */
const EXTENDED_DURATION_MS = 6000;

export function showToast(content: ToastContent): void {
  const isConfirmation = content.kind === 'success' && !content.action;
  Toast.show({
    type: 'status',
    props: content,
    visibilityTime: isConfirmation ? CONFIRMATION_DURATION_MS : EXTENDED_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
