import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, hasHeadClass, isAnimatePhrase } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasModal,
  hasParticle,
  type Phrase,
} from '../tree';
import {
  isFilled,
  lacksObject,
  listByRole,
  OBJECT,
  POSSESSOR,
  SETTING,
  SUBJECT,
  UNMARKED,
  type RoleInput,
  type RoleMap,
} from './role-map';
import { isObject } from './topic-object';

/** A day is the object of these verbs, and tells when with any other. */
const SCHEDULING_VERB = /^(決|変|選|知|覚|忘|教|書|記入|確認|伝|分か|わか|指定)/;
/** An event or a thing is the cause of these feelings: あの試合は興奮した. */
const EMOTION_VERB =
  /^(驚く|泣く|困る|疲れる|焦る|慌てる|怒る|飽きる|迷う|悩む|(?:びっくり|がっかり|感動|緊張|興奮|安心|心配|苦労|退屈|後悔|満足|ほっと|いらいら|イライラ)する)$/;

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
  // The company acts in 会社は労働者を解雇できない and 会社は罰金を引けない.
  const isAgent = head.dependents.some(
    (noun) => hasParticle(noun, 'を') && hasHeadClass(noun, 'person', 'money'),
  );
  const statesPossibility = hasFeature(predicate, 'potential') && !predicate.layers[0].isPast;
  return hasClass(lexeme, 'organization') && statesPossibility && !isAgent;
}

/** A thing neither feels (この薬は眠くなる), walks (この靴は歩きやすい), wants nor answers (その件は返事する). */
function isThingBeforePersonalVerb(topic: Phrase, { head, lexemes, predicate }: RoleInput): boolean {
  const [verb] = lexemes;
  const lexeme = getHeadLexeme(topic);
  if (isAnimatePhrase(topic)) return false;
  const isFelt =
    ['ma', 'in', 'an'].includes(verb.verb?.affixClass ?? '') &&
    hasClass(lexeme, 'substance', 'food', 'drink', 'thing');
  const isStimulus =
    EMOTION_VERB.test(getHeadWord(head).lemma) &&
    hasClass(lexeme, 'event', 'abstract', 'document', 'thing', 'money');
  const isRated = hasModal(predicate, MODALS.ease, MODALS.difficulty);
  const isWish = ['gusto', 'ayaw'].includes(verb.tl) && lexeme.kind === 'noun';
  const isSubjectMatter =
    lexemes.some((each) => each.verb?.pivot === 'に') &&
    !hasFeature(predicate, 'passive') &&
    hasClass(lexeme, 'abstract', 'event', 'document');
  return (hasFlag(verb, 'personal') && (isFelt || isRated)) || isStimulus || isWish || isSubjectMatter;
}

function isSetting(topic: Phrase, roles: RoleMap, input: RoleInput): boolean {
  if (!input.lexemes[0].verb) return false;
  if (isOccasion(topic, roles, input)) return true;
  return (
    !lacksObject(roles, input) && (isLocation(topic, roles, input) || isThingBeforePersonalVerb(topic, input))
  );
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
