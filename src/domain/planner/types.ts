import type { DateKey } from '../dates';
import type { Intake, PlanEntry, PlanPosition, RecipeMeal } from '../planEntry';
import type { PlannerOptions } from '../settings';

/** The inputs that `planMeals` and `suggestSwaps` share. */
export interface PlannerRequest {
  /** Every existing entry of the week, past days and quick entries included. Never changed. */
  weekEntries: readonly PlanEntry[];
  favouriteRecipeIds: ReadonlySet<string>;
  excludedIngredientIds: ReadonlySet<string>;
  options: PlannerOptions;
  /** Equal requests with equal seeds give equal results. */
  seed: number;
}

export interface DayToPlan {
  date: DateKey;
  goal: Intake;
}

export interface PlanRequest extends PlannerRequest {
  /** The days to fill, all in one week. */
  days: readonly DayToPlan[];
  previousWeekEntries: readonly PlanEntry[];
}

export interface SwapRequest extends PlannerRequest {
  /** The entry to replace. */
  entry: PlanEntry;
  /** Recipes that the user has already been offered. */
  skippedRecipeIds?: readonly string[];
  /** The goal of the entry's day. */
  goal: Intake;
}

export type PlannedMeal = RecipeMeal & PlanPosition;

export type ShortfallKind = 'proteinLow' | 'kcalLow' | 'kcalHigh';
export type ShortfallCause = 'goals' | 'exclusions' | 'options' | 'existingEntries';

export interface Shortfall {
  kind: ShortfallKind;
  /** The number of requested days that miss their goal in this way. */
  dayCount: number;
  /** The mean distance from the goal on those days, in whole grams of protein or whole kcal. */
  averageGap: number;
  cause: ShortfallCause;
}

export interface PlanResult {
  /** Additions only, by date and then by slot. */
  meals: PlannedMeal[];
  shortfall: Shortfall | null;
}
