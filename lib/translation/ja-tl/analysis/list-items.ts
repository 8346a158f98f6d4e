import { hasFlag } from '../lexicon';
import { hasClass, isAnimatePhrase } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  getParticle,
  hasFocus,
  hasParticle,
  isTemporal,
  type Phrase,
} from '../tree';
import {
  isGenitive,
  isNoun,
  isPerson,
  isQuantityPhrase,
  isSpecific,
  type Penalty,
  UNGRAMMATICAL_COST,
} from './attachment';

const isTime = (phrase: Phrase): boolean =>
  isTemporal(phrase) || getHeadLexeme(phrase).semanticClass === 'time';
const isPronoun = (phrase: Phrase): boolean => getHeadLexeme(phrase).kind === 'pronoun';

/** Whether `verb` takes a thing with と: 牛乳と混ぜる, 原因となる. */
export function takesPartner(verb: Phrase): boolean {
  const { lemma, lexemes } = getHeadWord(verb);
  return (
    lexemes[0].roles?.['と'] !== undefined ||
    /^(する|なる|[言い]う|呼ぶ|思う|考える|書く|比べる|似る|違う|異なる|混ぜる|合わせる|つながる|(?:関係|関連|比較|一致|併用|接触|交換)する)$/.test(
      lemma,
    )
  );
}

export const LIST_ITEM_PENALTIES: Penalty[] = [
  // In AのBとCのD, B pairs with D.
  [2, ({ previous, head }) => isGenitive(previous) && isGenitive(head)],
  [2, ({ dependent, head }) => isGenitive(head) && isSpecific(head) && !isSpecific(dependent)],
  [
    8,
    ({ dependent, head }) =>
      isTime(head) !== isTime(dependent) &&
      (isTemporal(head) || isTemporal(dependent) || isPerson(dependent)),
  ],
  [
    8,
    ({ dependent, head }) =>
      hasParticle(dependent, 'と') &&
      isAnimatePhrase(dependent) &&
      hasClass(getHeadLexeme(head), 'place', 'event', 'abstract') &&
      !head.isAdnominal,
  ],
  [
    8,
    ({ dependent, previous, head }) =>
      hasParticle(dependent, '、') &&
      previous?.category === 'determiner' &&
      (hasParticle(head, 'が', 'を') ||
        getHeadLexeme(dependent).semanticClass !== getHeadLexeme(head).semanticClass),
  ],
  // In それ、どこで買ったの the comma follows a topic.
  [
    8,
    ({ dependent, head }) =>
      getParticle(dependent) === '、' &&
      (isPronoun(dependent) ||
        isPronoun(head) ||
        (isPerson(dependent) && !isPerson(head) && !isSpecific(head))),
  ],
  [
    6,
    ({ dependent, head, isAdjacent }) =>
      getParticle(dependent) === '、' &&
      !isAdjacent &&
      getHeadLexeme(dependent).semanticClass !== getHeadLexeme(head).semanticClass &&
      !head.marker?.conjunction &&
      head.focusParticles.length === 0,
  ],
  [
    5,
    ({ dependent, head, isAdjacent }) =>
      getParticle(dependent) === 'と' &&
      isPerson(dependent) !== isPerson(head) &&
      !(isAdjacent && getHeadWord(dependent).isUnknown),
  ],
  [
    4,
    ({ dependent, siblings }) =>
      getParticle(dependent) === 'と' &&
      siblings.some(
        (sibling) => sibling.category === 'verb' && (isAnimatePhrase(dependent) || takesPartner(sibling)),
      ),
  ],
  [UNGRAMMATICAL_COST, ({ dependent }) => getParticle(dependent) === 'と' && !isNoun(dependent)],
];

/** Whether `dependent` is an earlier item of the list that `head` continues. */
export function isListItem(dependent: Phrase, head: Phrase): boolean {
  if (!isNoun(head) || dependent.predicate || dependent.isAdnominal || dependent.isTopic) return false;
  if (hasFlag(getHeadLexeme(head), 'question') && !hasFlag(getHeadLexeme(dependent), 'question'))
    return false;
  if (hasParticle(dependent, '、') && head.predicate && isPronoun(dependent)) return false;
  const isPaired =
    hasFocus(dependent, 'も') &&
    hasFocus(head, 'も') &&
    dependent.marker === head.marker &&
    !isQuantityPhrase(head);
  return (
    isPaired ||
    (dependent.marker?.conjunction !== undefined &&
      !(head.predicate && getParticle(dependent) === 'と' && getHeadLexeme(head).kind === 'adjective'))
  );
}
