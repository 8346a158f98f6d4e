// What it costs for a clause to be the complement of the predicate before it.
import { EVALUATIVE_ADJECTIVES } from '../grammar/adjectives';
import { HOPE } from '../grammar/modals';
import { AUXILIARY_VERBS, INFINITIVE_ENDINGS } from '../grammar/verb-complements';
import { findCost, type CostRule } from './cost-rules';
import {
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  hasPersonalPronoun,
  hasSentenceCoordinate,
  isAnimate,
  isCopular,
  isInfinitiveClause,
  isQuoting,
  listArguments,
  listDependents,
} from './features';
import { hasNegator } from './negation';
import type { Clause } from './tree';

interface ComplementSite {
  clause: Clause;
  complement: Clause;
}

/** Whether a noun follows the predicate, so that a clause after it may be its relative clause instead. */
function hasNounArgument(clause: Clause): boolean {
  return listDependents(clause, 'argument').some(
    ({ isTopic, phrase }) => !isTopic && phrase.head.type === 'word',
  );
}

function endsWithObject({ dependents }: Clause): boolean {
  const last = dependents.at(-1);
  return (
    last?.type === 'argument' && last.case === 'ng' && !last.isExperiencer && last.phrase.head.type === 'word'
  );
}

function governsInfinitive({ predicate }: Clause): boolean {
  if (predicate.type !== 'verb' && predicate.type !== 'adjective') return false;
  const { ja } = predicate.lexeme.entry.senses[0];
  return INFINITIVE_ENDINGS.has(ja) || AUXILIARY_VERBS.has(ja) || EVALUATIVE_ADJECTIVES.has(ja);
}

const FORM_RULES: readonly CostRule<ComplementSite>[] = [
  { cost: Infinity, applies: ({ clause }) => listDependents(clause, 'complement').length > 0 },
  {
    cost: 0,
    applies: ({ clause, complement }) =>
      isCopular(getVerb(clause)) && complement.predicate.type === 'adjective',
  },
  {
    cost: Infinity,
    applies: ({ complement }) => complement.predicate.type === 'nominal' && !getSubject(complement),
  },
  // Only a verb of speech reports a request: pakisamahan after an adjective is an infinitive.
  {
    cost: 3,
    applies: ({ clause, complement }) =>
      !isQuoting(getVerb(clause)) && getVerb(complement)?.steps.includes('request') === true,
  },
  // A command that is reported takes huwag, so hindi after a noun starts a relative clause.
  {
    cost: 1.5,
    applies: ({ clause, complement }) =>
      hasNounArgument(clause) &&
      isInfinitiveClause(complement) &&
      hasNegator(complement, 'plain') &&
      !getSubject(complement),
  },
  // A person before a comma belongs to the outer clause.
  {
    cost: 2,
    applies: ({
      complement: {
        dependents: [first],
      },
    }) => first?.type === 'oblique' && first.isSetOff === true && isAnimate(first.phrase),
  },
  // In "itong ginagawa ko", the demonstrative and the verb are one phrase.
  {
    cost: 2.5,
    applies: ({ clause, complement }) =>
      getPronoun(getSubject(clause))?.attributive !== undefined &&
      !getSubject(complement) &&
      !isInfinitiveClause(complement) &&
      hasPersonalPronoun(complement),
  },
];

/** Returns the cost after a predicate that reports speech or thought, and undefined after any other. */
function getReportCost(clause: Clause): number | undefined {
  const { predicate } = clause;
  // "Walang sinabi ang nars na …" reports as its verb does.
  const head = predicate.type === 'existential' ? predicate.phrase?.head : undefined;
  if (head?.type === 'relative' && isQuoting(getVerb(head.clause))) return 0.4;
  const verb = getVerb(clause);
  if (!isQuoting(verb)) return undefined;
  const subject = getSubject(clause);
  if (!subject || getPronoun(subject)) return 0.2;
  // Outside the actor voice, the ang phrase already is what was said.
  return verb?.entry.voice === 'actor' ? 0.8 : 1.2;
}

function getInfinitiveCost({ clause, complement }: ComplementSite): number {
  if (governsInfinitive(clause)) return 0.2;
  // With a subject of its own, the verb starts a nang clause: kadarating ko nang tumawag ka.
  if (hasPersonalPronoun(clause) && getPronoun(getSubject(complement))?.person) return 2;
  // After a noun, an infinitive that the verb does not call for describes that noun.
  if (getVerb(clause)?.entry.voice === 'actor' && endsWithObject(clause)) return 1.3;
  return clause.predicate.type === 'verb' || clause.predicate.type === 'adjective' ? 0.7 : 2;
}

function getFiniteClauseCost({ clause, complement }: ComplementSite): number {
  const subject = getSubject(complement);
  // A document states a whole clause: nakasaad sa kontrata na ….
  const citesDocument = listDependents(clause, 'oblique').some(({ phrase }) => hasClass(phrase, 'document'));
  if (citesDocument && !getSubject(clause) && subject) return 0;
  if (clause.predicate.type === 'adjective') return complement.predicate.type === 'verb' || subject ? 0.8 : 2;
  const verb = getVerb(clause);
  if (!verb) return 2.5;
  // The complement stands in for a missing object or subject.
  const lacksObject = verb.entry.senses[0].isTransitive && listArguments(clause, 'ng').length === 0;
  const lacksSubject = verb.entry.voice !== 'actor' && !getSubject(clause);
  const hasGap = (lacksObject || lacksSubject) && !hasNounArgument(clause);
  const isAccompaniment = complement.predicate.type === 'nominal' && getPronoun(subject) !== undefined;
  return hasGap && subject && !isAccompaniment ? 0.7 : 1.4;
}

function getUnreportedCost(site: ComplementSite): number {
  const [first] = site.complement.dependents;
  if (first?.type === 'modal' && first.modal.rule === HOPE) return 2.5;
  return isInfinitiveClause(site.complement) ? getInfinitiveCost(site) : getFiniteClauseCost(site);
}

/** A coordinate clause belongs to the outer clause, unless it continues the complement in kind. */
function getEmbeddedCoordinateCost({ clause, complement }: ComplementSite): number {
  if (hasSentenceCoordinate(complement)) return getVerb(clause)?.entry.tl === 'sabi' ? 0 : 1;
  const [next] = listDependents(complement, 'coordinate');
  return next && isInfinitiveClause(complement) && !isInfinitiveClause(next.clause) ? 0.8 : 0;
}

export function getComplementCost(clause: Clause, complement: Clause): number {
  const site = { clause, complement };
  const baseCost = findCost(FORM_RULES, site) ?? getReportCost(clause) ?? getUnreportedCost(site);
  return baseCost + getEmbeddedCoordinateCost(site);
}
