import { PRODUCT_IDS } from '../../billing';
import type { StoreKitProduct, StoreKitTransaction } from '../specs/NativeBillingIOS';
import { createAppStoreBilling } from './appStoreBilling';
import { STORE_TIMEOUT_MS } from './storeCalls';

const { yearly, monthly } = PRODUCT_IDS;
const FREE_WEEK = { isFreeTrial: true, period: 'P1W', periodCount: 1 };

function buildProducts(yearlyFields: Partial<StoreKitProduct> = {}): StoreKitProduct[] {
  const fields = { isEligibleForIntroOffer: true };
  return [
    { ...fields, id: monthly, displayPrice: '4,99 €' },
    {
      ...fields,
      id: yearly,
      displayPrice: '29,99 €',
      introductoryOffer: FREE_WEEK,
      ...yearlyFields,
    },
  ];
}

function buildTransaction(fields: Partial<StoreKitTransaction> = {}): StoreKitTransaction {
  return {
    productId: yearly,
    isVerified: true,
    purchaseMs: Date.parse('2027-01-01'),
    expirationMs: Date.parse('2028-01-01'),
    ...fields,
  };
}

function createBilling() {
  const storeKit = {
    getProducts: jest.fn().mockResolvedValue(buildProducts()),
    purchase: jest.fn().mockResolvedValue({ status: 'success', transaction: buildTransaction() }),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getLatestTransactions: jest.fn().mockResolvedValue([]),
    onTransactionsChanged: jest.fn(),
  };
  const billing = createAppStoreBilling(storeKit, { getNow: () => new Date('2027-01-12') });
  return { storeKit, billing };
}

afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  test('lists the yearly plan with its trial, then the monthly plan', async () => {
    expect(await createBilling().billing.getProducts()).toEqual([
      { id: yearly, period: 'yearly', displayPrice: '29,99 €', trialDays: 7 },
      { id: monthly, period: 'monthly', displayPrice: '4,99 €', trialDays: null },
    ]);
  });

  test.each([
    ['the user is not eligible', { isEligibleForIntroOffer: false }],
    ['the offer is a discount', { introductoryOffer: { ...FREE_WEEK, isFreeTrial: false } }],
  ])('shows no trial when %s', async (_, yearlyFields) => {
    const { storeKit, billing } = createBilling();
    storeKit.getProducts.mockResolvedValue(buildProducts(yearlyFields));
    expect((await billing.getProducts())[0]?.trialDays).toBeNull();
  });

  test('fails when the store omits a product', async () => {
    const { storeKit, billing } = createBilling();
    storeKit.getProducts.mockResolvedValue(buildProducts().slice(1));
    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('purchase', () => {
  test('grants Pro until the verified transaction expires', async () => {
    expect(await createBilling().billing.purchase(yearly)).toEqual({
      isPro: true,
      productId: yearly,
      expiresAt: '2028-01-01T00:00:00.000Z',
    });
  });

  test.each([
    ['a cancelled sheet', 'cancelled', { status: 'userCancelled' }],
    ['a purchase awaiting approval', 'pending', { status: 'pending' }],
    ['an unknown status', 'failed', { status: 'unknown' }],
    [
      'an unverified transaction',
      'unreachable',
      { status: 'success', transaction: buildTransaction({ isVerified: false }) },
    ],
  ])('rejects %s as %s', async (_, code, result) => {
    const { storeKit, billing } = createBilling();
    storeKit.purchase.mockResolvedValue(result);
    await expect(billing.purchase(yearly)).rejects.toMatchObject({ code });
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['networkError', 'unreachable'],
    ['storeError', 'failed'],
  ])('translates the native error %s to %s', async (nativeCode, code) => {
    const { storeKit, billing } = createBilling();
    storeKit.purchase.mockRejectedValue({ code: nativeCode });
    await expect(billing.purchase(yearly)).rejects.toMatchObject({ name: 'BillingError', code });
  });
});

describe('getEntitlement', () => {
  const pastMs = Date.parse('2027-01-10');

  test('is null when nothing is owned', async () => {
    expect(await createBilling().billing.getEntitlement()).toBeNull();
  });

  test.each([
    ['at the expiration date', {}, '2028-01-01'],
    [
      'at the end of a grace period',
      { expirationMs: pastMs, gracePeriodExpirationMs: Date.parse('2027-01-26') },
      '2027-01-26',
    ],
    ['in a day when it is listed past its expiration date', { expirationMs: pastMs }, '2027-01-13'],
  ])('expires %s', async (_, fields, expectedDate) => {
    const { storeKit, billing } = createBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction(fields)]);
    expect((await billing.getEntitlement())?.expiresAt).toBe(`${expectedDate}T00:00:00.000Z`);
  });

  test('ends Pro after a refund', async () => {
    const { storeKit, billing } = createBilling();
    storeKit.getLatestTransactions.mockResolvedValue([buildTransaction({ revocationMs: pastMs })]);
    expect(await billing.getEntitlement()).toMatchObject({ isPro: false, productId: yearly });
  });

  test('ignores a refund that precedes a later purchase', async () => {
    const { storeKit, billing } = createBilling();
    storeKit.getLatestTransactions.mockResolvedValue([
      buildTransaction({ revocationMs: pastMs }),
      buildTransaction({ productId: monthly, purchaseMs: Date.parse('2027-01-11') }),
    ]);
    expect(await billing.getEntitlement()).toBeNull();
  });

  test('is unreachable when the only transaction is unverified', async () => {
    const { storeKit, billing } = createBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction({ isVerified: false })]);
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('is unreachable when the store never responds', async () => {
    jest.useFakeTimers();
    const { storeKit, billing } = createBilling();
    storeKit.getCurrentEntitlements.mockReturnValue(new Promise(() => undefined));
    const entitlement = billing.getEntitlement();
    jest.advanceTimersByTime(STORE_TIMEOUT_MS);
    await expect(entitlement).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('never prompts for App Store credentials', async () => {
    const { storeKit, billing } = createBilling();
    await billing.getEntitlement();
    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('finds a subscription that only a sync reveals', async () => {
    const { storeKit, billing } = createBilling();
    storeKit.syncTransactions.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction()]);
    });
    expect(await billing.restore()).toMatchObject({ isPro: true });
  });

  test('is cancelled when the user dismisses the credentials prompt', async () => {
    const { storeKit, billing } = createBilling();
    storeKit.syncTransactions.mockRejectedValue({ code: 'userCancelled' });
    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});

test('a transaction update calls the change listener', () => {
  const { storeKit, billing } = createBilling();
  const listener = jest.fn();
  billing.subscribeToChanges(listener);
  storeKit.onTransactionsChanged.mock.lastCall[0]();
  expect(listener).toHaveBeenCalledTimes(1);
});
