import { ADVERBS } from './adverbs';
import { MONTHS, WEEKDAYS } from './calendar';
import { COORDINATORS, INTERJECTIONS, OPENERS, SUBORDINATORS, TAGS } from './conjunctions';
import { AMBIGUOUS_ENCLITICS, ENCLITICS } from './enclitics';
import { MODALS, NEGATORS, REQUEST_WORDS } from './modals';
import { DETERMINERS, EXISTENTIALS, GRAMMATICAL_NOUNS } from './nouns';
import { HOUR_WORDS, NUMBER_WORDS, ORDINAL_WORDS } from './numerals';
import { PREPOSITIONS } from './prepositions';
import { LOCATIVE_PRONOUNS, MARKERS, OBLIQUE_PRONOUNS, PRONOUNS } from './pronouns';
import { createWordSet } from './table';

/** Words that only shape the clause. A dictionary entry with the same spelling is never used. */
export const STRUCTURAL_WORDS: ReadonlySet<string> = new Set([
  ...[PRONOUNS, OBLIQUE_PRONOUNS, LOCATIVE_PRONOUNS, MARKERS, NEGATORS, EXISTENTIALS].flatMap((table) => [
    ...table.keys(),
  ]),
  ...ENCLITICS,
  ...createWordSet(
    'ay mga na nasa nasaan ika lahat at o kung kapag dahil kasi para pero mas ilan alas ala gusto ayaw puwede maaari dapat kaya sana',
  ),
]);

/** Every spelling that a grammar table translates. */
export const FUNCTION_WORDS: ReadonlySet<string> = new Set([
  ...STRUCTURAL_WORDS,
  'kita',
  ...[
    ADVERBS,
    AMBIGUOUS_ENCLITICS,
    COORDINATORS,
    DETERMINERS,
    GRAMMATICAL_NOUNS,
    HOUR_WORDS,
    MODALS,
    MONTHS,
    NUMBER_WORDS,
    OPENERS,
    INTERJECTIONS,
    ORDINAL_WORDS,
    PREPOSITIONS,
    REQUEST_WORDS,
    SUBORDINATORS,
    TAGS,
    WEEKDAYS,
  ].flatMap((table) => [...table.keys()]),
]);

/** Dictionary entries, as headword or form and part of speech, that are far rarer than a homograph in their frequency band. */
export const RARE_READINGS: ReadonlySet<string> = new Set([
  ...'bagay sunog gamit pasok tuloy dala butas gawa sakay lamang bayad kulay hirap bukod baboy'
    .split(' ')
    .map((word) => `${word} adjective`),
  ...'tuluyan pagpasok akala sabi gawi tuyo gaya ayos alis balik punta pito dali sama buti kapwa salat nakatira'
    .split(' ')
    .map((word) => `${word} noun`),
  'magulang adjective',
  'mapuno adjective',
  'papuntang adjective',
  'dapat sana adverb',
  'bilang isa adverb',
  'pinunong verb',
  'kakaunti verb',
  'lalaking verb',
  'lalaki verb',
  'kung paano adverb',
  'looban verb',
  'kinatawan verb',
]);

/** Words whose linked form is far more often that of another word: taong is tao, not taon. */
export const RARELY_LINKED_WORDS = createWordSet('taon unan yun pulo');

/** Nouns that are always a part or a measure of something. */
export const RELATIONAL_NOUNS = createWordSet(
  'loob labas ibabaw ilalim tabi gilid harap harapan likod likuran gitna itaas ibaba dulo paligid tapat pagitan bahagi lugar sentro hilaga timog silangan kanluran dami bilang uri antas haba laki',
);

/** Words that are adjectives or verbs as a predicate, and nouns only after a marker: puno ng tubig, bagay sa iyo. */
export const PREDICATIVE_HOMOGRAPHS = createWordSet('bagay puno kita iba katabi katapat');
