import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createStore } from 'zustand';

import { AdSlot } from '@/components/ads/ad-slot';
import { RemoveAdsCard } from '@/components/settings/remove-ads-card';
import { usePurchaseSync } from '@/hooks/use-ad-removal';
import { AppDataContext, type AppData } from '@/hooks/use-app-data';
import { ServicesContext } from '@/hooks/use-services';
import { createI18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import type { Billing } from '@/lib/services/billing';
import { getDefaultSettings } from '@/lib/settings';
import { readStoredSettings } from '@/lib/storage/settings';
import { fakeAds, PLACEHOLDER_TEXT } from '@/test/fakes/ads';
import { createFakeBilling } from '@/test/fakes/billing';
import { createTestUserDatabase } from '@/test/fakes/user-database';

jest.mock('expo-router', () => ({ usePathname: () => '/', useFocusEffect: jest.fn() }));
jest.mock('@expo/vector-icons/Ionicons', () => Object.assign(() => null, { font: {} }));

const i18n = createI18n('en');

function Offer() {
  usePurchaseSync();
  return (
    <>
      <RemoveAdsCard />
      <AdSlot />
    </>
  );
}

async function renderOffer(billing: Billing, adsRemoved = false) {
  const network = { getConnectionType: async () => 'unmetered', subscribeToChanges: () => () => undefined };
  const userDatabase = await createTestUserDatabase();
  const settingsStore = createStore(() => ({ ...getDefaultSettings('en'), adsRemoved }));
  const noTimers = { gcTime: Infinity, retry: false };
  render(
    <ServicesContext.Provider value={{ ads: fakeAds, billing, network } as unknown as Services}>
      <AppDataContext.Provider value={{ userDatabase, settingsStore } as AppData}>
        <QueryClientProvider
          client={new QueryClient({ defaultOptions: { queries: noTimers, mutations: noTimers } })}
        >
          <I18nextProvider i18n={i18n}>
            <Offer />
          </I18nextProvider>
        </QueryClientProvider>
      </AppDataContext.Provider>
    </ServicesContext.Provider>,
  );
  return userDatabase;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function expectAdsRemoved() {
  await waitFor(() => expect(screen.queryByText(PLACEHOLDER_TEXT)).not.toBeOnTheScreen());
}

test.each(['purchased', 'already_owned'] as const)(
  '%s removes the ads and is stored',
  async (purchaseOutcome) => {
    const userDatabase = await renderOffer(createFakeBilling({ purchaseOutcome }));
    await pressButton('¥480');
    await expectAdsRemoved();
    expect(await readStoredSettings(userDatabase)).toEqual({ adsRemoved: true });
  },
);

test.each(['pending', 'failed'] as const)(
  'a %s purchase is explained and leaves the ads on',
  async (purchaseOutcome) => {
    await renderOffer(createFakeBilling({ purchaseOutcome }));
    await pressButton('¥480');
    await screen.findByText(i18n.t(`purchase.${purchaseOutcome}`));
    expect(screen.getByText(PLACEHOLDER_TEXT)).toBeOnTheScreen();
  },
);

test.each(['nothing_to_restore', 'restore_failed'] as const)(
  '%s is explained and leaves the ads on',
  async (restoreOutcome) => {
    await renderOffer(createFakeBilling({ restoreOutcome }));
    await pressButton('Restore purchase');
    await screen.findByText(i18n.t(`purchase.${restoreOutcome}`));
    expect(screen.getByText(PLACEHOLDER_TEXT)).toBeOnTheScreen();
  },
);

test('a pending purchase removes the ads when the store confirms it', async () => {
  const billing = createFakeBilling({ purchaseOutcome: 'pending' });
  await renderOffer(billing);
  await pressButton('¥480');
  await screen.findByText(i18n.t('purchase.pending'));
  await act(async () => billing.completePurchase());
  await expectAdsRemoved();
});

test('a purchase that completed while the app was closed removes the ads at launch', async () => {
  await renderOffer(createFakeBilling({ isOwned: true }));
  await expectAdsRemoved();
});

test('a store that reports no purchase never brings the ads back', async () => {
  const isAdsRemoved = jest.fn(async () => false);
  await renderOffer({ ...createFakeBilling(), isAdsRemoved }, true);
  await waitFor(() => expect(isAdsRemoved).toHaveBeenCalled());
  await expectAdsRemoved();
});
