import { LINKS } from '../grammar/links';
import { hasFlag } from '../lexicon';
import { hasHeadClass, isAnimatePhrase, isPerson } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  getParticle,
  hasFeature,
  hasParticle,
  isComplement,
  isCondition,
  isOrderMood,
  isTemporal,
} from '../tree';
import { ARGUMENT_PENALTIES } from './argument-costs';
import {
  GENITIVE_SUBJECT_ADJECTIVES,
  isAttributiveAdjective,
  isGenitive,
  isNoun,
  isQuantityPhrase,
  isRelative,
  isSpecific,
  UNGRAMMATICAL_COST,
  type Attachment,
  type Penalty,
} from './attachment';
import { isListItem, LIST_ITEM_PENALTIES } from './list-items';
import { TOPIC_PENALTIES } from './topic-costs';

/** The last noun of a label takes the phrases that no predicate does. */
const VERBLESS_ROOT_COST = 30;
const UNMARKED_TOPIC_COST = 5;

/** Whether a の phrase is the subject of the relative clause after it: 私の好きな本. */
function isGenitiveSubject({ dependent, head, isAdjacent }: Attachment): boolean {
  if (getParticle(dependent) !== 'の' || !isAdjacent || !isRelative(head) || isTemporal(dependent))
    return false;
  const { lemma } = getHeadWord(head);
  if (head.category === 'verb')
    return (
      isPerson(dependent) ||
      hasHeadClass(dependent, 'body') ||
      /^(ある|いる|かかる|つく|入る|出る)$/.test(lemma)
    );
  const isAttribute =
    !isSpecific(dependent) && !isPerson(dependent) && /^(高い|低い|長い|短い|強い|弱い)$/.test(lemma);
  return GENITIVE_SUBJECT_ADJECTIVES.test(lemma) || isAttribute;
}

/** Whether the noun is what a greeting is for, even with a clause after it: 合格おめでとう、よかったね. */
function isGreetingOccasion({ dependent, head, isAdjacent }: Attachment): boolean {
  const takesOccasion = head.category === 'interjection' && getHeadLexeme(head).template !== undefined;
  const isBareNoun =
    isNoun(dependent) && !dependent.predicate && !dependent.isTopic && hasParticle(dependent, '', 'を');
  return takesOccasion && isAdjacent && isBareNoun && !isAnimatePhrase(dependent) && !isTemporal(dependent);
}

/** The father is spoken to in お父さん、薬を飲むのを忘れないで, and is not listed with the medicine. */
function isVocative({ dependent, head, previous, next, isRoot }: Attachment): boolean {
  const isOpeningPerson = !previous && isPerson(dependent) && hasParticle(dependent, '、');
  if (!isOpeningPerson || !isRoot) return false;
  // The speaker of ママ、私の靴はどこ？ is an owner, and not the second item of a list.
  if (getHeadLexeme(next).tl === 'ako' && isGenitive(next)) return head.predicate?.isQuestion === true;
  return !isAnimatePhrase(next) && isOrderMood(head.predicate?.mood ?? 'statement');
}

/** Whether the clause reports what nobody chooses (熱が下がらず, 歩けず), and so cannot be an order as 無理せず can. */
function isInvoluntary({ dependent, previous }: Attachment): boolean {
  const { isPotential, lexemes } = getHeadWord(dependent);
  return (
    isPotential ||
    dependent.category !== 'verb' ||
    hasFlag(lexemes[0], 'impersonal') ||
    lexemes[0].tl.startsWith('maka') ||
    (dependent.predicate !== null && hasFeature(dependent.predicate, 'potential')) ||
    (previous !== undefined && hasParticle(previous, 'が'))
  );
}

/** Whether a negative clause passes over the condition that it is part of: 眠れず、痛む場合は、来てください. */
function skipsOwnCondition(attachment: Attachment): boolean {
  const { dependent, head, siblings } = attachment;
  const isNegativeClause = dependent.link === LINKS.sequence && dependent.predicate?.layers[0].isNegative;
  const condition = isNegativeClause ? siblings.find(isCondition) : undefined;
  if (!condition || head.predicate?.layers[0].isPast) return false;
  // 予約せず、来院した場合 describes one past case.
  const isPastCase = condition.link?.isOfficial === true && condition.predicate?.layers[0].isPast === true;
  return isPastCase || isInvoluntary(attachment);
}

const NOUN_MODIFIER_PENALTIES: Penalty[] = [
  [UNGRAMMATICAL_COST, (attachment) => !isNoun(attachment.head) && !isGenitiveSubject(attachment)],
  // A modifier before a comma skips the next modifier.
  [3, ({ dependent, head }) => dependent.hasComma && head.isAdnominal],
  // 重い describes the illness in 重い腎臓の病気.
  [
    2,
    ({ dependent, head, following }) =>
      dependent.category !== 'noun' &&
      isGenitive(head) &&
      hasHeadClass(head, 'body') &&
      following !== undefined &&
      hasHeadClass(following, 'illness'),
  ],
  // The clause of 昨日買った日本の本 describes the book, not the name.
  [3, ({ dependent, head }) => dependent.predicate !== null && isGenitive(head) && isSpecific(head)],
  // The number of 2冊の日本の本 counts the books.
  [
    3,
    ({ dependent, head }) =>
      isQuantityPhrase(dependent) && isGenitive(head) && isSpecific(head) && !isQuantityPhrase(head),
  ],
  // An adverbial time such as 昨日 takes no modifier.
  [
    4,
    ({ dependent, head }) =>
      getHeadLexeme(head).kind === 'time' && ((!head.marker && !head.isTopic) || isPerson(dependent)),
  ],
];

const CLAUSE_PENALTIES: Penalty[] = [
  [6, skipsOwnCondition],
  // Being busy is the reason for the whole of 忙しくて寝る時間がない.
  [
    2,
    ({ dependent, head }) =>
      dependent.category === 'adjective' &&
      dependent.link === LINKS.sequence &&
      isRelative(head) &&
      head.category === 'verb' &&
      !head.predicate?.layers[0].isNegative,
  ],
  // A たり clause belongs to the next one.
  [
    6,
    ({ dependent, siblings }) =>
      dependent.link === LINKS.example && siblings.some(({ predicate }) => predicate?.isListed),
  ],
  // The condition of 痛かったら、痛いと言ってください is on the request, and 聞いたら、無理だと言われた tells when.
  [
    3,
    ({ dependent, head, following }) =>
      dependent.link?.type === 'adverbial' &&
      dependent.link.strength === 2 &&
      isComplement(head) &&
      !!following?.predicate &&
      (following.predicate.mood === 'request' ||
        (dependent.link === LINKS.consequence &&
          dependent.hasComma &&
          following.predicate.layers[0].isPast &&
          /^(聞く|尋ねる|相談する|電話する|頼む|行く|言う)$/.test(getHeadWord(dependent).lemma))),
  ],
  // A clause with "but" or "so" does not fit inside a relative clause.
  [
    15,
    ({ dependent, head }) =>
      isRelative(head) && dependent.link?.type === 'coordinate' && dependent.link.strength === 3,
  ],
  // A comma rarely falls inside a relative clause.
  [6, ({ dependent, head }) => isRelative(head) && dependent.hasComma && dependent.link !== LINKS.question],
  // An adjective before a noun governs no verb.
  [8, ({ dependent, head }) => isAttributiveAdjective(head) && dependent.category === 'verb'],
  // A clause does not depend on one with a weaker link.
  [
    4,
    ({ dependent: { link, hasComma }, head }) => {
      if (!link || !head.link || link.type === 'quotation' || link.type === 'question') return false;
      const isWithinClause = head.link.type !== 'coordinate' || !head.hasComma;
      return head.link.strength < link.strength || (hasComma && isWithinClause && head.link.strength < 3);
    },
  ],
  // The reason of 渡しますので、あるか見てください is that of the request, and is not asked about.
  [
    3,
    ({ dependent, head }) =>
      dependent.hasComma && dependent.link === LINKS.reason && head.link === LINKS.question,
  ],
  // An independent clause before a comma stays outside a quotation.
  [
    3,
    ({ dependent, head }) =>
      dependent.hasComma && dependent.link?.strength === 3 && head.link?.type === 'quotation',
  ],
];

function sumPenalties(penalties: Penalty[], attachment: Attachment): number {
  return penalties.reduce((sum, [cost, applies]) => (applies(attachment) ? sum + cost : sum), 0);
}

export function getAttachmentCost(attachment: Attachment): number {
  const { dependent, head, isAdjacent, isRoot } = attachment;
  if (dependent.category === 'conjunction' || dependent.category === 'interjection')
    return isRoot ? 0 : UNGRAMMATICAL_COST / 2;
  if (isGreetingOccasion(attachment) || isVocative(attachment)) return 0;
  if (dependent.isAdnominal) return sumPenalties(NOUN_MODIFIER_PENALTIES, attachment);
  if (isListItem(dependent, head)) return sumPenalties(LIST_ITEM_PENALTIES, attachment);
  const isDegree = getHeadWord(dependent).lexemes.some(({ kind }) => kind === 'degree') && !dependent.marker;
  const isGradable =
    ['adjective', 'quantity'].includes(getHeadLexeme(head).kind) ||
    (head.category === 'adverb' && getHeadLexeme(head).tl.startsWith('nang '));
  // ほとんど and あまり go with the negation at the end, past an attributive adjective.
  const requiresLaterNegation =
    /^(ほとんど|あまり|あんまり)$/.test(getHeadWord(dependent).surface) &&
    head.isAdnominal &&
    !head.predicate?.layers[0].isNegative &&
    !isRoot;
  if (isDegree && isAdjacent && isGradable && !requiresLaterNegation) return 0;
  const isRangeStart =
    hasParticle(dependent, 'から') && /^(まで|へ)$/.test(getParticle(head)) && head.isAdnominal;
  if (isRangeStart) return 0;
  if (!head.predicate) return isRoot ? VERBLESS_ROOT_COST : UNGRAMMATICAL_COST;
  if (dependent.predicate) return sumPenalties(CLAUSE_PENALTIES, attachment);
  // A noun before a comma that starts no list is a topic or a form of address.
  const isUnmarkedTopic = /^[、や]$/.test(getParticle(dependent));
  if (isUnmarkedTopic) return UNMARKED_TOPIC_COST + sumPenalties(TOPIC_PENALTIES, attachment);
  return sumPenalties(dependent.isTopic ? TOPIC_PENALTIES : ARGUMENT_PENALTIES, attachment);
}
