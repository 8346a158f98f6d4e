import type { ShortcutId } from '@/lib/links';

/** The menu that a long press on the app icon opens. */
export interface Shortcuts {
  setShortcuts(shortcuts: { id: ShortcutId; title: string }[]): Promise<void>;
  /** Reports each selection once, including one that launched the app. Returns the function that unsubscribes. */
  subscribeToSelections(listener: (shortcutId: ShortcutId) => void): () => void;
}
