import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from 'expo-speech';

import type { Speech } from '@/lib/services/speech';
import { getVoiceLanguageCode } from '@/lib/speech/voice-selection';

export const speech: Speech = {
  maxUtteranceLength: maxSpeechInputLength,
  getVoices: getAvailableVoicesAsync,
  speakUtterance: (text, voice, rate) =>
    new Promise((resolve, reject) => {
      speak(text, {
        voice: voice.identifier,
        // Android silently uses the device language for a tag with a region, such as ja-JP.
        language: getVoiceLanguageCode(voice),
        rate,
        // With its own audio session, iOS speaks while the silent switch is on.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: stop,
};
