import type { Billing } from '../../billing';
import type { Clock } from '../../types';
import { NativeBillingAndroid } from '../specs/NativeBillingAndroid';
import { NativeBillingIOS } from '../specs/NativeBillingIOS';
import { createAppStoreBilling } from './appStoreBilling';
import { createPlayBilling } from './playBilling';

/** Makes no store call until a method is used. */
export function createNativeBilling(clock: Clock): Billing {
  if (NativeBillingIOS) return createAppStoreBilling(NativeBillingIOS, clock);
  if (NativeBillingAndroid) return createPlayBilling(NativeBillingAndroid, clock);
  throw new Error('Neither NativeBillingIOS nor NativeBillingAndroid is registered');
}
