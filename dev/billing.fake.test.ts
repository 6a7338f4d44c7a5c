import { isEntitlementActive } from '../src/domain/entitlement';
import { PRODUCT_IDS } from '../src/services/billing';
import { createFakeBilling } from './billing.fake';

const NOW = new Date(2027, 0, 12, 8);
const clock = { getNow: () => NOW };

afterEach(() => jest.useRealTimers());

it('starts the yearly plan with a 7-day trial', async () => {
  const { expiresAt } = await createFakeBilling(clock).purchase(PRODUCT_IDS.yearly);
  expect(new Date(expiresAt)).toEqual(new Date(2027, 0, 19, 8));
});

it('offers no trial after a purchase', async () => {
  const billing = createFakeBilling(clock);
  await billing.purchase(PRODUCT_IDS.monthly);
  expect((await billing.getProducts()).map(product => product.trialDays)).toEqual([null, null]);
});

it.each([
  ['fail', 'failed'],
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
  ['unreachable', 'unreachable'],
] as const)('rejects a purchase in mode %s with code %s', async (mode, code) => {
  const purchase = createFakeBilling(clock, { mode }).purchase(PRODUCT_IDS.yearly);
  await expect(purchase).rejects.toMatchObject({ code });
});

it('resolves in mode expired to an entitlement past its offline grace', async () => {
  const entitlement = await createFakeBilling(clock, { mode: 'expired' }).restore();
  expect(entitlement?.isPro).toBe(true);
  expect(isEntitlementActive(entitlement, NOW.getTime())).toBe(false);
});

it('grants a pending purchase when it is approved', async () => {
  const billing = createFakeBilling(clock, { mode: 'pending' });
  await billing.purchase(PRODUCT_IDS.monthly).catch(() => undefined);
  expect(await billing.getEntitlement()).toBeNull();
  billing.approvePendingPurchase();
  expect(await billing.getEntitlement()).toMatchObject({ productId: PRODUCT_IDS.monthly });
});

it('notifies listeners of a refund, and revokes the entitlement', async () => {
  const billing = createFakeBilling(clock);
  const listener = jest.fn();
  billing.subscribeToChanges(listener);
  await billing.purchase(PRODUCT_IDS.yearly);
  billing.refundSubscription();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
});

it('resolves only after delayMs', async () => {
  jest.useFakeTimers();
  const onResolve = jest.fn();
  void createFakeBilling(clock, { delayMs: 500 }).restore().then(onResolve);
  await jest.advanceTimersByTimeAsync(499);
  expect(onResolve).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResolve).toHaveBeenCalledWith(null);
});
