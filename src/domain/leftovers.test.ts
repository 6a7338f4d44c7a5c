import { buildEntry, shiftDate, TUESDAY } from '../../test/support/builders';
import { getRecipe, RICE_BOWL, SKYR_BOWL } from '../../test/support/catalogue';
import { catalogue } from '../data/catalogue';
import { findLeftoverEntries } from './leftovers';

function countLeftovers(recipe, changes) {
  const entry = buildEntry(recipe);
  return findLeftoverEntries(entry, [entry, buildEntry(recipe, changes)], catalogue).length;
}

it.each([
  [SKYR_BOWL.id, 3, 1],
  [SKYR_BOWL.id, 4, 0],
  [SKYR_BOWL.id, -1, 0],
  [RICE_BOWL.id, 1, 1],
  [RICE_BOWL.id, 2, 0],
  ['salmon-potato-wedges', 2, 0],
])('%s again after %d days gives %d leftovers', (recipeId, dayCount, expected) => {
  expect(countLeftovers(getRecipe(recipeId), { date: shiftDate(TUESDAY, dayCount) })).toBe(
    expected,
  );
});

it('leaves out an earlier slot of the same day', () => {
  expect(countLeftovers(SKYR_BOWL, { slot: 'breakfast' })).toBe(0);
});

it('leaves out an entry that is already cooked', () => {
  expect(countLeftovers(SKYR_BOWL, { slot: 'dinner', cooked: true })).toBe(0);
});
