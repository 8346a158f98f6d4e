// Clauses whose predicate is a noun.
import {
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isQuestionPhrase,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Modifier, NounPhrase, Oblique } from '../analysis/tree';
import { hasDependent, hasFrontedSubject, hasPastAdverbial, isWhat } from '../clause-queries';
import { QUESTION_WORDS_BY_NOUN, SENSATION_NOUNS } from '../grammar/noun-classes';
import { YEARS, YEARS_OF_AGE } from '../grammar/numbers';
import { SA } from '../grammar/prepositions';
import type { Context, Frame } from './context';
import { translateNounPhrase } from './noun-phrase';
import { getCounter } from './nouns';
import { join, makeInflectable } from './phrase';

/** An amount takes its counter from the subject: dalawa ang anak ko counts people, and ilang taon ka an age. */
function selectCounter(phrase: NounPhrase, clause: Clause): NounPhrase {
  const { head } = phrase;
  const isAge =
    head.type === 'amount' &&
    head.unit === YEARS &&
    isAnimate(getSubject(clause)) &&
    !hasDependent(clause, 'oblique');
  const subject = getSubject(clause);
  if (
    head.type === 'amount' &&
    !head.unit &&
    subject &&
    (isAnimate(subject) || !head.quantity.isWrittenInDigits)
  ) {
    return {
      ...phrase,
      head: { ...head, unit: { counter: getCounter(subject, head.quantity), semanticClass: 'unit' } },
    };
  }
  return isAge ? { ...phrase, head: { ...head, unit: YEARS_OF_AGE } } : phrase;
}

/** Returns `phrase` with the modifiers that the subject pronoun separated from it: anak siya ni Ana. */
export function restoreModifiers(
  phrase: NounPhrase,
  clause: Clause,
  obliques: readonly Oblique[],
): NounPhrase {
  const possessors = listArguments(clause, 'ng').map((argument): Modifier => ({
    type: 'possessor',
    phrase: argument.phrase,
  }));
  return { ...phrase, modifiers: [...phrase.modifiers, ...possessors, ...obliques] };
}

/** "Ito ang librong binili ko" says what this is, rather than which one it is: これは私が買った本です. */
function isIntroduction(phrase: NounPhrase, description: NounPhrase): boolean {
  return (
    getPronoun(phrase)?.attributive !== undefined &&
    !hasClass(description, 'abstract') &&
    listModifiers(description, 'relative').some(({ clause }) => getVerb(clause))
  );
}

export function createNominalFrame(clause: Clause, predicatePhrase: NounPhrase, context: Context): Frame {
  const subject = getSubject(clause);
  const allObliques = listDependents(clause, 'oblique');
  const { head } = predicatePhrase;
  // isa sa is "one of": 一番美しい場所の1つ.
  const isMember = head.type === 'amount' && !head.unit && head.quantity.digits === '1';
  const modifiers =
    head.type === 'word' || isMember
      ? allObliques.filter(({ preposition, phrase }) => preposition === SA && !hasClass(phrase, 'time'))
      : [];
  const phrase = restoreModifiers(selectCounter(predicatePhrase, clause), clause, modifiers);
  const frame = {
    complements: [],
    obliques: allObliques.filter((oblique) => !modifiers.includes(oblique)),
    isPast: hasPastAdverbial(clause),
  };
  const isOnly =
    [...clause.enclitics, ...(phrase.enclitics ?? [])].includes('lang') && !clause.enclitics.includes('na');
  const isCleftFocus =
    getPronoun(phrase)?.person || (hasFrontedSubject(clause) && /^(word|name)$/.test(phrase.head.type));
  // What "Ako ang tumawag" identifies ends in の: 電話したのは私です.
  if (subject?.head.type === 'relative' && subject.modifiers.length === 0 && isCleftFocus) {
    const predicate = makeInflectable(
      join(translateNounPhrase(phrase, context), isOnly ? 'だけ' : ''),
      'noun',
    );
    return { ...frame, subject: { ...subject, isCleft: true }, predicate };
  }
  // "Ito ang susi" picks out which one is the key: これが鍵です.
  const isIdentifying =
    clause.predicate.type === 'nominal' &&
    clause.predicate.isDefinite &&
    subject &&
    !getPronoun(subject) &&
    !hasFrontedSubject(clause) &&
    !isNegated(clause);
  if (isIdentifying)
    return {
      ...frame,
      subject: {
        ...phrase,
        isFocused: phrase.head.type !== 'word' && !context.isFormal && !isIntroduction(phrase, subject),
      },
      predicate: makeInflectable(
        translateNounPhrase(subject, { ...context, isIdentification: true }),
        'noun',
      ),
    };
  const noun = translateNounPhrase(phrase, { ...context, isIdentification: true });
  // "Video call tayo" proposes the activity.
  if (
    getPronoun(subject)?.isInclusive &&
    hasClass(phrase, 'event') &&
    context.level === 'main' &&
    !isNegated(clause)
  ) {
    return { ...frame, subject, predicate: makeInflectable(join(noun, 'する'), 'suru'), mood: 'invitation' };
  }

  // "Amoy usok" and "lasang manok" say what is perceived: 煙のにおいがします.
  if (
    SENSATION_NOUNS.has(getHeadLexeme(phrase)?.entry.tl ?? '') &&
    listModifiers(phrase, 'attribute').length > 0
  )
    return { ...frame, subject, predicate: makeInflectable(join(noun, 'が する'), 'suru') };
  const questionWord =
    isWhat(phrase) &&
    phrase.modifiers.length === 0 &&
    QUESTION_WORDS_BY_NOUN.get(getHeadLexeme(subject)?.entry.tl ?? '');
  if (questionWord)
    return {
      ...frame,
      subject,
      predicate: makeInflectable({ ...join(questionWord), glosses: noun.glosses }, 'noun'),
    };
  const isWhose = phrase.head.type === 'grammatical' && phrase.head.noun.span.key === 'kanino';
  const restriction = isOnly && subject?.head.type !== 'pronoun' && !isQuestionPhrase(phrase) ? 'だけ' : '';
  const predicate = join(
    isWhat(phrase) ? { ...noun, reading: noun.reading.replace(/なに$/, 'なん') } : noun,
    isWhose ? 'の' : restriction,
  );
  return {
    ...frame,
    subject,
    predicate: makeInflectable(predicate, 'noun'),
    omitsSubject: phrase.head.type === 'amount',
    topicParticle: isWhat(phrase) && subject?.head.type === 'quotation' ? 'と は' : undefined,
  };
}
