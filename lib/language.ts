export const LANGUAGES = ['tl', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DIRECTIONS = ['tl-ja', 'ja-tl'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export function getSourceLanguage(direction: Direction): Language {
  return direction === 'tl-ja' ? 'tl' : 'ja';
}

export function getTargetLanguage(direction: Direction): Language {
  return direction === 'tl-ja' ? 'ja' : 'tl';
}

export function getDirectionFrom(sourceLanguage: Language): Direction {
  return sourceLanguage === 'tl' ? 'tl-ja' : 'ja-tl';
}

export function reverseDirection(direction: Direction): Direction {
  return getDirectionFrom(getTargetLanguage(direction));
}
