import { mixColors, sampleRamp } from '../color';
import { TAU, smoothStep } from '../math';
import { buildParametricMesh } from '../mesh';
import { sampleFractal } from '../noise';
import type { ShapeGenerator } from './shapeGenerator';

/** From the middle of the shell to its edge. */
const NACRE_COLORS = ['#d8d8dc', '#b8c0d0', '#68789c', '#242c48', '#101018'];

/** One valve of a mussel, hollow side up, with its pointed end at -X and its rim at z = 0. */
export function defineMusselShell(length: number): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    return buildParametricMesh(140, 70, true, (u, v) => {
      // v runs over the outer face from its centre to the rim, then back over the inner face.
      const isInner = v > 0.5;
      const fraction = Math.sin(v * Math.PI) ** 0.8;
      const along = fraction * Math.cos(u * TAU);
      const across = fraction * Math.sin(u * TAU) * (0.82 + 0.36 * along - 0.1 * along * along);
      const depth = (isInner ? 0.13 : 0.16) * Math.sqrt(1 - fraction ** 2.4);
      const sheen = sampleFractal([along, across, 0], 2, seed, 3);
      const nacre = sampleRamp(NACRE_COLORS, (fraction - 0.45) * 2.1 + 0.12 * sheen);
      return {
        position: [
          (along * length) / 2,
          (across * 0.29 - 0.06 * along * along) * length,
          -depth * length,
        ],
        color: mixColors('#14141c', nacre, smoothStep(0.5, 0.56, v)),
        roughness: 0.14,
        specular: 0.6,
        subsurface: 0,
      };
    });
  };
}
