import { mixColors, sampleRamp } from '../color';
import { buildImplicitMesh } from '../isosurface';
import { clampValue, evaluateGaussian, mixValues, smoothMaximum, smoothStep } from '../math';
import { sampleCells, sampleFractal, sampleNoise } from '../noise';
import { type Vector3, getLength } from '../vector';
import { applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

/** Roasted sector of an ellipsoid, lying on one cut face: potato, sweet potato, squash. */
export function defineWedge({
  length,
  radius,
  fleshColors,
  skinColors,
}: {
  length: number;
  radius: number;
  fleshColors: string[];
  skinColors: string[];
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const halfLength = (length / 2) * random.sampleUniform(0.85, 1.12);
    const actualRadius = radius * random.sampleUniform(0.88, 1.1);
    const halfAngle = random.sampleUniform(0.42, 0.6);
    const tone = random.sampleSigned(0.07);
    const getSkinDistance = (point: Vector3) =>
      ((Math.abs(point[0] / halfLength) ** 2.3 +
        (getLength(point[1], point[2]) / actualRadius) ** 2.3) **
        (1 / 2.3) -
        1) *
        actualRadius +
      0.09 * sampleFractal(point, 0.3, seed, 2);
    const getFaceDistance = ([x, y, z]: Vector3, side: number) =>
      side * z * Math.cos(halfAngle) -
      (y - 0.022 * (halfLength ** 2 - x * x)) * Math.sin(halfAngle) +
      0.04 * sampleNoise(x * 0.5, y * 0.5, seed + side);
    return buildImplicitMesh(
      [-halfLength - 0.3, -0.3, -actualRadius * 0.7],
      [halfLength + 0.3, actualRadius + 0.3, actualRadius * 0.7],
      0.05,
      point =>
        smoothMaximum(
          getSkinDistance(point),
          smoothMaximum(getFaceDistance(point, 1), getFaceDistance(point, -1), 0.2),
          0.14,
        ),
    )
      .applyShader(point => {
        const inset = -getSkinDistance(point);
        const skin = smoothStep(0.07, 0.02, inset);
        const detail = sampleFractal(point, 5, seed + 1, 3, 0.7);
        const patch = sampleFractal(
          [point[0] * 0.6, point[1], point[2]],
          0.75,
          seed + 2 + Math.sign(point[2]),
          3,
        );
        const apex = evaluateGaussian(
          Math.min(getFaceDistance(point, 1), getFaceDistance(point, -1)),
          0.33,
        );
        const edge = Math.max(evaluateGaussian(inset, 0.24), apex * 0.85);
        const blister =
          smoothStep(0.62, 0.15, sampleCells(point, 2.4, seed).distance + 0.1 * detail) *
          smoothStep(-0.2, 0.6, patch);
        const browning =
          0.31 +
          tone +
          0.18 * patch +
          0.065 * detail +
          edge * (0.26 + 0.2 * sampleFractal(point, 0.8, seed + 5)) +
          0.16 * blister +
          0.2 * smoothStep(0.65, 1, Math.abs(point[0]) / halfLength);
        const wrinkle = sampleFractal([point[0] * 0.4, point[1], point[2]], 3.2, seed + 3, 2);
        return applySeasoning(
          {
            color: mixColors(
              sampleRamp(fleshColors, browning),
              sampleRamp(skinColors, 0.5 + 0.2 * patch + 0.15 * detail + 0.12 * wrinkle),
              skin,
            ),
            roughness: 0.25,
            specular: 0.4,
            subsurface: (1 - skin) * clampValue(1.1 - browning),
            height: mixValues(
              0.014 * detail + 0.04 * blister + 0.045 * patch + 0.045 * edge,
              0.028 * wrinkle + 0.02,
              skin,
            ),
          },
          point,
          0.32,
          seed,
        );
      })
      .centerPositions();
  };
}
