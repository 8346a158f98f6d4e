import { getHeadLexeme, getHeadWord, isTemporal, type Phrase } from '../tree';

/**
 * 〜と思う in the present gives the speaker's opinion, or asks the listener's. The quoted clause becomes
 * the main one, and takes the topic: 彼は来ると思う is "Sa tingin ko, darating siya".
 */
export function restructureOpinion(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  const quoted = dependents[dependents.length - 1];
  if (
    !predicate ||
    getHeadWord(phrase).lemma !== '思う' ||
    !quoted?.predicate ||
    quoted.link?.type !== 'quotation'
  )
    return null;
  const [{ isNegative, isPast, isProgressive }, ...outerLayers] = predicate.layers;
  // 思っていた is a belief that proved wrong.
  const isMistaken =
    isPast &&
    isProgressive &&
    !predicate.isQuestion &&
    !dependents.some(
      (dependent) => dependent.isTopic && !isTemporal(dependent) && getHeadLexeme(dependent).tl !== 'ako',
    );
  const isPlain =
    outerLayers.length === 0 &&
    !isNegative &&
    (isMistaken || (!isPast && !isProgressive)) &&
    predicate.features.length === 0;
  if (!isPlain || phrase.isAdnominal || phrase.link?.type === 'adverbial' || phrase.annotation.length > 0)
    return null;
  const thinker = predicate.isQuestion ? 'ikaw' : 'ako';
  const isThinker = (dependent: Phrase): boolean =>
    dependent.isTopic && getHeadLexeme(dependent).tl === thinker && dependent.dependents.length === 0;
  return {
    ...quoted,
    link: phrase.link,
    predicate: {
      ...quoted.predicate,
      isQuestion: predicate.isQuestion,
      opener: predicate.isQuestion ? 'sa tingin mo,' : isMistaken ? 'akala ko,' : 'sa tingin ko,',
    },
    dependents: [
      ...dependents.slice(0, -1).filter((dependent) => !isThinker(dependent)),
      ...quoted.dependents,
    ],
  };
}

/** 来ないと言っていた without a subject passes on what someone else said: "Hindi raw darating". */
export function restructureHearsay(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  const quoted = dependents[dependents.length - 1];
  if (
    !predicate ||
    getHeadWord(phrase).lemma !== '言う' ||
    !quoted?.predicate ||
    quoted.link?.type !== 'quotation'
  )
    return null;
  const [{ isProgressive, isNegative }, ...outerLayers] = predicate.layers;
  const isPlain =
    !isNegative && outerLayers.length === 0 && predicate.features.length === 0 && !predicate.isQuestion;
  const others = dependents.slice(0, -1);
  if (!isProgressive || !isPlain || phrase.isAdnominal || !others.every(isTemporal)) return null;
  return {
    ...quoted,
    link: phrase.link,
    predicate: { ...quoted.predicate, clitics: [...quoted.predicate.clitics, 'raw'] },
    dependents: [...others, ...quoted.dependents],
  };
}
