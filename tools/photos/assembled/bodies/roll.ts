// A slice of ham rolled along Z, centred on the origin.
import { TAU, smoothStep } from '../../math';
import { type Mesh, buildParametricMesh } from '../../mesh';
import { sampleFractal, sampleNoise } from '../../noise';
import { sampleHam } from '../surfaces/sheets';

const TURN_COUNT = 2.2;
const THICKNESS = 0.15;
const PITCH = THICKNESS + 0.05;
const EDGE_ROW_COUNT = 6;

/** `radius` is that of the filling. */
export function buildHamRollMesh(radius: number, length: number, seed: number): Mesh {
  const sideRowCount = Math.ceil(length / 0.06);
  const rowCount = sideRowCount + EDGE_ROW_COUNT;
  return buildParametricMesh(
    Math.ceil((TURN_COUNT * TAU * radius) / 0.05),
    rowCount,
    false,
    (u, v) => {
      const turn = u * TURN_COUNT;
      const [cosine, sine] = [Math.cos(turn * TAU + 0.6), Math.sin(turn * TAU + 0.6)];
      // The last rows bend inwards over the edge and give the slice its thickness.
      const bend = Math.max(0, (v * rowCount - sideRowCount) / EDGE_ROW_COUNT) * Math.PI;
      const along = Math.min(1, (v * rowCount) / sideRowCount) - 0.5;
      const z =
        along * (length + 0.3 * sampleNoise(turn * 2, seed, 0) - 0.25 * turn) +
        (Math.sin(bend) * THICKNESS) / 2;
      const wrinkle =
        0.07 * sampleFractal([cosine * radius, sine * radius, z * 0.5], 0.35, seed, 2);
      const gap = 0.1 * smoothStep(0.94, 1, u) * (1 + sampleNoise(z * 0.4, seed, 0));
      const distance =
        radius + PITCH * turn + wrinkle + gap + ((Math.cos(bend) + 1) * THICKNESS) / 2;
      return { position: [distance * cosine, distance * sine, z], color: [0, 0, 0] };
    },
  ).applyShader(point => sampleHam(point, seed));
}
