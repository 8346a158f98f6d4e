import type { Clock } from '@/lib/services/clock';
import type { Translator } from '@/lib/services/translator';
import { createServerApi } from '@/lib/translation/client/server-api';
import { createTranslator } from '@/lib/translation/client/translator';
import { openTranslationEngine } from '@/lib/translation/engine';

import { getBuildSettings } from './build-settings';
import { network } from './network';
import { packStore } from './pack-store';

export function createNativeTranslator(clock: Clock): Translator {
  const server = createServerApi(getBuildSettings().serverUrl);
  return createTranslator({ store: packStore, server, network, clock, openEngine: openTranslationEngine });
}
