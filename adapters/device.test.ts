import * as Haptics from 'expo-haptics';

import { device } from './device';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fil' }, { languageCode: 'ja' }],
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

it("reads the phone's first language", () => {
  expect(device.getLanguageCode()).toBe('fil');
});

it.each(['success', 'error'] as const)('plays the %s notification haptic', (effect) => {
  device.playHaptic(effect);
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(effect);
});
