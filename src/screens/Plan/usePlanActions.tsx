import { QuickEntrySheet } from '../../components/plan/QuickEntrySheet';
import { MAX_ENTRIES_PER_DAY } from '../../domain/planEntry';
import type { DaySummary } from '../../domain/daySummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../store/hooks';
import { getFillableDates } from '../../store/plannerRequests';
import { selectSelectedWeekEntries, selectWeekAround } from '../../store/selectors/planSelectors';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { RepeatDialog } from './RepeatDialog';
import { useRepeatLastWeek } from './useRepeatLastWeek';

export interface PlanActions {
  addMeal: () => void;
  addQuickEntry: () => void;
  repeatLastWeek: () => void;
  /** Undefined when the selected week is over. */
  fillWeek?: () => void;
  /** Undefined when the selected day is past. */
  fillDay?: () => void;
}

/** The actions that Plan offers for the selected `day` and its week. */
export function usePlanActions(day: DaySummary): PlanActions {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { openOverlay } = useOverlay();
  const { reportRefusal } = usePlanFeedback();
  const copyLastWeek = useRepeatLastWeek();
  const today = useAppSelector(selectToday);
  const hasEntries = useAppSelector(state => selectSelectedWeekEntries(state).length > 0);
  const hasEntriesLastWeek = useAppSelector(
    state => selectWeekAround(state, day.date, -1).entries.length > 0,
  );
  const isDayFull = day.entries.length >= MAX_ENTRIES_PER_DAY;
  const fillableDates = getFillableDates(today, day.date);

  const fillWeek = (): void =>
    navigation.navigate('FillPlan', { scope: 'week', dates: fillableDates });
  const fillDay = (): void => navigation.navigate('FillPlan', { scope: 'day', dates: [day.date] });

  return {
    addMeal: () => {
      if (isDayFull) reportRefusal('dayFull');
      else navigation.navigate('MealPicker', { date: day.date });
    },
    addQuickEntry: () => {
      if (isDayFull) reportRefusal('dayFull');
      else openOverlay(<QuickEntrySheet date={day.date} />);
    },
    repeatLastWeek: () => {
      if (!hasEntriesLastWeek) showToast({ message: t('plan.repeatEmpty'), tone: 'info' });
      else if (hasEntries) openOverlay(<RepeatDialog />);
      else copyLastWeek('replace');
    },
    fillWeek: fillableDates.length > 0 ? fillWeek : undefined,
    fillDay: fillableDates.includes(day.date) ? fillDay : undefined,
  };
}
