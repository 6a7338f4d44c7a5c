import { PRODUCT_IDS } from '../../billing';
import type { PlayOffer, PlayProduct, PlayPurchase } from '../specs/NativeBillingAndroid';
import { createPlayBilling, RESPONSE_CODES } from './playBilling';

const { yearly, monthly } = PRODUCT_IDS;
const PAID_PHASE = {
  priceAmountMicros: 29_990_000,
  formattedPrice: '29,99 €',
  billingPeriod: 'P1Y',
  billingCycleCount: 0,
};
const FREE_PHASE = {
  priceAmountMicros: 0,
  formattedPrice: 'Free',
  billingPeriod: 'P1W',
  billingCycleCount: 1,
};
const BASE_PLAN = { offerId: null, offerToken: 'base-token', pricingPhases: [PAID_PHASE] };
const TRIAL = {
  offerId: 'trial',
  offerToken: 'trial-token',
  pricingPhases: [FREE_PHASE, PAID_PHASE],
};
const LEASE = { isPro: true, productId: yearly, expiresAt: '2027-01-19T00:00:00.000Z' };

function buildProducts(yearlyOffers: PlayOffer[]): PlayProduct[] {
  return [
    { id: monthly, offers: [BASE_PLAN] },
    { id: yearly, offers: yearlyOffers },
  ];
}

function buildPurchase(fields: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: [yearly],
    purchaseToken: 'purchase-token',
    state: 'purchased',
    isAcknowledged: false,
    ...fields,
  };
}

function createBilling(existingPurchases: PlayPurchase[] = []) {
  const play = {
    queryProducts: jest.fn().mockResolvedValue(buildProducts([BASE_PLAN, TRIAL])),
    launchPurchase: jest.fn().mockResolvedValue([buildPurchase()]),
    queryPurchases: jest.fn().mockResolvedValue(existingPurchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    onPurchasesChanged: jest.fn(),
  };
  const billing = createPlayBilling(play, { getNow: () => new Date('2027-01-12') });
  return { play, billing };
}

describe('getProducts', () => {
  test('shows the recurring price beside the trial', async () => {
    const [product] = await createBilling().billing.getProducts();
    expect(product).toEqual({
      id: yearly,
      period: 'yearly',
      displayPrice: '29,99 €',
      trialDays: 7,
    });
  });

  test('shows no trial when Play returns only the base plan', async () => {
    const { play, billing } = createBilling();
    play.queryProducts.mockResolvedValue(buildProducts([BASE_PLAN]));
    expect((await billing.getProducts())[0]?.trialDays).toBeNull();
  });

  test('fails when a product has no active base plan', async () => {
    const { play, billing } = createBilling();
    play.queryProducts.mockResolvedValue(buildProducts([]));
    await expect(billing.getProducts()).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('purchase', () => {
  test('grants a lease of 7 days', async () => {
    expect(await createBilling().billing.purchase(yearly)).toEqual(LEASE);
  });

  test.each([
    [yearly, 'trial-token'],
    [monthly, 'base-token'],
  ])('buys %s with the offer %s', async (productId, expectedToken) => {
    const { play, billing } = createBilling();
    await billing.purchase(productId);
    expect(play.launchPurchase).toHaveBeenCalledWith(productId, expectedToken);
  });

  test('acknowledges the new purchase', async () => {
    const { play, billing } = createBilling();
    await billing.purchase(yearly);
    expect(play.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  test('rejects a payment that is not complete as pending', async () => {
    const { play, billing } = createBilling();
    play.launchPurchase.mockResolvedValue([buildPurchase({ state: 'pending' })]);
    await expect(billing.purchase(yearly)).rejects.toMatchObject({ code: 'pending' });
  });

  test.each(['purchased', 'pending'] as const)(
    'opens no second flow while the other product is %s',
    async state => {
      const { play, billing } = createBilling([buildPurchase({ state })]);
      await Promise.allSettled([billing.purchase(monthly)]);
      expect(play.launchPurchase).not.toHaveBeenCalled();
    },
  );

  test('restores a product that Play reports as already owned', async () => {
    const { play, billing } = createBilling([buildPurchase()]);
    play.queryPurchases.mockResolvedValueOnce([]);
    play.launchPurchase.mockRejectedValue({ code: RESPONSE_CODES.itemAlreadyOwned });
    expect(await billing.purchase(yearly)).toEqual(LEASE);
  });

  test.each([
    [RESPONSE_CODES.userCanceled, 'cancelled'],
    [RESPONSE_CODES.networkError, 'unreachable'],
    [RESPONSE_CODES.serviceUnavailable, 'unreachable'],
    ['6', 'failed'],
  ])('translates the response code %s to %s', async (responseCode, code) => {
    const { play, billing } = createBilling();
    play.launchPurchase.mockRejectedValue({ code: responseCode });
    await expect(billing.purchase(yearly)).rejects.toMatchObject({ name: 'BillingError', code });
  });
});

describe('getEntitlement', () => {
  test('renews the lease while Play lists the subscription', async () => {
    const { billing } = createBilling([buildPurchase({ isAcknowledged: true })]);
    expect(await billing.getEntitlement()).toEqual(LEASE);
  });

  test.each([
    ['nothing is owned', []],
    ['the only purchase is pending', [buildPurchase({ state: 'pending' })]],
  ])('is null when %s', async (_, purchases) => {
    expect(await createBilling(purchases).billing.getEntitlement()).toBeNull();
  });

  test('acknowledges only the paid purchases that still need it', async () => {
    const { play, billing } = createBilling([
      buildPurchase({ purchaseToken: 'acknowledged', isAcknowledged: true }),
      buildPurchase({ purchaseToken: 'pending', state: 'pending' }),
      buildPurchase({ purchaseToken: 'unacknowledged' }),
    ]);
    await billing.getEntitlement();
    expect(play.acknowledgePurchase.mock.calls).toEqual([['unacknowledged']]);
  });

  test('grants Pro when the acknowledgement fails', async () => {
    const { play, billing } = createBilling([buildPurchase()]);
    play.acknowledgePurchase.mockRejectedValue({ code: RESPONSE_CODES.networkError });
    expect(await billing.getEntitlement()).toEqual(LEASE);
  });

  test('is unreachable after any error', async () => {
    const { play, billing } = createBilling();
    play.queryPurchases.mockRejectedValue({ code: '3' });
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

test('restore grants a subscription bought on another phone', async () => {
  expect(await createBilling([buildPurchase()]).billing.restore()).toEqual(LEASE);
});

test('a purchase update calls the change listener', () => {
  const { play, billing } = createBilling();
  const listener = jest.fn();
  billing.subscribeToChanges(listener);
  play.onPurchasesChanged.mock.lastCall[0]();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the management URL names the product and the package', () => {
  expect(createBilling().billing.getManagementUrl(yearly)).toBe(
    'https://play.google.com/store/account/subscriptions?sku=app.gramwise.pro.yearly&package=app.gramwise',
  );
});
