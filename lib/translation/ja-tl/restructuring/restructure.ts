import type { Phrase } from '../tree';
import { restructureAddressee } from './addressee';
import { markPersonalCleft, restructureCleft } from './cleft';
import {
  distributeNegation,
  moveAuxiliaryToFirstClause,
  moveTopicToFirstClause,
  restructureCorrection,
  separateNegativeOrder,
  subordinateCircumstance,
  subordinateSequenceOfQuestion,
} from './coordination';
import { restructureElapsedTime } from './elapsed-time';
import { restructureInvitation, restructureOffer } from './invitation';
import { restructureOpinion } from './opinion';
import { reinterpretCausativeRequest, reinterpretPassive } from './passive-forms';
import { restructureRange } from './range';

/** Each returns the clause in the shape that Tagalog gives it, or null when it does not apply. */
const RESTRUCTURINGS = [
  restructureOpinion,
  restructureCleft,
  markPersonalCleft,
  restructureElapsedTime,
  reinterpretPassive,
  reinterpretCausativeRequest,
  restructureInvitation,
  restructureOffer,
  restructureAddressee,
  restructureRange,
  restructureCorrection,
  moveAuxiliaryToFirstClause,
  subordinateSequenceOfQuestion,
  distributeNegation,
  subordinateCircumstance,
  separateNegativeOrder,
  moveTopicToFirstClause,
];

/** Reshapes the constructions in the tree of `phrase` that Tagalog builds differently, from the root down. */
export function restructureTree(phrase: Phrase): Phrase {
  const reshaped = phrase.predicate
    ? RESTRUCTURINGS.reduce((current, restructure) => restructure(current) ?? current, phrase)
    : phrase;
  return { ...reshaped, dependents: reshaped.dependents.map(restructureTree) };
}
