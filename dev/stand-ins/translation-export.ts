import { captureRef } from 'react-native-view-shot';

import type { TranslationExport } from '@/lib/services/translation-export';

import { recordEvent } from '../events';
import { downloadBlob } from './files';

/** Downloads the image, and the HTML that a phone prints to PDF. */
export const translationExport: TranslationExport = {
  async shareImage(view, fileName) {
    const response = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
    downloadBlob(fileName, await response.blob());
    recordEvent('share-image', fileName);
  },
  async sharePdf(html, fileName) {
    downloadBlob(`${fileName}.html`, new Blob([html], { type: 'text/html' }));
    recordEvent('share-pdf', fileName);
  },
};
