import { LINKS } from '../grammar/links';
import {
  getHeadWord,
  hasParticle,
  isAddressed,
  isPlainTopic,
  joinSurfaces,
  replaceDependent,
  type Phrase,
} from '../tree';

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
    !topic ||
    !isAddressed(phrase) ||
    phrase.predicate?.mood === 'statement' ||
    !description?.predicate ||
    others.length > 0
  )
    return null;
  // The れる of 希望される方 is respectful, not passive.
  const isRespectful =
    getHeadWord(description).lemma.endsWith('する') &&
    description.dependents.some((dependent) => hasParticle(dependent, 'を', 'に'));
  const features = description.predicate.features.filter((feature) => !isRespectful || feature !== 'passive');
  const condition = {
    ...description,
    predicate: { ...description.predicate, features },
    isAdnominal: false,
    link: LINKS.condition,
  };
  return replaceDependent(phrase, topic, condition);
}

/** 熱のあるお子さんはご連絡ください asks the parent: "Kung may lagnat ang anak mo, makipag-ugnayan". */
export function restructureChildCondition(phrase: Phrase): Phrase | null {
  const child = phrase.dependents.find(
    (dependent) => isPlainTopic(dependent) && /^お子(さん|様|さま)$/.test(joinSurfaces(dependent.words)),
  );
  const [description, ...others] = child?.dependents ?? [];
  const isForParent = /知らせ|連絡|申し出|相談|問い合わせ/.test(getHeadWord(phrase).lemma);
  if (!child || !description?.predicate || others.length > 0 || !isForParent || !isAddressed(phrase))
    return null;
  return replaceDependent(phrase, child, {
    ...description,
    isAdnominal: false,
    link: LINKS.condition,
    dependents: [{ ...child, dependents: [] }, ...description.dependents],
  });
}
