import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { TranslationExport } from '@/lib/services/translation-export';

const IMAGE_SIZE_PIXELS = 1080;
const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the margins of the HTML's `@page` rule, and Android ignores these. */
const IOS_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

/** The receiving app may read the file after the sheet closes, so it stays until the next share. */
async function shareFile(temporaryUri: string, fileName: string, options: SharingOptions): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared-translation');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  await new File(temporaryUri).move(file);
  await shareAsync(file.uri, options);
}

export const translationExport: TranslationExport = {
  async shareImage(view, fileName) {
    // view-shot takes the size in points on iOS and in pixels on Android, and iOS returns a bare path.
    const size = Platform.OS === 'ios' ? IMAGE_SIZE_PIXELS / PixelRatio.get() : IMAGE_SIZE_PIXELS;
    const location = await captureRef(view, { format: 'png', width: size, height: size });
    const uri = location.startsWith('/') ? `file://${location}` : location;
    await shareFile(uri, fileName, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGINS });
    await shareFile(uri, fileName, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
