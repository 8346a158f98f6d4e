// What it costs to read a span as one form of one dictionary entry.
import { MONTHS, WEEKDAYS } from '../grammar/calendar';
import { FUNCTION_WORDS, RARE_READINGS, RARELY_LINKED_WORDS } from '../grammar/function-words';
import { MODALS } from '../grammar/modals';
import { DETERMINERS, GRAMMATICAL_NOUNS } from '../grammar/nouns';
import { NUMBER_WORDS } from '../grammar/numerals';
import { PSEUDO_VERBS } from '../grammar/pseudo-verbs';
import type { FormStep, LexiconEntry } from '../lexicon/store';
import { sumCosts, type CostRule } from './cost-rules';
import type { Lexeme } from './lexemes';
import { hasLinker } from './spans';

type Reading = Omit<Lexeme, 'cost'>;

const WORD_COST = 0.9;
const COST_PER_FREQUENCY_BAND = 0.12;
/** For a dictionary entry that duplicates a grammar table, which knows more about the word. */
const FUNCTION_WORD_COST = 2;
/** For a content word spelled like a function word: bunga, gamit. */
const HOMOGRAPH_COST = 0.3;
const ROOT_COST = 2;
const STEP_COSTS: Partial<Record<FormStep, number>> = {
  root: ROOT_COST,
  variant: 0.3,
  affixed: 1,
  ability: 0.4,
  gerund: 1.1,
  recentlyCompleted: 0.5,
};

/** Whether an entry of `pos` is another word than the one that a grammar table lists under `key`. */
function isContentHomograph(key: string, pos: LexiconEntry['pos']): boolean {
  const modal = MODALS.get(key);
  if (pos === 'verb') return !modal;
  if (pos === 'adjective') return !DETERMINERS.has(key) && !modal?.predicate && !modal?.isEvidential;
  // The table's linggo is Sunday, and the dictionary's is "week".
  const isTableNoun =
    key !== 'linggo' && [GRAMMATICAL_NOUNS, MONTHS, WEEKDAYS, NUMBER_WORDS].some((table) => table.has(key));
  return pos === 'noun' && !isTableNoun;
}

function getFunctionWordCost(key: string, { pos }: LexiconEntry): number {
  const isTableAdverb = pos === 'adverb' && GRAMMATICAL_NOUNS.has(key.replace(/^(sa|noong) /, ''));
  if (isTableAdverb) return FUNCTION_WORD_COST;
  if (!FUNCTION_WORDS.has(key)) return 0;
  return isContentHomograph(key, pos) ? HOMOGRAPH_COST : FUNCTION_WORD_COST;
}

function isLowerCaseName({ span, entry }: Reading): boolean {
  return entry.pos === 'name' && span.text === span.key;
}

function isRareReading({ span, entry }: Reading): boolean {
  // A first word with na and another enclitic is a state that has been reached: bayad na ba?
  if (
    entry.pos === 'adjective' &&
    span.firstTokenIndex === 0 &&
    span.enclitics.includes('na') &&
    span.enclitics.length > 1
  )
    return false;
  return [entry.tl, hasLinker(span) ? `${span.key}ng` : span.key].some((word) =>
    RARE_READINGS.has(`${word} ${entry.pos}`),
  );
}

const RULES: readonly CostRule<Reading>[] = [
  // The dictionary's bands follow spellings, so they miss that -ng more often follows a vowel than an n.
  { cost: 0.15, applies: ({ span }) => hasLinker(span) && span.key.endsWith('n') },
  {
    cost: 1.3,
    applies: ({ span }) => hasLinker(span) && RARELY_LINKED_WORDS.has(span.key.replace(/^mga /, '')),
  },
  // A linker ties the last word of a set phrase to the next word: bilang isang guro, uminom ng gamot na ito.
  {
    cost: 0.8,
    applies: ({ span, entry }) => hasLinker(span) && entry.pos === 'adverb' && span.key.includes(' '),
  },
  {
    cost: 1.6,
    applies: ({ span, entry }) =>
      entry.pos === 'verb' &&
      (hasLinker(span) || span.enclitics.includes('na')) &&
      / (ng|sa|ang) /.test(entry.tl),
  },
  // An English word with no affix is more often a noun than a verb.
  { cost: 0.7, applies: ({ entry }) => entry.isEnglish === true && entry.affixClass === 'none' },
  { cost: 3, applies: (reading) => isLowerCaseName(reading) && reading.entry.semanticClass === 'person' },
  { cost: 1.5, applies: (reading) => isLowerCaseName(reading) && reading.entry.semanticClass !== 'person' },
  // The gerund of the verb translates a noun in こと together with its arguments.
  { cost: 1.5, applies: ({ entry }) => entry.root !== null && entry.senses[0].ja.endsWith('こと') },
  // What is repeated for emphasis is a root (iyak nang iyak), and no noun.
  { cost: 4, applies: ({ span, entry }) => span.isRepeated === true && entry.pos === 'noun' },
  {
    cost: 2,
    applies: ({ span, entry }) =>
      span.isRepeated === true && PSEUDO_VERBS.get(span.key) === entry && !span.text.includes(' na '),
  },
  { cost: -ROOT_COST, applies: ({ span, steps }) => span.isRepeated === true && steps.includes('root') },
  { cost: 1.3, applies: isRareReading },
  // The recent past drops the affix, and is more often that of the -um- verb: katatapos.
  {
    cost: -0.05,
    applies: ({ entry, steps }) => entry.affixClass === 'um' && steps.includes('recentlyCompleted'),
  },
  // Inside a sentence, a capital marks a name or a language.
  {
    cost: 0.4,
    applies: ({ span, entry }) =>
      entry.pos !== 'name' &&
      entry.semanticClass !== 'language' &&
      span.firstTokenIndex > 0 &&
      /^[A-Z]/.test(span.text),
  },
  { cost: 4, applies: ({ entry }) => entry.isUnknown === true },
];

export function getLexemeCost(reading: Reading): number {
  const { span, entry, steps } = reading;
  const wordCost = WORD_COST + span.cost + entry.frequencyBand * COST_PER_FREQUENCY_BAND;
  const stepCost = steps.reduce((sum, step) => sum + (STEP_COSTS[step] ?? 0), 0);
  return wordCost + getFunctionWordCost(span.key, entry) + sumCosts(RULES, reading) + stepCost;
}
