// Puts everything before the predicate in Japanese order.
import { getPronoun, getSubject, getVerb, hasClass, isCopular, listDependents } from '../analysis/features';
import type { Clause, Dependent, Oblique } from '../analysis/tree';
import { hasDependent } from '../clause-queries';
import { SENTENCE_ADVERBS } from '../grammar/adverbs';
import { BODY_PART, KAYSA, SA, TOPIC } from '../grammar/prepositions';
import { SPEAKER } from '../grammar/pronouns';
import { CONVERTING_VERBS, FAVOUR_VERBS } from '../grammar/verbs';
import { translateAdverb } from './adverbs';
import { getAspectualAdverb } from './aspectual-adverbs';
import { translateConstituent } from './constituents';
import { createInnerContext, type Constituent, type Context, type Frame } from './context';
import { endClause } from './endings';
import { isIndirectQuestion, translateIndirectQuestion } from './indirect-questions';
import { isSubjectFirst } from './linked-clauses';
import { getObliqueConstituent } from './oblique-particles';
import { join, type Phrase } from './phrase';
import { findSettingTopic, markAsTopic } from './setting-topic';
import { adoptTopic, translateSubject } from './subject';
import { translateSubordinates } from './subordinates';

/** The positions in a clause, from left to right. */
const POSITIONS = [
  'setOff',
  'subject',
  'frequency',
  'time',
  'hour',
  'adverb',
  'indefiniteSubject',
  'standard',
  'extent',
  'person',
  'knownObject',
  'oblique',
  'newSubject',
  'complement',
  'bodyPart',
  'clause',
  'collocation',
  'manner',
  'preverbal',
] as const;

interface PositionedPhrase {
  position: (typeof POSITIONS)[number];
  phrase: Phrase;
}

/** A request or くれる implies that it is for the speaker. */
function isImpliedSpeaker({ phrase, particle }: Constituent, frame: Frame): boolean {
  const isOwnFavour = FAVOUR_VERBS.has(frame.governor?.verb ?? '');
  const isFavour =
    frame.mood === 'request' ||
    frame.predicate.text === 'くれる' ||
    (isOwnFavour && frame.predicate.text.endsWith('くれる'));
  const isRecipient = particle === 'に' || isOwnFavour;
  return isFavour && isRecipient && getPronoun(phrase) === SPEAKER && phrase.modifiers.length === 0;
}

function getObliquePosition(
  { preposition, phrase }: Oblique,
  { particle }: Constituent,
  frame: Frame,
): PositionedPhrase['position'] {
  if (particle.endsWith('、')) return 'setOff';
  if (preposition === BODY_PART) return 'bodyPart';
  if (preposition === TOPIC) return 'subject';
  if (preposition === KAYSA) return 'standard';
  const isDuration = preposition === SA && !particle.endsWith('に') && hasClass(phrase, 'time');
  const isDifference = frame.obliques.some((each) => each.preposition === KAYSA);
  if (phrase.head.type === 'amount' && (isDuration || isDifference)) return 'extent';
  // The hour follows the day: 収集日に8時までに.
  if (phrase.head.type === 'clock') return 'hour';
  if (phrase.head.type === 'grammatical' && phrase.head.noun.rule.ja.includes('中=')) return 'hour';
  if (hasClass(phrase, 'time')) return 'time';
  if (CONVERTING_VERBS.has(frame.governor?.verb ?? '') && /^[にと]$/.test(particle)) return 'collocation';
  return hasClass(phrase, 'person') ? 'person' : 'oblique';
}

/** A person or a pronoun precedes the place that it is sent to: 子供を病院に連れて行く. */
function getComplementPosition(
  { phrase, particle, isCollocated, isTopic }: Constituent,
  hasGoal: boolean,
): PositionedPhrase['position'] {
  if (isCollocated) return 'collocation';
  if (isTopic) return 'subject';
  const isKnown = hasClass(phrase, 'person') || getPronoun(phrase) !== undefined;
  return hasGoal && isKnown && particle !== 'が' ? 'knownObject' : 'complement';
}

function positionConstituents(
  frame: Frame,
  topic: Oblique | undefined,
  isNegative: boolean,
  context: Context,
): PositionedPhrase[] {
  const firstSaPhrase = frame.obliques.find(
    ({ preposition, phrase }) => preposition === SA && !hasClass(phrase, 'time'),
  );
  const obliques = frame.obliques.map((oblique) => {
    const constituent = getObliqueConstituent(oblique, frame.governor, oblique === firstSaPhrase, isNegative);
    const position = getObliquePosition(oblique, constituent, frame);
    return oblique === topic && position !== 'setOff'
      ? { constituent: markAsTopic(constituent), position: 'subject' as const }
      : { constituent, position };
  });
  const hasGoal = obliques.some(
    ({ constituent, position }) => position === 'oblique' && /^(に|へ|まで)$/.test(constituent.particle),
  );
  return [
    ...obliques,
    ...frame.complements.map((constituent) => ({
      constituent,
      position: getComplementPosition(constituent, hasGoal),
    })),
  ]
    .filter(({ constituent }) => !isImpliedSpeaker(constituent, frame))
    .map(({ constituent, position }) => ({
      position,
      phrase: translateConstituent(constituent, isNegative, context),
    }));
}

/** In "Tinanong niya ako kung uuwi ako", the question is about the person asked, who is not named twice. */
function adoptAddressee(clause: Clause, context: Context): Context {
  const phrases = [getSubject(clause), ...listDependents(clause, 'oblique').map(({ phrase }) => phrase)];
  const isAsking = getVerb(clause)?.entry.root === 'tanong' && getVerb(clause)?.entry.voice !== 'actor';
  const addressee = isAsking ? phrases.map(getPronoun).find((pronoun) => pronoun?.person) : undefined;
  return addressee?.person ? { ...context, topic: addressee } : context;
}

/** A question is the topic of a description that has no subject: 誰が勝つかは大切ではありません. */
function positionIndirectQuestion(question: Clause, clause: Clause, context: Context): PositionedPhrase {
  const phrase = translateIndirectQuestion(question, adoptAddressee(clause, context));
  const isTopic =
    /^(adjective|oblique)$/.test(clause.predicate.type) &&
    !hasDependent(clause, 'argument') &&
    context.level === 'main';
  return isTopic ? { position: 'subject', phrase: join(phrase, 'は') } : { position: 'clause', phrase };
}

/** Manner and degree stand by the predicate, and time and attitude early in the clause. */
function isCloseAdverb(dependent: Dependent & { type: 'adverb' | 'manner' }): boolean {
  if (dependent.type === 'adverb') return dependent.adverb.rule.isDegree === true;
  const { ja } = dependent.lexeme.entry.senses[0];
  return !SENTENCE_ADVERBS.has(ja) && !/.(後|後で|後に|前に)$/.test(ja);
}

/** Positions a dependent that the frame has no role for. */
function positionDependent(
  dependent: Dependent,
  clause: Clause,
  isNegative: boolean,
  context: Context,
): PositionedPhrase | undefined {
  switch (dependent.type) {
    case 'adverb':
    case 'manner': {
      // A degree adverb grades the complement of maging: mas naging madali.
      const gradesComplement = isCopular(getVerb(clause)) && hasDependent(clause, 'complement');
      const isFrequency =
        dependent.type === 'adverb' && /^(毎|通常|いつも|どうして|なぜ|以前)/.test(dependent.adverb.rule.ja);
      const phrase = translateAdverb(dependent, clause, isNegative, context);
      const isClose = (isCloseAdverb(dependent) || phrase.text === 'とても') && !gradesComplement;
      return {
        position: isClose ? 'manner' : isFrequency ? 'frequency' : 'adverb',
        phrase,
      };
    }
    case 'negator':
      return { position: 'adverb', phrase: join(dependent.negation === 'emphatic' ? '決して=けっして' : '') };
    case 'modal':
      return { position: 'subject', phrase: join(dependent.modal.rule.adverb) };
    case 'quotation':
      return {
        position: 'clause',
        phrase: join('「', context.translateUtterance(dependent.utterance, context), '」 と'),
      };
    case 'aside':
      return {
        position: 'clause',
        phrase: join('（', context.translateUtterance(dependent.utterance, context), '）'),
      };
    case 'subordinate':
      return isIndirectQuestion(dependent, clause)
        ? positionIndirectQuestion(dependent.clause, clause, context)
        : undefined;
    case 'complement': {
      if ('lexeme' in clause.predicate) return undefined;
      const complement = context.translateClause(
        dependent.clause,
        createInnerContext(context, { isInfinitive: true }),
      );
      return { position: 'clause', phrase: join(endClause(complement, 'explanatory'), 'の は') };
    }
    default:
      return undefined;
  }
}

/** What is news follows its setting (台所でコップが割れた), and 誰も follows もう and まだ. */
function getSubjectPosition(frame: Frame, hasTopic: boolean, context: Context): PositionedPhrase['position'] {
  const head = frame.subject?.head;
  if (head?.type === 'grammatical' && head.noun.rule.negative) return 'indefiniteSubject';
  const isNews = frame.isPresentational && !hasTopic && !frame.subject?.isFocused && context.level === 'main';
  return isNews && !context.isFormal && frame.subject?.modifiers.length === 0 ? 'newSubject' : 'subject';
}

export function translateBody(
  clause: Clause,
  frame: Frame,
  isNegative: boolean,
  clauseContext: Context,
): Phrase {
  const outerContext = { ...clauseContext, explainsPast: false, isIdentification: false };
  const context = adoptTopic(frame, outerContext);
  const subject = translateSubject(clause, frame, isNegative, outerContext);
  const subordinates = translateSubordinates(clause, frame, context);
  const hasTopic = /は、?$/.test(subject.text);
  const encliticAdverbs = join(
    clause.enclitics.includes('talaga') ? '本当に=ほんとうに' : '',
    getAspectualAdverb(clause, frame, isNegative, context),
  );
  const hasComplement = hasDependent(clause, 'complement');
  const opensWithCondition = subordinates.text.startsWith('もし');
  const phrases: PositionedPhrase[] = [
    ...(subordinates.text &&
    hasTopic &&
    !hasClass(frame.subject, 'body') &&
    !opensWithCondition &&
    (isSubjectFirst(clause, context) || !subordinates.text.endsWith('、'))
      ? [{ position: 'subject' as const, phrase: join(subject, subordinates) }]
      : [
          { position: 'subject' as const, phrase: subordinates },
          { position: getSubjectPosition(frame, hasTopic, context), phrase: subject },
        ]),
    { position: 'adverb', phrase: encliticAdverbs },
    ...positionConstituents(frame, findSettingTopic(clause, frame, hasTopic, context), isNegative, context),
    ...clause.dependents.flatMap(
      (dependent) => positionDependent(dependent, clause, isNegative, context) ?? [],
    ),
    { position: hasComplement ? 'clause' : 'preverbal', phrase: join(frame.preverbal) },
  ];
  phrases.sort((first, second) => POSITIONS.indexOf(first.position) - POSITIONS.indexOf(second.position));
  return join(...phrases.map(({ phrase }) => phrase));
}
