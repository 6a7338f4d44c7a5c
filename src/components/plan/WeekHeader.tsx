import type { ReactElement, ReactNode } from 'react';
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSelectedWeekStart, selectToday } from '../../store/selectors/sessionSelectors';
import { shiftSelectedWeek } from '../../store/slices/sessionSlice';
import { IconButton } from '../IconButton';
import { TabHeader } from '../TabHeader';

const RELATIVE_WEEK_KEYS = new Map([
  [-1, 'week.previous' as const],
  [0, 'week.current' as const],
  [1, 'week.next' as const],
]);

/** "This week · 11–17 Jan", or only the dates for a week further away. */
export function useWeekLabel(weekStart: DateKey): string {
  const { t, formatWeekRange } = useFormatter();
  const today = useAppSelector(selectToday);
  const range = formatWeekRange(weekStart, today);
  const relativeKey = RELATIVE_WEEK_KEYS.get(
    countDaysBetween(getWeekStart(today), weekStart) / DAYS_PER_WEEK,
  );
  return relativeKey ? `${t(relativeKey)} · ${range}` : range;
}

export function WeekArrows({ onShift }: { onShift: (weekCount: number) => void }): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <IconButton icon="chevron-back" label={t('week.showPrevious')} onPress={() => onShift(-1)} />
      <IconButton icon="chevron-forward" label={t('week.showNext')} onPress={() => onShift(1)} />
    </>
  );
}

/** The header of Plan and Grocery, which share the selected week. */
export function WeekHeader({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const weekLabel = useWeekLabel(useAppSelector(selectSelectedWeekStart));
  return (
    <TabHeader title={title} caption={weekLabel}>
      <WeekArrows onShift={weekCount => dispatch(shiftSelectedWeek(weekCount))} />
      {children}
    </TabHeader>
  );
}
