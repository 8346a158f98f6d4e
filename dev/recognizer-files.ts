import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const RECOGNIZER_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/fil/4.0.0_best_int/fil.traineddata.gz',
  '@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz',
];

/** Copies what tesseract.js would otherwise fetch from a CDN into the preview's public directory. */
export function copyRecognizerFiles(): void {
  const outputDirectory = path.join(__dirname, 'public/tesseract');
  mkdirSync(outputDirectory, { recursive: true });
  for (const file of RECOGNIZER_FILES) {
    copyFileSync(require.resolve(file), path.join(outputDirectory, path.basename(file)));
  }
}
