// Porous interior of bread, cake and set egg.
import { sampleRamp } from '../../color';
import { smoothStep } from '../../math';
import type { Surface } from '../../mesh';
import { sampleCells, sampleFractal } from '../../noise';
import type { Vector3 } from '../../vector';

export interface Crumb {
  /** From the cell walls to the bottom of a pore. */
  colors: string[];
  /** Large pores per centimetre. */
  poreFrequency: number;
  poreDepth: number;
  /** 0 is dry and 1 is moist. */
  moisture: number;
}

/** Returns 1 at the centre of a pore and 0 on the walls between pores. */
export function samplePores(point: Vector3, frequency: number, seed: number): number {
  const warp = (0.22 / frequency) * sampleFractal(point, frequency * 0.8, seed, 2);
  const warped: Vector3 = [point[0] + warp, (point[1] - warp) * 0.8, point[2] + warp];
  const largeCell = sampleCells(warped, frequency, seed);
  const smallCell = sampleCells(warped, frequency * 2.9, seed + 1);
  const radius = 0.12 + 0.5 * largeCell.value ** 2;
  return Math.max(
    smoothStep(radius, radius * 0.45, largeCell.distance),
    0.42 * smoothStep(0.3 + 0.35 * smallCell.value, 0.18, smallCell.distance),
  );
}

export function sampleCrumb(point: Vector3, crumb: Crumb, seed: number): Required<Surface> {
  const pore = samplePores(point, crumb.poreFrequency, seed);
  const grain = sampleFractal(point, 4.5, seed, 2, 0.8);
  const lump = sampleFractal(point, 1.3, seed + 2, 2);
  return {
    color: sampleRamp(crumb.colors, 0.22 + 0.6 * pore - 0.1 * grain + 0.1 * lump),
    roughness: 0.7 - 0.42 * crumb.moisture,
    specular: (0.08 + 0.35 * crumb.moisture) * (1 - pore),
    subsurface: 1,
    height: crumb.poreDepth * (0.14 * grain + 0.22 * lump - pore),
  };
}
