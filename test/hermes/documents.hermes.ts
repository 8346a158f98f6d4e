import './web-polyfills';

import { extractParagraphs } from '@/lib/documents/extract-paragraphs';

import type { DocumentFixture } from './documents.fixtures';
import { assertEqual, defineTest, getFixtures } from './harness';

for (const { name, bytes, expectedParagraphs } of getFixtures<DocumentFixture[]>()) {
  defineTest(`extracts ${name}`, async () => {
    const file = { name, sizeBytes: bytes.length, readBytes: async () => Uint8Array.from(bytes) };
    assertEqual(await extractParagraphs(file), expectedParagraphs);
  });
}
