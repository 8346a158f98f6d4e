import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, hasHeadClass, isAnimatePhrase, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasFocus,
  hasModal,
  isOrderMood,
  type Phrase,
} from '../tree';
import {
  isFilled,
  listByRole,
  OBJECT,
  POSSESSOR,
  SETTING,
  SUBJECT,
  UNMARKED,
  type RoleInput,
  type RoleMap,
} from './role-map';

/** A day is the object of these verbs, and tells when with any other. */
const SCHEDULING_VERB = /^(決|変|選|知|覚|忘|教|書|記入|確認|伝|分か|わか|指定)/;

const HANDLING_VERB =
  /^(動かす|運ぶ|搬送する|預か|預ける|寝か[せす]|待たせる|連れ|起こす|乗せる|迎え|残す|案内する|通す|受け入れる)/;
const DEPENDENT_PERSON = /子|赤ちゃん|患者|けが人|病人|客|利用者|高齢者|息子|娘/;

function lacksObject(roles: RoleMap, input: RoleInput): boolean {
  const { lexemes, predicate } = input;
  const takesObject =
    isTransitive(lexemes) || hasFeature(predicate, 'causative') || lexemes[0].roles?.[SUBJECT] === OBJECT;
  return takesObject && !hasFeature(predicate, 'passive') && !isFilled(roles, OBJECT, input);
}

/** 休みの日は掃除する says when, where 日は決めた names what was decided. */
function isOccasion(topic: Phrase, roles: RoleMap, input: RoleInput): boolean {
  const [verb] = input.lexemes;
  if (!hasHeadClass(topic, 'time') || hasFlag(verb, 'impersonal')) return false;
  if (lacksObject(roles, input))
    return getHeadWord(topic).surface.endsWith('日') && !SCHEDULING_VERB.test(getHeadWord(input.head).lemma);
  return hasFlag(verb, 'personal') || (isFilled(roles, OBJECT, input) && !hasFlag(verb, 'stative'));
}

/** 病院は行った, 外は雪が降る and この会社は年金に入れる say where. */
function isLocation(topic: Phrase, roles: RoleMap, input: RoleInput): boolean {
  const { head, predicate } = input;
  const lexeme = getHeadLexeme(topic);
  const isDestination =
    hasClass(lexeme, 'place', 'organization') && /^(行く|通う)$/.test(getHeadWord(head).lemma);
  if (isDestination && !isFilled(roles, 'に', input)) return true;
  if (hasClass(lexeme, 'place')) return hasArgument(head, 'が') && !isFilled(roles, OBJECT, input);
  return (
    hasClass(lexeme, 'organization') && hasFeature(predicate, 'potential') && !predicate.layers[0].isPast
  );
}

/** A thing neither feels (この薬は眠くなる), walks (この靴は歩きやすい), wants nor answers (その件は返事する). */
function isThingBeforePersonalVerb(topic: Phrase, { lexemes, predicate }: RoleInput): boolean {
  const [verb] = lexemes;
  const lexeme = getHeadLexeme(topic);
  if (isAnimatePhrase(topic)) return false;
  const isFelt =
    ['ma', 'in', 'an'].includes(verb.verb?.affixClass ?? '') &&
    hasClass(lexeme, 'substance', 'food', 'drink', 'thing');
  const isRated = hasModal(predicate, MODALS.ease, MODALS.difficulty);
  const isWish = ['gusto', 'ayaw'].includes(verb.tl) && lexeme.kind === 'noun';
  const isSubjectMatter =
    lexemes.some((each) => each.verb?.pivot === 'に') &&
    !hasFeature(predicate, 'passive') &&
    hasClass(lexeme, 'abstract', 'event', 'document');
  return (hasFlag(verb, 'personal') && (isFelt || isRated)) || isWish || isSubjectMatter;
}

function isSetting(topic: Phrase, roles: RoleMap, input: RoleInput): boolean {
  if (!input.lexemes[0].verb) return false;
  if (isOccasion(topic, roles, input)) return true;
  return (
    !lacksObject(roles, input) && (isLocation(topic, roles, input) || isThingBeforePersonalVerb(topic, input))
  );
}

/** The patient in 患者さんは動かさないで and the injured in けが人は病院に運んだ are handled by someone else. */
function isHandledPerson(topic: Phrase, { head, predicate }: RoleInput): boolean {
  const isHandling =
    HANDLING_VERB.test(getHeadWord(head).lemma) ||
    (hasFeature(predicate, 'causative') && predicate.mood !== 'statement');
  return isHandling && topic.words.some(({ surface }) => DEPENDENT_PERSON.test(surface));
}

/** A thing does not act, so it is the object of a transitive verb, an order or a potential: カードは使えます. */
function isObject(topic: Phrase, roles: RoleMap, input: RoleInput): boolean {
  const { lexemes, predicate } = input;
  const lexeme = getHeadLexeme(topic);
  if (isFilled(roles, OBJECT, input)) return false;
  // のこと marks an object: 彼のことは好きじゃない.
  if (hasFocus(topic, 'こと') && lacksObject(roles, input)) return true;
  // Nothing is answered in 何も答えない, and 健康診断は受ける is 健康診断を受ける.
  const isAnswer = lexeme.tl === 'kahit ano' && lexemes.some(({ verb }) => verb?.pivot === 'に');
  const isPartner =
    hasFlag(lexemes[0], 'keep') && lexemes[0].roles?.[OBJECT] === '{sa}' && !isAnimatePhrase(topic);
  if (isAnswer || isPartner) return true;
  if (isHandledPerson(topic, input) && lacksObject(roles, input)) return true;
  if (!lexemes[0].verb) return lacksObject(roles, input) && !isAnimatePhrase(topic);
  const isPotential = hasFeature(predicate, 'potential');
  // ペットは飼えません is a rule about pets.
  const isRuledAnimal =
    hasClass(lexeme, 'animal') &&
    (hasModal(predicate, MODALS.prohibition, MODALS.permission) ||
      getHeadWord(input.head).lemma.startsWith('飼'));
  const isThing =
    !isAnimatePhrase(topic) ||
    isRuledAnimal ||
    (isPotential && lexeme.kind === 'name' && !lexeme.semanticClass);
  // お姉さんも連れて来て and 嘘つきは嫌いだ are not about what the sister or the liar does.
  const isOrder = isOrderMood(predicate.mood);
  const isDisliked =
    lexemes[0].roles?.[SUBJECT] === OBJECT &&
    lexeme.kind === 'noun' &&
    topic.isTopic &&
    roles.size === 1 &&
    !input.head.isAdnominal;
  if (lacksObject(roles, input) && ((isOrder && lexeme.kind !== 'pronoun' && !topic.isTopic) || isDisliked))
    return true;
  const isAffected = isPotential && !hasClass(lexeme, 'vehicle', 'place');
  return isThing && (lacksObject(roles, input) || predicate.mood !== 'statement' || isAffected);
}

/** Decides the role of a topic or a bare noun, after the phrases before it have theirs. */
export function resolveTopicRole(topic: Phrase, roles: RoleMap, input: RoleInput): string {
  const isVerb = input.lexemes[0].verb !== undefined;
  const isLast = listByRole(roles, UNMARKED).length === 1;
  const isAnimate = isAnimatePhrase(topic);
  // The first topic of ペットは犬も飼えない names the kind.
  const isKind =
    !isLast &&
    listByRole(roles, UNMARKED).every((phrase) => hasHeadClass(phrase, 'animal')) &&
    hasFeature(input.predicate, 'potential');
  if (isKind || isSetting(topic, roles, input)) return SETTING;
  if (isLast && isObject(topic, roles, input)) return OBJECT;

  const [subject] = listByRole(roles, SUBJECT);
  // A thing takes no orders: 水は3日分を用意してください.
  if (!subject && isVerb && !isAnimate && input.predicate.mood !== 'statement') return SETTING;
  if (!subject && isLast) return SUBJECT;
  if (!subject) return !isAnimate ? SETTING : isVerb || lacksObject(roles, input) ? SUBJECT : POSSESSOR;
  if (lacksObject(roles, input)) return OBJECT;
  const canOwn = getHeadLexeme(subject).kind === 'noun' && !hasHeadClass(topic, 'place', 'time');
  return canOwn && (isAnimate || !isVerb) ? POSSESSOR : SETTING;
}
