// Builds the language packs and their manifest in build/packs, if they are out of date.
import { buildPacks } from './data/packs';
import { runCommand } from './run-command';

runCommand(async () => {
  for (const { url, sizeBytes } of await buildPacks()) console.log(`${url}: ${sizeBytes} bytes`);
});
