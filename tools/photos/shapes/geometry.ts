import { clampValue } from '../math';
import { sampleNoise } from '../noise';
import {
  type Vector2,
  type Vector3,
  addVectors,
  getDistance,
  getLength,
  scaleVector,
} from '../vector';
import { buildImplicitMesh } from '../isosurface';
import { Mesh } from '../mesh';
import type { ShapeGenerator } from './shapeGenerator';

/** Point `index` of a Fibonacci lattice that covers the sphere from z = 1 down to z = `minimumZ`. */
export function getLatticeDirection(index: number, count: number, minimumZ: number): Vector3 {
  const z = 1 - ((index + 0.5) / count) * (1 - minimumZ);
  const radius = Math.sqrt(1 - z * z);
  const angle = index * 2.399963;
  return [radius * Math.cos(angle), radius * Math.sin(angle), z];
}

export function getSegmentDistance(point: Vector3, start: Vector3, end: Vector3): number {
  const axis = addVectors(end, start, -1);
  const offset = addVectors(point, start, -1);
  return getDistance(
    offset,
    scaleVector(
      axis,
      clampValue(
        (offset[0] * axis[0] + offset[1] * axis[1] + offset[2] * axis[2]) / getLength(...axis) ** 2,
      ),
    ),
  );
}

/** Approximate signed distance to a superellipsoid. `exponent` 2 is an ellipsoid; 6 is nearly a box. */
export function getSuperellipsoidDistance(
  [x, y, z]: Vector3,
  radii: Vector3,
  exponent: number,
): number {
  const sum =
    Math.abs(x / radii[0]) ** exponent +
    Math.abs(y / radii[1]) ** exponent +
    Math.abs(z / radii[2]) ** exponent;
  return (sum ** (1 / exponent) - 1) * Math.min(...radii);
}

/** Meshes a signed distance function inside the box of half-size `radii` + `margin` around the origin. */
export function buildCenteredMesh(
  radii: Vector3,
  margin: number,
  cellSize: number,
  getSignedDistance: (point: Vector3) => number,
): Mesh {
  const maximum = addVectors(radii, [margin, margin, margin]);
  return buildImplicitMesh(scaleVector(maximum, -1), maximum, cellSize, getSignedDistance);
}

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

/** Point of the unit superellipse at `angle`. `exponent` 2 is a circle; 6 is nearly a square. */
export function getSuperellipsePoint(angle: number, exponent: number): Vector2 {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const radius = (Math.abs(cosine) ** exponent + Math.abs(sine) ** exponent) ** (-1 / exponent);
  return [radius * cosine, radius * sine];
}

/** Turns a shape so that its long axis lies along Y, across the direction of a row. */
export function alignWithY(shape: ShapeGenerator): ShapeGenerator {
  return (random, variantIndex) =>
    shape(random, variantIndex).mapPositions(([x, y, z]) => [y, -x, z]);
}
