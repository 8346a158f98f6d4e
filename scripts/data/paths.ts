import path from 'node:path';

/** Resolves a path that is relative to the repository root. */
export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}
