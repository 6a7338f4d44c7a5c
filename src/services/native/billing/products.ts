import { BillingError, PRODUCT_IDS, type BillingPeriod, type Product } from '../../billing';

export const ALL_PRODUCT_IDS: string[] = Object.values(PRODUCT_IDS);

const PERIODS = Object.keys(PRODUCT_IDS) as BillingPeriod[];
const DAYS_PER_UNIT = { D: 1, W: 7, M: 30, Y: 365 };

export type Pricing = Pick<Product, 'displayPrice' | 'trialDays'>;

/** Converts an ISO 8601 duration such as `P1W` or `P4W2D`, counting a month as 30 days. */
export function countDurationDays(duration: string): number {
  return Object.entries(DAYS_PER_UNIT).reduce((dayCount, [unit, unitDays]) => {
    const unitCount = Number(new RegExp(`(\\d+)${unit}`).exec(duration)?.[1] ?? 0);
    return dayCount + unitCount * unitDays;
  }, 0);
}

/** Both stores omit an unknown product id without an error, so a missing one is a failure. */
export function findStoreProduct<StoreProduct extends { id: string }>(
  storeProducts: readonly StoreProduct[],
  productId: string,
): StoreProduct {
  const storeProduct = storeProducts.find(({ id }) => id === productId);
  if (!storeProduct) throw new BillingError('failed', `Store has no product "${productId}"`);
  return storeProduct;
}

/** One product per billing period, in the order of `PRODUCT_IDS`. */
export function createProducts<StoreProduct extends { id: string }>(
  storeProducts: readonly StoreProduct[],
  getPricing: (storeProduct: StoreProduct) => Pricing,
): Product[] {
  return PERIODS.map(period => {
    const id = PRODUCT_IDS[period];
    return { id, period, ...getPricing(findStoreProduct(storeProducts, id)) };
  });
}
