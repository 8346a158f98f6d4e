export const PREVIEW_PORT = 8081;

/** Where `dev/serve.ts` serves the exported preview for tests and benchmarks. */
export const EXPORTED_PREVIEW_PORT = 8082;
export const EXPORTED_PREVIEW_URL = `http://127.0.0.1:${EXPORTED_PREVIEW_PORT}`;

/** Each preview has its own local server, so that tests can run beside `npm run dev`. */
export function getServerPort(previewPort: number): number {
  return previewPort + 10;
}
