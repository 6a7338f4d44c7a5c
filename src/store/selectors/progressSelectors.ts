import { createSelector } from '@reduxjs/toolkit';
import { calculateStreak } from '../../domain/cookLog';
import { addCalendarDays, getMonthKey } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { suggestGoalChange } from '../../domain/goalSuggestion';
import { getPeriod, listPeriods, listPeriodsFrom } from '../../domain/periodMap';
import type { UserData, WeightEntry } from '../../domain/userData';
import { calculateWeightTrend, CHART_DAY_COUNT, takeRecentWeights } from '../../domain/weightTrend';
import type { RootState } from '../types';
import { selectGoalSettings } from './planSelectors';
import { selectToday } from './sessionSelectors';

const selectWeights = (state: RootState): UserData['weights'] => state.weights;

export const selectStreak = createSelector(
  [(state: RootState) => state.cookLog, selectToday],
  calculateStreak,
);

/** The entries of the chart's 56 days, oldest first. */
export const selectChartWeights = createSelector([selectWeights, selectToday], (weights, today) => {
  const firstMonth = getMonthKey(addCalendarDays(today, -CHART_DAY_COUNT));
  return takeRecentWeights(listPeriodsFrom(weights, firstMonth).flat(), today, CHART_DAY_COUNT);
});

/** Every entry, newest first. */
export const selectWeightHistory = createSelector([selectWeights], weights =>
  listPeriods(weights)
    .flatMap(([, entries]) => entries)
    .reverse(),
);

export const selectWeightOnDate = (state: RootState, date: DateKey): WeightEntry | undefined =>
  getPeriod(state.weights, getMonthKey(date))?.find(entry => entry.date === date);

export const selectWeightTrend = createSelector(
  [selectChartWeights, selectToday],
  calculateWeightTrend,
);

export const selectGoalSuggestion = createSelector(
  [
    selectChartWeights,
    selectGoalSettings,
    (state: RootState) => state.settings.focus,
    (state: RootState) => state.settings.suggestionResumeDate,
    selectToday,
  ],
  (weights, goalSettings, focus, suggestionResumeDate, today) =>
    suggestGoalChange(weights, { ...goalSettings, focus, suggestionResumeDate }, today),
);
