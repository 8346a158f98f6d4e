// Prints each built-in entry as one line of JSON.
import { readDictionaryEntries } from './data/read-dictionary';
import { runCommand } from './run-command';

runCommand(async () => {
  const lines = readDictionaryEntries().map(({ id, tl, root, pos, categoryId, senses, example }) =>
    JSON.stringify({
      id,
      tl,
      root,
      pos,
      categoryId,
      senses,
      example: example && { tl: example.tl, ja: example.ja },
    }),
  );
  console.log(lines.join('\n'));
});
