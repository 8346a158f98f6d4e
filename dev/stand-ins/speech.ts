import type { Speech } from '@/lib/services/speech';

import { recordEvent } from '../events';
import { getScenario, type Scenario } from '../scenario';

const VOICE_LANGUAGES: Record<Scenario['voices'], string[]> = {
  installed: ['fil-PH', 'ja-JP'],
  'no-filipino': ['id-ID', 'ja-JP'],
  none: [],
};

/** A browser without voices ends an utterance at once, so the duration is simulated. */
const CHARACTER_DURATION_MS = 150;

let stopUtterance: (() => void) | null = null;

/** Lists the scenario's voices, and speaks through the browser where it has a voice for the language. */
export const speech: Speech = {
  maxUtteranceLength: 4000,
  getVoices: async () =>
    VOICE_LANGUAGES[getScenario().voices].map((language) => ({ identifier: language, language })),
  async speakUtterance(text, voice, rate) {
    recordEvent('speech', { text, voice: voice.identifier, rate });
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: voice.language, rate }));
    await new Promise<void>((resolve) => {
      const endUtterance = (): void => {
        stopUtterance = null;
        resolve();
      };
      const timer = setTimeout(endUtterance, (text.length * CHARACTER_DURATION_MS) / rate);
      stopUtterance = () => {
        recordEvent('speech-stopped', text);
        clearTimeout(timer);
        endUtterance();
      };
    });
  },
  async stopSpeaking() {
    speechSynthesis.cancel();
    stopUtterance?.();
  },
};
