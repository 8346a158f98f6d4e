import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

export interface BuildTarget {
  outputPath: string;
  /** The data and the code that determine the output. A directory stands for its files, tests aside. */
  inputPaths: readonly string[];
  /** Writes the complete output to `temporaryPath`. */
  writeOutput(temporaryPath: string): void | Promise<void>;
}

/**
 * Builds `outputPath` unless it was built from inputs with the same content, and returns it.
 * Concurrent processes may each build it, but none can read a partial or mislabelled file: the
 * output appears by rename, and the stamp beside it names both the inputs and the output.
 */
export async function buildIfStale({ outputPath, inputPaths, writeOutput }: BuildTarget): Promise<string> {
  const inputHash = hashFiles(inputPaths.flatMap(listInputFiles));
  const stampPath = `${outputPath}.stamp`;
  const createStamp = (filePath: string): string => `${inputHash} ${hashFiles([filePath])}`;
  const isBuilt = existsSync(outputPath) && existsSync(stampPath);
  if (isBuilt && readFileSync(stampPath, 'utf8') === createStamp(outputPath)) return outputPath;

  mkdirSync(path.dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
  try {
    await writeOutput(temporaryPath);
    writeFileSync(stampPath, createStamp(temporaryPath));
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
  return outputPath;
}

function listInputFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => !name.endsWith('.test.ts'))
    .sort()
    .flatMap((name) => listInputFiles(path.join(inputPath, name)));
}

function hashFiles(filePaths: readonly string[]): string {
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(readFileSync(filePath)).update('\0');
  return hash.digest('hex');
}
