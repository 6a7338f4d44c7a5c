import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type PlayPricingPhase = {
  priceAmountMicros: number;
  formattedPrice: string;
  /** ISO 8601 duration, such as `P1W`. */
  billingPeriod: string;
  billingCycleCount: number;
};

export type PlayOffer = {
  /** Null for the base plan. */
  offerId: string | null;
  offerToken: string;
  pricingPhases: PlayPricingPhase[];
};

export type PlayProduct = {
  id: string;
  /** Only the offers that this user is eligible for. */
  offers: PlayOffer[];
};

export type PlayPurchase = {
  productIds: string[];
  purchaseToken: string;
  state: 'purchased' | 'pending' | 'unspecified';
  isAcknowledged: boolean;
};

/** Promises reject with Play's `BillingResponseCode`, in decimal, as their code. */
export interface Spec extends TurboModule {
  queryProducts(productIds: string[]): Promise<PlayProduct[]>;
  /** `offerToken` must come from the latest `queryProducts` call for `productId`. */
  launchPurchase(productId: string, offerToken: string): Promise<PlayPurchase[]>;
  queryPurchases(): Promise<PlayPurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** Emitted for updates that arrive outside `launchPurchase`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeBillingAndroid = TurboModuleRegistry.get<Spec>('NativeBillingAndroid');
