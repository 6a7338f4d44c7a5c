import { mixColors, sampleRamp } from '../color';
import { TAU, smoothStep } from '../math';
import { sampleFractal, sampleNoise, sampleSpecks } from '../noise';
import { type Vector3, addVectors, normalizeVector } from '../vector';
import { buildParametricMesh } from '../mesh';
import type { ShapeGenerator } from './shapeGenerator';

/** Hollow tube with diagonal ends: penne, spring onion, chilli rings. `isUpright` aligns the axis with Z instead of X. */
export function defineTube({
  length,
  radius,
  wallThickness,
  shear,
  colors,
  cutColor,
  ridgeCount = 0,
  irregularity = 0.06,
  coatingColors,
  isUpright = false,
  resolution = [28, 32],
}: {
  length: number;
  radius: number;
  wallThickness: number;
  shear: number;
  colors: string[];
  cutColor: string;
  ridgeCount?: number;
  irregularity?: number;
  coatingColors?: string[];
  isUpright?: boolean;
  resolution?: [number, number];
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const tone = random.sampleUniform();
    const flattening = random.sampleUniform(1 - 0.24 - irregularity * 1.5, 0.98);
    const curvature = random.sampleSigned(0.035);
    const coatingBias = random.sampleSigned(0.25);
    return buildParametricMesh(resolution[0], resolution[1], true, (u, v) => {
      // The profile runs along the outer wall, over one end, back along the inner wall and over the other end.
      let axial: number;
      let depth: number;
      if (v < 0.55) [axial, depth] = [v / 0.55, 0];
      else if (v < 0.65) [axial, depth] = [1, (v - 0.55) / 0.1];
      else if (v < 0.9) [axial, depth] = [1 - (v - 0.65) / 0.25, 1];
      else [axial, depth] = [0, 1 - (v - 0.9) / 0.1];
      const cutWeight = Math.sin(depth * Math.PI);
      const ridge = ridgeCount ? Math.cos(u * TAU * ridgeCount) * (1 - depth) : 0;
      const cosine = Math.cos(u * TAU);
      const sine = Math.sin(u * TAU);
      const ringRadius =
        (radius - depth * wallThickness) *
        (1 +
          0.024 * ridge +
          irregularity * sampleNoise(cosine * 0.5 + seed, sine * 0.5, axial * length * 0.35));
      const x = (axial - 0.5) * (length + 0.5 * wallThickness * Math.max(0, cutWeight) ** 0.5);
      const point: Vector3 = [
        x + shear * ringRadius * cosine,
        ringRadius * cosine,
        ringRadius * sine * flattening + curvature * x * x,
      ];
      let color = mixColors(
        sampleRamp(colors, tone + 0.1 * sampleNoise(u * 30, seed, 0)),
        cutColor,
        0.7 * cutWeight + 0.3 * depth,
      );
      let position = point;
      let roughness = 0.3;
      if (coatingColors) {
        const amount =
          0.42 +
          coatingBias * 0.4 +
          0.25 * sampleFractal([point[0] * 0.7, point[1], point[2]], 0.75, seed, 4, 0.65) -
          0.035 * ridge +
          0.15 * depth -
          0.15 * cutWeight;
        const pulp = smoothStep(0.5, 0.85, amount + 0.25 * sampleSpecks(point, 4, 0.5, seed));
        color = mixColors(
          color,
          sampleRamp(coatingColors, amount + 0.25 * pulp),
          smoothStep(0, 0.35, amount),
        );
        color = mixColors(
          color,
          '#2e2a10',
          0.9 * sampleSpecks([point[0] * 0.6, point[1], point[2]], 5.5, 0.04, seed + 4),
        );
        position = addVectors(
          point,
          normalizeVector([0, cosine, sine]),
          (1 - 2 * depth) *
            pulp *
            (0.055 - 0.014 * ridge + 0.026 * sampleFractal(point, 5, seed, 2)),
        );
        roughness = 0.21 - 0.05 * pulp;
      }
      return {
        position: isUpright ? [position[1] * Math.hypot(1, shear), position[2], x] : position,
        color,
        roughness,
        specular: 0.6,
      };
    });
  };
}
