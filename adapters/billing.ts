import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import { CodedError } from '@/lib/errors';
import type { Billing, PurchaseOutcome } from '@/lib/services/billing';

function convertError(error: unknown): Exclude<PurchaseOutcome, 'purchased'> {
  switch (typeof error === 'object' && error !== null && 'code' in error && error.code) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.AlreadyOwned:
      return 'already_owned';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'pending';
    default:
      return 'failed';
  }
}

/** Called before every operation, because Google Play drops an idle connection. It is quick when connected. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new CodedError('store_unavailable', 'initConnection returned false');
}

/** Google refunds a purchase that stays unacknowledged for three days. */
async function acknowledgePurchase(purchase: Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  // A failure must not withhold what the user has paid for; the check at each launch and resume retries.
  await Promise.allSettled([finishTransaction({ purchase, isConsumable: false })]);
}

async function fetchPrice(productId: string): Promise<string> {
  await connectToStore();
  const product = (await fetchProducts({ skus: [productId], type: 'in-app' }))?.[0];
  if (!product) throw new CodedError('unknown_product', `The store has no productId "${productId}"`);
  return product.displayPrice;
}

/** Returns the state of the stored purchase of `productId`, and acknowledges a completed one. */
async function settleStoredPurchase(productId: string): Promise<'purchased' | 'pending' | 'none'> {
  await connectToStore();
  const purchases = (await getAvailablePurchases()).filter((purchase) => purchase.productId === productId);
  const completedPurchase = purchases.find(({ purchaseState }) => purchaseState === 'purchased');
  if (completedPurchase) {
    await acknowledgePurchase(completedPurchase);
    return 'purchased';
  }
  return purchases.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : 'none';
}

/** Opens the store's sheet. The outcome arrives through the listeners, or as a rejection of the request. */
async function runPurchaseFlow(productId: string): Promise<PurchaseOutcome> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<PurchaseOutcome>((resolve) => {
      const reportError = (error: unknown): void => resolve(convertError(error));
      subscriptions.push(
        purchaseErrorListener(reportError),
        purchaseUpdatedListener((purchase) => {
          if (purchase.productId !== productId) return;
          resolve(purchase.purchaseState === 'purchased' ? 'purchased' : 'pending');
        }),
      );
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).catch(reportError);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function purchaseProduct(productId: string): Promise<PurchaseOutcome> {
  // Checked first: Google reports a pending purchase as already owned, and iOS emits no event for a repeat.
  const storedState = await settleStoredPurchase(productId);
  if (storedState !== 'none') return storedState === 'purchased' ? 'already_owned' : 'pending';
  await fetchPrice(productId);
  const outcome = await runPurchaseFlow(productId);
  if (outcome !== 'already_owned') return outcome;
  return (await settleStoredPurchase(productId)) === 'pending' ? 'pending' : 'already_owned';
}

export function createBilling(productId: string): Billing {
  return {
    getPrice: () => fetchPrice(productId),
    purchaseAdRemoval: () => purchaseProduct(productId).catch(() => 'failed'),
    async restorePurchase() {
      try {
        await connectToStore();
        await restorePurchases();
        const outcomes = { purchased: 'restored', pending: 'pending', none: 'nothing_to_restore' } as const;
        return outcomes[await settleStoredPurchase(productId)];
      } catch (error) {
        return convertError(error) === 'cancelled' ? 'cancelled' : 'restore_failed';
      }
    },
    isAdsRemoved: async () => (await settleStoredPurchase(productId)) === 'purchased',
    // The app subscribes for as long as it runs, so this also acknowledges what purchaseAdRemoval buys.
    subscribeToPurchases(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (purchase.productId !== productId || purchase.purchaseState !== 'purchased') return;
        listener();
        void acknowledgePurchase(purchase);
      });
      return () => subscription.remove();
    },
  };
}
