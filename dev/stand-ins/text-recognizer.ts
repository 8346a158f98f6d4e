import type { Bbox, Line, Worker } from 'tesseract.js';

import { containsJapanese } from '@/lib/japanese/kana';
import type { Box } from '@/lib/scan/geometry';
import type { RecognizedLine, TextRecognizer } from '@/lib/services/scanning';

/** Filled by dev/recognizer-files.ts. */
const FILES_URL = `${location.origin}/tesseract`;
/** Out of 100. Below this, tesseract has usually read a texture or a border. */
const MIN_CONFIDENCE = 45;

let workerPromise: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await createWorker(['jpn', 'fil'], OEM.LSTM_ONLY, {
    workerPath: `${FILES_URL}/worker.min.js`,
    corePath: `${FILES_URL}/tesseract-core-simd-lstm.wasm.js`,
    langPath: FILES_URL,
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  return worker;
}

function convertBox({ x0, y0, x1, y1 }: Bbox): Box {
  return { x: x0, y: y0, width: x1 - x0, height: y1 - y0 };
}

/** Tesseract's boxes inside a Japanese line are unreliable, so such a line is one element. */
function convertLine({ words, bbox, text }: Line): RecognizedLine {
  if (containsJapanese(text))
    return [{ text: words.map((word) => word.text).join(''), box: convertBox(bbox) }];
  return words.map((word) => ({ text: word.text, box: convertBox(word.bbox) }));
}

export const textRecognizer: TextRecognizer = {
  async recognizeText({ uri }) {
    workerPromise ??= startWorker();
    const { data } = await (await workerPromise).recognize(uri, {}, { blocks: true });
    return (data.blocks ?? []).map(({ paragraphs }) =>
      paragraphs
        .flatMap(({ lines }) => lines)
        .filter((line) => line.confidence >= MIN_CONFIDENCE)
        .map(convertLine),
    );
  },
};
