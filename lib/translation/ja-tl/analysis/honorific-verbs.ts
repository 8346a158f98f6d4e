import type { SourceToken } from '../tree';
import {
  convertStemToVerb,
  createImplicitToken,
  createStemVerb,
  createTokenWindow,
  type Expansion,
  isVerbalNoun,
  clearTokenKey,
  SURU,
} from './token-expansion';

/** The words after which a noun or a verb stem is a verb: ご確認ください, お待ちいただく. */
const HONORIFIC_AUXILIARIES = [
  'ください',
  'くださる',
  'いただく',
  'いただける',
  '願う',
  '申し上げる',
  'できる',
];
/** These are nouns or verbs of their own, although they look like お and a verb stem. */
const FIXED_HONORIFICS = /願い|世話|すすめ|勧め|しゃれ|かげ|祝い|見舞い|花見|茶|金|腹/;
const HONORIFIC_STATES = [
  '持ち',
  '待ち',
  '探し',
  '使い',
  '呼び',
  '急ぎ',
  '困り',
  '分かり',
  '済み',
  '住まい',
  '忘れ',
];
const REQUESTED_ACTIONS =
  '連絡 確認 記入 提出 持参 返信 報告 準備 用意 署名 入力 協力 提示 返却 参加 登録'.split(' ');

export function isHonorificPrefix(token: SourceToken | undefined): boolean {
  return token !== undefined && token.pos.startsWith('接頭詞') && /^[おご御]$/.test(token.surface);
}

/** Returns the verb `lemma` for the stem `token`, or `token` and する when `lemma` is null. */
function createVerbTokens(
  token: SourceToken,
  lemma: string | null,
  politeness: SourceToken['politeness'],
): SourceToken[] {
  return lemma ? [{ ...createStemVerb(token, lemma), politeness }] : [token, { ...SURU, politeness }];
}

/** お待ちください, お送りします, お読みになる and ご確認ください, around the plain verb. */
export const expandHonorificVerb: Expansion = ({ previous, token, next, afterNext, tokens, index }) => {
  if (isHonorificPrefix(token)) {
    const expansion = expandHonorificVerb(createTokenWindow(tokens, index + 1));
    return expansion && { ...expansion, tokenCount: expansion.tokenCount + 1 };
  }
  if (
    !token ||
    !next ||
    !/^(名詞,(サ変|一般|接尾,一般)|動詞,自立)/.test(token.pos) ||
    FIXED_HONORIFICS.test(token.surface)
  )
    return null;
  const hasOwnPrefix = /^お(?:[^ぁ-ん]|かけ)/.test(token.surface);
  const hasPrefix = hasOwnPrefix || isHonorificPrefix(previous);
  const isRespectful = next.key === 'に' && afterNext?.key === 'なる';
  const inflectedTokens = !hasPrefix
    ? []
    : isRespectful
      ? [next, afterNext]
      : next.key === 'する'
        ? [next]
        : [];
  if (inflectedTokens.length === 0 && !HONORIFIC_AUXILIARIES.includes(next.key)) return null;
  const stem = token.surface.slice(hasOwnPrefix ? 1 : 0);
  // お持ちください asks to bring something, not to have it.
  const lemma =
    hasPrefix && stem !== '手続き' ? (stem === '持ち' ? '持ってくる' : convertStemToVerb(stem)) : null;
  if (!lemma && !isVerbalNoun(token)) return null;
  const isHumble = hasPrefix && (next.key === 'する' || next.key === 'できる');
  const verb = createVerbTokens(
    token,
    lemma,
    isHumble ? 'humble' : hasPrefix && isRespectful ? 'honorific' : undefined,
  );
  return {
    replacement: [...verb, ...inflectedTokens.map(clearTokenKey)],
    tokenCount: 1 + inflectedTokens.length,
  };
};

/** お持ちですか is the respectful 持っていますか, and 口座振替をご希望の方 means 希望している方. */
export const expandHonorificState: Expansion = ({ tokens, index }) => {
  const prefixCount = isHonorificPrefix(tokens[index]) ? 1 : 0;
  const [token, next, noun] = tokens.slice(index + prefixCount, index + prefixCount + 3);
  if (!token || (prefixCount === 0 && !/^お[一-鿿]/.test(token.surface))) return null;
  const stem = token.surface.slice(1 - prefixCount);
  const isRelative = next?.key === 'の' && /^(方|人|場合|際)$/.test(noun?.surface ?? '');
  const isVerbal = HONORIFIC_STATES.includes(stem) || tokens[index - 1]?.key === 'を';
  const lemma = stem === '住まい' ? '住む' : convertStemToVerb(stem);
  if (!isVerbal || !(isRelative || next?.key === 'だ') || !(lemma || isVerbalNoun(token))) return null;
  const verb = createVerbTokens(token, lemma, 'honorific');
  return {
    replacement: [...verb, createImplicitToken('ている', '動詞,非自立', '基本形')],
    tokenCount: prefixCount + (isRelative ? 2 : 1),
  };
};

/** 書類の提出をお願いします asks the reader to act, as 書類を提出してください does. */
export const expandRequestedAction: Expansion = ({ tokens, index }) => {
  const hasObject = tokens[index]?.key === 'の';
  const prefixIndex = index + Number(hasObject);
  const nounIndex = prefixIndex + Number(isHonorificPrefix(tokens[prefixIndex]));
  const [noun, particle, request, verb] = tokens.slice(nounIndex, nounIndex + 4);
  const isRequested = particle?.key === 'を' && request?.surface === 'お願い' && verb?.key === 'する';
  if (!isRequested || !noun || !REQUESTED_ACTIONS.includes(noun.surface)) return null;
  const objectParticles = hasObject && !tokens[index - 1]?.pos.startsWith('助詞') ? [particle] : [];
  return {
    replacement: [
      ...objectParticles,
      noun,
      SURU,
      { ...request, key: 'ください', pos: '動詞,非自立' },
      clearTokenKey(verb),
    ],
    tokenCount: nounIndex - index + 4,
  };
};
