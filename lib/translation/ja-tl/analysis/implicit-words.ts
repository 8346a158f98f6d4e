import type { SourceToken } from '../tree';

/** Replaces the tokens from `index` on. Returns null when the construction is not there. */
type Expansion = (
  tokens: SourceToken[],
  index: number,
) => { replacement: SourceToken[]; tokenCount: number } | null;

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
const FIXED_HONORIFICS = /願い|世話|すすめ|勧め|しゃれ|かげ|祝い|見舞い|茶|金|腹/;
const U_ROW_BY_I_ROW: Record<string, string> = {
  い: 'う',
  き: 'く',
  ぎ: 'ぐ',
  し: 'す',
  ち: 'つ',
  び: 'ぶ',
  み: 'む',
  り: 'る',
};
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
const ICHIDAN_I_STEMS = ['借り', '降り', '起き', '浴び'];

export function createImplicitToken(lemma: string, pos: string, form = ''): SourceToken {
  return { surface: '', lemma, key: lemma, reading: '', pos, conjugation: '', form, isKnown: true };
}

const SURU = createImplicitToken('する', '動詞,自立', '連用形');

/** Returns the dictionary form of the verb whose continuative stem is `stem`: 待つ for 待ち. */
export function convertStemToVerb(stem: string): string | null {
  const ending = U_ROW_BY_I_ROW[stem.slice(-1)];
  if (ending && !ICHIDAN_I_STEMS.includes(stem)) return stem.slice(0, -1) + ending;
  return ending || /[えけげせてでねべめれ]$/.test(stem) ? `${stem}る` : null;
}

function createStemVerb(token: SourceToken, lemma: string): SourceToken {
  return { ...token, pos: '動詞,自立', conjugation: '', form: '連用形', lemma, key: lemma };
}

/** Keeps only the inflection of a token, as for ます. */
function silenceToken(token: SourceToken): SourceToken {
  return { ...token, key: '', pos: '助動詞' };
}

export function isHonorificPrefix(token: SourceToken | undefined): boolean {
  return token !== undefined && token.pos.startsWith('接頭詞') && /^[おご御]$/.test(token.surface);
}

function isVerbalNoun(token: SourceToken | undefined): token is SourceToken {
  return token?.pos === '名詞,サ変接続';
}

/** お待ちください, お送りします, お読みになる and ご確認ください, around the plain verb. */
const expandHonorificVerb: Expansion = (tokens, index) => {
  const [previous, token, next, afterNext] = [-1, 0, 1, 2].map((offset) => tokens[index + offset]);
  if (isHonorificPrefix(token)) {
    const expansion = expandHonorificVerb(tokens, index + 1);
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
  const carriers = !hasPrefix ? [] : isRespectful ? [next, afterNext] : next.key === 'する' ? [next] : [];
  if (carriers.length === 0 && !HONORIFIC_AUXILIARIES.includes(next.key)) return null;
  const lemma = hasPrefix ? convertStemToVerb(token.surface.slice(hasOwnPrefix ? 1 : 0)) : null;
  if (!lemma && !isVerbalNoun(token)) return null;
  const verb = lemma ? [createStemVerb(token, lemma)] : [token, SURU];
  return { replacement: [...verb, ...carriers.map(silenceToken)], tokenCount: 1 + carriers.length };
};

/** In 彼を助けに来る and 書類を提出に行く, the noun before に is a verb with its own object. */
const expandPurposeNoun: Expansion = (tokens, index) => {
  const [previous, token, next, verb] = [-1, 0, 1, 2].map((offset) => tokens[index + offset]);
  const isPurpose =
    previous?.key === 'を' && next?.key === 'に' && /^(いく|くる|出かける|帰る)$/.test(verb?.key ?? '');
  if (!isPurpose || !token?.pos.startsWith('名詞')) return null;
  const lemma = convertStemToVerb(token.surface);
  if (lemma) return { replacement: [createStemVerb(token, lemma)], tokenCount: 1 };
  return isVerbalNoun(token) ? { replacement: [token, SURU], tokenCount: 1 } : null;
};

/** 授乳中です and 治療中の病気 mean 授乳している and 治療している. */
const expandOngoingNoun: Expansion = (tokens, index) => {
  const [token, suffix, next] = tokens.slice(index, index + 3);
  if (!isVerbalNoun(token) || suffix?.surface !== '中' || !next) return null;
  const isRelative =
    next.key === 'の' && /^(人|方|病気|薬|場合|女性|建物|車)$/.test(tokens[index + 3]?.surface ?? '');
  if (!isRelative && next.key !== 'だ' && next.key !== 'な') return null;
  const progressive = { ...suffix, key: 'ている', pos: '動詞,非自立', form: '基本形' };
  return { replacement: [token, SURU, progressive], tokenCount: isRelative ? 3 : 2 };
};

/** Notices and headlines omit する after a noun that has an object: 情報を確認。 */
const expandBareVerbalNoun: Expansion = (tokens, index) => {
  const [previous, token, next] = [-1, 0, 1].map((offset) => tokens[index + offset]);
  const isAtEnd = !next || next.key === '。';
  const hasArgument = previous?.key === 'を' || (isAtEnd && next && /^[がでに]$/.test(previous?.key ?? ''));
  if (!isVerbalNoun(token) || !hasArgument || !(isAtEnd || next.key === '、')) return null;
  return { replacement: [token, SURU], tokenCount: 1 };
};

/** 必要事項を記入のうえ means 記入してから. */
const expandPriorAction: Expansion = (tokens, index) => {
  const [token, particle, noun] = tokens.slice(index, index + 3);
  const isPrior =
    particle?.key === 'の' &&
    /^(うえ|上)$/.test(noun?.surface ?? '') &&
    /^[、で]$/.test(tokens[index + 3]?.key ?? '');
  return isVerbalNoun(token) && noun && isPrior
    ? { replacement: [token, SURU, { ...noun, key: '後' }], tokenCount: 3 }
    : null;
};

/** お持ちですか is the respectful 持っていますか, and 口座振替をご希望の方 means 希望している方. */
const expandHonorificState: Expansion = (tokens, index) => {
  const prefixCount = isHonorificPrefix(tokens[index]) ? 1 : 0;
  const [token, next, noun] = tokens.slice(index + prefixCount, index + prefixCount + 3);
  if (!token || (prefixCount === 0 && !/^お[一-鿿]/.test(token.surface))) return null;
  const stem = token.surface.slice(1 - prefixCount);
  const isRelative = next?.key === 'の' && /^(方|人|場合|際)$/.test(noun?.surface ?? '');
  const isVerbal = HONORIFIC_STATES.includes(stem) || tokens[index - 1]?.key === 'を';
  const lemma = stem === '住まい' ? '住む' : convertStemToVerb(stem);
  if (!isVerbal || !(isRelative || next?.key === 'だ') || !(lemma || isVerbalNoun(token))) return null;
  const verb = lemma ? [createStemVerb(token, lemma)] : [token, SURU];
  return {
    replacement: [...verb, createImplicitToken('ている', '動詞,非自立', '基本形')],
    tokenCount: prefixCount + (isRelative ? 2 : 1),
  };
};

/** The prefix of 再検査する is an adverb in Tagalog. */
const expandRepetition: Expansion = (tokens, index) => {
  const [token, noun, verb] = tokens.slice(index, index + 3);
  if (token?.surface !== '再' || !isVerbalNoun(noun) || verb?.key !== 'する') return null;
  return {
    replacement: [{ ...token, surface: '再び', lemma: '再び', key: '再び', pos: '副詞,一般' }],
    tokenCount: 1,
  };
};

/** The verb stem of ごみの出し方 is a noun. */
const expandMannerNoun: Expansion = (tokens, index) => {
  const [token, next] = tokens.slice(index, index + 2);
  if (token?.pos !== '動詞,自立' || token.form !== '連用形' || next?.surface !== '方' || token.key === 'する')
    return null;
  return {
    replacement: [{ ...token, lemma: token.surface, key: token.surface, pos: '名詞,一般', form: '' }],
    tokenCount: 1,
  };
};

/** Notices say 変更になる for 変更される. */
const expandResultingNoun: Expansion = (tokens, index) => {
  const [token, particle, verb] = tokens.slice(index, index + 3);
  const isResult = /^(変更|中止|延期|開始|廃止|追加|免除|支給|発行|適用|延長|再開|キャンセル)$/.test(
    token?.surface ?? '',
  );
  if (!token || !isResult || !/^[にと]$/.test(particle?.key ?? '') || verb?.key !== 'なる') return null;
  return { replacement: [token, SURU, { ...verb, key: 'れる' }], tokenCount: 3 };
};

/** どちら is "which" as a subject or an object, and いくら "however much" before ても. */
const replaceQuestionWord: Expansion = (tokens, index) => {
  const [token, next] = tokens.slice(index, index + 2);
  const isChoice = token?.surface === 'どちら' && /^[がをの]$/.test(next?.key ?? '');
  const isConcessive =
    token?.surface === 'いくら' &&
    tokens.slice(index + 2, index + 5).some(({ key }) => key === 'も') &&
    next?.key !== 'でも';
  if (!token || !(isChoice || isConcessive)) return null;
  const word = isChoice ? 'どっち' : 'どんなに';
  return { replacement: [{ ...token, surface: word, lemma: word, key: word }], tokenCount: 1 };
};

/** ずっと is "far" in a comparison, and otherwise "all along". */
const replaceIntensifier: Expansion = (tokens, index) => {
  const token = tokens[index];
  if (
    token?.surface !== 'ずっと' ||
    !tokens.slice(0, index).some(({ key }) => key === 'より' || key === 'ほう')
  )
    return null;
  return {
    replacement: [{ ...token, surface: 'はるかに', lemma: 'はるかに', key: 'はるかに' }],
    tokenCount: 1,
  };
};

/** どうする, どうなる and 何と言う ask "what", where どう is otherwise "how". */
const expandWhatQuestion: Expansion = (tokens, index) => {
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  if (!token || !next) return null;
  const what = { ...token, surface: '何', lemma: '何', key: '何', pos: '名詞,代名詞,一般' };
  if (/^(何と|なんと|何て|なんて)$/.test(token.surface) && /^(言う|いう|読む|書く|呼ぶ)$/.test(next.key))
    return { replacement: [what], tokenCount: 1 };
  const isEvent =
    token.surface === '何' &&
    next.key === 'が' &&
    afterNext?.key === 'ある' &&
    tokens[index + 3]?.key === 'た';
  if (isEvent)
    return { replacement: [token, next, { ...afterNext, lemma: '起こる', key: '起こる' }], tokenCount: 3 };
  if (token.surface !== 'どう' || afterNext?.key === 'て') return null;
  if (next.key === 'なる')
    return { replacement: [what, { ...next, lemma: '起こる', key: '起こる' }], tokenCount: 2 };
  return /^(する|思う)$/.test(next.key) ? { replacement: [what], tokenCount: 1 } : null;
};

const EXPANSIONS = [
  expandHonorificVerb,
  expandHonorificState,
  expandPriorAction,
  expandRepetition,
  expandMannerNoun,
  expandResultingNoun,
  expandPurposeNoun,
  expandOngoingNoun,
  expandBareVerbalNoun,
  expandWhatQuestion,
  replaceQuestionWord,
  replaceIntensifier,
];

/** Spells out the verbs that honorific and elliptical constructions leave implicit. */
export function addImplicitWords(tokens: SourceToken[]): SourceToken[] {
  const result: SourceToken[] = [];
  for (let index = 0; index < tokens.length;) {
    const expansion = EXPANSIONS.map((expand) => expand(tokens, index)).find(Boolean);
    result.push(...(expansion?.replacement ?? tokens.slice(index, index + 1)));
    index += expansion?.tokenCount ?? 1;
  }
  return result;
}
