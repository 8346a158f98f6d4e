import {
  getPronoun,
  getVerb,
  hasClass,
  isAnimate,
  isGerund,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause, NounPhrase } from '../analysis/tree';
import { EVERYONE, EVERYTHING } from '../grammar/nouns';
import { SA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { SELF_REPORTING_VERBS } from '../grammar/verb-complements';
import {
  CHANGE_VERBS,
  DELIBERATE_MA_VERBS,
  EXPERIENCE_VERBS,
  GOAL_VERBS,
  INJURY_VERBS,
  INVOLUNTARY_VERBS,
  SOURCE_VERBS,
} from '../grammar/verbs';
import { REGARDING_VERBS } from '../grammar/viewpoint-verbs';
import type { LexiconSense } from '../lexicon/store';
import { applyAspect, expressesAbility } from './aspect';
import { applyCollocation } from './collocations';
import { completeVerb } from './complements';
import type { Constituent, Context, Frame } from './context';
import { applyExcess } from './degree';
import { makePassive, needsPassive } from './passive';
import { deriveVerb, join, translateInStyle } from './phrase';
import { assignRoles, type Roles } from './roles';
import { adoptTopic } from './subject';
import { getVerbTense } from './tense';
import { selectVerbSense, type VerbUse } from './verb-senses';
import { applyViewpoint } from './viewpoint';

function isAmountOfChange({ head }: NounPhrase, sense: LexiconSense): boolean {
  return head.type === 'amount' && CHANGE_VERBS.has(sense.ja) && sense.ja !== 'なる';
}

function getThemeParticle(
  theme: NounPhrase,
  sense: LexiconSense,
  roles: Roles,
  hasSaPhrase: boolean,
): Notation {
  if (theme.head.type === 'clock' || theme.head.type === 'date') return 'に';
  if (isAmountOfChange(theme, sense)) return '';
  if (!roles.isActorVoice) return 'を';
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
  if (hasTheme && sense.ja === '撮る') return 'の';
  if (sense.ja === '分かる' && hasClass(undergoer, 'person') && isNegative) return 'の 言う=いう こと が';
  if (REGARDING_VERBS.has(sense.ja) && hasClass(undergoer, 'person') && getPronoun(undergoer))
    return `の こと ${sense.particle ?? 'を'}`;
  if (hasTheme)
    return sense.particle ?? (SOURCE_VERBS.has(sense.ja) && verb.entry.tl !== 'bilhan' ? 'から' : 'に');
  return sense.particle ?? (verb.entry.voice === 'actor' && !sense.isTransitive ? 'が' : 'を');
}

/** lahat is "everyone" when it does something. */
function readAsPeople(subject: NounPhrase | undefined, sense: LexiconSense): NounPhrase | undefined {
  const head = subject?.head;
  if (
    !subject ||
    head?.type !== 'grammatical' ||
    head.noun.rule !== EVERYTHING ||
    INVOLUNTARY_VERBS.has(sense.ja)
  )
    return subject;
  return { ...subject, head: { ...head, noun: { ...head.noun, rule: EVERYONE } } };
}

/** Lists the roles other than the subject, with their particles. */
function listComplements(
  { clause, verb, roles }: VerbUse,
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
  if (roles.undergoer && !isPassive)
    complements.push({
      phrase: roles.undergoer,
      particle: getUndergoerParticle(roles.undergoer, verb, sense, hasTheme, isNegated(clause)),
    });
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

/** Whether the subject can choose to do it, so that puwede is "can" rather than "might". */
function isVolitional({ verb, roles, tense }: VerbUse, sense: LexiconSense): boolean {
  const { affixClass } = verb.entry;
  const isAccident =
    affixClass === 'magka' ||
    (affixClass === 'ma' && roles.isActorVoice && !DELIBERATE_MA_VERBS.has(verb.entry.tl));
  const hasAgent =
    !roles.isActorVoice ||
    !roles.actor ||
    isAnimate(roles.actor) ||
    hasClass(roles.actor, 'organization', 'unit');
  return hasAgent && !isAccident && tense.time !== 'past' && !INVOLUNTARY_VERBS.has(sense.ja);
}

/** Whether the clause announces that something happened to a thing, which then takes が. */
function isAnnouncement(
  { clause, roles, tense, context }: VerbUse,
  subject: NounPhrase | undefined,
): boolean {
  return (
    !isAnimate(subject) &&
    !getPronoun(subject) &&
    !(subject && listModifiers(subject, 'demonstrative').length > 0) &&
    !(tense.time === 'progressive' && !roles.isActorVoice) &&
    !isNegated(clause) &&
    !context.isQuestion &&
    tense.time !== 'nonPast'
  );
}

/** "Iyak nang iyak" goes on and on, and "miss na miss" is intense. */
function getRepetitionAdverb({ span }: Lexeme): Notation {
  if (!span.isRepeated) return '';
  return / n(an)?g /.test(span.text) ? 'ずっと' : 'とても';
}

/** In what somebody says or promises, siya is usually that person, and goes unsaid. */
function getComplementContext({ clause, roles, context }: VerbUse, sense: LexiconSense): Context {
  const actor = roles.experiencer ?? roles.actor;
  const hasAddressee = [
    roles.undergoer,
    ...listDependents(clause, 'oblique').map(({ phrase }) => phrase),
  ].some((phrase) => isAnimate(phrase) && (getPronoun(phrase)?.person ?? 3) === 3);
  return SELF_REPORTING_VERBS.has(sense.ja) && !hasAddressee
    ? adoptTopic({ subject: actor }, context)
    : { ...context, topic: getPronoun(actor) ?? context.topic };
}

export function createVerbFrame(originalClause: Clause, originalVerb: Lexeme, context: Context): Frame {
  const { clause, constituent, usesSubject } = applyCollocation(originalClause, originalVerb, context);
  const verb = getVerb(clause) ?? originalVerb;
  const roles = assignRoles(clause, verb);
  const hasCollocatedSubject = usesSubject && roles.isActorVoice;
  const tense = getVerbTense(
    clause,
    verb,
    hasCollocatedSubject ? assignRoles(originalClause, verb) : roles,
    context,
  );
  const use: VerbUse = { clause, verb, roles, tense, context };
  const sense = selectVerbSense(use);
  const hasTheme =
    roles.themes.some((theme) => !isAmountOfChange(theme, sense)) ||
    (constituent !== undefined && !usesSubject);
  const hasObject = hasTheme || roles.undergoer !== undefined || constituent !== undefined;
  const actor = roles.experiencer ?? roles.actor;

  const completion = completeVerb(clause, verb, sense, hasObject, getComplementContext(use, sense));
  const translation = translateInStyle(verb, sense, context.isFormal);
  const base = completion.predicate
    ? { ...completion.predicate, glosses: [...completion.predicate.glosses, ...translation.glosses] }
    : translation;
  const isAbility = expressesAbility(use, sense.ja);
  const isPassive = !isAbility && needsPassive(use, sense);
  const active = isAbility
    ? deriveVerb(base, 'potential')
    : applyViewpoint(applyExcess(base, clause), use, sense.ja);
  const predicate = isPassive ? makePassive(base, sense, use) : active;

  const complements = listComplements(use, sense, isPassive, hasTheme).map((each) =>
    completion.objectParticle && each.phrase === roles.undergoer
      ? { ...each, particle: completion.objectParticle }
      : each,
  );
  if (constituent)
    complements.push(isPassive && usesSubject ? { ...constituent, particle: 'が' } : constituent);
  const subject = isPassive ? roles.undergoer : readAsPeople(actor, sense);
  return {
    ...applyAspect(predicate, isAbility ? 'できる' : sense.ja, clause, verb, tense),
    subject,
    isPresentational: (isPassive || !hasObject) && isAnnouncement(use, subject),
    omitsSubject: hasCollocatedSubject || sense.ja === '分かる',
    complements,
    obliques: listDependents(clause, 'oblique'),
    preverbal: join(completion.preverbal, getRepetitionAdverb(verb)),
    governor: {
      verb: sense.ja,
      particle: roles.isActorVoice ? sense.particle : (sense.saParticle ?? null),
      hasObject: hasObject || !roles.isActorVoice,
      isTransitive: sense.isTransitive,
    },
    mood: tense.mood,
    isVolitional: !isPassive && !hasCollocatedSubject && isVolitional(use, sense),
    hasOtherActor: roles.experiencer !== undefined,
  };
}
