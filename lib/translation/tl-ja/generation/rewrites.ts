// Restructures Tagalog constructions that Japanese expresses as a plain clause.
import { hasComparative } from '../analysis/clause-costs';
import {
  createNounPhrase,
  getAspect,
  getHeadLexeme,
  getPronoun,
  getSemanticClass,
  getSubject,
  getVerb,
  hasClass,
  hasQuestionWord,
  isAnimate,
  isInfinitiveClause,
  isQuestionPhrase,
  listArguments,
  listDependents,
  listModifiers,
  namesAction,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Span } from '../analysis/spans';
import type { Clause, Dependent, Modifier, NounPhrase } from '../analysis/tree';
import { AND, BEFORE, BUT_RATHER, EVEN_IF, IF, NOT_ONLY, OR, UNTIL } from '../grammar/conjunctions';
import { AVERSION, DESIRE, type Modal } from '../grammar/modals';
import { MANY, SOMEONE, SOMETHING } from '../grammar/nouns';
import { BODY_PART, KAYSA, SA } from '../grammar/prepositions';
import { TAKE_TIME } from '../grammar/pseudo-verbs';
import { ADJECTIVE_SUFFIXES, EVALUATIVE_ADJECTIVES, INVOLUNTARY_VERBS } from '../grammar/verbs';
import { isNegated } from './negation';

type Rewrite = (clause: Clause) => Clause | undefined;

const NO_SPAN: Span = {
  key: '',
  text: '',
  firstTokenIndex: -1,
  lastTokenIndex: -1,
  end: 0,
  enclitics: [],
  cost: 0,
};

function createArgument(argumentCase: 'ang' | 'ng', phrase: NounPhrase): Dependent {
  return { type: 'argument', case: argumentCase, phrase };
}

function replaceDependent(clause: Clause, old: Dependent, replacement: Dependent): Clause {
  return { ...clause, dependents: clause.dependents.map((each) => (each === old ? replacement : each)) };
}

function withoutSubject(clause: Clause): Dependent[] {
  return clause.dependents.filter((dependent) => dependent.type !== 'argument' || dependent.case !== 'ang');
}

/** Makes `inner` the clause, with the dependents of the one that contained it. */
function mergeClauses(outer: Clause, outerDependents: readonly Dependent[], inner: Clause): Clause {
  const isLinked = ({ type }: Dependent): boolean => type === 'coordinate';
  return {
    predicate: inner.predicate,
    dependents: [
      ...outerDependents.filter((dependent) => !isLinked(dependent)),
      ...inner.dependents,
      ...outerDependents.filter(isLinked),
    ],
    enclitics: [...outer.enclitics, ...inner.enclitics],
  };
}

/** "Ano ang binili mo?" and "Ako ang bumili" → 何を買いましたか, 私が買いました. */
const undoCleft: Rewrite = (clause) => {
  const { predicate } = clause;
  const [subject] = listArguments(clause, 'ang');
  if (
    predicate.type !== 'nominal' ||
    subject?.phrase.head.type !== 'relative' ||
    subject.isTopic ||
    namesAction(subject.phrase.head.clause)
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
  const enclitics = clause.enclitics.filter(
    (enclitic) => enclitic === 'lang' && !clause.enclitics.includes('na'),
  );
  return mergeClauses(
    clause,
    [
      ...withoutSubject(clause),
      createArgument('ang', {
        ...phrase,
        isFocused: true,
        enclitics: [...(phrase.enclitics ?? []), ...enclitics],
      }),
    ],
    inner,
  );
};

/** "May binili akong libro" and "Walang dumating" → 本を買いました, 誰も来ませんでした. */
const undoExistentialRelative: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'existential' || !predicate.phrase) return undefined;
  const { existential, phrase } = predicate;
  const relative = listModifiers(phrase, 'relative').find((modifier) => getVerb(modifier.clause));
  const inner = phrase.head.type === 'relative' ? phrase.head.clause : relative?.clause;
  const verb = inner && getVerb(inner);
  const owner = getSubject(clause);
  if (!inner || !verb || getSubject(inner) || listDependents(inner, 'negator').length > 0) return undefined;
  const isActorVoice = verb.entry.voice === 'actor';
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
  const isThing = !isActorVoice || !hasClass(phrase, 'person');
  const indefinite = createNounPhrase({
    type: 'grammatical',
    noun: { rule: isThing ? SOMETHING : SOMEONE, span: NO_SPAN },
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
const undoQuantifierCleft: Rewrite = (clause) => {
  const { predicate } = clause;
  const subject = getSubject(clause);
  if (predicate.type !== 'existential' || !predicate.existential.amount || predicate.phrase || !subject)
    return undefined;
  if (getHeadLexeme(subject) === undefined && subject.head.type !== 'relative') return undefined;
  return { ...clause, predicate: { ...predicate, phrase: subject }, dependents: withoutSubject(clause) };
};

/** "Mabilis siyang tumakbo" describes how: the adjective is an adverb of its complement. */
const readAdjectiveAsManner: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  if (predicate.type !== 'adjective' || !complement) return undefined;
  if (
    !getVerb(complement.clause) &&
    (getSubject(complement.clause) || complement.clause.predicate.type === 'nominal')
  )
    return undefined;
  const [sense] = predicate.lexeme.entry.senses;
  const isSkill =
    isInfinitiveClause(complement.clause) &&
    /^(速い|遅い)$/.test(sense.ja) &&
    listDependents(complement.clause, 'oblique').length === 0 &&
    getSubject(clause) === undefined;
  const isEvaluation =
    (isSkill || EVALUATIVE_ADJECTIVES.has(sense.ja)) &&
    (isInfinitiveClause(complement.clause) ||
      (getSubject(complement.clause) !== undefined && getSubject(clause) !== undefined));
  if (
    isEvaluation ||
    isNegated(complement.clause) ||
    listDependents(complement.clause, 'modal').length > 0 ||
    (getSubject(clause) && getSubject(complement.clause))
  )
    return undefined;
  const dependents = clause.dependents.map((dependent): Dependent =>
    dependent === complement ? { type: 'manner', lexeme: predicate.lexeme } : dependent,
  );
  return mergeClauses(clause, dependents, complement.clause);
};

/** In "Nagsimulang umiyak ang bata", the subject at the end belongs to the first verb. */
const raiseSubject: Rewrite = (clause) => {
  const [complement] = listDependents(clause, 'complement');
  const subject = complement && getSubject(complement.clause);
  if (!complement || !subject || getSubject(clause) || !isInfinitiveClause(complement.clause))
    return undefined;
  const isOuterIntransitive =
    clause.predicate.type === 'adjective' || getVerb(clause)?.entry.voice === 'actor';
  if (!isOuterIntransitive || getVerb(complement.clause)?.entry.voice !== 'actor') return undefined;
  if (clause.predicate.type === 'adjective' && !isAnimate(subject)) return undefined;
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

/** A modal or a negator governs every verb of a series: "Huwag kumain o uminom" forbids both. */
const distributeOperators: Rewrite = (clause) => {
  const [coordinate] = listDependents(clause, 'coordinate');
  if (!coordinate || (coordinate.conjunction !== AND && coordinate.conjunction !== OR)) return undefined;
  const next = coordinate.clause;
  const [verb, nextVerb] = [getVerb(clause), getVerb(next)];
  const hasOwnOperator = next.dependents.some(({ type }) => type === 'modal' || type === 'negator');
  const isParallel =
    verb && nextVerb
      ? isInfinitiveClause(next) || getAspect(verb) === getAspect(nextVerb)
      : clause.predicate.type === next.predicate.type;
  const hasOwnActor =
    (nextVerb?.entry.voice ?? 'actor') === 'actor' &&
    getSubject(next) !== undefined &&
    getSubject(clause) !== undefined;
  if (hasOwnOperator || !isParallel || hasOwnActor) return undefined;
  const modals = listDependents(clause, 'modal');
  const isGoverned =
    isInfinitiveClause(next) && (modals.length > 0 || listDependents(clause, 'request').length > 0);
  const isDenied = isNegated(clause) && coordinate.conjunction === OR;
  if (!isGoverned && !isDenied) return undefined;
  const operators = clause.dependents.filter(
    ({ type }) => type === 'modal' || type === 'negator' || type === 'request',
  );
  // Japanese says a modal once, on the last verb, unless it is negative.
  const repeatsModals = isNegated(clause) || modals.some(({ modal }) => modal.rule.affirmative.isNegative);
  const governedNext: Dependent = {
    ...coordinate,
    conjunction: isDenied ? AND : coordinate.conjunction,
    clause: { ...next, dependents: [...operators, ...next.dependents] },
  };
  return replaceDependent(
    { ...clause, dependents: clause.dependents.filter((each) => repeatsModals || each.type !== 'modal') },
    coordinate,
    governedNext,
  );
};

/** "Nakagat ang bata sa kamay": the person owns the body part, which is the real target. */
const mergeBodyPart: Rewrite = (clause) => {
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

/** "Ilang araw bago dumating?" asks how long it takes: 着くまで何日かかりますか. */
const readAsDuration: Rewrite = (clause) => {
  const { predicate } = clause;
  const limit = listDependents(clause, 'subordinate').find(({ conjunction }) => conjunction === BEFORE);
  const amount =
    predicate.type === 'nominal' &&
    predicate.phrase.head.type === 'amount' &&
    hasClass(predicate.phrase, 'time')
      ? predicate.phrase
      : undefined;
  const isLong = predicate.type === 'adjective' && predicate.lexeme.entry.tl === 'matagal';
  if (!limit || getSubject(clause) || !(amount || isLong)) return undefined;
  const lexeme: Lexeme = { span: NO_SPAN, entry: TAKE_TIME, steps: ['future'], cost: 0 };
  const durations: Dependent[] = amount
    ? [{ type: 'oblique', preposition: SA, phrase: amount }]
    : hasQuestionWord(clause)
      ? []
      : [{ type: 'adverb', adverb: { rule: { ja: '長く=ながく' }, span: NO_SPAN } }];
  const rewritten = replaceDependent(clause, limit, { ...limit, conjunction: UNTIL });
  return {
    ...rewritten,
    predicate: { type: 'verb', lexeme },
    dependents: [...durations, ...rewritten.dependents],
  };
};

/** In "Ayaw gumana ng makina", the modal's own ng phrase follows the verb. */
const findExperiencer: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const ngArguments = listArguments(clause, 'ng');
  const lacksExperiencer =
    listDependents(clause, 'modal').some(({ modal }) => modal.rule === DESIRE || modal.rule === AVERSION) &&
    !ngArguments.some((each) => each.isExperiencer);
  const experiencer = ngArguments.find(
    ({ phrase }) =>
      isAnimate(phrase) || !(verb?.entry.senses[0].isTransitive || verb?.entry.senses[0].particle),
  );
  if (verb?.entry.voice !== 'actor' || !lacksExperiencer || !experiencer || getSubject(clause))
    return undefined;
  return replaceDependent(clause, experiencer, { ...experiencer, isExperiencer: true });
};

/** "Madaling mabasag" is one word in Japanese: 割れやすい. */
const readAdjectiveAsSuffix: Rewrite = (clause) => {
  const { predicate } = clause;
  const [complement] = listDependents(clause, 'complement');
  const verb = complement && getVerb(complement.clause);
  const suffix =
    predicate.type === 'adjective' && ADJECTIVE_SUFFIXES.get(predicate.lexeme.entry.senses[0].ja);
  if (
    !suffix ||
    !verb ||
    !isInfinitiveClause(complement.clause) ||
    (getSubject(clause) && getSubject(complement.clause))
  )
    return undefined;
  if (
    !INVOLUNTARY_VERBS.has(verb.entry.senses[0].ja) &&
    !/^(ma|magka|ma-an)$/.test(verb.entry.affixClass ?? '')
  )
    return undefined;
  const rule: Modal = {
    affirmative: { after: { verbForm: 'continuative' }, suffix, wordClass: 'i-adjective' },
  };
  const dependents = clause.dependents.map((dependent): Dependent =>
    dependent === complement ? { type: 'modal', modal: { rule, span: predicate.lexeme.span } } : dependent,
  );
  return mergeClauses(clause, dependents, complement.clause);
};

/** "Hindi lang A kundi B" affirms both: AだけでなくB. */
const readNotOnly: Rewrite = (clause) => {
  const [coordinate] = listDependents(clause, 'coordinate');
  const [negator] = listDependents(clause, 'negator');
  if (coordinate?.conjunction !== BUT_RATHER || !negator || !clause.enclitics.includes('lang'))
    return undefined;
  const dependents = clause.dependents
    .filter((dependent) => dependent !== negator)
    .map((dependent) => (dependent === coordinate ? { ...coordinate, conjunction: NOT_ONLY } : dependent));
  return { ...clause, dependents, enclitics: clause.enclitics.filter((enclitic) => enclitic !== 'lang') };
};

/** "Maraming bata ang dumating" and "Walang bata ang dumating" count the subject of their relative clause. */
const undoExistentialCleft: Rewrite = (clause) => {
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

/** After mas, a sa phrase is the standard of comparison: mas matanda sa akin. */
const readSaAsStandard: Rewrite = (clause) => {
  const obliques = listDependents(clause, 'oblique');
  if (
    clause.predicate.type !== 'adjective' ||
    !hasComparative(clause) ||
    obliques.some(({ preposition }) => preposition === KAYSA)
  )
    return undefined;
  const subjectClass = getSemanticClass(getSubject(clause));
  const standard = obliques.find(
    ({ preposition, phrase }) =>
      preposition === SA &&
      (phrase.head.type === 'amount' || (subjectClass !== undefined && hasClass(phrase, subjectClass))),
  );
  if (!standard || /^(近い|遠い)$/.test(clause.predicate.lexeme.entry.senses[0].ja)) return undefined;
  return {
    ...clause,
    dependents: clause.dependents.map((each) =>
      each === standard ? { ...standard, preposition: KAYSA } : each,
    ),
  };
};

/** In "dito sa Japan" the noun says where here is, and Japanese needs no pronoun. */
const dropPlacePronoun: Rewrite = (clause) => {
  const places = listDependents(clause, 'oblique').filter(({ preposition }) => preposition === SA);
  const [first, second] = places.filter(
    ({ phrase }) => hasClass(phrase, 'place', 'organization') || phrase.head.type === 'name',
  );
  if (!getPronoun(first?.phrase)?.isPlace || !second) return undefined;
  return { ...clause, dependents: clause.dependents.filter((each) => each !== first) };
};

/** "Okay lang ba kung umalis ako?" asks permission: 帰っても大丈夫ですか. */
const readConditionAsPermission: Rewrite = (clause) => {
  const { predicate } = clause;
  const isAcceptable =
    predicate.type === 'modal'
      ? predicate.modal.rule.request !== undefined
      : predicate.type === 'adjective' && predicate.lexeme.entry.senses[0].ja === '大丈夫';
  const condition = clause.dependents.find(
    (each) =>
      each.type === 'complement' ||
      (each.type === 'subordinate' && each.conjunction === IF && !each.isFronted),
  );
  if (!isAcceptable || !condition || !('clause' in condition)) return undefined;
  const concession: Dependent = {
    type: 'subordinate',
    conjunction: { ...EVEN_IF, suffix: 'も', takesInfinitive: true },
    clause: condition.clause,
  };
  return { ...clause, dependents: clause.dependents.map((each) => (each === condition ? concession : each)) };
};

const REWRITES = [
  undoExistentialCleft,
  readSaAsStandard,
  dropPlacePronoun,
  readConditionAsPermission,
  readNotOnly,
  readAdjectiveAsSuffix,
  undoCleft,
  undoQuantifierCleft,
  undoExistentialRelative,
  readAdjectiveAsManner,
  raiseSubject,
  distributeOperators,
  mergeBodyPart,
  readAsDuration,
  findExperiencer,
];

export function rewriteClause(clause: Clause): Clause {
  return REWRITES.reduce((current, rewrite) => rewrite(current) ?? current, clause);
}
