import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/test/fixtures/temporary-directory';

import { buildIfStale } from './build-cache';

function createTarget() {
  const inputPath = path.join(createTemporaryDirectory({ 'input.txt': 'first' }), 'input.txt');
  const outputPath = path.join(createTemporaryDirectory(), 'output.txt');
  const writeOutput = jest.fn(async (temporaryPath: string) =>
    writeFileSync(temporaryPath, readFileSync(inputPath)),
  );
  return { inputPath, outputPath, inputPaths: [path.dirname(inputPath)], writeOutput };
}

test('does not rebuild when an input is rewritten with the same content', async () => {
  const target = createTarget();
  await buildIfStale(target);
  writeFileSync(target.inputPath, 'first');
  await buildIfStale(target);
  expect(target.writeOutput).toHaveBeenCalledTimes(1);
});

test.each([
  ['inputPath', 'second'],
  ['outputPath', 'first'],
] as const)('rebuilds when the file at %s changes', async (changedPath, expected) => {
  const target = createTarget();
  await buildIfStale(target);
  writeFileSync(target[changedPath], 'second');
  expect(readFileSync(await buildIfStale(target), 'utf8')).toBe(expected);
});

test('a failed build keeps the previous output', async () => {
  const target = createTarget();
  await buildIfStale(target);
  writeFileSync(target.inputPath, 'second');
  target.writeOutput.mockRejectedValueOnce(new Error('disk full'));
  await expect(buildIfStale(target)).rejects.toThrow('disk full');
  expect(readFileSync(target.outputPath, 'utf8')).toBe('first');
});

test('overlapping builds leave one output and no temporary file', async () => {
  const target = createTarget();
  await Promise.all([buildIfStale(target), buildIfStale(target)]);
  expect(readdirSync(path.dirname(target.outputPath))).toEqual(['output.txt', 'output.txt.stamp']);
});
