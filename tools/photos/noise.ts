import { createNoise3D } from 'simplex-noise';
import { smoothStep } from './math';
import { Random, hashInteger, hashToUnit } from './random';
import type { Vector3 } from './vector';

const noiseRandom = new Random(1);
export const sampleNoise = createNoise3D(() => noiseRandom.sampleUniform());

/** Fractal simplex noise, about -1..1. `frequency` is in cycles per centimetre. */
export function sampleFractal(
  [x, y, z]: Vector3,
  frequency: number,
  seed = 0,
  octaveCount = 3,
  gain = 0.55,
): number {
  let sum = 0,
    amplitude = 1,
    squaredAmplitudeSum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    sum +=
      amplitude *
      sampleNoise(
        x * frequency + seed * 7.31,
        y * frequency + octave * 11.7,
        z * frequency - seed * 3.17,
      );
    squaredAmplitudeSum += amplitude * amplitude;
    amplitude *= gain;
    frequency *= 2.1;
  }
  return sum / Math.sqrt(squaredAmplitudeSum);
}

/** Worley noise: `distance` to the nearest point, `border` = F2 - F1, and a per-cell `value` in 0..1. */
export function sampleCells(
  point: Vector3,
  frequency: number,
  seed = 0,
): { distance: number; border: number; value: number } {
  const x = point[0] * frequency + seed * 5.3,
    y = point[1] * frequency,
    z = point[2] * frequency;
  const cellX = Math.floor(x),
    cellY = Math.floor(y),
    cellZ = Math.floor(z);
  let first = 9,
    second = 9,
    nearestHash = 0;
  for (let i = cellX - 1; i <= cellX + 1; i++)
    for (let j = cellY - 1; j <= cellY + 1; j++)
      for (let k = cellZ - 1; k <= cellZ + 1; k++) {
        const hash =
          hashInteger(
            (Math.imul(i, 73856093) + Math.imul(j, 19349663) + Math.imul(k, 83492791)) | 0,
          ) >>> 2;
        const squared =
          (i + (hash & 1023) / 1024 - x) ** 2 +
          (j + ((hash >> 10) & 1023) / 1024 - y) ** 2 +
          (k + (hash >> 20) / 1024 - z) ** 2;
        if (squared < first) {
          second = first;
          first = squared;
          nearestHash = hash;
        } else if (squared < second) second = squared;
      }
  return {
    distance: Math.sqrt(first),
    border: Math.sqrt(second) - Math.sqrt(first),
    value: hashToUnit(nearestHash),
  };
}

/** Mask (0..1) of irregular specks. `density` is the fraction of Worley cells that contain one. */
export function sampleSpecks(
  point: Vector3,
  frequency: number,
  density: number,
  seed: number,
): number {
  const cell = sampleCells(point, frequency, seed);
  if (cell.value > density) return 0;
  const radius =
    0.18 + (0.27 * cell.value) / density + 0.13 * sampleFractal(point, frequency * 2, seed, 1);
  return smoothStep(radius + 0.06, radius - 0.06, cell.distance);
}
