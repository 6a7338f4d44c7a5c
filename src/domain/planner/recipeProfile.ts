import type { Booster, IngredientsById, Recipe } from '../catalogue';
import { calculateCostEur, calculateMacros } from '../nutrition';

/** A recipe with one choice of boosters. */
export interface Variant {
  recipe: Recipe;
  boosters: readonly Booster[];
  /** Unrounded, at scale 1, boosters included. */
  kcal: number;
  proteinPerKcal: number;
}

/** The values that the planner derives from a recipe. They are independent of the request. */
export interface RecipeProfile {
  costEurPerKcal: number;
  /** The main source of protein and the main source of carbohydrate, such as tuna and pasta. */
  keyFoods: readonly string[];
  /** The plain recipe, then each booster alone, then each pair of boosters. */
  variants: readonly Variant[];
}

/** Ingredients that count as the same food on a plate. Any other ingredient is its own family. */
const FOOD_FAMILIES: Record<string, string> = {
  'chicken-breast': 'chicken',
  'chicken-thigh': 'chicken',
  'turkey-breast': 'turkey',
  'turkey-mince': 'turkey',
  'beef-mince': 'beef',
  'beef-steak': 'beef',
  'pork-mince': 'pork',
  'pork-tenderloin': 'pork',
  'tinned-tuna': 'tuna',
  'tuna-steak': 'tuna',
  'smoked-salmon': 'salmon',
  'egg-white': 'egg',
  'silken-tofu': 'tofu',
  'smoked-tofu': 'tofu',
  'green-lentils': 'lentils',
  'red-lentils': 'lentils',
  'basmati-rice': 'rice',
  'short-grain-rice': 'rice',
  'egg-noodles': 'pasta',
  orzo: 'pasta',
  penne: 'pasta',
  spaghetti: 'pasta',
};

const profileCache = new WeakMap<Recipe, RecipeProfile>();

function findKeyFoods(recipe: Recipe, ingredientsById: IngredientsById): string[] {
  let proteinSource = { id: '', grams: 0 };
  let carbSource = { id: '', grams: 0 };
  recipe.ingredients.forEach(({ ingredientId: id, grams }) => {
    const ingredient = ingredientsById.get(id);
    if (!ingredient) return;
    const protein = grams * ingredient.proteinPer100g;
    const carbs = grams * ingredient.carbsPer100g;
    if (protein > proteinSource.grams) proteinSource = { id, grams: protein };
    if (carbs > carbSource.grams) carbSource = { id, grams: carbs };
  });
  return [proteinSource, carbSource].map(({ id }) => FOOD_FAMILIES[id] ?? id);
}

function listBoosterChoices(boosters: readonly Booster[]): Booster[][] {
  const choices = [[], ...boosters.map(booster => [booster])];
  boosters.forEach((first, index) => {
    boosters.slice(index + 1).forEach(second => choices.push([first, second]));
  });
  return choices;
}

function createRecipeProfile(recipe: Recipe, ingredientsById: IngredientsById): RecipeProfile {
  const plain = calculateMacros(recipe.ingredients, ingredientsById);
  return {
    costEurPerKcal: calculateCostEur(recipe.ingredients, ingredientsById) / plain.kcal,
    keyFoods: findKeyFoods(recipe, ingredientsById),
    variants: listBoosterChoices(recipe.boosters).map(boosters => {
      const added = calculateMacros(boosters, ingredientsById);
      const kcal = plain.kcal + added.kcal;
      return { recipe, boosters, kcal, proteinPerKcal: (plain.protein + added.protein) / kcal };
    }),
  };
}

/** Memoized, since a recipe is immutable and belongs to one catalogue. */
export function getRecipeProfile(recipe: Recipe, ingredientsById: IngredientsById): RecipeProfile {
  const cachedProfile = profileCache.get(recipe);
  if (cachedProfile) return cachedProfile;
  const profile = createRecipeProfile(recipe, ingredientsById);
  profileCache.set(recipe, profile);
  return profile;
}
