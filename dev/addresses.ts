export const PREVIEW_PORT = 8081;

/** Where `dev/serve.ts` serves the exported preview for tests and benchmarks. */
export const EXPORTED_PREVIEW_PORT = 8082;
