import { createSuperellipse, getPerimeter, resampleOutline } from './outlines';

test('a superellipse with exponent 2 and equal radii has the perimeter of a circle', () => {
  expect(getPerimeter(createSuperellipse(3))).toBeCloseTo(6 * Math.PI, 2);
});

test('resampling spaces the points at equal arc lengths', () => {
  const points = resampleOutline(
    [
      [0, 0],
      [2, 0],
      [2, 1],
      [0, 1],
    ],
    6,
  );

  expect(points).toEqual([
    [0, 0],
    [1, 0],
    [2, 0],
    [2, 1],
    [1, 1],
    [0, 1],
  ]);
});
