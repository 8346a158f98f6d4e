import type { Services } from '@/lib/services';

import { device } from './device';
import { openDictionaryDatabase } from './dictionary-database';
import { dictation } from './dictation';
import { display } from './display';
import { files } from './files';
import { network } from './network';
import { sharing } from './sharing';
import { speech } from './speech';
import { translationExport } from './translation-export';
import { createNativeTranslator } from './translator';
import { openUserDatabase } from './user-database';

export function createNativeServices(): Services {
  const clock: Services['clock'] = { getNow: () => new Date() };
  return {
    clock,
    databases: { openDictionaryDatabase, openUserDatabase },
    device,
    dictation,
    display,
    files,
    network,
    sharing,
    speech,
    translationExport,
    translator: createNativeTranslator(clock),
  };
}
