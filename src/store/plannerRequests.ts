import { catalogue } from '../data/catalogue';
import { getWeekDates, getWeekStart } from '../domain/dates';
import type { DateKey } from '../domain/dates';
import { calculateDayGoal } from '../domain/dayGoal';
import { summarizeDay } from '../domain/daySummary';
import type { DaySummary } from '../domain/daySummary';
import { buildGroceryRows, partitionGroceryRows } from '../domain/grocery';
import { createPlanEntry } from '../domain/planEntry';
import type { Intake, PlanEntry, RecipeMeal } from '../domain/planEntry';
import { planMeals } from '../domain/planner/planMeals';
import { suggestSwaps } from '../domain/planner/suggestSwaps';
import type { PlannerRequest, Shortfall } from '../domain/planner/types';
import type { PlannerOptions } from '../domain/settings';
import { selectWeekAround } from './selectors/planSelectors';
import { selectExcludedIngredientIds, selectFavouriteIds } from './selectors/recipeSelectors';
import { selectSelectedDate } from './selectors/sessionSelectors';
import type { RootState } from './types';

export interface PlanPreview {
  /** Their ids are temporary. */
  newEntries: PlanEntry[];
  /** The existing and the new entries of the whole week. */
  weekEntries: PlanEntry[];
  /** The filled days, with their existing and their new entries. */
  days: DaySummary[];
  shortfall: Shortfall | null;
  /** The grocery total of the whole week, as Grocery will show it. */
  weekCostEur: number;
  ingredientCount: number;
}

/** The days of the selected week that Fill my week plans: today and later. */
export function getFillableDates(today: DateKey, selectedDate: DateKey): DateKey[] {
  return getWeekDates(getWeekStart(selectedDate)).filter(date => date >= today);
}

function getDayGoal(state: RootState, date: DateKey): Intake {
  return calculateDayGoal(state.settings, selectWeekAround(state, date).highDays.includes(date));
}

function createRequest(
  state: RootState,
  date: DateKey,
  options: PlannerOptions,
  seed: number,
): PlannerRequest {
  return {
    weekEntries: selectWeekAround(state, date).entries,
    favouriteRecipeIds: selectFavouriteIds(state),
    excludedIngredientIds: selectExcludedIngredientIds(state),
    options,
    seed,
  };
}

/** Plans `dates`, which lie in the selected week, without changing the plan. */
export function buildPlanPreview(
  state: RootState,
  dates: DateKey[],
  options: PlannerOptions,
  seed: number,
): PlanPreview {
  const selectedDate = selectSelectedDate(state);
  const { meals, shortfall } = planMeals(
    {
      ...createRequest(state, selectedDate, options, seed),
      days: dates.map(date => ({ date, goal: getDayGoal(state, date) })),
      previousWeekEntries: selectWeekAround(state, selectedDate, -1).entries,
    },
    catalogue,
  );

  const week = selectWeekAround(state, selectedDate);
  const newEntries = meals.map((meal, index) => createPlanEntry(`preview-${index}`, meal, meal));
  const entries = [...week.entries, ...newEntries];
  const { rowsToBuy, totalEur } = partitionGroceryRows(
    buildGroceryRows(entries, catalogue),
    state.settings.alwaysAtHomeIngredientIds,
  );
  return {
    newEntries,
    weekEntries: entries,
    days: dates.map(date => summarizeDay(date, { ...week, entries }, state.settings, catalogue)),
    shortfall,
    weekCostEur: totalEur,
    ingredientCount: rowsToBuy.length,
  };
}

export function findSwapMeals(
  state: RootState,
  entry: PlanEntry,
  seed: number,
  skippedRecipeIds: readonly string[],
): RecipeMeal[] {
  const request = createRequest(state, entry.date, state.settings.plannerOptions, seed);
  const goal = getDayGoal(state, entry.date);
  return suggestSwaps({ ...request, entry, goal, skippedRecipeIds }, catalogue);
}
