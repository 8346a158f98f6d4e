import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from './screen';
import { SkeletonList } from './skeleton';
import { StateView } from './state-view';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** In the shape of the content; a list by default. */
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

/** The body of a screen that loads data: skeletons, then the content or an error with a retry. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.isSuccess) return <>{children(query.data)}</>;
  return (
    <ScreenScrollView>
      {query.isPending ? (
        skeleton
      ) : (
        <StateView
          icon="alert-circle"
          tone="red"
          title={t('common.loadFailedTitle')}
          message={t('common.loadFailedMessage')}
          actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
        />
      )}
    </ScreenScrollView>
  );
}
