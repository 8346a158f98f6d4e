import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './confirm-dialog';

/** Asks before the close button, Android's back button or a swipe leaves a form with unsaved text. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));
  return (
    <ConfirmDialog
      isVisible={pendingAction !== null}
      icon="create"
      tone="red"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onCancel={() => setPendingAction(null)}
      onConfirm={() => {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      }}
    />
  );
}
