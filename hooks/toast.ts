import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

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

/** The height of the controls on the focused screen that a toast must not cover. */
export const useToastOffset = create(() => 0);

/** Raises toasts by `height` while the calling screen is focused. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      // The next screen may gain focus before this one loses it, so each changes only its own share.
      useToastOffset.setState((offset) => offset + height);
      return () => useToastOffset.setState((offset) => offset - height);
    }, [height]),
  );
}
