import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress` instead of leaving. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onPress]),
  );
}
