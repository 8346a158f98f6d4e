// Selects the sense of a predicate and of its noun together.
import { getHeadLexeme, getPronoun, getSemanticClass, hasClass, listModifiers } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, Dependent, NounPhrase } from '../analysis/tree';
import { hasDependent, hasNgSubject } from '../clause-queries';
import { SA } from '../grammar/prepositions';
import type { Collocation, LexiconSense } from '../lexicon/store';
import { removeModifier } from '../restructuring/editing';
import type { Constituent, Context } from './context';
import { isInherentlyPassive } from './passive';

export interface CollocationResult {
  /** The clause with the selected sense as its predicate's only one, and without the collocated noun. */
  clause: Clause;
  /** The collocated noun; absent for an idiom, and when the noun is a relative clause's antecedent. */
  constituent?: Constituent;
  /** Whether the noun was the ang phrase, so that the clause is not short of one. */
  usesSubject: boolean;
}

interface Candidate {
  dependent?: Dependent;
  marker: Collocation['marker'];
  phrase: NounPhrase;
}

function listCandidates(clause: Clause, antecedent: NounPhrase | undefined): Candidate[] {
  const candidates = clause.dependents.flatMap((dependent): Candidate[] => {
    if (dependent.type === 'oblique' && dependent.preposition === SA)
      return [{ dependent, marker: 'sa', phrase: dependent.phrase }];
    return dependent.type === 'argument' && dependent.case !== 'bare' && !dependent.isExperiencer
      ? [{ dependent, marker: hasNgSubject(clause) ? 'ang' : dependent.case, phrase: dependent.phrase }]
      : [];
  });
  return antecedent ? [...candidates, { marker: 'ang', phrase: antecedent }] : candidates;
}

function isMatch(
  collocation: Collocation,
  { entry }: Lexeme,
  { marker, phrase, dependent }: Candidate,
): boolean {
  const noun = getHeadLexeme(phrase);
  if (noun?.entry.tl !== collocation.noun && noun?.span.key !== collocation.noun) return false;
  if (!collocation.jaArgument) {
    const isBare = phrase.modifiers.every(
      (modifier) =>
        modifier.type === 'oblique' ||
        (modifier.type === 'possessor' && (marker === 'ang' || getPronoun(modifier.phrase))),
    );
    if (!isBare || !dependent) return false;
  }
  if (collocation.predicate === entry.tl) return collocation.marker === marker;
  if (!collocation.otherVoices.includes(entry.tl)) return false;
  // In another voice, the ang phrase is what the actor voice marks with ng or sa.
  if (entry.voice === 'actor' || (entry.voice !== 'object' && marker === 'ng'))
    return collocation.marker === marker;
  // "mabangga ng kotse" is はねられる only when the car is the agent.
  const namesAgent = collocation.marker === 'ng' && isInherentlyPassive(collocation.jaPredicate);
  return marker === 'ang' && collocation.marker !== 'ang' && !namesAgent;
}

/** The owner of a collocated ang noun is the clause's real subject: masakit ang ulo ko. */
function detachModifiers(
  { marker, phrase }: Candidate,
  collocation: Collocation,
  lexeme: Lexeme,
): { phrase: NounPhrase; detached: Dependent[] } {
  const isIdiom = collocation.jaArgument === null;
  const isIntransitive = marker === 'ang' && (lexeme.entry.voice ?? 'actor') === 'actor';
  const owners = listModifiers(phrase, 'possessor').filter(
    (owner) =>
      isIntransitive &&
      (isIdiom ||
        getPronoun(owner.phrase)?.person ||
        (hasClass(phrase, 'body') && hasClass(owner.phrase, 'person'))),
  );
  const detached: Dependent[] = [
    ...owners
      .slice(0, 1)
      .map((owner): Dependent => ({ type: 'argument', case: 'ang', phrase: owner.phrase })),
    ...(isIdiom ? listModifiers(phrase, 'oblique') : []),
  ];
  return {
    phrase: removeModifier(phrase, owners[0]),
    detached,
  };
}

export function replaceNoun(phrase: NounPhrase, { jaArgument }: Collocation): Constituent | undefined {
  const lexeme = getHeadLexeme(phrase);
  if (!lexeme || !jaArgument) return undefined;
  const entry: Lexeme['entry'] = {
    ...lexeme.entry,
    isUnknown: false,
    senses: [{ ...jaArgument.noun, particle: null }],
  };
  return {
    phrase: { ...phrase, head: { type: 'word', lexeme: { ...lexeme, entry, steps: [] } } },
    particle: jaArgument.particle,
    isCollocated: true,
  };
}

function replaceSense(clause: Clause, lexeme: Lexeme, sense: LexiconSense, id = lexeme.entry.id): Clause {
  const entry: Lexeme['entry'] = { ...lexeme.entry, id, isGuessed: false, senses: [sense] };
  return {
    ...clause,
    predicate: { type: entry.pos === 'verb' ? 'verb' : 'adjective', lexeme: { ...lexeme, entry } },
  };
}

function applyConditionalSense(clause: Clause, lexeme: Lexeme, candidates: readonly Candidate[]): Clause {
  const fitsClass = (phrase: NounPhrase, nounClass: string): boolean =>
    getSemanticClass(phrase) === nounClass || (nounClass === 'any' && !hasClass(phrase, 'time'));
  const senses = [...(lexeme.entry.conditionalSenses ?? [])].sort(
    (first, second) => Number(first.nounClass === 'time') - Number(second.nounClass === 'time'),
  );
  // An adjective with a complement describes the action, whatever its subject is.
  if (lexeme.entry.pos === 'adjective' && hasDependent(clause, 'complement')) return clause;
  const hasObject = lexeme.entry.voice === 'actor' && candidates.some(({ marker }) => marker === 'ng');
  // A sense with an object of its own (手紙を書く) leaves no room for the clause's.
  const selected = senses
    .filter(({ marker, sense }) => !(hasObject && marker === 'sa' && sense.ja.includes('を')))
    .find(({ marker, nounClass }) =>
      candidates.some((candidate) => candidate.marker === marker && fitsClass(candidate.phrase, nounClass)),
    );
  return selected ? replaceSense(clause, lexeme, selected.sense) : clause;
}

/** Applies the first collocation that joins `lexeme`, the clause's predicate, with one of the clause's nouns. */
export function applyCollocation(clause: Clause, lexeme: Lexeme, context: Context): CollocationResult {
  const candidates = listCandidates(clause, context.antecedent);
  for (const collocation of context.collocations) {
    const candidate = candidates.find((each) => isMatch(collocation, lexeme, each));
    if (!candidate) continue;
    // A row for this very verb overrides one for another voice of its root.
    const isOwnRow = (row: Collocation): boolean =>
      row.predicate === lexeme.entry.tl && isMatch(row, lexeme, candidate);
    if (!isOwnRow(collocation) && context.collocations.some(isOwnRow)) continue;

    const { phrase, detached } = detachModifiers(candidate, collocation, lexeme);
    const dependents = clause.dependents.flatMap((dependent) =>
      dependent === candidate.dependent ? detached : [dependent],
    );
    return {
      clause: replaceSense(
        { ...clause, dependents },
        collocation.jaArgument
          ? lexeme
          : {
              ...lexeme,
              span: { ...lexeme.span, text: `${lexeme.span.text} ${collocation.marker} ${collocation.noun}` },
            },
        collocation.jaPredicate,
        collocation.entryId ?? lexeme.entry.id,
      ),
      constituent: candidate.dependent && replaceNoun(phrase, collocation),
      usesSubject: candidate.marker === 'ang' && candidate.dependent !== undefined,
    };
  }
  return { clause: applyConditionalSense(clause, lexeme, candidates), usesSubject: false };
}
