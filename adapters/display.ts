import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { Display } from '@/lib/services/display';

const KEEP_AWAKE_TAG = 'full-screen';

export const display: Display = {
  setKeepAwake: (isKeptAwake) =>
    isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  lockOrientation: (orientation) =>
    lockAsync(orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP),
};
