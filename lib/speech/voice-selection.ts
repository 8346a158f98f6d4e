import type { Language } from '@/lib/language';
import type { SpeechVoice } from '@/lib/services/speech';

const NATIVE_CODES: Record<Language, string[]> = { tl: ['fil', 'tl', 'tgl'], ja: ['ja', 'jpn'] };

/** Indonesian ("in" on older Android) and Spanish voices read Tagalog vowels nearly correctly. */
const SUBSTITUTE_CODES: Record<Language, string[]> = { tl: ['id', 'in', 'ind', 'es', 'spa'], ja: [] };

/** Android's "-network" voices are silent offline, and iOS's Eloquence voices are too robotic to learn from. */
const LAST_RESORT_PATTERN = /-network$|^com\.apple\.eloquence\./;

export interface VoiceSelection {
  voice: SpeechVoice;
  isSubstitute: boolean;
}

/** Returns the language of `voice` without its region: "fil" for fil-PH. */
export function getVoiceLanguageCode(voice: SpeechVoice): string {
  return voice.language.replace(/[-_].*/, '').toLowerCase();
}

function findVoice(voices: SpeechVoice[], languageCodes: string[]): SpeechVoice | undefined {
  const candidates = languageCodes.flatMap((code) =>
    voices.filter((voice) => getVoiceLanguageCode(voice) === code),
  );
  return candidates.find((voice) => !LAST_RESORT_PATTERN.test(voice.identifier)) ?? candidates[0];
}

export function selectVoice(voices: SpeechVoice[], language: Language): VoiceSelection | null {
  const nativeVoice = findVoice(voices, NATIVE_CODES[language]);
  if (nativeVoice) return { voice: nativeVoice, isSubstitute: false };
  const substituteVoice = findVoice(voices, SUBSTITUTE_CODES[language]);
  return substituteVoice ? { voice: substituteVoice, isSubstitute: true } : null;
}
