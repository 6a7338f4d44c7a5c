import type { BillingOutcome } from '../store/thunks/billingThunks';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

const TONES = {
  active: 'success',
  inactive: 'info',
  nothingOwned: 'info',
  pending: 'info',
  unreachable: 'error',
  failed: 'error',
} as const;

/** Returns a function that shows the toast for the outcome of a purchase or a restore. */
export function useBillingFeedback(): (outcome: BillingOutcome) => void {
  const { t } = useFormatter();
  const showToast = useToast();
  return outcome => {
    if (outcome === 'cancelled' || outcome === 'busy') return;
    showToast({ message: t(`paywall.outcomes.${outcome}`), tone: TONES[outcome] });
  };
}
