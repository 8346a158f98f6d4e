// Restructures Tagalog constructions that Japanese builds differently.
import type { Clause } from '../analysis/tree';
import {
  readAdjectiveAsCertainty,
  readAdjectiveAsDisbelief,
  readAdjectiveAsManner,
  readAdjectiveAsModal,
  readAdjectiveAsSuffix,
  readConditionAsPermission,
  readSaAsStandard,
  readSubjectAsAction,
} from './adjectives';
import { readNumberAsAge } from './ages';
import {
  detachEvaluator,
  dropPlacePronoun,
  makeDateTheSubject,
  markExperiencer,
  mergeBodyPart,
  raiseSubject,
  readBareTimeAsAdverbial,
  readIntervalAsChange,
} from './arguments';
import { readAsAttendance } from './attendance';
import { readAsApprehension, readAsHearsay, readAsUncertainty } from './attitudes';
import { refocusPronoun, undoCleft } from './clefts';
import {
  linkExpectation,
  markPreferredSubject,
  readAsAgeComparison,
  readAsInferiority,
  readAsPreference,
  readAsSlightlyMore,
  readTimesAsRatio,
} from './comparison';
import { distributeOperators, listAvoidedActions, readNotOnly } from './coordination';
import {
  readAsDuration,
  readAsElapsedTime,
  readAsStay,
  readAsTimeTaken,
  readBagoAsUntil,
  readPaAsSince,
} from './elapsed-time';
import { readAsCorrection, readAsOnly, readAsOnlyAction } from './exceptions';
import {
  attachInfinitiveToEntitlement,
  completeModalRelative,
  readAsNoIntention,
  undoExistentialCleft,
  undoExistentialRelative,
  undoExistentialState,
  undoQuantifierCleft,
} from './existentials';
import { linkFeelingCause } from './feelings';
import { readAsFirstTime } from './first-time';
import { addRequestedActor, readAsInvitation } from './invitations';
import {
  attachPurposeToNoun,
  linkConcession,
  linkExcess,
  linkPurpose,
  linkResult,
  linkWarning,
  readGaanoAsHowever,
} from './links';
import {
  detachSource,
  detachTheme,
  dropRepeatedAddressee,
  lowerObject,
  readSaAsPartitive,
  swapNeedRoles,
} from './participants';
import { makeGoingTheVerb, makePathTheVerb } from './paths';
import { raisePredicativeSubject, readActionNounAsVerb, readAsKeeping } from './predicatives';
import {
  readAsBoth,
  readAsNoneOf,
  readAsOnlyALittle,
  readAsShortfall,
  readQuantityAsPossession,
  readSaAsCountedGroup,
  translateRarely,
} from './quantifiers';
import { makeOwnerTheVictim, makePossessionTheSubject, raiseSharedSubject, splitCompanion } from './subjects';
import {
  makeExperiencerUndergo,
  readAsAccident,
  readAsEncouragement,
  readAsOffer,
  readAsPrevention,
  readAsSuggestion,
  readRefusalAsFailure,
  readVerbAsManner,
  selectDurationSense,
} from './verbs';
import {
  readDatnanAsMenstruation,
  readHuliAsLate,
  readLikodAsBack,
  readMissAsObjectVoice,
  readNgayonAsToday,
  readSagotAsExpense,
  selectNationalitySense,
} from './word-senses';

/** Applied in this order, each to the result of the one before. */
const REWRITES = [
  readAsHearsay,
  raiseSharedSubject,
  makePossessionTheSubject,
  readSaAsCountedGroup,
  readSubjectAsAction,
  readAsApprehension,
  readAsUncertainty,
  readAsKeeping,
  readAsStay,
  readAsTimeTaken,
  readAsOnlyAction,
  readAsOnly,
  readAsCorrection,
  readAsOnlyALittle,
  readAsNoneOf,
  readAsBoth,
  readQuantityAsPossession,
  completeModalRelative,
  readAsNoIntention,
  attachInfinitiveToEntitlement,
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
  readAdjectiveAsDisbelief,
  linkFeelingCause,
  undoCleft,
  undoQuantifierCleft,
  undoExistentialRelative,
  readAdjectiveAsManner,
  raiseSubject,
  raisePredicativeSubject,
  // A cleft or an existential hides these constructions until it is undone.
  readSaAsPartitive,
  readBareTimeAsAdverbial,
  detachEvaluator,
  readLikodAsBack,
  readHuliAsLate,
  readSagotAsExpense,
  readDatnanAsMenstruation,
  readAsAttendance,
  splitCompanion,
  readActionNounAsVerb,
  readMissAsObjectVoice,
  detachTheme,
  detachSource,
  makeOwnerTheVictim,
  readAsShortfall,
  swapNeedRoles,
  lowerObject,
  dropRepeatedAddressee,
  translateRarely,
  readAsAgeComparison,
  readAsSlightlyMore,
  readAsPreference,
  markPreferredSubject,
  readAsInferiority,
  readAsElapsedTime,
  readPaAsSince,
  linkExcess,
  attachPurposeToNoun,
  linkPurpose,
  linkResult,
  linkConcession,
  readGaanoAsHowever,
  linkWarning,
  linkExpectation,
  readNumberAsAge,
  readAsInvitation,
  addRequestedActor,
  readVerbAsManner,
  readAsSuggestion,
  readAsOffer,
  makePathTheVerb,
  makeGoingTheVerb,
  readAsPrevention,
  readAsEncouragement,
  makeExperiencerUndergo,
  readAsAccident,
  selectDurationSense,
  readIntervalAsChange,
  readAsDuration,
  readBagoAsUntil,
  listAvoidedActions,
  distributeOperators,
  mergeBodyPart,
  markExperiencer,
  readRefusalAsFailure,
  readAsFirstTime,
];

export function rewriteClause(clause: Clause): Clause {
  return REWRITES.reduce((current, rewrite) => rewrite(current) ?? current, clause);
}
