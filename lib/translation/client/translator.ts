import { CodedError, getErrorCode } from '@/lib/errors';
import { getSourceLanguage, getTargetLanguage, type Direction, type Language } from '@/lib/language';
import type { TranslateOptions, Translator } from '@/lib/services/translator';

import type { TranslationResult } from '../result';
import { MAX_TEXT_LENGTH, type Translation } from '../types';
import { PackManager, type PackDependencies } from './pack-manager';

export function createTranslator(dependencies: PackDependencies): Translator {
  const { network, server } = dependencies;
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const packs: Record<Language, PackManager> = {
    tl: new PackManager('tl', dependencies, notifyListeners),
    ja: new PackManager('ja', dependencies, notifyListeners),
  };

  /** Resolves to null unless both packs are installed. */
  async function translateOffline(
    text: string,
    direction: Direction,
    { signal }: TranslateOptions,
  ): Promise<Translation | null> {
    await Promise.all([packs.tl.loaded, packs.ja.loaded]);
    const sourcePack = packs[getSourceLanguage(direction)];
    const { installed } = sourcePack.state;
    if (!installed || !packs[getTargetLanguage(direction)].state.installed) return null;
    try {
      const engine = await sourcePack.getEngine(installed);
      return await engine.translateText(text, signal);
    } catch (cause) {
      throw new CodedError(getErrorCode(cause, ['cancelled'], 'failed'), `The ${direction} engine failed`, {
        cause,
      });
    }
  }

  async function translateOnline(
    text: string,
    direction: Direction,
    { signal, isOnlineAllowed = true }: TranslateOptions,
  ): Promise<Translation> {
    if ((await network.getConnectionType()) === 'offline') {
      throw new CodedError('offline', 'The packs are not installed and there is no connection');
    }
    if (!isOnlineAllowed) throw new CodedError('consent_required', 'isOnlineAllowed is false');
    return server.translateText(text, direction, signal);
  }

  return {
    async translateText(sourceText, direction, options = {}): Promise<TranslationResult> {
      if (sourceText.length > MAX_TEXT_LENGTH) {
        throw new CodedError(
          'too_long',
          `text has ${sourceText.length} characters; expected at most ${MAX_TEXT_LENGTH}`,
        );
      }
      const offlineTranslation = await translateOffline(sourceText, direction, options);
      const translation = offlineTranslation ?? (await translateOnline(sourceText, direction, options));
      return { ...translation, direction, sourceText, engine: offlineTranslation ? 'offline' : 'online' };
    },
    getPackState: (language) => packs[language].state,
    subscribeToPacks(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listPackReleases: () => server.listPackReleases(),
    downloadPack: (language) => packs[language].downloadPack(),
    cancelDownload: (language) => packs[language].cancelDownload(),
    deletePack: (language) => packs[language].deletePack(),
  };
}
