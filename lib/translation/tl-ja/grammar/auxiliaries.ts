// The Japanese endings that modals and governing verbs become.
import type { WordClass } from '@/lib/dictionary/entry';
import type { ConjugationForm } from '@/lib/japanese/conjugation';

import type { ClauseForm } from './conjunctions';
import type { Notation } from './table';

/** What Japanese adds to a predicate. A leading space in `suffix` starts a new word in the reading. */
export interface Auxiliary {
  /** A clause form keeps the clause's tense; a verb form leaves the tense to the auxiliary. */
  after: { clauseForm: ClauseForm } | { verbForm: ConjugationForm };
  suffix: Notation;
  wordClass: WordClass;
  /** Whether the result is conjugated in the negative, as in なければならない. */
  isNegative?: boolean;
  isPast?: boolean;
}

export function afterVerb(
  verbForm: ConjugationForm,
  suffix: Notation,
  wordClass: WordClass,
  isNegative = false,
): Auxiliary {
  return { after: { verbForm }, suffix, wordClass, isNegative };
}

export function afterClause(
  clauseForm: ClauseForm,
  suffix: Notation,
  wordClass: WordClass,
  isNegative = false,
): Auxiliary {
  return { after: { clauseForm }, suffix, wordClass, isNegative };
}

export const WANT = afterVerb('continuative', 'たい', 'i-adjective');
export const WANT_OTHER = afterVerb('te', ' ほしい', 'i-adjective');
export const MUST_NOT = afterVerb('te', 'は いける', 'ichidan', true);
export const MUST = afterVerb('negativeStem', 'なければ なる', 'godan', true);
export const MAY = afterVerb('te', 'も いい', 'i-adjective');
export const CAN = afterVerb('dictionary', ' こと が できる', 'ichidan');
/** Replaces `CAN` in talk. */
export const POTENTIAL = afterVerb('potential', '', 'ichidan');
/** For a state that is new: 泳げるようになりました. */
export const HAS_BECOME: Auxiliary = { ...afterVerb('dictionary', ' よう に なる', 'godan'), isPast: true };
export const SHOULD = afterVerb('dictionary', ' べき', 'noun');
export const HAD_BETTER = afterVerb('past', ' ほう が いい', 'i-adjective');
export const LIKELY_TO = afterVerb('continuative', 'そう', 'na-adjective');
/** Follows てほしい when the wish is somebody else's. */
export const REPORTED_WISH = afterClause('plain', ' と 思っている=おもっている', 'ichidan');
export const POSSIBLY = afterClause('attributive', ' 可能性=かのうせい が ある', 'godan');
export const THINK = afterClause('plain', ' と 思う=おもう', 'godan');

export const NOT_NECESSARILY = afterClause('attributive', ' わけ', 'noun', true);

/** For a state that is not so: 鳥だったらいい. */
export const WISH = afterClause('past', 'ら いい', 'i-adjective');
export const ADVICE = afterVerb('conditional', ' いい', 'i-adjective');
export const ONLY = afterClause('attributive', ' だけ', 'noun');
export const SOFTENER = afterClause('explanatory', ' の', 'noun');
export const REGRET: Auxiliary = { ...afterVerb('conditional', ' よい', 'i-adjective'), isPast: true };
export const WISHED_OF_LISTENER: Auxiliary = { ...WANT_OTHER, isPast: true };
export const ABOUT_TO: Auxiliary = { ...afterVerb('dictionary', ' ところ', 'noun'), isPast: true };

export const NOTHING_BUT = afterVerb('te', ' ばかり いる', 'ichidan');
export const CANNOT_HELP = afterVerb('negative', 'で は いられる', 'ichidan', true);
export const NO_CHOICE_BUT = afterVerb('dictionary', ' しか ある', 'godan', true);
