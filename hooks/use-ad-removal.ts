import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseOutcome, RestoreOutcome } from '@/lib/services/billing';

import { showToast } from './toast';
import { useAppResume } from './use-app-resume';
import { useConnectionType } from './use-connection-type';
import { useServices } from './use-services';
import { useSetting, useUpdateSettings } from './use-settings';

type StoreAction = 'purchase' | 'restore';
export type StoreOutcome = PurchaseOutcome | RestoreOutcome;

export interface AdRemoval {
  /** Undefined until the store has answered. */
  price: string | undefined;
  activeAction: StoreAction | undefined;
  lastOutcome: StoreOutcome | undefined;
  startAction(action: StoreAction): void;
}

/** Buying and restoring. Only ownership changes `adsRemoved`; no outcome ever clears it. */
export function useAdRemoval(): AdRemoval {
  const { t } = useTranslation();
  const { billing } = useServices();
  const updateSettings = useUpdateSettings();
  const connectionType = useConnectionType();
  const { data: price } = useQuery({
    queryKey: ['price', connectionType === 'offline'],
    queryFn: () => billing.getPrice(),
  });
  const storeRequest = useMutation({
    mutationFn: (action: StoreAction): Promise<StoreOutcome> =>
      action === 'purchase' ? billing.purchaseAdRemoval() : billing.restorePurchase(),
    onSuccess(outcome) {
      if (outcome === 'cancelled') showToast({ kind: 'info', message: t('purchase.cancelled') });
      if (outcome === 'purchased' || outcome === 'already_owned' || outcome === 'restored') {
        updateSettings({ adsRemoved: true });
        showToast({ kind: 'success', message: t(`purchase.${outcome}`) });
      }
    },
  });
  return {
    price,
    activeAction: storeRequest.isPending ? storeRequest.variables : undefined,
    lastOutcome: storeRequest.data,
    startAction(action) {
      if (!storeRequest.isPending) storeRequest.mutate(action);
    },
  };
}

/** Removes the ads for a purchase that completes later, while the app is open or closed. Mount it once. */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const areAdsRemoved = useSetting('adsRemoved');
  const updateSettings = useUpdateSettings();
  // It also runs once the ads are removed, which retries a failed acknowledgement.
  const { data: isOwned, refetch } = useQuery({
    queryKey: ['ad-removal-ownership'],
    queryFn: () => billing.isAdsRemoved(),
  });
  useAppResume(() => void refetch());

  const removeAds = useEffectEvent(() => {
    if (!areAdsRemoved) updateSettings({ adsRemoved: true });
  });
  useEffect(() => {
    if (isOwned) removeAds();
  }, [isOwned]);
  useEffect(() => billing.subscribeToPurchases(() => removeAds()), [billing]);
}
