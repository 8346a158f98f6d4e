import type { Direction, Language } from '@/lib/language';
import type { PackRelease } from '@/lib/translation/manifest';
import type { TranslationResult } from '@/lib/translation/result';

export const TRANSLATION_ERROR_CODES = [
  // The packs are not ready and the phone has no connection.
  'offline',
  'unreachable',
  'timeout',
  // The server answered with an error status.
  'refused',
  'too_long',
  // The text would go to the server, and `isOnlineAllowed` is false.
  'consent_required',
  'cancelled',
  'failed',
] as const;
export type TranslationErrorCode = (typeof TRANSLATION_ERROR_CODES)[number];

export const PACK_FAILURE_REASONS = [
  'cancelled',
  'offline',
  'unreachable',
  'interrupted',
  'no_space',
  'corrupt',
  'unknown_format',
] as const;
export type PackFailureReason = (typeof PACK_FAILURE_REASONS)[number];

export interface InstalledPack extends PackRelease {
  installedAt: string;
}

/** `installed` is the usable pack. It stays while an update downloads, and after the update fails. */
export type PackState =
  | { status: 'loading' | 'none'; installed: null }
  | { status: 'downloading'; progress: number; installed: InstalledPack | null }
  | { status: 'ready'; installed: InstalledPack }
  | { status: 'failed'; reason: PackFailureReason; installed: InstalledPack | null };

export interface TranslateOptions {
  signal?: AbortSignal;
  /** Defaults to true. Pass false for a file or a scan until the user has agreed to send it. */
  isOnlineAllowed?: boolean;
}

export interface Translator {
  /** Runs on the phone when both packs are installed, and otherwise online. Rejects with a TranslationErrorCode. */
  translateText(text: string, direction: Direction, options?: TranslateOptions): Promise<TranslationResult>;
  /** Returns the same object until the state changes. */
  getPackState(language: Language): PackState;
  /** Returns the function that unsubscribes `listener`. */
  subscribeToPacks(listener: () => void): () => void;
  /** Asks the server for the current packs. */
  listPackReleases(): Promise<PackRelease[]>;
  /** Installs or updates a pack. Resolves when its state is `ready` or `failed`. */
  downloadPack(language: Language): Promise<void>;
  cancelDownload(language: Language): void;
  deletePack(language: Language): Promise<void>;
}
