import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useUserMutation, useUserQuery } from '@/hooks/use-user-data';
import { clearHistory, countLookups } from '@/lib/storage/history';

export function ClearHistoryButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: lookupCount = 0 } = useUserQuery(['lookup-count'], countLookups);
  const clearing = useUserMutation(clearHistory);
  return (
    <>
      {lookupCount > 0 && (
        <Button
          label={t('myWords.clearHistory')}
          variant="neutral"
          isCompact
          className="shrink"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        icon="trash"
        tone="red"
        title={t('myWords.clearTitle')}
        message={t('myWords.clearMessage', { count: lookupCount })}
        confirmLabel={t('common.clear')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          clearing.mutate();
        }}
      />
    </>
  );
}
