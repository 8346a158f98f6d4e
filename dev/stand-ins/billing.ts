import type { Billing } from '@/lib/services/billing';

import { getScenario, scenarioStore } from '../scenario';
import { network } from './network';

async function isStoreReachable(): Promise<boolean> {
  return (await network.getConnectionType()) !== 'offline';
}

function completePurchase(): void {
  scenarioStore.setState({ storePurchase: 'on-this-phone' });
}

/** Setting `storePurchase` to `on-this-phone` by hand is the store confirming a pending payment. */
export const billing: Billing = {
  async getPrice() {
    if (!(await isStoreReachable())) throw new Error('Scenario connection is offline');
    return '¥480';
  },
  async purchaseAdRemoval() {
    if (!(await isStoreReachable())) return 'failed';
    const { storePurchase, purchaseOutcome } = getScenario();
    if (storePurchase !== 'none') return 'already_owned';
    if (purchaseOutcome === 'purchased') completePurchase();
    return purchaseOutcome;
  },
  async restorePurchase() {
    if (!(await isStoreReachable())) return 'restore_failed';
    return getScenario().storePurchase === 'none' ? 'nothing_to_restore' : 'restored';
  },
  isAdsRemoved: async () => getScenario().storePurchase === 'on-this-phone',
  subscribeToPurchases: (listener) =>
    scenarioStore.subscribe(({ storePurchase }, previousScenario) => {
      if (storePurchase === 'on-this-phone' && previousScenario.storePurchase !== storePurchase) listener();
    }),
};
