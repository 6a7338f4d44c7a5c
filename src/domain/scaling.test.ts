import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { catalogue } from '../data/catalogue';
import { calculateMacros } from './nutrition';
import {
  countPieces,
  getKcalTargetForScale,
  getScaleForKcalTarget,
  isPortionStep,
  scaleIngredients,
} from './scaling';

const recipes = fc.constantFrom(...catalogue.recipes);
const kcalTargets = fc.integer({ min: 100, max: 3000 });
const options = { ...PROPERTY_OPTIONS, numRuns: 1000 };

it('reopens every calorie target as the number that was typed', () => {
  fc.assert(
    fc.property(recipes, kcalTargets, (recipe, target) => {
      expect(getKcalTargetForScale(recipe, getScaleForKcalTarget(recipe, target))).toBe(target);
    }),
    options,
  );
});

it('reaches a calorie target within the rounding of the card', () => {
  fc.assert(
    fc.property(recipes, kcalTargets, (recipe, target) => {
      const scale = getScaleForKcalTarget(recipe, target);
      const amounts = scaleIngredients(recipe, { scale, boosterIds: [] });
      const { kcal } = calculateMacros(amounts, catalogue.ingredientsById);
      expect(Math.abs(kcal - target)).toBeLessThanOrEqual(0.5 * scale + 1e-6);
    }),
    options,
  );
});

it('multiplies every ingredient by the scale', () => {
  fc.assert(
    fc.property(recipes, fc.double({ min: 0.1, max: 30, noNaN: true }), (recipe, scale) => {
      const expected = recipe.ingredients.map(amount => ({
        ...amount,
        grams: amount.grams * scale,
      }));
      expect(scaleIngredients(recipe, { scale, boosterIds: [] })).toEqual(expected);
    }),
    options,
  );
});

it('merges a booster with the same ingredient of the recipe', () => {
  const recipe = catalogue.recipesById.get('sesame-chicken-rice-bowl');
  const amounts = scaleIngredients(recipe, { scale: 2, boosterIds: ['basmati-rice'] });
  expect(amounts.filter(amount => amount.ingredientId === 'basmati-rice')).toEqual([
    { ingredientId: 'basmati-rice', grams: 220 },
  ]);
});

it.each([
  [0.5, true],
  [675 / 450, true],
  [4, true],
  [0.25, false],
  [1.51, false],
  [4.5, false],
])('tells whether the slider can show a scale of %d', (scale, expected) => {
  expect(isPortionStep(scale)).toBe(expected);
});

it.each([
  [150, 3],
  [75, 1.5],
  [20, 0.5],
  [10, null],
  [135, 3],
])('counts %d g of 50 g pieces as %s', (grams, expected) => {
  expect(countPieces(grams, 50)).toBe(expected);
});
