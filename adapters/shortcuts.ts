import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { SHORTCUT_IDS, type ShortcutId } from '@/lib/links';
import type { Shortcuts } from '@/lib/services/shortcuts';

const IOS_SYMBOLS: Record<ShortcutId, string> = {
  search: 'magnifyingglass',
  translate: 'character.bubble',
  scan: 'camera',
  quiz: 'questionmark.circle',
};

/** app.config.ts declares the Android icons under these names. */
function getIconName(shortcutId: ShortcutId): string {
  return Platform.OS === 'ios' ? `symbol:${IOS_SYMBOLS[shortcutId]}` : `shortcut_${shortcutId}`;
}

/** Listens from the start, and holds a selection that arrives before the app can navigate. */
export function createShortcuts(): Shortcuts {
  let pendingAction = QuickActions.initial;
  let activeListener: ((shortcutId: ShortcutId) => void) | null = null;

  function deliverPendingAction(): void {
    const shortcutId = SHORTCUT_IDS.find((id) => id === pendingAction?.id);
    if (!activeListener || !shortcutId) return;
    pendingAction = undefined;
    activeListener(shortcutId);
  }

  QuickActions.addListener((action) => {
    pendingAction = action;
    deliverPendingAction();
  });

  return {
    setShortcuts: (shortcuts) =>
      QuickActions.setItems(shortcuts.map(({ id, title }) => ({ id, title, icon: getIconName(id) }))),
    subscribeToSelections(listener) {
      activeListener = listener;
      deliverPendingAction();
      return () => {
        if (activeListener === listener) activeListener = null;
      };
    },
  };
}
