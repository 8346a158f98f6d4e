// A term of address that a comma sets off at either end of the sentence: Salamat po, Dok.
import { createTable, type Notation } from '../grammar/table';
import { mapParses, type Chart, type Parse } from './chart';
import { getToken, isStop, matchTable } from './matchers';
import type { Chunk } from './tree';

/** Japanese calls a child by name, so those terms have no translation. */
const ADDRESS_TERMS = createTable<Notation>({
  'anak|nak|apo': '',
  'ma|mama': 'ママ',
  papa: 'パパ',
  'nay|inay|nanay': 'お母さん=おかあさん',
  'tay|itay|tatay': 'お父さん=おとうさん',
  lola: 'おばあちゃん',
  lolo: 'おじいちゃん',
  'dok|doc': '先生=せんせい',
});
/** Offsets the break between two chunks, so that no phrase before the comma takes the term. */
const ADDRESS_COST = -1;

/** A term beside another is an item of a list: nanay, tatay, anak. */
function isSetOff(chart: Chart, commaPosition: number, neighborPosition: number): boolean {
  return (
    getToken(chart, commaPosition)?.key === ',' &&
    !ADDRESS_TERMS.has(getToken(chart, neighborPosition)?.key ?? '')
  );
}

export function parseAddress(chart: Chart, position: number): Parse<Chunk>[] {
  const terms = matchTable(chart, position, ADDRESS_TERMS).filter(
    ({ end, enclitics }) =>
      enclitics.every((enclitic) => enclitic === 'po') &&
      (position === 0
        ? isSetOff(chart, end, end + 2)
        : isStop(chart, end) && isSetOff(chart, position - 2, position - 4)),
  );
  return mapParses(terms, (words) => ({ type: 'address', words }), ADDRESS_COST);
}
