// Builds every generated file that is out of date.
import { buildCMaps } from './data/cmaps';
import { buildDictionaryDatabase } from './data/dictionary-database';
import { buildLicences } from './data/licences';
import { buildPacks } from './data/packs';
import { buildPhrasebook } from './data/phrasebook';
import { runCommand } from './run-command';

runCommand(async () => {
  console.log(`Dictionary: ${await buildDictionaryDatabase()}`);
  console.log(`Phrasebook: ${await buildPhrasebook()}`);
  console.log(`CMaps: ${await buildCMaps()}`);
  for (const pack of await buildPacks()) console.log(`Pack: ${pack.url} (${pack.sizeBytes} bytes)`);
  console.log(`Licences: ${buildLicences()}`);
});
