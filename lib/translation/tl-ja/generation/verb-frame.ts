import {
  getPerson,
  getPronoun,
  getVerb,
  hasClass,
  isAnimate,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated, isPartialNegation } from '../analysis/negation';
import type { Clause, NounPhrase } from '../analysis/tree';
import { hasDependent, hasFrontedSubject, isOverByNow } from '../clause-queries';
import { RESULT, SUBORDINATORS } from '../grammar/conjunctions';
import { EVERYONE, EVERYTHING } from '../grammar/nouns';
import type { Notation } from '../grammar/table';
import { SELF_REPORTING_VERBS } from '../grammar/verb-complements';
import { CHANGE_VERBS, DELIBERATE_MA_VERBS, HUMAN_EVENT_VERBS, INVOLUNTARY_VERBS } from '../grammar/verbs';
import type { LexiconSense } from '../lexicon/store';
import { applyAspect, expressesAbility } from './aspect';
import { applyCollocation } from './collocations';
import { completeVerb } from './complements';
import type { Context, Frame } from './context';
import { applyContinuation, applyExcess } from './degree';
import { makePassive, needsPassive } from './passive';
import { deriveVerb, join, translateInStyle } from './phrase';
import { isAmountOfChange, isInstrument, listComplements } from './role-particles';
import { assignRoles } from './roles';
import { adoptTopic } from './subject';
import { getVerbTense } from './tense';
import { selectVerbSense, type VerbUse } from './verb-senses';
import { applyViewpoint } from './viewpoint';

/** lahat is "everyone" when it does something. */
function readAsPeople(subject: NounPhrase | undefined, sense: LexiconSense): NounPhrase | undefined {
  const head = subject?.head;
  if (
    !subject ||
    head?.type !== 'grammatical' ||
    head.noun.rule !== EVERYTHING ||
    (INVOLUNTARY_VERBS.has(sense.ja) && !HUMAN_EVENT_VERBS.has(sense.ja))
  )
    return subject;
  return { ...subject, head: { ...head, noun: { ...head.noun, rule: EVERYONE } } };
}

/** Whether the subject can choose to do it, so that puwede is "can" rather than "might". */
function isVolitional({ verb, roles, tense }: VerbUse, sense: LexiconSense): boolean {
  const { affixClass } = verb.entry;
  const isAccident =
    affixClass === 'magka' ||
    (affixClass === 'ma' && roles.isActorVoice && !DELIBERATE_MA_VERBS.has(verb.entry.tl));
  const hasAgent =
    !roles.isActorVoice ||
    !roles.actor ||
    isAnimate(roles.actor) ||
    hasClass(roles.actor, 'organization', 'unit');
  return hasAgent && !isAccident && tense.time !== 'past' && !INVOLUNTARY_VERBS.has(sense.ja);
}

/** What follows from a condition or a recurring time is news each time: 雨が降るたびに、膝が痛みます. */
function isConsequence(clause: Clause): boolean {
  const isPlain =
    !hasDependent(clause, 'modal') && !hasFrontedSubject(clause) && getVerb(clause)?.entry.voice === 'actor';
  return (
    isPlain &&
    listDependents(clause, 'subordinate').some(
      ({ conjunction }) =>
        conjunction.suffix === RESULT.suffix || conjunction === SUBORDINATORS.get('tuwing'),
    )
  );
}

/** Whether the clause announces that something happened to a thing, which then takes が. */
function isAnnouncement(
  { clause, roles, tense, context }: VerbUse,
  subject: NounPhrase | undefined,
  sense: LexiconSense,
): boolean {
  const hasDuration = listDependents(clause, 'oblique').some(({ phrase }) => phrase.head.type === 'amount');
  const changesInNumber = subject?.isPlural === true && CHANGE_VERBS.has(sense.ja);
  return (
    (!isAnimate(subject) || changesInNumber) &&
    !hasDuration &&
    !isOverByNow(clause) &&
    !getPronoun(subject) &&
    !(subject && listModifiers(subject, 'demonstrative').length > 0) &&
    !(tense.time === 'progressive' && !roles.isActorVoice) &&
    !isNegated(clause) &&
    !context.isQuestion &&
    (tense.time !== 'nonPast' || isConsequence(clause))
  );
}

/** "Iyak nang iyak" goes on and on, and "miss na miss" is intense. */
function getRepetitionAdverb({ span }: Lexeme): Notation {
  if (!span.isRepeated) return '';
  return / n(an)?g /.test(span.text) ? 'ずっと' : 'とても';
}

/** In what somebody says or promises, siya is usually that person, and goes unsaid. */
function getComplementContext({ clause, roles, context }: VerbUse, sense: LexiconSense): Context {
  const actor = roles.experiencer ?? roles.actor;
  const hasAddressee = [
    roles.undergoer,
    ...listDependents(clause, 'oblique').map(({ phrase }) => phrase),
  ].some((phrase) => isAnimate(phrase) && getPerson(phrase) === 3);
  return SELF_REPORTING_VERBS.has(sense.ja) && !hasAddressee
    ? adoptTopic({ subject: actor }, context)
    : { ...context, topic: getPronoun(actor) ?? context.topic };
}

export function createVerbFrame(originalClause: Clause, originalVerb: Lexeme, context: Context): Frame {
  const { clause, constituent, usesSubject } = applyCollocation(originalClause, originalVerb, context);
  const verb = getVerb(clause) ?? originalVerb;
  const roles = assignRoles(clause, verb);
  const hasCollocatedSubject = usesSubject && roles.isActorVoice;
  const tense = getVerbTense(
    clause,
    verb,
    hasCollocatedSubject ? assignRoles(originalClause, verb) : roles,
    context,
  );
  const use: VerbUse = { clause, verb, roles, tense, context };
  const sense = selectVerbSense(use);
  const hasTheme =
    roles.themes.some((theme) => !isAmountOfChange(theme, sense) && !isInstrument(theme, sense, roles)) ||
    (constituent?.particle === 'を' && !usesSubject);
  const hasObject = hasTheme || roles.undergoer !== undefined || constituent !== undefined;
  const actor = roles.experiencer ?? roles.actor;

  const completion = completeVerb(clause, verb, sense, hasObject, getComplementContext(use, sense));
  const translation = translateInStyle(verb, sense, context.isFormal);
  const base = completion.predicate
    ? { ...completion.predicate, glosses: [...completion.predicate.glosses, ...translation.glosses] }
    : translation;
  const isAbility = expressesAbility(use, sense.ja);
  const isPassive = !isAbility && needsPassive(use, sense);
  const active = isAbility
    ? deriveVerb(base, 'potential')
    : applyViewpoint(applyExcess(base, clause), use, sense.ja);
  const predicate = applyContinuation(isPassive ? makePassive(base, sense, use) : active, clause);

  const complements = listComplements(use, sense, isPassive, hasTheme).map((each) =>
    completion.objectParticle && each.phrase === roles.undergoer
      ? { ...each, particle: completion.objectParticle }
      : each,
  );
  if (constituent) {
    const isTopic =
      usesSubject &&
      !actor &&
      context.level === 'main' &&
      hasFrontedSubject(originalClause) &&
      /^[がを]$/.test(constituent.particle) &&
      !isPartialNegation(originalClause);
    if (isTopic) complements.push({ phrase: constituent.phrase, particle: 'は', isTopic });
    else complements.push(isPassive && usesSubject ? { ...constituent, particle: 'が' } : constituent);
  }
  const subject = isPassive ? roles.undergoer : readAsPeople(actor, sense);
  return {
    ...applyAspect(predicate, isAbility ? 'できる' : sense.ja, clause, verb, tense),
    subject,
    isPresentational: (isPassive || !hasObject) && isAnnouncement(use, subject, sense),
    omitsSubject:
      hasCollocatedSubject ||
      sense.ja === '分かる' ||
      (sense.ja === '思う' && completion.preverbal !== undefined),
    complements,
    obliques: listDependents(clause, 'oblique'),
    preverbal: join(completion.preverbal, getRepetitionAdverb(verb)),
    governor: {
      verb: sense.ja,
      particle: roles.isActorVoice ? sense.particle : (sense.saParticle ?? null),
      hasObject: hasObject || !roles.isActorVoice,
      isTransitive: sense.isTransitive,
    },
    mood: tense.mood,
    isVolitional: !isPassive && !hasCollocatedSubject && isVolitional(use, sense),
    hasOtherActor: roles.experiencer !== undefined,
  };
}
