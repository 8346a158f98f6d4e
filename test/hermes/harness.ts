// The test API of a *.hermes.ts suite. Jest does not run on Hermes.

/** Hermes's only output function. */
declare function print(text: string): void;
/** Defined by the runner from the suite's *.fixtures.ts file. */
declare const FIXTURES_JSON: string;

const tests: { name: string; runTest: () => unknown }[] = [];

export function defineTest(name: string, runTest: () => unknown): void {
  tests.push({ name, runTest });
}

/** Returns what `createFixtures` in the suite's *.fixtures.ts file returned on Node. */
export function getFixtures<Fixtures>(): Fixtures {
  return JSON.parse(FIXTURES_JSON) as Fixtures;
}

export function assertEqual(actual: unknown, expected: unknown): void {
  const [actualJson, expectedJson] = [actual, expected].map((value) => JSON.stringify(value));
  if (actualJson !== expectedJson) throw new Error(`expected ${expectedJson}, received ${actualJson}`);
}

/**
 * Prints a PASS or FAIL line per test, then DONE, by which the runner knows that nothing hung.
 * @public The entry module that run.ts generates calls it.
 */
export async function runTests(): Promise<void> {
  for (const { name, runTest } of tests) {
    try {
      await runTest();
      print(`PASS ${name}`);
    } catch (error) {
      print(`FAIL ${name}: ${error instanceof Error ? error.stack : String(error)}`);
    }
  }
  print('DONE');
}
