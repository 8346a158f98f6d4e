// The particles of a verb's arguments other than its subject.
import {
  getPronoun,
  hasClass,
  isAnimate,
  isGerund,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated, isPartialNegation } from '../analysis/negation';
import type { NounPhrase } from '../analysis/tree';
import { hasFrontedSubject, isWhat } from '../clause-queries';
import { SA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import {
  CHANGE_VERBS,
  EXPERIENCE_VERBS,
  GOAL_VERBS,
  INJURY_VERBS,
  INSTRUMENT_VERBS,
  INVOLUNTARY_VERBS,
  SOURCE_VERBS,
} from '../grammar/verbs';
import { REGARDING_VERBS } from '../grammar/viewpoint-verbs';
import type { LexiconSense } from '../lexicon/store';
import type { Constituent } from './context';
import type { Roles } from './roles';
import type { VerbUse } from './verb-senses';

export function isAmountOfChange({ head }: NounPhrase, sense: LexiconSense): boolean {
  return head.type === 'amount' && CHANGE_VERBS.has(sense.ja) && sense.ja !== 'なる';
}

/** "Pinunasan ng basahan ang mesa" does it with the ng phrase, where a verb of putting or giving would move it. */
export function isInstrument(theme: NounPhrase, sense: LexiconSense, roles: Roles): boolean {
  return (
    !roles.isActorVoice &&
    (roles.undergoer ?? roles.actor) !== undefined &&
    INSTRUMENT_VERBS.has(sense.ja) &&
    !isAnimate(theme) &&
    theme.head.type !== 'amount'
  );
}

function getThemeParticle(
  theme: NounPhrase,
  sense: LexiconSense,
  roles: Roles,
  hasSaPhrase: boolean,
): Notation {
  if (theme.head.type === 'clock' || theme.head.type === 'date') return 'に';
  if (isAmountOfChange(theme, sense)) return '';
  if (sense.ja === 'する' && sense.particle === 'と') return 'を';
  if (!roles.isActorVoice) return isInstrument(theme, sense, roles) ? 'で' : 'を';
  if (theme.head.type === 'amount' && !sense.isTransitive && !hasClass(theme, 'money')) return '';
  if (hasClass(theme, 'place') && GOAL_VERBS.has(sense.ja) && !sense.isTransitive) return 'に';
  if (sense.particle === 'が' || (sense.particle && !hasSaPhrase && !sense.isTransitive))
    return sense.particle;
  // The ng phrase of an involuntary intransitive verb is its cause: nabasa ng ulan.
  const isInvoluntary = INVOLUNTARY_VERBS.has(sense.ja) || INJURY_VERBS.has(sense.ja);
  return !sense.isTransitive && isInvoluntary && !EXPERIENCE_VERBS.has(sense.ja) ? 'で' : 'を';
}

function getUndergoerParticle(
  undergoer: NounPhrase,
  verb: Lexeme,
  sense: LexiconSense,
  hasTheme: boolean,
  isNegative: boolean,
): Notation {
  if (verb.entry.voice === 'beneficiary' && isAnimate(undergoer)) return sense.particle ?? 'の ため に';
  // The で of 覆う or 包む is for what it is done with.
  if (sense.particle === 'で' && INSTRUMENT_VERBS.has(sense.ja)) return 'を';
  if (hasTheme && sense.ja === '撮る') return 'の';
  if (isWhat(undergoer) && /^(言う|答える)$/.test(sense.ja)) return 'と';
  if (sense.ja === '分かる' && hasClass(undergoer, 'person') && isNegative) return 'の 言う=いう こと が';
  if (REGARDING_VERBS.has(sense.ja) && hasClass(undergoer, 'person') && getPronoun(undergoer))
    return `の こと ${sense.particle ?? 'を'}`;
  // With bilhan, and in a request with paki-, the person is whom it is got for.
  const isSource =
    SOURCE_VERBS.has(sense.ja) && verb.entry.tl !== 'bilhan' && !verb.steps.includes('request');
  if (hasTheme) return sense.particle ?? (isSource ? 'から' : 'に');
  // The に of pahiramin or pakainin is for a person; a thing as its ang phrase is what is lent or fed.
  const isCausedObject =
    verb.entry.affixClass === 'pa-in' &&
    hasClass(undergoer, 'thing', 'vehicle', 'document', 'money', 'clothing', 'food');
  if (isCausedObject) return 'を';
  return sense.particle ?? (verb.entry.voice === 'actor' && !sense.isTransitive ? 'が' : 'を');
}

/** Lists the roles other than the subject, with their particles. */
export function listComplements(
  { clause, verb, roles, context }: VerbUse,
  sense: LexiconSense,
  isPassive: boolean,
  hasTheme: boolean,
): Constituent[] {
  const hasSaPhrase = listDependents(clause, 'oblique').some(
    ({ preposition, phrase }) => preposition === SA && !hasClass(phrase, 'time'),
  );
  const complements: Constituent[] = [];
  if (roles.actor && (isPassive || roles.experiencer)) {
    const isAuthor =
      isPassive && !isAnimate(roles.undergoer) && hasClass(roles.actor, 'person', 'organization');
    complements.push({
      phrase: roles.actor,
      particle: isAuthor ? 'に よって' : isPassive || isAnimate(roles.actor) ? 'に' : 'が',
    });
  }
  if (roles.undergoer && !isPassive) {
    const particle = getUndergoerParticle(roles.undergoer, verb, sense, hasTheme, isNegated(clause));
    // What ay puts first stays first when no other topic is said: ごみは収集日に出してください.
    const isTopic =
      context.level === 'main' &&
      hasFrontedSubject(clause) &&
      roles.undergoer.head.type === 'word' &&
      (!roles.actor || getPronoun(roles.actor)?.person === 2) &&
      !isPartialNegation(clause);
    complements.push(
      isTopic && particle === 'を'
        ? { phrase: roles.undergoer, particle: 'は', isTopic }
        : { phrase: roles.undergoer, particle },
    );
  }
  roles.themes.forEach((phrase, index) =>
    complements.push({
      phrase,
      particle: index > 0 ? 'で' : getThemeParticle(phrase, sense, roles, hasSaPhrase),
    }),
  );
  for (const { phrase } of listArguments(clause, 'bare')) {
    if (!isGerund(phrase))
      complements.push({ phrase, particle: sense.ja === 'なる' || sense.ja === 'する' ? 'に' : 'と' });
  }
  // A verb that has its own を takes no second one: 車の先を越す.
  return complements.map((each) =>
    each.particle === 'を' && sense.ja.includes('を') ? { ...each, particle: 'の' } : each,
  );
}
