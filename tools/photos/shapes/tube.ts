import { mixColors, sampleRamp } from '../color';
import { TAU } from '../math';
import { buildParametricMesh } from '../mesh';
import { sampleNoise } from '../noise';
import type { Vector3 } from '../vector';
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
  isUpright?: boolean;
  resolution?: [number, number];
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const tone = random.sampleUniform();
    const flattening = random.sampleUniform(1 - 0.24 - irregularity * 1.5, 0.98);
    const curvature = random.sampleSigned(0.035);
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
      const color = mixColors(
        sampleRamp(colors, tone + 0.1 * sampleNoise(u * 30, seed, 0)),
        cutColor,
        0.7 * cutWeight + 0.3 * depth,
      );
      return {
        position: isUpright ? [point[1] * Math.hypot(1, shear), point[2], x] : point,
        color,
        roughness: 0.3,
        specular: 0.6,
      };
    });
  };
}
