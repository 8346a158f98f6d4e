import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import type { Device, HapticEffect } from '@/lib/services/device';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  systemVersion: `${Platform.OS} ${Platform.Version}`,
  getLanguageCode: () => getLocales()[0].languageCode,
  playHaptic: (effect) => void HAPTIC_PLAYERS[effect](),
  openAppSettings: () => Linking.openSettings(),
  openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
};
