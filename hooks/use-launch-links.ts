import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SHORTCUT_IDS, SHORTCUT_PATHS } from '@/lib/links';

import { openLink } from './navigation';
import { useServices } from './use-services';

/** Publishes the app-icon shortcuts, and follows a shortcut or a tapped reminder. Mount it once. */
export function useLaunchLinks(): void {
  const { t } = useTranslation();
  const { reminders, shortcuts } = useServices();
  useEffect(() => {
    // A launcher without shortcuts rejects, and there is nothing that the user could do about it.
    void Promise.allSettled([
      shortcuts.setShortcuts(SHORTCUT_IDS.map((id) => ({ id, title: t(`launcher.${id}`) }))),
    ]);
  }, [shortcuts, t]);
  useEffect(() => shortcuts.subscribeToSelections((id) => openLink(SHORTCUT_PATHS[id])), [shortcuts]);
  useEffect(() => reminders.subscribeToTaps(() => openLink('/learn')), [reminders]);
}
