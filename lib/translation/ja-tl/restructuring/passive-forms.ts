import { MODALS } from '../grammar/modals';
import { isAnimatePhrase } from '../semantics';
import {
  getHeadWord,
  hasArgument,
  hasFeature,
  hasModal,
  hasParticle,
  isPlainTopic,
  type Phrase,
  type PredicateFeature,
} from '../tree';

function hasAgent({ dependents }: Phrase): boolean {
  return dependents.some(
    (dependent) => hasParticle(dependent, 'に', 'によって') && isAnimatePhrase(dependent),
  );
}

function findPassiveMeaning(phrase: Phrase): PredicateFeature | null {
  const { predicate } = phrase;
  if (!predicate || !hasFeature(predicate, 'passive') || hasAgent(phrase)) return null;
  const [{ isPast, isNegative, isProgressive }] = predicate.layers;
  const sharesPotentialForm = /^(一段|カ変)/.test(getHeadWord(phrase).lastToken.conjugation);
  if (sharesPotentialForm && !isProgressive && (isNegative || !isPast)) return 'potential';
  const hasPatient = hasArgument(phrase, 'が') || phrase.dependents.some(isPlainTopic);
  return predicate.isPolite && predicate.isQuestion && !hasPatient ? 'honorific' : null;
}

/** Without an agent, られる is often the potential (食べられない) or respectful (受けられましたか). */
export function reinterpretPassive(phrase: Phrase): Phrase | null {
  const meaning = findPassiveMeaning(phrase);
  if (!meaning || !phrase.predicate) return null;
  const features = phrase.predicate.features.map((feature) => (feature === 'passive' ? meaning : feature));
  return { ...phrase, predicate: { ...phrase.predicate, features } };
}

/** させてください asks "let me", except in a notice or about a child: 自宅で待機させてください. */
export function reinterpretCausativeRequest(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  if (!predicate || !hasModal(predicate, MODALS.permission) || !hasFeature(predicate, 'humble')) return null;
  const isChild = (dependent: Phrase): boolean =>
    hasParticle(dependent, 'を', 'に') && /子|児童|生徒/.test(getHeadWord(dependent).surface);
  if (!dependents.some((dependent) => dependent.link?.isOfficial || isChild(dependent))) return null;
  return {
    ...phrase,
    predicate: {
      ...predicate,
      layers: [predicate.layers[0]],
      mood: 'request',
      isQuestion: false,
      features: ['causative'],
    },
  };
}
