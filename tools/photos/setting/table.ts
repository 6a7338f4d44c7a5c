// The table top and the cloth under the vessel.
import { mixColors, sampleRamp } from '../color';
import { DEGREE, evaluateGaussian, smoothStep } from '../math';
import { type Mesh, buildParametricMesh } from '../mesh';
import { sampleFractal, sampleNoise } from '../noise';
import { hashToUnit } from '../random';
import type { Scene } from '../scene';
import { type Vector3, createRotation, getLength, scaleVector } from '../vector';
import type { TableSetting, TableSurface } from './palette';

const CLOTH_LENGTH = 34;
const CLOTH_WIDTH = 14;
const tableCache = new Map<TableSurface, Mesh>();

/** Position, from 0 to 1, on the surface's colour ramp. */
function getTone(pattern: TableSurface['pattern'], x: number, y: number): number {
  const warp = sampleFractal([x, y, 0], 0.12, 3, 2);
  if (pattern === 'wood') {
    const plank = Math.floor(y / 11);
    const point: Vector3 = [x * 0.05, y + warp * 0.35, plank * 5];
    const joint = evaluateGaussian(y - Math.round(y / 11) * 11, 0.12);
    return (
      0.55 + 0.26 * sampleFractal(point, 0.5, 1, 4, 0.95) + 0.2 * (hashToUnit(plank) - 0.5) - joint
    );
  }
  const tone = 0.55 + 0.2 * sampleFractal([x + warp * 2, y, warp], 0.13, 1, 6, 0.9);
  if (pattern === 'plaster') return tone;
  const vein = evaluateGaussian(
    sampleFractal([x * 0.6 + y * 0.5, y - x * 0.4, 3], 0.07, 5, 4, 0.55),
    0.07,
  );
  return tone - 0.45 * vein * smoothStep(-0.6, 0.7, warp);
}

function buildTableMesh({ pattern, colors }: TableSurface): Mesh {
  // Vertex spacing grows with the distance from the vessel.
  const mapCoordinate = (t: number) => (t - 0.5) * 36 + (2 * t - 1) ** 25 * 300;
  return buildParametricMesh(
    pattern === 'wood' ? 130 : 270,
    pattern === 'wood' ? 560 : 270,
    false,
    (u, v) => {
      const x = mapCoordinate(u);
      const y = mapCoordinate(v);
      return {
        position: [x, y, 0],
        color: sampleRamp(colors, getTone(pattern, x, y)),
        roughness: 0.6,
        specular: 0.2,
      };
    },
  );
}

function buildClothMesh(
  { color, stripeColor, angle }: TableSetting['cloth'],
  vesselRadius: number,
): Mesh {
  const cosine = Math.cos(angle * DEGREE);
  const sine = Math.sin(angle * DEGREE);
  const columnCount = 520;
  const rowCount = 220;
  return buildParametricMesh(columnCount, rowCount, false, (u, v) => {
    const along = (u - 0.5) * CLOTH_LENGTH;
    const across = (v - 0.5) * CLOTH_WIDTH;
    const outward =
      vesselRadius + 2.5 + across + 0.7 * sampleNoise(along * 0.07, across * 0.1, angle);
    const x = outward * cosine + along * sine;
    const y = outward * sine - along * cosine;
    const edgeDistance = Math.min(
      CLOTH_WIDTH / 2 - Math.abs(across),
      CLOTH_LENGTH / 2 - Math.abs(along),
    );
    const fold = evaluateGaussian(
      sampleNoise(along * 0.04, across * 0.2 + along * 0.03, angle + 9),
      0.42,
    );
    const wrinkle = 0.07 * sampleFractal([along * 0.4, across, 0], 0.6, 2, 2);
    const foldHeight =
      (0.9 * fold + wrinkle + 0.15) *
      smoothStep(vesselRadius * 0.95, vesselRadius * 1.35, getLength(x, y));
    const column = Math.round(u * columnCount) >> 1;
    const row = Math.round(v * rowCount) >> 1;
    const isWarp = (column + row) % 2 === 0;
    const thread = isWarp
      ? sampleNoise(column * 3.3, across * 0.5, 0)
      : sampleNoise(along * 0.5, row * 3.3, 5);
    const hem = 0.07 * smoothStep(0.85, 0.7, edgeDistance);
    const height =
      (0.1 + foldHeight + hem) * smoothStep(-0.08, 0.15, edgeDistance) +
      (isWarp ? 0.012 : -0.012) +
      0.012 * thread;
    const isStripe = row % 14 < 2 || row % 14 === 3;
    const threadColor = mixColors(color, stripeColor ?? color, isStripe ? (isWarp ? 0.65 : 1) : 0);
    return {
      position: [x, y, height],
      color: scaleVector(
        threadColor,
        1 + 0.2 * thread + 0.1 * (hashToUnit(column * 991 + row) - 0.5),
      ),
      roughness: 0.9,
      specular: 0.05,
    };
  });
}

export function addTable(scene: Scene, { surface, cloth }: TableSetting): void {
  const mesh = tableCache.get(surface) ?? buildTableMesh(surface);
  tableCache.set(surface, mesh);
  scene.addInstance(
    { mesh, material: 'matte', matrix: createRotation((cloth.angle + 20) * DEGREE, 0, 0) },
    false,
  );
  scene.addInstance({ mesh: buildClothMesh(cloth, scene.vesselRadius), material: 'matte' }, false);
}
