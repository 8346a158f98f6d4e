import type { Token } from '@/lib/japanese/tokenization/types';

/** The part of speech of a word inside a foreign name, which is never a common noun. */
export const FOREIGN_NAME_POS = '名詞,固有名詞,外来';

const CONTEXT_LENGTH = 24;

/** The verb that an ambiguous form stands for, after text that matches `context`. The first row wins. */
const AMBIGUOUS_FORMS: { surface: string; context?: RegExp; lemma: string; reading?: string }[] = [
  { surface: '降り', context: /[雨雪雹].{0,7}$/, lemma: '降る', reading: 'ふり' },
  { surface: '行っ', context: /[^道]を$/, lemma: '行う', reading: 'おこなっ' },
  {
    surface: '行っ',
    context:
      /(?:手続き?|作業|点検|申請|検査|確認|清掃|操作|消毒|介助|支払い|会計|受付|変更|登録|届出|予約|更新)[はも](?:[^にへ]|(?:以内|まで|前|後)に)*$/,
    lemma: '行う',
    reading: 'おこなっ',
  },
  { surface: '行っ', lemma: '行く', reading: 'いっ' },
  { surface: '通っ', context: /(?:に|へ)$/, lemma: '通う', reading: 'かよっ' },
  { surface: '開い', context: /(?:[がは]|まで|から|もう|まだ)$/, lemma: 'あく', reading: 'あい' },
  { surface: 'いっ', context: /(?:と|って|を|そう)$/, lemma: '言う' },
  { surface: 'いっ', lemma: '行く' },
  { surface: 'あっ', context: /(?:[人達彼女]に|と)$/, lemma: '会う' },
  { surface: 'あっ', lemma: 'ある' },
  { surface: 'かか', context: /かゆ|痒|傷|患部/, lemma: '掻く' },
  { surface: 'いり', lemma: '要る' },
  { surface: 'いら', lemma: '要る' },
  { surface: 'まっ', lemma: '待つ' },
  { surface: 'もっ', lemma: '持つ' },
  { surface: 'かっ', lemma: '買う' },
  { surface: 'よん', lemma: '読む' },
  { surface: 'とっ', lemma: '取る' },
  { surface: 'しっ', lemma: '知る' },
  { surface: '分かん', lemma: '分かる' },
  { surface: 'わかん', lemma: '分かる' },
];

function isKatakana(token: Token | undefined): token is Token {
  return token !== undefined && /^[ァ-ヺー]+$/.test(token.surface);
}

/** IPADIC has no context to choose between verbs that share an inflected form. */
function correctLemma(token: Token, precedingText: string, [next, afterNext]: Token[]): Token {
  if (token.surface === 'いい' && next?.lemma === 'です')
    return { ...token, lemma: 'いい', pos: '形容詞,自立', form: '基本形' };
  // After an age or a status 方 is かた, a person, and not the ほう of a comparison.
  if (
    token.surface === '方' &&
    /(?:歳(?:まで|以上|以下|未満)?|課税|対象|対象外|在住|希望|国籍)の$/.test(precedingText)
  )
    return { ...token, reading: 'かた' };
  // The particle やら is rare, and the verb of やらない and やらなきゃ common.
  if (token.surface === 'やら') return { ...token, lemma: 'やる', pos: '動詞,自立', form: '未然形' };
  // ございます is the polite ある, except in the copula でございます.
  if (token.surface === 'ござい' && /(?:[^で][はも]|[がに])$/.test(precedingText))
    return { ...token, lemma: 'ある', pos: '動詞,自立' };
  if (token.pos !== '動詞,自立') return token;
  // Without an object, 中に入れない is the potential of 入る, not the verb 入れる.
  const isEntry =
    /(?:^[^を]*(?:(?:[中室場屋家内店国校園館所呂険]|プール|建物|会社)に[はも]?|しか)|(?:[車人方者員供]|子ども)は)$/.test(
      precedingText,
    ) &&
    /^(ない|ませ)/.test(next?.surface ?? '') &&
    !/^(で|よう|こと)/.test(afterNext?.surface ?? '');
  if (token.surface === '入れ' && isEntry) return { ...token, lemma: 'はいれる', reading: 'はいれ' };
  const form = AMBIGUOUS_FORMS.find(
    ({ surface, context }) => surface === token.surface && context?.test(precedingText) !== false,
  );
  return form ? { ...token, lemma: form.lemma, reading: form.reading ?? token.reading } : token;
}

/** IPADIC spells an unknown name with short known words: アヤ and トラ (tiger) for アヤトラ. */
function isNameFragment({ surface, pos, isKnown }: Token): boolean {
  return surface.length === 1 || (surface.length === 2 && (!isKnown || pos.includes('固有名詞')));
}

/** Joins each token to the one before it, as a common noun, where `belongsToPrevious` holds. */
function mergeTokens(
  tokens: Token[],
  belongsToPrevious: (previous: Token, token: Token) => boolean,
  isKnown: boolean,
): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const previous = result[result.length - 1];
    if (!previous || !belongsToPrevious(previous, token)) {
      result.push(token);
      continue;
    }
    const surface = previous.surface + token.surface;
    result[result.length - 1] = {
      surface,
      lemma: surface,
      reading: surface,
      pos: '名詞,一般',
      conjugation: '',
      form: '',
      isKnown,
    };
  }
  return result;
}

function continuesName(previous: Token, token: Token): boolean {
  return (
    isKatakana(previous) &&
    isKatakana(token) &&
    (isNameFragment(previous) || isNameFragment(token) || (!previous.isKnown && token.surface.length === 2))
  );
}

const ADDRESS_START = /^(?:https?:|www\.|[\w.+-]+@)/;

/** The parts of web and e-mail addresses are joined, since their ? and . end no sentence. */
function continuesAddress(previous: Token, token: Token): boolean {
  const surface = previous.surface + token.surface;
  return ADDRESS_START.test(surface) && /^[!-'*-~]+$/.test(surface);
}

/** Tags both parts of ジョン・レノン, but not the items of a list such as フランス・ドイツ. */
function tagDottedName(token: Token, index: number, tokens: Token[]): Token {
  const partners = [-1, 1].flatMap((step) =>
    /^[・=]$/.test(tokens[index + step]?.surface ?? '') ? (tokens[index + 2 * step] ?? []) : [],
  );
  const isPersonal = (part: Token): boolean => !part.isKnown || part.pos.includes('人名');
  const isName =
    isKatakana(token) &&
    partners.some((partner) => isKatakana(partner) && (isPersonal(partner) || isPersonal(token)));
  return isName ? { ...token, pos: FOREIGN_NAME_POS } : token;
}

/** After a number, the 月 of 月末 and 月頃 belongs to the date: 3月|末. */
function splitMonth(token: Token, index: number, tokens: Token[]): Token[] {
  const suffix = /^月(末|頃|ごろ|中|分|初め)$/.exec(token.surface)?.[1];
  if (!suffix || tokens[index - 1]?.pos !== '名詞,数') return [token];
  return ['月', suffix].map((surface) => ({
    ...token,
    surface,
    lemma: surface,
    reading: surface,
    pos: '名詞,接尾,一般',
  }));
}

/** Corrects the mistakes that IPADIC is known to make. */
export function correctTokens(tokens: Token[]): Token[] {
  let precedingText = '';
  const correctedTokens = tokens.map((token, index) => {
    const correctedToken = correctLemma(token, precedingText, tokens.slice(index + 1, index + 3));
    precedingText = (precedingText + token.surface).slice(-CONTEXT_LENGTH);
    return correctedToken;
  });
  return mergeTokens(mergeTokens(correctedTokens, continuesAddress, true), continuesName, false)
    .map(tagDottedName)
    .flatMap(splitMonth);
}
