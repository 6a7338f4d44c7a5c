import { Random } from '../random';
import {
  createEllipse,
  createRegion,
  createSector,
  getArea,
  getDepth,
  samplePoint,
} from './region';

const disc = createEllipse(0, 0, 10);

test('a region built from an outline has the centre and area of that outline', () => {
  const region = createRegion((x, y) => 4 - Math.hypot(x - 3, y + 2));
  expect(region.center[0]).toBeCloseTo(3, 1);
  expect(region.center[1]).toBeCloseTo(-2, 1);
  expect(getArea(region)).toBeCloseTo(Math.PI * 16, 0);
});

test('an empty outline is rejected', () => {
  expect(() => createRegion(() => -1)).toThrow('<= 0 for every point');
});

test('a sector excludes directions outside its span', () => {
  const sector = createSector(disc, 90, 60);
  expect(getDepth(sector, 0, 5)).toBeGreaterThan(0);
  expect(getDepth(sector, 5, 5)).toBeLessThan(0);
});

test('a sector may cross the direction of 180 degrees', () => {
  const sector = createSector(disc, 180, 60);
  expect(getDepth(sector, -5, 1)).toBeGreaterThan(0);
  expect(getDepth(sector, -5, -1)).toBeGreaterThan(0);
});

test('sampled points keep the inset from the outline', () => {
  const random = new Random(1);
  const distances = Array.from({ length: 200 }, () => Math.hypot(...samplePoint(disc, random, 3)));
  expect(Math.max(...distances)).toBeLessThanOrEqual(7);
});
