import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { Sharing } from '@/lib/services/sharing';

export const sharing: Sharing = {
  copyText: async (text) => void (await setStringAsync(text)),
  readClipboardText: () => getStringAsync(),
  shareText: async (text) => void (await Share.share({ message: text })),
};
