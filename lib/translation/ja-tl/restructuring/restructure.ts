import type { Phrase } from '../tree';
import { restructureAddressee, restructureChildCondition } from './addressee';
import { restructureAdversative } from './adversative';
import { joinAlternativeQuestions, markAlternatives, reinterpretQuestionAsAlternative } from './alternatives';
import {
  demoteAmountObject,
  markCountedList,
  markTargetDate,
  markTargetValue,
  promoteCountedSubject,
  restructureDelay,
  restructureLeadTime,
} from './amounts';
import { restructureCausalSequence } from './causal-sequence';
import { reinterpretCausativeRequest } from './causative-request';
import { markPersonalCleft, restructureCleft } from './cleft';
import {
  moveAuxiliaryToFirstClause,
  moveTopicToFirstClause,
  restructureCorrection,
  subordinateSequenceOfQuestion,
} from './coordination';
import { restructureCounterfactual } from './counterfactual';
import { reinterpretDirective, restructureDelegation } from './delegation';
import { restructureElapsedTime } from './elapsed-time';
import { dropAnnouncingIndefinite } from './indefinites';
import { restructureInvitation, restructureOffer } from './invitation';
import { markExtremeCase, markUnreachedAmount } from './minimum';
import { moveExceptionBeforeList, restructureException, restructureRarity } from './negation';
import {
  distributeNegation,
  moveNegativeOrderToFirstClause,
  separateNegativeOrder,
  subordinateCircumstance,
} from './negation-scope';
import { restructureHearsay, restructureOpinion } from './opinion';
import { markCoercer, markPassiveBeneficiary, reinterpretPassive } from './passive-forms';
import { raiseAddressee } from './raised-addressee';
import { raiseSubject } from './raised-subject';
import { restructureRange } from './range';
import { restructureReportedWish } from './reported-wish';

/** Each returns the clause in the shape that Tagalog gives it, or null when it does not apply. */
const CLAUSE_RESTRUCTURINGS = [
  restructureOpinion,
  restructureHearsay,
  raiseSubject,
  joinAlternativeQuestions,
  reinterpretQuestionAsAlternative,
  restructureCleft,
  markPersonalCleft,
  restructureElapsedTime,
  raiseAddressee,
  restructureReportedWish,
  restructureDelegation,
  reinterpretDirective,
  restructureAdversative,
  markPassiveBeneficiary,
  markCoercer,
  reinterpretPassive,
  reinterpretCausativeRequest,
  restructureInvitation,
  restructureOffer,
  restructureAddressee,
  restructureChildCondition,
  restructureCounterfactual,
  restructureRarity,
  restructureException,
  markUnreachedAmount,
  demoteAmountObject,
  markTargetDate,
  markTargetValue,
  promoteCountedSubject,
  restructureCorrection,
  moveAuxiliaryToFirstClause,
  subordinateSequenceOfQuestion,
  distributeNegation,
  markAlternatives,
  subordinateCircumstance,
  moveNegativeOrderToFirstClause,
  separateNegativeOrder,
  restructureCausalSequence,
  moveTopicToFirstClause,
];

/** These apply to a noun whether or not it is a predicate. */
const NOUN_RESTRUCTURINGS = [
  restructureRange,
  markCountedList,
  moveExceptionBeforeList,
  markExtremeCase,
  restructureLeadTime,
  restructureDelay,
  dropAnnouncingIndefinite,
];

/** Reshapes the constructions in the tree of `phrase` that Tagalog builds differently, from the root down. */
export function restructureTree(phrase: Phrase): Phrase {
  const restructurings = phrase.predicate
    ? [...CLAUSE_RESTRUCTURINGS, ...NOUN_RESTRUCTURINGS]
    : NOUN_RESTRUCTURINGS;
  const reshaped = restructurings.reduce((current, restructure) => restructure(current) ?? current, phrase);
  return { ...reshaped, dependents: reshaped.dependents.map(restructureTree) };
}
