// `npm run dev`: serves the browser preview.
import { PREVIEW_PORT } from './addresses';
import { runExpo } from './expo';

runExpo(['start', 'dev', '--localhost', '--port', String(PREVIEW_PORT)]);
