import type { Lexicon } from '../lexicon';
import { restructureTree } from '../restructuring/restructure';
import { isPronoun, isQuestionWord } from '../semantics';
import {
  getHeadLexeme,
  hasFeature,
  hasParticle,
  listTreePhrases,
  type Phrase,
  type Sentence,
  type SourceToken,
} from '../tree';
import { attachDependents } from './dependencies';
import { fillVerbGaps } from './gapping';
import { readPhrases } from './phrases';
import { createPredicate } from './predicates';
import { createImplicitToken } from './token-expansion';

const IMPLICIT_FULL_STOP = createImplicitToken('。', '記号,句点');

function isTerminator(token: SourceToken | undefined): boolean {
  return token?.key === '。' || token?.key === '?';
}

/** A quotation may hold several sentences. Each result ends with a terminator. */
function splitSentences(tokens: SourceToken[]): SourceToken[][] {
  const sentences: SourceToken[][] = [];
  let start = 0;
  for (const [index, token] of tokens.entries()) {
    if (!isTerminator(token) || isTerminator(tokens[index + 1])) continue;
    sentences.push(tokens.slice(start, index + 1));
    start = index + 1;
  }
  return start < tokens.length ? [...sentences, [...tokens.slice(start), IMPLICIT_FULL_STOP]] : sentences;
}

/** A final noun after a subject is a predicate without its copula: 週末はどんな予定？ */
function completeRoot(phrases: Phrase[], tokens: SourceToken[]): void {
  const hasQuestionMark = tokens.some((token) => token.key === '?');
  const root = phrases[phrases.length - 1];
  if (!root) return;
  const isAdjective = ['adjective', 'verb'].includes(getHeadLexeme(root).kind);
  const hasSubject = phrases.some(
    (phrase) =>
      phrase !== root &&
      (phrase.isTopic ||
        (phrase.hasComma && isPronoun(phrase) && hasQuestionMark) ||
        (isAdjective && hasParticle(phrase, 'が'))),
  );
  if (!root.predicate && !root.marker && !root.isTopic && (hasSubject || (isAdjective && hasQuestionMark)))
    root.predicate = createPredicate();
  if (!root.predicate) return;
  root.isAdnominal = false;
  const endsWithNo = tokens.some((token, index) => token.key === 'の' && tokens[index + 1]?.key === '。');
  const isWondering = hasFeature(root.predicate, 'conjecture') && tokens.some((token) => token.key === 'の');
  const asksWithoutMark =
    (endsWithNo || isWondering) &&
    phrases.every((phrase) => phrase.link?.type !== 'question') &&
    phrases.some(isQuestionWord);
  root.predicate.isQuestion ||=
    (hasQuestionMark || asksWithoutMark) && !hasFeature(root.predicate, 'confirmation');
}

function getPunctuation(tokens: SourceToken[], root: Phrase | null): string {
  const marks = tokens
    .filter(isTerminator)
    .map((token) => token.surface)
    .join('');
  if (
    marks.includes('?') ||
    root?.predicate?.isQuestion ||
    root?.predicate?.features.includes('confirmation')
  )
    return '?';
  if (marks.includes('!')) return '!';
  if (marks.startsWith('..')) return '...';
  return marks === '' ? '' : '.';
}

function analyzeSentence(tokens: SourceToken[], lexicon: Lexicon): Sentence {
  const phrases = readPhrases(tokens, lexicon, (phrase, phraseTokens) => {
    for (const word of phrase.words) {
      if (word.lastToken.quotation) word.quotation ??= analyzeSentences(word.lastToken.quotation, lexicon);
    }
    phrase.annotation.push(
      ...phraseTokens.flatMap((token) => analyzeSentences(token.annotation ?? [], lexicon)),
    );
  });
  completeRoot(phrases, tokens);
  const root = attachDependents(fillVerbGaps(phrases));
  const restructuredRoot = root && restructureTree(root);
  return {
    root: restructuredRoot,
    phrases,
    punctuation: getPunctuation(
      tokens,
      restructuredRoot?.predicate?.mood === 'request' ? restructuredRoot : root,
    ),
  };
}

/** Parses `tokens` into dependency trees. `lexicon` holds the rows for `listWordKeys(tokens)`. */
export function analyzeSentences(tokens: SourceToken[], lexicon: Lexicon): Sentence[] {
  return splitSentences(tokens).map((sentenceTokens) => analyzeSentence(sentenceTokens, lexicon));
}

/** Returns the phrases of every tree in `sentences`, those of quotations and parentheses included. */
export function listRestructuredPhrases(sentences: Sentence[]): Phrase[] {
  return sentences
    .flatMap(({ root }) => (root ? listTreePhrases(root) : []))
    .flatMap((phrase) => [
      phrase,
      ...listRestructuredPhrases([
        ...phrase.annotation,
        ...phrase.words.flatMap((word) => word.quotation ?? []),
      ]),
    ]);
}

/** Returns the phrases of `sentences` and of their quotations and parentheses, in source order. */
export function listPhrases(sentences: Sentence[]): Phrase[] {
  return sentences
    .flatMap((sentence) => sentence.phrases)
    .flatMap((phrase) => [
      ...phrase.words.flatMap((word) => listPhrases(word.quotation ?? [])),
      phrase,
      ...listPhrases(phrase.annotation),
    ]);
}
