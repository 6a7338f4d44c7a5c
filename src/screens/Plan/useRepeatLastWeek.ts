import { useFormatter } from '../../hooks/useFormatter';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useAppDispatch } from '../../store/hooks';
import { repeatLastWeek } from '../../store/thunks/planThunks';
import type { RepeatMode } from '../../store/thunks/planThunks';

/** Returns a function that copies last week and reports how many entries it copied and skipped. */
export function useRepeatLastWeek(): (mode: RepeatMode) => void {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { reportChange } = usePlanFeedback();
  return mode => {
    const { result, addedCount, skippedCount } = dispatch(repeatLastWeek(mode));
    const copied = t('plan.repeated', { count: addedCount });
    reportChange(
      result,
      skippedCount === 0 ? copied : `${copied} ${t('plan.skipped', { count: skippedCount })}`,
    );
  };
}
