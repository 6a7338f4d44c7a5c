import { MAX_ENTRIES_PER_DAY, SLOTS } from '../planEntry';
import type { Slot } from '../planEntry';
import { getMaxScale, KCAL_TOLERANCE, MAX_MEAL_SHARE, MAX_SNACK_SHARE } from './limits';
import type { Target } from './target';

/** A meal to plan, with the limits of its portion. Kcal include boosters. */
export interface OpenSlot {
  slot: Slot;
  idealKcal: number;
  maxKcal: number;
  maxScale: number;
}

/** The shares of a day with one snack. Other days keep the proportions. */
const SLOT_SHARES: Record<Slot, number> = {
  breakfast: 0.25,
  lunch: 0.31,
  dinner: 0.33,
  snack: 0.11,
};

/** The fewest kcal for which the planner adds a meal in the slot. */
const MIN_SLOT_KCAL: Record<Slot, number> = { breakfast: 200, lunch: 250, dinner: 250, snack: 100 };

/** With an automatic meal count, a snack is added when portions would grow beyond this factor. */
const MAX_PORTION_GROWTH = 1.4;

/** In the order in which they are kept when the entry limit excludes some. */
const MEAL_SLOTS: readonly Slot[] = ['dinner', 'lunch', 'breakfast'];

function getAutomaticMealCount(kcalGoal: number): number {
  if (kcalGoal < 1400) return 3;
  if (kcalGoal < 2300) return 4;
  return kcalGoal < 2900 ? 5 : 6;
}

function sumSlotValues(slots: readonly Slot[], values: Record<Slot, number>): number {
  return slots.reduce((sum, slot) => sum + values[slot], 0);
}

function chooseSlots(
  target: Target,
  usedSlots: readonly Slot[],
  mealsPerDay: number | null,
): Slot[] {
  const freeCount = MAX_ENTRIES_PER_DAY - usedSlots.length;
  if (freeCount <= 0 || target.kcal <= target.goal.kcal * KCAL_TOLERANCE) return [];

  const slots = MEAL_SLOTS.filter(slot => !usedSlots.includes(slot)).slice(0, freeCount);
  const mealCount = mealsPerDay ?? getAutomaticMealCount(target.goal.kcal);
  const needsSnack = () =>
    usedSlots.length + slots.length < mealCount ||
    (mealsPerDay === null &&
      target.kcal > sumSlotValues(slots, SLOT_SHARES) * target.goal.kcal * MAX_PORTION_GROWTH);
  while (slots.length < freeCount && needsSnack()) slots.push('snack');

  while (slots.length > 1 && sumSlotValues(slots, MIN_SLOT_KCAL) > target.kcal) slots.pop();
  if (sumSlotValues(slots, MIN_SLOT_KCAL) <= target.kcal) return slots;
  // Below half of the smallest snack, adding one would end further from the goal.
  return target.kcal > MIN_SLOT_KCAL.snack / 2 ? ['snack'] : [];
}

export function createOpenSlot(slot: Slot, idealKcal: number, kcalGoal: number): OpenSlot {
  const maxShare = slot === 'snack' ? MAX_SNACK_SHARE : MAX_MEAL_SHARE;
  return { slot, idealKcal, maxKcal: kcalGoal * maxShare, maxScale: getMaxScale(kcalGoal) };
}

/** The meals to add to a day whose entries occupy `usedSlots`, in slot order. */
export function listOpenSlots(
  target: Target,
  usedSlots: readonly Slot[],
  mealsPerDay: number | null,
): OpenSlot[] {
  const slots = chooseSlots(target, usedSlots, mealsPerDay);
  const kcalPerShare = target.kcal / sumSlotValues(slots, SLOT_SHARES);
  return slots
    .sort((first, second) => SLOTS.indexOf(first) - SLOTS.indexOf(second))
    .map(slot => createOpenSlot(slot, SLOT_SHARES[slot] * kcalPerShare, target.goal.kcal));
}
