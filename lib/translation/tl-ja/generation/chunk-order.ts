// The chunks that end a Tagalog sentence and open a Japanese one.
import { hasQuestionWord } from '../analysis/features';
import type { Chunk, Clause, NounPhrase } from '../analysis/tree';
import { isVocative } from '../analysis/utterance';
import { AMONG } from '../grammar/prepositions';
import { askWhichOfTwo } from '../restructuring/comparison';

/** Moves a name that ends the sentence to its start, where Japanese addresses people. */
export function frontVocative(chunks: readonly Chunk[]): readonly Chunk[] {
  const contentChunks = chunks.filter((chunk) => chunk.type !== 'punctuation');
  const [clause, last] = contentChunks.slice(-2);
  return last && (last.type === 'address' || (clause?.type === 'clause' && isVocative(last)))
    ? [last, ...chunks.filter((chunk) => chunk !== last)]
    : chunks;
}

/** Returns the list that is all of `chunk`. */
function getChoices(chunk: Chunk | undefined): NounPhrase | undefined {
  if (chunk?.type === 'phrase') return chunk.phrase;
  const isLoneNoun = chunk?.type === 'clause' && chunk.clause.dependents.length === 0;
  return isLoneNoun && chunk.clause.predicate.type === 'nominal' ? chunk.clause.predicate.phrase : undefined;
}

/** Moves the choices of "Alin ang gusto mo, kape o tsaa?" before the question. */
export function frontAlternatives(chunks: readonly Chunk[]): readonly Chunk[] {
  const [question, last, ...rest] = chunks.filter((chunk) => chunk.type !== 'punctuation');
  const choices = getChoices(last);
  if (question?.type !== 'clause' || !hasQuestionWord(question.clause) || rest.length > 0) return chunks;
  if (choices?.head.type !== 'list') return chunks;
  const phrase = { ...choices, head: { ...choices.head, conjunction: 'と' } };
  const { predicate } = question.clause;
  const clause: Clause =
    predicate.type === 'nominal' && choices.head.items.length === 2
      ? { ...question.clause, predicate: { ...predicate, phrase: askWhichOfTwo(predicate.phrase) } }
      : question.clause;
  return [
    { type: 'adjunct', dependent: { type: 'oblique', preposition: AMONG, phrase } },
    ...chunks
      .filter((chunk) => chunk !== last)
      .map((chunk) => (chunk === question ? { ...question, clause } : chunk)),
  ];
}
