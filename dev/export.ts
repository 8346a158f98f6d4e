// `npm run export-preview`: writes the optimised preview to build/preview.
import { runExpo } from './expo';

runExpo(['export', '--platform', 'web', '--output-dir', '../build/preview', 'dev']);
