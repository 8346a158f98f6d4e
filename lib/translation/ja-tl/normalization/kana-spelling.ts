import { deinflectJapanese } from '@/lib/japanese/deinflection';
import { containsKanji } from '@/lib/japanese/kana';

import { createReadingKey, type Lexeme, type Lexicon, type LexiconStore } from '../lexicon';
import { respellHomophones } from './homophones';

export interface Respelling {
  text: string;
  /** Whether a word had several spellings, of which the most common was taken. */
  isAmbiguous: boolean;
}

/** One way to read the kana at the start of a phrase. */
interface Candidate {
  /** The dictionary form, in kana. */
  word: string;
  isVerbForm: boolean;
}

/** Easy Japanese puts a space after each particle or ending, where other text has none. One noun needs none: じしんです. */
const EASY_JAPANESE = /[はがをにでとへものて] +[ぁ-んァ-ー一-鿿0-9]|^[ぁ-ん]{3,7}です[。!]?$/;
const HIRAGANA_PHRASE = /(^|[ 、。「(])([ぁ-んー]{2,20})(?=[ 、。!?」)ァ-ー]|$)/g;
const NOUN_ENDING =
  /^(?:だけ|など|しか|ごろ|ぐらい|くらい)?(?:から|まで|より)?[がをにでとへのや]?[はもの]?(?:な|だ|です[かねよ]?|でした|じゃ|し[てまな].*|する|でき.*)?$/;
const INFLECTED_ENDING =
  /(?:[てで][はも]?|ま(?:す|せん|した|しょう)(?:でした)?[かがねよ]?|ない(?:で|と)?|なければ|なくても|たら?|んだら?|たい|たいです)$/;

/** The tables of the grammar name these words in kana. */
const GRAMMATICAL_WORD =
  /^(?:ください|くれ|もら[いえっ]|いただ|いけません|なりません|あり|ある|あっ|い(?:ます|ません|ました|る|ない|て|い)|でき|して|します|しま[しせ]|しな[いけく]|する|したら?$|ない|こと(?!ば|し)|とき|ため|ほう[がの]|よう[にで]|かも|だめ|です|もの|ひと[はがにのをも]|みて|おいて)/;

const COUNTER_SPELLINGS: Record<string, string> = {
  しゅうかん: '週間',
  かげつ: 'か月',
  じかん: '時間',
  じはん: '時半',
  じょう: '錠',
  まんえん: '万円',
  ねん: '年',
  がつ: '月',
  にち: '日',
  かい: '回',
  かかん: '日間',
  えん: '円',
  さい: '歳',
  にん: '人',
  まい: '枚',
  ばん: '番',
  ふん: '分',
  ぷん: '分',
  じ: '時',
  ど: '度',
};
const KANA_COUNTER = new RegExp(`([0-9]) ?(${Object.keys(COUNTER_SPELLINGS).join('|')})`, 'g');

function respellCounters(text: string): string {
  return text
    .replace(KANA_COUNTER, (_, digit: string, counter: string) => `${digit}${COUNTER_SPELLINGS[counter]}`)
    .replace(/([0-9])か(?=[ にはでまのか、。])/g, '$1日');
}

/** Returns the readings of `phrase` as an inflected verb, and then as a word with particles, the longest first. */
function listCandidates(phrase: string): Candidate[] {
  if (GRAMMATICAL_WORD.test(phrase)) return [];
  const verbs = INFLECTED_ENDING.test(phrase)
    ? deinflectJapanese(phrase.replace(/(?:[かがねよとはも]|です)$/, ''))
    : [];
  const words = Array.from({ length: phrase.length - 1 }, (_, index) =>
    phrase.slice(0, phrase.length - index),
  )
    .filter((word) => NOUN_ENDING.test(phrase.slice(word.length)))
    .map((word) => ({ word, isVerbForm: false }));
  const inflectedWords = verbs.map(({ text }) => ({ word: text, isVerbForm: true }));
  // あした is a word of its own before it is the past of a verb.
  return [...words.slice(0, 1), ...inflectedWords, ...words.slice(1)];
}

/** Replaces the kana of `word` at the start of `phrase` with the kanji of `spelling`, and keeps the inflection. */
function replaceStem(phrase: string, word: string, spelling: string): string {
  const stem = spelling.replace(/[ぁ-ん]+$/, '');
  const stemLength = word.length - (spelling.length - stem.length);
  return stem + phrase.slice(stemLength);
}

function respellPhrase(phrase: string, lexicon: Lexicon): Respelling {
  for (const { word, isVerbForm } of listCandidates(phrase)) {
    if (
      !isVerbForm &&
      lexicon.get(word)?.some(({ isCurated, kind }) => isCurated && kind !== 'verb' && kind !== 'suffix')
    )
      break;
    const lexemes = lexicon.get(createReadingKey(word)) ?? [];
    // Only a noun takes a case particle: よるに is 夜, not 寄る.
    const hasCase = /^[がをにのへはも]/.test(phrase.slice(word.length));
    const fitsForm = ({ kind }: Lexeme): boolean =>
      isVerbForm ? kind === 'verb' || kind === 'adjective' : !hasCase || kind !== 'verb';
    const spellings = new Set(lexemes.filter(fitsForm).flatMap(({ spelling }) => spelling ?? []));
    const [spelling] = spellings;
    if (!spelling) continue;
    const text = containsKanji(spelling) ? replaceStem(phrase, word, spelling) : phrase;
    return { text, isAmbiguous: spellings.size > 1 };
  }
  return { text: phrase, isAmbiguous: false };
}

/**
 * Rewrites easy Japanese, which has kana for kanji and spaces between phrases, in standard spelling.
 * IPADIC was trained on standard spelling, and cuts がっこう into が, っ and こう. Other text is unchanged.
 */
export async function restoreKanji(text: string, findLexemes: LexiconStore): Promise<Respelling> {
  if (!EASY_JAPANESE.test(text)) return { text, isAmbiguous: false };
  const spacedText = respellHomophones(respellCounters(text));
  const phrases = [...spacedText.matchAll(HIRAGANA_PHRASE)].map(([, , phrase = '']) => phrase);
  const lexicon = await findLexemes(
    phrases.flatMap(listCandidates).flatMap(({ word }) => [word, createReadingKey(word)]),
  );
  const respelledText = spacedText.replace(
    HIRAGANA_PHRASE,
    (_, separator: string, phrase: string) => separator + respellPhrase(phrase, lexicon).text,
  );
  return {
    text: respelledText.replace(/([ぁ-んァ-ー一-鿿、]) +/g, '$1'),
    isAmbiguous: phrases.some((phrase) => respellPhrase(phrase, lexicon).isAmbiguous),
  };
}
