import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement } from '../../../domain/entitlement';
import { BillingError, type Billing, type BillingErrorCode } from '../../billing';
import type { Clock } from '../../types';
import type {
  PlayOffer,
  PlayPricingPhase,
  PlayProduct,
  PlayPurchase,
  Spec,
} from '../specs/NativeBillingAndroid';
import {
  ALL_PRODUCT_IDS,
  countDurationDays,
  createProducts,
  findStoreProduct,
  type Pricing,
} from './products';
import { awaitStoreResponse, createBillingError, getNativeErrorCode } from './storeCalls';

const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';
const PACKAGE_NAME = 'app.gramwise';

/** Play reports no expiry date to the client, so each report of ownership grants a lease. */
const LEASE_MS = 7 * millisecondsInDay;

/** Values of `BillingClient.BillingResponseCode`. */
export const RESPONSE_CODES = {
  serviceDisconnected: '-1',
  userCanceled: '1',
  serviceUnavailable: '2',
  itemAlreadyOwned: '7',
  networkError: '12',
} as const;

const ERROR_CODES: Record<string, BillingErrorCode> = {
  [RESPONSE_CODES.userCanceled]: 'cancelled',
  [RESPONSE_CODES.serviceDisconnected]: 'unreachable',
  [RESPONSE_CODES.serviceUnavailable]: 'unreachable',
  [RESPONSE_CODES.networkError]: 'unreachable',
};

function findFreePhase(offer: PlayOffer): PlayPricingPhase | undefined {
  return offer.pricingPhases.find(({ priceAmountMicros }) => priceAmountMicros === 0);
}

/** The free trial when this user is eligible for one, and otherwise the base plan. */
function selectOffer({ id, offers }: PlayProduct): PlayOffer {
  const offer = offers.find(findFreePhase) ?? offers.find(({ offerId }) => offerId === null);
  if (!offer) throw new BillingError('failed', `Product "${id}" has no base plan`);
  return offer;
}

function getPricing(product: PlayProduct): Pricing {
  const offer = selectOffer(product);
  const freePhase = findFreePhase(offer);
  const recurringPhase = offer.pricingPhases[offer.pricingPhases.length - 1];
  if (!recurringPhase) throw new BillingError('failed', `Product "${product.id}" has no price`);
  return {
    displayPrice: recurringPhase.formattedPrice,
    trialDays: freePhase
      ? countDurationDays(freePhase.billingPeriod) * freePhase.billingCycleCount
      : null,
  };
}

export function createPlayBilling(play: Spec, clock: Clock): Billing {
  function queryPurchases(): Promise<PlayPurchase[]> {
    return awaitStoreResponse(play.queryPurchases());
  }

  /**
   * Play refunds a purchase that stays unacknowledged for 3 days. The user has paid, so a failed
   * acknowledgement does not withhold the entitlement: the next query retries it.
   */
  async function acknowledgePurchasesAndGrantLease(
    purchases: PlayPurchase[],
  ): Promise<Entitlement | null> {
    const paidPurchases = purchases.filter(({ state }) => state === 'purchased');
    await Promise.allSettled(
      paidPurchases
        .filter(({ isAcknowledged }) => !isAcknowledged)
        .map(({ purchaseToken }) => awaitStoreResponse(play.acknowledgePurchase(purchaseToken))),
    );

    const productId = paidPurchases[0]?.productIds[0];
    if (productId === undefined) return null;
    const expiresAt = new Date(clock.getNow().getTime() + LEASE_MS).toISOString();
    return { isPro: true, productId, expiresAt };
  }

  /** Waits for the user, so the flow itself has no timeout. */
  async function runPurchaseFlow(productId: string): Promise<PlayPurchase[]> {
    // Stale product details can make the purchase fail.
    const products = await awaitStoreResponse(play.queryProducts([productId]));
    const { offerToken } = selectOffer(findStoreProduct(products, productId));
    try {
      return await play.launchPurchase(productId, offerToken);
    } catch (error) {
      if (getNativeErrorCode(error) === RESPONSE_CODES.itemAlreadyOwned) return queryPurchases();
      throw createBillingError(error, ERROR_CODES, 'failed');
    }
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    return acknowledgePurchasesAndGrantLease(await queryPurchases());
  }

  return {
    getEntitlement,
    restore: getEntitlement,

    async getProducts() {
      const products = await awaitStoreResponse(play.queryProducts(ALL_PRODUCT_IDS));
      return createProducts(products, getPricing);
    },

    async purchase(productId) {
      // Play would charge for both products, so an owned or pending one blocks a second flow.
      const existingPurchases = await queryPurchases();
      const purchases =
        existingPurchases.length > 0 ? existingPurchases : await runPurchaseFlow(productId);

      const entitlement = await acknowledgePurchasesAndGrantLease(purchases);
      if (entitlement) return entitlement;
      const isPending = purchases.some(({ state }) => state === 'pending');
      throw new BillingError(
        isPending ? 'pending' : 'failed',
        `Purchase of "${productId}" did not reach the state purchased`,
      );
    },

    subscribeToChanges(listener) {
      const subscription = play.onPurchasesChanged(listener);
      return () => subscription.remove();
    },

    getManagementUrl: productId => `${MANAGEMENT_URL}?sku=${productId}&package=${PACKAGE_NAME}`,
  };
}
