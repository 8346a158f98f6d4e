import type { Lexeme } from '../lexicon';
import { hasHeadClass } from '../semantics';
import type { Phrase, Predicate } from '../tree';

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

export function findBodyObject(roles: RoleMap): Phrase | undefined {
  return listByRole(roles, OBJECT).find((phrase) => hasHeadClass(phrase, 'body'));
}
