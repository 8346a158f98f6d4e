import { CodedError } from '@/lib/errors';

/** Runs a command-line script. An expected failure prints its message alone; any failure exits with 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof CodedError ? error.message : error);
    process.exitCode = 1;
  });
}
