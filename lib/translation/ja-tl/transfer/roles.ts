import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import {
  hasClass,
  hasHeadClass,
  isAnimatePhrase,
  isExistential,
  isPerson,
  isTransitive,
  takesRecipient,
} from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasModal,
  hasNoun,
  hasParticle,
  isTemporal,
  type Phrase,
} from '../tree';
import { getInitialRole } from './initial-role';
import {
  ADVERBIAL,
  findBodyObject,
  isFilled,
  listByRole,
  OBJECT,
  POSSESSOR,
  SETTING,
  SUBJECT,
  UNMARKED,
  WISHER,
  type RoleInput,
  type RoleMap,
} from './role-map';
import { resolveTopicRole } from './topic-role';

const MESSAGE_VERB = /^(言う|伝える|知らせる|渡す|見せる|黙る)$/;
const SECRET_NOUN = /^(内緒|ないしょ|秘密)$/;
const GRANTING_VERB = /^(適用|支給|給付|交付|配布|配付|還付|付与|授与|貸与|提供|発行|課税)する$/;
const DELIVERY_VERB =
  /^(配る|知らす|知らせる|伝える|送る|贈る|届ける|渡す|返す|払う|支払う|振り込む|与える|課す|義務付ける|(通知|送付|郵送|返却|返金|報告|連絡|請求|公開|処方)する)$/;

/** The person with に is the target of these, and not their owner: 赤ちゃんには影響がない. */
const EFFECT_NOUN = /^(影響|悪影響|効果|効き目|害)$/;

/** ある and いる: the thing that exists is the object of "may", and its owner is the subject. */
function resolveExistence(roles: RoleMap, input: RoleInput): void {
  const [holder] = listByRole(roles, SUBJECT);
  const [held] = listByRole(roles, UNMARKED);
  // カードは会社が持っている tells where the card is: "nasa kumpanya".
  if (holder && held && getHeadWord(input.head).lemma.startsWith('持') && !isAnimatePhrase(held)) {
    roles.set(holder, 'に').set(held, OBJECT);
    return;
  }
  const entity = listByRole(roles, SUBJECT).pop() ?? listByRole(roles, UNMARKED).pop();
  if (entity && !isFilled(roles, OBJECT, input)) roles.set(entity, OBJECT);
  const owner = listByRole(roles, 'に').find(isPerson);
  const isEffect = entity !== undefined && EFFECT_NOUN.test(getHeadWord(entity).lemma);
  if (owner && !isEffect && !isFilled(roles, UNMARKED, input)) roles.set(owner, SUBJECT);
}

/** Whether the が phrase `candidate` undergoes the predicate: 水が飲みたい, 彼が好き, 税額が決定した. */
function isNominativeObject(
  candidate: Phrase,
  roles: RoleMap,
  { head, predicate, lexemes }: RoleInput,
): boolean {
  const lexeme = getHeadLexeme(candidate);
  const isAnimate = isAnimatePhrase(candidate);
  if (lexemes[0].roles?.[SUBJECT] === OBJECT)
    return !(
      isAnimate &&
      (hasParticle(candidate, 'の') ||
        hasFlag(lexeme, 'question') ||
        (head.isAdnominal && lexeme.kind === 'pronoun'))
    );
  if (hasClass(lexeme, 'language'))
    return listByRole(roles, UNMARKED).some(isAnimatePhrase) || hasFeature(predicate, 'potential');
  const hasExperiencer = listByRole(roles, UNMARKED).some(isPerson);
  const takesNominativeObject =
    hasFeature(predicate, 'potential') || hasModal(predicate, MODALS.desire, MODALS.difficulty);
  if (!isTransitive(lexemes)) return false;
  if (isAnimate)
    return (
      takesNominativeObject &&
      (hasExperiencer || (hasClass(lexeme, 'animal') && !hasArgument(head, 'で', 'に')))
    );
  const isSpontaneous =
    getHeadWord(head).lemma.endsWith('する') &&
    hasClass(lexeme, 'money', 'document', 'event') &&
    !hasFeature(predicate, 'passive') &&
    !head.isAdnominal &&
    roles.size === 1;
  return isSpontaneous || takesNominativeObject;
}

function resolveNominativeObject(roles: RoleMap, input: RoleInput): void {
  const candidate = listByRole(roles, SUBJECT).pop();
  if (candidate && !isFilled(roles, OBJECT, input) && isNominativeObject(candidate, roles, input))
    roles.set(candidate, OBJECT);
}

/** The sum in 3万円送る and 300円しか持っていない is the object. */
function resolveAmount(roles: RoleMap, input: RoleInput): void {
  const amount = listByRole(roles, ADVERBIAL).find((phrase) => hasHeadClass(phrase, 'money'));
  const takesObject = isTransitive(input.lexemes) || isExistential(input.lexemes);
  if (amount && takesObject && !isFilled(roles, OBJECT, input) && !hasFeature(input.predicate, 'passive'))
    roles.set(amount, OBJECT);
}

/** The に of 私には分からない and 彼には読めない marks the one who understands or can. */
function resolveDativeSubject(roles: RoleMap, input: RoleInput): void {
  const isExperience =
    input.lexemes[0].roles?.[SUBJECT] === OBJECT || hasFeature(input.predicate, 'potential');
  const experiencer = listByRole(roles, 'に').find((phrase) => phrase.isTopic && isPerson(phrase));
  const isAddressee =
    hasFlag(input.lexemes[0], 'speech') ||
    hasFlag(input.lexemes[0], 'speaker') ||
    input.lexemes[0].roles?.['と'] !== undefined;
  // 子どもには使えません says on whom a medicine may be used.
  const isTarget =
    /^(使う|使える|使用する)$/.test(getHeadWord(input.head).lemma) &&
    getHeadLexeme(experiencer ?? input.head).kind === 'noun';
  if (isExperience && experiencer && !isAddressee && !isTarget && !isFilled(roles, SUBJECT, input))
    roles.set(experiencer, SUBJECT);
}

/** Makes `agent` the subject, and the subject of the Japanese clause the one who is affected. */
function promoteAgent(agent: Phrase | undefined, roles: RoleMap, input: RoleInput): void {
  // The child owns the foot in 子どもが犬に足をかまれた, but receives the letter in 手紙を渡された.
  const isOwner =
    agent !== undefined &&
    (hasFeature(input.predicate, 'passive')
      ? listByRole(roles, OBJECT).length > 0
      : findBodyObject(roles) !== undefined) &&
    !takesRecipient(input.lexemes) &&
    !hasFlag(input.lexemes[0], 'speech');
  const isWish = hasModal(input.predicate, MODALS.wishOfOther) && !hasFeature(input.predicate, 'passive');
  const role = isOwner ? POSSESSOR : isFilled(roles, OBJECT, input) ? 'に' : OBJECT;
  for (const affected of listByRole(roles, SUBJECT)) roles.set(affected, isWish ? WISHER : role);
  if (agent) roles.set(agent, SUBJECT);
}

/** The に of 労働者に適用される marks the goal, and so does that of 結果は家族に知らされる, whose subject is a thing. */
function hasPassiveGoal(roles: RoleMap, { head }: RoleInput): boolean {
  const { lemma } = getHeadWord(head);
  const hasThingSubject = listByRole(roles, SUBJECT).some((patient) => !isAnimatePhrase(patient));
  return GRANTING_VERB.test(lemma) || (hasThingSubject && DELIVERY_VERB.test(lemma));
}

function isPassiveAgent(phrase: Phrase, roles: RoleMap, input: RoleInput): boolean {
  const { lexemes } = input;
  if (input.predicate.isAgentless || (hasParticle(phrase, 'に') && hasPassiveGoal(roles, input)))
    return false;
  const lexeme = getHeadLexeme(phrase);
  const canAct = isAnimatePhrase(phrase) || hasClass(lexeme, 'vehicle');
  if (hasParticle(phrase, 'によって')) return canAct;
  // A verb whose object takes に (影響する) has no other に in the passive than its agent.
  if (hasParticle(phrase, 'に') && lexemes[0].roles?.['に'] === OBJECT) return !isTemporal(phrase);
  // An organisation acts on a person (警察に逮捕された), but receives a thing (市役所に提出された).
  const isRecipient =
    hasClass(lexeme, 'organization') &&
    listByRole(roles, SUBJECT).some((patient) => !isAnimatePhrase(patient));
  const isRangeStart = hasParticle(phrase, 'から') && listByRole(roles, 'まで').length > 0;
  return hasParticle(phrase, 'に', 'から') && canAct && !isRecipient && !isRangeStart;
}

/** The police are called in 警察に電話してほしい, and the mother is not to be told in 母には言わないでほしい. */
function isAddressee(phrase: Phrase, { head, lexemes, predicate }: RoleInput): boolean {
  if (hasHeadClass(phrase, 'organization') && hasFlag(lexemes[0], 'speaker')) return true;
  const isMessage =
    hasModal(predicate, MODALS.wishOfOther) &&
    (MESSAGE_VERB.test(getHeadWord(head).lemma) || hasNoun(head, SECRET_NOUN));
  return isMessage && getHeadLexeme(phrase).tl !== 'ikaw';
}

/** The friend helps in 友達に手伝ってもらう. */
function isBenefactor(phrase: Phrase, input: RoleInput): boolean {
  return hasParticle(phrase, 'に', 'から') && isAnimatePhrase(phrase) && !isAddressee(phrase, input);
}

/** 通訳に来てもらえますか asks for the interpreter to come, because 来る has no other use for a person with に. */
function isThirdPartyRequest({ head, predicate }: RoleInput): boolean {
  const isAsked = predicate.mood === 'request' && predicate.isQuestion;
  return isAsked && /^(来る|行く|診る|見る|手伝う|働く|待つ)$/.test(getHeadWord(head).lemma);
}

/** Applies the verb's own row: に=を makes the に phrase of 気づく its object. */
function applyListedRoles(roles: RoleMap, input: RoleInput): void {
  for (const [phrase, role] of roles) {
    const listedRole =
      role !== SUBJECT && hasParticle(phrase, role, 'へ') ? input.lexemes[0].roles?.[role] : undefined;
    // The child is the one who touches in 子どもに触らせる.
    const isCausee = hasFeature(input.predicate, 'causative') && role === 'に' && isAnimatePhrase(phrase);
    if (listedRole && !isCausee && !listedRole.includes('{') && !isFilled(roles, listedRole, input))
      roles.set(phrase, listedRole);
  }
}

/** The child in 子どもに行かせる is the one made to go, as in 子どもを行かせる. */
function resolveCausee(roles: RoleMap, input: RoleInput): void {
  if (!hasFeature(input.predicate, 'causative') || isTransitive(input.lexemes)) return;
  // The school in 学校を休ませる is not made to do anything.
  for (const object of listByRole(roles, OBJECT))
    if (input.lexemes[0].roles?.[OBJECT] === '{sa}' && !hasHeadClass(object, 'person', 'animal'))
      roles.set(object, SETTING);
  const causee = listByRole(roles, 'に').find(isPerson);
  if (causee && !isFilled(roles, OBJECT, input)) roles.set(causee, OBJECT);
}

/** Decides who does what to whom. A passive is undone, because the Tagalog voice is chosen afresh. */
export function resolveRoles(input: RoleInput): RoleMap {
  const { predicate, lexemes, nominals } = input;
  const roles: RoleMap = new Map(nominals.map((phrase) => [phrase, getInitialRole(phrase, input)]));
  if (isExistential(lexemes)) resolveExistence(roles, input);
  else resolveNominativeObject(roles, input);
  for (const topic of listByRole(roles, UNMARKED)) roles.set(topic, resolveTopicRole(topic, roles, input));

  resolveAmount(roles, input);
  resolveDativeSubject(roles, input);
  const isFavour =
    isThirdPartyRequest(input) ||
    hasFeature(predicate, 'favourReceived') ||
    hasModal(predicate, MODALS.wishOfOther);
  const benefactor = isFavour ? nominals.find((phrase) => isBenefactor(phrase, input)) : undefined;
  if (hasFeature(predicate, 'passive'))
    promoteAgent(
      nominals.find((phrase) => isPassiveAgent(phrase, roles, input)),
      roles,
      input,
    );
  else if (benefactor) promoteAgent(benefactor, roles, input);
  resolveCausee(roles, input);
  applyListedRoles(roles, input);
  return roles;
}
