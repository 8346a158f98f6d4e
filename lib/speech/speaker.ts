import { CodedError } from '@/lib/errors';
import type { Language } from '@/lib/language';
import type { Speech } from '@/lib/services/speech';

import { splitIntoChunks } from './chunks';
import { selectVoice } from './voice-selection';

export interface SpeechRequest {
  text: string;
  language: Language;
  rate: number;
  /** Stops this text, and leaves a later request's text playing. */
  signal?: AbortSignal;
  /** Called the first time that another language's voice stands in for a missing one. */
  onSubstituteVoice(): void;
}

export interface Speaker {
  /**
   * Stops the previous text, then speaks. Resolves when the text has ended or has been stopped, and
   * rejects with `no_voice` when no suitable voice is installed.
   */
  speakText(request: SpeechRequest): Promise<void>;
  stopSpeaking(): Promise<void>;
  hasVoice(language: Language): Promise<boolean>;
}

export function createSpeaker(speech: Speech): Speaker {
  let activeRequest: SpeechRequest | null = null;
  let hasReportedSubstitute = false;

  async function stopSpeaking(): Promise<void> {
    activeRequest = null;
    await speech.stopSpeaking();
  }

  return {
    async speakText(request) {
      activeRequest = request;
      request.signal?.addEventListener('abort', () => {
        // A speech engine that cannot stop is not speaking either.
        if (activeRequest === request) void Promise.allSettled([stopSpeaking()]);
      });
      await speech.stopSpeaking();
      const selection = selectVoice(await speech.getVoices(), request.language);
      if (!selection)
        throw new CodedError('no_voice', `No installed voice for language "${request.language}"`);
      if (selection.isSubstitute && !hasReportedSubstitute) {
        hasReportedSubstitute = true;
        request.onSubstituteVoice();
      }
      for (const chunk of splitIntoChunks(request.text, speech.maxUtteranceLength)) {
        if (activeRequest !== request) return;
        await speech.speakUtterance(chunk, selection.voice, request.rate);
      }
    },
    stopSpeaking,
    async hasVoice(language) {
      return selectVoice(await speech.getVoices(), language) !== null;
    },
  };
}
