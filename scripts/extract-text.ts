// Prints the paragraphs of a PDF, DOCX or TXT file, one per line. A failure's code starts its message.
import { readFile, stat } from 'node:fs/promises';

import { extractParagraphs } from '@/lib/documents/extract-paragraphs';
import { createDocumentError } from '@/lib/documents/limits';
import { CodedError } from '@/lib/errors';

import { buildCMaps } from './data/cmaps';
import { runCommand } from './run-command';

runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) {
    throw new CodedError('invalid_option', 'Usage: npm run -s extract-text -- FILE');
  }
  const { size } = await stat(filePath).catch((error: unknown) => {
    throw createDocumentError('cannot_open', String(error));
  });
  await buildCMaps();
  const paragraphs = await extractParagraphs({
    name: filePath,
    sizeBytes: size,
    readBytes: () => readFile(filePath),
  });
  console.log(paragraphs.map((paragraph) => paragraph.replace(/\s*\n\s*/g, ' ')).join('\n'));
});
