import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { catalogue } from '../../data/catalogue';
import { getCookedRecipeIds } from '../../domain/cookLog';
import { addCalendarDays, DAYS_PER_WEEK, getWeekDates, getWeekStart } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { summarizeDay } from '../../domain/daySummary';
import type { DaySummary } from '../../domain/daySummary';
import type { GoalSettings } from '../../domain/dayGoal';
import { findLeftoverEntries } from '../../domain/leftovers';
import { getPeriod, listPeriodsFrom } from '../../domain/periodMap';
import { getEntriesOnDate } from '../../domain/planEntry';
import type { EntryReference, PlanEntry, RecipeEntry } from '../../domain/planEntry';
import { createEmptyWeek } from '../../domain/userData';
import type { Week } from '../../domain/userData';
import type { RootState } from '../types';
import {
  selectCurrentWeekStart,
  selectIsPro,
  selectSelectedDate,
  selectSelectedWeekStart,
  selectToday,
} from './sessionSelectors';

export type PlanAccess = 'editable' | 'readOnly' | 'locked';

const EMPTY_WEEK = createEmptyWeek();

export const selectWeek = (state: RootState, weekStart: DateKey): Week =>
  getPeriod(state.plan, weekStart) ?? EMPTY_WEEK;

/** The week `weekCount` weeks after the week that contains `date`. */
export const selectWeekAround = (state: RootState, date: DateKey, weekCount = 0): Week =>
  selectWeek(state, getWeekStart(addCalendarDays(date, weekCount * DAYS_PER_WEEK)));

export const selectSelectedWeek = (state: RootState): Week =>
  selectWeek(state, selectSelectedWeekStart(state));

export const selectSelectedWeekEntries = (state: RootState): PlanEntry[] =>
  selectSelectedWeek(state).entries;

const selectSelectedWeekHighDays = (state: RootState): DateKey[] =>
  selectSelectedWeek(state).highDays;

export const selectEntry = (
  state: RootState,
  { id, date }: EntryReference,
): PlanEntry | undefined => selectWeekAround(state, date).entries.find(entry => entry.id === id);

export function selectPlanAccess(state: RootState): PlanAccess {
  if (selectIsPro(state)) return 'editable';
  return Object.keys(state.plan).length > 0 ? 'readOnly' : 'locked';
}

export const selectGoalSettings = createSelector(
  [
    (state: RootState) => state.settings.kcalGoal,
    (state: RootState) => state.settings.goalAdjustment,
    (state: RootState) => state.settings.proteinGoal,
  ],
  (kcalGoal, goalAdjustment, proteinGoal): GoalSettings => ({
    kcalGoal,
    goalAdjustment,
    proteinGoal,
  }),
);

/** Each entry is a cache key, so that an unchanged day keeps its summary and does not render again. */
const getCachedSummary = weakMapMemoize(
  (goalSettings: GoalSettings, date: DateKey, isHighDay: boolean, ...entries: PlanEntry[]) =>
    summarizeDay(date, { entries, highDays: isHighDay ? [date] : [] }, goalSettings, catalogue),
);

function getDaySummary(
  date: DateKey,
  weekEntries: PlanEntry[],
  highDays: DateKey[],
  goalSettings: GoalSettings,
): DaySummary {
  const entries = weekEntries.filter(entry => entry.date === date);
  return getCachedSummary(goalSettings, date, highDays.includes(date), ...entries);
}

/** The seven days of the selected week, from Monday. */
export const selectDaySummaries = createSelector(
  [
    selectSelectedWeekStart,
    selectSelectedWeekEntries,
    selectSelectedWeekHighDays,
    selectGoalSettings,
  ],
  (weekStart, entries, highDays, goalSettings): DaySummary[] =>
    getWeekDates(weekStart).map(date => getDaySummary(date, entries, highDays, goalSettings)),
);

export const selectSelectedDaySummary = createSelector(
  [selectSelectedDate, selectSelectedWeekEntries, selectSelectedWeekHighDays, selectGoalSettings],
  getDaySummary,
);

export const selectTodayEntries = createSelector(
  [(state: RootState) => selectWeek(state, selectCurrentWeekStart(state)).entries, selectToday],
  getEntriesOnDate,
);

/** The entries of the current week and of all later weeks. */
export const selectUpcomingEntries = createSelector(
  [(state: RootState) => state.plan, selectCurrentWeekStart],
  (plan, weekStart) => listPeriodsFrom(plan, weekStart).flatMap(week => week.entries),
);

export const selectLeftoverEntries = createSelector(
  [
    (_state: RootState, entry: RecipeEntry) => entry,
    (state: RootState, entry: RecipeEntry) => selectWeekAround(state, entry.date).entries,
    (state: RootState, entry: RecipeEntry) => selectWeekAround(state, entry.date, 1).entries,
  ],
  (entry, weekEntries, nextWeekEntries) =>
    findLeftoverEntries(entry, [...weekEntries, ...nextWeekEntries], catalogue),
);

/** Today's entries of `recipeId` that Mark cooked may change: none without Pro. */
export function selectEditableTodayEntries(state: RootState, recipeId: string): PlanEntry[] {
  if (!selectIsPro(state)) return [];
  return selectTodayEntries(state).filter(
    entry => entry.kind === 'recipe' && entry.recipeId === recipeId,
  );
}

/** True when `recipeId` is logged today and none of today's entries of it is left to mark. */
export function selectIsCookedToday(state: RootState, recipeId: string): boolean {
  return (
    getCookedRecipeIds(state.cookLog, selectToday(state)).includes(recipeId) &&
    selectEditableTodayEntries(state, recipeId).every(entry => entry.cooked)
  );
}
