import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { LANGUAGES, type Language } from '@/lib/language';
import type { PackState } from '@/lib/services/translator';
import type { PackRelease } from '@/lib/translation/manifest';

import { useConnectionType } from './use-connection-type';
import { useServices } from './use-services';

export function usePackState(language: Language): PackState {
  const { translator } = useServices();
  return useSyncExternalStore(translator.subscribeToPacks, () => translator.getPackState(language));
}

/** The number of usable packs; undefined until the stored packs have been checked. */
export function useInstalledPackCount(): number | undefined {
  const { translator } = useServices();
  return useSyncExternalStore(translator.subscribeToPacks, () => {
    const states = LANGUAGES.map((language) => translator.getPackState(language));
    if (states.some(({ status }) => status === 'loading')) return undefined;
    return states.filter(({ installed }) => installed !== null).length;
  });
}

/** The packs on the server, fetched on mount and when the connection returns. */
export function usePackReleases(): UseQueryResult<PackRelease[]> {
  const { translator } = useServices();
  const connectionType = useConnectionType();
  return useQuery({
    queryKey: ['pack-releases'],
    queryFn: () => translator.listPackReleases(),
    enabled: connectionType !== undefined && connectionType !== 'offline',
    staleTime: 0,
  });
}
