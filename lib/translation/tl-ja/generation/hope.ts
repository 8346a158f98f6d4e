// The endings for sana.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { getAspect, getPronoun, getVerb, hasGoverningModal, listDependents } from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { hasDependent, isHope } from '../clause-queries';
import { ABOUT_TO, REGRET, SOFTENER, WISH, WISHED_OF_LISTENER } from '../grammar/auxiliaries';
import { IF, WHEN } from '../grammar/conjunctions';
import { DESIRE, HOPE, INTENTION } from '../grammar/modals';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
import type { Context, Frame, JapaneseClause } from './context';
import { addAuxiliary } from './endings';

/** What would have happened: 行ったのですが for the speaker, and 行ったでしょう for anybody else. */
function applyCounterfactual(result: JapaneseClause, isSpeaker: boolean): JapaneseClause {
  const past = { ...result, isPast: true };
  return isSpeaker
    ? { ...addAuxiliary(past, SOFTENER), finalParticle: 'が' }
    : { ...past, mood: 'conjecture' };
}

/** "Tatawag sana ako" is a tentative wish, or before kaso a plan that failed. */
function applyIntention(result: JapaneseClause, clause: Clause): JapaneseClause {
  if (hasDependent(clause, 'coordinate'))
    return { ...addAuxiliary(result, INTENTION.affirmative), isPast: true };
  return { ...addAuxiliary(addAuxiliary(result, DESIRE.affirmative), SOFTENER), finalParticle: 'が' };
}

/** Whether the speaker wishes that the listener had done something: 言ってほしかったです. */
export function isReproach(clause: Clause, frame: Frame): boolean {
  const hasSana = isHope(clause) || clause.enclitics.includes('sana');
  const isDeliberate = isJapaneseVerb(frame.predicate) && !INVOLUNTARY_VERBS.has(frame.governor?.verb ?? '');
  return (
    hasSana &&
    isDeliberate &&
    frame.isPast === true &&
    getPronoun(frame.subject)?.person === 2 &&
    !hasDependent(clause, 'subordinate') &&
    !isNegated(clause) &&
    !hasGoverningModal(clause)
  );
}

/** sana softens a wish (…たいのですが), says what did not come about, regrets a past event, and otherwise hopes. */
export function applyHope(
  result: JapaneseClause,
  clause: Clause,
  frame: Frame,
  context: Context,
): JapaneseClause {
  if (result.mood !== 'statement' || context.level !== 'main' || context.isQuestion) return result;
  const isSpeaker = getPronoun(frame.subject)?.person === 1;
  const isEnclitic = clause.enclitics.includes('sana');
  const isRequest = isEnclitic && clause.predicate.type === 'existential' && isSpeaker;
  const hasModal = hasGoverningModal(clause) || clause.predicate.type === 'modal';
  const isSkill = listDependents(clause, 'modal').some(({ modal }) =>
    /^(marunong|kaya)$/.test(modal.span.key),
  );
  if ((hasModal && (isEnclitic || !isSkill)) || isRequest)
    return { ...addAuxiliary(result, SOFTENER), finalParticle: 'が' };
  const conjunctions = listDependents(clause, 'subordinate').map(({ conjunction }) => conjunction);
  if (isEnclitic && conjunctions.includes(WHEN))
    return isJapaneseVerb(result.predicate) && !result.isNegated
      ? addAuxiliary(result, ABOUT_TO)
      : { ...result, isPast: true };
  const verb = getVerb(clause);
  const aspect = verb && getAspect(verb);
  if (
    isSpeaker &&
    isEnclitic &&
    aspect === 'future' &&
    frame.isVolitional &&
    !conjunctions.includes(IF) &&
    !result.isNegated
  )
    return applyIntention(result, clause);
  if ((isEnclitic || (isSpeaker && aspect === 'unmarked')) && conjunctions.includes(IF))
    return applyCounterfactual(result, isSpeaker);
  const isWithout = frame.obliques.some(({ preposition }) => preposition.adverbial?.includes('なし'));
  if (isEnclitic && isWithout) return applyCounterfactual(result, false);
  if (result.isPast) return addAuxiliary(result, isReproach(clause, frame) ? WISHED_OF_LISTENER : REGRET);
  const isUnreal = isSkill || (isSpeaker && !verb);
  const hope = addAuxiliary(result, isUnreal ? WISH : HOPE.affirmative);
  // ね shares a hope with the listener, so the speaker's own takes のですが.
  return isSpeaker && !getPronoun(frame.subject)?.isInclusive
    ? { ...addAuxiliary(hope, SOFTENER), finalParticle: 'が' }
    : { ...hope, finalParticle: 'ね' };
}
