import { CodedError } from '@/lib/errors';
import type { Clock } from '@/lib/services/clock';
import type { Translator } from '@/lib/services/translator';
import { createServerApi, type ServerApi } from '@/lib/translation/client/server-api';
import { createTranslator } from '@/lib/translation/client/translator';
import { openTranslationEngine } from '@/lib/translation/engine';

import { getServerPort } from '../addresses';
import { getScenario } from '../scenario';
import { network } from './network';
import { packStore } from './pack-store';

/** The real translator and engine, against the local server. */
export function createPreviewTranslator(clock: Clock): Translator {
  const localServer = createServerApi(`http://127.0.0.1:${getServerPort(Number(location.port))}`);
  const server: ServerApi = {
    ...localServer,
    async translateText(text, direction, signal) {
      const { onlineTranslation } = getScenario();
      if (onlineTranslation === 'working') return localServer.translateText(text, direction, signal);
      throw new CodedError(onlineTranslation, `Scenario onlineTranslation is ${onlineTranslation}`);
    },
  };
  return createTranslator({ store: packStore, server, network, clock, openEngine: openTranslationEngine });
}
