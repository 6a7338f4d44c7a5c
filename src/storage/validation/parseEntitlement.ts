import type { CachedEntitlement } from '../../domain/entitlement';
import { isBoolean, isId, isInstant, isRecord } from './primitives';
import type { ReportInvalid } from './primitives';

export function parseEntitlement(
  value: unknown,
  reportInvalid: ReportInvalid,
): CachedEntitlement | null {
  if (isRecord(value)) {
    const { isPro, productId, expiresAt, checkedAt } = value;
    if (isBoolean(isPro) && isId(productId) && isInstant(expiresAt) && isInstant(checkedAt)) {
      return { isPro, productId, expiresAt, checkedAt };
    }
  }
  reportInvalid(value);
  return null;
}
