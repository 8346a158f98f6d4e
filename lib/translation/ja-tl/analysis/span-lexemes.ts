import { hasFlag, type Lexeme, type LexemeKind, type Lexicon } from '../lexicon';
import { isPseudoVerb } from '../semantics';
import type { SourceToken } from '../tree';
import { getStateKey, isInflected, listDerivations, type Span } from './word-keys';

/** The tokens on either side of a span. */
export interface Neighbours {
  previous?: SourceToken;
  next?: SourceToken;
}

const NOMINAL_KINDS: LexemeKind[] = ['noun', 'name', 'date', 'suffix', 'prefix', 'adjective'];
/** After these, 下記の and 次の are a noun and the start of a postposition. */
const FORMAL_NOUNS = ['とおり', '通り', 'ため', 'よう', 'ほう', '場合', '際', 'うち', 'せい', 'おかげ'];
const GRAMMATICAL_VERBS = [
  'れる',
  'せる',
  'できる',
  'もらう',
  'くれる',
  'あげる',
  'しまう',
  '忘れる',
  '始める',
  '続ける',
];

function hasPos(token: SourceToken | undefined, pattern: RegExp): boolean {
  return token !== undefined && pattern.test(token.pos);
}

function isBoundary(token: SourceToken | undefined): boolean {
  return !token || hasPos(token, /^(記号|接続詞|感動詞)/);
}

function isCaseParticle(token: SourceToken | undefined): boolean {
  return (token?.pos === '助詞,格助詞,一般' && token.key !== 'の') || token?.key === 'は';
}

/** Whether the span starts with a noun that belongs to the word before it: 3日|前から, 18歳|以下の. */
function isBoundToPrevious({ tokens: [first] }: Span, previous: SourceToken | undefined): boolean {
  return hasPos(first, /^名詞,(接尾|副詞可能|非自立)/) && hasPos(previous, /^名詞,(一般|サ変|接尾|固有|数)/);
}

/** 働く人 is one word, but not in 会社で働く人, where its verb has an argument. */
function governsArgument({ tokens }: Span, previous: SourceToken | undefined): boolean {
  // The stem of 飲み会 is part of a compound, and takes no argument.
  const isPredicative = (token: SourceToken, index: number): boolean =>
    token.key === 'な' ||
    (isInflected(token) && !(token.form === '連用形' && hasPos(tokens[index + 1], /^名詞/)));
  return tokens.some(isPredicative) && previous?.pos === '助詞,格助詞,一般';
}

function fitsAsNominal(span: Span, { previous, next }: Neighbours): boolean {
  const { tokens, lastToken } = span;
  // A verb stem before these particles is a noun: 申し送りを. IPADIC also reads the 診 of 健診 as one.
  const isStemNoun =
    lastToken.form === '連用形' &&
    hasPos(lastToken, /^動詞/) &&
    (/^(が|を|の|だ|について)$/.test(next?.key ?? '') ||
      (/^[一-鿿]{2,}$/.test(span.surface) && !hasPos(next, /^(助動詞|動詞|助詞,接続)/)));
  if (tokens.length === 1) return !isInflected(lastToken) || isStemNoun;

  return (
    (hasPos(lastToken, /^名詞/) || isStemNoun) &&
    lastToken.key !== 'こと' &&
    !tokens.some(isCaseParticle) &&
    !governsArgument(span, previous)
  );
}

function fitsAsDeterminer(span: Span, { previous, next }: Neighbours): boolean {
  // The noun after この may start with a verb stem: この貼り薬.
  if (hasPos(span.lastToken, /^連体詞/) && next?.form === '連用形') return true;
  const isBeforeNoun =
    next !== undefined &&
    !hasPos(next, /^(助|記号,[句読]点|動詞)/) &&
    next.key !== '?' &&
    !FORMAL_NOUNS.includes(next.key);
  return (
    isBeforeNoun &&
    !isBoundToPrevious(span, previous) &&
    !(span.tokens.length === 1 && isInflected(span.lastToken))
  );
}

function fitsAsAdverbial(span: Span, { previous, next }: Neighbours): boolean {
  const { tokens, lastToken } = span;
  const isPostpositional =
    tokens.length > 1 &&
    hasPos(lastToken, /^助詞/) &&
    lastToken.key !== 'か' &&
    !/^(一緒|いっしょ)/.test(span.surface);
  if (
    isPostpositional &&
    (isBoundToPrevious(span, previous) || (previous?.key === 'の' && hasPos(tokens[0], /^名詞/)))
  )
    return false;
  if (isInflected(lastToken) && lastToken.form === '基本形') return false;
  // At the end of a sentence 気をつけて is a request.
  if (
    lastToken.key === 'て' &&
    tokens.some(isInflected) &&
    (next?.key === '。' || hasPos(next, /終助詞|^動詞,非自立/))
  )
    return false;
  // In 車に気をつけて the verb has an argument.
  if (span.surface === '気をつけて' && previous?.key === 'に') return false;
  // 無理に is the result of なる in 無理になった.
  if (tokens.length > 1 && lastToken.key === 'に' && next?.key === 'なる') return false;
  // In 相談は無料で、 the で is the copula.
  if (lastToken.key === 'で' && previous?.key === 'は' && next?.key === '、') return false;
  if (!hasPos(tokens[0], /^(動詞|形容詞|名詞,サ変)/) || !tokens.some(isInflected)) return true;
  // 急いで and 早く are no adverbs in 急いでください and 早くなる.
  const inflectsFurther =
    hasPos(next, /^(助動詞|動詞,非自立|助詞,接続助詞)/) ||
    ['なる', 'ない', 'ある', 'する'].includes(next?.key ?? '');
  return !inflectsFurther && !(governsArgument(span, previous) && hasPos(lastToken, /^助/));
}

/** Whether `span`, as it is written, may be a word of this kind where it stands. */
function fitsSurface(kind: LexemeKind, span: Span, neighbours: Neighbours): boolean {
  const { previous, next } = neighbours;
  if (kind === 'verb') return span.tokens.length === 1 && !isInflected(span.lastToken);
  if (kind === 'interjection')
    return hasPos(span.tokens[0], /^感動詞/) || (isBoundary(previous) && isBoundary(next));
  // そこで is "there" unless IPADIC or a comma shows it to be "therefore".
  const isAmbiguous =
    span.tokens.length > 1 &&
    hasPos(span.tokens[0], /代名詞/) &&
    span.lastToken.key === 'で' &&
    next?.key !== '、';
  if (kind === 'conjunction')
    return (isBoundary(previous) && !isAmbiguous) || span.lastToken.pos === '接続詞';
  if (kind === 'determiner') return fitsAsDeterminer(span, neighbours);
  return NOMINAL_KINDS.includes(kind) ? fitsAsNominal(span, neighbours) : fitsAsAdverbial(span, neighbours);
}

/** The words of a phrase, translated one by one, are better than a slang or rare word for the whole. */
function isReliable(lexeme: Lexeme, { tokens }: Span): boolean {
  return (
    !hasFlag(lexeme, 'marked') || tokens.length === 1 || (lexeme.kind === 'noun' && !tokens.some(isInflected))
  );
}

function expressesAbility(lexeme: Lexeme): boolean {
  const { verb } = lexeme;
  if (!verb || isPseudoVerb(lexeme) || hasFlag(lexeme, 'marked')) return true;
  return verb.affixClass === 'maka' || (verb.affixClass.startsWith('ma') && verb.pivot !== null);
}

/** The dictionary lists some forms (休ませる, 払える) whose grammar the engine must see, so it reads them from their verb. */
function isGrammaticalForm({ tokens, lastToken }: Span, lexeme: Lexeme, lexicon: Lexicon): boolean {
  if (lexeme.isCurated) return false;
  if (tokens.length === 1) {
    const plainVerb = listDerivations(lastToken).find(({ type }) => type === 'potential');
    return plainVerb !== undefined && lexicon.has(plainVerb.key) && expressesAbility(lexeme);
  }
  return GRAMMATICAL_VERBS.includes(lastToken.key);
}

function findPredicateLexemes(span: Span, { next }: Neighbours, lexicon: Lexicon): Lexeme[] {
  const { tokens, lastToken } = span;
  // A noun, its particle and a verb are a collocation, which is matched in the dependency tree.
  if (
    !isInflected(lastToken) ||
    (tokens.length > 1 && lastToken.key === 'ない') ||
    tokens.some(isCaseParticle)
  )
    return [];
  const lexemes = (lexicon.get(span.lemma) ?? []).filter(
    (lexeme) => ['verb', 'adjective'].includes(lexeme.kind) && isReliable(lexeme, span),
  );
  if (lexemes[0] && isGrammaticalForm(span, lexemes[0], lexicon)) return [];
  const isBeforeTense = hasPos(lastToken, /^動詞/) && /^[たて]/.test(next?.key ?? '');
  const states = isBeforeTense ? (lexicon.get(getStateKey(span)) ?? []) : [];
  return [
    ...lexemes,
    ...states.filter((lexeme) => lexeme.kind === 'adjective' && !hasFlag(lexeme, 'marked')),
  ];
}

/** The lower the rank, the better the kind suits the position: 健康 is an adjective before な, a noun before を. */
function getRank({ kind }: Lexeme, { lastToken }: Span, { next }: Neighbours): number {
  if (kind === 'prefix' || kind === 'suffix')
    return kind === 'prefix' && hasPos(lastToken, /^接頭詞/) ? 0 : 4;
  if (kind === 'determiner') return 0;
  if (isInflected(lastToken)) return 1;
  const isBeforeWord = hasPos(next, /^(名詞|動詞,自立|形容詞|副詞)/);
  const isBeforeCase = /^[がをのはへもや]$/.test(next?.key ?? '');
  const isDescriptive =
    next?.key === 'な' ||
    (hasPos(lastToken, /形容動詞語幹/) && !isBeforeCase && !isBeforeWord) ||
    next?.key === 'だ';
  if (kind === 'verb') return isDescriptive ? 0 : 3;
  if (kind === 'adjective') return isDescriptive ? 0 : next?.key === 'の' ? 1 : 2;
  const isAdverbial = ['adverb', 'degree', 'conjunction', 'interjection'].includes(kind);
  return isAdverbial && isBeforeCase && hasPos(lastToken, /^名詞/) ? 3 : 1;
}

/** Returns the translations that `span` may have where it stands, the best first. */
export function findSpanLexemes(span: Span, neighbours: Neighbours, lexicon: Lexicon): Lexeme[] {
  const surfaceLexemes = (lexicon.get(span.surface) ?? []).filter(
    (lexeme) => fitsSurface(lexeme.kind, span, neighbours) && isReliable(lexeme, span),
  );
  const lexemes =
    surfaceLexemes.length > 0 ? surfaceLexemes : findPredicateLexemes(span, neighbours, lexicon);
  return lexemes.sort((left, right) => getRank(left, span, neighbours) - getRank(right, span, neighbours));
}
