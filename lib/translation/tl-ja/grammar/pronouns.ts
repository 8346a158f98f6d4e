import { createTable, type Notation } from './table';

export type Case = 'ang' | 'ng' | 'sa';

export interface Pronoun {
  ja: Notation;
  /** Absent from a demonstrative. */
  person?: 1 | 2 | 3;
  /** tayo includes the listener, so a command to it is an invitation. */
  isInclusive?: boolean;
  /** A demonstrative's form before a noun. */
  attributive?: Notation;
  isPlace?: boolean;
  /** The singular that a plural pronoun stands for when its other member is named. */
  member?: Pronoun;
}

export const SPEAKER: Pronoun = { ja: '私=わたし', person: 1 };
export const LISTENER: Pronoun = { ja: 'あなた', person: 2 };
/** inyo, with which notices and staff name what belongs to the reader. */
export const POLITE_LISTENER: Pronoun = { ...LISTENER };
const SPEAKERS: Pronoun = { ja: '私たち=わたしたち', person: 1, member: SPEAKER };
const SPEAKER_AND_LISTENER: Pronoun = { ja: SPEAKERS.ja, person: 1, isInclusive: true };
const THIRD_PERSON: Pronoun = { ja: '彼=かれ', person: 3 };
const THIRD_PERSONS: Pronoun = { ja: '彼ら=かれら', person: 3, member: THIRD_PERSON };
const THIS: Pronoun = { ja: 'これ', attributive: 'この' };
const THAT: Pronoun = { ja: 'それ', attributive: 'その' };

export interface PronounForm {
  pronoun: Pronoun;
  case: Case;
}

export const PRONOUNS = createTable<PronounForm>({
  ako: { pronoun: SPEAKER, case: 'ang' },
  ko: { pronoun: SPEAKER, case: 'ng' },
  // kayo is also the polite singular, which is far more common in the app's settings than the plural.
  'ikaw|ka|kayo': { pronoun: LISTENER, case: 'ang' },
  'mo|ninyo': { pronoun: LISTENER, case: 'ng' },
  siya: { pronoun: THIRD_PERSON, case: 'ang' },
  niya: { pronoun: THIRD_PERSON, case: 'ng' },
  kami: { pronoun: SPEAKERS, case: 'ang' },
  namin: { pronoun: SPEAKERS, case: 'ng' },
  tayo: { pronoun: SPEAKER_AND_LISTENER, case: 'ang' },
  natin: { pronoun: SPEAKER_AND_LISTENER, case: 'ng' },
  sila: { pronoun: THIRD_PERSONS, case: 'ang' },
  nila: { pronoun: THIRD_PERSONS, case: 'ng' },
  'ito|eto': { pronoun: THIS, case: 'ang' },
  nito: { pronoun: THIS, case: 'ng' },
  'iyan|iyon': { pronoun: THAT, case: 'ang' },
  'niyan|niyon': { pronoun: THAT, case: 'ng' },
  dito: { pronoun: { ja: 'ここ', isPlace: true }, case: 'sa' },
  'diyan|doon': { pronoun: { ja: 'そこ', isPlace: true }, case: 'sa' },
});

/** The forms that follow sa (sa akin) or precede what is owned (aking bahay). */
export const OBLIQUE_PRONOUNS = createTable<Pronoun>({
  akin: SPEAKER,
  iyo: LISTENER,
  inyo: POLITE_LISTENER,
  kaniya: THIRD_PERSON,
  amin: SPEAKERS,
  atin: SPEAKER_AND_LISTENER,
  kanila: THIRD_PERSONS,
});

export const DEMONSTRATIVES = createTable<Pronoun>({ 'ito|nito|eto': THIS, 'iyan|iyon|niyan|niyon': THAT });

/** nandito and its like stand for nasa and a place. */
export const LOCATIVE_PRONOUNS = createTable<Pronoun>({
  nandito: { ja: 'ここ', isPlace: true },
  'nandiyan|nandoon': { ja: 'そこ', isPlace: true },
});

export const MARKERS = createTable<{ case: Case; isPersonal?: boolean; isPlural?: boolean; cost?: number }>({
  'ang|yung': { case: 'ang' },
  iyong: { case: 'ang', cost: 2 },
  ng: { case: 'ng' },
  // Colloquial nung (standardised to noong), and the common misspelling of ng.
  'noong|nang': { case: 'ng', cost: 2 },
  sa: { case: 'sa' },
  of: { case: 'ng', cost: 0.3 },
  'in|on': { case: 'sa', cost: 1 },
  si: { case: 'ang', isPersonal: true },
  ni: { case: 'ng', isPersonal: true },
  kay: { case: 'sa', isPersonal: true },
  sina: { case: 'ang', isPersonal: true, isPlural: true },
  nina: { case: 'ng', isPersonal: true, isPlural: true },
  'kina|kila': { case: 'sa', isPersonal: true, isPlural: true },
});
