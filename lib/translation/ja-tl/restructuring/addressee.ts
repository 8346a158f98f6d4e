import { LINKS } from '../grammar/links';
import { getHeadWord, isAddressed, type Phrase } from '../tree';

/** In 参加する方は申し込んでください the topic is a condition on the reader: "Kung sasali ka, mag-apply". */
export function restructureAddressee(phrase: Phrase): Phrase | null {
  const isReader = (dependent: Phrase): boolean =>
    dependent.isTopic &&
    !dependent.marker &&
    dependent.words.length === 1 &&
    /^(方|人|かた|方々)$/.test(getHeadWord(dependent).surface);
  const topic = phrase.dependents.find(isReader);
  const [description, ...others] = topic?.dependents ?? [];
  if (
    !isAddressed(phrase) ||
    phrase.predicate?.mood === 'statement' ||
    !description?.predicate ||
    others.length > 0
  )
    return null;
  // The れる of 希望される方 is respectful, not passive.
  const isRespectful =
    getHeadWord(description).lemma.endsWith('する') &&
    description.dependents.some(({ marker }) => marker?.particle === 'を' || marker?.particle === 'に');
  const features = description.predicate.features.filter((feature) => !isRespectful || feature !== 'passive');
  const condition = {
    ...description,
    predicate: { ...description.predicate, features },
    isAdnominal: false,
    link: LINKS.condition,
  };
  return {
    ...phrase,
    dependents: phrase.dependents.map((dependent) => (dependent === topic ? condition : dependent)),
  };
}
