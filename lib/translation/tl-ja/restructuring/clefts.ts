// Clefts and existentials whose relative clause is the real statement.
import {
  createNounPhrase,
  getAspect,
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
  namesAction,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Dependent, Modifier, NounPhrase } from '../analysis/tree';
import { INTENTION } from '../grammar/modals';
import { MANY, SOMEONE, SOMETHING, SOMEWHERE } from '../grammar/nouns';
import { MOTION_VERBS } from '../grammar/verb-complements';
import { ADDRESSING_VERBS } from '../grammar/verbs';
import {
  createArgument,
  mergeClauses,
  NO_SPAN,
  removeDependents,
  replaceDependent,
  withoutSubject,
  type Rewrite,
} from './editing';

/** "Ikaw ba ang tumawag?" asks who it was, and keeps its cleft: 電話したのはあなたですか. */
function identifiesActor(clause: Clause, focus: NounPhrase, inner: Clause): boolean {
  const verb = getVerb(inner);
  return (
    getPronoun(focus)?.person !== undefined &&
    verb !== undefined &&
    ['completed', 'unmarked'].includes(getAspect(verb)) &&
    listDependents(inner, 'modal').length === 0 &&
    clause.dependents.length === 1 &&
    clause.enclitics.every((enclitic) => enclitic === 'ba' || enclitic === 'po')
  );
}

/** An infinitive with mo is a command rather than the name of an action: Ito ang inumin mo. */
function hasListenerAgent(clause: Clause): boolean {
  return listArguments(clause, 'ng').some(({ phrase }) => getPronoun(phrase)?.person === 2);
}

/** ilan counts people when it stands for those who do something: Ilan ang pupunta? */
function countActors(focus: NounPhrase, subject: NounPhrase): NounPhrase {
  const { head } = focus;
  return head.type === 'amount' && !head.unit && hasClass(subject, 'person')
    ? { ...focus, head: { ...head, unit: { counter: '人=にん', semanticClass: 'person' } } }
    : focus;
}

/** "Ano ang binili mo?" and "Ako ang bumili" → 何を買いましたか, 私が買いました. */
export const undoCleft: Rewrite = (clause) => {
  const { predicate } = clause;
  const [subject] = listArguments(clause, 'ang');
  if (
    predicate.type !== 'nominal' ||
    subject?.phrase.head.type !== 'relative' ||
    subject.isTopic ||
    (namesAction(subject.phrase.head.clause) &&
      !hasListenerAgent(subject.phrase.head.clause) &&
      !isAnimate(predicate.phrase) &&
      !isQuestionPhrase(predicate.phrase))
  )
    return undefined;
  if (subject.phrase.modifiers.length > 0 || listDependents(clause, 'negator').length > 0) return undefined;
  const { phrase } = predicate;

  const inner = subject.phrase.head.clause;
  // "Ito ang binili ko" keeps its form, since it points at something.
  if (
    getPronoun(phrase)?.attributive ||
    (inner.predicate.type === 'adjective' && !isQuestionPhrase(phrase) && !isAnimate(phrase))
  )
    return undefined;
  if (identifiesActor(clause, phrase, inner)) return undefined;
  const enclitics = clause.enclitics.filter(
    (enclitic) => enclitic === 'lang' && !clause.enclitics.includes('na'),
  );
  return mergeClauses(
    clause,
    [
      ...withoutSubject(clause),
      createArgument('ang', {
        ...countActors(phrase, subject.phrase),
        isFocused: true,
        enclitics: [...(phrase.enclitics ?? []), ...enclitics],
      }),
    ],
    inner,
  );
};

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
  if (
    listArguments(clause, 'ang')[0]?.isTopic ||
    !(predicate.existential.amount || predicate.existential.isNegative)
  )
    return undefined;
  const { phrase, existential } = predicate;
  const amounts: Modifier[] = existential.amount
    ? [{ type: 'determiner', determiner: { rule: MANY, span: NO_SPAN } }]
    : [];
  const negators: Dependent[] = existential.isNegative ? [{ type: 'negator', negation: 'plain' }] : [];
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
  if (!inner || !verb || getSubject(inner) || listDependents(inner, 'negator').length > 0) return undefined;
  const isActorVoice = verb.entry.voice === 'actor';
  // What somebody wants or needs to do stays a thing that they have: 食べたいものがあります.
  if (!isActorVoice && listDependents(inner, 'modal').some(({ modal }) => modal.rule.hasExperiencer))
    return undefined;
  const isHeadless = phrase.head.type === 'relative';
  const isEvent =
    ['completed', 'unmarked', 'ongoing', 'stative'].includes(getAspect(verb)) ||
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
  const noun = isHeadless
    ? indefinite
    : { ...phrase, modifiers: phrase.modifiers.filter((modifier) => modifier !== relative) };
  const amounts: Dependent[] = existential.amount
    ? [{ type: 'adverb', adverb: { rule: { ja: existential.amount }, span: NO_SPAN } }]
    : [];
  const dependents: Dependent[] = [
    ...withoutSubject(clause),
    ...(existential.isNegative ? [{ type: 'negator', negation: 'plain' } as const] : []),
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

/** After a conjunction, the pronoun of "kaya kayo ang magbabayad" is parsed as the subject, but is the focus. */
export const refocusPronoun: Rewrite = (clause) => {
  const { predicate } = clause;
  const [subject] = listArguments(clause, 'ang');
  if (
    predicate.type !== 'nominal' ||
    predicate.phrase.head.type !== 'relative' ||
    !subject ||
    subject.isTopic ||
    !getPronoun(subject.phrase)?.person
  )
    return undefined;
  return {
    ...replaceDependent(clause, subject, { ...subject, phrase: predicate.phrase }),
    predicate: { ...predicate, phrase: subject.phrase },
  };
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
  const negators: Dependent[] = existential.isNegative ? [{ type: 'negator', negation: 'plain' }] : [];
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
    ...(predicate.existential.isNegative ? [{ type: 'negator', negation: 'plain' } as const] : []),
  ];
  return mergeClauses(clause, dependents, action);
};
