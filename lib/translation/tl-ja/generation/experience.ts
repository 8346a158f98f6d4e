// Whether a clause says or asks that something has ever happened: 行ったことがあります.
import { getAspect, getHeadLexeme, hasClass, listDependents } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { getPredicateWord, isOverByNow } from '../clause-queries';
import { EVER } from '../grammar/adverbs';
import { createWordSet } from '../grammar/table';
import { LIFE_EVENT_VERBS, ROUTINE_VERBS, VISITING_VERBS } from '../grammar/verbs';
import type { Context } from './context';
import type { Roles } from './roles';

const MEALS = createWordSet('almusal agahan tanghalian hapunan meryenda kanin pagkain lugaw');

/** Whether the verb says that its actor gets to do or to undergo something. */
function isAttainment({ entry, steps }: Lexeme): boolean {
  return (
    entry.affixClass === 'maka' ||
    entry.affixClass === 'magka' ||
    (steps.includes('ability') && entry.voice === 'actor') ||
    /^(maranasan|masubukan|matikman)$/.test(entry.tl) ||
    LIFE_EVENT_VERBS.has(entry.senses[0].ja)
  );
}

/** Whether the clause names a dish, a sight or a named place, which somebody may never have tried. */
function isNovelty(clause: Clause, { themes }: Roles): boolean {
  switch (getPredicateWord(clause)) {
    case '食べる':
      return themes.some(
        (theme) => hasClass(theme, 'food') && !MEALS.has(getHeadLexeme(theme)?.entry.tl ?? ''),
      );
    case '見る':
      return themes.length > 0;
    case '行く':
      return listDependents(clause, 'oblique').some(
        ({ phrase }) => getHeadLexeme(phrase)?.entry.pos === 'name' && hasClass(phrase, 'place'),
      );
    default:
      return false;
  }
}

/** "Nakita ko na noon" has happened at some time, rather than at a named one. */
function saysEver(clause: Clause): boolean {
  return listDependents(clause, 'adverb').some(
    ({ adverb }) =>
      adverb.rule === EVER ||
      (adverb.span.key.startsWith('minsan n') && !isNegated(clause)) ||
      (adverb.rule.isPast && clause.enclitics.includes('na')),
  );
}

/** "Dalawang beses na akong nakapunta" counts the visits of a lifetime, unless it names a period. */
function countsVisits(clause: Clause): boolean {
  const [count, period] = listDependents(clause, 'oblique')
    .map(({ phrase }) => phrase)
    .filter((phrase) => phrase.head.type === 'amount' || hasClass(phrase, 'time'));
  const isCount = count?.head.type === 'amount' && count.head.unit?.counter.startsWith('回') === true;
  return isCount && !period && isOverByNow(clause) && VISITING_VERBS.has(getPredicateWord(clause));
}

/** `isPast` says whether the verb's aspect alone makes the clause past. */
export function isExperience(
  clause: Clause,
  verb: Lexeme,
  roles: Roles,
  isPast: boolean,
  context: Context,
): boolean {
  if (isPast && (saysEver(clause) || countsVisits(clause))) return true;
  const isOpenEnded = isNegated(clause)
    ? clause.enclitics.includes('pa')
    : context.isQuestion && clause.enclitics.includes('na');
  if (!isOpenEnded || !isAttainment(verb)) return false;
  if (!isNovelty(clause, roles)) return isPast && !ROUTINE_VERBS.has(verb.entry.senses[0].ja);
  return isPast || (getAspect(verb) === 'ongoing' && isNegated(clause));
}
