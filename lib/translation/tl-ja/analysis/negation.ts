import type { Negation } from '../grammar/modals';
import { getHeadLexeme, getPronoun, listDependents, listModifiers } from './features';
import type { Clause, NounPhrase } from './tree';

export function isNegated(clause: Clause): boolean {
  return listDependents(clause, 'negator').length > 0;
}

export function hasNegator(clause: Pick<Clause, 'dependents'>, negation: Negation): boolean {
  return listDependents(clause, 'negator').some((negator) => negator.negation === negation);
}

function isUniversal(phrase: NounPhrase): boolean {
  const spans = [
    ...listModifiers(phrase, 'determiner').map(({ determiner }) => determiner.span),
    ...(phrase.head.type === 'grammatical' ? [phrase.head.noun.span] : []),
  ];
  return (
    spans.some(({ key }) => /^(lahat|bawat)/.test(key)) ||
    /^(lahat|bawat)/.test(getHeadLexeme(phrase)?.span.key ?? '')
  );
}

/** "Hindi lahat" and "hindi palagi" deny only the "all" or the "always". */
export function isPartialNegation({ dependents }: Clause): boolean {
  const negatorIndex = dependents.findIndex(({ type }) => type === 'negator');
  const next = dependents
    .slice(negatorIndex + 1)
    .find((dependent) => dependent.type !== 'argument' || !getPronoun(dependent.phrase));
  if (negatorIndex < 0 || !next) return false;
  if (next.type === 'argument' && !next.isTopic) return false;
  return next.type === 'adverb'
    ? /lagi|parati/.test(next.adverb.span.key)
    : next.type === 'argument' && isUniversal(next.phrase);
}
