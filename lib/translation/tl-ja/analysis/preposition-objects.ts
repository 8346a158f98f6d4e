// What follows a preposition.
import { WHAT, type GrammaticalNoun } from '../grammar/nouns';
import { EVEN, NOONG, type Preposition } from '../grammar/prepositions';
import type { Case } from '../grammar/pronouns';
import { addCost, chain, filterParses, mapParses, type Chart, type Parse } from './chart';
import { createNounPhrase, getPronoun, hasClass, isQuestionPhrase } from './features';
import { isSelfContained } from './lists';
import { matchOptionalLinker, matchWords } from './matchers';
import { parseCase, parseNounPhrase } from './noun-phrase';
import type { NounPhrase } from './tree';

const WHOM: GrammaticalNoun = { ja: '誰=だれ', semanticClass: 'person', isQuestion: true };

function getObjectCost(preposition: Preposition, objectCase: Case | 'bare', phrase: NounPhrase): number {
  if (preposition.needsTime && !hasClass(phrase, 'time')) return Infinity;
  // "Kahit anong gawin ko" is a concessive clause.
  if (preposition === EVEN && isQuestionPhrase(phrase)) return Infinity;
  // "Noong isang taon" is last year, and no duration.
  if (
    preposition === NOONG &&
    phrase.head.type === 'amount' &&
    phrase.head.quantity.digits === '1' &&
    !phrase.head.quantity.approximator
  )
    return 3;
  if (preposition.needsAbstract && hasClass(phrase, 'place', 'thing', 'organization')) return Infinity;
  // After a word that is also a conjunction, a pronoun starts a clause: bago ka umalis.
  const startsClause =
    objectCase !== 'sa' &&
    preposition.cases.includes('ang') &&
    (getPronoun(phrase)?.person !== undefined || phrase.head.type === 'relative');
  return (preposition.cost ?? 0) + (startsClause ? 1.5 : 0) + (objectCase === 'bare' ? 0.2 : 0);
}

/** kanino and saan contain their own sa: para kanino, tungkol saan. */
function parseSaQuestion(chart: Chart, position: number, preposition: Preposition): Parse<NounPhrase>[] {
  // A preposition that takes a bare place reads saan as "where" by itself.
  const keys = preposition.cases.includes('bare') ? ['kanino'] : ['kanino', 'saan'];
  return mapParses(matchWords(chart, position, ...keys), (span) =>
    createNounPhrase({ type: 'grammatical', noun: { rule: span.key === 'saan' ? WHAT : WHOM, span } }),
  );
}

export function parsePrepositionObject(
  chart: Chart,
  position: number,
  preposition: Preposition,
): Parse<NounPhrase>[] {
  return preposition.cases.flatMap((objectCase) => {
    const objects =
      objectCase === 'bare'
        ? chain(matchOptionalLinker(chart, position, 0), (next) =>
            filterParses(parseNounPhrase(chart, next), isSelfContained),
          )
        : [
            ...parseCase(chart, position, objectCase),
            ...(objectCase === 'sa' ? parseSaQuestion(chart, position, preposition) : []),
          ];
    return addCost(objects, (phrase) => getObjectCost(preposition, objectCase, phrase));
  });
}
