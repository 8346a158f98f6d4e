// `npm run server`: see docs/server.md.
import { runCommand } from '@/scripts/run-command';

import { createServer } from './app';
import { loadPacks } from './packs';
import { readSettings } from './settings';

/** Requests that are still running this long after a signal, such as slow downloads, are cut off. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({
    packs: await loadPacks(settings.PACK_DIRECTORY),
    rateLimitCount: settings.RATE_LIMIT,
    trustedProxies: settings.TRUSTED_PROXIES,
    logStream: process.stdout,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
      void server.close();
    });
  }
  await server.listen({ host: settings.HOST, port: settings.PORT });
});
