import { createBundledAds } from '@/lib/ads/bundled-ads';
import type { Services } from '@/lib/services';

import { createBilling } from './billing';
import { getBuildSettings } from './build-settings';
import { camera } from './camera';
import { device } from './device';
import { dictation } from './dictation';
import { openDictionaryDatabase } from './dictionary-database';
import { display } from './display';
import { files } from './files';
import { createMail } from './mail';
import { network } from './network';
import { photoPicker } from './photo-picker';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { createShortcuts } from './shortcuts';
import { speech } from './speech';
import { textRecognizer } from './text-recognizer';
import { TimePicker } from './time-picker';
import { translationExport } from './translation-export';
import { createNativeTranslator } from './translator';
import { openUserDatabase } from './user-database';

export function createNativeServices(): Services {
  const { feedbackAddress, productId } = getBuildSettings();
  const clock: Services['clock'] = { getNow: () => new Date() };
  return {
    ads: createBundledAds(),
    billing: createBilling(productId),
    camera,
    clock,
    databases: { openDictionaryDatabase, openUserDatabase },
    device,
    dictation,
    display,
    files,
    mail: createMail(feedbackAddress),
    network,
    photoPicker,
    reminders,
    sharing,
    shortcuts: createShortcuts(),
    speech,
    textRecognizer,
    TimePicker,
    translationExport,
    translator: createNativeTranslator(clock),
  };
}
