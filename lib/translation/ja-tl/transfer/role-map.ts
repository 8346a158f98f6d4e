import type { Lexeme } from '../lexicon';
import { hasHeadClass, isTransitive } from '../semantics';
import { hasFeature, type Phrase, type Predicate } from '../tree';

/** The two core roles are named by the particles that mark them in an active clause. */
export const SUBJECT = 'が';
export const OBJECT = 'を';
/** A topic that owns the subject: 象 in 象は鼻が長い. */
export const POSSESSOR = 'possessor';
/** A phrase without a particle that tells when or how much. */
export const ADVERBIAL = 'adverbial';
/** A topic that only sets the scene. */
export const SETTING = 'setting';
/** The person for whom something is done: the speaker of 作ってくれた. */
export const BENEFICIARY = 'beneficiary';
/** The one who wants someone else to act: 先生 in 先生は母に来てほしい. */
export const WISHER = 'wisher';
/** The person whom a question or an order addresses. */
export const VOCATIVE = 'vocative';
/** A topic or a bare noun whose role is not decided yet. */
export const UNMARKED = '';

/** The role of each nominal dependent, in source order: one of the constants above, or its particle. */
export type RoleMap = Map<Phrase, string>;

export interface RoleInput {
  head: Phrase;
  predicate: Predicate;
  lexemes: [Lexeme, ...Lexeme[]];
  nominals: Phrase[];
  /** Whether a quoted clause or an infinitive is the object. */
  hasClausalObject: boolean;
}

export function listByRole(roles: RoleMap, role: string): Phrase[] {
  return [...roles].filter(([, phraseRole]) => phraseRole === role).map(([phrase]) => phrase);
}

export function isFilled(roles: RoleMap, role: string, { hasClausalObject }: RoleInput): boolean {
  return (role === OBJECT && hasClausalObject) || listByRole(roles, role).length > 0;
}

/** Whether the predicate takes an object and has none yet. */
export function lacksObject(roles: RoleMap, input: RoleInput): boolean {
  const { lexemes, predicate } = input;
  const takesObject =
    isTransitive(lexemes) || hasFeature(predicate, 'causative') || lexemes[0].roles?.[SUBJECT] === OBJECT;
  return takesObject && !hasFeature(predicate, 'passive') && !isFilled(roles, OBJECT, input);
}

export function findBodyObject(roles: RoleMap): Phrase | undefined {
  return listByRole(roles, OBJECT).find((phrase) => hasHeadClass(phrase, 'body'));
}
