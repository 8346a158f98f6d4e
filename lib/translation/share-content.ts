import { getSourceLanguage, getTargetLanguage, type Direction, type Language } from '@/lib/language';
import { PALETTES } from '@/lib/theme';

import { getRomaji, type TranslationResult } from './result';

/** The texts to share. One that the user left out is empty. */
export interface ShareContent {
  direction: Direction;
  sourceText: string;
  text: string;
  romaji: string;
}

export interface ShareOptions {
  includesSource: boolean;
  includesRomaji: boolean;
}

export interface PdfLabels extends Record<Language, string> {
  title: string;
  footer: string;
}

/** Romaji belongs to the Japanese side, so in JA→TL it is left out with the source. */
export function selectShareContent(result: TranslationResult, options: ShareOptions): ShareContent {
  const { direction, sourceText, text, sentences } = result;
  const hasJapanese = options.includesSource || direction === 'tl-ja';
  return {
    direction,
    text,
    sourceText: options.includesSource ? sourceText : '',
    romaji: options.includesRomaji && hasJapanese ? getRomaji(sentences) : '',
  };
}

export function formatShareText({ direction, sourceText, text, romaji }: ShareContent): string {
  const blocks = direction === 'tl-ja' ? [[sourceText], [text, romaji]] : [[sourceText, romaji], [text]];
  return blocks
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function splitParagraphs(text: string): string[] {
  return text.split(/[\r\n]+/).filter((paragraph) => paragraph.trim() !== '');
}

/** Pairs each paragraph with its translation. Texts whose paragraphs do not line up stay whole. */
export function listParagraphRows(content: ShareContent): ShareContent[] {
  const sources = splitParagraphs(content.sourceText);
  const translations = splitParagraphs(content.text);
  const romajiLines = splitParagraphs(content.romaji);
  const isAligned = [sources, romajiLines].every(
    ({ length }) => length === 0 || length === translations.length,
  );
  if (!isAligned) return [content];
  return translations.map((text, index) => ({
    direction: content.direction,
    text,
    sourceText: sources[index] ?? '',
    romaji: romajiLines[index] ?? '',
  }));
}

/** Returns the languages of the PDF's columns. */
export function listColumnLanguages({ direction, sourceText }: ShareContent): Language[] {
  return sourceText
    ? [getSourceLanguage(direction), getTargetLanguage(direction)]
    : [getTargetLanguage(direction)];
}

export function getTextIn({ direction, sourceText, text }: ShareContent, language: Language): string {
  return language === getSourceLanguage(direction) ? sourceText : text;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

const { text: TEXT_COLOR, muted: MUTED_COLOR, border: BORDER_COLOR, primary: PRIMARY_COLOR } = PALETTES.light;
const PDF_STYLE = `
  @page { size: A4; margin: 17mm; }
  body { margin: 0; color: ${TEXT_COLOR}; font: 12pt/1.6 -apple-system, 'Hiragino Sans', sans-serif; }
  h1 { margin: 0; padding-bottom: 6pt; border-bottom: 2pt solid ${PRIMARY_COLOR}; font-size: 16pt; overflow-wrap: break-word; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 8pt 12pt 8pt 0; border-bottom: 0.5pt solid ${BORDER_COLOR}; text-align: left; vertical-align: top; }
  td { white-space: pre-wrap; overflow-wrap: break-word; }
  th, small, footer { color: ${MUTED_COLOR}; font-size: 9pt; }
  small { display: block; }
  footer { margin-top: 12pt; }`;

function formatCell(row: ShareContent, language: Language): string {
  const romaji = language === 'ja' && row.romaji ? `<small>${escapeHtml(row.romaji)}</small>` : '';
  return `<td lang="${language}">${escapeHtml(getTextIn(row, language))}${romaji}</td>`;
}

/** `lang="ja"` selects Japanese glyph forms on a phone set to another language. */
export function createPdfHtml(content: ShareContent, labels: PdfLabels): string {
  const languages = listColumnLanguages(content);
  const headings = languages.map((language) => `<th>${escapeHtml(labels[language])}</th>`);
  const rows = listParagraphRows(content).map(
    (row) => `<tr>${languages.map((language) => formatCell(row, language)).join('')}</tr>`,
  );
  return `<!doctype html>
<html lang="ja">
<head><meta charset="utf-8"><title>${escapeHtml(labels.title)}</title><style>${PDF_STYLE}</style></head>
<body>
<h1>${escapeHtml(labels.title)}</h1>
<table><thead><tr>${headings.join('')}</tr></thead><tbody>${rows.join('\n')}</tbody></table>
<footer>${escapeHtml(labels.footer)}</footer>
</body>
</html>`;
}
