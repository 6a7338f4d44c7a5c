// Signed distance functions and their meshing.
import { buildImplicitMesh } from '../isosurface';
import { clampValue } from '../math';
import type { Mesh } from '../mesh';
import { type Vector3, addVectors, getDistance, getLength, scaleVector } from '../vector';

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
