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
  keyFoods: readonly [string, string];
  /** The variant without boosters. */
  plain: Variant;
}

/** Ingredients that count as the same food for variety. Any other ingredient is its own family. */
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
  'silken-tofu': 'soya',
  'smoked-tofu': 'soya',
  'soy-mince': 'soya',
  tempeh: 'soya',
  tofu: 'soya',
  'green-lentils': 'lentils',
  'red-lentils': 'lentils',
  'basmati-rice': 'rice',
  'short-grain-rice': 'rice',
  'egg-noodles': 'pasta',
  'rice-noodles': 'pasta',
  orzo: 'pasta',
  penne: 'pasta',
  spaghetti: 'pasta',
};

// A recipe is immutable and belongs to one catalogue, so its derived values never change.
const profileCache = new WeakMap<Recipe, RecipeProfile>();
const boostedVariantCache = new WeakMap<Variant, Variant[]>();

function getFoodFamily(ingredientId: string): string {
  return FOOD_FAMILIES[ingredientId] ?? ingredientId;
}

function findKeyFoods(recipe: Recipe, ingredientsById: IngredientsById): [string, string] {
  let proteinSource = { id: '', grams: 0 };
  let carbSource = { id: '', grams: 0 };
  recipe.ingredients.forEach(({ ingredientId: id, grams }) => {
    const ingredient = ingredientsById.get(id);
    if (!ingredient) return;
    const protein = (grams * ingredient.proteinPer100g) / 100;
    const carbs = (grams * ingredient.carbsPer100g) / 100;
    if (protein > proteinSource.grams) proteinSource = { id, grams: protein };
    if (carbs > carbSource.grams) carbSource = { id, grams: carbs };
  });
  return [getFoodFamily(proteinSource.id), getFoodFamily(carbSource.id)];
}

function createRecipeProfile(recipe: Recipe, ingredientsById: IngredientsById): RecipeProfile {
  const { kcal, protein } = calculateMacros(recipe.ingredients, ingredientsById);
  return {
    costEurPerKcal: calculateCostEur(recipe.ingredients, ingredientsById) / kcal,
    keyFoods: findKeyFoods(recipe, ingredientsById),
    plain: { recipe, boosters: [], kcal, proteinPerKcal: protein / kcal },
  };
}

function createBoostedVariants(plain: Variant, ingredientsById: IngredientsById): Variant[] {
  const { recipe } = plain;
  const singles = recipe.boosters.map(booster => [booster]);
  const pairs = recipe.boosters.flatMap((first, index) =>
    recipe.boosters.slice(index + 1).map(second => [first, second]),
  );
  return [...singles, ...pairs].map(boosters => {
    const added = calculateMacros(boosters, ingredientsById);
    const kcal = plain.kcal + added.kcal;
    const protein = plain.kcal * plain.proteinPerKcal + added.protein;
    return { recipe, boosters, kcal, proteinPerKcal: protein / kcal };
  });
}

export function getRecipeProfile(recipe: Recipe, ingredientsById: IngredientsById): RecipeProfile {
  const cachedProfile = profileCache.get(recipe);
  if (cachedProfile) return cachedProfile;
  const profile = createRecipeProfile(recipe, ingredientsById);
  profileCache.set(recipe, profile);
  return profile;
}

/** The recipe of `plain` with each booster alone, then with each pair of boosters. */
export function getBoostedVariants(
  plain: Variant,
  ingredientsById: IngredientsById,
): readonly Variant[] {
  const cachedVariants = boostedVariantCache.get(plain);
  if (cachedVariants) return cachedVariants;
  const variants = createBoostedVariants(plain, ingredientsById);
  boostedVariantCache.set(plain, variants);
  return variants;
}
