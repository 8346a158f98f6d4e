import type { Token } from '@/lib/japanese/tokenization/types';

import { joinSurfaces } from '../tree';

/** The number of characters that `Correction.preceding` sees. */
const CONTEXT_LENGTH = 24;

/** A correction for the token `surface`, where the text around it matches. */
interface Correction {
  surface: string;
  preceding?: RegExp;
  following?: RegExp;
  fields: Partial<Token>;
}

const CLAUSE_START = '(?:^|ないと|ければ|たら|ので|ても|と、)';
const ENCLOSURE = '(?:[室場屋家内店国校園館所呂険地域棟]|プール|建物|会社|病院|トイレ)';
/** What precedes 入れ when someone enters, and nothing is put in. */
const ENTRY_CONTEXT = new RegExp(
  [
    `${CLAUSE_START}[^を]*(?:${ENCLOSURE}(?:の中)?に[はも]?|しか)$`,
    // 中 is a container after の or a thing's は: 塩は鍋の中に.
    `${CLAUSE_START}(?:私は)?[^をは]*(?<!の)[中先]に[はも]?$`,
    // Someone works a shift.
    `${CLAUSE_START}[^を]*(?:時から|シフトに[はも]?)$`,
    '(?:[車人方者員供]|子ども)は、?(?:中に)?$',
  ].join('|'),
);

/** Words that IPADIC takes for another word of the same spelling. */
const MISREAD_WORDS: Correction[] = [
  {
    surface: 'いい',
    following: /^で(?:す|し[たょ])/,
    fields: { lemma: 'いい', pos: '形容詞,自立', form: '基本形' },
  },
  // After an age or a status 方 is かた, a person, and not the ほう of a comparison.
  {
    surface: '方',
    preceding:
      /(?:歳(?:まで|以上|以下|未満)?|課税|対象|対象外|在住|希望|国籍|世帯|家族|代理|保護者|初めて|一般)の$/,
    fields: { reading: 'かた' },
  },
  // After a genitive, お迎え is the noun even before a comma.
  { surface: '迎え', preceding: /のお?$/, fields: { lemma: '迎え', pos: '名詞,一般', form: '' } },
  // The particle やら is rare, and the verb of やらない and やらなきゃ common.
  { surface: 'やら', fields: { lemma: 'やる', pos: '動詞,自立', form: '未然形' } },
  // ございます is the polite ある, except in the copula でございます.
  { surface: 'ござい', preceding: /(?:[^で][はも]|[がに])$/, fields: { lemma: 'ある', pos: '動詞,自立' } },
  // Without an object in its own clause, 中に入れない is the potential of 入る, not the verb 入れる.
  {
    surface: '入れ',
    preceding: ENTRY_CONTEXT,
    following: /^(?:ない(?!で|よう|こと)|ませ|ますか)/,
    fields: { lemma: 'はいれる', reading: 'はいれ' },
  },
];

/** The verb that an ambiguous form stands for. The first row wins. */
const AMBIGUOUS_FORMS: Correction[] = [
  { surface: '降り', preceding: /[雨雪雹].{0,7}$/, fields: { lemma: '降る', reading: 'ふり' } },
  { surface: '行っ', preceding: /[^道]を$/, fields: { lemma: '行う', reading: 'おこなっ' } },
  {
    surface: '行っ',
    preceding:
      /(?:手続き?|作業|点検|申請|検査|確認|清掃|操作|消毒|介助|支払い|会計|受付|変更|登録|届出|予約|更新|業務)(?:[はも]|のみ|だけ)(?:[^にへ]|(?:以内|まで|前|後)に)*$/,
    fields: { lemma: '行う', reading: 'おこなっ' },
  },
  { surface: '行っ', fields: { lemma: '行く', reading: 'いっ' } },
  { surface: '通っ', preceding: /(?:に|へ)$/, fields: { lemma: '通う', reading: 'かよっ' } },
  {
    surface: '開い',
    preceding: /(?:[がは]|まで|から|もう|まだ)$/,
    fields: { lemma: 'あく', reading: 'あい' },
  },
  { surface: 'いっ', preceding: /(?:と|って|を|そう)$/, fields: { lemma: '言う' } },
  { surface: 'いっ', fields: { lemma: '行く' } },
  { surface: 'あっ', preceding: /(?:[人達彼女]に|と)$/, fields: { lemma: '会う' } },
  { surface: 'あっ', preceding: /(?:事故|被害|詐欺|災害|盗難)に$/, fields: { lemma: '遭う' } },
  { surface: 'あっ', fields: { lemma: 'ある' } },
  { surface: 'かか', preceding: /かゆ|痒|傷|患部/, fields: { lemma: '掻く' } },
  { surface: 'ふい', preceding: /^[^風笛息]*$/, fields: { lemma: '拭く' } },
  { surface: 'いり', fields: { lemma: '要る' } },
  { surface: 'いら', fields: { lemma: '要る' } },
  { surface: 'まっ', fields: { lemma: '待つ' } },
  { surface: 'もっ', fields: { lemma: '持つ' } },
  { surface: 'かっ', fields: { lemma: '買う' } },
  { surface: 'よん', fields: { lemma: '読む' } },
  { surface: 'とっ', fields: { lemma: '取る' } },
  { surface: 'しっ', fields: { lemma: '知る' } },
  { surface: '分かん', fields: { lemma: '分かる' } },
  { surface: 'わかん', fields: { lemma: '分かる' } },
];

const VERB_CORRECTIONS = [...MISREAD_WORDS, ...AMBIGUOUS_FORMS];

function correctLemma(token: Token, precedingText: string, followingText: string): Token {
  const corrections = token.pos === '動詞,自立' ? VERB_CORRECTIONS : MISREAD_WORDS;
  const correction = corrections.find(
    ({ surface, preceding, following }) =>
      surface === token.surface &&
      (preceding?.test(precedingText) ?? true) &&
      (following?.test(followingText) ?? true),
  );
  return correction ? { ...token, ...correction.fields } : token;
}

/** Corrects the words for which IPADIC, which sees only their neighbours, chooses the wrong lemma. */
export function correctLemmas(tokens: Token[]): Token[] {
  let precedingText = '';
  return tokens.map((token, index) => {
    const correctedToken = correctLemma(
      token,
      precedingText,
      joinSurfaces(tokens.slice(index + 1, index + 3)),
    );
    precedingText = (precedingText + token.surface).slice(-CONTEXT_LENGTH);
    return correctedToken;
  });
}
