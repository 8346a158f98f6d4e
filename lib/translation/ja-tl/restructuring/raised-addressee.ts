import { LINKS } from '../grammar/links';
import { hasFlag } from '../lexicon';
import { hasHeadClass, isAnimatePhrase, takesRecipient } from '../semantics';
import { getHeadLexeme, getHeadWord, hasArgument, hasFeature, hasParticle, type Phrase } from '../tree';

/** Whether `clause` names what the person in a に phrase of `head` is told or asked to do. */
function isDelegated(clause: Phrase, head: Phrase): boolean {
  if (!head.predicate || !clause.predicate) return false;
  if (clause.link?.isGoal) return hasFeature(head.predicate, 'favourReceived', 'causative');
  const isOrder =
    clause.link === LINKS.intent ||
    (clause.link === LINKS.quotation && clause.predicate.mood !== 'statement');
  const hasOwnUse = takesRecipient(getHeadWord(clause).lexemes) || getHeadWord(clause).lemma === '会う';
  return isOrder && hasFlag(getHeadLexeme(head), 'speech') && !hasOwnUse;
}

/** The mother in 母に入院するように言った is told, although the parser attaches her to the nearer verb. */
export function raiseAddressee(phrase: Phrase): Phrase | null {
  const clause = phrase.dependents.find((dependent) => isDelegated(dependent, phrase));
  const [person, ...others] = clause?.dependents ?? [];
  if (!clause || !person || hasArgument(phrase, 'に')) return null;
  if (!hasParticle(person, 'に') || !isAnimatePhrase(person) || hasHeadClass(person, 'organization'))
    return null;
  return {
    ...phrase,
    dependents: phrase.dependents.flatMap((dependent) =>
      dependent === clause ? [person, { ...clause, dependents: others }] : [dependent],
    ),
  };
}
