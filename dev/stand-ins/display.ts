import type { Display } from '@/lib/services/display';

import { recordEvent } from '../events';

export const display: Display = {
  setKeepAwake: async (isKeptAwake) => recordEvent('keep-awake', isKeptAwake),
  lockOrientation: async (orientation) => recordEvent('orientation', orientation),
};
