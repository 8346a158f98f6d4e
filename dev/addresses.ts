export const PREVIEW_PORT = 8081;

/** Where `dev/serve.ts` serves the exported preview for tests and benchmarks. */
export const EXPORTED_PREVIEW_PORT = 8082;

/** Each preview has its own local server, so that tests can run beside `npm run dev`. */
export function getServerPort(previewPort: number): number {
  return previewPort + 10;
}
