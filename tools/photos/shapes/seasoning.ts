import { type Vector3, mixColors, sampleFractal, sampleSpecks } from '../math';
import type { Surface } from '../mesh';

/** Adds ground pepper, paprika and dried herb specks; `amount` 1 is a dense rub. */
export function applySeasoning(
  surface: Surface,
  point: Vector3,
  amount: number,
  seed: number,
): Surface {
  if (amount < 0.02) return surface;
  const density = amount * (1 + 0.6 * sampleFractal(point, 0.6, seed, 1));
  const paprika = sampleSpecks(point, 11, 0.45 * density, seed + 1),
    pepper = sampleSpecks(point, 6, 0.16 * density, seed + 2),
    herb = sampleSpecks([point[0] * 0.6, point[1], point[2] * 0.6], 5, 0.1 * density, seed + 3);
  const color = mixColors(
      mixColors(mixColors(surface.color, '#8c3410', paprika * 0.6), '#24150c', pepper),
      '#3b3a12',
      herb,
    ),
    speck = Math.max(pepper, herb);
  return {
    ...surface,
    color,
    height: (surface.height ?? 0) + 0.02 * speck + 0.006 * paprika,
    subsurface: (surface.subsurface ?? 1) * (1 - speck),
  };
}
