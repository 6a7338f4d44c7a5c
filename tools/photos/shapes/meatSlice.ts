import { mixColors, parseColor, sampleRamp } from '../color';
import { buildImplicitMesh } from '../isosurface';
import {
  clampValue,
  evaluateGaussian,
  getFraction,
  mixValues,
  smoothMaximum,
  smoothStep,
} from '../math';
import { sampleFractal } from '../noise';
import { type Random, hashToUnit } from '../random';
import type { Vector3 } from '../vector';
import { applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

/** Slice number `variantIndex` of one grilled cut, so that grill marks continue across slices: chicken, steak, pork. */
export function defineMeatSlice({
  size: [length, width, height],
  sliceCount,
  crustColors,
  interiorColors,
  grillMarkStrength,
}: {
  size: Vector3;
  sliceCount: number;
  crustColors: string[];
  interiorColors: string[];
  grillMarkStrength: number;
}): ShapeGenerator {
  const getBodyDistance = (point: Vector3) => {
    const [x, y, z] = point;
    const t = (2 * x) / length;
    const taper = 1 + 0.2 * clampValue(t, -1, 1);
    const normalized =
      (Math.abs(t) ** 2.4 +
        Math.abs((y - 0.5 * t * t) / ((width / 2) * taper)) ** 2.4 +
        Math.abs(z / (height * (z > 0 ? 0.62 : 0.38) * (0.5 + 0.5 * taper))) ** 2.4) **
      (1 / 2.4);
    return (normalized - 1) * height * 0.62 + 0.12 * sampleFractal(point, 0.36, 5, 2, 0.5);
  };
  const getCutOffset = (index: number) =>
    (index / sliceCount - 0.5) * length * 0.9 +
    (index <= 0 ? -1.5 : index >= sliceCount ? 1.5 : 0.4 * (hashToUnit(index) - 0.5));
  const getCutDistance = (point: Vector3, index: number) =>
    point[0] -
    0.42 * point[2] -
    getCutOffset(index) +
    (hashToUnit(index + 50) - 0.5) * 0.1 * point[1] +
    0.045 * sampleFractal(point, 0.7, index, 1);
  return (_random: Random, index: number) =>
    buildImplicitMesh(
      [getCutOffset(index) - 1.2, -width * 0.65, -height * 0.55],
      [getCutOffset(index + 1) + 1.4, width * 0.7, height * 0.8],
      0.047,
      point => {
        const slab = Math.max(-getCutDistance(point, index), getCutDistance(point, index + 1));
        if (slab > 0.15) return slab;
        const body = getBodyDistance(point);
        if (body > 0.15) return body;
        const shrinkage = 0.05 * smoothStep(-0.35, 0, body);
        const raggedness = shrinkage && shrinkage * (1 + sampleFractal(point, 2, 3, 2));
        return smoothMaximum(body, slab + raggedness, 0.12);
      },
    )
      .applyShader((point, normal) => {
        // The rear cut face and the underside are hidden in a row, so they skip the detail.
        if (normal[0] > 0.8 && normal[2] < -0.25) return { color: parseColor(interiorColors[1]) };
        if (normal[2] < -0.8) return { color: parseColor(crustColors[2]) };
        const [x, y, z] = point;
        const inset = -getBodyDistance(point);
        const detail = sampleFractal(point, 5, 1, 3, 0.7);
        const crustWeight = smoothStep(0.12, 0.02, inset + 0.04 * sampleFractal(point, 2.2, 9, 3));
        const warp = 0.16 * sampleFractal(point, 0.8, 2, 2);
        const fibrePoint: Vector3 = [x * 0.3, y + 0.75 * z + warp, (z - 0.75 * y) * 0.24];
        const fibre = sampleFractal(fibrePoint, 3.6, index, 4, 0.85);
        const crack =
          evaluateGaussian(sampleFractal(fibrePoint, 1.1, index + 3, 2), 0.07) *
          smoothStep(-0.1, 0.6, sampleFractal(point, 0.7, 8, 1));
        let interior = sampleRamp(
          interiorColors,
          0.38 - 0.24 * fibre + 0.22 * sampleFractal(point, 0.6, 3) + 0.4 * crack,
        );
        interior = mixColors(
          interior,
          crustColors[1],
          0.6 *
            smoothStep(
              0.36,
              0.02,
              inset + 0.08 * fibre + 0.12 * sampleFractal(point, 0.9, index, 2),
            ) +
            0.35 * smoothStep(0.4, 1, sampleFractal(fibrePoint, 0.9, 12)),
        );
        const stripe = Math.abs(
          getFraction((x * 0.62 + y * 0.78) / 1.9 + 0.035 * sampleFractal(point, 1.2, 4)) - 0.5,
        );
        const upward = smoothStep(0.1, 0.75, (z / height) * 1.2 + normal[2] * 0.3);
        const mark =
          grillMarkStrength *
          smoothStep(0.2, 0.06, stripe + 0.04 * detail) *
          upward *
          (0.8 + 0.3 * sampleFractal(point, 0.6, 6));
        const lump = sampleFractal([x * 0.6, y, z], 1.7, 7, 3);
        const browning =
          0.24 +
          0.2 * upward +
          0.14 * sampleFractal(point, 0.45, 11) +
          0.12 * lump +
          0.09 * detail +
          0.42 * mark +
          0.08 * evaluateGaussian(stripe, 0.3);
        return applySeasoning(
          {
            color: mixColors(interior, sampleRamp(crustColors, browning), crustWeight),
            roughness: mixValues(0.24, 0.17 + 0.15 * mark, crustWeight),
            specular: mixValues(0.35, 0.5 - 0.3 * mark, crustWeight),
            subsurface: mixValues(0.9, 0.3, crustWeight),
            height: mixValues(
              0.012 * fibre - 0.06 * crack + 0.006 * detail + 0.02 * lump,
              0.045 * lump + 0.012 * detail + 0.012 * fibre - 0.05 * mark,
              crustWeight,
            ),
          },
          point,
          mixValues(0.04, 1, crustWeight),
          1,
        );
      })
      .centerPositions();
}
