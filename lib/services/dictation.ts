import type { Language } from '@/lib/language';

export const DICTATION_ERROR_CODES = [
  'denied',
  'unsupported_language',
  'offline',
  'no_speech',
  'failed',
] as const;
export type DictationErrorCode = (typeof DICTATION_ERROR_CODES)[number];

/** The phone's speech recogniser, which may use the network. */
export interface Dictation {
  /** Never prompts. False until the user has refused. */
  isPermissionDenied(): Promise<boolean>;
  /**
   * Requests the permission if needed, and listens until the speaker pauses or `stopListening` is called.
   * `onTranscript` receives the whole transcript so far. Rejects with a DictationErrorCode.
   */
  recognizeSpeech(language: Language, onTranscript: (transcript: string) => void): Promise<void>;
  stopListening(): void;
}
