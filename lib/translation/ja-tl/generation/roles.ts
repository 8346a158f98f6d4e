import { MODALS } from '../grammar/modals';
import { hasFlag, type Lexeme } from '../lexicon';
import {
  findSuffix,
  getHeadLexeme,
  getHeadWord,
  getParticle,
  isTemporal,
  type Phrase,
  type Predicate,
} from '../tree';
import { isExistential, isTransitive, OBJECT, SUBJECT } from './clause-model';
import { isAnimate } from './marking';

/** The role of a topic that owns the subject: 象 in 象は鼻が長い. */
export const POSSESSOR = 'possessor';
/** The role of a phrase without a particle that tells when or how much. */
export const ADVERBIAL = 'adverbial';
/** The role of a topic that only sets the scene. */
export const SETTING = 'setting';

export type Roles = Map<Phrase, string>;

export interface RoleInput {
  predicate: Predicate;
  lexemes: [Lexeme, ...Lexeme[]];
  /** The nominal dependents, in source order. */
  nominals: Phrase[];
  isNominalPredicate: boolean;
  /** The roles that a collocation's noun or a quoted clause already fills. */
  filledRoles: string[];
}

const UNMARKED = '';

/** The first word of a compound name decides, as in 田中さん. */
export function isAnimatePhrase(phrase: Phrase): boolean {
  const suffix = phrase.words.length > 1 ? findSuffix(getHeadWord(phrase)) : undefined;
  if (!suffix) return isAnimate(getHeadLexeme(phrase));
  return hasFlag(suffix, 'title') || isAnimate(suffix.semanticClass ? suffix : phrase.words[0].lexemes[0]);
}

function listPhrases(roles: Roles, role: string): Phrase[] {
  return [...roles].filter(([, phraseRole]) => phraseRole === role).map(([phrase]) => phrase);
}

function hasRole(roles: Roles, role: string, { filledRoles }: RoleInput): boolean {
  return filledRoles.includes(role) || listPhrases(roles, role).length > 0;
}

function getInitialRole(phrase: Phrase, input: RoleInput): string {
  const particle = getParticle(phrase);
  if (particle === 'の') return SUBJECT;
  if (particle === 'へ' && !input.nominals.some((nominal) => getParticle(nominal) === 'から')) return 'に';
  if (particle === UNMARKED && !phrase.isTopic && getHeadWord(phrase).quotation) return 'と';
  if (particle !== UNMARKED && particle !== '、' && particle !== 'や') return particle;
  const isOnlyTopic =
    phrase.isTopic &&
    getHeadLexeme(phrase).kind !== 'time' &&
    input.isNominalPredicate &&
    input.nominals.length === 1;
  const isAdverbial =
    isTemporal(phrase) ||
    (getHeadLexeme(phrase).kind === 'quantity' &&
      !phrase.isTopic &&
      phrase.dependents.every((dependent) => !dependent.isAdnominal));
  return isAdverbial && !isOnlyTopic ? ADVERBIAL : UNMARKED;
}

/** ある and いる: the thing that exists is the object of "may", and its owner is the subject. */
function resolveExistence(roles: Roles, input: RoleInput): void {
  if (!hasRole(roles, OBJECT, input)) {
    const entity = listPhrases(roles, SUBJECT).pop() ?? listPhrases(roles, UNMARKED).pop();
    if (entity) roles.set(entity, OBJECT);
  }
  const owner = listPhrases(roles, 'に').find((phrase) => getHeadLexeme(phrase).semanticClass === 'person');
  if (owner && !hasRole(roles, UNMARKED, input)) roles.set(owner, SUBJECT);
}

/** With 好き, 分かる, a potential or たい, が marks the object. */
function resolveNominativeObject(roles: Roles, input: RoleInput): void {
  const { predicate, lexemes } = input;
  const candidate = listPhrases(roles, SUBJECT).pop();
  if (!candidate || hasRole(roles, OBJECT, input)) return;
  const isDerived =
    predicate.features.includes('potential') ||
    predicate.layers.some(({ modal }) => modal === MODALS.desire || modal === MODALS.difficulty);
  const isExperiencer =
    getParticle(candidate) === 'の' ||
    (isAnimatePhrase(candidate) && hasFlag(getHeadLexeme(candidate), 'question'));
  const isListed = lexemes[0].roles?.[SUBJECT] === OBJECT && !(isExperiencer && isAnimatePhrase(candidate));
  const isSkill =
    getHeadLexeme(candidate).semanticClass === 'language' &&
    listPhrases(roles, UNMARKED).some(isAnimatePhrase);
  if (isListed || isSkill || (isDerived && isTransitive(lexemes) && !isAnimatePhrase(candidate)))
    roles.set(candidate, OBJECT);
}

function resolveUnmarked(phrase: Phrase, roles: Roles, input: RoleInput): string {
  const { predicate, lexemes } = input;
  const isPassive = predicate.features.includes('passive');
  const takesObject =
    (isTransitive(lexemes) || lexemes[0].roles?.[SUBJECT] === OBJECT) &&
    !isPassive &&
    !hasRole(roles, OBJECT, input);
  const isLastUnmarked = listPhrases(roles, UNMARKED).length === 1;
  const isOrder =
    predicate.mood !== 'statement' && lexemes[0].verb !== undefined && !hasRole(roles, OBJECT, input);
  const { kind, semanticClass } = getHeadLexeme(phrase);
  const isActivity =
    hasFlag(lexemes[0], 'personal') ||
    hasRole(roles, SUBJECT, input) ||
    (hasRole(roles, OBJECT, input) && !hasFlag(lexemes[0], 'stative'));
  if (
    semanticClass === 'time' &&
    kind === 'noun' &&
    isActivity &&
    lexemes[0].verb &&
    !isExistential(input) &&
    (!takesObject || predicate.mood === 'statement') &&
    !hasFlag(lexemes[0], 'impersonal')
  )
    return SETTING;
  if (
    semanticClass === 'organization' &&
    predicate.features.includes('potential') &&
    !takesObject &&
    !predicate.layers[0].isPast
  )
    return SETTING;
  // VISAは使えます: a name of unknown class is what can be used.
  const isThing =
    !isAnimatePhrase(phrase) ||
    (kind === 'name' && !semanticClass && predicate.features.includes('potential'));
  const isAffected =
    predicate.features.includes('potential') &&
    getHeadWord(phrase).lemma !== '' &&
    semanticClass !== 'animal' &&
    semanticClass !== 'vehicle' &&
    !hasRole(roles, OBJECT, input) &&
    semanticClass !== 'place';
  if (isThing && (takesObject || isOrder || isAffected) && isLastUnmarked) return OBJECT;
  const subject = listPhrases(roles, SUBJECT)[0];
  if (!subject) {
    const hasOwner = !isLastUnmarked && !takesObject && !lexemes[0].verb;
    if (hasOwner) return isAnimatePhrase(phrase) ? POSSESSOR : SETTING;
    return !isLastUnmarked && !isAnimatePhrase(phrase) ? SETTING : SUBJECT;
  }
  if (takesObject) return OBJECT;
  const canOwn = getHeadLexeme(subject).kind === 'noun' && getHeadLexeme(phrase).semanticClass !== 'place';
  return canOwn && (isAnimatePhrase(phrase) || !lexemes[0].verb) ? POSSESSOR : SETTING;
}

/** Tagalog marks the doer and the undergoer the same way in every voice, so a passive is undone. */
function resolvePassive(roles: Roles, input: RoleInput): void {
  const [patient] = listPhrases(roles, SUBJECT);
  if (patient) roles.set(patient, hasRole(roles, OBJECT, input) ? 'に' : OBJECT);
  const agent = input.nominals.find((phrase) => {
    const { semanticClass } = getHeadLexeme(phrase);
    const isAgentive = isAnimatePhrase(phrase) || semanticClass === 'vehicle';
    return getParticle(phrase) === 'によって'
      ? isAgentive
      : /^(に|から)$/.test(getParticle(phrase)) && isAgentive && semanticClass !== 'organization';
  });
  if (agent) roles.set(agent, SUBJECT);
}

/** In 友達に手伝ってもらう the friend helps. */
function resolveFavour(roles: Roles, input: RoleInput): void {
  // In 警察に電話してほしい the police are called, and do not call.
  const isAddressee = (phrase: Phrase): boolean =>
    getHeadLexeme(phrase).semanticClass === 'organization' && hasFlag(input.lexemes[0], 'speaker');
  const agent = [...listPhrases(roles, 'に'), ...listPhrases(roles, 'から')].find(
    (phrase) => isAnimatePhrase(phrase) && !isAddressee(phrase),
  );
  if (!agent) return;
  for (const receiver of listPhrases(roles, SUBJECT))
    roles.set(receiver, hasRole(roles, OBJECT, input) ? 'に' : OBJECT);
  roles.set(agent, SUBJECT);
}

/** Decides who does what to whom: the role of each of `input.nominals`. */
export function resolveRoles(input: RoleInput): Roles {
  const { predicate, lexemes, nominals } = input;
  const roles: Roles = new Map(nominals.map((phrase) => [phrase, getInitialRole(phrase, input)]));
  if (isExistential(input)) resolveExistence(roles, input);
  else resolveNominativeObject(roles, input);
  for (const phrase of listPhrases(roles, UNMARKED)) roles.set(phrase, resolveUnmarked(phrase, roles, input));

  const isWish = predicate.layers.some(({ modal }) => modal === MODALS.wishOfOther);
  if (predicate.features.includes('passive')) {
    resolvePassive(roles, input);
  } else if (predicate.features.includes('favourReceived') || isWish) {
    resolveFavour(roles, input);
  }
  for (const [phrase, role] of roles) {
    const listedRole =
      (role === getParticle(phrase) || getParticle(phrase) === 'へ') && role !== SUBJECT
        ? lexemes[0].roles?.[role]
        : undefined;
    if (listedRole && !listedRole.includes('{') && !hasRole(roles, listedRole, input))
      roles.set(phrase, listedRole);
  }
  return roles;
}
