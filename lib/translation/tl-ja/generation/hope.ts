// The endings for sana.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { getPronoun, getVerb, hasGoverningModal, listDependents } from '../analysis/features';
import type { Clause } from '../analysis/tree';
import { IF, WHEN } from '../grammar/conjunctions';
import { ABOUT_TO, HOPE, REGRET, SOFTENER, WISH } from '../grammar/modals';
import type { Context, Frame, JapaneseClause } from './context';
import { addAuxiliary } from './endings';

/** What would have happened: 行ったのですが for the speaker, and 行ったでしょう for anybody else. */
function applyCounterfactual(result: JapaneseClause, isSpeaker: boolean): JapaneseClause {
  const past = { ...result, isPast: true };
  return isSpeaker
    ? { ...addAuxiliary(past, SOFTENER), finalParticle: 'が' }
    : { ...past, mood: 'conjecture' };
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
  if (isEnclitic && conjunctions.includes(IF)) return applyCounterfactual(result, isSpeaker);
  if (result.isPast) return addAuxiliary(result, REGRET);
  const isUnreal = isSkill || (isSpeaker && !getVerb(clause));
  const hope = addAuxiliary(result, isUnreal ? WISH : HOPE.affirmative);
  // ね shares a hope with the listener, so the speaker's own takes のですが.
  return isSpeaker && !getPronoun(frame.subject)?.isInclusive
    ? { ...addAuxiliary(hope, SOFTENER), finalParticle: 'が' }
    : { ...hope, finalParticle: 'ね' };
}
