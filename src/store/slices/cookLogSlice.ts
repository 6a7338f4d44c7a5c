import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { CookLog } from '../../domain/cookLog';
import { getMonthKey } from '../../domain/dates';
import { deletePeriod, getPeriod, setPeriod } from '../../domain/periodMap';
import type { PeriodMap } from '../../domain/periodMap';
import type { CookLogMonth } from '../../domain/userData';
import { markEntryCooked, unmarkEntryCooked } from './planSlice';

type CookLogState = PeriodMap<CookLogMonth>;

function insertLog(cookLog: CookLogState, { date, recipeId }: CookLog): void {
  const month = getPeriod(cookLog, getMonthKey(date)) ?? {};
  const recipeIds = month[date] ?? [];
  if (recipeIds.includes(recipeId)) return;
  month[date] = [...recipeIds, recipeId];
  setPeriod(cookLog, getMonthKey(date), month);
}

function deleteLog(cookLog: CookLogState, { date, recipeId }: CookLog): void {
  const month = getPeriod(cookLog, getMonthKey(date));
  if (!month) return;
  const remainingIds = month[date]?.filter(id => id !== recipeId) ?? [];
  if (remainingIds.length > 0) month[date] = remainingIds;
  else delete month[date];
  if (Object.keys(month).length === 0) deletePeriod(cookLog, getMonthKey(date));
}

const initialState: CookLogState = {};

export const cookLogSlice = createSlice({
  name: 'cookLog',
  initialState,
  reducers: {
    addCookLog: (cookLog, action: PayloadAction<CookLog>) => insertLog(cookLog, action.payload),
    removeCookLog: (cookLog, action: PayloadAction<CookLog>) => deleteLog(cookLog, action.payload),
  },
  extraReducers: builder =>
    builder
      .addCase(markEntryCooked, (cookLog, { payload }) => {
        if (payload.log) insertLog(cookLog, payload.log);
      })
      .addCase(unmarkEntryCooked, (cookLog, { payload }) => {
        if (payload.removedLog) deleteLog(cookLog, payload.removedLog);
      }),
});

export const { addCookLog, removeCookLog } = cookLogSlice.actions;
