import { unzipSync } from 'fflate';
import JSZip from 'jszip';

import { createDocumentError, createExpansionError, MAX_EXPANDED_BYTES } from '../limits';
import { createPartParser } from './part-parser';

/** The parts that hold text, in reading order. Word for the web names the body document2.xml. */
const TEXT_PARTS = ['header', 'document', 'diagrams/data', 'footnotes', 'endnotes', 'footer'];

interface Part {
  name: string;
  kind: string;
  declaredBytes: number;
}

/** JSZip documents this method and omits it from its types. */
interface StreamableEntry extends JSZip.JSZipObject {
  internalStream(type: 'string'): JSZip.JSZipStreamHelper<string>;
}

/** Reads the archive's directory and inflates nothing. JSZip does not expose the declared sizes. */
function listTextParts(bytes: Uint8Array): Part[] {
  const parts: Part[] = [];
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      const kind = /^word\/([a-z/]+)\d*\.xml$/.exec(name)?.[1];
      if (kind) parts.push({ name, kind, declaredBytes: originalSize });
      return false;
    },
  });
  return TEXT_PARTS.flatMap((kind) => parts.filter((part) => part.kind === kind));
}

/** Parses a part as it is inflated, and stops when it outgrows its declared size. */
function readPart(archive: JSZip, { name, declaredBytes }: Part): Promise<string[]> {
  const parser = createPartParser();
  const stream = (archive.file(name) as StreamableEntry).internalStream('string');
  let inflatedLength = 0;
  return new Promise((resolve, reject) => {
    function parseChunk(chunk: string): void {
      inflatedLength += chunk.length;
      try {
        if (inflatedLength > declaredBytes) throw createExpansionError();
        parser.writeChunk(chunk);
      } catch (error) {
        stream.pause();
        reject(error);
      }
    }
    stream
      .on('data', parseChunk)
      .on('error', reject)
      .on('end', () => resolve(parser.getParagraphs()))
      .resume();
  });
}

export async function readDocx(bytes: Uint8Array): Promise<string[]> {
  const parts = listTextParts(bytes);
  if (!parts.some((part) => part.kind === 'document')) {
    throw createDocumentError('cannot_open', 'the archive has no word/document.xml');
  }
  if (parts.reduce((total, part) => total + part.declaredBytes, 0) > MAX_EXPANDED_BYTES) {
    throw createExpansionError();
  }
  const archive = await JSZip.loadAsync(bytes);
  let paragraphs: string[] = [];
  for (const part of parts) {
    const partParagraphs = await readPart(archive, part);
    const isMargin = part.kind === 'header' || part.kind === 'footer';
    // Each section repeats its header and footer, which often hold only a page number.
    const isContent = (text: string): boolean => !/^[\d\s/-]*$/.test(text) && !paragraphs.includes(text);
    paragraphs = paragraphs.concat(isMargin ? partParagraphs.filter(isContent) : partParagraphs);
  }
  return paragraphs;
}
