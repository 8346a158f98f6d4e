import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/lib/services/network';

// NetInfo otherwise polls a Google address to test reachability; Tulay contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  async getConnectionType() {
    const state = await NetInfo.fetch();
    if (state.isConnected === false) return 'offline';
    return state.type === 'cellular' || state.details?.isConnectionExpensive ? 'metered' : 'unmetered';
  },
  subscribeToChanges: (listener) => NetInfo.addEventListener(listener),
};
