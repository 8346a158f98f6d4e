import type { Speech } from '@/lib/services/speech';

/** Records each utterance; a voice's identifier is its language tag. */
export function createFakeSpeech(voiceLanguages = ['fil-PH', 'ja-JP'], maxUtteranceLength = 4000) {
  const utterances: { text: string; voice: string; rate: number }[] = [];
  const speech: Speech = {
    maxUtteranceLength,
    getVoices: async () => voiceLanguages.map((language) => ({ identifier: language, language })),
    speakUtterance: async (text, voice, rate) =>
      void utterances.push({ text, voice: voice.identifier, rate }),
    stopSpeaking: async () => undefined,
  };
  return { ...speech, utterances };
}
