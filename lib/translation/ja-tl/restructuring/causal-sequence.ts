import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { isExistential } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasModal,
  isCondition,
  replaceDependent,
  type Phrase,
  type Predicate,
} from '../tree';

/** These tell the effect of the て clause before them. */
const EFFECTS = [
  '困る',
  '遅れる',
  '遅刻する',
  '間に合う',
  '休む',
  '驚く',
  'びっくりする',
  '安心する',
  '助かる',
  '痛い',
];

function isEffect(phrase: Phrase, predicate: Predicate): boolean {
  const isInability = hasFeature(predicate, 'potential') && predicate.layers[0].isNegative;
  const isFeeling = phrase.category === 'adjective' && hasFlag(getHeadLexeme(phrase), 'personal');
  return (
    predicate.mood === 'statement' &&
    (isInability ||
      isFeeling ||
      hasModal(predicate, MODALS.difficulty) ||
      EFFECTS.includes(getHeadWord(phrase).lemma))
  );
}

/** A cause is a state or something that happened, not the first of two deliberate acts. */
function isCause(phrase: Phrase, predicate: Predicate): boolean {
  const { isNegative } = predicate.layers[0];
  return (
    phrase.category !== 'verb' ||
    phrase.hasComma ||
    isNegative ||
    hasArgument(phrase, 'が') ||
    hasFeature(predicate, 'passive', 'excessive')
  );
}

/** The て of うるさくて眠れない gives a reason: kaya, not at. */
export function restructureCausalSequence(phrase: Phrase): Phrase | null {
  const first = phrase.dependents.find(({ link }) => link === LINKS.sequence);
  if (!phrase.predicate || !first?.predicate || phrase.isAdnominal) return null;
  // Both clauses of 薬が効かず、眠れない場合 are conditions.
  if (isCondition(phrase) && first.predicate.layers[0].isNegative) return null;
  // 若くて元気だ lists two qualities.
  if (phrase.category === 'adjective' && first.category !== 'verb') return null;
  if (!isEffect(phrase, phrase.predicate) || !isCause(first, first.predicate)) return null;
  const [layer, ...outerLayers] = first.predicate.layers;
  const isEvent =
    first.category === 'verb' &&
    !layer.isProgressive &&
    !layer.isNegative &&
    !isExistential(getHeadWord(first).lexemes);
  const isPast = isEvent || phrase.predicate.layers[0].isPast;
  const reason: Phrase = {
    ...first,
    link: LINKS.reason,
    predicate: { ...first.predicate, layers: [{ ...layer, isPast }, ...outerLayers] },
  };
  return replaceDependent(phrase, first, reason);
}
