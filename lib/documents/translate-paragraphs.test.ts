import { CodedError } from '@/lib/errors';
import type { TranslationResult } from '@/lib/translation/result';

import {
  createFileRecord,
  MAX_PARAGRAPH_LENGTH,
  queueParagraphs,
  translateParagraphs,
  type Paragraph,
} from './translate-paragraphs';

function createResult(source: string): TranslationResult {
  const text = `[ja] ${source}`;
  const sentences = [{ source, text, separator: '', reading: '', glosses: [], isApproximate: false }];
  return { text, sentences, sourceText: source, direction: 'tl-ja', engine: 'offline' };
}

/** `errorCodes` maps a source text to the code that its translation rejects with. */
async function runJob(
  initialParagraphs: Paragraph[],
  errorCodes: Record<string, string> = {},
  abortingText?: string,
) {
  const controller = new AbortController();
  const requestedTexts: string[] = [];
  let paragraphs = initialParagraphs;
  const error = await translateParagraphs({
    paragraphs,
    signal: controller.signal,
    onChange: (changed) => (paragraphs = changed),
    async translateText(text) {
      requestedTexts.push(text);
      if (text === abortingText) controller.abort();
      if (errorCodes[text]) throw new CodedError(errorCodes[text], text);
      return createResult(text);
    },
  }).catch((rejection: unknown) => rejection);
  return { paragraphs, statuses: paragraphs.map(({ status }) => status), requestedTexts, error };
}

const queue = queueParagraphs(['a', 'b', 'c', 'd']);

test('the record holds the translated paragraphs in order', async () => {
  const { paragraphs } = await runJob(queue);
  expect(createFileRecord(paragraphs, 'a.txt')?.text).toBe('[ja] a\n\n[ja] b\n\n[ja] c\n\n[ja] d');
});

test('the sentences of the record concatenate to its text', async () => {
  const record = createFileRecord((await runJob(queue)).paragraphs, 'a.txt');
  expect(record?.sentences.map(({ text, separator }) => text + separator).join('')).toBe(record?.text);
});

test('a failed paragraph does not stop the others', async () => {
  const { statuses } = await runJob(queue, { b: 'failed' });
  expect(statuses).toEqual(['translated', 'failed', 'translated', 'translated']);
});

test('an incomplete translation has no record', async () => {
  expect(createFileRecord((await runJob(queue, { b: 'failed' })).paragraphs, 'a.txt')).toBeNull();
});

test('a retry requests only the paragraphs that failed', async () => {
  const { paragraphs } = await runJob(queue, { b: 'refused' });
  expect((await runJob(paragraphs)).requestedTexts).toEqual(['b']);
});

test.each(['offline', 'timeout', 'consent_required'])(
  '%s stops the job and keeps what is translated',
  async (code) => {
    expect(await runJob(queue, { b: code })).toMatchObject({
      statuses: ['translated', 'waiting', 'waiting', 'waiting'],
      error: { code },
    });
  },
);

test('three failures in a row stop the job', async () => {
  const job = await runJob(queue, { a: 'refused', b: 'refused', c: 'refused' });
  expect(job).toMatchObject({ requestedTexts: ['a', 'b', 'c'], error: { code: 'refused' } });
});

test('an abort requests nothing more', async () => {
  expect(await runJob(queue, {}, 'b')).toMatchObject({ requestedTexts: ['a', 'b'], error: undefined });
});

test('a long paragraph is split between sentences', () => {
  const text = '明日は学校が休みです。'.repeat(600);
  const sources = queueParagraphs([text]).map(({ source }) => source);
  expect(sources.join('')).toBe(text);
  expect(sources.filter((source) => source.length > MAX_PARAGRAPH_LENGTH || !source.endsWith('。'))).toEqual(
    [],
  );
});
