import { addDays } from 'date-fns/addDays';

import type { Services } from '@/lib/services';

import { recordEvent } from '../events';
import { getScenario } from '../scenario';
import { databases } from './databases';
import { dictation } from './dictation';
import { display } from './display';
import { files } from './files';
import { network } from './network';
import { sharing } from './sharing';
import { speech } from './speech';
import { translationExport } from './translation-export';
import { createPreviewTranslator } from './translator';

export function createPreviewServices(): Services {
  const clock: Services['clock'] = { getNow: () => addDays(new Date(), Number(getScenario().daysAhead)) };
  return {
    clock,
    databases,
    device: {
      getLanguageCode: () => getScenario().deviceLanguage,
      playHaptic: (effect) => recordEvent('haptic', effect),
      openAppSettings: async () => recordEvent('open-settings'),
    },
    dictation,
    display,
    files,
    network,
    sharing,
    speech,
    translationExport,
    translator: createPreviewTranslator(clock),
  };
}
