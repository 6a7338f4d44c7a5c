import { createSuperellipse } from './outlines';
import { type SlabSample, type SlabShape, buildSlabMesh } from './slab';

const DISC: SlabShape = {
  outline: createSuperellipse(3),
  thickness: 1,
  edgeRadius: 0.2,
  spacing: 0.2,
};

function collectSamples(shape: SlabShape): SlabSample[] {
  const samples: SlabSample[] = [];
  buildSlabMesh(shape, sample => {
    samples.push(sample);
    return { color: [1, 1, 1] };
  });
  return samples;
}

test('the inset of each sample is its distance from the outline', () => {
  const errors = collectSamples(DISC).map(({ point: [x, y], inset }) =>
    Math.abs(3 - Math.hypot(x, y) - inset),
  );

  expect(Math.max(...errors)).toBeLessThan(0.01);
});

test('the normals of the top face point upwards', () => {
  const topSamples = collectSamples(DISC).filter(({ inset }) => inset > 0.5);

  expect(Math.min(...topSamples.map(({ normal }) => normal[2]))).toBeCloseTo(1);
});

test('relief raises the top face and does not move the bottom edge', () => {
  const heights = collectSamples({ ...DISC, getRelief: () => 0.5 }).map(({ point }) => point[2]);

  expect([Math.min(...heights), Math.max(...heights)]).toEqual([0, 1.5]);
});
