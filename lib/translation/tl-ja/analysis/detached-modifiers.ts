// Phrases that belong to an earlier phrase of their clause, from which other words separate them.
import { AND } from '../grammar/conjunctions';
import { SA } from '../grammar/prepositions';
import { addCost, chain, filterParses, mapParses, type Chart, type Parse } from './chart';
import {
  appendCoordinate,
  createNounPhrase,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isInfinitiveClause,
  listArguments,
} from './features';
import { matchLinker } from './matchers';
import { getModifierCost } from './noun-costs';
import { attachModifier, parseLinkedModifier } from './noun-modifiers';
import { parseCase, parseCompanion } from './noun-phrase';
import type { Clause } from './tree';

/** Parses what describes the noun of may or wala after a sa phrase or a noun: may utang ako sa kaniya na dalawang libo. */
function parseExistentialModifier(chart: Chart, position: number, clause: Clause): Parse<Clause>[] {
  const { predicate, dependents } = clause;
  if (predicate.type !== 'existential' || predicate.phrase?.head.type !== 'word') return [];
  const { phrase } = predicate;
  const last = dependents.at(-1);
  if (last?.type !== 'oblique' && !(last?.type === 'argument' && !getPronoun(last.phrase))) return [];
  return mapParses(
    chain(matchLinker(chart, position), (next) => parseLinkedModifier(chart, next)),
    (modifier) => ({
      ...clause,
      predicate: { ...predicate, phrase: { ...phrase, modifiers: [...phrase.modifiers, modifier] } },
    }),
    (modifier) => getModifierCost(phrase, modifier),
  );
}

/** Parses the other member of a plural subject after the predicate: pareho kaming nagtatrabaho ng asawa ko. */
function parseDetachedCompanion(chart: Chart, position: number, clause: Clause): Parse<Clause>[] {
  const [subject] = listArguments(clause, 'ang');
  const verb = getVerb(clause);
  const takesNgPhrase =
    verb !== undefined && (verb.entry.voice !== 'actor' || verb.entry.senses[0].isTransitive);
  if (!subject || takesNgPhrase) return [];
  return mapParses(parseCompanion(chart, position, subject.phrase), (phrase) => ({
    ...clause,
    dependents: clause.dependents.map((each) => (each === subject ? { ...subject, phrase } : each)),
  }));
}

/** Parses a second relative clause on the unnamed subject of may: may tumawag sa akin na humihingi ng pera. */
function parseStackedRelative(chart: Chart, position: number, clause: Clause): Parse<Clause>[] {
  const { predicate } = clause;
  if (predicate.type !== 'existential' || predicate.existential.isNegative || getSubject(clause)) return [];
  const head = predicate.phrase?.head;
  if (head?.type !== 'relative' || getVerb(head.clause)?.entry.voice !== 'actor') return [];
  return mapParses(
    chain(matchLinker(chart, position), (next) => chart.parseClause(chart, next)),
    (second) => {
      const phrase = createNounPhrase({
        type: 'relative',
        clause: appendCoordinate(head.clause, AND, second),
      });
      return { ...clause, predicate: { ...predicate, phrase } };
    },
    (second) => (getVerb(second) && !getSubject(second) && !isInfinitiveClause(second) ? 0.3 : Infinity),
  );
}

/** Parses the whole that the subject pronoun separates from its number: isa siya sa mga guro. */
function parseWhole(chart: Chart, position: number, clause: Clause): Parse<Clause>[] {
  const { predicate } = clause;
  if (predicate.type !== 'nominal' || predicate.phrase.head.type !== 'amount' || predicate.phrase.head.unit)
    return [];
  if (predicate.phrase.modifiers.length > 0 || !getPronoun(getSubject(clause))) return [];
  return mapParses(
    filterParses(
      parseCase(chart, position, 'sa'),
      (whole) => !hasClass(whole, 'time', 'place') || whole.isPlural === true,
    ),
    (whole) => ({
      ...clause,
      predicate: {
        ...predicate,
        phrase: attachModifier(predicate.phrase, { type: 'oblique', preposition: SA, phrase: whole }),
      },
    }),
    -0.3,
  );
}

export function parseDetachedModifier(chart: Chart, position: number, clause: Clause): Parse<Clause>[] {
  return addCost(
    [
      ...parseExistentialModifier(chart, position, clause),
      ...parseStackedRelative(chart, position, clause),
      ...parseWhole(chart, position, clause),
      ...parseDetachedCompanion(chart, position, clause),
    ],
    0.7,
  );
}
