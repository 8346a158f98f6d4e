import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ConnectionType } from '@/lib/services/network';

import { useServices } from './use-services';

/** The current connection; undefined until the first answer. */
export function useConnectionType(): ConnectionType | undefined {
  const { network } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['connection'],
    queryFn: () => network.getConnectionType(),
    staleTime: 0,
  });
  useEffect(() => network.subscribeToChanges(() => void refetch()), [network, refetch]);
  return data;
}
