import type { Sharing } from '@/lib/services/sharing';

import { recordEvent } from '../events';

export const sharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  readClipboardText: () => navigator.clipboard.readText(),
  shareText: async (text) => recordEvent('share', text),
};
