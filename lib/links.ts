export const APP_SCHEME = 'tulay';

/** The destinations of shortcuts, the reminder and banners. */
export type LinkPath =
  | '/?focus=search'
  | '/translate'
  | '/learn'
  | '/more'
  | '/scan'
  | '/file'
  | '/phrasebook'
  | '/games/quiz'
  | '/games/flashcards';

export const SHORTCUT_IDS = ['search', 'translate', 'scan', 'quiz'] as const;
export type ShortcutId = (typeof SHORTCUT_IDS)[number];

export const SHORTCUT_PATHS: Record<ShortcutId, LinkPath> = {
  search: '/?focus=search',
  translate: '/translate',
  scan: '/scan',
  quiz: '/games/quiz',
};

export function getWordUrl(entryId: string): string {
  return `${APP_SCHEME}://word/${encodeURIComponent(entryId)}`;
}
