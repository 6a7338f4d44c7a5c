import { catalogue } from '../data/catalogue';
import { findExcludedIngredientIds } from './diet';

const findExcludedIds = changes =>
  findExcludedIngredientIds(catalogue.ingredients, {
    diet: 'any',
    excludedAllergens: [],
    dislikedIngredientIds: [],
    ...changes,
  });

it('excludes nothing by default', () => {
  expect(findExcludedIds({}).size).toBe(0);
});

it.each([
  ['vegetarian', 'parmesan', true],
  ['vegetarian', 'salmon', true],
  ['vegetarian', 'egg', false],
  ['vegan', 'honey', true],
  ['pescatarian', 'salmon', false],
  ['pescatarian', 'chicken-breast', true],
  ['noPork', 'chorizo', true],
  ['noPork', 'chicken-breast', false],
])('diet %s and ingredient %s: excluded is %s', (diet, ingredientId, expected) => {
  expect(findExcludedIds({ diet }).has(ingredientId)).toBe(expected);
});

it('excludes soy sauce for gluten', () => {
  expect(findExcludedIds({ excludedAllergens: ['gluten'] }).has('soy-sauce')).toBe(true);
});

it('excludes exactly the disliked ingredient', () => {
  expect([...findExcludedIds({ dislikedIngredientIds: ['broccoli'] })]).toEqual(['broccoli']);
});
