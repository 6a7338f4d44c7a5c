import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { addCalendarDays, DAYS_PER_WEEK, formatDateKey, getWeekStart } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';

export type BillingOperation = 'purchase' | 'restore';

/** State that lasts until the app quits and is never stored. */
export interface Session {
  nowMs: number;
  today: DateKey;
  /** Plan shows this day. Plan and Grocery both show its week. */
  selectedDate: DateKey;
  billingOperation: BillingOperation | null;
  hasWriteFailed: boolean;
}

export function createSession(now: Date): Session {
  const today = formatDateKey(now);
  return {
    nowMs: now.getTime(),
    today,
    selectedDate: today,
    billingOperation: null,
    hasWriteFailed: false,
  };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: createSession(new Date(0)),
  reducers: {
    setCurrentTime(session, { payload }: PayloadAction<{ nowMs: number; today: DateKey }>) {
      // The selection follows a change of date, unless another week is selected.
      const isCurrentWeekSelected = [session.today, payload.today]
        .map(getWeekStart)
        .includes(getWeekStart(session.selectedDate));
      if (payload.today !== session.today && isCurrentWeekSelected)
        session.selectedDate = payload.today;
      session.nowMs = payload.nowMs;
      session.today = payload.today;
    },
    setSelectedDate(session, action: PayloadAction<DateKey>) {
      session.selectedDate = action.payload;
    },
    shiftSelectedWeek(session, { payload: weekCount }: PayloadAction<number>) {
      const weekStart = getWeekStart(
        addCalendarDays(session.selectedDate, weekCount * DAYS_PER_WEEK),
      );
      session.selectedDate = weekStart === getWeekStart(session.today) ? session.today : weekStart;
    },
    setBillingOperation(session, action: PayloadAction<BillingOperation | null>) {
      session.billingOperation = action.payload;
    },
    setWriteFailed(session, action: PayloadAction<boolean>) {
      session.hasWriteFailed = action.payload;
    },
  },
});

export const {
  setBillingOperation,
  setCurrentTime,
  setSelectedDate,
  setWriteFailed,
  shiftSelectedWeek,
} = sessionSlice.actions;
