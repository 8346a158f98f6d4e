// Translates each line of stdin with the offline engine, and prints one line for each.
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import { CodedError } from '@/lib/errors';
import { DIRECTIONS, getSourceLanguage } from '@/lib/language';
import { openTranslationEngine } from '@/lib/translation/engine';

import { buildPackDatabase } from './data/packs';
import { runCommand } from './run-command';

async function translateInput(): Promise<void> {
  const { values } = parseArgs({ options: { direction: { type: 'string' }, json: { type: 'boolean' } } });
  const direction = DIRECTIONS.find((each) => each === values.direction);
  if (!direction) throw new CodedError('invalid_argument', `--direction must be ${DIRECTIONS.join(' or ')}`);
  const language = getSourceLanguage(direction);
  const pack = openNodeDatabaseCopy(await buildPackDatabase(language));
  try {
    const engine = await openTranslationEngine(language, pack);
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      const translation = await engine.translateText(line);
      console.log(values.json ? JSON.stringify(translation) : translation.text);
    }
  } finally {
    await pack.close();
  }
}

runCommand(translateInput);
