import type { Slot } from '../planEntry';
import { SLOT_CATEGORIES } from './limits';
import { getRecipeProfile } from './recipeProfile';
import type { SearchContext } from './searchContext';

// For each key food that a recipe shares with another dish. A course is the categories of a slot.
const SAME_DAY_POINTS = 2;
const SAME_DAY_COURSE_POINTS = 12;
const ADJACENT_DAY_COURSE_POINTS = 1;

/** Each dish of a course beyond this many with one key food makes the food cost more. */
const FREE_WEEKLY_COUNT = 3;
const OVERUSE_POINTS = 5;

function addToValue(values: Map<string, number>, key: string, amount: number): number {
  const value = (values.get(key) ?? 0) + amount;
  values.set(key, value);
  return value;
}

function getProximityPoints(dayDistance: number, isSameCourse: boolean): number {
  if (dayDistance === 0) return isSameCourse ? SAME_DAY_COURSE_POINTS : SAME_DAY_POINTS;
  return dayDistance === 1 && isSameCourse ? ADJACENT_DAY_COURSE_POINTS : 0;
}

/** The points that each key food would cost in `slot`, such as pasta for dinner after a pasta lunch. */
export function calculateFoodPoints(
  dayIndex: number,
  slot: Slot,
  { usage, ingredientsById }: SearchContext,
): Map<string, number> {
  const pointsByFood = new Map<string, number>();
  const courseCounts = new Map<string, number>();
  usage.dishesByDayIndex.forEach((dishes, otherDayIndex) => {
    const dayDistance = Math.abs(otherDayIndex - dayIndex);
    dishes.forEach(({ recipe }) => {
      const isSameCourse = SLOT_CATEGORIES[slot].includes(recipe.category);
      if (!isSameCourse && dayDistance > 0) return;
      getRecipeProfile(recipe, ingredientsById).keyFoods.forEach(food => {
        const isOverused = isSameCourse && addToValue(courseCounts, food, 1) > FREE_WEEKLY_COUNT;
        const points = getProximityPoints(dayDistance, isSameCourse);
        addToValue(pointsByFood, food, isOverused ? points + OVERUSE_POINTS : points);
      });
    });
  });
  return pointsByFood;
}
