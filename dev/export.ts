// `npm run export-preview`: writes the optimised preview to build/preview.
import { runExpo } from './expo';
import { copyRecognizerFiles } from './recognizer-files';

copyRecognizerFiles();
runExpo(['export', '--platform', 'web', '--output-dir', '../build/preview', 'dev']);
