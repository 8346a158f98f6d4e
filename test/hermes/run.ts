// Runs each NAME.hermes.ts of this directory, or those named in the arguments, on a real Hermes VM.
// Hermes cannot read files, so a suite's data comes from an optional NAME.fixtures.ts, whose
// `createFixtures` runs on Node and returns JSON for `getFixtures`.
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { resolveProjectPath } from '@/scripts/data/paths';
import { runCommand } from '@/scripts/run-command';

const SUITE_EXTENSION = '.hermes.ts';
const SUITE_TIMEOUT_MS = 300_000;
const OUTPUT_DIRECTORY = resolveProjectPath('build/hermes');
const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_PATH = resolveProjectPath(
  'node_modules/hermes-engine-cli',
  BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin',
  'hermes',
);
const BUNDLE_OPTIONS = {
  bundle: true,
  write: false,
  format: 'iife',
  logLevel: 'error',
  // Expo declares its streams polyfill free of side effects, which would drop the import.
  ignoreAnnotations: true,
  tsconfig: resolveProjectPath('tsconfig.json'),
} as const;

async function createFixturesJson(suiteName: string): Promise<string> {
  const fixturesPath = path.join(__dirname, `${suiteName}.fixtures.ts`);
  if (!existsSync(fixturesPath)) return 'null';
  const { createFixtures } = (await import(fixturesPath)) as { createFixtures: () => unknown };
  return JSON.stringify(await createFixtures());
}

/** This Hermes lacks \p{…}. Babel rewrites it in literals only, and pdf.js passes it to the constructor. */
function convertRegExpsToLiterals(code: string): string {
  return code.replace(
    /new RegExp\(("[^"]*\\\\p\{[^"]*"), "u"\)/g,
    (_call, pattern: string) => `/${JSON.parse(pattern) as string}/u`,
  );
}

async function bundleSuite(suiteName: string): Promise<string> {
  // First, because a suite's fixtures may generate files that it imports.
  const fixtures = `var FIXTURES_JSON = ${JSON.stringify(await createFixturesJson(suiteName))};`;
  const contents = `import './polyfills'; import './${suiteName}${SUITE_EXTENSION}'; import { runTests } from './harness'; runTests();`;
  const bundle = await build({
    ...BUNDLE_OPTIONS,
    stdin: { contents, resolveDir: __dirname },
    define: { global: 'globalThis' },
  });
  const transformed = await transformAsync(convertRegExpsToLiterals(bundle.outputFiles[0]?.text ?? ''), {
    configFile: false,
    compact: false,
    filename: `${suiteName}.js`,
    sourceType: 'script',
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
  });
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${suiteName}.js`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(bundlePath, `${fixtures}\n${transformed?.code}`);
  return bundlePath;
}

/** Returns the suite's output lines, with one more FAIL line if it crashed, hung or has no test. */
async function runSuite(suiteName: string): Promise<string[]> {
  const { stdout, stderr, error } = spawnSync(HERMES_PATH, ['-w', await bundleSuite(suiteName)], {
    encoding: 'utf8',
    timeout: SUITE_TIMEOUT_MS,
  });
  const lines = (stdout ?? '').split(/\r?\n/).filter(Boolean);
  const testLines = lines.filter((line) => line !== 'DONE');
  const isComplete = lines.includes('DONE') && testLines.length > 0;
  return isComplete
    ? testLines
    : [...testLines, `FAIL ${suiteName} did not finish: ${error?.message ?? stderr}`];
}

function listSuiteNames(): string[] {
  const requestedNames = process.argv.slice(2);
  if (requestedNames.length > 0) return requestedNames;
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith(SUITE_EXTENSION))
    .map((fileName) => path.basename(fileName, SUITE_EXTENSION));
}

runCommand(async () => {
  const lines: string[] = [];
  for (const suiteName of listSuiteNames()) {
    console.log(`Running ${suiteName}`);
    lines.push(...(await runSuite(suiteName)));
  }
  const countLines = (status: string): number => lines.filter((line) => line.startsWith(status)).length;
  lines.filter((line) => !line.startsWith('PASS ')).forEach((line) => console.log(line));
  console.log(`${countLines('PASS ')} passed, ${countLines('FAIL ')} failed`);
  if (countLines('FAIL ') > 0) process.exitCode = 1;
});
