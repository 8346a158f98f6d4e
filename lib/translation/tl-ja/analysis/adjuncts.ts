// What modifies a clause wherever it stands: adverbs, times, places and subordinate clauses.
import { ADVERBS, MANNER_ADJECTIVES, type Adverb } from '../grammar/adverbs';
import { SA } from '../grammar/prepositions';
import { PRONOUNS } from '../grammar/pronouns';
import { createTable, createWordSet } from '../grammar/table';
import { addCost, chain, filterParses, mapParses, memoize, succeed, type Chart, type Parse } from './chart';
import { getHeadLexeme, getPronoun, hasClass, isGerund } from './features';
import type { Lexeme } from './lexemes';
import {
  canStartPhrase,
  getToken,
  isNangAfterWala,
  matchLexemes,
  matchOptionalLinker,
  matchTable,
  matchWords,
} from './matchers';
import { matchSubjectPronoun } from './noun-heads';
import { parseNounPhrase } from './noun-phrase';
import { parseOblique } from './obliques';
import { hasLinker } from './spans';
import { parseSubordinate } from './subordinates';
import type { Dependent, NounPhrase } from './tree';

/** With a linker, these are other words: noong is "when", and kung puwedeng "whether one may". */
const UNLINKED_ADVERBS = ['noon', 'kung puwede', 'kung maaari'];
/** Words that are adverbs only in some sentences: huli kitang nakita, noong bata pa ako. */
const SECONDARY_ADVERBS = createTable<Adverb>({
  late: { ja: '遅く=おそく', cost: 1.6 },
  online: { ja: 'オンライン で', cost: 0.8 },
  'ni isa': { ja: 'まったく', cost: 1 },
  una: { ja: '最初=さいしょ に', cost: 1.3 },
  pauwi: { ja: '帰り=かえり に', cost: 2 },
  'halos araw-araw': { ja: 'ほぼ 毎日=まいにち', isHabitual: true },
  'ngayon rin|ngayon na rin': { ja: '今すぐ=いますぐ' },
  'bukas na bukas rin': { ja: '明日=あした すぐ に' },
  'buong buhay ko|sa buong buhay ko': {
    ja: '生まれて=うまれて から ずっと',
    negative: '生まれて=うまれて から 一度=いちど も',
  },
  'saka na': { ja: 'また 今度=こんど' },
  'minsan na|minsan nang': { ja: '以前=いぜん 一度=いちど', isPast: true },
  huli: { ja: '最後=さいご に', cost: 1.2 },
  'noong bata ako|noong bata pa ako|noong bata pa lang ako|noong maliit pa ako|noong bata pa kami|noong bata ka pa':
    { ja: '子供=こども の 頃=ころ 、', isPast: true },
});
/** Before a comma or ay at the start of a sentence, these only lead into what follows. */
const NARRATIVE_ADVERBS = createTable<Adverb>({
  'isang araw': { ja: 'ある 日=ひ 、' },
  'alam mo': { ja: '実は=じつは 、' },
  'isang gabi': { ja: 'ある 夜=よる 、' },
  'isang umaga': { ja: 'ある 朝=あさ 、' },
  'ilang sandali pa|maya-maya pa': { ja: 'しばらく して 、' },
});
const DEGREE_WORDS = createWordSet('gaano ganito ganiyan ganyan ganoon ganon ganun');
/** With one of these, a phrase after a comma is a predicate: …, sa Lunes pa. */
const PREDICATE_ENCLITICS = createWordSet('na pa pala');
const IN_PERSON: Adverb = { ja: '自分=じぶん で' };
const PRECISELY: Adverb = { ja: 'まさに' };

export function isAdjective({ entry, steps }: Lexeme): boolean {
  return entry.pos === 'adjective' && !steps.includes('root');
}

/** Matches an adjective. Before a linked pronoun, one such as "may kasama" is may and a noun: may kasama akong bata. */
export function matchAdjectives(chart: Chart, position: number): Parse<Lexeme>[] {
  return addCost(matchLexemes(chart, position, isAdjective), ({ entry, span }) => {
    if (entry.tl.startsWith('may ') && matchSubjectPronoun(chart, span.end).some(hasLinker)) return 2;
    // After a word of degree, ka- grades a ma- adjective and starts no other word: ganito kalaki.
    return entry.tl.startsWith('ka') && DEGREE_WORDS.has(getToken(chart, position - 2)?.key ?? '') ? 1.5 : 0;
  });
}

/** Returns what it costs for a phrase with no marker to modify the clause. */
function getBareAdverbialCost(phrase: NounPhrase): number {
  const { head } = phrase;
  if (phrase.displacedSubject) return Infinity;
  if (head.type === 'grammatical') return head.noun.rule.isAdverbial ? 0 : Infinity;
  if (isGerund(phrase))
    return phrase.modifiers.some(
      (each) =>
        (each.type === 'possessor' && getPronoun(each.phrase)) ||
        getHeadLexeme(phrase)?.span.firstTokenIndex === 0,
    )
      ? 0.2
      : 1.5;
  if (
    phrase.modifiers.some(
      (modifier) => modifier.type === 'determiner' && modifier.determiner.span.key === 'saan',
    )
  )
    return 0;
  if (!hasClass(phrase, 'time')) return Infinity;
  if (head.type === 'amount') return 0.2;
  return head.type === 'word' && phrase.modifiers.length === 0 ? 2 : 0.6;
}

/** Returns what it costs for `phrase` to say when or by how much after `marker`, which is nang or ng. */
function getMeasureCost(phrase: NounPhrase, marker: string): number {
  const { type } = phrase.head;
  const isMeasure = hasClass(phrase, 'time') || (marker === 'nang' && type === 'amount');
  if (!isMeasure || phrase.displacedSubject) return Infinity;
  // Other times more often belong to the noun before them: umaga ng Sabado.
  return type === 'amount' || type === 'clock' ? -0.7 : 0.8;
}

/** Parses nang and an adjective, an adverb or an amount: nang mas maaga, nang dalawang oras. */
function parseManner(chart: Chart, position: number): Parse<Dependent>[] {
  return chain(matchWords(chart, position, 'nang', 'ng'), (next, { key }) => {
    const degrees = chain(
      filterParses(matchTable(chart, next, ADVERBS), ({ rule }) => rule.isDegree === true),
      (linkerPosition, degree) => mapParses(matchOptionalLinker(chart, linkerPosition, 0), () => degree),
    );
    const manners = chain([...succeed(undefined, next), ...degrees], (wordPosition, degree) =>
      mapParses(
        matchLexemes(chart, wordPosition, (lexeme) => isAdjective(lexeme) || lexeme.entry.pos === 'adverb'),
        (lexeme): Dependent => ({ type: 'manner', lexeme, degree }),
      ),
    );
    const amounts = mapParses(
      parseNounPhrase(chart, next),
      (phrase): Dependent => ({ type: 'oblique', preposition: SA, phrase, isMeasure: true }),
      (phrase) => getMeasureCost(phrase, key),
    );
    const adverbs = mapParses(matchTable(chart, next, ADVERBS), (adverb): Dependent => ({
      type: 'adverb',
      adverb,
    }));
    return mapParses(
      [...manners, ...amounts, ...adverbs],
      (dependent) => dependent,
      (dependent) => {
        if (key !== 'ng') return isNangAfterWala(chart, position) ? 3 : 0;
        return dependent.type === 'manner' &&
          isAdjective(dependent.lexeme) &&
          !MANNER_ADJECTIVES.has(dependent.lexeme.entry.tl)
          ? 2.2
          : 0.3;
      },
    );
  });
}

/** Whether a pronoun shows that the adverb's first word is a conjunction: noong una tayong nagkita, kahit ilang beses ko basahin. */
function startsClause(chart: Chart, { span }: Lexeme): boolean {
  const pronouns = matchTable(chart, span.end, PRONOUNS);
  if (span.key.startsWith('kahit ilan')) return pronouns.length > 0;
  return span.key.startsWith('noong ') && pronouns.some(hasLinker);
}

/** Parses mismo, which is "in person" after a personal pronoun and "precisely" after anything else. */
function parseEmphasis(chart: Chart, position: number): Parse<Dependent>[] {
  return mapParses(matchWords(chart, position, 'mismo'), (span): Dependent => {
    const followsPerson =
      PRONOUNS.get(getToken(chart, position - 2)?.key ?? '')?.pronoun.person !== undefined;
    return { type: 'adverb', adverb: { rule: followsPerson ? IN_PERSON : PRECISELY, span } };
  });
}

/** Parses an adverb of the grammar tables or of the dictionary. */
function parseAdverb(chart: Chart, position: number): Parse<Dependent>[] {
  return [
    ...parseEmphasis(chart, position),
    ...mapParses(
      (position === 0 ? matchTable(chart, position, NARRATIVE_ADVERBS) : []).filter(({ end }) =>
        [',', 'ay'].includes(getToken(chart, end)?.key ?? ''),
      ),
      (adverb): Dependent => ({ type: 'adverb', adverb }),
    ),
    ...mapParses(
      [...matchTable(chart, position, ADVERBS), ...matchTable(chart, position, SECONDARY_ADVERBS)],
      (adverb): Dependent => ({ type: 'adverb', adverb }),
      ({ rule, span }) =>
        (rule.cost ?? 0) + (UNLINKED_ADVERBS.includes(span.key) && hasLinker(span) ? 2.5 : 0),
    ),
    ...mapParses(
      matchLexemes(chart, position, ({ entry }) => entry.pos === 'adverb'),
      (lexeme): Dependent => ({ type: 'manner', lexeme }),
      (lexeme) => (startsClause(chart, lexeme) ? 2.5 : 0),
    ),
  ];
}

export const parseAdjunct = memoize<Dependent>((chart, position) => {
  if (!canStartPhrase(chart, position)) return [];
  return [
    ...parseOblique(chart, position),
    ...parseAdverb(chart, position),
    ...parseManner(chart, position),
    ...parseSubordinate(chart, position),
    ...mapParses(
      parseNounPhrase(chart, position),
      (phrase): Dependent =>
        isGerund(phrase)
          ? { type: 'argument', case: 'bare', phrase }
          : { type: 'oblique', preposition: SA, phrase },
      getBareAdverbialCost,
    ),
  ];
});

/** With na, a phrase beside a comma is a clause of its own: gabi na, matulog ka na. */
export function canBeSetOff({ node, enclitics }: Parse<Dependent>): boolean {
  return node.type !== 'oblique' || !enclitics.includes('na');
}

/** Whether a phrase after a comma belongs to the clause before it. One with a pronoun after it starts its own: …, nandito ka pala. */
export function continuesClause(chart: Chart, { node, end, enclitics }: Parse<Dependent>): boolean {
  if (node.type === 'subordinate') return true;
  return (
    !enclitics.some((enclitic) => PREDICATE_ENCLITICS.has(enclitic)) &&
    !PRONOUNS.get(getToken(chart, end)?.key ?? '')?.pronoun.person
  );
}
