// Existentials whose relative clause is the real statement.
import {
  createNounPhrase,
  getAspect,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isInfinitiveClause,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Dependent, Modifier, NounPhrase } from '../analysis/tree';
import { hasDependent, hasFrontedSubject, hasModal, isNonVolitional } from '../clause-queries';
import { DESIRE, INTENTION } from '../grammar/modals';
import { MANY, SOMEONE, SOMETHING, SOMEWHERE } from '../grammar/nouns';
import { SA } from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import { MOTION_VERBS } from '../grammar/verb-complements';
import { ADDRESSING_VERBS } from '../grammar/verbs';
import {
  createArgument,
  EXISTENTIAL_NEGATOR,
  mergeClauses,
  NO_SPAN,
  PLAIN_NEGATOR,
  removeDependents,
  removeModifier,
  replaceDependent,
  replaceVerb,
  withoutSubject,
  type Rewrite,
} from './editing';

const MANY_MODIFIER: Modifier = { type: 'determiner', determiner: { rule: MANY, span: NO_SPAN } };

/** Nouns that an infinitive completes. */
const ENTITLEMENT_NOUNS = createWordSet('karapatan obligasyon tungkulin pananagutan pahintulot pagkakataon');

/** With wala and ma-, these fail to come up with their noun: wala akong maisip na regalo. */
const SEARCH_ROOTS = createWordSet('isip hanap kita alala');

/** "Maraming bata ang dumating" and "Walang bata ang dumating" count the subject of their relative clause. */
export const undoExistentialCleft: Rewrite = (clause) => {
  const { predicate } = clause;
  const subject = getSubject(clause);
  if (
    predicate.type !== 'existential' ||
    !predicate.phrase ||
    subject?.head.type !== 'relative' ||
    subject.modifiers.length > 0
  )
    return undefined;
  if (hasFrontedSubject(clause) || !(predicate.existential.amount || predicate.existential.isNegative))
    return undefined;
  const { phrase, existential } = predicate;
  const amounts: Modifier[] = existential.amount ? [MANY_MODIFIER] : [];
  const negators: Dependent[] = existential.isNegative ? [PLAIN_NEGATOR] : [];
  const counted = createArgument('ang', {
    ...phrase,
    modifiers: [...amounts, ...phrase.modifiers],
    isFocused: !existential.isNegative,
  });
  return mergeClauses(clause, [...withoutSubject(clause), ...negators, counted], subject.head.clause);
};

/** "May binili akong libro" and "Walang dumating" → 本を買いました, 誰も来ませんでした. */
export const undoExistentialRelative: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'existential' || !predicate.phrase) return undefined;
  const { existential, phrase } = predicate;
  const relative = listModifiers(phrase, 'relative').find((modifier) => getVerb(modifier.clause));
  const inner = phrase.head.type === 'relative' ? phrase.head.clause : relative?.clause;
  const verb = inner && getVerb(inner);
  const owner = getSubject(clause);
  if (!inner || !verb || getSubject(inner) || isNegated(inner)) return undefined;
  const isActorVoice = verb.entry.voice === 'actor';
  // A time is when the event happens, and takes no part in it: 起きたくない日があります.
  if (isActorVoice && phrase.head.type === 'word' && hasClass(phrase, 'time')) return undefined;
  // What somebody wants or needs to do stays a thing that they have: 食べたいものがあります.
  if (!isActorVoice && listDependents(inner, 'modal').some(({ modal }) => modal.rule.hasExperiencer))
    return undefined;
  const isHeadless = phrase.head.type === 'relative';
  const isEvent =
    ['completed', 'unmarked', 'ongoing', 'stative'].includes(getAspect(verb)) ||
    (isActorVoice && getAspect(verb) === 'future' && hasClass(phrase, 'event', 'vehicle')) ||
    (!isHeadless &&
      existential.isNegative &&
      isNonVolitional(verb) &&
      SEARCH_ROOTS.has(verb.entry.root ?? '')) ||
    (isHeadless && (existential.isNegative || (!hasClass(phrase, 'person') && isActorVoice)));
  if (
    !isEvent ||
    (isActorVoice ? owner || (!isHeadless && existential.isNegative) : !owner) ||
    listArguments(inner, 'ng').some((argument) => !isActorVoice && getPronoun(argument.phrase))
  )
    return undefined;
  // "May nakakaintindi ba ng Ingles?" asks whether such a person is present: 分かる人はいますか.
  const asksForPerson = isActorVoice && clause.enclitics.includes('ba') && verb.span.key.startsWith('nakaka');
  if (asksForPerson) return undefined;
  const isPlace = !isActorVoice && MOTION_VERBS.has(verb.entry.senses[0].ja);
  const isThing = isActorVoice ? !hasClass(phrase, 'person') : !ADDRESSING_VERBS.has(verb.entry.tl);
  const indefinite = createNounPhrase({
    type: 'grammatical',
    noun: { rule: isPlace ? SOMEWHERE : isThing ? SOMETHING : SOMEONE, span: NO_SPAN },
  });
  if (isHeadless && (phrase.modifiers.length > 0 || (existential.amount && isActorVoice))) return undefined;
  const bareNoun = isHeadless ? indefinite : removeModifier(phrase, relative);
  // Many actors are 多くの人が, and many objects 本をたくさん.
  const countsActors = existential.amount !== undefined && isActorVoice;
  const noun = countsActors ? { ...bareNoun, modifiers: [MANY_MODIFIER, ...bareNoun.modifiers] } : bareNoun;
  const amounts: Dependent[] =
    existential.amount && !countsActors
      ? [{ type: 'adverb', adverb: { rule: { ja: existential.amount, isDegree: true }, span: NO_SPAN } }]
      : [];
  const dependents: Dependent[] = [
    ...withoutSubject(clause),
    ...(existential.isNegative ? [owner ? EXISTENTIAL_NEGATOR : PLAIN_NEGATOR] : []),
    ...(owner ? [createArgument('ng', owner)] : []),
    ...(existential.amount && isHeadless
      ? []
      : [createArgument('ang', { ...noun, isFocused: isActorVoice })]),
    ...amounts,
  ];
  return mergeClauses(clause, dependents, inner);
};

/** "Marami ang dumating" → 多くの人が来ました. */
export const undoQuantifierCleft: Rewrite = (clause) => {
  const { predicate } = clause;
  const subject = getSubject(clause);
  if (predicate.type !== 'existential' || !predicate.existential.amount || predicate.phrase || !subject)
    return undefined;
  if (getHeadLexeme(subject) === undefined && subject.head.type !== 'relative') return undefined;
  return { ...clause, predicate: { ...predicate, phrase: subject }, dependents: withoutSubject(clause) };
};

/** "May nakasulat na pangalan" says that a name is written: 名前が書いてあります. */
export const undoExistentialState: Rewrite = (clause) => {
  const { predicate } = clause;
  if (
    predicate.type !== 'existential' ||
    !predicate.phrase ||
    predicate.existential.amount ||
    getSubject(clause)
  )
    return undefined;
  const { phrase, existential } = predicate;
  const state = listModifiers(phrase, 'relative').find(
    ({ clause: inner }) =>
      inner.predicate.type === 'adjective' &&
      /^(naka(?!ka)|pa(pa)?rating)/.test(inner.predicate.lexeme.span.key) &&
      !isNegated(inner) &&
      !getSubject(inner),
  );
  if (!state) return undefined;
  const subject = createArgument('ang', {
    ...phrase,
    modifiers: phrase.modifiers.filter((each) => each !== state),
    isFocused: !existential.isNegative,
  });
  const negators: Dependent[] = existential.isNegative ? [PLAIN_NEGATOR] : [];
  return mergeClauses(clause, [...clause.dependents, ...negators, subject], state.clause);
};

/** In "May kailangan akong gawin", the verb completes the modal: する必要があることがあります. */
export const completeModalRelative: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  if (predicate.type !== 'existential' || predicate.phrase?.head.type !== 'relative' || !complement)
    return undefined;
  const relative = predicate.phrase.head.clause;
  if (relative.predicate.type !== 'modal' || !getVerb(complement.clause)) return undefined;
  const action = mergeClauses(relative, [relative.predicate, ...relative.dependents], complement.clause);
  const phrase: NounPhrase = { ...predicate.phrase, head: { type: 'relative', clause: action } };
  return { ...removeDependents(clause, complement), predicate: { ...predicate, phrase } };
};

/** "Wala akong balak umuwi" negates the modal: 帰るつもりはありません. */
export const readAsNoIntention: Rewrite = (clause) => {
  const { predicate } = clause;
  const owner = getSubject(clause);
  if (predicate.type !== 'existential' || predicate.phrase?.head.type !== 'relative' || !owner)
    return undefined;
  const action = predicate.phrase.head.clause;
  const isIntention = listDependents(action, 'modal').some(({ modal }) => modal.rule === INTENTION);
  if (!isIntention || (getVerb(action)?.entry.voice !== 'actor' && !getSubject(action))) return undefined;
  const dependents: Dependent[] = [
    ...withoutSubject(clause),
    { type: 'argument', case: 'ng', phrase: owner, isExperiencer: true },
    ...(predicate.existential.isNegative ? [PLAIN_NEGATOR] : []),
  ];
  return mergeClauses(clause, dependents, action);
};

/** In "May karapatan ang bata na pumili", the verb completes the right and not its owner: 選ぶ権利. */
export const attachInfinitiveToEntitlement: Rewrite = (clause) => {
  const { predicate } = clause;
  const [owner] = listArguments(clause, 'ang');
  if (predicate.type !== 'existential' || !predicate.phrase || !owner) return undefined;
  const { phrase } = predicate;
  if (!ENTITLEMENT_NOUNS.has(getHeadLexeme(phrase)?.entry.tl ?? '') || phrase.modifiers.length > 0)
    return undefined;
  const action = listModifiers(owner.phrase, 'relative')
    .filter((each) => isInfinitiveClause(each.clause))
    .at(-1);
  const verb = action && getVerb(action.clause);
  if (!action || !verb) return undefined;
  const modifiers: Modifier[] = [
    { ...action, clause: replaceVerb(action.clause, { ...verb, steps: ['future'] }) },
  ];
  return {
    ...replaceDependent(clause, owner, { ...owner, phrase: removeModifier(owner.phrase, action) }),
    predicate: { ...predicate, phrase: { ...phrase, modifiers } },
  };
};

/** "May gusto siya kay Ana" says whom he likes. */
export const readAsAffection: Rewrite = (clause) => {
  const { predicate } = clause;
  const head = predicate.type === 'existential' ? predicate.phrase?.head : undefined;
  const [admirer] = listArguments(clause, 'ang');
  const admired = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === SA && hasClass(phrase, 'person'),
  );
  if (predicate.type !== 'existential' || head?.type !== 'relative' || !admirer || !admired) return undefined;
  if (
    head.clause.predicate.type !== 'modal' ||
    !hasModal(head.clause, DESIRE) ||
    hasDependent(clause, 'complement')
  )
    return undefined;
  const dependents: Dependent[] = [
    ...(predicate.existential.isNegative ? [PLAIN_NEGATOR] : []),
    createArgument('ng', admirer.phrase),
    createArgument('ang', admired.phrase),
    ...removeDependents(clause, admirer, admired).dependents,
  ];
  return mergeClauses(clause, dependents, head.clause);
};
