import type { IngredientAmount } from '../catalogue';
import type { Slot } from '../planEntry';
import type { Candidate } from './candidates';
import type { MealDraft } from './draft';
import { calculateFoodPoints } from './foodScore';
import { MAX_WEEKLY_USE_COUNT } from './limits';
import type { SearchContext } from './searchContext';
import { getDishes } from './weekUsage';
import type { WeekUsage } from './weekUsage';

/** The result is Infinity for a recipe that would break a limit. */
export type RecipeScorer = (candidate: Candidate) => number;

const NEW_INGREDIENT_POINTS = 2.5;
const CONSECUTIVE_MAIN_POINTS = 40;
const CONSECUTIVE_DAY_POINTS = 3;
const IGNORED_LEFTOVER_POINTS = 80;
const SECOND_DESSERT_POINTS = 6;
const SLOW_MEAL_POINTS = 2;

/** A week of few meals has fewer distinct recipes, so a repeat costs more in it. */
const REPEAT_POINTS = { fewMeals: 8, manyMeals: 5 };
const MAX_FEW_MEALS_PER_DAY = 4;

/** On a weekday, a hot meal that takes longer than this is slow. */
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

/** Scores a recipe for `meal` beside the dishes of the same day and of the adjacent days. */
function createDayScorer({ day, openSlot }: MealDraft, context: SearchContext): RecipeScorer {
  const { slot } = openSlot;
  const previousDishes = getDishes(context.usage, day.dayIndex - 1);
  const nextDishes = getDishes(context.usage, day.dayIndex + 1);
  const dayRecipes = getDishes(context.usage, day.dayIndex).map(dish => dish.recipe);
  const adjacentRecipes = previousDishes.concat(nextDishes).map(dish => dish.recipe);
  const pointsByFood = calculateFoodPoints(day.dayIndex, slot, context);
  const hasDessert = dayRecipes.some(recipe => recipe.category === 'dessert');
  const quickMinutes = day.isWeekday ? QUICK_MINUTES[slot] : Infinity;
  const leftoverRecipe =
    context.cookOnceEatTwice && slot === 'lunch'
      ? previousDishes.find(dish => dish.slot === 'dinner' && !dish.cooked)?.recipe
      : undefined;

  return ({ recipe, profile }) => {
    if (recipe.minutes > day.maxMinutes || dayRecipes.includes(recipe)) return Infinity;
    if (recipe === leftoverRecipe) return 0;
    const [proteinFood, carbFood] = profile.keyFoods;
    let score = (pointsByFood.get(proteinFood) ?? 0) + (pointsByFood.get(carbFood) ?? 0);
    if (leftoverRecipe) score += IGNORED_LEFTOVER_POINTS;
    if (adjacentRecipes.includes(recipe)) {
      score += recipe.category === 'main' ? CONSECUTIVE_MAIN_POINTS : CONSECUTIVE_DAY_POINTS;
    }
    if (hasDessert && recipe.category === 'dessert') score += SECOND_DESSERT_POINTS;
    if (recipe.minutes > quickMinutes && !recipe.eatenCold) score += SLOW_MEAL_POINTS;
    return score;
  };
}

/** Scores a recipe for the empty `meals`, nutrition aside. No result is below the `baseScore`. */
export function createRecipeScorer(
  meals: readonly MealDraft[],
  context: SearchContext,
): RecipeScorer {
  const dayScorers = meals.map(meal => createDayScorer(meal, context));
  const hasFewMeals = meals.some(meal => meal.day.meals.length <= MAX_FEW_MEALS_PER_DAY);
  const repeatPoints = hasFewMeals ? REPEAT_POINTS.fewMeals : REPEAT_POINTS.manyMeals;
  return candidate => {
    const useCount = context.usage.recipeCounts.get(candidate.recipe.id) ?? 0;
    if (useCount + meals.length > MAX_WEEKLY_USE_COUNT) return Infinity;
    return (
      candidate.baseScore +
      useCount * (repeatPoints + candidate.favouriteBonus) +
      dayScorers.reduce((sum, scoreOnDay) => sum + scoreOnDay(candidate), 0) +
      scoreNewIngredients(candidate.recipe.ingredients, context.usage)
    );
  };
}
