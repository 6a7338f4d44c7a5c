import { BillingError, type BillingErrorCode } from '../../billing';

export const STORE_TIMEOUT_MS = 15_000;

/** The `code` that a native module rejected with. */
export function getNativeErrorCode(error: unknown): string | undefined {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : undefined;
}

/** Translates a native rejection through `codesByNativeCode`, and any other to `defaultCode`. */
export function createBillingError(
  error: unknown,
  codesByNativeCode: Record<string, BillingErrorCode>,
  defaultCode: BillingErrorCode,
): BillingError {
  const nativeCode = getNativeErrorCode(error) ?? 'none';
  return new BillingError(
    codesByNativeCode[nativeCode] ?? defaultCode,
    `Store call rejected with code ${nativeCode}: ${String(error)}`,
  );
}

/** For calls that show no store UI: any rejection or timeout means `unreachable`. */
export function awaitStoreResponse<Value>(response: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new BillingError('unreachable', `Store call timed out after ${STORE_TIMEOUT_MS} ms`));
    }, STORE_TIMEOUT_MS);
    response
      .finally(() => clearTimeout(timer))
      .then(resolve, (error: unknown) => reject(createBillingError(error, {}, 'unreachable')));
  });
}
