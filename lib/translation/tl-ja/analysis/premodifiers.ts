// The modifiers that precede a noun.
import { DESCRIPTIVE_NOUNS, DETERMINERS, type Determiner } from '../grammar/nouns';
import { UNITS } from '../grammar/numbers';
import { DEMONSTRATIVES, OBLIQUE_PRONOUNS, PRONOUNS, type PronounForm } from '../grammar/pronouns';
import { createTable, createWordSet } from '../grammar/table';
import {
  addCost,
  chain,
  filterParses,
  mapParses,
  memoize,
  prune,
  searchBeam,
  skip,
  succeed,
  type Chart,
  type Parse,
} from './chart';
import { matchYear } from './dates';
import { createNounPhrase, createPronounPhrase, getHeadLexeme, hasClass } from './features';
import { BELOVED, getHeadCost, getHeadlessCost, isForeign } from './head-costs';
import { parseHeadlessRelative } from './headless';
import {
  canStartPhrase,
  createSpanParse,
  getToken,
  matchLinker,
  matchOptionalLinker,
  matchTable,
  matchWords,
} from './matchers';
import { getPhraseSignature, isNominal, parseHead } from './noun-heads';
import { parseQuantity } from './quantities';
import type { Clause, Match, Modifier, NounPhrase } from './tree';

/** A noun phrase whose head is still to come. */
export type Prefix = Omit<NounPhrase, 'head'>;

/** Words that are determiners only in some phrases, and so are no function words: muling pagbabalik, kapwa mga bata at matatanda. */
const SECONDARY_DETERMINERS = createTable<Determiner>({
  'gaano karami|gaano kadami': { ja: 'どのくらい の', floated: 'どのくらい', isQuestion: true },
  masyado: { ja: 'あまり 多く=おおく の', floated: 'あまり' },
  mahal: BELOVED,
  muli: { ja: '再度=さいど の' },
  kapwa: { ja: '', isComplete: true },
});
/** These form one word with a place name: Timog Asya. */
const DIRECTIONS = createWordSet(
  'hilaga timog silangan kanluran timog-silangan timog-kanluran hilagang-silangan hilagang-kanluran',
);
const EMPTY_PREFIX: Prefix = { modifiers: [] };
const MAX_PREFIX_MODIFIER_COUNT = 5;

function addModifier(prefix: Prefix, modifier: Modifier): Prefix {
  return { ...prefix, modifiers: [...prefix.modifiers, modifier] };
}

/** Adds a pronoun that stands inside the phrase: its owner (bago kong kotse) or the clause's subject (tatlo kaming anak). */
function addInnerPronoun(prefix: Prefix, { pronoun, case: pronounCase }: PronounForm): Prefix {
  const phrase = createPronounPhrase(pronoun);
  return pronounCase === 'ang'
    ? { ...prefix, displacedSubject: phrase }
    : addModifier(prefix, { type: 'possessor', phrase });
}

function endsWithIntensive({ modifiers }: Prefix): boolean {
  const last = modifiers.at(-1);
  const predicate = last?.type === 'relative' ? last.clause.predicate : undefined;
  return predicate?.type === 'adjective' && predicate.lexeme.span.key.startsWith('napaka');
}

/** Continues after a modifier with its linker, before which a pronoun may stand. */
function linkModifier(chart: Chart, position: number, prefix: Prefix, omissionCost: number): Parse<Prefix>[] {
  const pronouns = skip(matchTable(chart, position, PRONOUNS), (next) => matchLinker(chart, next));
  const getPronounCost = ({ rule }: Match<PronounForm>): number => {
    if (rule.case === 'ng') return 0.3;
    if (rule.case === 'sa' || prefix.displacedSubject) return Infinity;
    // In "kanino itong payong", ito belongs to the noun.
    const followsQuestionWord = prefix.modifiers.some(
      (each) => each.type === 'determiner' && each.determiner.rule.isQuestion,
    );
    return rule.pronoun.person ? 0 : followsQuestionWord ? 1.5 : 0.3;
  };
  return [
    ...mapParses(matchOptionalLinker(chart, position, omissionCost), () => prefix),
    ...mapParses(pronouns, ({ rule }) => addInnerPronoun(prefix, rule), getPronounCost),
    // An intensive adjective marks its subject with ng: napakabait niyang tao.
    ...mapParses(
      endsWithIntensive(prefix) ? filterParses(pronouns, ({ rule }) => rule.case === 'ng') : [],
      ({ rule }) => addInnerPronoun(prefix, { ...rule, case: 'ang' }),
      0.3,
    ),
  ];
}

function parseSplitCompound(chart: Chart, position: number, prefix: Prefix): Parse<NounPhrase>[] {
  const lexemes = getToken(chart, position) ? (chart.splitLexemes[position / 2] ?? []) : [];
  return lexemes.filter(isNominal).flatMap((lexeme) =>
    matchTable(chart, position + 2, PRONOUNS).map(({ node, enclitics }) => ({
      ...createSpanParse<NounPhrase>(
        { ...addInnerPronoun(prefix, node.rule), head: { type: 'word', lexeme } },
        lexeme.span,
        lexeme.cost + 0.6,
      ),
      enclitics: [...(getToken(chart, position)?.enclitics ?? []), ...enclitics, ...lexeme.span.enclitics],
    })),
  );
}

/** English compounds and materials put the modifying noun first: health insurance, metal na bagay. */
function parseModifyingNoun(chart: Chart, position: number, prefix: Prefix): Parse<Prefix>[] {
  return chain(parseHead(chart, position), (next, head) => {
    const phrase = createNounPhrase(head);
    const isDirection = DIRECTIONS.has(getHeadLexeme(phrase)?.entry.tl ?? '');
    const precedesName = /^[A-Z]/.test(getToken(chart, next + (next % 2))?.text ?? '');
    if (isDirection && precedesName)
      return mapParses(matchOptionalLinker(chart, next, 0), () =>
        addModifier(prefix, { type: 'compound', phrase }),
      );
    const isDescriptive =
      isForeign(head) ||
      isDirection ||
      (head.type === 'word' && DESCRIPTIVE_NOUNS.has(head.lexeme.entry.tl)) ||
      hasClass(phrase, 'substance', 'language') ||
      (head.type === 'amount' && head.unit !== undefined);
    return [
      ...addCost(
        filterParses(
          isDescriptive
            ? linkModifier(chart, next, addModifier(prefix, { type: 'attribute', phrase }), Infinity)
            : [],
          // Only an amount hosts the pronoun of its noun: dalawang taong gulang kong anak.
          ({ modifiers, displacedSubject }) =>
            displacedSubject === prefix.displacedSubject &&
            (head.type === 'amount' || modifiers.length === prefix.modifiers.length + 1),
        ),
        0.8,
      ),
      ...(isForeign(head) && next % 2 === 0
        ? succeed(addModifier(prefix, { type: 'compound', phrase }), next, 0.8)
        : []),
    ];
  });
}

function isEnglishAdjective({ predicate }: Clause): boolean {
  return predicate.type === 'adjective' && predicate.lexeme.entry.isEnglish === true;
}

/** Parses mga, a possessive, a demonstrative or a determiner. */
function parseSpecifier(chart: Chart, position: number, prefix: Prefix): Parse<Prefix>[] {
  const possessives = skip(matchTable(chart, position, OBLIQUE_PRONOUNS), (next) =>
    // These pronouns end in a vowel or n, so a separate na is never their linker.
    next % 2 === 1 ? matchLinker(chart, next) : succeed(null, next, next === position + 2 ? 3 : Infinity),
  );
  const demonstratives = skip(matchTable(chart, position, DEMONSTRATIVES), (next) =>
    matchLinker(chart, next),
  );
  const determiners = [
    ...matchTable(chart, position, DETERMINERS),
    ...addCost(matchTable(chart, position, SECONDARY_DETERMINERS), ({ rule }) =>
      rule.isQuestion || rule === BELOVED ? 0 : 1,
    ),
  ];
  const followsMga = prefix.isPlural && prefix.modifiers.length === 0;
  return [
    ...mapParses(followsMga ? [] : matchWords(chart, position, 'mga'), () => ({ ...prefix, isPlural: true })),
    ...mapParses(possessives, ({ rule }) =>
      addModifier(prefix, { type: 'possessor', phrase: createPronounPhrase(rule) }),
    ),
    ...mapParses(
      demonstratives,
      ({ rule }) => addModifier(prefix, { type: 'demonstrative', pronoun: rule }),
      0.5,
    ),
    ...chain(determiners, (next, determiner) => {
      const longerPrefix = addModifier(prefix, { type: 'determiner', determiner });
      return determiner.rule.isComplete
        ? succeed(longerPrefix, next)
        : linkModifier(chart, next, longerPrefix, 3);
    }),
  ];
}

function precedesUnit(chart: Chart, position: number): boolean {
  return chain(matchOptionalLinker(chart, position, 0), (next) => matchTable(chart, next, UNITS)).length > 0;
}

function extendPrefix(chart: Chart, position: number, prefix: Prefix): Parse<Prefix>[] {
  if (!canStartPhrase(chart, position) || prefix.modifiers.length >= MAX_PREFIX_MODIFIER_COUNT) return [];
  // Nothing splits a compound, so "school mamayang alas-tres" is two phrases.
  const isInsideCompound = prefix.modifiers.at(-1)?.type === 'compound';
  return [
    ...(isInsideCompound ? [] : parseSpecifier(chart, position, prefix)),
    ...chain(parseQuantity(chart, position), (next, quantity) =>
      addCost(
        linkModifier(chart, next, addModifier(prefix, { type: 'quantity', quantity }), 0.3),
        precedesUnit(chart, next) ? 1 : 0,
      ),
    ),
    ...chain(chart.parsePrenominalClause(chart, position), (next, clause) =>
      addCost(
        linkModifier(
          chart,
          next,
          addModifier(prefix, { type: 'relative', clause }),
          isEnglishAdjective(clause) ? 0.2 : Infinity,
        ),
        clause.predicate.type === 'adjective' ? 0 : 0.6,
      ),
    ),
    ...parseModifyingNoun(chart, position, prefix),
    ...mapParses(
      matchYear(chart, position),
      (year) =>
        addModifier(prefix, {
          type: 'attribute',
          phrase: createNounPhrase({ type: 'date', date: { year } }),
        }),
      /^[A-Z]/.test(getToken(chart, position + 2)?.text ?? '') ? 0 : 1,
    ),
  ].filter((parse) => parse.cost < Infinity);
}

/** Parses a head and what precedes it, with none of the modifiers that follow. */
export const parseModifiedHead = memoize<NounPhrase>((chart, position) => {
  if (!canStartPhrase(chart, position)) return [];
  const prefixes = searchBeam(
    succeed(EMPTY_PREFIX, position),
    (next, prefix) => extendPrefix(chart, next, prefix),
    (prefix) => `${prefix.displacedSubject !== undefined} ${prefix.modifiers.at(-1)?.type}`,
  );
  const phrases = chain(prefixes, (next, prefix) => {
    const lastModifier = prefix.modifiers.at(-1);
    const allowsHeadless =
      next > position && lastModifier?.type !== 'compound' && lastModifier?.type !== 'attribute';
    return [
      ...mapParses(
        parseHead(chart, next),
        (head) => ({ ...prefix, head }),
        (head) => getHeadCost(prefix, head),
      ),
      ...parseSplitCompound(chart, next, prefix),
      // A quantifier with its own marker also takes a demonstrative: lahat ng ito.
      ...mapParses(
        lastModifier?.type === 'determiner' && lastModifier.determiner.rule.isComplete
          ? matchTable(chart, next, DEMONSTRATIVES)
          : [],
        ({ rule }) => ({ ...createPronounPhrase(rule), ...prefix }),
        0.5,
      ),
      ...mapParses(
        allowsHeadless ? parseHeadlessRelative(chart, next) : [],
        ({ head }) => ({ ...prefix, head }),
        ({ head }) => getHeadlessCost(head, prefix),
      ),
    ];
  });
  const pluralDemonstratives = chain(matchWords(chart, position, 'mga'), (next) =>
    matchTable(chart, next, DEMONSTRATIVES),
  );
  return prune(
    [
      ...phrases,
      ...mapParses(pluralDemonstratives, ({ rule }) => ({ ...createPronounPhrase(rule), isPlural: true })),
    ],
    getPhraseSignature,
  );
});
