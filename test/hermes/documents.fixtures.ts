import { buildCMaps } from '@/scripts/data/cmaps';
import {
  createLetterDocx,
  createNoticePdf,
  createShiftJisNotice,
  JAPANESE_NOTICE,
  TAGALOG_LETTER,
} from '@/test/fixtures/documents';

export interface DocumentFixture {
  name: string;
  bytes: number[];
  expectedParagraphs: string[];
}

export async function createFixtures(): Promise<DocumentFixture[]> {
  await buildCMaps();
  return [
    { name: 'notice.pdf', bytes: [...createNoticePdf()], expectedParagraphs: JAPANESE_NOTICE },
    { name: 'letter.docx', bytes: [...createLetterDocx()], expectedParagraphs: TAGALOG_LETTER },
    { name: 'shift-jis.txt', bytes: [...createShiftJisNotice()], expectedParagraphs: JAPANESE_NOTICE },
  ];
}
