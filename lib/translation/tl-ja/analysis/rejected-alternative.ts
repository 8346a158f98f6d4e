// What a sentence rules out at its end: sa kama ka matulog, hindi sa sahig.
import type { GrammaticalNoun } from '../grammar/nouns';
import { RATHER_THAN } from '../grammar/prepositions';
import { createTable } from '../grammar/table';
import { chain, filterParses, mapParses, type Chart, type Parse } from './chart';
import { createNounPhrase } from './features';
import { isSelfContained } from './lists';
import { matchTable, matchWords, matchOptionalWords, matchComma, isStop } from './matchers';
import { parseMarkedPhrase, parseNounPhrase } from './noun-phrase';
import type { Oblique } from './tree';

/** Prepositions whose object is understood from the clause: bago kumain, hindi pagkatapos. */
const BARE_PREPOSITIONS = createTable<GrammaticalNoun>({ pagkatapos: { ja: '後=あと' } });

export function parseRejectedAlternative(chart: Chart, position: number): Parse<Oblique>[] {
  const negators = chain(
    chain(matchComma(chart, position), (next) => matchOptionalWords(chart, next, 'at')),
    (next) =>
      matchWords(chart, next, 'hindi', 'huwag').filter(({ enclitics }) =>
        enclitics.every((each) => each === 'po'),
      ),
  );
  const phrases = chain(negators, (next) => [
    ...mapParses(
      parseMarkedPhrase(chart, next),
      ({ phrase }) => phrase,
      (marked) => (marked.case === 'ng' || marked.phrase.head.type === 'relative' ? 2 : 0),
    ),
    ...mapParses(filterParses(parseNounPhrase(chart, next), isSelfContained), (phrase) => phrase, 0.8),
    ...mapParses(matchTable(chart, next, BARE_PREPOSITIONS), (noun) =>
      createNounPhrase({ type: 'grammatical', noun }),
    ),
  ]);
  return mapParses(
    phrases.filter(({ end, enclitics }) => isStop(chart, end) && enclitics.length === 0),
    (phrase) => ({ type: 'oblique', preposition: RATHER_THAN, phrase }),
  );
}
