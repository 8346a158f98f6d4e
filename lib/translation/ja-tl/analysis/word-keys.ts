import { containsKanji, convertToHiragana } from '@/lib/japanese/kana';

import { createReadingKey } from '../lexicon';
import type { SourceToken } from '../tree';
import { convertStemToVerb } from './token-expansion';

const MAX_SPAN_TOKEN_COUNT = 6;
const U_ROW_BY_E_ROW: Record<string, string> = {
  え: 'う',
  け: 'く',
  げ: 'ぐ',
  せ: 'す',
  て: 'つ',
  ね: 'ぬ',
  べ: 'ぶ',
  め: 'む',
  れ: 'る',
};

/** Consecutive tokens that may be one word. */
export interface Span {
  tokens: SourceToken[];
  lastToken: SourceToken;
  surface: string;
  /** `surface` with the last token in its dictionary form. */
  lemma: string;
}

/** Another way to find a token that the lexicon does not list. */
export interface Derivation {
  type: 'spelling' | 'reading' | 'potential' | 'verbalNoun' | 'lightVerb' | 'quality' | 'manner' | 'absence';
  key: string;
}

export function isInflected(token: SourceToken): boolean {
  return /^(動詞|形容詞)/.test(token.pos) || token.key === 'ない';
}

function getLemma(token: SourceToken): string {
  return ['する', 'ている', 'ない', 'ください'].includes(token.key) ? token.key : token.lemma;
}

/** Returns the spans that begin at `start`, the longest first. */
export function listSpans(tokens: SourceToken[], start: number): Span[] {
  const spans: Span[] = [];
  let prefix = '';
  for (const [index, lastToken] of tokens.slice(start, start + MAX_SPAN_TOKEN_COUNT).entries()) {
    if (index > 0 && (lastToken.quotation || lastToken.key === '。' || prefix.endsWith('、'))) break;
    const surface = prefix + lastToken.surface;
    spans.push({
      tokens: tokens.slice(start, start + index + 1),
      lastToken,
      surface,
      lemma: prefix + getLemma(lastToken),
    });
    prefix = surface;
  }
  return spans.reverse();
}

/** Returns the key of a verb's resulting state (疲れた), when `span` ends in the form before た or て. */
export function getStateKey(span: Span): string {
  const isVoiced = /[ぐぬぶむ]$/.test(span.lemma);
  return span.surface + (isVoiced ? 'だ' : 'た');
}

function getOkurigana(text: string): string {
  return /[ぁ-ん]*$/.exec(text)?.[0] ?? '';
}

function getLemmaReading({ surface, lemma, reading }: SourceToken): string {
  if (!containsKanji(lemma)) return convertToHiragana(lemma);
  return reading.slice(0, reading.length - getOkurigana(surface).length) + getOkurigana(lemma);
}

/** 読める is the potential of 読む, and the colloquial 見れる that of 見る. */
function getPlainVerb({ lemma, conjugation }: SourceToken): string | null {
  const ending = conjugation.startsWith('一段') && U_ROW_BY_E_ROW[lemma.slice(-2, -1)];
  return ending ? lemma.slice(0, -2) + ending : null;
}

/** The second verb of 走り出す or 書き込む only shades the first. */
function getMainVerb(lemma: string): string | null {
  const stem = /^(.+?)(?:出す|だす|込む|上げる|上がる|切る|付ける|つける|合う|去る|回る|続ける|始める)$/.exec(
    lemma,
  )?.[1];
  return stem ? convertStemToVerb(stem) : null;
}

/** Returns the fallback keys of `token`, the most reliable first. */
export function listDerivations(token: SourceToken): Derivation[] {
  const { lemma, pos } = token;
  const isNoun = pos.startsWith('名詞');
  const candidates: [Derivation['type'], string | null | false][] = [
    ['potential', getPlainVerb(token)],
    ['spelling', token.key !== lemma && token.key],
    ['spelling', isNoun && lemma.replace(/^[おご御](?=..|[一-鿿])/, '')],
    ['spelling', /^[ァ-ー]{3,}$/.test(lemma) && (lemma.endsWith('ー') ? lemma.slice(0, -1) : `${lemma}ー`)],

    ['manner', isNoun && lemma.endsWith('方') && convertStemToVerb(lemma.slice(0, -1))],
    ['verbalNoun', isNoun && `${lemma}する`],
    [
      'lightVerb',
      pos.startsWith('動詞') && /[すじず]る?$/.test(lemma) && lemma.replace(/(す|じる|ずる)$/, 'する'),
    ],
    ['reading', !pos.includes('固有名詞,人名') && token.isKnown && createReadingKey(getLemmaReading(token))],
    ['verbalNoun', isNoun && convertStemToVerb(lemma)],
    ['lightVerb', pos.startsWith('動詞') && getMainVerb(lemma)],
    ['quality', isNoun && /.[さみ]$/.test(lemma) && `${lemma.slice(0, -1)}い`],
    ['absence', pos.startsWith('形容詞') && lemma.replace(/(?:ない|無い)$/, '')],
    ['spelling', isNoun && /..的$/.test(lemma) && lemma.slice(0, -1)],
  ];
  return candidates.flatMap(([type, key]) => (key && key !== lemma ? [{ type, key }] : []));
}

/** Returns the ways to cut a long unlisted noun in two: 血液|検査, ホーム|ページ. */
export function listSplits({ surface, pos }: SourceToken): [string, string][] {
  const minimumLength = /^[ァ-ー]+$/.test(surface) ? 3 : 1;
  const isSplittable = minimumLength === 3 || (/^[一-鿿]{3,}$/.test(surface) && !pos.includes('人名'));
  const splitCount = isSplittable && surface.length <= 20 ? surface.length - 2 * minimumLength + 1 : 0;
  return Array.from({ length: Math.max(0, splitCount) }, (_, index): [string, string] => {
    const cutIndex = surface.length - minimumLength - index;
    return [surface.slice(0, cutIndex), surface.slice(cutIndex)];
  });
}

/** Returns every lexicon key that reading the words of `tokens` may look up. */
export function listWordKeys(tokens: SourceToken[]): string[] {
  return tokens.flatMap((token, index) => {
    const nestedKeys = listWordKeys([...(token.quotation ?? []), ...(token.annotation ?? [])]);
    if (/^(記号|助詞|助動詞)/.test(token.pos) && token.key !== 'ない' && index > 0) return nestedKeys;
    const spanKeys = listSpans(tokens, index).flatMap((span) =>
      span.lastToken.pos.startsWith('動詞')
        ? [span.surface, span.lemma, getStateKey(span)]
        : [span.surface, span.lemma],
    );
    const derivedKeys = listDerivations(token).map(({ key }) => key);
    return [...nestedKeys, ...spanKeys, ...derivedKeys, ...listSplits(token).flat()];
  });
}
