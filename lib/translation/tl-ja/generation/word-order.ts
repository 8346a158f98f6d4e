// Puts everything before the predicate in Japanese order.
import { getPronoun, getVerb, hasClass, isCopular, listDependents } from '../analysis/features';
import type { Clause, Dependent, Oblique } from '../analysis/tree';
import { BODY_PART, KAYSA, SA } from '../grammar/prepositions';
import { SPEAKER } from '../grammar/pronouns';
import { FAVOUR_VERBS } from '../grammar/verbs';
import { getAspectualAdverb, translateAdverb } from './adverbs';
import { isIndirectQuestion, translateIndirectQuestion } from './complements';
import { getObliqueConstituent, translateConstituent } from './constituents';
import { createInnerContext, type Constituent, type Context, type Frame } from './context';
import { endClause } from './endings';
import { isSubjectFirst, listSubordinates, translateSubordinateClause } from './linked-clauses';
import { join, type Phrase } from './phrase';
import { adoptTopic, translateSubject } from './subject';

/** The places in a clause, from left to right. */
const POSITIONS = [
  'setOff',
  'subject',
  'time',
  'adverb',
  'oblique',
  'complement',
  'bodyPart',
  'clause',
  'manner',
  'preverbal',
] as const;

interface PlacedPhrase {
  position: (typeof POSITIONS)[number];
  phrase: Phrase;
}

/** A request or くれる implies that it is for the speaker. */
function isImpliedSpeaker({ phrase, particle }: Constituent, frame: Frame): boolean {
  const isFavour = frame.mood === 'request' || frame.predicate.text === 'くれる';
  const isRecipient = particle === 'に' || FAVOUR_VERBS.has(frame.predicate.text);
  return isFavour && isRecipient && getPronoun(phrase) === SPEAKER && phrase.modifiers.length === 0;
}

function getObliquePosition(
  { preposition, phrase }: Oblique,
  { particle }: Constituent,
): PlacedPhrase['position'] {
  if (particle.endsWith('、')) return 'setOff';
  if (preposition === BODY_PART) return 'bodyPart';
  return hasClass(phrase, 'time') && preposition !== KAYSA ? 'time' : 'oblique';
}

function placeConstituents(frame: Frame, isNegative: boolean, context: Context): PlacedPhrase[] {
  const firstSaPhrase = frame.obliques.find(
    ({ preposition, phrase }) => preposition === SA && !hasClass(phrase, 'time'),
  );
  const obliques = frame.obliques.map((oblique) => {
    const constituent = getObliqueConstituent(oblique, frame.governor, oblique === firstSaPhrase, isNegative);
    return { constituent, position: getObliquePosition(oblique, constituent) };
  });
  return [
    ...obliques,
    ...frame.complements.map((constituent) => ({ constituent, position: 'complement' as const })),
  ]
    .filter(({ constituent }) => !isImpliedSpeaker(constituent, frame))
    .map(({ constituent, position }) => ({
      position,
      phrase: translateConstituent(constituent, isNegative, context),
    }));
}

/** Places a dependent that the frame has no role for. */
function placeDependent(
  dependent: Dependent,
  clause: Clause,
  isNegative: boolean,
  context: Context,
): PlacedPhrase | undefined {
  switch (dependent.type) {
    case 'adverb':
    case 'manner': {
      // A degree adverb grades the complement of maging: mas naging madali.
      const gradesComplement = isCopular(getVerb(clause)) && listDependents(clause, 'complement').length > 0;
      const isClose = (dependent.type === 'manner' || dependent.adverb.rule.isDegree) && !gradesComplement;
      return {
        position: isClose ? 'manner' : 'adverb',
        phrase: translateAdverb(dependent, clause, isNegative, context),
      };
    }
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
        ? { position: 'clause', phrase: translateIndirectQuestion(dependent.clause, context) }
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

export function translateBody(
  clause: Clause,
  frame: Frame,
  isNegative: boolean,
  outerContext: Context,
): Phrase {
  const context = adoptTopic(frame, outerContext);
  const subject = translateSubject(clause, frame, isNegative, outerContext);
  const subordinates = join(
    ...listSubordinates(clause).map((each) => translateSubordinateClause(each, context)),
  );
  const encliticAdverbs = join(
    clause.enclitics.includes('talaga') ? '本当に=ほんとうに' : '',
    getAspectualAdverb(clause, frame, isNegative, context),
  );
  const hasComplement = listDependents(clause, 'complement').length > 0;
  const phrases: PlacedPhrase[] = [
    {
      position: 'subject',
      phrase: isSubjectFirst(clause, context) ? join(subject, subordinates) : join(subordinates, subject),
    },
    { position: 'adverb', phrase: encliticAdverbs },
    ...placeConstituents(frame, isNegative, context),
    ...clause.dependents.flatMap((dependent) => placeDependent(dependent, clause, isNegative, context) ?? []),
    { position: hasComplement ? 'clause' : 'preverbal', phrase: join(frame.preverbal) },
  ];
  phrases.sort((first, second) => POSITIONS.indexOf(first.position) - POSITIONS.indexOf(second.position));
  return join(...phrases.map(({ phrase }) => phrase));
}
