import { getVerbStem, isAruVerb, type JapaneseWord, type VerbStems } from './verb-stems';

/** The forms that are both generated and recognised, and that a derivation shows by name. */
export type JapaneseInflection =
  | 'polite'
  | 'negative'
  | 'past'
  | 'te'
  | 'progressive'
  | 'desire'
  | 'potential'
  | 'passive'
  | 'causative'
  | 'volitional'
  | 'imperative'
  /** The ば form; なら for a noun or な adjective. */
  | 'conditional'
  | 'attributive'
  | 'adverbial';

export type ConjugationForm =
  | JapaneseInflection
  | 'dictionary'
  /** What precedes ます and たい (食べ), or the bare stem of an adjective (高). */
  | 'continuative'
  /** What precedes ない: 行か, 高く, 静かでは. */
  | 'negativeStem'
  | 'politeNegative'
  | 'politePast'
  | 'politePastNegative'
  | 'politeVolitional'
  | 'pastNegative';

export interface ConjugatedWord {
  text: string;
  reading: string;
}

export interface ConjugationRow extends ConjugatedWord {
  form: TableForm;
}

const VERB_TABLE_FORMS = [
  'dictionary',
  'polite',
  'negative',
  'past',
  'te',
  'potential',
  'volitional',
] as const;
const ADJECTIVE_TABLE_FORMS = ['dictionary', 'polite', 'negative', 'past', 'te', 'adverbial'] as const;
/** The forms that `getConjugationTable` can return. */
export type TableForm = (typeof VERB_TABLE_FORMS | typeof ADJECTIVE_TABLE_FORMS)[number];

type Endings = Partial<Record<ConjugationForm, string>>;

const CONTINUATIVE_ENDINGS: Endings = {
  polite: 'ます',
  politeNegative: 'ません',
  politePast: 'ました',
  politePastNegative: 'ませんでした',
  politeVolitional: 'ましょう',
  desire: 'たい',
};
const I_ADJECTIVE_ENDINGS: Endings = {
  continuative: '',
  negativeStem: 'く',
  politeNegative: 'くないです',
  politePast: 'かったです',
  politePastNegative: 'くなかったです',
  negative: 'くない',
  past: 'かった',
  pastNegative: 'くなかった',
  te: 'くて',
  conditional: 'ければ',
  adverbial: 'く',
};
const COPULA_ENDINGS: Endings = {
  negativeStem: 'では',
  polite: 'です',
  politeNegative: 'ではありません',
  politePast: 'でした',
  politePastNegative: 'ではありませんでした',
  negative: 'ではない',
  past: 'だった',
  pastNegative: 'ではなかった',
  te: 'で',
  conditional: 'なら',
  attributive: 'の',
  adverbial: 'に',
};

/** いい and its compounds conjugate from よい; かわいい is not one of them. */
const II_ADJECTIVE = /(^|[がのにはもこでてどち]|っこう)いい$/;
const VERB_CLASSES = ['godan', 'ichidan', 'suru', 'kuru'];

export function isJapaneseVerb({ wordClass }: Pick<JapaneseWord, 'wordClass'>): boolean {
  return VERB_CLASSES.includes(wordClass);
}

/** Conjugates `word`. Nouns and な or の adjectives take the copula; a form that a word lacks leaves it unchanged. */
export function conjugateWord(word: JapaneseWord, form: ConjugationForm): ConjugatedWord {
  return {
    text: conjugateSpelling(word.ja, word, form),
    reading: word.reading && conjugateSpelling(word.reading, word, form),
  };
}

/** Returns the forms that Word Detail shows; empty for a word that does not inflect. */
export function getConjugationTable(sense: JapaneseWord): ConjugationRow[] {
  return listTableForms(sense).map((form) => ({ form, ...conjugateWord(sense, form) }));
}

function listTableForms(word: JapaneseWord): readonly TableForm[] {
  if (word.wordClass === 'i-adjective' || word.wordClass === 'na-adjective') return ADJECTIVE_TABLE_FORMS;
  if (!isJapaneseVerb(word)) return [];
  const isStative = isAruVerb(word) || /(できる|わかる|みえる|きこえる)$/.test(word.reading);
  return VERB_TABLE_FORMS.filter((form) => !isStative || (form !== 'potential' && form !== 'volitional'));
}

function conjugateSpelling(spelling: string, word: JapaneseWord, form: ConjugationForm): string {
  if (form === 'dictionary') return spelling;
  if (isJapaneseVerb(word)) return conjugateVerb(spelling, word, form);
  switch (word.wordClass) {
    case 'i-adjective':
      return conjugateIAdjective(spelling, form);
    case 'na-adjective':
      return spelling + (form === 'attributive' ? 'な' : (COPULA_ENDINGS[form] ?? ''));
    case 'no-adjective':
    case 'noun':
      return spelling + (COPULA_ENDINGS[form] ?? '');
    case 'past-verb':
      return conjugatePastVerb(spelling, form);
    default:
      return spelling;
  }
}

function conjugateVerb(spelling: string, word: JapaneseWord, form: ConjugationForm): string {
  const getStem = (stem: keyof VerbStems): string => getVerbStem(spelling, word, stem);
  switch (form) {
    case 'dictionary':
    case 'attributive':
      return spelling;
    case 'polite':
    case 'politeNegative':
    case 'politePast':
    case 'politePastNegative':
    case 'politeVolitional':
    case 'desire':
      return getStem('continuative') + CONTINUATIVE_ENDINGS[form];
    case 'negativeStem':
      return getStem('negative').slice(0, -2);
    case 'pastNegative':
      return `${getStem('negative').slice(0, -1)}かった`;
    case 'past':
      return getStem('te').replace(/て$/, 'た').replace(/で$/, 'だ');
    case 'progressive':
      return `${getStem('te')}いる`;
    case 'adverbial':
      return getStem('te');
    default:
      return getStem(form);
  }
}

function conjugateIAdjective(spelling: string, form: ConjugationForm): string {
  if (form === 'polite') return `${spelling}です`;
  const ending = I_ADJECTIVE_ENDINGS[form];
  if (ending === undefined) return spelling;
  return (II_ADJECTIVE.test(spelling) ? `${spelling.slice(0, -2)}よ` : spelling.slice(0, -1)) + ending;
}

/** As a predicate, an attributive past describes a state: 疲れた → 疲れています. */
function conjugatePastVerb(spelling: string, form: ConjugationForm): string {
  if (form === 'attributive') return spelling;
  const teForm = spelling.replace(/た$/, 'て').replace(/だ$/, 'で');
  if (form === 'te' || form === 'adverbial') return teForm;
  const state = `${teForm}いる`;
  return form === 'progressive'
    ? state
    : conjugateVerb(state, { ja: state, reading: state, wordClass: 'ichidan' }, form);
}
