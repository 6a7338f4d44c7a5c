import type { RecipeRecord } from '../../src/domain/catalogue';
import { checkQuotas } from './quotaRules';
import { createRecipe, createTestCatalogue } from './testCatalogue';

function findMessage(
  field: string,
  recipeCount: number,
  overrides: Partial<RecipeRecord> = {},
): string | undefined {
  const recipes = Array.from({ length: recipeCount }, () => createRecipe(overrides));
  return checkQuotas(createTestCatalogue(...recipes)).find(problem => problem.field === field)
    ?.message;
}

it.each([213, 215])('rejects %d recipes', recipeCount => {
  expect(findMessage('recipes', recipeCount)).toBe(`found ${recipeCount}, expected exactly 214`);
});

it('accepts an approximate count within 10%', () => {
  expect(findMessage('mains', 132)).toBeUndefined();
});

it('rejects an approximate count beyond 10%', () => {
  expect(findMessage('mains', 133)).toBe('found 133, expected 108 to 132');
});

it('counts only free recipes towards the free results of a filter', () => {
  expect(findMessage('free results of filter lowCost', 20)).toBe('found 0, expected at least 3');
});

it('counts a recipe with butter as vegetarian but not vegan', () => {
  const overrides = { ingredients: [{ ingredientId: 'butter', grams: 10 }] };
  expect([
    findMessage('vegetarian recipes', 70, overrides),
    findMessage('vegan recipes', 70, overrides),
  ]).toEqual([undefined, 'found 0, expected at least 25']);
});

it('requires two recipes with 200 g of chicken breast', () => {
  expect(findMessage('recipes with 200 g of chicken-breast', 1)).toBe(
    'found 1, expected at least 2',
  );
});
