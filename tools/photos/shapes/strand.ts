import { mixColors, sampleRamp } from '../color';
import { evaluateGaussian, mixValues, smoothStep } from '../math';
import { buildSweptMesh } from '../mesh';
import { sampleFractal, sampleNoise } from '../noise';
import type { ShapeGenerator } from './shapeGenerator';

/** Solid curved sweep along X: green beans, grated cheese. `browning` is the strength of blistered patches. */
export function defineStrand({
  length,
  radius,
  flattening,
  bend,
  colors,
  irregularity,
  browning = 0,
  hasTip = false,
  roughness = 0.3,
  specular = 0.6,
  resolution,
}: {
  length: number;
  radius: number;
  flattening: number;
  bend: number;
  colors: string[];
  irregularity: number;
  browning?: number;
  hasTip?: boolean;
  roughness?: number;
  specular?: number;
  resolution: [number, number];
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const actualLength = length * random.sampleUniform(0.7, 1.15);
    const thickness = radius * random.sampleUniform(0.82, 1.12);
    const curvature = random.sampleSigned(bend);
    const lift = random.sampleSigned(bend * 0.3);
    const tone = random.sampleUniform(0.25, 0.75);
    const isTapered = hasTip && random.sampleUniform() < 0.6;
    const heading = random.sampleItem([-1, 1]);
    return buildSweptMesh(
      resolution[0],
      resolution[1],
      t => [
        (t - 0.5) * actualLength * heading,
        actualLength * (curvature * (2 * t - 1) ** 2 + bend * 0.15 * sampleNoise(t * 1.6, seed, 0)),
        actualLength * lift * (2 * t - 1) ** 2,
      ],
      (t, angle) =>
        thickness *
        (1 +
          irregularity * sampleNoise(((t * actualLength) / radius) * 0.22, seed, 3) -
          0.07 * evaluateGaussian(Math.sin(angle - 0.6), 0.14)) *
        mixValues(0.72, 1, smoothStep(0, 0.012, t)) *
        (isTapered
          ? mixValues(0.1, 1, smoothStep(0.99, 0.84, t))
          : mixValues(0.72, 1, smoothStep(1, 0.988, t))),
      () => ({ color: [1, 1, 1] }),
    )
      .mapPositions(([x, y, z]) => [x, y, z * flattening])
      .applyShader(point => {
        const wrinkle = sampleFractal([point[0] * 0.22, point[1], point[2]], 5, seed, 2);
        const blister =
          browning *
          smoothStep(
            0.35,
            1.2,
            sampleFractal([point[0] * 0.55, point[1], point[2]], 1.1, seed + 1, 4, 0.65),
          );
        return {
          color: mixColors(
            sampleRamp(colors, tone + 0.18 * sampleFractal(point, 0.5, seed) + 0.06 * wrinkle),
            '#4a340e',
            blister,
          ),
          roughness: roughness + 0.15 * blister,
          specular,
          height:
            radius *
            (wrinkle * (0.032 + 0.05 * blister) + 0.04 * sampleFractal(point, 1.3, seed + 2, 2)),
        };
      });
  };
}
