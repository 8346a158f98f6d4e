import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasHeadClass, isAnimatePhrase } from '../semantics';
import { getHeadLexeme, hasArgument, hasParticle, replaceDependent, type Phrase } from '../tree';

/** 来てほしいと母に言った reports a request to the mother, and not to the listener: "Sinabi ko sa nanay na pumunta". */
export function restructureReportedWish(phrase: Phrase): Phrase | null {
  const quoted = phrase.dependents.find(({ link }) => link === LINKS.quotation);
  if (!quoted?.predicate || !hasFlag(getHeadLexeme(phrase), 'speech')) return null;
  const namesActor = quoted.dependents.some(
    (noun) => hasParticle(noun, 'に', 'が') && isAnimatePhrase(noun) && !hasHeadClass(noun, 'organization'),
  );
  if (namesActor && !hasArgument(phrase, 'に')) return null;
  const [verbLayer, wishLayer] = quoted.predicate.layers;
  if (wishLayer?.modal !== MODALS.wishOfOther) return null;
  return replaceDependent(phrase, quoted, {
    ...quoted,
    link: LINKS.intent,
    predicate: { ...quoted.predicate, layers: [{ ...verbLayer, isNegative: wishLayer.isNegative }] },
  });
}
