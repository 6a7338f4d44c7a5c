import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import type { Entitlement } from '../src/domain/entitlement';
import { BillingError, PRODUCT_IDS } from '../src/services/billing';
import type { Billing, Product } from '../src/services/billing';
import type { Clock } from '../src/services/types';

/**
 * - `fail`: a purchase or restore rejects; prices still load.
 * - `cancel`, `pending`: the outcome of a purchase.
 * - `expired`: every call resolves to an entitlement whose offline grace has ended.
 * - `unreachable`: every call rejects.
 */
export const BILLING_MODES = [
  'succeed',
  'fail',
  'cancel',
  'pending',
  'expired',
  'unreachable',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const TRIAL_DAYS = 7;
const DAYS_SINCE_EXPIRY = 10;

export interface FakeBillingState {
  mode: BillingMode;
  /** Delays the outcome of every call, in any mode. */
  delayMs: number;
  isTrialEligible: boolean;
  /** The subscription of the store account. It does not renew. */
  subscription: Entitlement | null;
}

export interface FakeBilling extends Billing {
  /** Mutable: a change applies from the next call. */
  state: FakeBillingState;
  /** The argument of each `purchase` call, whatever its outcome. */
  requestedProductIds: string[];
  /** Grants the purchase made in `pending` mode, if any, and notifies listeners. */
  approvePendingPurchase(): void;
  /** Revokes the subscription, if any, and notifies listeners. */
  refundSubscription(): void;
}

export function createFakeBilling(
  clock: Clock,
  initialState: Partial<FakeBillingState> = {},
): FakeBilling {
  const state: FakeBillingState = {
    mode: 'succeed',
    delayMs: 0,
    isTrialEligible: true,
    subscription: null,
    ...initialState,
  };
  const requestedProductIds: string[] = [];
  const listeners = new Set<() => void>();
  let pendingProductId: string | null = null;

  async function simulateStoreCall(): Promise<void> {
    if (state.delayMs > 0) await new Promise<void>(resolve => setTimeout(resolve, state.delayMs));
    if (state.mode === 'unreachable') {
      throw new BillingError('unreachable', 'The fake store is in mode "unreachable"');
    }
  }

  function listProducts(): Product[] {
    const trialDays = state.isTrialEligible ? TRIAL_DAYS : null;
    return [
      { id: PRODUCT_IDS.yearly, period: 'yearly', displayPrice: '€29.99', trialDays },
      { id: PRODUCT_IDS.monthly, period: 'monthly', displayPrice: '€4.99', trialDays: null },
    ];
  }

  function grantSubscription(productId: string): Entitlement {
    const product = listProducts().find(({ id }) => id === productId);
    if (!product) throw new BillingError('failed', `Unknown productId "${productId}"`);
    const expiry = product.trialDays
      ? addDays(clock.getNow(), product.trialDays)
      : addMonths(clock.getNow(), product.period === 'yearly' ? 12 : 1);
    state.isTrialEligible = false;
    state.subscription = { isPro: true, productId, expiresAt: expiry.toISOString() };
    return state.subscription;
  }

  function createExpiredEntitlement(productId: string): Entitlement {
    const expiresAt = addDays(clock.getNow(), -DAYS_SINCE_EXPIRY).toISOString();
    return { isPro: true, productId, expiresAt };
  }

  /** Like the real stores, this lists no subscription whose period has ended. */
  function findEntitlement(): Entitlement | null {
    const { mode, subscription } = state;
    if (mode === 'expired') {
      return createExpiredEntitlement(subscription?.productId ?? PRODUCT_IDS.yearly);
    }
    const isListed = subscription && new Date(subscription.expiresAt) >= clock.getNow();
    return isListed ? subscription : null;
  }

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  return {
    state,
    requestedProductIds,
    async getProducts() {
      await simulateStoreCall();
      return listProducts();
    },
    async purchase(productId) {
      requestedProductIds.push(productId);
      await simulateStoreCall();
      switch (state.mode) {
        case 'fail':
          throw new BillingError('failed', `Purchase of "${productId}" failed`);
        case 'cancel':
          throw new BillingError('cancelled', `Purchase of "${productId}" was cancelled`);
        case 'pending':
          pendingProductId = productId;
          throw new BillingError('pending', `Purchase of "${productId}" awaits approval`);
        case 'expired':
          return createExpiredEntitlement(productId);
        default:
          return grantSubscription(productId);
      }
    },
    async restore() {
      await simulateStoreCall();
      if (state.mode === 'fail') throw new BillingError('failed', 'Restore failed');
      return findEntitlement();
    },
    async getEntitlement() {
      await simulateStoreCall();
      return findEntitlement();
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getManagementUrl: productId => `https://store.example/subscriptions/${productId}`,
    approvePendingPurchase() {
      if (pendingProductId === null) return;
      grantSubscription(pendingProductId);
      pendingProductId = null;
      notifyListeners();
    },
    refundSubscription() {
      if (!state.subscription) return;
      state.subscription = { ...state.subscription, isPro: false };
      notifyListeners();
    },
  };
}
