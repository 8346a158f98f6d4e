// Puts a clause together in Japanese order: linked clauses, subject, time, place, objects, adverbs, predicate.
import {
  getHeadLexeme,
  getPronoun,
  getSubject,
  hasClass,
  isAnimate,
  isGerund,
  isQuestionPhrase,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Clause, Dependent, LinkedClause, NounPhrase } from '../analysis/tree';
import {
  AND,
  EVEN_IF,
  IN_ORDER_TO,
  ON_DOING,
  OR,
  RESULT,
  WHEN,
  type Conjunction,
} from '../grammar/conjunctions';
import { BODY_PART, KAYSA, SA } from '../grammar/prepositions';
import { LISTENER } from '../grammar/pronouns';
import { createAdjectiveFrame } from './adjective-frame';
import { getAspectualAdverb, isAdditive, translateAdverb } from './adverbs';
import { isIndirectQuestion, translateIndirectQuestion } from './complements';
import { getObliqueConstituent, translateConstituent } from './constituents';
import {
  createInnerContext,
  type Constituent,
  type Context,
  type Frame,
  type JapaneseClause,
} from './context';
import { applyEnding, endClause } from './endings';
import { createExistentialFrame } from './existential-frame';
import { applyModality, createModalFrame } from './modality';
import { isPartialNegation } from './negation';
import { createNominalFrame, createObliqueFrame } from './nominal-frame';
import { createGerundClause } from './noun-phrase';
import { deriveVerb, EMPTY_PHRASE, join, type Phrase } from './phrase';
import { rewriteClause } from './rewrites';
import { hasGoverningModal } from './tense';
import { createVerbFrame } from './verb-frame';

/** A topic of this many characters is followed by a comma. */
const LONG_TOPIC_LENGTH = 6;

function createFrame(clause: Clause, context: Context): Frame {
  const { predicate } = clause;
  switch (predicate.type) {
    case 'verb':
      return createVerbFrame(clause, predicate.lexeme, context);
    case 'adjective':
      return createAdjectiveFrame(clause, predicate.lexeme, context);
    case 'nominal':
      return createNominalFrame(clause, predicate.phrase, context);
    case 'oblique':
      return createObliqueFrame(clause, predicate, context);
    case 'existential':
      return createExistentialFrame(clause, predicate.existential, predicate.phrase, context);
    case 'modal':
      return createModalFrame(clause, predicate.modal, context);
  }
}

function isSubjectOmitted(subject: NounPhrase, clause: Clause, frame: Frame, context: Context): boolean {
  const pronoun = getPronoun(subject);
  if (!pronoun || subject.isFocused || subject.modifiers.length > 0 || subject.enclitics?.length)
    return false;
  if ((frame.mood ?? 'statement') !== 'statement')
    return pronoun.person !== undefined && pronoun.person !== 3;
  if (pronoun === context.topic || (pronoun.person === 3 && context.hasNounTopic)) return true;
  const isUnderstood = frame.omitsSubject || hasGoverningModal(clause) || context.isQuestion;
  if (pronoun.person === 2)
    return (
      (isUnderstood &&
        (context.isRespectful ||
          !context.isQuestion ||
          hasGoverningModal(clause) ||
          frame.omitsSubject === true ||
          clause.predicate.type === 'verb')) ||
      context.isFormal ||
      context.level === 'subordinate'
    );
  const isUncontested =
    context.level === 'subordinate' && context.isPunctual && !context.topic && !context.hasNounTopic;
  return pronoun.person === 1 && (context.level === 'main' ? isUnderstood === true : isUncontested === true);
}

function translateSubject(clause: Clause, frame: Frame, isNegated: boolean, context: Context): Phrase {
  if (!frame.subject) return EMPTY_PHRASE;
  const isAlso =
    clause.enclitics.includes('rin') &&
    !clause.enclitics.includes('pa') &&
    !clause.enclitics.includes('na') &&
    !isAdditive(clause, context);
  const phrase = isAlso ? { ...frame.subject, enclitics: ['rin'] } : frame.subject;
  if (isSubjectOmitted(phrase, clause, frame, context)) return EMPTY_PHRASE;
  const isFronted = listArguments(clause, 'ang')[0]?.isTopic;
  const isTopic =
    context.level === 'main' &&
    !phrase.isFocused &&
    !isQuestionPhrase(phrase) &&
    !(isFronted && isPartialNegation(clause)) &&
    (isFronted || !frame.isPresentational);
  const subject = translateConstituent({ phrase, particle: isTopic ? 'は' : 'が' }, isNegated, context);
  return join(subject, isTopic && context.isFormal && subject.text.length >= LONG_TOPIC_LENGTH ? '、' : '');
}

/** Translates a clause with the ending that its conjunction gives it. */
export function translateSubordinateClause({ conjunction, clause }: LinkedClause, context: Context): Phrase {
  const innerContext = createInnerContext(context, {
    isInfinitive: conjunction.takesInfinitive,
    isPunctual: conjunction.isPunctual,
  });
  return endLinkedClause(context.translateClause(clause, innerContext), conjunction, context);
}

function endLinkedClause(clause: JapaneseClause, conjunction: Conjunction, context: Context): Phrase {
  const isPossibility =
    /(できる|られる|分かる|見える|くなる)$/.test(clause.predicate.text) && conjunction === IN_ORDER_TO;
  const ending =
    ((clause.isNegated || isPossibility) && conjunction.negative) ||
    (context.isFormal && conjunction.formal) ||
    conjunction;
  // A request ends its sentence, since only "and" can continue one.
  if (
    clause.mood !== 'statement' &&
    ((ending.form !== 'te' && ending.form !== 'continuative' && ending.form !== 'bare') || clause.isNegated)
  ) {
    return join(endClause(clause, 'polite'), '。');
  }
  // "Even if tired" is the state 疲れていても.
  const isState = conjunction === EVEN_IF && clause.predicate.wordClass === 'past-verb';
  return applyEnding(
    isState ? { ...clause, predicate: deriveVerb(clause.predicate, 'progressive') } : clause,
    ending,
  );
}

/** A gerund with no marker says when: pagdating ko sa bahay. */
function listTemporalGerunds(clause: Clause): LinkedClause[] {
  return listArguments(clause, 'bare').flatMap(({ phrase }) => {
    const lexeme = getHeadLexeme(phrase);
    return lexeme && isGerund(phrase)
      ? [{ type: 'subordinate', conjunction: ON_DOING, clause: createGerundClause(phrase, lexeme) }]
      : [];
  });
}

function isRedundant({ phrase, particle }: Constituent, frame: Frame): boolean {
  const person = getPronoun(phrase)?.person;
  const isSpeakerAddressed =
    person === 1 &&
    (frame.mood === 'request' || frame.predicate.text === 'くれる') &&
    (particle === 'に' || /(手伝う|助ける|待つ)$/.test(frame.predicate.text));
  return (
    phrase.modifiers.length === 0 && isSpeakerAddressed && getPronoun(phrase)?.ja.startsWith('私=') === true
  );
}

/** Returns a dependent that the predicate's frame has no place for: a complement of a noun, or a quotation. */
function translateLooseDependent(dependent: Dependent, clause: Clause, context: Context): Phrase {
  if (dependent.type === 'quotation')
    return join('「', context.translateUtterance(dependent.utterance, context), '」 と');
  if (dependent.type === 'subordinate' && isIndirectQuestion(dependent, clause))
    return translateIndirectQuestion(dependent.clause, context);
  const isUnclaimed =
    dependent.type === 'complement' &&
    clause.predicate.type !== 'verb' &&
    clause.predicate.type !== 'adjective';
  if (!isUnclaimed) return EMPTY_PHRASE;
  return join(
    endClause(
      context.translateClause(dependent.clause, createInnerContext(context, { isInfinitive: true })),
      'explanatory',
    ),
    'の は',
  );
}

function hasNounTopic({ subject }: Frame, context: Context): boolean {
  if (!subject || getPronoun(subject)) return context.hasNounTopic ?? false;
  return isAnimate(subject) || hasClass(subject, 'organization') || subject.isPlural === true;
}

function translateBody(clause: Clause, frame: Frame, isNegated: boolean, outerContext: Context): Phrase {
  const topic = getPronoun(frame.subject)?.person
    ? getPronoun(frame.subject)
    : frame.mood === 'request'
      ? LISTENER
      : outerContext.topic;
  const context = { ...outerContext, topic, hasNounTopic: hasNounTopic(frame, outerContext) };
  const subordinates = [
    ...listDependents(clause, 'subordinate').filter(
      (subordinate) => !isIndirectQuestion(subordinate, clause),
    ),
    ...listTemporalGerunds(clause),
  ];
  const leadingClauses = join(
    ...subordinates.map((subordinate) => translateSubordinateClause(subordinate, context)),
  );
  const subject = translateSubject(clause, frame, isNegated, outerContext);
  const [topicIndex, subordinateIndex] = [
    (each: Dependent) => each.type === 'argument' && each.isTopic,
    (each: Dependent) => each.type === 'subordinate',
  ].map((test) => clause.dependents.findIndex(test));
  const sharesSubject = ({ conjunction, clause: inner }: LinkedClause): boolean =>
    listDependents(inner, 'argument').some(
      ({ phrase }) => topic !== undefined && getPronoun(phrase) === topic,
    ) ||
    (conjunction.takesInfinitive === true && conjunction !== WHEN && !getSubject(inner));
  const hasOwnSubject =
    !subordinates.every(
      (each) =>
        sharesSubject(each) || (context.hasNounTopic && getPronoun(getSubject(each.clause))?.person === 3),
    ) && !(topicIndex !== -1 && (topicIndex ?? 0) < (subordinateIndex ?? 0) && context.isFormal);
  const firstSaPhrase = frame.obliques.find(
    ({ preposition, phrase }) => preposition === SA && !hasClass(phrase, 'time'),
  );
  const obliques = frame.obliques.map((oblique) => ({
    oblique,
    constituent: getObliqueConstituent(oblique, frame.governor, oblique === firstSaPhrase),
  }));
  const translate = (constituents: readonly Constituent[]): Phrase =>
    join(
      ...constituents
        .filter((constituent) => !isRedundant(constituent, frame))
        .map((constituent) => translateConstituent(constituent, isNegated, context)),
    );
  const translateObliques = (isSelected: (each: (typeof obliques)[number]) => boolean): Phrase =>
    translate(obliques.filter(isSelected).map(({ constituent }) => constituent));
  const isTime = ({ oblique }: (typeof obliques)[number]): boolean =>
    hasClass(oblique.phrase, 'time') && oblique.preposition !== KAYSA;
  const isSource = ({ constituent }: (typeof obliques)[number]): boolean =>
    constituent.particle.endsWith('、');
  const isDegree = (dependent: Dependent): boolean =>
    dependent.type === 'manner' || (dependent.type === 'adverb' && dependent.adverb.rule.isDegree === true);
  const translateAdverbs = (dependents: readonly Dependent[]): Phrase =>
    join(...dependents.map((dependent) => translateAdverb(dependent, clause, isNegated, context)));
  return join(
    translateObliques(isSource),
    hasOwnSubject ? join(leadingClauses, subject) : join(subject, leadingClauses),
    ...listDependents(clause, 'modal').map(({ modal }) => modal.rule.adverb),
    translateObliques((each) => isTime(each) && !isSource(each)),
    clause.enclitics.includes('talaga') ? '本当に=ほんとうに' : '',
    getAspectualAdverb(clause, frame, isNegated, context),
    translateAdverbs(clause.dependents.filter((dependent) => !isDegree(dependent))),
    translateObliques((each) => !isTime(each) && !isSource(each) && each.oblique.preposition !== BODY_PART),
    translate(frame.complements),
    translateObliques((each) => each.oblique.preposition === BODY_PART),
    ...clause.dependents.map((dependent) => translateLooseDependent(dependent, clause, context)),
    ...listDependents(clause, 'aside').map(({ utterance }) =>
      join('（', context.translateUtterance(utterance, context), '）'),
    ),
    listDependents(clause, 'complement').length > 0
      ? join(frame.preverbal, translateAdverbs(clause.dependents.filter(isDegree)))
      : join(translateAdverbs(clause.dependents.filter(isDegree)), frame.preverbal),
  );
}

export function translateClause(originalClause: Clause, context: Context): JapaneseClause {
  const clause = rewriteClause(originalClause);
  const [coordinate] = listDependents(clause, 'coordinate');
  const isSeries = coordinate?.conjunction === AND || coordinate?.conjunction === OR;
  const ownContext = coordinate
    ? {
        ...context,
        isQuestion: context.isQuestion && isSeries,
        isInfinitive:
          context.isInfinitive ||
          (isSeries && hasGoverningModal(coordinate.clause) && hasGoverningModal(originalClause)),
      }
    : context;
  const frame = createFrame(clause, ownContext);
  const base = {
    body: EMPTY_PHRASE,
    predicate: frame.predicate,
    isNegated: frame.isNegated ?? false,
    isPast: frame.isPast ?? false,
    mood: frame.mood ?? 'statement',
  };
  const isNegated = base.isNegated || listDependents(clause, 'negator').length > 0;
  const result = {
    ...applyModality(base, clause, frame, ownContext),
    body: translateBody(clause, frame, isNegated, ownContext),
  };
  if (!coordinate) return result;
  const topic = getPronoun(frame.subject)?.person ? getPronoun(frame.subject) : context.topic;
  const next = translateClause(coordinate.clause, {
    ...context,
    topic,
    hasNounTopic: hasNounTopic(frame, context),
    precedingFrame: frame,
    continuesSeries: isSeries,
  });
  // "Kumanan ka at makikita mo" promises a result: 右に曲がると、見えます.
  const isPromise =
    result.mood === 'request' &&
    next.mood === 'statement' &&
    coordinate.conjunction === AND &&
    !result.isNegated &&
    !hasGoverningModal(coordinate.clause);
  const link = isPromise
    ? getPronoun(frame.subject) ===
      getPronoun(getSubject(coordinate.clause) ?? listArguments(coordinate.clause, 'ng')[0]?.phrase)
      ? applyEnding(result, RESULT)
      : join(endClause(result, 'polite'), '。')
    : endLinkedClause(result, coordinate.conjunction, context);
  return { ...next, body: join(link, next.body) };
}
