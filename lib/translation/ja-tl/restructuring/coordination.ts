import { LINKS } from '../grammar/links';
import { hasHeadClass, isAnimatePhrase, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasParticle,
  isPlainTopic,
  isSequenced,
  isTemporal,
  replaceDependent,
  type Phrase,
} from '../tree';
import { isDenied } from './negation-scope';

function hasSubject({ dependents }: Phrase): boolean {
  const isSubject = (dependent: Phrase): boolean =>
    hasParticle(dependent, 'が') && !hasHeadClass(dependent, 'body');
  return dependents.some(
    (dependent) =>
      isPlainTopic(dependent) || isSubject(dependent) || (isSequenced(dependent) && hasSubject(dependent)),
  );
}

/** Tagalog names a shared subject in the first clause: "Kumain si Ana at umuwi". */
export function moveTopicToFirstClause(phrase: Phrase): Phrase | null {
  const topicIndex = phrase.dependents.findIndex(isPlainTopic);
  const topic = phrase.dependents[topicIndex];
  const first = phrase.dependents.find((dependent) => dependent.link?.type === 'coordinate');
  if (!topic || !first || phrase.dependents.indexOf(first) < topicIndex || hasSubject(first)) return null;
  // The deposit of 敷金は修理代を引いて返す is the object of the last verb.
  const isFirstComplete =
    hasArgument(first, 'を') ||
    (/^(あける|空ける|おく)$/.test(getHeadWord(first).lemma) && first.dependents.some(isTemporal));
  const isLastObject =
    !isAnimatePhrase(topic) &&
    isFirstComplete &&
    !hasArgument(phrase, 'を') &&
    isTransitive(getHeadWord(phrase).lexemes);
  if (isLastObject && !(phrase.predicate && hasFeature(phrase.predicate, 'passive'))) return null;
  const moved = replaceDependent(phrase, first, { ...first, dependents: [topic, ...first.dependents] });
  return { ...moved, dependents: moved.dependents.filter((dependent) => dependent !== topic) };
}

/** In 行って聞かなければならない the auxiliary covers both verbs: "kailangang pumunta at magtanong". */
export function moveAuxiliaryToFirstClause(phrase: Phrase): Phrase | null {
  const { predicate } = phrase;
  const first = phrase.dependents.find(isSequenced);
  if (!predicate || !first?.predicate || phrase.category !== 'verb' || first.category !== 'verb') return null;
  const [verbLayer, ...auxiliaryLayers] = predicate.layers;
  const coversBoth =
    auxiliaryLayers[0]?.modal?.coversSequence && !verbLayer.isNegative && predicate.mood === 'statement';
  const hasOwnSubject = [first, phrase].some(({ dependents }) =>
    dependents.some((dependent) => hasParticle(dependent, 'が')),
  );
  if (
    !coversBoth ||
    hasOwnSubject ||
    hasFeature(first.predicate, 'passive') ||
    first.predicate.layers.length > 1 ||
    first.predicate.layers[0].isProgressive
  )
    return null;
  const firstPredicate = { ...first.predicate, isQuestion: predicate.isQuestion };
  const moved = replaceDependent(phrase, first, {
    ...first,
    // Each of the listed actions is forbidden, not only their combination.
    link: first.link === LINKS.example && isDenied(predicate) ? LINKS.alternative : first.link,
    predicate: { ...firstPredicate, layers: [first.predicate.layers[0], ...auxiliaryLayers] },
  });
  return {
    ...moved,
    predicate: {
      ...predicate,
      layers: [verbLayer],
      isQuestion: false,
      features: [...predicate.features, 'governed'],
    },
  };
}

/** In 薬を飲んで気分が悪くなりましたか only the last clause is in question, so the first one gives its time. */
export function subordinateSequenceOfQuestion(phrase: Phrase): Phrase | null {
  const first = phrase.dependents.find(isSequenced);
  const isAsked =
    phrase.predicate?.isQuestion &&
    phrase.predicate.mood === 'statement' &&
    phrase.predicate.layers.length === 1;
  if (!isAsked || first?.category !== 'verb' || first.predicate?.layers[0].isProgressive) return null;
  if (first.link !== LINKS.example || !phrase.predicate)
    return replaceDependent(phrase, first, { ...first, link: { ...LINKS.after, position: 'after' } });
  // たり lists alternatives, each of which is asked about.
  const hasOwnPolarity = first.predicate?.isNegatedItem || phrase.predicate.isNegatedItem;
  return replaceDependent(phrase, first, {
    ...first,
    link: LINKS.alternative,
    predicate: {
      ...phrase.predicate,
      layers: hasOwnPolarity && first.predicate ? first.predicate.layers : phrase.predicate.layers,
      features: [...phrase.predicate.features, ...(first.predicate?.features ?? [])],
    },
  });
}

/** 水曜ではなく木曜です corrects its first part: "hindi Miyerkules, kundi Huwebes". */
export function restructureCorrection(phrase: Phrase): Phrase | null {
  const first = phrase.dependents.find(isSequenced);
  const isDenial =
    first?.category === 'noun' &&
    first.predicate?.layers[0].isNegative &&
    getHeadLexeme(first).kind !== 'adjective';
  return isDenial && !phrase.predicate?.layers[0].isNegative
    ? replaceDependent(phrase, first, { ...first, link: LINKS.correction })
    : null;
}
