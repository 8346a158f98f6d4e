export type PurchaseOutcome = 'purchased' | 'already_owned' | 'pending' | 'cancelled' | 'failed';
export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'pending' | 'cancelled' | 'restore_failed';

/** The store's one-time Remove Ads product. Every completed purchase that it finds is acknowledged. */
export interface Billing {
  /** The store's price as text, such as "¥480". Rejects when the store cannot be reached. */
  getPrice(): Promise<string>;
  /** Never rejects. */
  purchaseAdRemoval(): Promise<PurchaseOutcome>;
  /** Asks the store account, which can show a sign-in prompt. Never rejects. */
  restorePurchase(): Promise<RestoreOutcome>;
  /** Reads the store's record on this phone, with no prompt. Rejects when the store cannot be reached. */
  isAdsRemoved(): Promise<boolean>;
  /** Reports each purchase that completes, such as a pending one. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void;
}
