import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from '../../../domain/entitlement';
import { BillingError, type Billing, type BillingErrorCode } from '../../billing';
import type { Clock } from '../../types';
import type { Spec, StoreKitProduct, StoreKitTransaction } from '../specs/NativeBillingIOS';
import { ALL_PRODUCT_IDS, countDurationDays, createProducts, type Pricing } from './products';
import { awaitStoreResponse, createBillingError } from './storeCalls';

const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

const ERROR_CODES: Record<string, BillingErrorCode> = {
  userCancelled: 'cancelled',
  networkError: 'unreachable',
};

function getPricing(product: StoreKitProduct): Pricing {
  const { displayPrice, introductoryOffer: offer } = product;
  const hasTrial = product.isEligibleForIntroOffer && offer?.isFreeTrial;
  return {
    displayPrice,
    trialDays: hasTrial ? countDurationDays(offer.period) * offer.periodCount : null,
  };
}

function getServiceEndMs(transaction: StoreKitTransaction): number {
  return Math.max(transaction.expirationMs ?? 0, transaction.gracePeriodExpirationMs ?? 0);
}

function createEntitlement(productId: string, isPro: boolean, expiresMs: number): Entitlement {
  return { isPro, productId, expiresAt: new Date(expiresMs).toISOString() };
}

/** Throws when the transactions that exist all failed StoreKit's signature verification. */
function findNewestVerified(transactions: StoreKitTransaction[]): StoreKitTransaction | undefined {
  const [newest] = transactions
    .filter(({ isVerified }) => isVerified)
    .sort((first, second) => second.purchaseMs - first.purchaseMs);
  if (!newest && transactions.length > 0) {
    throw new BillingError('unreachable', 'StoreKit returned only unverified transactions');
  }
  return newest;
}

export function createAppStoreBilling(storeKit: Spec, clock: Clock): Billing {
  async function getRevocation(): Promise<Entitlement | null> {
    const transactions = await awaitStoreResponse(storeKit.getLatestTransactions(ALL_PRODUCT_IDS));
    const latest = findNewestVerified(transactions);
    if (latest?.revocationMs === undefined) return null;
    return createEntitlement(latest.productId, false, latest.revocationMs);
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    const current = findNewestVerified(await awaitStoreResponse(storeKit.getCurrentEntitlements()));
    if (!current) return getRevocation();

    // StoreKit still lists the subscription, so a past date means that a renewal is in progress.
    const nowMs = clock.getNow().getTime();
    const serviceEndMs = getServiceEndMs(current);
    const expiresMs = serviceEndMs > nowMs ? serviceEndMs : nowMs + millisecondsInDay;
    return createEntitlement(current.productId, true, expiresMs);
  }

  return {
    getEntitlement,

    async getProducts() {
      const products = await awaitStoreResponse(storeKit.getProducts(ALL_PRODUCT_IDS));
      return createProducts(products, getPricing);
    },

    // `purchase` and `syncTransactions` wait for the user, so neither has a timeout.
    async purchase(productId) {
      const { status, transaction } = await storeKit.purchase(productId).catch((error: unknown) => {
        throw createBillingError(error, ERROR_CODES, 'failed');
      });
      const message = `Purchase of "${productId}" ended with status ${status}`;
      if (status === 'userCancelled') throw new BillingError('cancelled', message);
      if (status === 'pending') throw new BillingError('pending', message);
      if (!transaction) throw new BillingError('failed', message);
      if (!transaction.isVerified) throw new BillingError('unreachable', `${message}, unverified`);
      return createEntitlement(transaction.productId, true, getServiceEndMs(transaction));
    },

    async restore() {
      await storeKit.syncTransactions().catch((error: unknown) => {
        throw createBillingError(error, ERROR_CODES, 'unreachable');
      });
      return getEntitlement();
    },

    subscribeToChanges(listener) {
      const subscription = storeKit.onTransactionsChanged(listener);
      return () => subscription.remove();
    },

    getManagementUrl: () => MANAGEMENT_URL,
  };
}
