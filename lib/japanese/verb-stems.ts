import type { Sense } from '@/lib/dictionary/entry';

export type JapaneseWord = Pick<Sense, 'ja' | 'reading' | 'wordClass'>;

/** The forms of a verb from which all others follow by adding an ending. */
export interface VerbStems {
  continuative: string;
  negative: string;
  te: string;
  potential: string;
  passive: string;
  causative: string;
  volitional: string;
  imperative: string;
  conditional: string;
}

/** For each godan ending: its a, i, e and o rows, and its te ending. */
export const GODAN_ENDINGS: Record<string, readonly [string, string, string, string, string]> = {
  う: ['わ', 'い', 'え', 'お', 'って'],
  く: ['か', 'き', 'け', 'こ', 'いて'],
  ぐ: ['が', 'ぎ', 'げ', 'ご', 'いで'],
  す: ['さ', 'し', 'せ', 'そ', 'して'],
  つ: ['た', 'ち', 'て', 'と', 'って'],
  ぬ: ['な', 'に', 'ね', 'の', 'んで'],
  ぶ: ['ば', 'び', 'べ', 'ぼ', 'んで'],
  む: ['ま', 'み', 'め', 'も', 'んで'],
  る: ['ら', 'り', 'れ', 'ろ', 'って'],
};

const ICHIDAN_ENDINGS: VerbStems = {
  continuative: '',
  negative: 'ない',
  te: 'て',
  potential: 'られる',
  passive: 'られる',
  causative: 'させる',
  volitional: 'よう',
  imperative: 'ろ',
  conditional: 'れば',
};
const SURU_ENDINGS: VerbStems = {
  continuative: 'し',
  negative: 'しない',
  te: 'して',
  potential: 'できる',
  passive: 'される',
  causative: 'させる',
  volitional: 'しよう',
  imperative: 'しろ',
  conditional: 'すれば',
};
const KURU_ENDINGS: VerbStems = {
  continuative: 'き',
  negative: 'こない',
  te: 'きて',
  potential: 'こられる',
  passive: 'こられる',
  causative: 'こさせる',
  volitional: 'こよう',
  imperative: 'こい',
  conditional: 'くれば',
};

const IKU_VERB = /(行く|逝く|^いく|[てでにへくが]いく)$/;
const TOU_VERB = /[問請乞]う$/;
const ARU_VERB = /(^|[がのはにでもて])ある$|[有在]る$/;
const HONORIFIC_VERB = /(くださる|なさる|いらっしゃる|おっしゃる|ござる)$/;
/** These conjugate like godan verbs in す: 愛さない, not 愛しない. */
const GODAN_SURU_VERB = /^[愛訳略属適託害介課]する$/;

/** Returns a stem of `spelling`, which is either the `ja` or the `reading` of the verb `word`. */
export function getVerbStem(spelling: string, word: JapaneseWord, stem: keyof VerbStems): string {
  switch (word.wordClass) {
    case 'suru':
      return (
        spelling.slice(0, -2) + (GODAN_SURU_VERB.test(word.ja) ? getGodanEndings('す') : SURU_ENDINGS)[stem]
      );
    case 'kuru':
      // The kanji hides the vowel change: 来ない, 来ます.
      return spelling.endsWith('来る')
        ? spelling.slice(0, -1) + KURU_ENDINGS[stem].slice(1)
        : spelling.slice(0, -2) + KURU_ENDINGS[stem];
    case 'godan':
      return getGodanStem(spelling, word, stem);
    default:
      return (
        spelling.slice(0, -1) +
        (stem === 'imperative' && /^(くれる|呉れる)$/.test(word.ja) ? '' : ICHIDAN_ENDINGS[stem])
      );
  }
}

export function isAruVerb({ ja, wordClass }: JapaneseWord): boolean {
  return wordClass === 'godan' && ARU_VERB.test(ja);
}

function getGodanEndings(dictionaryEnding: string): VerbStems {
  const [aRow = '', iRow = '', eRow = '', oRow = '', te = ''] = GODAN_ENDINGS[dictionaryEnding] ?? [];
  return {
    continuative: iRow,
    negative: `${aRow}ない`,
    te,
    potential: `${eRow}る`,
    passive: `${aRow}れる`,
    causative: `${aRow}せる`,
    volitional: `${oRow}う`,
    imperative: eRow,
    conditional: `${eRow}ば`,
  };
}

function getGodanStem(spelling: string, word: JapaneseWord, stem: keyof VerbStems): string {
  const base = spelling.slice(0, -1);
  if (stem === 'te' && IKU_VERB.test(word.ja)) return `${base}って`;
  if (stem === 'te' && TOU_VERB.test(word.ja)) return `${base}うて`;
  if (stem === 'negative' && isAruVerb(word)) return `${spelling.slice(0, -2)}ない`;
  if ((stem === 'continuative' || stem === 'imperative') && HONORIFIC_VERB.test(word.reading))
    return `${base}い`;
  return base + getGodanEndings(spelling.slice(-1))[stem];
}
