import type { DishInput } from './buildScene';
import { computeInputHash } from './inputHash';

const input: DishInput = {
  id: 'peas-and-rice',
  dish: { style: 'sectors', sectors: ['peas:whole', { food: 'basmati-rice' }] },
  grams: { peas: 100, 'basmati-rice': 60, salt: 1 },
};
const hashWithGrams = (grams: DishInput['grams']) =>
  computeInputHash({ ...input, grams: { ...input.grams, ...grams } });

test('the grams of a visible ingredient change the hash', () => {
  expect(hashWithGrams({ peas: 120 })).not.toBe(computeInputHash(input));
});

test('the grams of an ingredient that the picture does not show keep the hash', () => {
  expect(hashWithGrams({ salt: 2 })).toBe(computeInputHash(input));
});

test('another seed changes the hash', () => {
  expect(computeInputHash({ ...input, dish: { ...input.dish, seed: 1 } })).not.toBe(
    computeInputHash(input),
  );
});
