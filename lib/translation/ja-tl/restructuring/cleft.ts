import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { isPerson } from '../semantics';
import {
  findNominalizedClause,
  getHeadLexeme,
  getHeadWord,
  isTemporal,
  replaceDependent,
  type Phrase,
  type Word,
} from '../tree';

/** An opening word, or a clause with "so" or "but", belongs to the whole sentence. */
function isOutsideCleft({ category, link }: Phrase): boolean {
  return (
    category === 'conjunction' ||
    category === 'interjection' ||
    link === LINKS.reason ||
    link === LINKS.contrast
  );
}

/** Returns the predicate of a cleft as a dependent of the clefted clause, or null when it is no adverbial. */
function convertToAdverbial(focus: Phrase, topic: Phrase): Phrase | null {
  const { predicate } = focus;
  const dependents = focus.dependents.filter(
    (dependent) => dependent !== topic && !isOutsideCleft(dependent),
  );
  if (!predicate) return null;
  if (predicate.layers.length === 2 && predicate.layers[1]?.modal === MODALS.reason) {
    return {
      ...focus,
      dependents,
      predicate: { ...predicate, layers: [predicate.layers[0]] },
      link: LINKS.explanation,
    };
  }
  const lexeme = getHeadLexeme(focus);
  // 来たのは初めてだ is 初めて来た.
  const adverb = getHeadWord(focus).lexemes.find((each) => hasFlag(each, 'front'));
  if (
    adverb &&
    getHeadWord(topic).lastToken.key === 'の' &&
    predicate.layers.length === 1 &&
    !predicate.layers[0].isNegative
  ) {
    return {
      ...focus,
      category: 'adverb',
      words: [{ ...getHeadWord(focus), lexemes: [adverb] }],
      dependents,
      predicate: null,
      link: null,
    };
  }
  const isAdverbial =
    (focus.marker !== null && focus.marker.particle !== 'のもの') ||
    isTemporal(focus) ||
    (hasFlag(lexeme, 'question') && (lexeme.kind === 'adverb' || lexeme.semanticClass === 'place'));
  if (!isAdverbial || predicate.layers.length > 1 || predicate.layers[0].isNegative) return null;
  return { ...focus, dependents, predicate: null, link: null };
}

/** In 払ったのは私だ the の stands for a person, who is then the one who pays. */
export function markPersonalCleft(phrase: Phrase): Phrase | null {
  const topic = phrase.dependents.find((dependent) => dependent.isTopic && findNominalizedClause(dependent));
  if (!topic || phrase.category !== 'noun' || !isPerson(phrase)) return null;
  const person: Word = {
    ...getHeadWord(topic),
    lexemes: [{ ...getHeadLexeme(topic), semanticClass: 'person' }],
  };
  return replaceDependent(phrase, topic, { ...topic, words: [person] });
}

/** 来たのはなぜですか asks the same as なぜ来たのですか, and 着いたのは昨日だ says 昨日着いた. */
export function restructureCleft(phrase: Phrase): Phrase | null {
  const topic = phrase.dependents.find((dependent) => dependent.isTopic && findNominalizedClause(dependent));
  const clause = topic && findNominalizedClause(topic);
  const adverbial = topic?.dependents.length === 1 && convertToAdverbial(phrase, topic);
  if (!clause?.predicate || !adverbial || !phrase.predicate) return null;
  const { isQuestion, isPolite } = phrase.predicate;
  const predicate = { ...clause.predicate, isQuestion, isPolite };
  return {
    ...clause,
    isAdnominal: phrase.isAdnominal,
    link: phrase.link,
    predicate,
    dependents: [...phrase.dependents.filter(isOutsideCleft), ...clause.dependents, adverbial],
  };
}
