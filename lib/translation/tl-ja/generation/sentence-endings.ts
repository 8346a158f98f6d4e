// What a main clause adds to its predicate for the listener: のです, でしょう, か and ね.
import {
  getAspect,
  getPronoun,
  getVerb,
  hasClass,
  hasQuestionWord,
  isQuestionPhrase,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, NounPhrase } from '../analysis/tree';
import {
  asksClockTime,
  getActorCase,
  getActorPronoun,
  getPredicateWord,
  hasDependent,
  hasModal,
  isExclamation,
  isNonVolitional,
} from '../clause-queries';
import type { Auxiliary } from '../grammar/auxiliaries';
import { AVERSION } from '../grammar/modals';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
import { rewriteClause } from '../restructuring';
import type { JapaneseClause } from './context';
import { addAuxiliary } from './endings';
import { hasHabitualAdverb } from './habits';

interface SentenceEnding {
  applies: (clause: Clause, isQuestion: boolean) => boolean;
  end: (translation: JapaneseClause) => JapaneseClause;
}

const SPOKEN_EXPLANATION: Auxiliary = {
  after: { clauseForm: 'explanatory' },
  suffix: ' ん',
  wordClass: 'noun',
};
const EXPLANATION: Auxiliary = { ...SPOKEN_EXPLANATION, suffix: ' の' };

function hasAdverb(clause: Clause, spelling: RegExp): boolean {
  return clause.dependents.some(
    (each) =>
      (each.type === 'adverb' && spelling.test(each.adverb.span.key)) ||
      (each.type === 'manner' && spelling.test(each.lexeme.span.key)),
  );
}

function isPlainFuture(clause: Clause): boolean {
  const verb = getVerb(clause);
  return verb !== undefined && getAspect(verb) === 'future' && !hasDependent(clause, 'modal');
}

/** "Saan tayo kakain?" asks what the two of them shall do. */
function asksForProposal(clause: Clause, isQuestion: boolean): boolean {
  const verb = getVerb(clause);
  const actorCase = getActorCase(verb);
  return (
    isQuestion &&
    isPlainFuture(clause) &&
    !isNegated(clause) &&
    /^(um|mag|in|i)$/.test(verb?.entry.affixClass ?? '') &&
    !INVOLUNTARY_VERBS.has(verb?.entry.senses[0].ja ?? '') &&
    !hasAdverb(clause, /^bakit$/) &&
    listDependents(clause, 'argument').some(
      (each) => each.case === actorCase && getPronoun(each.phrase)?.isInclusive,
    )
  );
}

/** The speaker is sure of, or foresees, what somebody or something else will do. */
function isPrediction(clause: Clause, isQuestion: boolean): boolean {
  const hasSpeaker = listDependents(clause, 'argument').some(
    ({ phrase }) => getPronoun(phrase)?.person === 1,
  );
  const isOpen = getVerb(clause) === undefined || isPlainFuture(clause);
  return !isQuestion && !hasSpeaker && isOpen && hasAdverb(clause, /^(tiyak|sigurado)/);
}

/** The listener cannot agree about somebody else's affairs, or about a symptom. */
function isPrivateMatter(phrase: NounPhrase): boolean {
  const people = [phrase, ...listModifiers(phrase, 'possessor').map((owner) => owner.phrase)];
  return people.some((each) => (getPronoun(each)?.person ?? 2) !== 2) || hasClass(phrase, 'illness', 'body');
}

/** "Ang ganda naman!" invites the listener to agree. */
function isAdmiration(clause: Clause, isQuestion: boolean): boolean {
  const { predicate, enclitics } = clause;
  if (isQuestion || predicate.type !== 'adjective' || !predicate.lexeme.steps.includes('intensive'))
    return false;
  const [subject] = listDependents(clause, 'argument').map(({ phrase }) => phrase);
  const isShared = subject !== undefined && !isPrivateMatter(subject);
  return enclitics.includes('naman') || (isShared && isExclamation(clause));
}

/** A question that takes the event for granted, and asks why, where, when or how, ends in のですか. */
function asksForExplanation(clause: Clause, isQuestion: boolean): boolean {
  const verb = getVerb(clause);
  const isGranted =
    verb !== undefined &&
    !hasHabitualAdverb(clause) &&
    ['completed', 'unmarked', 'ongoing'].includes(getAspect(verb));
  const asksCircumstance =
    (hasAdverb(clause, /^paano$/) ||
      listDependents(clause, 'oblique').some(
        ({ phrase }) => isQuestionPhrase(phrase) && !asksClockTime(phrase),
      )) &&
    isGranted &&
    !clause.enclitics.includes('na') &&
    !hasDependent(clause, 'modal');
  return (
    isQuestion &&
    (hasAdverb(clause, /^(bakit|ba't)$/) || (asksCircumstance && !clause.enclitics.includes('po')))
  );
}

/** ませんか would invite, where "Hindi ka ba kumakain?" and "Ayaw mo ba?" ask with surprise. */
function asksToConfirmDenial(clause: Clause, isQuestion: boolean): boolean {
  const verb = getVerb(clause);
  if (!isQuestion || hasQuestionWord(clause) || clause.enclitics.includes('po')) return false;
  if (hasModal(clause, AVERSION)) return true;
  const isDeliberate = verb !== undefined && !isNonVolitional(verb) && verb.entry.affixClass !== 'ma';
  const isOpinion = /^(思う|考える)$/.test(getPredicateWord(clause));
  return (
    isDeliberate &&
    !isOpinion &&
    isNegated(clause) &&
    !hasDependent(clause, 'modal') &&
    !getActorPronoun(clause)?.isInclusive
  );
}

/** The first ending that applies wins. */
const SENTENCE_ENDINGS: readonly SentenceEnding[] = [
  {
    applies: (clause, isQuestion) => isQuestion && clause.enclitics.includes('kaya'),
    end: (translation) => ({ ...addAuxiliary(translation, EXPLANATION), mood: 'conjecture' }),
  },
  { applies: isPrediction, end: (translation) => ({ ...translation, mood: 'conjecture' }) },
  { applies: asksForProposal, end: (translation) => ({ ...translation, mood: 'invitation' }) },
  {
    applies: (clause, isQuestion) =>
      asksForExplanation(clause, isQuestion) || asksToConfirmDenial(clause, isQuestion),
    end: (translation) => addAuxiliary(translation, EXPLANATION),
  },
  {
    applies: (clause, isQuestion) => !isQuestion && clause.enclitics.includes('pala'),
    end: (translation) => ({ ...addAuxiliary(translation, SPOKEN_EXPLANATION), finalParticle: 'ね' }),
  },
  { applies: isAdmiration, end: (translation) => ({ ...translation, finalParticle: 'ね' }) },
  {
    applies: (clause, isQuestion) => !isQuestion && clause.enclitics.includes('kasi'),
    end: (translation) => addAuxiliary(translation, SPOKEN_EXPLANATION),
  },
];

export function applySentenceEnding(
  translation: JapaneseClause,
  originalClause: Clause,
  isQuestion: boolean,
): JapaneseClause {
  if (translation.mood !== 'statement' || translation.finalParticle) return translation;
  const clause = rewriteClause(originalClause);
  // The sentence ends with the last coordinated clause.
  const [coordinate] = listDependents(clause, 'coordinate');
  if (coordinate) return applySentenceEnding(translation, coordinate.clause, isQuestion);
  return SENTENCE_ENDINGS.find(({ applies }) => applies(clause, isQuestion))?.end(translation) ?? translation;
}
