// Builds every generated file that is out of date.
import { buildCMaps } from './data/cmaps';
import { buildDictionaryDatabase } from './data/dictionary-database';
import { runCommand } from './run-command';

runCommand(async () => {
  console.log(`Dictionary: ${await buildDictionaryDatabase()}`);
  console.log(`CMaps: ${await buildCMaps()}`);
});
