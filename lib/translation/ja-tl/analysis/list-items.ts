import { hasHeadClass, isAnimatePhrase, isPerson, isPronoun, isQuestionWord } from '../semantics';
import { getHeadLexeme, getHeadWord, hasFocus, hasParticle, isTemporal, type Phrase } from '../tree';
import {
  isGenitive,
  isNoun,
  isQuantityPhrase,
  isSpecific,
  UNGRAMMATICAL_COST,
  type Penalty,
} from './attachment';

function isTime(phrase: Phrase): boolean {
  return isTemporal(phrase) || hasHeadClass(phrase, 'time');
}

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
  // The 本 of 本と日本の雑誌 pairs with the magazine, not with the name.
  [2, ({ dependent, head }) => isGenitive(head) && isSpecific(head) && !isSpecific(dependent)],
  // A time is listed only with other times.
  [
    8,
    ({ dependent, head }) =>
      isTime(head) !== isTime(dependent) &&
      (isTemporal(head) || isTemporal(dependent) || isPerson(dependent)),
  ],
  // The friend in 友達と公園へ行く is a companion.
  [
    8,
    ({ dependent, head }) =>
      hasParticle(dependent, 'と') &&
      isAnimatePhrase(dependent) &&
      hasHeadClass(head, 'place', 'event', 'abstract') &&
      !head.isAdnominal,
  ],
  // In この本、誰が買った the comma follows a topic.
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
      hasParticle(dependent, '、') &&
      (isPronoun(dependent) ||
        isPronoun(head) ||
        (isPerson(dependent) && !isPerson(head) && !isSpecific(head))),
  ],
  // In ケーキ、妹が食べた the thing is not a second subject.
  [
    8,
    ({ dependent, previous, head }) =>
      hasParticle(dependent, '、') &&
      !isAnimatePhrase(dependent) &&
      !(previous && hasParticle(previous, '、')) &&
      hasParticle(head, 'が') &&
      hasHeadClass(head, 'person', 'animal'),
  ],
  // Distant items of a list share a semantic class.
  [
    6,
    ({ dependent, head, isAdjacent }) =>
      hasParticle(dependent, '、') &&
      !isAdjacent &&
      getHeadLexeme(dependent).semanticClass !== getHeadLexeme(head).semanticClass &&
      !head.marker?.conjunction &&
      head.focusParticles.length === 0,
  ],
  // と seldom lists a person with a thing.
  [
    5,
    ({ dependent, head, isAdjacent }) =>
      hasParticle(dependent, 'と') &&
      isPerson(dependent) !== isPerson(head) &&
      !(isAdjacent && getHeadWord(dependent).isUnknown),
  ],
  // A verb between the two nouns takes the と phrase as its partner.
  [
    4,
    ({ dependent, siblings }) =>
      hasParticle(dependent, 'と') &&
      siblings.some(
        (sibling) => sibling.category === 'verb' && (isAnimatePhrase(dependent) || takesPartner(sibling)),
      ),
  ],
  [UNGRAMMATICAL_COST, ({ dependent }) => hasParticle(dependent, 'と') && !isNoun(dependent)],
];

/** Whether `dependent` is an earlier item of the list that `head` continues. */
export function isListItem(dependent: Phrase, head: Phrase): boolean {
  if (!isNoun(head) || dependent.predicate || dependent.isAdnominal || dependent.isTopic) return false;
  if (isQuestionWord(head) && !isQuestionWord(dependent)) return false;
  if (hasParticle(dependent, '、') && head.predicate && isPronoun(dependent)) return false;
  const isPaired =
    hasFocus(dependent, 'も') &&
    hasFocus(head, 'も') &&
    dependent.marker === head.marker &&
    !isQuantityPhrase(head);
  return (
    isPaired ||
    (dependent.marker?.conjunction !== undefined &&
      !(head.predicate && hasParticle(dependent, 'と') && getHeadLexeme(head).kind === 'adjective'))
  );
}
