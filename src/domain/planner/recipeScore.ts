import type { IngredientAmount, IngredientsById, Recipe } from '../catalogue';
import type { Slot } from '../planEntry';
import type { Candidate } from './candidates';
import type { MealDraft } from './draft';
import { MAX_WEEKLY_USE_COUNT, SLOT_CATEGORIES } from './limits';
import { getRecipeProfile } from './recipeProfile';
import { getDishes } from './weekUsage';
import type { WeekUsage } from './weekUsage';

export interface SearchContext {
  usage: WeekUsage;
  ingredientsById: IngredientsById;
  cookOnceEatTwice: boolean;
}

const NEW_INGREDIENT_POINTS = 1.5;
const REPEAT_POINTS = 5;
const CONSECUTIVE_MAIN_POINTS = 18;
const CONSECUTIVE_DAY_POINTS = 3;
const IGNORED_LEFTOVER_POINTS = 30;
const SAME_DAY_FOOD_POINTS = 4;
const SAME_DAY_MAIN_FOOD_POINTS = 8;
const ADJACENT_DAY_MAIN_FOOD_POINTS = 2;
const SLOW_WEEKDAY_MEAL_POINTS = 3;
const SECOND_DESSERT_POINTS = 6;

const QUICK_MINUTES: Record<Slot, number> = { breakfast: 20, lunch: 30, dinner: 60, snack: 20 };

/** Penalizes each of `amounts` that would add a row to the grocery list. */
export function scoreNewIngredients(
  amounts: readonly IngredientAmount[],
  { ingredientCounts }: WeekUsage,
): number {
  let score = 0;
  amounts.forEach(amount => {
    if (!ingredientCounts.get(amount.ingredientId)) score += NEW_INGREDIENT_POINTS;
  });
  return score;
}

/**
 * Returns a function that scores a recipe for `meal` beside the dishes of the same and the
 * adjacent days. Its result is Infinity for a recipe that the day does not allow.
 */
function createDayScorer(
  { day, openSlot }: MealDraft,
  { usage, ingredientsById, cookOnceEatTwice }: SearchContext,
): (candidate: Candidate) => number {
  const dayRecipes = getDishes(usage, day.dayIndex).map(dish => dish.recipe);
  const hasDessert = dayRecipes.some(recipe => recipe.category === 'dessert');
  const previousDishes = getDishes(usage, day.dayIndex - 1);
  const adjacentRecipes = [...previousDishes, ...getDishes(usage, day.dayIndex + 1)].map(
    dish => dish.recipe,
  );
  const foodPoints = new Map<string, number>();
  const addFoodPoints = (recipe: Recipe, points: number) =>
    getRecipeProfile(recipe, ingredientsById).keyFoods.forEach(food =>
      foodPoints.set(food, (foodPoints.get(food) ?? 0) + points),
    );
  const isMainSlot = SLOT_CATEGORIES[openSlot.slot].includes('main');
  dayRecipes.forEach(recipe =>
    addFoodPoints(
      recipe,
      isMainSlot && recipe.category === 'main' ? SAME_DAY_MAIN_FOOD_POINTS : SAME_DAY_FOOD_POINTS,
    ),
  );
  adjacentRecipes.forEach(recipe => {
    if (isMainSlot && recipe.category === 'main')
      addFoodPoints(recipe, ADJACENT_DAY_MAIN_FOOD_POINTS);
  });
  const quickMinutes = day.dayIndex < 5 ? QUICK_MINUTES[openSlot.slot] : Infinity;
  const leftoverRecipe =
    cookOnceEatTwice && openSlot.slot === 'lunch'
      ? previousDishes.find(dish => dish.slot === 'dinner' && !dish.cooked)?.recipe
      : undefined;

  return ({ recipe, profile }) => {
    if (recipe.minutes > day.maxMinutes || dayRecipes.includes(recipe)) return Infinity;
    if (recipe === leftoverRecipe) return 0;
    let score = leftoverRecipe ? IGNORED_LEFTOVER_POINTS : 0;
    if (adjacentRecipes.includes(recipe)) {
      score += recipe.category === 'main' ? CONSECUTIVE_MAIN_POINTS : CONSECUTIVE_DAY_POINTS;
    }
    profile.keyFoods.forEach(food => {
      score += foodPoints.get(food) ?? 0;
    });
    if (recipe.minutes > quickMinutes && !recipe.eatenCold) score += SLOW_WEEKDAY_MEAL_POINTS;
    if (hasDessert && recipe.category === 'dessert') score += SECOND_DESSERT_POINTS;
    return score;
  };
}

/**
 * Returns a function that scores a recipe for the empty `meals`, nutrition aside. Its result is at
 * least the candidate's `baseScore`, and Infinity for a recipe that would break a limit.
 */
export function createRecipeScorer(
  meals: readonly MealDraft[],
  context: SearchContext,
): (candidate: Candidate) => number {
  const dayScorers = meals.map(meal => createDayScorer(meal, context));
  return candidate => {
    const useCount = context.usage.recipeCounts.get(candidate.recipe.id) ?? 0;
    if (useCount + meals.length > MAX_WEEKLY_USE_COUNT) return Infinity;
    let score = candidate.baseScore + useCount * REPEAT_POINTS;
    dayScorers.forEach(scoreOnDay => {
      score += scoreOnDay(candidate);
    });
    return score + scoreNewIngredients(candidate.recipe.ingredients, context.usage);
  };
}
