import type { Category } from '../catalogue';
import type { Slot } from '../planEntry';
import { PORTION_RANGE } from '../scaling';

/** A day is on target within this fraction of its kcal goal… */
export const KCAL_TOLERANCE = 0.02;
/** …and from its protein goal up to this multiple of it. */
export const MAX_PROTEIN_RATIO = 1.1;

export const MAX_WEEKLY_USE_COUNT = 2;

/** Of the kcal goal. It stays under 45% of a day that ends `KCAL_TOLERANCE` below its goal. */
export const MAX_MEAL_SHARE = 0.44;
export const MAX_SNACK_SHARE = 0.25;

const MAX_ORDINARY_KCAL_GOAL = 3600;
const MAX_ORDINARY_SCALE = 2;

export const SLOT_CATEGORIES: Record<Slot, readonly Category[]> = {
  breakfast: ['breakfast'],
  lunch: ['main'],
  dinner: ['main'],
  snack: ['snack', 'dessert'],
};

export function getMaxScale(kcalGoal: number): number {
  return kcalGoal <= MAX_ORDINARY_KCAL_GOAL ? MAX_ORDINARY_SCALE : PORTION_RANGE.max;
}
