// Restructures Tagalog constructions that Japanese builds differently.
import type { Clause } from '../analysis/tree';
import {
  readAdjectiveAsCertainty,
  readAdjectiveAsManner,
  readAdjectiveAsModal,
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
  completeModalRelative,
  readAsNoIntention,
  refocusPronoun,
  undoCleft,
  undoExistentialCleft,
  undoExistentialRelative,
  undoExistentialState,
  undoQuantifierCleft,
} from './clefts';
import {
  markFavouredSide,
  readAsAgeComparison,
  readAsInferiority,
  readAsPreference,
  readAsSlightlyMore,
  readTimesAsRatio,
} from './comparison';
import { distributeOperators, listAvoidedActions, readNotOnly } from './coordination';
import { readAsElapsedTime, readPaAsSince } from './elapsed-time';
import { readAsOnly } from './exceptions';
import { readBagoAsUntil, readIntervalAsChange } from './intervals';
import { attachPurposeToNoun, linkExcess, linkPurpose, linkResult } from './links';
import {
  dropRepeatedAddressee,
  lowerObject,
  readBareVerbAsObjectVoice,
  readSaAsPartitive,
  releaseTheme,
} from './participants';
import { raisePredicativeSubject } from './predicatives';
import {
  readAsBoth,
  readAsNoneOf,
  readAsOnlyALittle,
  readQuantityAsPossession,
  readRarelyAsNegative,
} from './quantifiers';
import {
  makeExperiencerUndergo,
  readAsAccident,
  readAsOffer,
  readAsPrevention,
  readAsSuggestion,
  readVerbAsManner,
  selectDurationSense,
} from './verbs';

/** Applied in this order, each to the result of the one before. */
const REWRITES = [
  readAsOnly,
  readAsOnlyALittle,
  readAsNoneOf,
  readAsBoth,
  readQuantityAsPossession,
  completeModalRelative,
  readAsNoIntention,
  readSaAsPartitive,
  undoExistentialState,
  makeDateTheSubject,
  refocusPronoun,
  selectNationalitySense,
  readNgayonAsToday,
  undoExistentialCleft,
  readTimesAsRatio,
  readSaAsStandard,
  dropPlacePronoun,
  readConditionAsPermission,
  readNotOnly,
  readAdjectiveAsSuffix,
  readAdjectiveAsModal,
  readAdjectiveAsCertainty,
  undoCleft,
  undoQuantifierCleft,
  undoExistentialRelative,
  readAdjectiveAsManner,
  raiseSubject,
  raisePredicativeSubject,
  // A cleft or an existential hides these constructions until it is undone.
  readSaAsPartitive,
  readBareVerbAsObjectVoice,
  releaseTheme,
  lowerObject,
  dropRepeatedAddressee,
  readRarelyAsNegative,
  readAsAgeComparison,
  readAsSlightlyMore,
  readAsPreference,
  markFavouredSide,
  readAsInferiority,
  readAsElapsedTime,
  readPaAsSince,
  linkExcess,
  attachPurposeToNoun,
  linkPurpose,
  linkResult,
  readVerbAsManner,
  readAsSuggestion,
  readAsOffer,
  readAsPrevention,
  makeExperiencerUndergo,
  readAsAccident,
  selectDurationSense,
  readIntervalAsChange,
  readBagoAsUntil,
  listAvoidedActions,
  distributeOperators,
  mergeBodyPart,
  readAsDuration,
  findExperiencer,
];

export function rewriteClause(clause: Clause): Clause {
  return REWRITES.reduce((current, rewrite) => rewrite(current) ?? current, clause);
}
