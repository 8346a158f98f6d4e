// Restructures Tagalog constructions that Japanese builds differently.
import type { Clause } from '../analysis/tree';
import {
  readAdjectiveAsManner,
  readAdjectiveAsSuffix,
  readAsDuration,
  readConditionAsPermission,
  readSaAsStandard,
} from './adjectives';
import {
  dropPlacePronoun,
  findExperiencer,
  makeDateTheSubject,
  mergeBodyPart,
  raiseSubject,
  readNgayonAsToday,
  selectNationalitySense,
} from './arguments';
import {
  refocusPronoun,
  undoCleft,
  undoExistentialCleft,
  undoExistentialRelative,
  undoExistentialState,
  undoQuantifierCleft,
} from './clefts';
import { distributeOperators, listAvoidedActions, readNotOnly } from './coordination';
import { readAsAccident, selectDurationSense } from './verbs';

/** Applied in this order, each to the result of the one before. */
const REWRITES = [
  undoExistentialState,
  makeDateTheSubject,
  refocusPronoun,
  selectNationalitySense,
  readNgayonAsToday,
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
  readAsAccident,
  selectDurationSense,
  listAvoidedActions,
  distributeOperators,
  mergeBodyPart,
  readAsDuration,
  findExperiencer,
];

export function rewriteClause(clause: Clause): Clause {
  return REWRITES.reduce((current, rewrite) => rewrite(current) ?? current, clause);
}
