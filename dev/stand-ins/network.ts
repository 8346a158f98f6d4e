import type { Network } from '@/lib/services/network';

import { getScenario, scenarioStore } from '../scenario';

export const network: Network = {
  getConnectionType: async () => (navigator.onLine ? getScenario().connection : 'offline'),
  subscribeToChanges(listener) {
    const listeners = new AbortController();
    window.addEventListener('online', listener, listeners);
    window.addEventListener('offline', listener, listeners);
    const unsubscribeFromScenario = scenarioStore.subscribe(listener);
    return () => {
      listeners.abort();
      unsubscribeFromScenario();
    };
  },
};
