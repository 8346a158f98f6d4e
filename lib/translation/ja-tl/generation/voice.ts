import { hasFlag, type Lexeme } from '../lexicon';
import { getMood } from './aspect';
import { findArgument, OBJECT, SUBJECT, type Clause } from './clause-model';
import { deriveAbilityVerb, deriveActorVerb, deriveCausativeVerb, deriveObjectVerb } from './verb-forms';

/** The cost of the wrong voice, and of a verb with another root, which may be another sense. */
const VOICE_MISMATCH_COST = 5;
const ROOT_MISMATCH_COST = 3;

/** Returns the role that must take ang: the gap of a relative clause or a question, or a passive's patient. */
function findRequiredPivot(clause: Clause): string | null {
  const gap = clause.arguments.find((argument) => argument.isGap);
  if (gap) return gap.role;
  return clause.predicate.features.includes('passive') ? OBJECT : null;
}

/** Tagalog makes a known undergoer the ang phrase, and keeps the actor voice for an indefinite one. */
function suitsArguments({ verb }: Lexeme, clause: Clause): boolean {
  const pivot = verb?.pivot ?? null;
  const object = findArgument(clause, pivot ?? OBJECT);
  if (clause.options.form === 'gerund' || !object)
    return (
      pivot === null ||
      (pivot === OBJECT &&
        !findArgument(clause, SUBJECT) &&
        clause.options.position === 'main' &&
        clause.context.isImpersonal)
    );
  const { nounPhrase, isTopic } = object;
  const subject = findArgument(clause, SUBJECT);
  const isOrder = getMood(clause) === 'request' || getMood(clause) === 'command';
  const isAnimateObject = ['person', 'animal'].includes(nounPhrase.head.semanticClass ?? '');
  const isKnown =
    nounPhrase.isDefinite ||
    isTopic ||
    isAnimateObject ||
    !subject ||
    (isOrder && !nounPhrase.head.semanticClass?.match(/^(food|drink)$/));
  return isKnown === (pivot !== null);
}

function selectListedVerb(clause: Clause, requiredPivot: string | null): Lexeme {
  const [first] = clause.lexemes;
  const getCost = (lexeme: Lexeme, rank: number): number => {
    const pivot = lexeme.verb?.pivot ?? SUBJECT;
    const isSuitable = requiredPivot ? pivot === requiredPivot : suitsArguments(lexeme, clause);
    const isOtherRoot = lexeme.verb?.root !== first.verb?.root && lexeme.flags === undefined;
    const lacksPivot = pivot !== SUBJECT && pivot !== OBJECT && !findArgument(clause, pivot);
    return (
      rank +
      Number(!isSuitable) * VOICE_MISMATCH_COST +
      Number(isOtherRoot) * ROOT_MISMATCH_COST +
      Number(lacksPivot) * VOICE_MISMATCH_COST
    );
  };
  const candidates = clause.lexemes
    .filter((lexeme) => lexeme.verb)
    .map((lexeme, rank) => ({ lexeme, cost: getCost(lexeme, rank) }));
  return candidates.sort((left, right) => left.cost - right.cost)[0]?.lexeme ?? first;
}

/** Chooses among the verbs of one sense, and derives the voice or the form that none of them has. */
export function selectVerb(clause: Clause): Lexeme {
  const { features } = clause.predicate;
  const requiredPivot = findRequiredPivot(clause);
  let verb = selectListedVerb(clause, requiredPivot);
  if (features.includes('causative')) verb = deriveCausativeVerb(verb);
  if (requiredPivot === OBJECT && !hasFlag(verb, 'impersonal')) verb = deriveObjectVerb(verb);
  if (requiredPivot === SUBJECT) verb = deriveActorVerb(verb);
  return features.includes('experiential') ? deriveAbilityVerb(verb) : verb;
}
