import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildEntry, buildQuickEntry } from '../../test/support/builders';
import { getRecipe, RECIPES, RICE_BOWL, sumCostEur } from '../../test/support/catalogue';
import { catalogue } from '../data/catalogue';
import { buildGroceryRows, getMissingGrams, partitionGroceryRows } from './grocery';
import type { RecipeEntry } from './planEntry';

const entries = fc.constantFrom(...RECIPES).chain(recipe =>
  fc
    .record({
      scale: fc.double({ min: 0.1, max: 8, noNaN: true }),
      boosterIds: fc.subarray(recipe.boosters.map(booster => booster.id)),
    })
    .map(serving => buildEntry(recipe, serving)),
);
const weeks = fc.array(entries, { maxLength: 42 });

function listAmounts(week: RecipeEntry[]) {
  return week.flatMap(({ recipeId, scale, boosterIds }) => {
    const { ingredients, boosters } = getRecipe(recipeId);
    return [...ingredients, ...boosters.filter(({ id }) => boosterIds.includes(id))].map(
      ({ ingredientId, grams }) => ({
        ingredientId,
        grams: grams * scale,
      }),
    );
  });
}

it('has exactly one row for each ingredient of the week', () => {
  fc.assert(
    fc.property(weeks, week => {
      const expected = [...new Set(listAmounts(week).map(amount => amount.ingredientId))].sort();
      expect(
        buildGroceryRows(week, catalogue)
          .map(row => row.ingredientId)
          .sort(),
      ).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

it('sums the unrounded grams of recipes and boosters', () => {
  fc.assert(
    fc.property(weeks, week => {
      const amounts = listAmounts(week);
      for (const row of buildGroceryRows(week, catalogue)) {
        const uses = amounts.filter(amount => amount.ingredientId === row.ingredientId);
        expect(row.grams).toBeCloseTo(
          uses.reduce((sum, use) => sum + use.grams, 0),
          6,
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('rounds the total to the nearest 10 cents', () => {
  fc.assert(
    fc.property(weeks, week => {
      const expected = Math.round(sumCostEur(listAmounts(week)) * 10 + 1e-9) / 10;
      expect(partitionGroceryRows(buildGroceryRows(week, catalogue), []).totalEur).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

it('omits an ingredient that is always at home from the rows to buy and the total', () => {
  const [atHomeRow, ...rowsToBuy] = buildGroceryRows([buildEntry(RICE_BOWL)], catalogue);
  expect(partitionGroceryRows([atHomeRow, ...rowsToBuy], [atHomeRow.ingredientId])).toEqual({
    rowsToBuy,
    atHomeRows: [atHomeRow],
    totalEur: Math.round(sumCostEur(rowsToBuy) * 10) / 10,
  });
});

it('has no row for a quick entry', () => {
  expect(buildGroceryRows([buildQuickEntry()], catalogue)).toEqual([]);
});

it('has no row for a recipe that the catalogue lacks', () => {
  expect(buildGroceryRows([buildEntry(RICE_BOWL, { recipeId: 'unknown' })], catalogue)).toEqual([]);
});

it.each([
  [600, 400, 200],
  [400, 600, 0],
  [400.3, 400.1, 0],
  [600, undefined, 0],
])('needs %d g after a tick at %s g: %d g more', (grams, tickedGrams, expected) => {
  expect(getMissingGrams(grams, tickedGrams)).toBe(expected);
});
