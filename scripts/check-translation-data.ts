// Validates the formula and collocation tables without building a pack.
import { readCollocations } from './data/read-collocations';
import { readDictionaryEntries } from './data/read-dictionary';
import { readFormulas } from './data/read-formulas';

try {
  const { wordPairs, expressions } = readCollocations('tl-ja', readDictionaryEntries());
  console.log(
    `${readFormulas().length} formulas, ${wordPairs.length} pairs, ${expressions.length} expressions`,
  );
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
