import {
  type Vector3,
  clampValue,
  evaluateGaussian,
  sampleFractal,
  sampleRamp,
  smoothMaximum,
} from '../math';
import { buildImplicitMesh } from '../mesh';
import { applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

/** Irregular die with browned edges: tofu, diced vegetables, feta (`browning` 0). */
export function defineCube({
  size,
  colors,
  browning,
  seasoning = 0,
}: {
  size: number;
  colors: string[];
  browning: number;
  seasoning?: number;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99),
      halfSize = [0, 1, 2].map(() => (size / 2) * random.sampleUniform(0.78, 1.15)),
      shear = random.sampleSigned(0.2),
      extent = size * 0.8;
    const getFaceDistances = ([x, y, z]: Vector3) => [
      Math.abs(x + shear * y) - halfSize[0],
      Math.abs(y) - halfSize[1] * (1 + (shear * z) / size),
      Math.abs(z) - halfSize[2],
    ];
    return buildImplicitMesh(
      [-extent, -extent, -extent],
      [extent, extent, extent],
      size / 50,
      point => {
        const [a, b, c] = getFaceDistances(point);
        return (
          smoothMaximum(smoothMaximum(a, b, size * 0.12), c, size * 0.12) +
          size * 0.05 * sampleFractal(point, 0.7 / size, seed, 3)
        );
      },
    ).applyShader(point => {
      const edge = evaluateGaussian(getFaceDistances(point).sort((a, b) => b - a)[1], size * 0.14),
        detail = sampleFractal(point, 5, seed, 3, 0.7);
      const tone =
        0.15 +
        0.07 * detail +
        browning *
          (0.15 +
            0.2 * sampleFractal(point, 0.6, seed + 1) +
            edge * (0.22 + 0.3 * sampleFractal(point, 0.9, seed + 2)));
      return applySeasoning(
        {
          color: sampleRamp(colors, tone),
          roughness: 0.27,
          subsurface: clampValue(1 - tone),
          height: 0.012 * detail,
        },
        point,
        seasoning,
        seed,
      );
    });
  };
}
