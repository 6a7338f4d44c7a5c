import { type Color, mixColors, sampleRamp } from '../color';
import { getFraction, smoothStep } from '../math';
import type { Surface } from '../mesh';
import { sampleFractal, sampleSpecks } from '../noise';
import type { Vector3 } from '../vector';

/** Adds ground pepper, paprika and dried herb specks; `amount` 1 is a dense rub. */
export function applySeasoning(
  surface: Surface,
  point: Vector3,
  amount: number,
  seed: number,
): Surface {
  if (amount < 0.02) return surface;
  const density = amount * (1 + 0.6 * sampleFractal(point, 0.6, seed, 1));
  const paprika = sampleSpecks(point, 11, 0.45 * density, seed + 1);
  const pepper = sampleSpecks(point, 6, 0.16 * density, seed + 2);
  const herb = sampleSpecks([point[0] * 0.6, point[1], point[2] * 0.6], 5, 0.1 * density, seed + 3);
  const color = mixColors(
    mixColors(mixColors(surface.color, '#8c3410', paprika * 0.6), '#24150c', pepper),
    '#3b3a12',
    herb,
  );
  const speck = Math.max(pepper, herb);
  return {
    ...surface,
    color,
    height: (surface.height ?? 0) + 0.02 * speck + 0.006 * paprika,
    subsurface: (surface.subsurface ?? 1) * (1 - speck),
  };
}

/** Mask (0..1) of diagonal griddle stripes that lie `spacing` centimetres apart. */
export function sampleGrillMarks(point: Vector3, spacing: number, seed: number): number {
  const phase =
    (point[0] * 0.75 + point[1] * 0.66) / spacing + seed + 0.04 * sampleFractal(point, 1.6, seed);
  return (
    smoothStep(0.2, 0.07, Math.abs(getFraction(phase) - 0.5)) *
    (0.8 + 0.25 * sampleFractal(point, 0.7, seed + 1, 2))
  );
}

const BROWNING_FILTERS = ['#ffffff', '#f6dca8', '#dca45c', '#a8642c', '#5c3018'];

/** Darkens `color` as a pan does: `amount` 0.25 is golden, 0.5 is brown and 1 is charred. */
export function applyBrowning(color: Color, amount: number): Color {
  const filter = sampleRamp(BROWNING_FILTERS, amount);
  return [color[0] * filter[0], color[1] * filter[1], color[2] * filter[2]];
}
