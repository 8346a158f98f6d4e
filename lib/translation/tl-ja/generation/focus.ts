// Which phrase takes the も of rin, which Tagalog puts in second position whatever it adds.
import { getPronoun } from '../analysis/features';
import type { Clause } from '../analysis/tree';
import { isAdditive } from './adverbs';
import type { Context, Frame } from './context';

export function hasAdditiveFocus(clause: Clause, context: Context): boolean {
  const { enclitics } = clause;
  const isAspectual = enclitics.includes('pa') || enclitics.includes('na');
  return enclitics.includes('rin') && !isAspectual && !isAdditive(clause, context);
}

/** With no subject to compare, or with the listener of a request, rin adds the object: 薬も持ってきてください. */
export function focusesComplement(clause: Clause, { subject, complements, mood }: Frame): boolean {
  const isAddressed = mood === 'request' && getPronoun(subject)?.person === 2;
  const isIndefinite = subject === undefined && clause.predicate.type !== 'nominal';
  return complements.length > 0 && (isAddressed || isIndefinite);
}

export function applyAdditiveFocus(clause: Clause, frame: Frame, context: Context): Frame {
  const focus = frame.complements.at(-1);
  if (!hasAdditiveFocus(clause, context) || !focusesComplement(clause, frame)) return frame;
  const complements = frame.complements.map((each) =>
    each === focus ? { ...each, phrase: { ...each.phrase, enclitics: ['rin'] } } : each,
  );
  return { ...frame, complements };
}
