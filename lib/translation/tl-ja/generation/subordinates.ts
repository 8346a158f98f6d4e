// The subordinate clauses of a clause, with what they take from it.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { getPronoun, getSubject, getVerb, isAnimate } from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, LinkedClause } from '../analysis/tree';
import { IF, WHILE, type Conjunction } from '../grammar/conjunctions';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
import { createInnerContext, refersToTopic, type Context, type Frame } from './context';
import { findRestrictedCondition } from './focus';
import { isBan, listSubordinates, translateSubordinateClause } from './linked-clauses';
import { lastsThroughPeriod } from './periods';
import { inflect, join, type Phrase } from './phrase';

const ONLY_WHEN: Conjunction = { form: 'attributive', suffix: 'とき だけ 、', isPunctual: true };

function isDeliberateAction(clause: Clause): boolean {
  const verb = getVerb(clause);
  const sense = verb?.entry.senses[0];
  return (
    sense !== undefined &&
    isJapaneseVerb(sense) &&
    verb?.entry.voice === 'actor' &&
    !INVOLUNTARY_VERBS.has(sense.ja) &&
    !/(いる|寝る|眠る)$/.test(sense.ja) &&
    clause.dependents.every(({ type }) => type !== 'modal' && type !== 'coordinate')
  );
}

/** Whether one actor does both things at once, which takes ながら: 歩きながら音楽を聴く. */
function isSimultaneous(
  { conjunction, clause: inner }: LinkedClause,
  clause: Clause,
  frame: Frame,
  context: Context,
): boolean {
  const subject = getSubject(inner);
  const hasSameActor = subject
    ? refersToTopic(getPronoun(subject), context)
    : isAnimate(frame.subject) || frame.mood === 'request';
  const isChosen =
    /^(um|mag|mang)$/.test(getVerb(clause)?.entry.affixClass ?? '') || frame.isVolitional === true;
  return (
    conjunction === WHILE &&
    hasSameActor &&
    isChosen &&
    isDeliberateAction(clause) &&
    isDeliberateAction(inner) &&
    !isNegated(inner)
  );
}

function translateSubordinate(
  subordinate: LinkedClause,
  clause: Clause,
  frame: Frame,
  context: Context,
): Phrase {
  if (isSimultaneous(subordinate, clause, frame, context)) {
    const { body, predicate } = context.translateClause(
      subordinate.clause,
      createInnerContext(context, { isPunctual: true }),
    );
    return join(body, inflect(predicate, 'continuative'), 'ながら');
  }
  if (subordinate === findRestrictedCondition(clause, frame))
    return translateSubordinateClause({ ...subordinate, conjunction: ONLY_WHEN }, context);
  if (subordinate.offset && subordinate.isWithinOffset) {
    const isLasting = lastsThroughPeriod(subordinate.offset, frame.governor, isBan(clause));
    return translateSubordinateClause(subordinate, context, isLasting);
  }
  const explainsPast = frame.isPast === true && subordinate.conjunction.form === 'explanatory';
  const isSupposition = subordinate.conjunction === IF && context.level === 'main' && !context.isFormal;
  return join(
    isSupposition ? 'もし' : '',
    translateSubordinateClause(subordinate, { ...context, explainsPast }),
  );
}

export function translateSubordinates(clause: Clause, frame: Frame, context: Context): Phrase {
  return join(...listSubordinates(clause).map((each) => translateSubordinate(each, clause, frame, context)));
}
