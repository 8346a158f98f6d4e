import { joinSurfaces, type SourceToken } from '../tree';
import { expandHonorificState, expandHonorificVerb, expandRequestedAction } from './honorific-verbs';
import {
  convertStemToVerb,
  createImplicitToken,
  createStemVerb,
  createTokenWindow,
  isVerbalNoun,
  SURU,
  type Expansion,
} from './token-expansion';
import { WORD_REPLACEMENTS } from './word-replacements';

const SHORT_CAUSATIVES = new Map(
  Object.entries({
    働かす: '働く',
    待たす: '待つ',
    飲ます: '飲む',
    書かす: '書く',
    払わす: '払う',
    歩かす: '歩く',
    立たす: '立つ',
    買わす: '買う',
    行かす: '行く',
    読ます: '読む',
  }),
);

/** In 彼を助けに来る and 書類を提出に行く, the noun before に is a verb with its own object. */
const expandPurposeNoun: Expansion = ({ previous, token, next, afterNext: verb }) => {
  const isPurpose =
    previous?.key === 'を' && next?.key === 'に' && /^(いく|くる|出かける|帰る)$/.test(verb?.key ?? '');
  if (!isPurpose || !token?.pos.startsWith('名詞')) return null;
  const lemma = convertStemToVerb(token.surface);
  if (lemma) return { replacement: [createStemVerb(token, lemma)], tokenCount: 1 };
  return isVerbalNoun(token) ? { replacement: [token, SURU], tokenCount: 1 } : null;
};

/** 授乳中です and 治療中の病気 mean 授乳している and 治療している. */
const expandOngoingNoun: Expansion = ({ token, next: suffix, afterNext: next, tokens, index }) => {
  if (!isVerbalNoun(token) || suffix?.surface !== '中' || !next) return null;
  const isRelative =
    next.key === 'の' && /^(人|方|病気|薬|場合|女性|建物|車)$/.test(tokens[index + 3]?.surface ?? '');
  const isReason = next.key === 'の' && tokens[index + 3]?.key === 'ため';
  if (!isRelative && !isReason && !['だ', 'な', 'でも'].includes(next.key)) return null;
  const progressive = { ...suffix, key: 'ている', pos: '動詞,非自立', form: '基本形' };
  return { replacement: [token, SURU, progressive], tokenCount: isRelative || isReason ? 3 : 2 };
};

/** Notices and headlines omit する after a noun that has an object: 情報を確認。 */
const expandBareVerbalNoun: Expansion = ({ previous, token, next }) => {
  const isAtEnd = !next || next.key === '。';
  const hasArgument = previous?.key === 'を' || (isAtEnd && next && /^[がでに]$/.test(previous?.key ?? ''));
  if (!isVerbalNoun(token) || !hasArgument || !(isAtEnd || next.key === '、')) return null;
  return { replacement: [token, SURU], tokenCount: 1 };
};

/** 必要事項を記入のうえ means 記入してから. */
const expandPriorAction: Expansion = ({ token, next: particle, afterNext: noun, tokens, index }) => {
  const isPrior =
    particle?.key === 'の' &&
    /^(うえ|上)$/.test(noun?.surface ?? '') &&
    /^[、で]$/.test(tokens[index + 3]?.key ?? '');
  return isVerbalNoun(token) && noun && isPrior
    ? { replacement: [token, SURU, { ...noun, key: '後' }], tokenCount: 3 }
    : null;
};

/** The prefix of 再検査する is an adverb in Tagalog. */
const expandRepetition: Expansion = ({ token, next: noun, afterNext: verb }) => {
  if (token?.surface !== '再' || !isVerbalNoun(noun) || verb?.key !== 'する') return null;
  return {
    replacement: [{ ...token, surface: '再び', lemma: '再び', key: '再び', pos: '副詞,一般' }],
    tokenCount: 1,
  };
};

/** The verb stem and 方 of ごみの出し方 are one noun. */
const expandMannerNoun: Expansion = ({ token, next }) => {
  if (token?.pos !== '動詞,自立' || token.form !== '連用形' || next?.surface !== '方' || token.key === 'する')
    return null;
  const surface = `${token.surface}方`;
  return {
    replacement: [
      {
        ...token,
        surface,
        lemma: surface,
        key: surface,
        reading: `${token.reading}かた`,
        pos: '名詞,一般',
        conjugation: '',
        form: '',
      },
    ],
    tokenCount: 2,
  };
};

/** Notices say 変更になる for 変更される. */
const expandResultingNoun: Expansion = ({ token, next: particle, afterNext: verb }) => {
  const isResult = /^(変更|中止|延期|開始|廃止|追加|免除|支給|発行|適用|延長|再開|キャンセル)$/.test(
    token?.surface ?? '',
  );
  if (!token || !isResult || !/^[にと]$/.test(particle?.key ?? '') || verb?.key !== 'なる') return null;
  return { replacement: [token, SURU, { ...verb, key: 'れる' }], tokenCount: 3 };
};

/** 待たされる is short for 待たせられる. */
const expandShortCausative: Expansion = ({ token, next }) => {
  const lemma = token && next?.key === 'れる' ? SHORT_CAUSATIVES.get(token.lemma) : undefined;
  if (!token || !lemma) return null;
  return {
    replacement: [createStemVerb(token, lemma), createImplicitToken('せる', '動詞,接尾', '未然形')],
    tokenCount: 1,
  };
};

/** The final ない of 暑くも寒くもない negates both adjectives. */
const expandSharedNegation: Expansion = ({ token, next: particle, tokens, index }) => {
  if (!token?.pos.startsWith('形容詞') || !token.surface.endsWith('く') || particle?.key !== 'も')
    return null;
  const followingText = joinSurfaces(tokens.slice(index + 2, index + 8));
  // 高くもなく has a negation of its own.
  if (followingText.startsWith('な') || !/くも(?:な|ありませ)/.test(followingText)) return null;
  return {
    replacement: [token, createImplicitToken('ない', '助動詞'), createImplicitToken('て', '助詞,接続助詞')],
    tokenCount: 2,
  };
};

/** つけっぱなし means つけたまま. */
const expandUnchangedState: Expansion = ({ token, next: suffix }) => {
  const lemma = token && suffix?.surface === 'っぱなし' ? convertStemToVerb(token.surface) : null;
  if (!token || !lemma) return null;
  return {
    replacement: [
      createStemVerb(token, lemma),
      createImplicitToken('た', '助動詞'),
      createImplicitToken('まま', '名詞,非自立'),
    ],
    tokenCount: 2,
  };
};

const EXPANSIONS = [
  expandRequestedAction,
  expandHonorificVerb,
  expandHonorificState,
  expandPriorAction,
  expandShortCausative,
  expandSharedNegation,
  expandRepetition,
  expandMannerNoun,
  expandResultingNoun,
  expandPurposeNoun,
  expandOngoingNoun,
  expandBareVerbalNoun,
  expandUnchangedState,
  ...WORD_REPLACEMENTS,
];

/** Spells out the verbs that honorific and elliptical constructions leave implicit. */
export function addImplicitWords(tokens: SourceToken[]): SourceToken[] {
  const result: SourceToken[] = [];
  for (let index = 0; index < tokens.length;) {
    const tokenWindow = createTokenWindow(tokens, index);
    const expansion = EXPANSIONS.map((expand) => expand(tokenWindow)).find(Boolean);
    result.push(...(expansion?.replacement ?? tokens.slice(index, index + 1)));
    index += expansion?.tokenCount ?? 1;
  }
  return result;
}
