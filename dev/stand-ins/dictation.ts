import { CodedError } from '@/lib/errors';
import type { Dictation } from '@/lib/services/dictation';

import { getScenario } from '../scenario';

const TRANSCRIPTS = { tl: 'Nasaan po ang istasyon?', ja: '駅はどこですか。' };

let hasRequestedPermission = false;
let endRecognition: (() => void) | undefined;

/** Hears one sample sentence, and listens until it is stopped. */
export const dictation: Dictation = {
  isPermissionDenied: async () => hasRequestedPermission && getScenario().dictation === 'denied',
  async recognizeSpeech(language, onTranscript) {
    hasRequestedPermission = true;
    const outcome = getScenario().dictation;
    if (outcome !== 'working') throw new CodedError(outcome, `Scenario dictation is ${outcome}`);
    onTranscript(TRANSCRIPTS[language]);
    await new Promise<void>((resolve) => (endRecognition = resolve));
  },
  stopListening: () => endRecognition?.(),
};
