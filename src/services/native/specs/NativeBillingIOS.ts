import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreKitOffer = {
  isFreeTrial: boolean;
  /** ISO 8601 duration with one unit, such as `P1W`. */
  period: string;
  periodCount: number;
};

export type StoreKitProduct = {
  id: string;
  displayPrice: string;
  /** Applies to the subscription group, and can be true when no offer exists. */
  isEligibleForIntroOffer: boolean;
  introductoryOffer?: StoreKitOffer;
};

/** Instants are milliseconds since the Unix epoch. */
export type StoreKitTransaction = {
  productId: string;
  isVerified: boolean;
  purchaseMs: number;
  expirationMs?: number;
  gracePeriodExpirationMs?: number;
  revocationMs?: number;
};

export type StoreKitPurchaseResult = {
  status: 'success' | 'userCancelled' | 'pending' | 'unknown';
  transaction?: StoreKitTransaction;
};

/** Promises reject with the code `userCancelled`, `networkError` or `storeError`. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  /** Finishes the transaction when it is verified. */
  purchase(productId: string): Promise<StoreKitPurchaseResult>;
  /** Prompts for App Store credentials. */
  syncTransactions(): Promise<void>;
  /** Subscribed and grace-period subscriptions, without revoked ones. */
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  /** The most recent transaction of each product, expired and revoked ones included. */
  getLatestTransactions(productIds: string[]): Promise<StoreKitTransaction[]>;
  readonly onTransactionsChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeBillingIOS = TurboModuleRegistry.get<Spec>('NativeBillingIOS');
