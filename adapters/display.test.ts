import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { display } from './display';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

test('the wake lock is released under the tag that acquired it', async () => {
  await display.setKeepAwake(true);
  await display.setKeepAwake(false);
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.calls[0]!;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test.each([
  ['landscape', OrientationLock.LANDSCAPE],
  ['portrait', OrientationLock.PORTRAIT_UP],
] as const)('%s selects its orientation lock', async (orientation, expected) => {
  await display.lockOrientation(orientation);
  expect(lockAsync).toHaveBeenLastCalledWith(expected);
});
