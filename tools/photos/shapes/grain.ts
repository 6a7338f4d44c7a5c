import { mixColors, sampleRamp } from '../color';
import { evaluateGaussian } from '../math';
import { buildSphericalMesh } from '../mesh';
import { sampleFractal, sampleNoise } from '../noise';
import type { Vector3 } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** Deformed ellipsoid along X: rice, seeds, oats, spice flakes. */
export function defineGrain({
  size,
  colors,
  taper = 0,
  bend = 0,
  irregularity = 0.06,
  roughness = 0.35,
  specular = 0.5,
  grooveColor,
  segmentCount = 10,
}: {
  size: Vector3;
  colors: string[];
  taper?: number;
  bend?: number;
  irregularity?: number;
  roughness?: number;
  specular?: number;
  grooveColor?: string;
  segmentCount?: number;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const length = size[0] * random.sampleUniform(0.82, 1.12);
    const curvature = random.sampleSigned(bend);
    const tone = random.sampleUniform();
    return buildSphericalMesh(segmentCount, segmentCount + 2, direction => {
      const [b, c, a] = direction;
      const profile =
        (1 - a * a + 1e-6) ** -0.2 *
        (1 - taper * a) *
        (1 + irregularity * sampleFractal(direction, 1.1, seed, segmentCount > 12 ? 3 : 2));
      const y = (b * profile * size[1]) / 2;
      const groove = grooveColor ? evaluateGaussian(y / size[1], 0.08) : 0;
      const position: Vector3 = [
        ((a * length) / 2) * (1 + irregularity * sampleFractal(direction, 1, seed + 1, 1)),
        y + curvature * a * a * length,
        ((c * profile * size[2]) / 2) * (1 - 0.5 * groove) +
          irregularity * 0.4 * size[1] * sampleNoise(a * 0.9, b * 0.7, seed),
      ];
      const color = sampleRamp(
        colors,
        tone * 0.8 +
          0.1 +
          0.24 * sampleFractal(direction, 1.6, seed + 2, segmentCount > 12 ? 4 : 2, 0.8),
      );
      return {
        position,
        color: grooveColor ? mixColors(color, grooveColor, groove * 0.75) : color,
        roughness,
        specular,
      };
    });
  };
}
