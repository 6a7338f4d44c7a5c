import { millisecondsInDay } from 'date-fns/constants';

export interface Entitlement {
  isPro: boolean;
  productId: string;
  /** ISO 8601 instant. */
  expiresAt: string;
}

export interface CachedEntitlement extends Entitlement {
  /** ISO 8601 instant at which the store reported this entitlement. */
  checkedAt: string;
}

const OFFLINE_GRACE_MS = 3 * millisecondsInDay;

export function isEntitlementActive(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.isPro) return false;
  return nowMs <= Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS;
}
