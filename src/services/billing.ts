import type { Entitlement } from '../domain/entitlement';

export const PRODUCT_IDS = {
  yearly: 'app.gramwise.pro.yearly',
  monthly: 'app.gramwise.pro.monthly',
} as const;

export type BillingPeriod = keyof typeof PRODUCT_IDS;

export interface Product {
  id: string;
  period: BillingPeriod;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  /** Null when the product has no free trial or this user is not eligible for it. */
  trialDays: number | null;
}

/** `cancelled` and `pending` are outcomes of a purchase, not failures. */
export type BillingErrorCode = 'cancelled' | 'pending' | 'unreachable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/**
 * Every promise rejects with a `BillingError`. A null entitlement means that the store lists no
 * subscription; `isPro: false` means a verified refund or revocation.
 */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
  /** Calls `listener` after a renewal, approval or refund. Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
  /** The store page on which the user changes or cancels `productId`. */
  getManagementUrl(productId: string): string;
}
