import { countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../domain/dates';
import type { DateKey } from '../domain/dates';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors/sessionSelectors';
import { useFormatter } from './useFormatter';

const RELATIVE_WEEK_KEYS = new Map([
  [-1, 'week.previous' as const],
  [0, 'week.current' as const],
  [1, 'week.next' as const],
]);

/** "This week · 11–17 Jan", or only the dates for a week further away. */
export function useWeekLabel(weekStart: DateKey): string {
  const { t, formatWeekRange } = useFormatter();
  const today = useAppSelector(selectToday);
  const range = formatWeekRange(weekStart, today).replace(/ /g, '\u00a0');
  const relativeKey = RELATIVE_WEEK_KEYS.get(
    countDaysBetween(getWeekStart(today), weekStart) / DAYS_PER_WEEK,
  );
  return relativeKey ? `${t(relativeKey)} · ${range}` : range;
}
