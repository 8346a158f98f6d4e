import { addDays } from 'date-fns/addDays';

import { createBundledAds } from '@/lib/ads/bundled-ads';
import type { Services } from '@/lib/services';
import packageManifest from '@/package.json';

import { recordEvent } from '../events';
import { getScenario } from '../scenario';
import { billing } from './billing';
import { camera } from './camera';
import { databases } from './databases';
import { dictation } from './dictation';
import { display } from './display';
import { files } from './files';
import { shortcuts } from './launcher';
import { mail } from './mail';
import { network } from './network';
import { photoPicker } from './photo-picker';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { speech } from './speech';
import { textRecognizer } from './text-recognizer';
import { TimePicker } from './time-picker';
import { translationExport } from './translation-export';
import { createPreviewTranslator } from './translator';

export function createPreviewServices(): Services {
  const clock: Services['clock'] = { getNow: () => addDays(new Date(), Number(getScenario().daysAhead)) };
  return {
    ads: createBundledAds(),
    billing,
    camera,
    clock,
    databases,
    device: {
      appVersion: packageManifest.version,
      systemVersion: 'browser preview',
      getLanguageCode: () => getScenario().deviceLanguage,
      playHaptic: (effect) => recordEvent('haptic', effect),
      openAppSettings: async () => recordEvent('open-settings'),
      openDialer: async (phoneNumber) => recordEvent('open-dialer', phoneNumber),
    },
    dictation,
    display,
    files,
    mail,
    network,
    photoPicker,
    reminders,
    sharing,
    shortcuts,
    speech,
    textRecognizer,
    TimePicker,
    translationExport,
    translator: createPreviewTranslator(clock),
  };
}
