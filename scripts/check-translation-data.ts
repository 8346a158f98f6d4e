// Validates the formula and collocation tables without building a pack.
import { readCollocations, readLoanwords } from './data/read-collocations';
import { readDictionaryEntries } from './data/read-dictionary';
import { readFormulas } from './data/read-formulas';
import { runCommand } from './run-command';

runCommand(async () => {
  const entries = readDictionaryEntries();
  const { wordPairs, expressions } = readCollocations('tl-ja', entries);
  readLoanwords(entries);
  console.log(
    `${readFormulas().length} formulas, ${wordPairs.length} pairs, ${expressions.length} expressions`,
  );
});
