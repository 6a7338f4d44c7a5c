import { sampleRamp } from '../color';
import { evaluateGaussian, smoothStep } from '../math';
import { buildSphericalMesh, buildSweptMesh } from '../mesh';
import { sampleFractal } from '../noise';
import { type Vector3, addVectors, createRotation } from '../vector';
import { applyBrowning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

const BRACT_COUNT = 26;

/** Asparagus spear along X, with overlapping bracts at the tip. */
export function defineSpear({
  length,
  radius,
  colors,
  tipColors,
}: {
  length: number;
  radius: number;
  colors: string[];
  tipColors: string[];
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const curvature = random.sampleSigned(0.05);
    const getCenter = (t: number): Vector3 => [
      (t - 0.5) * length,
      curvature * length * (2 * t - 1) ** 2,
      0,
    ];
    const getRadius = (t: number) => {
      const distanceFromTip = (1 - t) * length;
      return (
        radius *
        (1.08 - 0.35 * t + 0.25 * evaluateGaussian(distanceFromTip - 1.1, 0.6)) *
        smoothStep(-0.25, 0.8, distanceFromTip)
      );
    };
    const mesh = buildSweptMesh(28, Math.round(length * 14), getCenter, getRadius, () => ({
      color: [1, 1, 1],
    })).applyShader(point => {
      const streak = sampleFractal([point[0] * 0.15, point[1], point[2]], 4, seed, 2);
      const char =
        0.7 *
        smoothStep(
          0.3,
          1.2,
          sampleFractal([point[0] * 0.6, point[1], point[2]], 1, seed + 1, 4, 0.7),
        );
      return {
        color: applyBrowning(sampleRamp(colors, 0.55 + point[0] / length + 0.12 * streak), char),
        roughness: 0.24,
        height: 0.014 * streak,
      };
    });
    for (let index = 0; index < BRACT_COUNT; index++) {
      const distanceFromTip =
        index < 20 ? 0.25 + index * 0.1 : 2.4 + ((index - 20) / 6) * (length - 3);
      const t = 1 - distanceFromTip / length;
      const angle = index * 2.4;
      const tone = random.sampleUniform(0, 0.5);
      const bract = buildSphericalMesh(8, 8, ([b, c, a]) => ({
        position: [a * 0.36, b * radius * 0.42 * (1 - 0.55 * a), c * (index < 20 ? 0.1 : 0.04)],
        color: sampleRamp(tipColors, tone + 0.35 * (a + 0.5)),
        roughness: 0.3,
      }));
      mesh.appendMesh(
        bract,
        createRotation(0, 0, angle),
        addVectors(getCenter(t), [0, -Math.sin(angle), Math.cos(angle)], getRadius(t)),
      );
    }
    return mesh;
  };
}
