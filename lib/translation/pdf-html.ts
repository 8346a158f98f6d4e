import type { Language } from '@/lib/language';
import { PALETTES } from '@/lib/theme';

import { getTextIn, listColumnLanguages, listParagraphRows, type ShareContent } from './share-content';

export interface PdfLabels extends Record<Language, string> {
  title: string;
  footer: string;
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
