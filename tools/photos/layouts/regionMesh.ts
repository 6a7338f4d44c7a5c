// Continuous surfaces over a region.
import { TAU, clampValue } from '../math';
import { type Mesh, type Vertex, buildParametricMesh } from '../mesh';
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
