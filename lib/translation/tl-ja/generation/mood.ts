// Whether an infinitive is a command, an invitation or a statement.
import { getAspect, getPronoun, hasGoverningModal, isAnimate, listDependents } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import {
  hasDependent,
  hasPastAdverbial,
  isHope,
  isImminent,
  isNonVolitional,
  isProhibited,
} from '../clause-queries';
import { INVOLUNTARY_VERBS } from '../grammar/verbs';
import type { Context, Mood } from './context';
import type { Roles } from './roles';

export function getCommandMood(clause: Clause, verb: Lexeme, roles: Roles, context: Context): Mood {
  const actor = getPronoun(roles.actor);
  const isMarkedRequest = hasDependent(clause, 'request') || isProhibited(clause);
  if (context.level !== 'main' || hasGoverningModal(clause)) return 'statement';

  if (actor?.isInclusive && !hasPastAdverbial(clause) && !isHope(clause)) return 'invitation';
  const isWishAboutOther = actor?.person === 3 && (isHope(clause) || clause.enclitics.includes('sana'));
  if (isMarkedRequest && !isWishAboutOther) return 'request';
  const isInvoluntary =
    INVOLUNTARY_VERBS.has(verb.entry.senses[0].ja) &&
    !/^(um|mag)$/.test(actor ? (verb.entry.affixClass ?? '') : '') &&
    verb.entry.tl !== 'maging';
  // "Lalo kang gumanda" reports a change.
  const isChange =
    verb.entry.senses[0].ja.endsWith('なる') &&
    listDependents(clause, 'adverb').some(({ adverb }) => adverb.span.key.endsWith('lalo'));
  const isAccidental = isNonVolitional(verb) || isInvoluntary || isChange;
  if (context.isQuestion || isAccidental || hasPastAdverbial(clause) || hasDependent(clause, 'modal'))
    return 'statement';
  if (isNegated(clause) || clause.enclitics.includes('sana') || isImminent(clause)) return 'statement';
  if (roles.actor) return actor?.person === 2 ? 'request' : 'statement';
  if (
    context.precedingFrame &&
    (context.continuesSeries || (isAnimate(context.precedingFrame.subject) && getAspect(verb) === 'unmarked'))
  )
    return context.precedingFrame.mood ?? 'statement';
  // A weather verb has no actor, and is no command: umulan.
  const isImpersonal =
    /が|(なる|られる|まれる|される)$/.test(verb.entry.senses[0].ja.replace(/上が|下が|曲が|ながら/, '')) &&
    verb.entry.tl !== 'maging';
  return isImpersonal ? 'statement' : 'request';
}
