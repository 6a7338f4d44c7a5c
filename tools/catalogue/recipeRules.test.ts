import type { RecipeRecord } from '../../src/domain/catalogue';
import { createCatalogue } from '../../src/domain/createCatalogue';
import { formatProblem } from './problem';
import { checkRecipes } from './recipeRules';
import {
  createIngredient,
  createRecipe,
  createTestCatalogue,
  TEST_INGREDIENTS,
} from './testCatalogue';

function listMessages(...recipes: RecipeRecord[]): string[] {
  return checkRecipes(createTestCatalogue(...recipes)).map(formatProblem);
}

function createWeighedRecipe(chickenGrams: number, riceGrams: number): RecipeRecord {
  return createRecipe({
    ingredients: [
      { ingredientId: 'chicken-breast', grams: chickenGrams },
      { ingredientId: 'basmati-rice', grams: riceGrams },
    ],
    costPerServingEur: (chickenGrams + riceGrams) / 100,
  });
}

it('accepts a main with exactly 35 g of protein', () => {
  expect(listMessages(createWeighedRecipe(175, 50))).toEqual([]);
});

it('rejects a main whose protein only rounds to 35 g', () => {
  expect(listMessages(createWeighedRecipe(174, 50))).toEqual([
    'recipe chicken-rice: ingredients: protein is 34.8 g, expected at least 35 g for a main',
  ]);
});

it('applies the lower protein minimum to a breakfast', () => {
  expect(listMessages({ ...createWeighedRecipe(125, 50), category: 'breakfast' })).toEqual([]);
});

it('rejects a protein share under 22%', () => {
  expect(listMessages(createWeighedRecipe(200, 160))).toEqual([
    expect.stringContaining('protein supplies 21.05% of kcal'),
  ]);
});

it('rejects a Bulk recipe outside the kcal range', () => {
  expect(listMessages(createRecipe({ isBulk: true }))).toEqual([
    'recipe chicken-rice: isBulk: has 375 kcal, expected 650 to 949',
  ]);
});

it('rejects a free Bulk recipe', () => {
  expect(listMessages({ ...createWeighedRecipe(300, 100), isBulk: true, isFree: true })).toEqual([
    expect.stringContaining('isFree'),
  ]);
});

it('states the cost that the prices give', () => {
  expect(listMessages(createRecipe({ costPerServingEur: 2.4 }))).toEqual([
    expect.stringContaining('costPerServingEur: is 2.4, expected 2.5'),
  ]);
});

it.each([
  ['highProtein', 249, 10],
  ['under500Kcal', 202, 85],
])('rejects a value that rounds across the limit of %s', (filterId, chickenGrams, riceGrams) => {
  expect(listMessages(createWeighedRecipe(chickenGrams, riceGrams))).toEqual([
    expect.stringContaining(`filter ${filterId} differs`),
  ]);
});

it('rejects an unknown booster ingredient', () => {
  const boosters = [{ id: 'kiwi', ingredientId: 'kiwi', grams: 50 }];
  expect(listMessages(createRecipe({ boosters }))).toEqual([
    'recipe chicken-rice: boosters: unknown ingredientId kiwi',
  ]);
});

it('rejects a repeated id', () => {
  expect(listMessages(createRecipe(), createRecipe())).toContain(
    'recipe chicken-rice: id: duplicates that of chicken-rice',
  );
});

describe('similarity', () => {
  it('rejects two recipes with the same ingredients', () => {
    expect(listMessages(createRecipe(), createRecipe({ id: 'copy' }))).toEqual([
      'recipe copy: ingredients: shares over 80% of the combined ingredients with chicken-rice',
    ]);
  });

  it('accepts exactly 80% shared ingredients', () => {
    const amounts = ['chicken-breast', 'butter', 'peanut-butter', 'leek', 'onion'].map(
      ingredientId => ({ ingredientId, grams: 200 }),
    );
    const catalogue = createCatalogue(
      [...TEST_INGREDIENTS, createIngredient('leek'), createIngredient('onion')],
      [
        createRecipe({ id: 'five', ingredients: amounts, costPerServingEur: 10 }),
        createRecipe({ id: 'four', ingredients: amounts.slice(0, 4), costPerServingEur: 8 }),
      ],
    );
    expect(checkRecipes(catalogue)).toEqual([]);
  });
});
