import type { DateKey } from '../dates';
import { isWeekday } from '../dates';
import type { PlannerOptions } from '../settings';
import type { Candidate } from './candidates';
import type { OpenSlot } from './openSlots';
import { createPortion } from './portion';
import type { Portion } from './portion';
import type { Variant } from './recipeProfile';
import type { Target } from './target';
import { addDish, getDayIndex, removeDish } from './weekUsage';
import type { Dish, WeekUsage } from './weekUsage';

/** A day under construction. The search changes its meals in place. */
export interface DayDraft {
  date: DateKey;
  dayIndex: number;
  isWeekday: boolean;
  target: Target;
  maxMinutes: number;
  meals: MealDraft[];
}

export interface MealDraft {
  day: DayDraft;
  openSlot: OpenSlot;
  dish: Dish | null;
  variant: Variant | null;
  /** An estimate until the first search pass reaches the meal; null when no recipe fits it. */
  portion: Portion | null;
}

export interface Choice {
  candidate: Candidate;
  variant: Variant;
}

/** The meals that share one recipe: a single meal, or a dinner and the next day's lunch. */
export interface Batch {
  meals: readonly MealDraft[];
  candidates: readonly Candidate[];
  choice: Choice | null;
}

/** How far the estimate assumes that a meal can shrink or grow. */
const ESTIMATE_FLEXIBILITY = 0.3;

function estimatePortion({ idealKcal }: OpenSlot, target: Target): Portion {
  return {
    kcal: idealKcal,
    minKcal: idealKcal * (1 - ESTIMATE_FLEXIBILITY),
    maxKcal: idealKcal * (1 + ESTIMATE_FLEXIBILITY),
    proteinPerKcal: Math.max(0, (target.minProtein + target.preferredMaxProtein) / 2 / target.kcal),
  };
}

export function createDayDraft(
  date: DateKey,
  target: Target,
  openSlots: readonly OpenSlot[],
  { maxWeekdayMinutes }: PlannerOptions,
): DayDraft {
  const maxMinutes = maxWeekdayMinutes !== null && isWeekday(date) ? maxWeekdayMinutes : Infinity;
  const day: DayDraft = {
    date,
    dayIndex: getDayIndex(date),
    isWeekday: isWeekday(date),
    target,
    maxMinutes,
    meals: [],
  };
  day.meals = openSlots.map(openSlot => ({
    day,
    openSlot,
    dish: null,
    variant: null,
    portion: estimatePortion(openSlot, target),
  }));
  return day;
}

export function listPortions(meals: readonly MealDraft[]): Portion[] {
  return meals.map(meal => meal.portion).filter(portion => portion !== null);
}

export function listOtherPortions(meal: MealDraft): Portion[] {
  return listPortions(meal.day.meals.filter(other => other !== meal));
}

/** Gives `choice` to every meal of `batch`, or empties them when it is null. */
export function assignChoice(batch: Batch, choice: Choice | null, usage: WeekUsage): void {
  batch.choice = choice;
  for (const meal of batch.meals) {
    if (meal.dish) removeDish(usage, meal.dish);
    meal.variant = choice && choice.variant;
    meal.portion = choice && createPortion(choice.variant, meal.openSlot);
    meal.dish = choice && {
      dayIndex: meal.day.dayIndex,
      slot: meal.openSlot.slot,
      recipe: choice.variant.recipe,
      boosters: choice.variant.boosters,
      cooked: false,
    };
    if (meal.dish) addDish(usage, meal.dish);
  }
}
