import type { Catalogue, Category } from '../../src/domain/catalogue';
import { calculateIntake } from '../../src/domain/planEntry';
import type { Intake, RecipeMeal, Slot } from '../../src/domain/planEntry';
import { pickRandomItem } from '../../src/domain/random';
import type { RandomSource } from '../../src/domain/random';

interface Course {
  slot: Slot;
  category: Category;
  scales: readonly number[];
}

export interface MenuItem {
  slot: Slot;
  meal: RecipeMeal;
}

export const FOUR_COURSES: readonly Course[] = [
  { slot: 'breakfast', category: 'breakfast', scales: [1] },
  { slot: 'lunch', category: 'main', scales: [1] },
  { slot: 'dinner', category: 'main', scales: [1, 1, 1.5] },
  { slot: 'snack', category: 'snack', scales: [1] },
];

export const SIX_COURSES: readonly Course[] = [
  ...FOUR_COURSES,
  { slot: 'snack', category: 'snack', scales: [0.5, 1] },
  { slot: 'snack', category: 'dessert', scales: [1] },
];

const BOOSTER_PROBABILITY = 0.3;
const MAX_ROUND_COUNT = 40;
const ACCEPTABLE_ERROR = 0.05;

function pickMenuItem(course: Course, catalogue: Catalogue, random: RandomSource): MenuItem {
  const { slot, category, scales } = course;
  const candidates = catalogue.recipes.filter(
    recipe => recipe.category === category && !recipe.isBulk,
  );
  const recipe = pickRandomItem(candidates, random);
  if (!recipe) throw new Error(`The catalogue has no recipe of category "${category}"`);
  const scale = pickRandomItem(scales, random) ?? 1;
  const boosters = recipe.boosters.slice(0, random() < BOOSTER_PROBABILITY ? 1 : 0);
  const boosterIds = boosters.map(booster => booster.id);
  return { slot, meal: { kind: 'recipe', recipeId: recipe.id, scale, boosterIds } };
}

/** The larger relative distance from `goal`, plus 1 for each repeated recipe. */
function calculateError(menu: readonly MenuItem[], goal: Intake, catalogue: Catalogue): number {
  const meals = menu.map(item => item.meal);
  const { kcal, protein } = calculateIntake(meals, catalogue);
  const repeatCount = meals.length - new Set(meals.map(meal => meal.recipeId)).size;
  return (
    Math.max(Math.abs(kcal / goal.kcal - 1), Math.abs(protein / goal.protein - 1)) + repeatCount
  );
}

/** Starts from a random menu, and keeps each random swap that brings it closer to `goal`. */
export function createDayMenu(
  courses: readonly Course[],
  goal: Intake,
  catalogue: Catalogue,
  random: RandomSource,
): MenuItem[] {
  let menu = courses.map(course => pickMenuItem(course, catalogue, random));
  let error = calculateError(menu, goal, catalogue);
  for (let round = 0; round < MAX_ROUND_COUNT && error > ACCEPTABLE_ERROR; round += 1) {
    for (const [index, course] of courses.entries()) {
      const candidate = [...menu];
      candidate[index] = pickMenuItem(course, catalogue, random);
      const candidateError = calculateError(candidate, goal, catalogue);
      if (candidateError < error) [menu, error] = [candidate, candidateError];
    }
  }
  return menu;
}
