import { addDays } from 'date-fns/addDays';

import type { Services } from '@/lib/services';

import { recordEvent } from '../events';
import { getScenario } from '../scenario';
import { databases } from './databases';
import { files } from './files';
import { network } from './network';
import { sharing } from './sharing';
import { speech } from './speech';

export function createPreviewServices(): Services {
  return {
    clock: { getNow: () => addDays(new Date(), Number(getScenario().daysAhead)) },
    databases,
    device: {
      getLanguageCode: () => getScenario().deviceLanguage,
      playHaptic: (effect) => recordEvent('haptic', effect),
      openAppSettings: async () => recordEvent('open-settings'),
    },
    files,
    network,
    sharing,
    speech,
  };
}
