// Continuous surfaces over a region, and the filler mound that supports a heap from inside.
import type { Color } from '../color';
import { TAU, clampValue } from '../math';
import { sampleFractal } from '../noise';
import { scaleVector } from '../vector';
import { Mesh, type Vertex, buildParametricMesh } from '../mesh';
import type { PlatingContext } from '../plating';
import { type Region, getOutlineDistance } from './region';

/**
 * A polar mesh with vertices about `spacing` apart. `inwardFraction` runs from 0 on the outline to 1
 * at the centre. `rounding` is the angle in radians over which corners of the outline are smoothed.
 */
export function buildRegionMesh(
  region: Region,
  spacing: number,
  getVertex: (x: number, y: number, inwardFraction: number) => Vertex,
  rounding = 0,
): Mesh {
  const radius = Math.max(...region.radii);
  const columnCount = Math.ceil((TAU * radius * 0.7) / spacing);
  const distances = Array.from({ length: columnCount }, (_, column) => {
    const offsets = rounding > 0 ? [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1] : [0];
    const sum = offsets.reduce(
      (total, offset) =>
        total + getOutlineDistance(region, (column / columnCount) * TAU + offset * rounding),
      0,
    );
    return sum / offsets.length;
  });
  return buildParametricMesh(columnCount, Math.ceil(radius / spacing), true, (u, v) => {
    const distance = distances[Math.round(u * columnCount)] * (1 - v);
    return getVertex(
      region.center[0] + distance * Math.cos(u * TAU),
      region.center[1] + distance * Math.sin(u * TAU),
      v,
    );
  });
}

/** Height of a unit dome. */
export const getDomeHeight = (inwardFraction: number): number =>
  1 - (1 - clampValue(inwardFraction)) ** 2.2;

/** The filler has the colour of the food on it, so that it looks like more food through any gap. */
export function addFiller(
  { scene }: PlatingContext,
  region: Region,
  height: number,
  color: Color,
): void {
  const support = scene.heightField.createCopy(0.6);
  const mesh = buildRegionMesh(
    region,
    0.12,
    (x, y, inwardFraction) => {
      const lumps = sampleFractal([x, y, 0], 0.4, 2, 2);
      const grit = sampleFractal([x, y, 0], 2, 5, 1);
      const elevation =
        (height * (1 + 0.14 * lumps) + 0.1 + 0.08 * grit) * getDomeHeight(inwardFraction);
      return {
        position: [x, y, support.getHeight(x, y) + elevation - 0.04],
        color: scaleVector(color, 0.8 + 0.2 * grit),
        roughness: 0.4,
        specular: 0.2,
      };
    },
    0.3,
  );
  scene.addInstance({ mesh, material: 'crumb' });
}
