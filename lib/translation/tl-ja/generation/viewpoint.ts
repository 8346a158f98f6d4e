// The auxiliaries with which Japanese says how an event concerns the speaker.
import { getAspect, getPronoun, hasGoverningModal, listDependents } from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { hasPreposition, isNonVolitional } from '../clause-queries';
import { PARA, SA } from '../grammar/prepositions';
import {
  CAUSATIVE_ENDING,
  HARMFUL_VERBS,
  HELPFUL_VERBS,
  INQUIRING_VERBS,
  MISHAP_VERBS,
} from '../grammar/viewpoint-verbs';
import type { LexiconSense } from '../lexicon/store';
import { isIndirectQuestion } from './indirect-questions';
import { attach, inflect, makeInflectable, type Inflectable } from './phrase';
import type { VerbUse } from './verb-senses';

interface ViewpointRule {
  applies: (use: VerbUse, japaneseVerb: string) => boolean;
  suffix: string;
  wordClass: LexiconSense['wordClass'];
}

/** A denied causative withholds permission: 外出させてくれません. */
export function isRefusal(clause: Clause, japaneseVerb: string): boolean {
  return isNegated(clause) && CAUSATIVE_ENDING.test(japaneseVerb);
}

function isFavour({ clause, verb, roles, tense, context }: VerbUse, japaneseVerb: string): boolean {
  const recipients = listDependents(clause, 'oblique')
    .filter(({ preposition }) => preposition === SA || preposition === PARA)
    .map(({ phrase }) => phrase);
  // "Tatawagan mo ba ako?" asks for a favour, whatever the verb.
  const isAsked =
    context.isQuestion &&
    (getAspect(verb) === 'future' || (isNegated(clause) && !isNonVolitional(verb))) &&
    getPronoun(roles.actor)?.person === 2;
  const isHelpful =
    HELPFUL_VERBS.has(japaneseVerb) ||
    isRefusal(clause, japaneseVerb) ||
    verb.entry.voice === 'beneficiary' ||
    (isAsked && !HARMFUL_VERBS.has(japaneseVerb));
  return (
    isHelpful &&
    !japaneseVerb.endsWith('くれる') &&
    [roles.undergoer, ...recipients].some((phrase) => getPronoun(phrase)?.person === 1) &&
    (roles.actor !== undefined || (roles.isActorVoice && context.antecedent !== undefined)) &&
    getPronoun(roles.actor)?.person !== 1 &&
    tense.isFinite &&
    !hasGoverningModal(clause)
  );
}

function isNews({ clause, tense, context }: VerbUse): boolean {
  return tense.time === 'past' && context.level === 'main' && !context.isFormal && !isNegated(clause);
}

/** The na- and ma- forms say that it was not intended. */
function isMishap(use: VerbUse, japaneseVerb: string): boolean {
  const isUnintended =
    use.verb.steps.includes('ability') || /^ma($|-|i)/.test(use.verb.entry.affixClass ?? '');
  return isNews(use) && !use.context.isQuestion && isUnintended && MISHAP_VERBS.has(japaneseVerb);
}

/** With no destination named, somebody else returns to where the speaker is. */
function isArrival(use: VerbUse, japaneseVerb: string): boolean {
  const hasDestination = hasPreposition(use.clause, SA);
  return japaneseVerb === '戻る' && !hasDestination && getPronoun(use.roles.actor)?.person !== 1;
}

/** What is done to find something out is a try: 聞いてみます, 見てみましょう. */
function isInquiry({ clause, verb, roles, tense, context }: VerbUse, japaneseVerb: string): boolean {
  const isOwnPlan =
    getPronoun(roles.actor)?.person === 1 && (getAspect(verb) === 'future' || tense.mood === 'invitation');
  const hasQuestion = listDependents(clause, 'subordinate').some((each) => isIndirectQuestion(each, clause));
  return (
    isOwnPlan && hasQuestion && INQUIRING_VERBS.has(japaneseVerb) && !isNegated(clause) && !context.isQuestion
  );
}

/** The first rule that applies wins. */
const VIEWPOINT_RULES: readonly ViewpointRule[] = [
  { applies: isFavour, suffix: 'くれる', wordClass: 'ichidan' },
  { applies: isMishap, suffix: 'しまう', wordClass: 'godan' },
  { applies: isInquiry, suffix: 'みる', wordClass: 'ichidan' },
  { applies: isArrival, suffix: 'くる', wordClass: 'kuru' },
];

export function applyViewpoint(predicate: Inflectable, use: VerbUse, japaneseVerb: string): Inflectable {
  const rule = VIEWPOINT_RULES.find(({ applies }) => applies(use, japaneseVerb));
  return rule && !use.tense.isExperience
    ? makeInflectable(attach(inflect(predicate, 'te'), rule.suffix), rule.wordClass)
    : predicate;
}
