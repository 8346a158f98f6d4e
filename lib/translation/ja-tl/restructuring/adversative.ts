import { NOMINATIVE } from '../grammar/markers';
import { isAnimatePhrase } from '../semantics';
import { getHeadWord, hasFeature, hasParticle, replaceDependent, type Phrase } from '../tree';

/** Intransitive verbs whose passive tells that the speaker suffered from what someone did. */
const ADVERSATIVE_VERBS =
  '泣く 死ぬ 寝る 来る 帰る 休む 騒ぐ 辞める 倒れる 出て行く 出ていく 居座る 座る 立つ 遅刻する'.split(' ');

/** 子どもに泣かれた has no Tagalog passive, and says that the child cried. */
export function restructureAdversative(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  if (!predicate || !hasFeature(predicate, 'passive')) return null;
  const agent = dependents.find((dependent) => hasParticle(dependent, 'に') && isAnimatePhrase(dependent));
  if (!agent || !ADVERSATIVE_VERBS.includes(getHeadWord(phrase).lemma)) return null;
  return {
    ...replaceDependent(phrase, agent, { ...agent, marker: NOMINATIVE }),
    predicate: { ...predicate, features: predicate.features.filter((feature) => feature !== 'passive') },
  };
}
