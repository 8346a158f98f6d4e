import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** In dp; 0 while the keyboard is closed. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}
