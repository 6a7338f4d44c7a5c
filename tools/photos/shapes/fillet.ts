import { mixColors, sampleRamp } from '../color';
import { buildImplicitMesh } from '../isosurface';
import { evaluateGaussian, smoothMaximum, smoothStep } from '../math';
import { sampleFractal, sampleNoise } from '../noise';
import { hashToUnit } from '../random';
import { type Vector3, getLength } from '../vector';
import { applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

/** Fish portion with muscle flakes and a seared top: salmon, cod. */
export function defineFillet({
  size: [length, width, height],
  fleshColors,
  crustColors,
  fatColor,
  flakeSpacing,
  seasoning = 0.6,
  cornerRadius = 1.3,
}: {
  size: Vector3;
  fleshColors: string[];
  crustColors: string[];
  fatColor: string;
  flakeSpacing: number;
  seasoning?: number;
  cornerRadius?: number;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const getFlakePhase = (point: Vector3) =>
      (getLength(point[0] - length * 0.1, (point[2] - height * 1.15) * 1.1) +
        0.62 * point[1] +
        0.05 * point[1] ** 2 +
        0.17 * sampleFractal(point, 0.35, seed, 3, 0.45)) /
      flakeSpacing;
    const getTopHeight = (x: number, y: number) =>
      height * (0.55 + 0.45 * evaluateGaussian(x / length - 0.13, 0.46)) - 0.045 * y * y;
    const getSideDistance = ([x, y, z]: Vector3) =>
      smoothMaximum(
        Math.abs(y - 0.012 * x * x) - (width / 2) * (1 + 0.018 * x - (0.07 * z) / height),
        Math.abs(x + 0.16 * y) - length / 2 + 0.25 * z,
        cornerRadius,
      );
    return buildImplicitMesh(
      [-length * 0.57, -width * 0.66, -0.3],
      [length * 0.57, width * 0.72, height + 0.4],
      0.045,
      point =>
        smoothMaximum(
          smoothMaximum(getSideDistance(point), point[2] - getTopHeight(point[0], point[1]), 0.55),
          -point[2],
          0.4,
        ) +
        0.12 * sampleFractal(point, 0.3, seed + 1, 3, 0.45),
    )
      .applyShader((point, normal) => {
        const [x, y, z] = point;
        const phase = getFlakePhase(point);
        const flakeIndex = Math.round(phase);
        const offset = phase - flakeIndex;
        const opening = smoothStep(
          -0.35,
          0.7,
          sampleNoise(flakeIndex * 3.1, y * 0.3, z * 0.3 + seed),
        );
        const line = evaluateGaussian(offset, 0.07 + 0.06 * opening);
        const fibre = sampleFractal([x, y * 0.22, z], 6, seed + Math.floor(phase), 2);
        const detail = sampleFractal(point, 4.5, seed + 2, 3, 0.75);
        const lump = sampleFractal(point, 1.3, seed + 3, 3);
        const top = smoothStep(0.25, 0.85, normal[2] + 0.12 * lump);
        const edge = evaluateGaussian(getSideDistance(point) + 0.3, 0.45) * top;
        const sear =
          top *
            (0.46 +
              0.18 * sampleFractal(point, 0.28, seed + 4, 2) +
              0.1 * lump +
              0.09 * detail +
              0.06 * fibre +
              0.16 * edge -
              0.4 * line * (0.4 + opening) +
              0.1 * evaluateGaussian(offset + 0.24, 0.14)) +
          0.55 * smoothStep(0.5, 0.1, z + 0.15 * lump) +
          (1 - top) *
            (0.3 * smoothStep(-0.4, 0.9, sampleFractal(point, 0.5, seed + 7, 4, 0.7)) +
              0.05 * detail) *
            (1 - line);
        let color = sampleRamp(
          fleshColors,
          0.5 + 0.2 * fibre + 0.25 * lump + 0.45 * (hashToUnit(Math.floor(phase)) - 0.5),
        );
        color = mixColors(
          color,
          fatColor,
          line * 0.65 * (1 - 0.7 * opening) +
            0.7 * (1 - top) * smoothStep(0.65, 1, sampleFractal([x * 0.5, y, z], 1.1, seed + 6)),
        );
        color = mixColors(color, sampleRamp(crustColors, sear), smoothStep(0.02, 0.3, sear));
        return applySeasoning(
          {
            color,
            roughness: 0.2 + 0.06 * lump,
            specular: 0.55,
            subsurface: 1 - 0.8 * smoothStep(0.1, 0.6, sear),
            height:
              -line * (0.02 + 0.22 * opening * opening) +
              0.11 * opening * offset * smoothStep(0.5, 0.2, Math.abs(offset)) * 3 +
              (0.014 + 0.012 * (1 - top)) * fibre +
              (1 - top) * (0.035 * lump + 0.008 * detail) +
              top * (0.013 * detail + 0.025 * lump),
          },
          point,
          seasoning * (0.13 + top),
          seed,
        );
      })
      .centerPositions();
  };
}
