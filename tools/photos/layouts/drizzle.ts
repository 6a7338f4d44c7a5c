// A thin stream of honey, oil or sauce poured in a zigzag.
import { type Color, parseColor } from '../color';
import type { Drizzle } from '../dish';
import { HeightField } from '../heightField';
import { mixValues, smoothMaximum, smoothStep } from '../math';
import { Mesh, type Surface } from '../mesh';
import { sampleFractal } from '../noise';
import type { PlatingContext } from '../plating';
import type { Random } from '../random';
import { type Vector2, getLength } from '../vector';
import { type Region, getMinorRadius, getRegionPoint } from './region';

const { SIZE, CELL_SIZE } = HeightField;
const WIDTH = 0.29;
const THICKNESS = 0.16;

function traceZigzag(region: Region, random: Random): Vector2[] {
  const turnCount = Math.max(3, Math.round(Math.max(...region.radii) * 0.85));
  const seed = random.sampleUniform(0, 50);
  const slant = random.sampleItem([-0.3, 0.3]);
  const pointCount = 3000;
  return Array.from({ length: pointCount }, (_, index) => {
    const t = (2 * index) / pointCount - 1;
    const amplitude =
      Math.sqrt(1 - 0.8 * t * t) * (0.68 + 0.2 * sampleFractal([t, seed, 0], 2, 0, 1));
    const across = amplitude * Math.sin((t * turnCount * Math.PI) / 2 + seed);
    const along = 0.72 * t + slant * across + 0.04 * sampleFractal([t, seed, 3], 5, 0, 1);
    return getRegionPoint(region, along * region.radii[0], across * region.radii[1]);
  });
}

/** Relative thickness of the stream over each cell of the height field. */
function computeCoverage(support: HeightField, path: Vector2[], width: number): Float32Array {
  const coverage = new HeightField();
  const surroundings = support.createCopy(1);
  for (const [x, y] of path) {
    const pooling =
      0.2 * smoothStep(0, 0.25, surroundings.getHeight(x, y) - support.getHeight(x, y));
    const halfWidth = (width / 2) * Math.exp(0.5 * sampleFractal([x, y, 0], 0.26, 3, 1) + pooling);
    const u = HeightField.convertToCell(x);
    const v = HeightField.convertToCell(y);
    const cellRadius = Math.ceil(halfWidth / CELL_SIZE);
    for (let row = Math.round(v) - cellRadius; row <= v + cellRadius; row++)
      for (let column = Math.round(u) - cellRadius; column <= u + cellRadius; column++) {
        const distance = (getLength(column - u, row - v) * CELL_SIZE) / halfWidth;
        const cell = column + row * SIZE;
        coverage.heights[cell] = Math.max(
          coverage.heights[cell],
          ((1 - distance ** 2) * halfWidth * 2) / width,
        );
      }
  }
  return coverage.createCopy(0.15).heights;
}

/** The colour of a clear drizzle is the transmittance of a layer 1 mm thick. */
function getSurface({ color, isOpaque }: Drizzle, coverage: number, depth: number): Surface {
  if (isOpaque) return { color: parseColor(color), roughness: 0.2, specular: 0.5 };
  const exponent = depth * 2.2 + 0.26 * smoothStep(0.1, 0.22, coverage);
  return {
    color: parseColor(color).map(channel => Math.max(channel, 0.02) ** exponent) as Color,
    roughness: 0.08,
    specular: 0.75 * smoothStep(0.1, 0.25, coverage),
  };
}

export function addDrizzle(
  { scene, random }: PlatingContext,
  drizzle: Drizzle,
  region: Region,
): void {
  const width = WIDTH * (getMinorRadius(region) < 3 ? 0.8 : 1);
  const coverage = computeCoverage(scene.heightField, traceZigzag(region, random), width);
  const { heights } = scene.heightField;
  const smoothHeights = scene.heightField.createCopy(0.3).heights;
  const mesh = new Mesh();
  const vertexIndices = new Map<number, number>();
  const addVertex = (cell: number) => {
    const depth = THICKNESS * Math.max(0, coverage[cell] - 0.14) ** 0.6;
    const draped = mixValues(
      heights[cell],
      smoothHeights[cell],
      smoothStep(0, 0.3, coverage[cell]),
    );
    // An opaque stream has no transparent fringe, so its edge sinks below the surface instead.
    const fringe = drizzle.isOpaque ? 0.12 * smoothStep(0.26, 0.1, coverage[cell]) : 0;
    const z = smoothMaximum(draped + depth, heights[cell] + depth * 0.3, 0.03) + 0.002 - fringe;
    vertexIndices.set(cell, mesh.vertexCount);
    mesh.positions.push(
      HeightField.convertToCoordinate(cell % SIZE),
      HeightField.convertToCoordinate(Math.floor(cell / SIZE)),
      z,
    );
    mesh.addSurface(getSurface(drizzle, coverage[cell], depth));
    return mesh.vertexCount - 1;
  };
  for (let cell = 0; cell < SIZE * (SIZE - 1) - 1; cell++) {
    if (coverage[cell] < (drizzle.isOpaque ? 0.1 : 0.02)) continue;
    const corners = [cell, cell + 1, cell + SIZE + 1, cell + SIZE];
    const cornerHeights = corners.map(corner => heights[corner]);
    // The stream is cut at a height discontinuity, which would stretch it vertically.
    if (Math.max(...cornerHeights) - Math.min(...cornerHeights) > 0.55) continue;
    mesh.quads.push(...corners.map(corner => vertexIndices.get(corner) ?? addVertex(corner)));
  }
  scene.addInstance(
    { mesh, material: drizzle.isOpaque ? 'sauce' : 'syrup' },
    drizzle.isOpaque ?? false,
  );
}
