// "Sa loob ng" is a duration or a deadline. Where no verb tells which, the noun that falls due does.
import { DURING, WITHIN } from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import { getHeadLexeme, getSubject } from './features';
import type { Clause, NounPhrase, Oblique } from './tree';

const DUE_NOUNS = createWordSet(
  'bayad pagbabayad pagbayad sagot tugon kasagutan aplikasyon pagpasa pagsusumite pagpaparehistro abiso kumpirmasyon',
);

/** Returns `oblique` as a deadline if it is the period within which `noun` is due. */
function readAsDeadline(oblique: Oblique, noun: NounPhrase | undefined): Oblique {
  const isDeadline =
    oblique.preposition === DURING &&
    oblique.phrase.head.type === 'amount' &&
    DUE_NOUNS.has(getHeadLexeme(noun)?.entry.tl ?? '');
  return isDeadline ? { ...oblique, preposition: WITHIN } : oblique;
}

/** Marks the deadline of what is needed: kailangan ang bayad sa loob ng 10 araw. */
export function markDeadlines(clause: Clause): Clause {
  if (clause.predicate.type !== 'modal') return clause;
  const dependents = clause.dependents.map((each) =>
    each.type === 'oblique' ? readAsDeadline(each, getSubject(clause)) : each,
  );
  return { ...clause, dependents };
}

/** Marks the deadline in a phrase that stands alone: Bayad sa loob ng 10 araw. */
export function markPhraseDeadlines(phrase: NounPhrase): NounPhrase {
  const modifiers = phrase.modifiers.map((each) =>
    each.type === 'oblique' ? readAsDeadline(each, phrase) : each,
  );
  return { ...phrase, modifiers };
}
