import type { Services } from '@/lib/services';

import { device } from './device';
import { openDictionaryDatabase } from './dictionary-database';
import { files } from './files';
import { network } from './network';
import { sharing } from './sharing';
import { speech } from './speech';
import { openUserDatabase } from './user-database';

export function createNativeServices(): Services {
  return {
    clock: { getNow: () => new Date() },
    databases: { openDictionaryDatabase, openUserDatabase },
    device,
    files,
    network,
    sharing,
    speech,
  };
}
