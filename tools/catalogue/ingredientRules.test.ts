import type { Ingredient } from '../../src/domain/catalogue';
import { createCatalogue } from '../../src/domain/createCatalogue';
import { checkIngredients } from './ingredientRules';
import { formatProblem } from './problem';
import { createIngredient, createRecipe, createTestCatalogue } from './testCatalogue';

function listMessages(ingredient: Ingredient): string[] {
  return checkIngredients(createCatalogue([ingredient], [createRecipe()])).map(formatProblem);
}

it('accepts consistent ingredients', () => {
  expect(checkIngredients(createTestCatalogue(createRecipe()))).toEqual([]);
});

it('requires the allergen that an animal source implies', () => {
  expect(listMessages(createIngredient('butter', { animalSources: ['dairy'] }))).toEqual([
    'ingredient butter: allergens: lacks milk, implied by dairy',
  ]);
});

it('requires the animal source that an allergen implies', () => {
  expect(listMessages(createIngredient('butter', { allergens: ['milk'] }))).toEqual([
    'ingredient butter: animalSources: lacks dairy, implied by its allergens',
  ]);
});

it('rejects an unused ingredient', () => {
  expect(listMessages(createIngredient('kiwi'))).toEqual([
    'ingredient kiwi: id: is used by no recipe or booster',
  ]);
});
