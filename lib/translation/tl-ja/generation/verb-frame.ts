import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import { isCopular } from '../analysis/clause-costs';
import {
  getAspect,
  getHeadLexeme,
  getPronoun,
  hasClass,
  isAnimate,
  isGerund,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, NounPhrase } from '../analysis/tree';
import { EVERYONE, EVERYTHING } from '../grammar/nouns';
import { BODY_PART, SA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { GOAL_VERBS, INVOLUNTARY_VERBS, VOLITIONAL_VERBS } from '../grammar/verbs';
import { isPotentive } from '../lexicon/senses';
import type { LexiconSense } from '../lexicon/store';
import { applyCollocation } from './collocations';
import { completeVerb } from './complements';
import type { Constituent, Context, Frame } from './context';
import { isNegated } from './negation';
import { deriveVerb, join, translateInStyle, type Inflectable } from './phrase';
import { assignRoles, type Roles } from './roles';
import { applyAspect, expressesAbility, getVerbTense, hasGoverningModal, type VerbTense } from './tense';

function createSense(
  notation: Notation,
  wordClass: LexiconSense['wordClass'],
  particle: string | null = null,
): LexiconSense {
  const { text, reading } = join(notation);
  return { ja: text, reading, wordClass, particle, isTransitive: particle === null };
}

/** magkaroon is "there comes to be", "come to have" or "fall ill with", by its object. */
function selectAcquisitionSense({ actor, themes: [theme] }: Roles): LexiconSense {
  if (hasClass(theme, 'illness') && actor) return createSense('なる', 'godan', 'に');
  if (isAnimate(theme)) return createSense('できる', 'ichidan', 'が');
  return actor && hasClass(theme, 'thing', 'vehicle', 'place', 'money')
    ? createSense('持つ=もつ', 'godan')
    : createSense('ある', 'godan', 'が');
}

/** Selects the first sense that fits the clause's roles. */
function selectSense(
  clause: Clause,
  verb: Lexeme,
  roles: Roles,
  tense: VerbTense,
  context: Context,
): LexiconSense {
  const { senses, tl } = verb.entry;
  if (tl === 'magkaroon' && senses.length > 1) return selectAcquisitionSense(roles);
  const hasObject = roles.isActorVoice
    ? roles.themes.some((theme) => !hasClass(theme, 'place', 'time'))
    : verb.entry.voice === 'actor';
  const [firstSense] = senses;
  const sense = (hasObject && !firstSense.particle && senses.find((each) => each.isTransitive)) || firstSense;
  const isMeeting =
    sense.ja === '見える' &&
    hasClass(roles.undergoer, 'person') &&
    roles.actor &&
    (hasGoverningModal(clause) || getAspect(verb) === 'future');
  if (isMeeting) return createSense('会う=あう', 'godan', 'に');
  const volitionalVerb = VOLITIONAL_VERBS.get(sense.ja);
  const isPerceived =
    /^(見える|聞こえる)$/.test(sense.ja) &&
    (tense.time === 'past' || context.isPunctual) &&
    roles.actor !== undefined &&
    !isNegated(clause);
  if (volitionalVerb && (isPerceived || hasGoverningModal(clause) || tense.mood !== 'statement'))
    return createSense(volitionalVerb.ja, volitionalVerb.wordClass);
  const isToSpeaker = listDependents(clause, 'oblique').some(
    ({ preposition, phrase }) => preposition === SA && getPronoun(phrase)?.ja === 'ここ',
  );
  if (isToSpeaker && /^(行く|着く)$/.test(sense.ja)) return createSense('来る=くる', 'kuru', 'に');
  const recipients = [roles.undergoer, ...listDependents(clause, 'oblique').map(({ phrase }) => phrase)];
  const isGivenToSpeaker =
    /^(あげる|与える)$/.test(sense.ja) &&
    roles.actor &&
    recipients.some((phrase) => getPronoun(phrase)?.person === 1);
  if (isGivenToSpeaker)
    return {
      ...createSense(
        tense.mood === 'request' ? '渡す=わたす' : 'くれる',
        tense.mood === 'request' ? 'godan' : 'ichidan',
      ),
      particle: sense.particle,
    };
  if (
    sense.ja === '言う' &&
    context.isFormal &&
    tense.time === 'past' &&
    roles.actor &&
    !getPronoun(roles.actor)
  )
    return createSense('述べる=のべる', 'ichidan');
  if (
    sense.ja === '言う' &&
    tense.mood === 'request' &&
    recipients.some((phrase) => getPronoun(phrase)?.person === 1)
  )
    return createSense('教える=おしえる', 'ichidan');
  if (sense.ja === '知る' && getAspect(verb) === 'stative' && isNegated(clause) && !roles.undergoer)
    return createSense('分かる=わかる', 'godan', 'が');
  return sense;
}

function getThemeParticle(
  theme: NounPhrase,
  sense: LexiconSense,
  roles: Roles,
  hasSaPhrase: boolean,
): Notation {
  if (!roles.isActorVoice) return 'を';
  if (theme.head.type === 'amount' && !sense.isTransitive && !hasClass(theme, 'money')) return '';
  if (hasClass(theme, 'place') && GOAL_VERBS.has(sense.ja) && !sense.isTransitive) return 'に';
  if (sense.particle === 'が' || (sense.particle && !hasSaPhrase && !sense.isTransitive))
    return sense.particle;
  // The ng phrase of an involuntary intransitive verb is its cause: nabasa ng ulan.
  return !sense.isTransitive &&
    INVOLUNTARY_VERBS.has(sense.ja) &&
    !/^(失う|なくす|感じる|経験する)$/.test(sense.ja)
    ? 'で'
    : 'を';
}

function getUndergoerParticle(verb: Lexeme, sense: LexiconSense, hasTheme: boolean): Notation {
  if (verb.entry.voice === 'beneficiary') return sense.particle ?? 'に';
  if (hasTheme) return sense.particle ?? 'に';
  return sense.particle ?? (verb.entry.voice === 'actor' && !sense.isTransitive ? 'が' : 'を');
}

/** With no actor named or implied, Japanese uses the passive: ibinigay ang gamot. */
function needsPassive(
  clause: Clause,
  verb: Lexeme,
  roles: Roles,
  sense: LexiconSense,
  tense: VerbTense,
  context: Context,
): boolean {
  const isAccident = isPotentive(verb.entry) || verb.steps.includes('ability');
  const isEvent =
    tense.isFinite ||
    (isAccident &&
      roles.undergoer !== undefined &&
      (hasGoverningModal(clause) || isAnimate(roles.undergoer)));
  const hasBodyPart = listDependents(clause, 'oblique').some(({ preposition }) => preposition === BODY_PART);
  // Japanese tells what an animal or a thing did to a person from the person's side: 犬に噛まれた.
  const isAdversative =
    hasClass(roles.undergoer, 'person') &&
    roles.themes.length === 0 &&
    !roles.experiencer &&
    (hasBodyPart || hasClass(roles.actor, 'animal', 'vehicle'));
  if (
    roles.isActorVoice ||
    (roles.actor && !isAdversative) ||
    !isEvent ||
    sense.particle === 'が' ||
    !isJapaneseVerb(sense)
  )
    return false;
  // "How is it taken?" and "what to do" ask about the speaker's own action.
  if (
    tense.time === 'nonPast' &&
    !context.isFormal &&
    (context.isQuestion || (context.antecedent && !getHeadLexeme(context.antecedent)))
  )
    return false;
  const sharesActor =
    context.precedingFrame?.subject !== undefined && isAnimate(context.precedingFrame.subject);
  return (
    !sharesActor &&
    !/を|(もらう|しまう|いる|おく|できる|分かる|知る|忘れる|[めけ]られる|される)$/.test(sense.ja) &&
    (sense.isTransitive === true ||
      (sense.particle === 'に' && !GOAL_VERBS.has(sense.ja) && roles.themes.length === 0))
  );
}

function listComplements(
  clause: Clause,
  verb: Lexeme,
  sense: LexiconSense,
  roles: Roles,
  hasTheme: boolean,
): Constituent[] {
  const hasSaPhrase = listDependents(clause, 'oblique').some(
    ({ preposition, phrase }) => preposition === SA && !hasClass(phrase, 'time'),
  );
  const bareNouns = isCopular(verb)
    ? listArguments(clause, 'bare').filter(({ phrase }) => !isGerund(phrase))
    : [];
  return [
    ...(roles.experiencer && roles.actor
      ? [
          {
            phrase: roles.actor,
            particle: isAnimate(roles.actor) || hasClass(roles.actor, 'vehicle') ? 'に' : 'が',
          },
        ]
      : []),
    ...(roles.undergoer
      ? [{ phrase: roles.undergoer, particle: getUndergoerParticle(verb, sense, hasTheme) }]
      : []),
    ...roles.themes.map((phrase, index) => ({
      phrase,
      particle: index > 0 ? 'で' : getThemeParticle(phrase, sense, roles, hasSaPhrase),
    })),
    ...bareNouns.map(({ phrase }) => ({ phrase, particle: /^(なる|する)$/.test(sense.ja) ? 'に' : 'と' })),
  ];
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

export function createVerbFrame(originalClause: Clause, originalVerb: Lexeme, context: Context): Frame {
  const { clause, constituent, usesSubject } = applyCollocation(originalClause, originalVerb, context);
  const verb = clause.predicate.type === 'verb' ? clause.predicate.lexeme : originalVerb;
  const roles = assignRoles(clause, verb);
  const isCollocatedSubject = usesSubject && roles.isActorVoice;
  const tense = getVerbTense(
    clause,
    verb,
    isCollocatedSubject ? assignRoles(originalClause, verb) : roles,
    context,
  );
  const sense = selectSense(clause, verb, roles, tense, context);
  const hasTheme = roles.themes.length > 0 || (constituent !== undefined && !usesSubject);
  const hasObject = hasTheme || roles.undergoer !== undefined || constituent !== undefined;
  const subject = roles.experiencer ?? roles.actor;
  const completion = completeVerb(clause, verb, sense, hasObject, {
    ...context,
    topic: getPronoun(subject) ?? context.topic,
  });
  const translation = translateInStyle(verb, sense, context.isFormal);
  const base: Inflectable = completion.predicate
    ? { ...completion.predicate, glosses: [...completion.predicate.glosses, ...translation.glosses] }
    : translation;
  const isAbility = expressesAbility(clause, verb, tense, sense.ja, roles.actor !== undefined, context);
  const isPassive = !isAbility && needsPassive(clause, verb, roles, sense, tense, context);
  const voiced = isAbility || isPassive ? deriveVerb(base, isAbility ? 'potential' : 'passive') : base;
  const collocated = constituent && [
    isPassive && usesSubject ? { ...constituent, particle: 'が' } : constituent,
  ];
  const complements = listComplements(
    clause,
    verb,
    sense,
    isPassive ? { ...roles, undergoer: undefined, experiencer: roles.actor } : roles,
    hasTheme,
  ).map((complement) =>
    completion.takesObjectAsSubject && complement.phrase === roles.undergoer
      ? { ...complement, particle: 'が' }
      : complement,
  );
  const frameSubject = isPassive ? roles.undergoer : readAsPeople(subject, sense);
  return {
    subject: frameSubject,
    isPresentational:
      !isAnimate(frameSubject) &&
      !getPronoun(frameSubject) &&
      !hasObject === !isPassive &&
      !isNegated(clause) &&
      !context.isQuestion &&
      tense.time !== 'nonPast',
    omitsSubject: isCollocatedSubject || /^(分かる|わかる)$/.test(sense.ja),
    // A verb that has its own を takes no second one: 車の先を越す.
    complements: [...complements, ...(collocated ?? [])].map((each) =>
      each.particle === 'を' && sense.ja.includes('を') ? { ...each, particle: 'の' } : each,
    ),
    obliques: listDependents(clause, 'oblique'),
    preverbal: join(
      completion.preverbal,
      verb.span.isRepeated ? (/ n(an)?g /.test(verb.span.text) ? 'ずっと' : 'とても') : '',
    ),
    ...applyAspect(voiced, isAbility ? 'できる' : sense.ja, clause, verb, tense),
    governor: {
      verb: sense.ja,
      particle: roles.isActorVoice ? sense.particle : null,
      hasObject: hasObject || !roles.isActorVoice,
      isTransitive: sense.isTransitive,
    },
    mood: tense.mood,
    isVolitional:
      !INVOLUNTARY_VERBS.has(sense.ja) &&
      verb.entry.affixClass !== 'magka' &&
      !isPassive &&
      tense.time !== 'past' &&
      !(
        verb.entry.affixClass === 'ma' &&
        roles.isActorVoice &&
        !/(寝る|座る|聞く|浴びる|学ぶ|入る|行く)$/.test(sense.ja)
      ) &&
      !sense.ja.startsWith('影響') &&
      (!roles.isActorVoice || !subject || isAnimate(subject)) &&
      !isCollocatedSubject,
    hasOtherActor: roles.experiencer !== undefined,
  };
}
