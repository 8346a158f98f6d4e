import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { GroupLabel } from '@/components/ui/group-label';

/** The label of a shortened list, with a button that opens the whole list. */
export function SeeAllLabel({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupLabel label={label} className="pt-0">
      <Button label={t('dictionary.seeAll')} variant="ghost" isCompact className="-mr-3" onPress={onPress} />
    </GroupLabel>
  );
}
