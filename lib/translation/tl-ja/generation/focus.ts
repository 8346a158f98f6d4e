// Which phrase takes the も of rin or the だけ of lang, which Tagalog puts in second position whatever they focus.
import { getPronoun, isAnimate, listDependents, listModifiers } from '../analysis/features';
import type { Clause, NounPhrase } from '../analysis/tree';
import { PREPOSITIONS } from '../grammar/prepositions';
import { isAdditive } from './aspectual-adverbs';
import type { Context, Frame } from './context';
import { isArticle } from './nouns';

const BESIDES = PREPOSITIONS.get('bukod');

export function hasAdditiveFocus(clause: Clause, context: Context): boolean {
  const { enclitics } = clause;
  // With pa, na or sa wakas, rin means "still" or "at last".
  const isAspectual =
    enclitics.includes('pa') ||
    enclitics.includes('na') ||
    listDependents(clause, 'manner').some(({ lexeme }) => lexeme.entry.tl === 'sa wakas');
  return enclitics.includes('rin') && !isAspectual && !isAdditive(clause, context);
}

/** With no subject to compare, or with the listener of a request, rin adds the object: 薬も持ってきてください. */
export function focusesComplement(clause: Clause, { subject, complements, mood }: Frame): boolean {
  const isAddressed = mood === 'request' && getPronoun(subject)?.person === 2;
  const isIndefinite = subject === undefined && clause.predicate.type !== 'nominal';
  const hasBesides = listDependents(clause, 'oblique').some(
    ({ preposition, phrase }) => preposition === BESIDES && !isAnimate(phrase),
  );
  return complements.length > 0 && (isAddressed || isIndefinite || hasBesides);
}

function addEnclitic<Role extends { phrase: NounPhrase }>(
  roles: readonly Role[],
  focus: Role | undefined,
  enclitic: string,
): Role[] {
  return roles.map((each) =>
    each === focus ? { ...each, phrase: { ...each.phrase, enclitics: [enclitic] } } : each,
  );
}

function isCounted({ phrase }: { phrase: NounPhrase }): boolean {
  return (
    phrase.head.type === 'amount' ||
    listModifiers(phrase, 'quantity').some(({ quantity }) => !isArticle(quantity))
  );
}

/** lang restricts a number in the clause: 1回だけ行きました. */
function applyRestriction(clause: Clause, frame: Frame): Frame {
  const { enclitics } = clause;
  const isRestrictive = enclitics.includes('lang') && !enclitics.includes('na') && !enclitics.includes('pa');
  if (!isRestrictive || clause.predicate.type !== 'verb' || frame.subject?.enclitics?.length) return frame;
  const oblique = frame.obliques.find(isCounted);
  return oblique
    ? { ...frame, obliques: addEnclitic(frame.obliques, oblique, 'lang') }
    : { ...frame, complements: addEnclitic(frame.complements, frame.complements.find(isCounted), 'lang') };
}

/** Moves rin and lang from the clause to the phrase of `frame` that they focus. */
export function applyFocus(clause: Clause, frame: Frame, context: Context): Frame {
  if (!hasAdditiveFocus(clause, context) || !focusesComplement(clause, frame))
    return applyRestriction(clause, frame);
  return { ...frame, complements: addEnclitic(frame.complements, frame.complements.at(-1), 'rin') };
}
