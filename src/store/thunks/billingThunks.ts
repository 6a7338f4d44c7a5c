import type { Entitlement } from '../../domain/entitlement';
import { BillingError } from '../../services/billing';
import type { Billing, BillingErrorCode } from '../../services/billing';
import { selectIsPro } from '../selectors/sessionSelectors';
import { cacheEntitlement } from '../slices/entitlementSlice';
import { setBillingOperation } from '../slices/sessionSlice';
import type { BillingOperation } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { updateCurrentTime } from './timeThunks';

/** `busy`: another purchase or restore was still running, so this one did not start. */
export type BillingOutcome = 'active' | 'inactive' | 'nothingOwned' | 'busy' | BillingErrorCode;

/** A null response or an error leaves the cached entitlement untouched. */
const requestEntitlement =
  (
    callBilling: (billing: Billing) => Promise<Entitlement | null>,
  ): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, getState, { billing, clock }) => {
    let entitlement: Entitlement | null;
    try {
      entitlement = await callBilling(billing);
    } catch (error) {
      return error instanceof BillingError ? error.code : 'failed';
    }
    if (!entitlement) return 'nothingOwned';
    dispatch(updateCurrentTime());
    dispatch(cacheEntitlement({ ...entitlement, checkedAt: clock.getNow().toISOString() }));
    return selectIsPro(getState()) ? 'active' : 'inactive';
  };

const runExclusively =
  (
    operation: BillingOperation,
    thunk: AppThunk<Promise<BillingOutcome>>,
  ): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, getState) => {
    if (getState().session.billingOperation !== null) return 'busy';
    dispatch(setBillingOperation(operation));
    const outcome = await dispatch(thunk);
    dispatch(setBillingOperation(null));
    return outcome;
  };

export const refreshEntitlement = (): AppThunk<Promise<BillingOutcome>> =>
  requestEntitlement(billing => billing.getEntitlement());

export const purchaseProduct = (productId: string): AppThunk<Promise<BillingOutcome>> =>
  runExclusively(
    'purchase',
    requestEntitlement(billing => billing.purchase(productId)),
  );

export const restorePurchases = (): AppThunk<Promise<BillingOutcome>> =>
  runExclusively(
    'restore',
    requestEntitlement(billing => billing.restore()),
  );
