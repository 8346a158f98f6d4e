import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasHeadClass, isAnimatePhrase, isPronoun } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasFocus,
  hasModal,
  isOrderMood,
  type Phrase,
} from '../tree';
import { isFilled, lacksObject, OBJECT, SUBJECT, type RoleInput, type RoleMap } from './role-map';

const HANDLING_VERB =
  /^(動かす|運ぶ|搬送する|預か|預ける|寝か[せす]|待たせる|連れ|起こす|乗せる|迎え|残す|案内する|通す|受け入れる)/;
const DEPENDENT_PERSON = /子|赤ちゃん|患者|けが人|病人|客|利用者|高齢者|息子|娘/;

type TopicTest = (topic: Phrase, input: RoleInput, roles: RoleMap) => boolean;

/** ペットは飼えません is a rule about pets. */
function isRegulatedAnimal(topic: Phrase, { head, predicate }: RoleInput): boolean {
  const isRule =
    hasModal(predicate, MODALS.prohibition, MODALS.permission) || getHeadWord(head).lemma.startsWith('飼');
  return isRule && hasHeadClass(topic, 'animal');
}

/** A name of unknown class before a potential is a product or a service: スイカは使えます. */
function isProductName(topic: Phrase, { predicate }: RoleInput): boolean {
  const { kind, semanticClass } = getHeadLexeme(topic);
  return kind === 'name' && !semanticClass && hasFeature(predicate, 'potential');
}

/** A thing does not act, and neither does what a verb treats as one. */
const isThing: TopicTest = (topic, input) => {
  if (!isAnimatePhrase(topic)) return true;
  return (
    input.lexemes[0].verb !== undefined && (isRegulatedAnimal(topic, input) || isProductName(topic, input))
  );
};

/** のこと marks an object: 彼のことは好きじゃない. */
const isMarkedByKoto: TopicTest = (topic) => hasFocus(topic, 'こと');

/** The patient in 患者さんは動かさないで and the injured in けが人は病院に運んだ are handled by someone else. */
const isHandledPerson: TopicTest = (topic, { head, predicate }) => {
  const isHandling =
    HANDLING_VERB.test(getHeadWord(head).lemma) ||
    (hasFeature(predicate, 'causative') && predicate.mood !== 'statement');
  return isHandling && topic.words.some(({ surface }) => DEPENDENT_PERSON.test(surface));
};

/** The listener acts in お姉さんも連れて来て, and the sister does not. */
const isBareNounInOrder: TopicTest = (topic, { lexemes, predicate }) =>
  lexemes[0].verb !== undefined && isOrderMood(predicate.mood) && !topic.isTopic && !isPronoun(topic);

/** 嘘つきは嫌いだ tells who is disliked, not who dislikes. */
const isTargetOfFeeling: TopicTest = (topic, { head, lexemes: [lexeme] }, roles) => {
  const isFeeling = lexeme.verb !== undefined && lexeme.roles?.[SUBJECT] === OBJECT;
  const isOnlyNoun = roles.size === 1 && getHeadLexeme(topic).kind === 'noun';
  return isFeeling && isOnlyNoun && topic.isTopic && !head.isAdnominal;
};

/** Nothing is answered in 何も答えない. */
const isEmptyAnswer: TopicTest = (topic, { lexemes }) =>
  getHeadLexeme(topic).tl === 'kahit ano' && lexemes.some(({ verb }) => verb?.pivot === 'に');

/** 健康診断は受ける is the collocation 健康診断を受ける. */
const isCollocationPartner: TopicTest = (topic, { lexemes: [lexeme] }) =>
  hasFlag(lexeme, 'keep') && lexeme.roles?.[OBJECT] === '{sa}' && !isAnimatePhrase(topic);

/** A thing takes no orders: 荷物はここに置いて. */
const isThingInOrder: TopicTest = (topic, input, roles) =>
  input.lexemes[0].verb !== undefined && input.predicate.mood !== 'statement' && isThing(topic, input, roles);

/** A thing has no abilities (カードは使えます), although a vehicle or a place may hold people. */
const isThingInPotential: TopicTest = (topic, input, roles) =>
  input.lexemes[0].verb !== undefined &&
  hasFeature(input.predicate, 'potential') &&
  !hasHeadClass(topic, 'vehicle', 'place') &&
  isThing(topic, input, roles);

/** These topics are the object of a predicate that takes one. */
const TRANSITIVE_OBJECT_TESTS = [
  isThing,
  isMarkedByKoto,
  isHandledPerson,
  isBareNounInOrder,
  isTargetOfFeeling,
];
/** These are the object even when the lexicon lists none for the predicate. */
const UNLISTED_OBJECT_TESTS = [isEmptyAnswer, isCollocationPartner, isThingInOrder, isThingInPotential];

/** Whether `topic`, a phrase with は or without a particle, is the object of its predicate. */
export function isObject(topic: Phrase, roles: RoleMap, input: RoleInput): boolean {
  if (isFilled(roles, OBJECT, input)) return false;
  const applies = (test: TopicTest): boolean => test(topic, input, roles);
  return (
    (lacksObject(roles, input) && TRANSITIVE_OBJECT_TESTS.some(applies)) ||
    UNLISTED_OBJECT_TESTS.some(applies)
  );
}
