import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildIfStale } from './build-cache';
import { resolveProjectPath } from './paths';

const CMAP_DIRECTORY = resolveProjectPath('node_modules/pdfjs-dist/cmaps');
const CMAP_EXTENSION = '.bcmap';
/** The Chinese and Korean character collections. */
const OTHER_LANGUAGE_PATTERN = /B5|CNS|GB|KSC|UniKS|Korea/;

/** Writes pdf.js's Japanese CMaps as one JSON object of base64 strings by name, and returns its path. */
export function buildCMaps(): Promise<string> {
  const cMapPaths = readdirSync(CMAP_DIRECTORY)
    .filter((fileName) => fileName.endsWith(CMAP_EXTENSION) && !OTHER_LANGUAGE_PATTERN.test(fileName))
    .map((fileName) => path.join(CMAP_DIRECTORY, fileName));
  return buildIfStale({
    outputPath: resolveProjectPath('assets/generated/cmaps.json'),
    inputPaths: [__filename, ...cMapPaths],
    writeOutput(temporaryPath) {
      const entries = cMapPaths.map((cMapPath) => [
        path.basename(cMapPath, CMAP_EXTENSION),
        readFileSync(cMapPath, 'base64'),
      ]);
      writeFileSync(temporaryPath, JSON.stringify(Object.fromEntries(entries)));
    },
  });
}
