import type { Food } from '../food';
import { buildSphericalMesh } from '../mesh';
import { selectPieces } from './coverage';
import { type Serving, createServing } from './portion';

const ball: Food = {
  kind: 'piece',
  shape: () => buildSphericalMesh(32, 16, direction => ({ position: direction, color: [1, 1, 1] })),
  material: 'matte',
  variantCount: 1,
  gramsPerPiece: 5,
  penetration: 0,
};

const countPieces = (servings: Serving[], area: number) => {
  const pieces = selectPieces(servings, area);
  return servings.map(serving => pieces.filter(piece => piece.serving === serving).length);
};

test('the piece count of a serving follows from its grams', () => {
  expect(createServing(ball, 100).count).toBe(20);
});

test('the selected pieces cover about the requested area', () => {
  const [count] = countPieces([createServing(ball, 100)], 100 * Math.PI);
  expect(count).toBeGreaterThan(90);
  expect(count).toBeLessThan(115);
});

test('the heavier ingredient gets more pieces', () => {
  const [heavyCount, lightCount] = countPieces(
    [createServing(ball, 200), createServing(ball, 50)],
    200,
  );
  expect(heavyCount).toBeGreaterThan(2 * lightCount);
});

test('a minor ingredient stays visible in a small area', () => {
  const [, minorCount] = countPieces([createServing(ball, 2000), createServing(ball, 10)], 20);
  expect(minorCount).toBe(2);
});
