import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useUserQuery } from '@/hooks/use-user-data';
import { countRows } from '@/lib/storage/backup/transfer';

const ROWS = [
  { table: 'favourites', icon: 'heart', tone: 'pink' },
  { table: 'user_words', icon: 'person', tone: 'violet' },
  { table: 'bookmarks', icon: 'bookmark', tone: 'blue' },
  { table: 'history', icon: 'time', tone: 'cyan' },
  { table: 'cards', icon: 'albums', tone: 'green' },
  { table: 'daily_activity', icon: 'flame', tone: 'amber' },
] as const;

/** The number of records of each kind on this phone. */
export function BackupContents(): ReactElement {
  const { t } = useTranslation();
  const { data: rowCounts } = useUserQuery(['row-counts'], (database) =>
    Promise.all(ROWS.map(({ table }) => countRows(database, table))),
  );
  return (
    <ListCard>
      {ROWS.map(({ table, icon, tone }, index) => (
        <ListRow
          key={table}
          icon={icon}
          tone={tone}
          title={t(`backup.${table}`)}
          value={rowCounts?.[index]?.toLocaleString('en-US')}
        />
      ))}
    </ListCard>
  );
}
