import * as Iap from 'expo-iap';
import { EventEmitter } from 'node:events';

import { createBilling } from './billing';

const mockStoreEvents = new EventEmitter();

jest.mock('expo-iap', () => {
  const createSubscriber = (eventName: string) => (listener: () => void) => {
    mockStoreEvents.on(eventName, listener);
    return { remove: () => mockStoreEvents.off(eventName, listener) };
  };
  return {
    ErrorCode: jest.requireActual('expo-iap').ErrorCode,
    initConnection: jest.fn(),
    fetchProducts: jest.fn(),
    getAvailablePurchases: jest.fn(),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(),
    finishTransaction: jest.fn(),
    purchaseUpdatedListener: createSubscriber('purchase'),
    purchaseErrorListener: createSubscriber('failure'),
  };
});

const iap = jest.mocked(Iap);
const billing = createBilling('remove_ads');
const PURCHASE = { productId: 'remove_ads', purchaseState: 'purchased' } as Iap.Purchase;
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' } as Iap.Purchase;

function answerRequestWith(eventName: 'purchase' | 'failure', payload: unknown) {
  iap.requestPurchase.mockImplementation(async () => {
    mockStoreEvents.emit(eventName, payload);
    return null;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockStoreEvents.removeAllListeners();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ displayPrice: '₱199.00' }] as Iap.Product[]);
  iap.getAvailablePurchases.mockResolvedValue([]);
});

test('returns the store’s price', async () => {
  expect(await billing.getPrice()).toBe('₱199.00');
});

describe('purchaseAdRemoval', () => {
  test.each([
    ['purchased', 'purchase', PURCHASE],
    ['pending', 'purchase', PENDING_PURCHASE],
    ['pending', 'failure', { code: Iap.ErrorCode.DeferredPayment }],
    ['cancelled', 'failure', { code: Iap.ErrorCode.UserCancelled }],
    ['already_owned', 'failure', { code: Iap.ErrorCode.AlreadyOwned }],
    ['failed', 'failure', { code: Iap.ErrorCode.NetworkError }],
  ] as const)('is %s after the %s event %j', async (expected, eventName, payload) => {
    answerRequestWith(eventName, payload);
    expect(await billing.purchaseAdRemoval()).toBe(expected);
  });

  test('maps a rejected request', async () => {
    iap.requestPurchase.mockRejectedValue({ code: Iap.ErrorCode.UserCancelled });
    expect(await billing.purchaseAdRemoval()).toBe('cancelled');
  });

  test('fails when the store does not list the product', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    expect(await billing.purchaseAdRemoval()).toBe('failed');
  });

  test.each([
    ['already_owned', PURCHASE],
    ['pending', PENDING_PURCHASE],
  ])('is %s, with no second request, when the store has that purchase', async (expected, purchase) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    expect(await billing.purchaseAdRemoval()).toBe(expected);
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  test('removes its listeners', async () => {
    answerRequestWith('purchase', PURCHASE);
    await billing.purchaseAdRemoval();
    expect(mockStoreEvents.eventNames()).toEqual([]);
  });
});

describe('restorePurchase', () => {
  test.each([
    ['restored', [PURCHASE]],
    ['pending', [PENDING_PURCHASE]],
    ['nothing_to_restore', [{ ...PURCHASE, productId: 'other' }]],
  ])('is %s for %j', async (expected, purchases) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await billing.restorePurchase()).toBe(expected);
  });

  test('fails when the store is unavailable', async () => {
    iap.initConnection.mockResolvedValue(false);
    expect(await billing.restorePurchase()).toBe('restore_failed');
  });
});

describe('acknowledgement', () => {
  test('covers a purchase that completed while the app was closed', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    await billing.isAdsRemoved();
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('covers a completed purchase event and not a pending one', () => {
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);
    mockStoreEvents.emit('purchase', PENDING_PURCHASE);
    mockStoreEvents.emit('purchase', PURCHASE);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PURCHASE, isConsumable: false }]]);
  });

  test('is not repeated', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      { ...PURCHASE, isAcknowledgedAndroid: true } as Iap.Purchase,
    ]);
    await billing.isAdsRemoved();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('does not withhold the purchase when it fails', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    iap.finishTransaction.mockRejectedValue(new Error('Service unavailable'));
    expect(await billing.isAdsRemoved()).toBe(true);
  });
});
