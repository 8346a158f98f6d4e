import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, isAnimatePhrase, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasFocus,
  hasModal,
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

function lacksObject(roles: RoleMap, input: RoleInput): boolean {
  const { lexemes, predicate } = input;
  const takesObject = isTransitive(lexemes) || lexemes[0].roles?.[SUBJECT] === OBJECT;
  return takesObject && !hasFeature(predicate, 'passive') && !isFilled(roles, OBJECT, input);
}

/** 休みの日は掃除をする says when, and この会社は年金に入れる says where. */
function isSetting(topic: Phrase, roles: RoleMap, input: RoleInput): boolean {
  const { lexemes, predicate } = input;
  const lexeme = getHeadLexeme(topic);
  const isOccasion =
    hasClass(lexeme, 'time') &&
    /日$/.test(getHeadWord(topic).surface) &&
    !SCHEDULING_VERB.test(getHeadWord(input.head).lemma);
  if (!lexemes[0].verb || (lacksObject(roles, input) && !isOccasion)) return false;
  const isDestination =
    hasClass(lexeme, 'place', 'organization') && /^(行く|通う)$/.test(getHeadWord(input.head).lemma);
  if (isDestination && !isFilled(roles, 'に', input)) return true;
  // In 外は雪が降る the verb's translation already holds the subject.
  if (hasClass(lexeme, 'place') && hasArgument(input.head, 'が') && !isFilled(roles, OBJECT, input))
    return true;
  if (hasClass(lexeme, 'organization'))
    return hasFeature(predicate, 'potential') && !predicate.layers[0].isPast;
  // この薬は眠くなる names the cause of what someone feels.
  const isFelt = hasFlag(lexemes[0], 'personal') && ['ma', 'in', 'an'].includes(lexemes[0].verb.affixClass);
  if (isFelt && hasClass(lexeme, 'substance', 'food', 'drink', 'thing')) return true;
  // Someone walks in the shoes of この靴は歩きやすい.
  const isRated = hasFlag(lexemes[0], 'personal') && hasModal(predicate, MODALS.ease, MODALS.difficulty);
  if (isRated && !isAnimatePhrase(topic)) return true;
  // The souvenir in お土産は何がいい wants nothing.
  if (['gusto', 'ayaw'].includes(lexemes[0].tl) && !isAnimatePhrase(topic) && lexeme.kind === 'noun')
    return true;
  // その件は返事します: a matter does not answer.
  const needsPerson = lexemes.some(({ verb }) => verb?.pivot === 'に') && !hasFeature(predicate, 'passive');
  if (needsPerson && hasClass(lexeme, 'abstract', 'event', 'document')) return true;
  const isActivity =
    lacksObject(roles, input) ||
    hasFlag(lexemes[0], 'personal') ||
    (isFilled(roles, OBJECT, input) && !hasFlag(lexemes[0], 'stative'));
  return hasClass(lexeme, 'time') && isActivity && !hasFlag(lexemes[0], 'impersonal');
}

/** A thing does not act, so it is the object of a transitive verb, an order or a potential: カードは使えます. */
function isObject(topic: Phrase, roles: RoleMap, input: RoleInput): boolean {
  const { lexemes, predicate } = input;
  const lexeme = getHeadLexeme(topic);
  if (isFilled(roles, OBJECT, input)) return false;
  // のこと marks an object: 彼のことは好きじゃない.
  if (hasFocus(topic, 'こと') && lacksObject(roles, input)) return true;
  if (!lexemes[0].verb) return lacksObject(roles, input) && !isAnimatePhrase(topic);
  const isPotential = hasFeature(predicate, 'potential');
  // ペットは飼えません is a rule about pets.
  const isRuledAnimal =
    hasClass(lexeme, 'animal') && hasModal(predicate, MODALS.prohibition, MODALS.permission);
  const isThing =
    !isAnimatePhrase(topic) ||
    isRuledAnimal ||
    (isPotential && getHeadWord(input.head).lemma.startsWith('飼')) ||
    (isPotential && lexeme.kind === 'name' && !lexeme.semanticClass);
  // お姉さんも連れて来て and 嘘つきは嫌いだ are not about what the sister or the liar does.
  const isOrder = predicate.mood === 'request' || predicate.mood === 'command';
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
  if (isSetting(topic, roles, input)) return SETTING;
  if (isLast && isObject(topic, roles, input)) return OBJECT;

  const [subject] = listByRole(roles, SUBJECT);
  // A thing takes no orders: 水は3日分を用意してください.
  if (!subject && isVerb && !isAnimate && input.predicate.mood !== 'statement') return SETTING;
  if (!subject && isLast) return SUBJECT;
  if (!subject) return !isAnimate ? SETTING : isVerb || lacksObject(roles, input) ? SUBJECT : POSSESSOR;
  if (lacksObject(roles, input)) return OBJECT;
  const canOwn = getHeadLexeme(subject).kind === 'noun' && !hasClass(getHeadLexeme(topic), 'place', 'time');
  return canOwn && (isAnimate || !isVerb) ? POSSESSOR : SETTING;
}
