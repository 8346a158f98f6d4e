import { CodedError } from '@/lib/errors';
import type { Language } from '@/lib/language';
import type { Speech } from '@/lib/services/speech';

import { splitIntoChunks } from './chunks';
import { selectVoice } from './voice-selection';

export interface SpeechRequest {
  text: string;
  language: Language;
  rate: number;
  /** Called the first time that another language's voice stands in for a missing one. */
  onSubstituteVoice(): void;
}

export interface Speaker {
  /** Stops the previous text, then speaks. Rejects with `no_voice` when no suitable voice is installed. */
  speakText(request: SpeechRequest): Promise<void>;
  stopSpeaking(): Promise<void>;
  hasVoice(language: Language): Promise<boolean>;
}

export function createSpeaker(speech: Speech): Speaker {
  let activeRequest: SpeechRequest | null = null;
  let hasReportedSubstitute = false;

  return {
    async speakText(request) {
      activeRequest = request;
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
    async stopSpeaking() {
      activeRequest = null;
      await speech.stopSpeaking();
    },
    async hasVoice(language) {
      return selectVoice(await speech.getVoices(), language) !== null;
    },
  };
}
