import { mixColors, sampleRamp } from '../color';
import { evaluateGaussian, smoothStep } from '../math';
import { buildSphericalMesh } from '../mesh';
import { sampleFractal } from '../noise';
import type { ShapeGenerator } from './shapeGenerator';

const FLESH_COLORS = ['#f2c484', '#eca050', '#dc7c34'];

/** Shelled, cooked mussel along X: two plump lobes with a dark, frilled lip between them. */
export function defineMussel(length: number): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const tone = random.sampleUniform(0.25, 0.75);
    return buildSphericalMesh(64, 64, direction => {
      const [b, c, a] = direction;
      const lipOffset = b - 0.5 - 0.07 * Math.sin(a * 13 + seed);
      const upward = smoothStep(-0.2, 0.2, c);
      const gap = evaluateGaussian(lipOffset, 0.13) * upward;
      const width = 1 + 0.25 * a + 0.04 * sampleFractal(direction, 2, seed, 2);
      const flesh = sampleRamp(FLESH_COLORS, tone + 0.25 * sampleFractal(direction, 1.3, seed));
      return {
        position: [
          (a * length) / 2,
          b * width * length * 0.27,
          c * width * length * 0.17 * (1 - 0.6 * gap),
        ],
        color: mixColors(
          flesh,
          '#40261a',
          0.9 * evaluateGaussian(Math.abs(lipOffset) - 0.12, 0.08) * upward,
        ),
        roughness: 0.18,
        specular: 0.6,
      };
    });
  };
}
