// `npm run dev`: starts the local server and serves the browser preview.
import { runCommand } from '@/scripts/run-command';

import { PREVIEW_PORT } from './addresses';
import { runExpo } from './expo';
import { startLocalServer } from './local-server';
import { copyRecognizerFiles } from './recognizer-files';

runCommand(async () => {
  copyRecognizerFiles();
  await startLocalServer(PREVIEW_PORT);
  runExpo(['start', 'dev', '--localhost', '--port', String(PREVIEW_PORT)]);
});
