import { inflectVerb, listWordForms, type VerbForms } from '@/lib/tagalog/inflection';
import { inflectStressedVerb } from '@/lib/tagalog/stress';

import type { Entry, Example, Sense, Voice } from './entry';
import { getSpokenText } from './sense-text';
import type { Dictionary } from './types';
import { attachEntries, findSense, type WordReference } from './word-reference';

export interface TagalogWordDetails {
  language: 'tl';
  entry: Entry;
  /** The other entries of the same root, most frequent first. */
  relatedEntries: Entry[];
}

export interface JapaneseWordDetails {
  language: 'ja';
  entry: Entry;
  sense: Sense;
  /** Every Tagalog entry for `sense`, best first. */
  translations: Entry[];
  example: Example | null;
}

export type WordDetails = TagalogWordDetails | JapaneseWordDetails;

async function loadJapaneseDetails(
  dictionary: Dictionary,
  userEntries: readonly Entry[],
  entry: Entry,
  sense: Sense,
): Promise<JapaneseWordDetails> {
  const translations = [
    ...(await dictionary.getEntriesByJapanese(sense.ja, sense.reading)),
    ...userEntries.filter((userEntry) => userEntry.senses[0].ja === sense.ja),
  ];
  // An example illustrates its entry's first sense, which may be another word.
  const example = translations.find(
    (translation) => translation.example && translation.senses[0].ja === sense.ja,
  )?.example;
  return { language: 'ja', entry, sense, translations, example: example ?? null };
}

/** Loads what Word Detail shows, or null for an unknown entry id. */
export async function loadWordDetails(
  dictionary: Dictionary,
  userEntries: readonly Entry[],
  word: WordReference,
): Promise<WordDetails | null> {
  const entry = (await attachEntries(dictionary, userEntries, [word]))[0]?.entry;
  if (!entry) return null;
  if (word.japaneseWord !== null)
    return loadJapaneseDetails(dictionary, userEntries, entry, findSense(entry, word.japaneseWord));
  const rootEntries =
    entry.source === 'user' ? [] : await dictionary.getEntriesByRoot(entry.root ?? entry.tl);
  return { language: 'tl', entry, relatedEntries: rootEntries.filter((other) => other.id !== entry.id) };
}

export interface VerbColumn {
  voice: Voice;
  /** With stress marks. */
  forms: VerbForms;
}

/** Returns the forms of a verb and, beside them, those of the same verb in the opposite voice (kumain, kainin). */
export function getVerbColumns({ entry, relatedEntries }: TagalogWordDetails): VerbColumn[] {
  const isActorVoice = (candidate: Entry): boolean => candidate.verb?.voice === 'actor';
  const counterpart = relatedEntries.find(
    (other) =>
      other.verb !== null &&
      isActorVoice(other) !== isActorVoice(entry) &&
      !other.tl.includes(' ') &&
      other.senses[0].ja === entry.senses[0].ja,
  );
  if (!inflectVerb(entry)) return [];
  const verbs = counterpart && !entry.tl.includes(' ') ? [entry, counterpart] : [entry];
  const relatedWords = [entry, ...relatedEntries].map(({ stressedTl }) => stressedTl);
  return verbs.flatMap((verbEntry) => {
    const forms = inflectStressedVerb(verbEntry, relatedWords);
    return forms && verbEntry.verb ? [{ voice: verbEntry.verb.voice, forms }] : [];
  });
}

/** The word and its meanings as plain text, for Copy and Share. */
export function formatWordText(details: WordDetails): string {
  const formatSense = ({ ja, reading }: Sense): string =>
    reading && reading !== ja ? `${ja}（${reading}）` : ja;
  if (details.language === 'ja') {
    return `${formatSense(details.sense)}\n${details.translations.map((entry) => entry.tl).join(', ')}`;
  }
  return `${details.entry.tl}\n${details.entry.senses.map(formatSense).join('、')}`;
}

/** Returns the longest form of `entry` that its example uses (kumain in "Kumain ka na ba?"). */
export function findExampleForm(entry: Entry): string | undefined {
  const sentence = entry.example?.tl.toLowerCase() ?? '';
  return listWordForms(entry)
    .map(({ form }) => form)
    .filter((form) => sentence.includes(form.toLowerCase()))
    .sort((first, second) => second.length - first.length)[0];
}

export function getSpokenHeadword(details: WordDetails): string {
  return details.language === 'ja' ? getSpokenText(details.sense) : details.entry.tl;
}

export function getDetailsReference(details: WordDetails): WordReference {
  return { entryId: details.entry.id, japaneseWord: details.language === 'ja' ? details.sense.ja : null };
}
