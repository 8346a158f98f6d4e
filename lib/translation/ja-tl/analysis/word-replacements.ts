import { joinKeys } from '../tree';
import { createImplicitToken, findPrecedingFunctionWord, type Expansion } from './token-expansion';
import { isInflected } from './word-keys';

/** 大きいほう is "the big one", as 大きいの is, and 大きいほうの箱 is 大きい箱. */
const replaceAlternativeNoun: Expansion = ({ previous, token, next }) => {
  if (token?.surface !== 'ほう' || !/[いな]$/.test(previous?.surface ?? '')) return null;
  if (next?.key === 'の') return { replacement: [], tokenCount: 2 };
  return next?.key === 'を'
    ? { replacement: [{ ...token, surface: 'の', lemma: 'の', key: 'の' }], tokenCount: 1 }
    : null;
};

/** 2名までに限ります means 2名までだけです. */
const replaceRestriction: Expansion = ({ token, next, afterNext, tokens, index }) => {
  const isFinal = afterNext?.surface === 'ます' && (tokens[index + 3]?.key ?? '。') === '。';
  if (token?.key !== 'に' || next?.key !== '限る' || !isFinal) return null;
  return {
    replacement: [createImplicitToken('だけ', '助詞,副助詞'), createImplicitToken('だ', '助動詞')],
    tokenCount: 2,
  };
};

/** どちら is "which" as a subject or an object, and いくら "however much" before ても. */
const replaceQuestionWord: Expansion = ({ token, next, tokens, index }) => {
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
const replaceIntensifier: Expansion = ({ token, tokens, index }) => {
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
const expandWhatQuestion: Expansion = ({ token, next, afterNext, tokens, index }) => {
  if (!token || !next) return null;
  const what = { ...token, surface: '何', lemma: '何', key: '何', pos: '名詞,代名詞,一般' };
  if (
    /^(何と|なんと|何て|なんて)$/.test(token.surface) &&
    /^(言う|いう|おっしゃる|読む|書く|呼ぶ)$/.test(next.key)
  )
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

/** The の of 所得が100万円以下の場合 is the copula, because the noun before it has a subject. */
const replaceCopularNo: Expansion = ({ previous, token, next, tokens, index }) => {
  if (token?.key !== 'の' || !previous || !/^(場合|とき|際|方|ほう|人|世帯|ため)$/.test(next?.key ?? ''))
    return null;
  const isValue =
    /^(以上|以下|未満|以内|病気|留守|不在|休み|未成年|雨|赤|緑)$/.test(previous.surface) ||
    /助数詞|形容動詞語幹/.test(previous.pos);

  return isValue && findPrecedingFunctionWord(tokens, index)?.key === 'が'
    ? { replacement: [{ ...token, key: 'な', pos: '助動詞' }], tokenCount: 1 }
    : null;
};

/** 行っても行かなくても names one verb twice, and becomes that verb with one conjunction. */
const mergeAlternativeConcession: Expansion = ({ token: verb, tokens, index }) => {
  if (!verb?.pos.startsWith('動詞')) return null;
  if (joinKeys(tokens.slice(index + 1, index + 7)) !== `ても${verb.key}ないても`) return null;
  return { replacement: [verb, createImplicitToken('てもなくても', '助詞,接続助詞')], tokenCount: 7 };
};

/** 降ろうが降るまいが is the same concession. */
const mergeVolitionalConcession: Expansion = ({ token: verb, next, tokens, index }) => {
  if (!verb || next?.key !== 'う') return null;
  const keys = joinKeys(tokens.slice(index + 1, index + 6));
  if (!['が', 'と'].some((particle) => keys === `う${particle}${verb.key}まい${particle}`)) return null;
  return { replacement: [verb, createImplicitToken('てもなくても', '助詞,接続助詞')], tokenCount: 6 };
};

/** 来るか来ないか is 来るかどうか. */
const mergeAlternativeQuestion: Expansion = ({ token: word, next, tokens, index }) => {
  if (!word || next?.key !== 'か' || !isInflected(word)) return null;
  if (joinKeys(tokens.slice(index + 1, index + 5)) !== `か${word.key}ないか`) return null;
  return { replacement: [word, createImplicitToken('かどうか', '助詞,副助詞')], tokenCount: 5 };
};

/** 考えれば考えるほど and 静かなら静かなほど name one word twice, and become that word with one conjunction. */
const mergeProportion: Expansion = ({ token: word, tokens, index }) => {
  const following = tokens.slice(index + 1, index + 6);
  const tokenCount = following.findIndex(({ key }) => key === 'ほど') + 2;
  if (!word || tokenCount < 2) return null;
  const keys = joinKeys(following.slice(0, tokenCount - 2));
  const conjunction = createImplicitToken('ばほど', '助詞,接続助詞');
  const repeatedWord = following[1];
  if (repeatedWord && keys === `ば${word.key}`)
    return { replacement: [repeatedWord, conjunction], tokenCount };
  const isNominal = keys === `なら${word.key}な` || keys === 'であるばある';
  return isNominal
    ? { replacement: [word, createImplicitToken('な', '助動詞'), conjunction], tokenCount }
    : null;
};

/** Replace a function word or a question word whose meaning depends on its context. */
export const WORD_REPLACEMENTS = [
  mergeVolitionalConcession,
  mergeAlternativeQuestion,
  mergeProportion,
  replaceAlternativeNoun,
  replaceRestriction,
  replaceQuestionWord,
  replaceIntensifier,
  expandWhatQuestion,
  replaceCopularNo,
  mergeAlternativeConcession,
];
