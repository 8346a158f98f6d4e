import type { Entry, Sense } from '@/lib/dictionary/entry';
import { getJapaneseKey, getTagalogKey } from '@/lib/dictionary/search/keys';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import { foldRomaji, isRomaji } from '@/lib/japanese/romaji-spelling';
import type { Language } from '@/lib/language';
import { removeLatinAccents } from '@/lib/tagalog/normalize';

import type { StudyContext } from './context';
import type { StudyWord } from './synonyms';
import { openWordPool } from './word-pool';
import { listCandidates, selectQuestionWords } from './word-selection';

export type SpellingPrompt = 'audio' | 'meaning';
export type SpellingVerdict = 'correct' | 'synonym' | 'incorrect';

export interface SpellingQuestion extends StudyWord {
  prompt: SpellingPrompt;
  hasVoice: boolean;
}

/** With a voice, meaning and audio prompts alternate. Returns null when the source has too few words. */
export async function loadSpellingRound(
  context: StudyContext,
  hasVoice: boolean,
): Promise<SpellingQuestion[] | null> {
  const candidates = await listCandidates(context, await openWordPool(context), 'spelling');
  const words = await selectQuestionWords(context, candidates, 'spelling');
  return (
    words?.map((word, index) => ({
      ...word,
      hasVoice,
      prompt: hasVoice && index % 2 === 1 ? 'audio' : 'meaning',
    })) ?? null
  );
}

function matchesTagalog(entry: Entry, answer: string): boolean {
  return [entry.tl, ...entry.variants].map(getTagalogKey).includes(getTagalogKey(answer));
}

function matchesJapanese(sense: Sense, answer: string): boolean {
  const spellings = [sense.ja, sense.reading, ...sense.variants].filter(Boolean);
  if (spellings.map(getJapaneseKey).includes(getJapaneseKey(answer))) return true;
  if (!isRomaji(answer)) return false;
  const romaji = getSenseRomaji(sense);
  // A macron is an accent, so it is optional; a keyboard spells ん as nn.
  const acceptedForms = [sense.reading, romaji, removeLatinAccents(romaji)].map(foldRomaji);
  return [answer, answer.replace(/nn(?![aiueo])/gi, "n'")].some((form) =>
    acceptedForms.includes(foldRomaji(form)),
  );
}

/** Grades `answer`, typed in `language`. Another word for the same meaning is right unless the word was only heard. */
export function gradeSpelling(
  question: SpellingQuestion,
  language: Language,
  answer: string,
): SpellingVerdict {
  const { entry, synonyms, homographs, prompt } = question;
  if (language === 'tl' ? matchesTagalog(entry, answer) : matchesJapanese(entry.senses[0], answer))
    return 'correct';
  const isSynonym =
    language === 'tl'
      ? synonyms.some((synonym) => matchesTagalog(synonym, answer))
      : [entry, ...homographs]
          .flatMap(({ senses }) => senses)
          .some((sense) => matchesJapanese(sense, answer));
  return prompt === 'meaning' && isSynonym ? 'synonym' : 'incorrect';
}

/** Japanese is hinted in romaji, which a learner can read before kana. */
export function getHintText({ tl, senses: [sense] }: Entry, language: Language): string {
  return language === 'tl' ? tl : getSenseRomaji(sense) || sense.ja;
}

export function countLetters(text: string): number {
  return [...getTagalogKey(text)].length;
}

/** Hints reveal at most half of a word. */
export function getMaximumHintCount(text: string): number {
  return Math.floor([...text].length / 2);
}

/** Shows the first `hintCount` characters of `text`: "k a _ _". Spaces and hyphens always show. */
export function formatHint(text: string, hintCount: number): string {
  return [...text]
    .map((character, index) => (index < hintCount || /[ -]/.test(character) ? character : '_'))
    .join(' ');
}
