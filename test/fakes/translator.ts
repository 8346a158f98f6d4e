import { CodedError } from '@/lib/errors';
import { getTargetLanguage, type Direction } from '@/lib/language';
import type { Translator } from '@/lib/services/translator';
import type { Translation } from '@/lib/translation/types';

const TIMEOUT_MS = 15_000;
const NO_PACK = { status: 'none', installed: null } as const;

export type FakeTranslatorBehavior = 'working' | 'slow' | 'unreachable' | 'refusing';

/** Returns `[ja] text` or `[tl] text`, as one sentence. */
export function createFakeTranslation(source: string, direction: Direction): Translation {
  const text = `[${getTargetLanguage(direction)}] ${source}`;
  return {
    text,
    sentences: [{ source, text, separator: '', reading: '', glosses: [], isApproximate: false }],
  };
}

/** An online translator with no packs. Set `behavior` to make it fail; `requests` records the texts that it was sent. */
export function createFakeTranslator(behavior: FakeTranslatorBehavior = 'working') {
  const translator: Translator & { behavior: FakeTranslatorBehavior; requests: string[] } = {
    behavior,
    requests: [],
    async translateText(sourceText, direction, { isOnlineAllowed = true } = {}) {
      if (!isOnlineAllowed) throw new CodedError('consent_required', 'isOnlineAllowed is false');
      translator.requests.push(sourceText);
      if (translator.behavior === 'unreachable')
        throw new CodedError('unreachable', 'behavior is unreachable');
      if (translator.behavior === 'refusing') throw new CodedError('refused', 'behavior is refusing');
      if (translator.behavior === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
        throw new CodedError('timeout', 'behavior is slow');
      }
      return { ...createFakeTranslation(sourceText, direction), direction, sourceText, engine: 'online' };
    },
    getPackState: () => NO_PACK,
    subscribeToPacks: () => () => undefined,
    listPackReleases: async () => [],
    downloadPack: async () => undefined,
    cancelDownload: () => undefined,
    deletePack: async () => undefined,
  };
  return translator;
}
