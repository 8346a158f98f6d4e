import { getSourceLanguage, getTargetLanguage, type Direction, type Language } from '@/lib/language';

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
