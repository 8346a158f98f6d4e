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
  readBareTimeAsAdverbial,
  readNgayonAsToday,
  releaseEvaluator,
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
import { distributeOperators, listAvoidedActions, readNotOnly, shareSubject } from './coordination';
import { readAsElapsedTime, readAsStay, readAsTimeTaken, readPaAsSince } from './elapsed-time';
import { readAsOnly } from './exceptions';
import { readAsFirstTime } from './first-time';
import { readBagoAsUntil, readIntervalAsChange } from './intervals';
import { attachPurposeToNoun, linkExcess, linkPurpose, linkResult } from './links';
import {
  dropRepeatedAddressee,
  lowerObject,
  readBareVerbAsObjectVoice,
  readSaAsPartitive,
  releaseTheme,
} from './participants';
import { makePathTheVerb } from './paths';
import { raisePredicativeSubject, readActionNounAsVerb } from './predicatives';
import {
  readAsBoth,
  readAsNoneOf,
  readAsOnlyALittle,
  readQuantityAsPossession,
  readRarelyAsNegative,
} from './quantifiers';
import { makePossessionTheSubject, raiseSharedSubject, readLikodAsBack, splitCompanion } from './subjects';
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

/** Applied in this order, each to the result of the one before. */
const REWRITES = [
  raiseSharedSubject,
  makePossessionTheSubject,
  readAsStay,
  readAsTimeTaken,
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
  readBareTimeAsAdverbial,
  releaseEvaluator,
  readLikodAsBack,
  splitCompanion,
  readActionNounAsVerb,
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
  makePathTheVerb,
  readAsPrevention,
  readAsEncouragement,
  makeExperiencerUndergo,
  readAsAccident,
  selectDurationSense,
  readIntervalAsChange,
  readBagoAsUntil,
  listAvoidedActions,
  shareSubject,
  distributeOperators,
  mergeBodyPart,
  readAsDuration,
  findExperiencer,
  readRefusalAsFailure,
  readAsFirstTime,
];

export function rewriteClause(clause: Clause): Clause {
  return REWRITES.reduce((current, rewrite) => rewrite(current) ?? current, clause);
}
