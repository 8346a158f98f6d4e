import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasHeadClass, isAnimatePhrase, isPerson } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  getParticle,
  hasFeature,
  hasFocus,
  hasModal,
  hasParticle,
  isAddressed,
  isComplement,
  isPlainTopic,
  isTemporal,
  type Phrase,
} from '../tree';
import {
  GENITIVE_SUBJECT_ADJECTIVES,
  isAttributiveAdjective,
  isNoun,
  isRelative,
  type Penalty,
} from './attachment';
import { takesPartner } from './list-items';

const DATIVE_ADJECTIVES =
  /^(近い|必要|いい|良い|悪い|強い|弱い|詳しい|便利|有害|有効|最適|不可欠|重要|十分|ふさわしい|優しい|やさしい|ない|適切|特有)$/;

const DOCUMENT_VERBS = /書|記|載|ある|貼|添|押|同封|必要|含|示|定め|基づ|登録|入/;
const DATIVE_VERBS = /^(借りる|貸す|もらう|あげる|渡す|送る|頼む|教わる|習う|預ける|払う|返す)$/;

/** Whether the adjective `head` takes an argument with the particle of `dependent`: 駅に近い, 私より若い. */
function takesArgument(head: Phrase, dependent: Phrase): boolean {
  const particle = getParticle(dependent);
  if (isTemporal(dependent) || !isNoun(dependent)) return false;
  const { lemma } = getHeadWord(head);
  if (particle === 'が') return !isPerson(dependent) || GENITIVE_SUBJECT_ADJECTIVES.test(lemma);
  return (
    particle === 'より' ||
    getHeadLexeme(head).roles?.[particle] !== undefined ||
    (particle === 'に' && DATIVE_ADJECTIVES.test(lemma))
  );
}

function isReporting(phrase: Phrase | undefined): boolean {
  if (!phrase?.predicate || hasFeature(phrase.predicate, 'passive')) return false;
  return getHeadWord(phrase).lemma === '言う' && phrase.predicate.layers[0].isProgressive;
}

function takesDative(head: Phrase): boolean {
  const { lexemes } = getHeadWord(head);
  return (
    !!head.predicate?.features.length ||
    DATIVE_VERBS.test(getHeadWord(head).lemma) ||
    lexemes.some(
      (lexeme) =>
        lexeme.roles?.['に'] ||
        lexeme.verb?.pivot === 'に' ||
        hasFlag(lexeme, 'speaker') ||
        hasFlag(lexeme, 'speech'),
    )
  );
}

/** Whether `phrase` is grammatical only with a negation: しか, 誰も, めったに. */
function requiresNegation(phrase: Phrase): boolean {
  return (
    hasFocus(phrase, 'しか') ||
    /^(誰も|何も|全然|めったに|滅多に|決して|一度も|二度と|少しも|必ずしも)$/.test(
      getHeadWord(phrase).surface,
    )
  );
}

/** Whether the one who performs `phrase` takes に: 来てほしい, 来てもらう, 来させる. */
function hasDativeAgent(phrase: Phrase | undefined): boolean {
  const predicate = phrase?.predicate;
  return (
    !!predicate &&
    (hasFeature(predicate, 'favourReceived', 'causative') || hasModal(predicate, MODALS.wishOfOther))
  );
}

export const ARGUMENT_PENALTIES: Penalty[] = [
  // The form is where one writes in 用紙に飲んでいる薬を書く.
  [
    3,
    ({ dependent, head, following }) =>
      isRelative(head) &&
      hasParticle(dependent, 'に') &&
      hasHeadClass(dependent, 'document') &&
      !!following &&
      hasParticle(following, 'を', 'の') &&
      !DOCUMENT_VERBS.test(getHeadWord(head).lemma),
  ],
  // The car also performs the main verb of 車が止まらずに走る.
  [
    3,
    ({ dependent, head }) =>
      hasParticle(dependent, 'が') &&
      (head.link === LINKS.omission || head.link === LINKS.simultaneity) &&
      (isAnimatePhrase(dependent) || hasHeadClass(dependent, 'vehicle')),
  ],
  // 知らない人 is a stranger, and has no subject of its own.
  [
    3,
    ({ dependent, head, following, isAdjacent }) =>
      isAdjacent &&
      hasParticle(dependent, 'が') &&
      isRelative(head) &&
      getHeadWord(head).surface === '知ら' &&
      !!following &&
      isPerson(following) &&
      hasParticle(following, 'に', 'から', 'と'),
  ],
  // The と of 飲める薬と飲めない薬 joins two nouns.
  [
    4,
    ({ dependent, head }) =>
      hasParticle(dependent, 'と') &&
      isRelative(head) &&
      head.category === 'verb' &&
      getHeadLexeme(dependent).kind === 'noun' &&
      !isAnimatePhrase(dependent) &&
      !getHeadWord(dependent).quotation &&
      !takesPartner(head),
  ],
  // The son is told in 息子に帰れと言った.
  [
    2,
    ({ dependent, head, following }) =>
      (head.link === LINKS.intent || (isComplement(head) && isAddressed(head))) &&
      hasParticle(dependent, 'に') &&
      isPerson(dependent) &&
      /^(言う|頼む)$/.test(following ? getHeadWord(following).lemma : ''),
  ],
  // The husband comes in 夫に迎えに来てほしい.
  [
    3,
    ({ dependent, head, following }) =>
      head.link?.isGoal === true &&
      hasParticle(dependent, 'に') &&
      isPerson(dependent) &&
      hasDativeAgent(following),
  ],
  // The しか of 水しか飲めなくなった needs the negated predicate.
  [
    7,
    ({ dependent, head }) =>
      requiresNegation(dependent) &&
      !head.predicate?.layers.some(({ isNegative }) => isNegative) &&
      head.link !== LINKS.omission,
  ],
  // A verb has one goal or recipient: 家族の中に belongs to いる in 家族の中にがんにかかった人がいる.
  [
    3,
    ({ dependent, head, siblings }) =>
      isRelative(head) &&
      [dependent, siblings[0]].every(
        (phrase) => phrase && hasParticle(phrase, 'に') && isNoun(phrase) && !isTemporal(phrase),
      ),
  ],
  // Only time passes in 痛みが3日たっても引かない.
  [
    4,
    ({ dependent, head, siblings }) =>
      hasParticle(dependent, 'が') &&
      /^(たつ|経つ|過ぎる)$/.test(getHeadWord(head).lemma) &&
      siblings.some(isTemporal),
  ],
  // Only a verb takes an object.
  [
    20,
    ({ dependent, head }) =>
      hasParticle(dependent, 'を') && head.category !== 'verb' && !getHeadLexeme(head).verb,
  ],
  // A predicate has one subject and one object.
  [
    8,
    ({ dependent, siblings }) =>
      /^[がを]$/.test(getParticle(dependent)) &&
      siblings.some((sibling) => getParticle(sibling) === getParticle(dependent)),
  ],
  // A comma rarely falls inside a relative clause.
  [5, ({ dependent, head }) => dependent.hasComma && isRelative(head)],
  // The time and the destination of 明日店へ買いに行く belong to the motion.
  [
    3,
    ({ dependent, head }) =>
      head.link?.isGoal === true &&
      (isTemporal(dependent) ||
        dependent.category === 'adverb' ||
        /^(へ|まで|から|と|が)$/.test(getParticle(dependent)) ||
        hasHeadClass(dependent, 'place')),
  ],
  // The doctor speaks in 医者に休めと言われた.
  [
    6,
    ({ dependent, head, following }) =>
      (isComplement(head) || head.link === LINKS.intent) &&
      hasParticle(dependent, 'に', 'から') &&
      isAnimatePhrase(dependent) &&
      !!following?.predicate &&
      hasFeature(following.predicate, 'passive'),
  ],
  // The doctor has no role in the relative clause of 医師に熱を下げる薬を出された.
  [
    3,
    ({ dependent, head, following, isAdjacent }) =>
      (!isAdjacent || (following !== undefined && hasParticle(following, 'を') && !isPerson(following))) &&
      isRelative(head) &&
      hasParticle(dependent, 'に') &&
      isPerson(dependent) &&
      !takesDative(head),
  ],
  // A thing is never the subject of a request.
  [
    8,
    ({ dependent, head }) =>
      hasParticle(dependent, 'が') &&
      head.predicate?.mood === 'request' &&
      !head.predicate.isQuestion &&
      !isAnimatePhrase(dependent),
  ],
  // と言っている reports someone else's words, so the person with が is the one who speaks.
  [
    3,
    ({ dependent, head, previous, following }) =>
      isComplement(head) &&
      hasParticle(dependent, 'が') &&
      isPerson(dependent) &&
      !(previous && isPlainTopic(previous)) &&
      isReporting(following),
  ],
  // これが is the subject of the copula in これが買った本です.
  [
    4,
    ({ dependent, head }) =>
      isRelative(head) && hasParticle(dependent, 'が') && /^[こそあ]れ$/.test(getHeadWord(dependent).surface),
  ],
  // A comma shows that the phrase skips the subordinate clause after it.
  [2, ({ dependent, head, isAdjacent }) => dependent.hasComma && isAdjacent && head.link !== null],
  // An adjective before a noun takes only an adjacent argument of its own.
  [
    6,
    ({ dependent, head, isAdjacent }) =>
      isAttributiveAdjective(head) && !(isAdjacent && takesArgument(head, dependent)),
  ],
  // A phrase such as 天気予報によると covers a whole clause.
  [
    4,
    ({ dependent, head }) =>
      !!dependent.marker?.isFronted &&
      (isRelative(head) || head.link?.strength === 1 || head.link === LINKS.concession),
  ],
  // An argument rarely reaches across a clause that ends with a comma.
  [
    2,
    ({ head, siblings }) =>
      siblings.some((sibling) => sibling.link !== null && sibling.hasComma) && !isRelative(head),
  ],
];
