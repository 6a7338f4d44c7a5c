import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { getMonthKey } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { deletePeriod, getPeriod, setPeriod } from '../../domain/periodMap';
import type { PeriodMap } from '../../domain/periodMap';
import type { WeightEntry } from '../../domain/userData';
import { completeOnboarding } from './settingsSlice';

type Weights = PeriodMap<WeightEntry[]>;

/** Replaces the entry of `date` with `replacements`, which holds one entry or none. */
function replaceWeight(weights: Weights, date: DateKey, replacements: WeightEntry[]): void {
  const monthKey = getMonthKey(date);
  const entries = getPeriod(weights, monthKey) ?? [];
  const month = [
    ...entries.filter(entry => entry.date < date),
    ...replacements,
    ...entries.filter(entry => entry.date > date),
  ];
  if (month.length > 0) setPeriod(weights, monthKey, month);
  else deletePeriod(weights, monthKey);
}

const initialState: Weights = {};

export const weightsSlice = createSlice({
  name: 'weights',
  initialState,
  reducers: {
    saveWeight(weights, { payload: entry }: PayloadAction<WeightEntry>) {
      replaceWeight(weights, entry.date, [entry]);
    },
    deleteWeight(weights, { payload: date }: PayloadAction<DateKey>) {
      replaceWeight(weights, date, []);
    },
  },
  extraReducers: builder =>
    builder.addCase(completeOnboarding, (weights, { payload: { startWeight } }) => {
      if (startWeight) replaceWeight(weights, startWeight.date, [startWeight]);
    }),
});

export const { deleteWeight, saveWeight } = weightsSlice.actions;
