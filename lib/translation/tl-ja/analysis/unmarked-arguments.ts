// Arguments that have no case marker, and that only some predicates take.
import { createWordSet } from '../grammar/table';
import { chain, filterParses, mapParses, type Chart, type Parse } from './chart';
import { createNounPhrase, getVerb, isQuestionPhrase, listArguments } from './features';
import { matchWords } from './matchers';
import { parsePersonalName } from './names';
import { parsePostposedGroup } from './none-of-group';
import { parseMarkerObject } from './noun-phrase';
import type { Clause, Dependent } from './tree';

const FREE_RELATIVE_ROOTS = createWordSet('gawa kuha bili kain inom dala bigay sunod gamit tanggap suot');

/** Parses the name after ani, which contains its own ni: ani Reyes. */
function parseSpeakerName(chart: Chart, position: number, clause: Clause): Parse<Dependent>[] {
  if (getVerb(clause)?.span.key !== 'ani' || listArguments(clause, 'ng').length > 0) return [];
  return mapParses(parsePersonalName(chart, position), (head) => ({
    type: 'argument',
    case: 'ng',
    phrase: createNounPhrase(head),
  }));
}

/** Chat omits ang after a question word: sino kasama mo. */
function parseUnmarkedSubject(
  chart: Chart,
  position: number,
  { predicate, dependents }: Clause,
): Parse<Dependent>[] {
  const isBareQuestion =
    predicate.type === 'nominal' &&
    predicate.phrase.head.type === 'grammatical' &&
    isQuestionPhrase(predicate.phrase) &&
    dependents.length === 0;
  return mapParses(
    isBareQuestion ? parseMarkerObject(chart, position) : [],
    (phrase) => ({ type: 'argument', case: 'ang', phrase }),
    1,
  );
}

/** Parses "kung ano ang tama" as the thing itself, after a verb that asks nothing: gawin mo kung ano ang tama. */
function parseFreeRelative(chart: Chart, position: number, clause: Clause): Parse<Dependent>[] {
  const verb = getVerb(clause);
  if (!verb || !FREE_RELATIVE_ROOTS.has(verb.entry.root ?? '') || verb.entry.voice === 'actor') return [];
  const phrases = chain(matchWords(chart, position, 'kung ano', 'kung sino', 'kung alin'), (next) =>
    chart.parseCase(chart, next, 'ang'),
  );
  return mapParses(
    filterParses(phrases, ({ head }) => head.type === 'relative'),
    (phrase) => ({ type: 'argument', case: 'ang', phrase }),
    -0.8,
  );
}

export function parseUnmarkedArgument(chart: Chart, position: number, clause: Clause): Parse<Dependent>[] {
  return [
    ...parseSpeakerName(chart, position, clause),
    ...parseUnmarkedSubject(chart, position, clause),
    ...parseFreeRelative(chart, position, clause),
    ...parsePostposedGroup(chart, position, clause),
  ];
}
