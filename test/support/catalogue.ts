import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Ingredient, IngredientAmount, RecipeRecord } from '../../src/domain/catalogue';
import type { RecipeEntry } from '../../src/domain/planEntry';

// Expected values come from the raw JSON and independent formulas, not from the code in src/.

const DATA_DIRECTORY = join(__dirname, '../../src/data');

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(DATA_DIRECTORY, path), 'utf8'));
}

function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) throw new Error(`The catalogue has no id "${id}"`);
  return item;
}

export const INGREDIENTS = readJson<Ingredient[]>('ingredients.json');
export const RECIPES = readdirSync(join(DATA_DIRECTORY, 'recipes')).flatMap(fileName =>
  readJson<RecipeRecord[]>(join('recipes', fileName)),
);

export const getIngredient = (id: string): Ingredient => getById(INGREDIENTS, id);
export const getRecipe = (id: string): RecipeRecord => getById(RECIPES, id);

/** Free. 200 g of chicken breast, 60 g of basmati rice, and a booster of 50 g of that rice. */
export const RICE_BOWL = getRecipe('sesame-chicken-rice-bowl');
/** Free. 200 g of chicken breast, and neither rice nor seafood. */
export const SOUVLAKI = getRecipe('chicken-souvlaki-tzatziki');
/** Free. A vegetarian breakfast with 50 g of banana and a peanut butter booster. */
export const SKYR_BOWL = getRecipe('berry-skyr-bowl');
/** Pro only. 450 kcal a serving. */
export const CAESAR_SALAD = getRecipe('chicken-caesar-salad');
/** Pro only. In the Bulk collection. */
export const BURRITO_BOWL = getRecipe('chicken-burrito-bowl');

function sumAmounts(amounts: IngredientAmount[], getPerGram: (item: Ingredient) => number): number {
  return amounts.reduce(
    (sum, { ingredientId, grams }) => sum + grams * getPerGram(getIngredient(ingredientId)),
    0,
  );
}

export const sumKcal = (amounts: IngredientAmount[]): number =>
  sumAmounts(amounts, ingredient => ingredient.kcalPer100g / 100);
export const sumProtein = (amounts: IngredientAmount[]): number =>
  sumAmounts(amounts, ingredient => ingredient.proteinPer100g / 100);
export const sumCostEur = (amounts: IngredientAmount[]): number =>
  sumAmounts(amounts, ingredient => ingredient.pricePerKgEur / 1000);

export const getCardKcal = (recipe: RecipeRecord): number =>
  Math.round(sumKcal(recipe.ingredients));
export const getCardProtein = (recipe: RecipeRecord): number =>
  Math.round(sumProtein(recipe.ingredients));

export function listIngredients(amounts: IngredientAmount[]): Ingredient[] {
  return amounts.map(({ ingredientId }) => getIngredient(ingredientId));
}

/** Rounds to a whole number and groups the digits in English. */
export function formatInteger(value: number): string {
  return Math.round(value).toLocaleString('en');
}

/** The grocery total of `amounts`, rounded to 0.10 euros. */
export function formatTotal(amounts: IngredientAmount[]): string {
  return `€${(Math.round(sumCostEur(amounts) * 10) / 10).toFixed(2)}`;
}

/** The scaled grams of the recipe and the boosters of `entry`. */
export function listEntryAmounts({ recipeId, scale, boosterIds }: RecipeEntry): IngredientAmount[] {
  const { ingredients, boosters } = getRecipe(recipeId);
  return [...ingredients, ...boosters.filter(({ id }) => boosterIds.includes(id))].map(
    ({ ingredientId, grams }) => ({ ingredientId, grams: grams * scale }),
  );
}
