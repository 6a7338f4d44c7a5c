import { MAX_ENTRIES_PER_DAY } from '../domain/planEntry';
import { useAppDispatch } from '../store/hooks';
import { undoPlanChange } from '../store/thunks/planThunks';
import type { PlanChangeResult } from '../store/thunks/planThunks';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

export interface PlanFeedback {
  /** Shows `successMessage` with Undo, or the reason why the change was refused. */
  reportChange: (result: PlanChangeResult, successMessage: string) => void;
  reportRefusal: (reason: 'dayFull' | 'readOnly') => void;
}

export function usePlanFeedback(): PlanFeedback {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const reportRefusal: PlanFeedback['reportRefusal'] = reason => {
    const message =
      reason === 'dayFull' ? t('plan.dayFull', { max: MAX_ENTRIES_PER_DAY }) : t('pro.readOnly');
    showToast({ message, tone: 'info' });
  };

  const reportChange: PlanFeedback['reportChange'] = (result, successMessage) => {
    if (result.status !== 'applied') return reportRefusal(result.status);
    const undoChange = (): void => {
      const undoResult = dispatch(undoPlanChange(result.undoChange));
      if (undoResult.status !== 'applied') reportRefusal(undoResult.status);
    };
    showToast({ message: successMessage, tone: 'success', onUndo: undoChange });
  };

  return { reportChange, reportRefusal };
}
