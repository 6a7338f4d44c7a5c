// Thin food that can be folded or rolled.
import { mixColors, sampleRamp } from '../../color';
import { evaluateGaussian, smoothStep } from '../../math';
import type { Surface } from '../../mesh';
import { sampleFractal, sampleSpecks } from '../../noise';
import type { Vector3 } from '../../vector';
import { samplePores } from './crumb';

const TORTILLA_COLORS = ['#f2dcac', '#e8c888', '#d0a060', '#a46830', '#643818'];
const OMELETTE_COLORS = ['#f6f0dc', '#f0e2b4', '#e4c078', '#c89044', '#a06428'];
const HAM_COLORS = ['#ecc0b0', '#e0a090', '#cc8070'];

export function sampleTortilla(point: Vector3, seed: number): Surface {
  const blister = sampleFractal(point, 0.7, seed, 3, 0.5);
  const grain = sampleFractal(point, 4, seed + 1, 2, 0.8);
  const patch = sampleFractal(point, 0.2, seed + 2, 1);
  const spot = smoothStep(0.15, 1.15, blister + 0.2 * patch + 0.1 * grain);
  const color = sampleRamp(TORTILLA_COLORS, 0.17 + 0.08 * patch + 0.05 * grain + 0.68 * spot);
  return {
    color: mixColors(color, '#a87844', 0.5 * sampleSpecks(point, 7, 0.2, seed)),
    roughness: 0.7,
    specular: 0.1,
    height: 0.04 * blister + 0.005 * grain,
  };
}

/** Wrinkles that touched the pan are brown; the hollows between them stay pale. */
export function sampleOmelette(point: Vector3, seed: number): Surface {
  const ridge =
    1 - Math.abs(sampleFractal([point[0] * 0.7, point[1], point[2]], 0.65, seed, 3, 0.6));
  const patch = smoothStep(-0.8, 0.6, sampleFractal(point, 0.18, seed + 1, 2));
  const ridgeBrowning = smoothStep(0.3, 1, ridge) * patch;
  const curd = sampleFractal(point, 0.7, seed + 2, 4, 0.5);
  const pore = samplePores(point, 1.8, seed);
  return {
    color: sampleRamp(
      OMELETTE_COLORS,
      0.16 + 0.2 * patch + 0.46 * ridgeBrowning * (1 - pore) + 0.1 * curd,
    ),
    roughness: 0.3 + 0.12 * ridgeBrowning,
    specular: 0.36,
    height: 0.035 * ridgeBrowning + 0.06 * curd - 0.04 * pore,
  };
}

export function sampleHam(point: Vector3, seed: number): Surface {
  const muscle = sampleFractal(point, 0.3, seed, 3);
  const fibre = sampleFractal([point[0], point[1], point[2] * 0.5], 3.5, seed, 3, 0.8);
  const fat = evaluateGaussian(sampleFractal(point, 0.22, seed + 3, 3), 0.06);
  return {
    color: mixColors(
      sampleRamp(HAM_COLORS, 0.5 + 0.3 * muscle + 0.17 * fibre),
      '#f0d8c8',
      0.7 * fat,
    ),
    roughness: 0.33,
    specular: 0.4,
    height: 0.01 * fibre + 0.03 * muscle,
  };
}
