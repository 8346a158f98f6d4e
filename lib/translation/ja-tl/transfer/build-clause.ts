import type { ClauseOptions, Context, NounPhrase } from '../context';
import { findDegree } from '../generation/degree';
import { createAnaphor, createPronounPhrase } from '../generation/marking';
import { isNounModifier } from '../generation/noun-phrase';
import { hasHeadClass, isExistential, isTransitive } from '../semantics';
import {
  getHeadWord,
  hasArgument,
  hasNegation,
  hasParticle,
  hasPastTense,
  isComplement,
  type Phrase,
  type Predicate,
} from '../tree';
import { resolveMood, type Argument, type Clause } from './clause-model';
import { findActivityObject, selectSense, type PredicateSense } from './collocations';
import { createComplement, findInfinitivePhrase, generateInfinitive } from './complements';
import { createNominalArguments } from './nominal-arguments';
import { listOmittedArguments } from './omitted-arguments';
import { completePredicate, findGoverningPhrase, selectWordClass } from './predicate';
import { selectRelativeSense } from './relative-sense';
import { SUBJECT } from './role-map';
import { resolveRoles } from './roles';

/** The た of 着いた場合 only orders events, so an adverbial clause is in the past when its main clause is. */
function isInPast({ link }: Phrase, predicate: Predicate, outerContext: Context): boolean {
  const isDependent = link?.type === 'adverbial' || link?.aspect === 'inherited';
  return isDependent ? outerContext.isPast : hasPastTense(predicate);
}

/** Whether the translation holds the subject, as umulan does. With お腹がすく the subject is the belly's owner. */
function includesSubject(phrase: Phrase, { isAbsorbed, partner, isPotential }: PredicateSense): boolean {
  if (!isAbsorbed || !partner || isPotential || isTransitive(getHeadWord(phrase).lexemes)) return false;
  return !partner.link && hasParticle(partner, '', '、', 'が', 'の') && !hasHeadClass(partner, 'body');
}

function findMatrixSubject(
  nominalArguments: Argument[],
  predicate: Predicate,
  context: Context,
): NounPhrase | null {
  const subject = nominalArguments.find(({ role }) => role === SUBJECT);
  if (subject) return createAnaphor(subject.nounPhrase);
  const isSpeaker = !context.isImpersonal && !context.isAddressed && predicate.layers.length > 1;
  return isSpeaker ? createPronounPhrase('ako') : null;
}

/** Returns who has the wish of a quoted てほしい: the subject of the verb that quotes it. */
function findQuotedWisher(nominalArguments: Argument[]): NounPhrase | undefined {
  const subject = nominalArguments.find(({ role }) => role === SUBJECT)?.nounPhrase;
  return subject && (createAnaphor(subject) ?? createPronounPhrase('sila'));
}

/** Selects the sense of `phrase`, resolves the roles of its dependents and translates its noun phrases. */
export function buildClause(
  phrase: Phrase,
  source: Predicate,
  outerContext: Context,
  options: ClauseOptions,
): Clause {
  const sense =
    selectRelativeSense(phrase, options.antecedentPhrase, outerContext.collocations) ??
    selectSense(phrase, outerContext.collocations, options.mood !== undefined);
  const predicate = completePredicate(phrase, source, sense);
  const lexemes = selectWordClass(sense.lexemes, phrase, predicate);
  const context = {
    ...outerContext,
    isPast: isInPast(phrase, predicate, outerContext),
    isNegative: hasNegation(source),
  };

  const [governingPhrase] = findGoverningPhrase(phrase, source);
  const activityObject = sense.isAbsorbed && sense.partner ? findActivityObject(sense.partner) : undefined;
  const dependents = [...phrase.dependents, ...(activityObject ? [activityObject] : [])].filter(
    (dependent) =>
      !(sense.isAbsorbed && dependent === sense.partner) &&
      !isNounModifier(dependent, phrase) &&
      dependent !== governingPhrase,
  );
  const clauses = dependents.filter((dependent) => dependent.predicate);
  const complements = clauses.filter(isComplement);
  // 少し is a quantity with a verb, and a degree with an adjective.
  const isAdverb = (dependent: Phrase): boolean =>
    dependent.category !== 'noun' ||
    (!lexemes[0].verb && !dependent.marker && findDegree(dependent) !== undefined);
  const nouns = dependents.filter((dependent) => !dependent.predicate && !isAdverb(dependent));
  const infinitivePhrase = findInfinitivePhrase(nouns, lexemes[0]);
  const nominals = nouns.filter((noun) => noun !== infinitivePhrase);
  // In うるさいと苦情があった the quotation only describes what exists.
  const isDescribed = isExistential(lexemes) && hasArgument(phrase, 'が');
  const hasClausalObject = (complements.length > 0 && !isDescribed) || infinitivePhrase !== undefined;

  const roles = resolveRoles({
    head: phrase,
    predicate: { ...predicate, mood: resolveMood(predicate, options) },
    lexemes,
    nominals,
    hasClausalObject,
  });
  const nominalArguments = createNominalArguments(
    roles,
    { ...sense, lexemes, predicate, head: phrase },
    context,
  );
  const matrixSubject = findMatrixSubject(nominalArguments, predicate, context);
  const clause: Clause = {
    phrase,
    predicate,
    lexemes,
    arguments: [
      ...nominalArguments,
      ...complements.map((complement) =>
        createComplement(complement, matrixSubject, context, findQuotedWisher(nominalArguments)),
      ),
    ],
    adverbs: dependents.filter((dependent) => !dependent.predicate && isAdverb(dependent)),
    subordinates: clauses.filter((dependent) => !isComplement(dependent)),
    infinitive: generateInfinitive(infinitivePhrase, context),
    includesSubject: includesSubject(phrase, sense),
    context,
    options,
  };
  return { ...clause, arguments: [...listOmittedArguments(clause), ...clause.arguments] };
}
