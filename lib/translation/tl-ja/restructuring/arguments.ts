// Phrases that belong to another role than their position suggests.
import {
  addDependents,
  getAspect,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isInfinitiveClause,
  isQuestionPhrase,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Dependent } from '../analysis/tree';
import { getPredicateWord } from '../clause-queries';
import { EVALUATIVE_ADJECTIVES } from '../grammar/adjectives';
import { AVERSION, DESIRE } from '../grammar/modals';
import { BODY_PART, INTERVAL, PARA, SA, TRANSITION } from '../grammar/prepositions';
import { CHANGE_VERBS } from '../grammar/verbs';
import { createArgument, removeModifier, replaceDependent, withoutSubject, type Rewrite } from './editing';

/** In "Nagsimulang umiyak ang bata", the subject at the end belongs to the first verb. */
export const raiseSubject: Rewrite = (clause) => {
  const [complement] = listDependents(clause, 'complement');
  const subject = complement && getSubject(complement.clause);
  if (!complement || !subject || getSubject(clause) || !isInfinitiveClause(complement.clause))
    return undefined;
  const isOuterIntransitive =
    clause.predicate.type === 'adjective' || getVerb(clause)?.entry.voice === 'actor';
  if (!isOuterIntransitive || getVerb(complement.clause)?.entry.voice !== 'actor') return undefined;
  // のは evaluates the whole event, with its subject: 彼が怒るのは当然です.
  const evaluatesEvent = EVALUATIVE_ADJECTIVES.get(getPredicateWord(clause))?.suffix === 'の は';
  if (clause.predicate.type === 'adjective' && (!isAnimate(subject) || evaluatesEvent)) return undefined;
  const inner: Dependent = {
    type: 'complement',
    clause: { ...complement.clause, dependents: withoutSubject(complement.clause) },
  };
  return {
    ...clause,
    dependents: [
      createArgument('ang', subject),
      ...clause.dependents.map((dependent) => (dependent === complement ? inner : dependent)),
    ],
  };
};

/** "Nakagat ang bata sa kamay": the person owns the body part, which is the real target. */
export const mergeBodyPart: Rewrite = (clause) => {
  const [subject] = listArguments(clause, 'ang');
  const part = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === SA && hasClass(phrase, 'body'),
  );
  const verb = getVerb(clause);
  if (
    !verb ||
    verb.entry.voice === 'actor' ||
    !part ||
    !isAnimate(subject?.phrase) ||
    listArguments(clause, 'ng').some(({ phrase }) => !isAnimate(phrase))
  )
    return undefined;
  if (!['completed', 'ongoing'].includes(getAspect(verb)) || !verb.entry.senses[0].isTransitive)
    return undefined;
  return replaceDependent(clause, part, { ...part, preposition: BODY_PART });
};

/** In "Ayaw gumana ng makina", the modal's own ng phrase follows the verb. */
export const markExperiencer: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const ngArguments = listArguments(clause, 'ng');
  const lacksExperiencer =
    listDependents(clause, 'modal').some(({ modal }) => modal.rule === DESIRE || modal.rule === AVERSION) &&
    !ngArguments.some((each) => each.isExperiencer);
  const experiencer = ngArguments.find(
    ({ phrase }) =>
      isAnimate(phrase) ||
      /^(bumukas|sumara|sumindi)$/.test(verb?.entry.tl ?? '') ||
      !(verb?.entry.senses[0].isTransitive || verb?.entry.senses[0].particle),
  );
  if (verb?.entry.voice !== 'actor' || !lacksExperiencer || !experiencer || getSubject(clause))
    return undefined;
  return replaceDependent(clause, experiencer, { ...experiencer, isExperiencer: true });
};

/** In "dito sa Japan" the noun says where here is, and Japanese needs no pronoun. */
export const dropPlacePronoun: Rewrite = (clause) => {
  const places = listDependents(clause, 'oblique').filter(({ preposition }) => preposition === SA);
  const [first, second] = places.filter(
    ({ phrase }) => hasClass(phrase, 'place', 'organization') || phrase.head.type === 'name',
  );
  if (!getPronoun(first?.phrase)?.isPlace || !second) return undefined;
  return { ...clause, dependents: clause.dependents.filter((each) => each !== first) };
};

/** "Birthday ni Nanay sa Lunes" says what Monday is: 月曜日は母の誕生日です. */
export const makeDateTheSubject: Rewrite = (clause) => {
  const date = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === SA && hasClass(phrase, 'time'),
  );
  if (
    clause.predicate.type !== 'nominal' ||
    getSubject(clause) ||
    !date ||
    date.phrase.head.type === 'amount' ||
    isQuestionPhrase(clause.predicate.phrase)
  )
    return undefined;
  return replaceDependent(clause, date, createArgument('ang', date.phrase));
};

/** In "Ano ang ginawa mo kahapon?", kahapon says when, although gawin can take an unmarked noun. */
export const readBareTimeAsAdverbial: Rewrite = (clause) => {
  const time = listArguments(clause, 'bare').find(
    ({ phrase: { head } }) => head.type === 'grammatical' && head.noun.rule.isAdverbial,
  );
  return time && replaceDependent(clause, time, { type: 'oblique', preposition: SA, phrase: time.phrase });
};

/** In "Maliit ang sapatos na ito para sa akin", the person is who finds it so, not whom the shoes are for. */
export const detachEvaluator: Rewrite = (clause) => {
  const [subject] = listArguments(clause, 'ang');
  if (clause.predicate.type !== 'adjective' || !subject || subject.isTopic) return undefined;
  const evaluator = listModifiers(subject.phrase, 'oblique').find(
    ({ preposition, phrase }) => preposition === PARA && getPronoun(phrase)?.person,
  );
  if (!evaluator) return undefined;
  const phrase = removeModifier(subject.phrase, evaluator);
  return addDependents(replaceDependent(clause, subject, { ...subject, phrase }), evaluator);
};

/** In "tumaas mula 5 hanggang 8", the interval is the old and the new value: 5から8に上がる. */
export const readIntervalAsChange: Rewrite = (clause) => {
  const interval = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === INTERVAL && !hasClass(phrase, 'time', 'place'),
  );
  if (!interval || !CHANGE_VERBS.has(getVerb(clause)?.entry.senses[0].ja ?? '')) return undefined;
  return replaceDependent(clause, interval, { ...interval, preposition: TRANSITION });
};
