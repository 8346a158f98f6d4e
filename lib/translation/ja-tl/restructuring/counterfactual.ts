import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFeature, hasModal, type Phrase, replaceDependent } from '../tree';

/** The たら of 知っていたら、行かなかったのに supposes ("kung"), where a past たら otherwise tells when. */
export function restructureCounterfactual(phrase: Phrase): Phrase | null {
  const { predicate } = phrase;
  const condition = phrase.dependents.find(({ link }) => link === LINKS.consequence);
  if (!condition || !predicate?.layers.some(({ isPast }) => isPast)) return null;
  const isUnreal =
    predicate.clitics.includes('sana') ||
    hasFeature(predicate, 'conjecture') ||
    hasModal(predicate, MODALS.chance, MODALS.expectation);
  return isUnreal
    ? replaceDependent(phrase, condition, { ...condition, link: { ...LINKS.condition, aspect: 'completed' } })
    : null;
}
