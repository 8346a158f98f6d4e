import type { Billing, PurchaseOutcome, RestoreOutcome } from '@/lib/services/billing';

interface FakeBillingOptions {
  purchaseOutcome?: PurchaseOutcome;
  restoreOutcome?: RestoreOutcome;
  isOwned?: boolean;
}

/** Succeeds, cancels or fails on demand. `completePurchase` is the store confirming a pending payment. */
export function createFakeBilling({
  purchaseOutcome = 'purchased',
  restoreOutcome = 'nothing_to_restore',
  isOwned = false,
}: FakeBillingOptions = {}) {
  const listeners = new Set<() => void>();
  const billing: Billing = {
    getPrice: async () => '¥480',
    purchaseAdRemoval: async () => purchaseOutcome,
    restorePurchase: async () => restoreOutcome,
    isAdsRemoved: async () => isOwned,
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { ...billing, completePurchase: () => listeners.forEach((listener) => listener()) };
}
