// Joins the chunks of a sentence, and ends it.
import { getPronoun, hasClass, hasQuestionWord, listDependents, listModifiers } from '../analysis/features';
import type { Chunk, Clause, Dependent, NounPhrase, Utterance } from '../analysis/tree';
import { isVocative } from '../analysis/utterance';
import type { Pronoun } from '../grammar/pronouns';
import { readAsHeatWarning } from '../restructuring/everyday-senses';
import { translateAdverb } from './adverbs';
import { frontAlternatives, frontVocative } from './chunk-order';
import { translateConstituent } from './constituents';
import type { Context } from './context';
import { endClause } from './endings';
import { translateAddress } from './honorifics';
import { translateSubordinateClause } from './linked-clauses';
import { translateNounPhrase } from './noun-phrase';
import { getObliqueConstituent } from './oblique-particles';
import { createLiteral, EMPTY_PHRASE, join, translateLexeme, translateSpan, type Phrase } from './phrase';
import { findReaction, translateLoneReason, translateReaction } from './reactions';
import { applySentenceEnding } from './sentence-endings';
import { translateThanks } from './thanks';

const JAPANESE_PUNCTUATION: Record<string, string> = {
  ',': '、',
  '.': '。',
  ';': '。',
  '-': '、',
  '–': '、',
  '—': '、',
  '!': '！',
  '?': '？',
  '(': '（',
  ')': '）',
  '"': '',
  '“': '「',
  '”': '」',
};
const FINAL_MARK = /^[.!?]$/;

function isAsking(clause: Clause): boolean {
  const [coordinate] = listDependents(clause, 'coordinate');
  return (
    clause.enclitics.includes('ba') ||
    hasQuestionWord(clause) ||
    (coordinate !== undefined && isAsking(coordinate.clause))
  );
}

/** A lone adjective with no full stop is a label on a form, and stays in its plain form. */
function isLabel(clause: Clause, chunks: readonly Chunk[]): boolean {
  return (
    chunks.length === 1 &&
    clause.predicate.type === 'adjective' &&
    clause.dependents.length === 0 &&
    clause.enclitics.length === 0
  );
}

function translateMainClause(
  clause: Clause,
  index: number,
  chunks: readonly Chunk[],
  outerContext: Context,
): Phrase {
  const following = chunks.slice(index + 1);
  const tag = following.find((chunk) => chunk.type === 'tag');
  const isLast = !following.some((chunk) => chunk.type === 'clause' || chunk.type === 'interjection');
  const hasQuestionMark =
    isLast && following.some((chunk) => chunk.type === 'punctuation' && chunk.text === '?');
  const hasFullStop = following.some((chunk) => chunk.type === 'punctuation' && chunk.text === '.');
  const isQuestion =
    !tag && (hasQuestionMark || (isAsking(clause) && !(hasFullStop && outerContext.isFormal)));
  const translation = outerContext.translateClause(clause, { ...outerContext, level: 'main', isQuestion });
  if (isLabel(clause, chunks)) return endClause(translation, 'bare');
  const ended = applySentenceEnding(translation, clause, isQuestion);
  const questionParticle = isQuestion && translation.mood !== 'request' ? 'か' : '';
  return join(
    endClause(ended, 'polite'),
    tag?.type === 'tag' && isLast ? tag.words.rule : (ended.finalParticle ?? questionParticle),
    '。',
  );
}

/** Returns the pronoun of "Ikaw, ano ang pangalan mo?", which the clause after it does not repeat. */
function findTopic([first]: readonly Chunk[]): Pronoun | undefined {
  const pronoun = first?.type === 'phrase' ? getPronoun(first.phrase) : undefined;
  return pronoun?.person ? pronoun : undefined;
}

function translateAdjunct(dependent: Dependent, context: Context): Phrase {
  if (dependent.type === 'subordinate') return translateSubordinateClause(dependent, context);
  if (dependent.type === 'oblique')
    return translateConstituent(getObliqueConstituent(dependent, undefined, true), false, context);
  if (dependent.type === 'argument') return translateNounPhrase(dependent.phrase, context);
  return translateAdverb(dependent, undefined, false, context);
}

/** An amount, a date or a time that is a whole sentence answers or asks: Singkuwenta pesos po. */
function isAnswer({ head }: NounPhrase, chunks: readonly Chunk[]): boolean {
  const isSentence =
    chunks.length === 2 && chunks[1]?.type === 'punctuation' && FINAL_MARK.test(chunks[1].text);
  return (
    isSentence &&
    ((head.type === 'amount' && head.unit !== undefined) || head.type === 'date' || head.type === 'clock')
  );
}

/** A measure of food or drink with po is an order: Isang baso ng tubig po. */
function isOrder(phrase: NounPhrase, chunks: readonly Chunk[], context: Context): boolean {
  const measured = [...listModifiers(phrase, 'possessor'), ...listModifiers(phrase, 'attribute')];
  return (
    context.isRespectful &&
    phrase.head.type === 'amount' &&
    measured.some((each) => hasClass(each.phrase, 'food', 'drink')) &&
    chunks.every((chunk) => (chunk.type === 'punctuation' ? chunk.text !== '?' : chunk.type === 'phrase'))
  );
}

function translateChunk(chunk: Chunk, index: number, chunks: readonly Chunk[], context: Context): Phrase {
  switch (chunk.type) {
    case 'clause': {
      const reaction = findReaction(chunks[index - 1], chunk);
      if (reaction) return translateReaction(chunk.clause, reaction, context);
      const previous = chunks[index - 2];
      const warning =
        previous?.type === 'clause' ? readAsHeatWarning(previous.clause, chunk.clause) : undefined;
      return (
        translateThanks(chunk.clause, context) ??
        translateMainClause(warning ?? chunk.clause, index, chunks, {
          ...context,
          topic: findTopic(chunks) ?? context.topic,
        })
      );
    }
    case 'phrase':
      if (isVocative(chunk) && chunks.some(({ type }) => type === 'clause')) {
        const address = translateAddress(chunk.phrase, context);
        if (address) return address;
      }
      if (isOrder(chunk.phrase, chunks, context))
        return join(
          translateConstituent({ phrase: chunk.phrase, particle: 'を' }, false, context),
          'お願い=おねがい します 。',
        );
      if (isAnswer(chunk.phrase, chunks))
        return join(
          translateNounPhrase(chunk.phrase, context),
          chunks.some((each) => each.type === 'punctuation' && each.text === '?') ? 'ですか 。' : 'です 。',
        );
      return join(
        translateNounPhrase(chunk.phrase, context),
        getPronoun(chunk.phrase)?.person &&
          chunks.some(({ type }) => type === 'clause' || type === 'punctuation')
          ? 'は'
          : '',
      );
    case 'adjunct':
      return translateLoneReason(chunks, context) ?? translateAdjunct(chunk.dependent, context);
    case 'opener': {
      const opener = translateSpan(chunk.words.span, chunk.words.rule);
      return findReaction(chunk, chunks[index + 1]) ? { ...opener, text: '', reading: '' } : opener;
    }
    case 'address':
      return translateSpan(chunk.words.span, chunk.words.rule);
    case 'tag':
      return EMPTY_PHRASE;
    case 'interjection':
      return translateLexeme(chunk.lexeme);
    case 'punctuation':
      return createLiteral(JAPANESE_PUNCTUATION[chunk.text] ?? chunk.text);
    case 'stray':
      return context.translateStrayWord(chunk.span);
  }
}

/** Appends `next`, with one punctuation mark between the two at most. */
function appendChunk(text: Phrase, next: Phrase, needsComma: boolean): Phrase {
  if (next.text === '') return join(text, next);
  const isPause = /^([、。！？]|\.{2,}|…)$/.test(next.text);
  if (isPause && (text.text === '' || /[。！？]$/.test(text.text)) && /^[、。？]$/.test(next.text))
    return text;
  if (isPause || /^[）」]/.test(next.text)) return join(removeFinalMark(text), next);
  return join(text, needsComma && /[^、。！？（「]$/.test(text.text) ? '、' : '', next);
}

function removeFinalMark(phrase: Phrase): Phrase {
  return {
    ...phrase,
    text: phrase.text.replace(/[、。]$/, ''),
    reading: phrase.reading.replace(/ ?[、。]$/, ''),
  };
}

export function translateUtterance(utterance: Utterance, context: Context): Phrase {
  const chunks = frontAlternatives(frontVocative(utterance.chunks));
  const text = chunks.reduce((result, chunk, index) => {
    const needsComma = index > 0 && chunk.type !== 'punctuation' && chunks[index - 1]?.type !== 'punctuation';
    return appendChunk(result, translateChunk(chunk, index, chunks, context), needsComma);
  }, EMPTY_PHRASE);
  const hasFinalMark = chunks.some((chunk) => chunk.type === 'punctuation' && FINAL_MARK.test(chunk.text));
  const isSentence = hasFinalMark || chunks.some((chunk) => chunk.type === 'clause');
  const result = isSentence && !text.text.endsWith('、') ? text : removeFinalMark(text);
  return { ...result, isApproximate: result.isApproximate || utterance.isFragmented };
}

/** Translates the inside of brackets or quotation marks, which takes no full stop. */
export function translateEnclosedUtterance(utterance: Utterance, context: Context): Phrase {
  return removeFinalMark(
    translateUtterance(utterance, {
      ...context,
      topic: undefined,
      antecedent: undefined,
      precedingFrame: undefined,
      isInfinitive: false,
    }),
  );
}
