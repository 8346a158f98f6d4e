import type { Entry, PartOfSpeech, Sense, UsageLabel } from '@/lib/dictionary/entry';
import { isJapaneseVerb } from '@/lib/japanese/conjugation';
import { convertToHiragana } from '@/lib/japanese/kana';
import { getGlossEntryId, type WordPair } from '@/lib/translation/collocations';
import { getGerund } from '@/lib/translation/ja-tl/generation/verb-forms';
import {
  createCollocationKey,
  createReadingKey,
  type Lexeme,
  type LexemeFlag,
  type LexemeKind,
  type TagalogVerb,
} from '@/lib/translation/ja-tl/lexicon';

import { guessVerb } from './guess-verb';

export interface KeyedLexeme {
  key: string;
  lexeme: Lexeme;
}

const MAX_LEXEMES_PER_KEY = 6;
const MAX_LEXEMES_PER_READING = 3;

/** Particles, prepositions, conjunctions and pronouns are grammar, which the engine's own tables translate. */
const KINDS_BY_POS: Partial<Record<PartOfSpeech, LexemeKind>> = {
  noun: 'noun',
  name: 'name',
  numeral: 'noun',
  verb: 'verb',
  adjective: 'adjective',
  adverb: 'adverb',

  interjection: 'interjection',
  phrase: 'interjection',
};
const LABEL_COSTS: Record<UsageLabel, number> = {
  vulgar: 30,
  colloquial: 5,
  formal: 4,
  english: 1,
  sensitive: 0,
};

/** Whether `entry` is slang, literary or rare. */
function isMarked({ frequencyBand, labels }: Entry): boolean {
  return (
    frequencyBand === 5 ||
    labels.some((label) => label === 'colloquial' || label === 'formal' || label === 'vulgar')
  );
}

const FLAG_RULES: [LexemeFlag, (entry: Entry) => boolean][] = [
  [
    'personal',
    ({ pos, categoryId, tl }) => pos === 'adjective' && categoryId === 'feelings' && !tl.startsWith('naka'),
  ],
  [
    'impersonal',
    ({ pos, categoryId }) => pos === 'verb' && (categoryId === 'nature' || categoryId === 'plants'),
  ],
  ['marked', isMarked],
  ['owned', ({ semanticClass, frequencyBand }) => semanticClass === 'body' && frequencyBand <= 3],
  [
    'question',
    ({ pos, tl }) =>
      pos === 'adverb' &&
      /^(?:mula |hanggang )?(?:kailan|saan|paano|gaano|bakit|anong|ilang)\b(?! man)/.test(tl),
  ],
];

/** The lower the cost, the likelier a translator is to print `entry` for its sense at `senseIndex`. */
function getCost(entry: Entry, sense: Sense, senseIndex: number): number {
  const labelCost = entry.labels.reduce((sum, label) => sum + LABEL_COSTS[label], 0);
  return (sense.isPreferred ? 0 : 5) + Math.min(senseIndex, 3) * 1.5 + entry.frequencyBand * 1.5 + labelCost;
}

/** Returns the grammar of a verb whose non-actor voice makes the argument with `particle` the ang phrase. */
export function createVerb(
  { tl, root, verb }: Pick<Entry, 'tl' | 'root' | 'verb'>,
  particle: string | null,
): TagalogVerb | undefined {
  if (!verb) return undefined;
  const pivot = particle === null || particle === 'が' ? 'を' : particle;
  const irregularForms = verb.irregularForms ?? undefined;
  return {
    affixClass: verb.affixClass,
    root: root ?? tl,
    pivot: verb.voice === 'actor' ? null : pivot,
    irregularForms,
  };
}

function createLexeme(entry: Entry, sense: Sense, kind: LexemeKind): Lexeme {
  // A nationality is capitalised, but takes ang and not si.
  const isCommonNoun =
    (kind === 'interjection' && sense.wordClass === 'noun') ||
    (kind === 'name' && /[人族徒]$/.test(sense.ja));
  const flags = FLAG_RULES.filter(([, applies]) => applies(entry)).map(([flag]) => flag);
  return {
    kind: isCommonNoun ? 'noun' : kind,
    tl: entry.tl,
    entryId: getGlossEntryId(entry) ?? undefined,
    semanticClass:
      kind === 'name' && sense.ja.endsWith('語') ? 'language' : (entry.semanticClass ?? undefined),
    verb: createVerb(entry, sense.particle),
    flags: flags.length > 0 ? flags : undefined,
    roles: sense.particle === 'が' ? { が: 'を' } : undefined,
  };
}

/** A sense in ている would hide its verb (知る in 知っている) from the grammar. */
function listSpellings({ ja, variants }: Sense): string[] {
  return [ja, ...variants]
    .map((spelling) => spelling.normalize('NFKC'))
    .filter((spelling) => !/[てで]いる$/.test(spelling));
}

function listSenseLexemes(entry: Entry): (KeyedLexeme & { cost: number })[] {
  const kind = entry.pos && KINDS_BY_POS[entry.pos];
  if (!kind) return [];

  return entry.senses.flatMap((sense, senseIndex) => {
    // The grammar translates 酒を飲む plainly, which is better than a slang or rare word for the whole.
    if (
      (isMarked(entry) || entry.frequencyBand >= 4) &&
      (kind === 'verb' || kind === 'adjective') &&
      /[一-鿿][がをに][^ぁ-ん]/.test(sense.ja)
    )
      return [];
    const lexeme = createLexeme(entry, sense, kind);
    const cost = getCost(entry, sense, senseIndex);
    const readingLexeme = {
      key: createReadingKey(convertToHiragana(sense.reading)),
      lexeme: { ...lexeme, spelling: sense.ja },
      cost,
    };
    const isSingleWord = sense.reading.length <= 7 && !/[がをにの]./.test(sense.ja.slice(1));
    return [
      ...listSpellings(sense).map((key) => ({ key, lexeme, cost })),
      ...(isSingleWord ? [readingLexeme] : []),
    ];
  });
}

/** Returns the reverse index of the dictionary's senses, the best Tagalog of each key first. */
export function listDictionaryLexemes(entries: Entry[]): KeyedLexeme[] {
  return entries.flatMap(listSenseLexemes).sort((left, right) => left.cost - right.cost);
}

/** Returns the one-word verbs, the commonest first. */
function listSimpleVerbs(entries: Entry[]): Entry[] {
  return entries
    .filter(({ verb, tl }) => verb && !tl.includes(' '))
    .sort((left, right) => left.frequencyBand - right.frequencyBand);
}

/** Finds the verb for noun + する from a noun that is its gerund: 発達 is pag-unlad, so 発達する is umunlad. */
export function listLightVerbLexemes(entries: Entry[]): KeyedLexeme[] {
  const lexemes = listSimpleVerbs(entries).map((entry): Lexeme => ({
    kind: 'verb',
    tl: entry.tl,
    entryId: getGlossEntryId(entry) ?? undefined,
    verb: createVerb(entry, null),
  }));
  const verbsByGerund = groupItems(lexemes, getGerund);
  return listDictionaryLexemes(entries.filter(({ pos }) => pos === 'noun'))
    .filter(({ key }) => /^[一-鿿]{2}$/.test(key))
    .flatMap(({ key, lexeme }) =>
      (verbsByGerund.get(lexeme.tl) ?? []).slice(0, 2).map((verb) => ({ key: `${key}する`, lexeme: verb })),
    );
}

/** Returns the verb of `pair` in its own voice. The engine adds the other voice from the verb's own lexemes. */
function createPairVerb(pair: WordPair, entry: Entry | undefined): Lexeme | null {
  const verb = (entry && createVerb(entry, null)) ?? guessVerb(pair.tlPredicate.replace(/ .*/, ''));
  const role = { ang: verb.pivot ? 'を' : 'が', ng: 'を', sa: '{sa}' }[pair.tlMarker];
  // In "sumakit ang ulo" for 頭を痛める the noun would be a second subject.
  if (role === 'が' && pair.jaParticle !== 'が') return null;
  // 穴が開く is "magkaroon ng butas", which has no other subject.
  const isImpersonal = pair.jaParticle === 'が' && role === 'を' && !verb.pivot;
  return {
    kind: 'verb',
    tl: pair.tlPredicate,
    entryId: (entry && getGlossEntryId(entry)) ?? undefined,
    verb,
    roles: { [pair.jaParticle]: role },
    flags: isImpersonal ? ['keep', 'impersonal'] : ['keep'],
    noun: pair.tlNoun,
  };
}

function createPairAdjective({ jaParticle, tlMarker, tlPredicate, tlNoun }: WordPair): Lexeme | null {
  if ((jaParticle === 'が') !== (tlMarker === 'ang')) return null;
  const roles = jaParticle === 'が' ? undefined : { [jaParticle]: `{${tlMarker}}` };
  return { kind: 'adjective', tl: tlPredicate, flags: ['keep'], noun: tlNoun, roles };
}

export function listWordPairLexemes(wordPairs: WordPair[], entries: Entry[]): KeyedLexeme[] {
  const verbsByHeadword = groupItems(listSimpleVerbs(entries), (entry) => entry.tl);
  const adjectives = new Set(entries.filter(({ pos }) => pos === 'adjective').map(({ tl }) => tl));
  return wordPairs.flatMap((pair) => {
    const [entry] = verbsByHeadword.get(pair.tlPredicate) ?? [];
    const isVerb =
      isJapaneseVerb(pair.jaPredicate) && (entry !== undefined || !adjectives.has(pair.tlPredicate));
    const lexeme = isVerb ? createPairVerb(pair, entry) : createPairAdjective(pair);
    return lexeme
      ? [{ key: createCollocationKey(pair.jaNoun.ja, pair.jaParticle, pair.jaPredicate.ja), lexeme }]
      : [];
  });
}

export function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

/**
 * Merges `sources`, the most authoritative first. A key takes its lexemes from the first source that has
 * it; only affixes (the 中 of 会議中) leave room for the words of a later source.
 */
export function mergeLexemes(sources: KeyedLexeme[][]): Map<string, Lexeme[]> {
  const lexicon = new Map<string, Lexeme[]>();
  for (const source of sources) {
    for (const [key, group] of groupItems(source, (item) => item.key)) {
      const existing = lexicon.get(key) ?? [];
      if (existing.some(({ kind }) => kind !== 'suffix' && kind !== 'prefix')) continue;
      const limit = key.startsWith(createReadingKey('')) ? MAX_LEXEMES_PER_READING : MAX_LEXEMES_PER_KEY;
      lexicon.set(key, [...existing, ...group.slice(0, limit).map(({ lexeme }) => lexeme)]);
    }
  }
  return lexicon;
}
