// Talk says "can" with the potential form (泳げます), and a notice with ことができます.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { getVerb, isAnimate } from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { hasModal } from '../clause-queries';
import { CAN, POTENTIAL, type Auxiliary } from '../grammar/auxiliaries';
import { SKILL } from '../grammar/modals';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
import type { Context, Frame, JapaneseClause } from './context';
import type { Inflectable } from './phrase';

/** States, passives, potentials and verbs with a subject of their own. */
const NO_POTENTIAL_FORM = /が.|(いる|ある|できる|られる|[かさたまわ]れる|(^|を)する|[えけせめ]ていける)$/;

export function hasPotentialForm(predicate: Inflectable): boolean {
  return (
    isJapaneseVerb(predicate) &&
    !INVOLUNTARY_VERBS.has(predicate.text) &&
    !NO_POTENTIAL_FORM.test(predicate.text)
  );
}

/** Returns the potential form where it can replace `auxiliary`, and otherwise `auxiliary`. */
export function preferPotential(auxiliary: Auxiliary, clause: JapaneseClause, context: Context): Auxiliary {
  const isReplaceable =
    auxiliary === CAN && !context.isFormal && !context.continuesSeries && !clause.isNegated;
  return isReplaceable && hasPotentialForm(clause.predicate) ? POTENTIAL : auxiliary;
}

/** The object of a skill takes が: 英語が話せます. */
export function markSkillObject(clause: Clause, frame: Frame, context: Context): Frame {
  if (!hasModal(clause, SKILL) || context.isFormal || !hasPotentialForm(frame.predicate)) return frame;
  const complements = frame.complements.map((each) =>
    each.particle === 'を' && !isAnimate(each.phrase) ? { ...each, particle: 'が' } : each,
  );
  return { ...frame, complements };
}

/** "Marunong nang lumangoy" has learnt it. */
export function isNewSkill(clause: Clause): boolean {
  return (
    getVerb(clause) !== undefined &&
    hasModal(clause, SKILL) &&
    clause.enclitics.includes('na') &&
    !isNegated(clause)
  );
}
