// Deformations of points and shapes.
import { sampleNoise } from '../noise';
import { type Vector3, addVectors, scaleVector } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** Displaces `point` by a smooth noise field of the given `amplitude`, in centimetres. */
export function warpPoint(
  point: Vector3,
  frequency: number,
  amplitude: number,
  seed: number,
): Vector3 {
  const [x, y, z] = scaleVector(point, frequency);
  return addVectors(
    point,
    [
      sampleNoise(x + seed, y, z),
      sampleNoise(x, y + seed + 17, z),
      sampleNoise(x, y, z + seed + 41),
    ],
    amplitude,
  );
}

/** Bends the X axis into a circular arc in the XY plane. The arc's centre lies at y = -`radius`. */
export function bendPoint([x, y, z]: Vector3, radius: number): Vector3 {
  const angle = x / radius;
  return [(radius + y) * Math.sin(angle), (radius + y) * Math.cos(angle) - radius, z];
}

/** Turns a shape so that its long axis lies along Y, across the direction of a row. */
export function alignWithY(shape: ShapeGenerator): ShapeGenerator {
  return (random, variantIndex) =>
    shape(random, variantIndex).mapPositions(([x, y, z]) => [y, -x, z]);
}
