import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { assertCharacterCount } from '../limits';

export interface PartParser {
  writeChunk(xml: string): void;
  getParagraphs(): string[];
}

/** A text box's duplicate for old readers, furigana, tracked deletions and moves, and tab stop definitions. */
const SKIPPED_ELEMENTS = new Set(['Fallback', 'rt', 'del', 'moveFrom', 'pPr', 'rPrChange']);
const CHARACTER_ELEMENTS = new Map([
  ['br', '\n'],
  ['cr', '\n'],
  ['tab', '\t'],
  ['noBreakHyphen', '-'],
]);
/** Older files store furigana as a field whose last argument is the base: EQ \o\ad(\s\up 9(とうきょう),東京). */
const OVERSTRIKE_FIELD = /^\s*EQ\b[^(]*\(.*[,;]([^,;()]*)\)\s*$/i;

function getLocalName({ name }: SaxesTagPlain): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Returns a streaming parser for one WordprocessingML part, which reads it with tracked changes accepted. */
export function createPartParser(): PartParser {
  const paragraphs: { text: string }[] = [];
  // A text box nests its paragraphs inside the paragraph that anchors it.
  const openParagraphs: { text: string }[] = [];
  const openElements: string[] = [];
  let skippedDepth = 0;
  let isRunHidden = false;
  let fieldCode = '';
  let characterCount = 0;

  function appendText(text: string): void {
    const paragraph = openParagraphs[openParagraphs.length - 1];
    if (!paragraph || isRunHidden) return;
    paragraph.text += text;
    characterCount += Array.from(text.trim()).length;
    assertCharacterCount(characterCount);
  }

  function openElement(tag: SaxesTagPlain): void {
    const name = getLocalName(tag);
    openElements.push(name);
    if (skippedDepth > 0 || SKIPPED_ELEMENTS.has(name)) {
      skippedDepth++;
    } else if (name === 'p') {
      const paragraph = { text: '' };
      paragraphs.push(paragraph);
      openParagraphs.push(paragraph);
    } else if (name === 'vanish') {
      isRunHidden = !['0', 'false', 'off'].includes(tag.attributes['w:val'] ?? 'true');
    } else if (name === 'fldChar') {
      appendText(OVERSTRIKE_FIELD.exec(fieldCode)?.[1] ?? '');
      fieldCode = '';
    } else if (CHARACTER_ELEMENTS.has(name)) {
      appendText(CHARACTER_ELEMENTS.get(name) ?? '');
    }
  }

  function closeElement(): void {
    const name = openElements.pop();
    if (skippedDepth > 0) skippedDepth--;
    else if (name === 'p') openParagraphs.pop();
    else if (name === 'r' || name === 'sdtPr') isRunHidden = false;
  }

  function readText(text: string): void {
    if (skippedDepth > 0) return;
    const name = openElements[openElements.length - 1];
    if (name === 't') appendText(text);
    else if (name === 'instrText') fieldCode += text;
  }

  const parser = new SaxesParser<{ xmlns: false }>({ xmlns: false });
  parser.on('opentag', openElement);
  parser.on('closetag', closeElement);
  parser.on('text', readText);
  parser.on('cdata', readText);
  return {
    writeChunk: (xml) => void parser.write(xml),
    getParagraphs: () => paragraphs.map(({ text }) => text),
  };
}
