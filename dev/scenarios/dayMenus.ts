import type { Category, Recipe } from '../../src/domain/catalogue';
import type { Intake, RecipeMeal, Slot } from '../../src/domain/planEntry';
import { pickRandomItem } from '../../src/domain/random';
import type { RandomSource } from '../../src/domain/random';

export type DayMenu = { slot: Slot; meal: RecipeMeal }[];

interface Course {
  slot: Slot;
  category: Category;
  scales: readonly number[];
}

interface MenuItem {
  slot: Slot;
  recipe: Recipe;
  scale: number;
}

export const FOUR_COURSES: readonly Course[] = [
  { slot: 'breakfast', category: 'breakfast', scales: [1] },
  { slot: 'lunch', category: 'main', scales: [1] },
  { slot: 'dinner', category: 'main', scales: [1, 1.5] },
  { slot: 'snack', category: 'snack', scales: [1] },
];

export const SIX_COURSES: readonly Course[] = [
  ...FOUR_COURSES,
  { slot: 'snack', category: 'snack', scales: [0.5, 1] },
  { slot: 'snack', category: 'dessert', scales: [1] },
];

const CANDIDATE_COUNT = 60;

function pickMenuItems(
  courses: readonly Course[],
  recipes: readonly Recipe[],
  random: RandomSource,
): MenuItem[] {
  return courses.map(({ slot, category, scales }) => {
    const recipe = pickRandomItem(
      recipes.filter(candidate => candidate.category === category),
      random,
    );
    if (!recipe) throw new Error(`The catalogue has no recipe of category "${category}"`);
    return { slot, recipe, scale: pickRandomItem(scales, random) ?? 1 };
  });
}

/** The relative distance from `goal`, plus 1 for each repeated recipe. */
function calculateMenuError(items: readonly MenuItem[], goal: Intake): number {
  const kcal = items.reduce((sum, item) => sum + item.recipe.kcalPerServing * item.scale, 0);
  const protein = items.reduce((sum, item) => sum + item.recipe.proteinPerServing * item.scale, 0);
  const repeatCount = items.length - new Set(items.map(item => item.recipe)).size;
  return Math.abs(kcal / goal.kcal - 1) + Math.abs(protein / goal.protein - 1) + repeatCount;
}

/** Returns the closest to `goal` among a number of random menus. */
export function createDayMenu(
  courses: readonly Course[],
  recipes: readonly Recipe[],
  goal: Intake,
  random: RandomSource,
): DayMenu {
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () =>
    pickMenuItems(courses, recipes, random),
  );
  const closest = candidates.reduce((best, candidate) =>
    calculateMenuError(candidate, goal) < calculateMenuError(best, goal) ? candidate : best,
  );
  return closest.map(({ slot, recipe, scale }) => ({
    slot,
    meal: { kind: 'recipe', recipeId: recipe.id, scale, boosterIds: [] },
  }));
}
