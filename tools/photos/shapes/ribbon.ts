import { mixColors, sampleRamp } from '../color';
import { TAU, clampValue, evaluateGaussian, getFraction, smoothStep } from '../math';
import { buildParametricMesh } from '../mesh';
import { sampleFractal, sampleNoise } from '../noise';
import type { Vector3 } from '../vector';
import { bendPoint } from './deformation';
import type { ShapeGenerator } from './shapeGenerator';

export interface RibbonOptions {
  length: number;
  width: number;
  /** Height of the folds. */
  foldHeight: number;
  foldCount: number;
  colors: string[];
  /** Lines of fat: `angle` 0 runs along the ribbon; `width` is a fraction of `spacing`. */
  stripes?: { color: string; spacing: number; angle: number; width: number };
  edgeColor?: string;
  roughness?: number;
}

/** Thin slice that is gathered into folds: smoked salmon, ham, bacon, shavings. */
export function defineRibbon({
  length,
  width,
  foldHeight,
  foldCount,
  colors,
  stripes,
  edgeColor,
  roughness = 0.24,
}: RibbonOptions): ShapeGenerator {
  const flatLength = length + 1.6 * foldHeight * foldCount;
  const getSegmentCount = (extent: number) => Math.round(clampValue(extent * 20, 10, 200));
  return random => {
    const seed = random.sampleUniform(0, 99);
    const bendRadius = length * random.sampleUniform(0.7, 1.6);
    const mesh = buildParametricMesh(
      getSegmentCount(flatLength),
      getSegmentCount(width),
      false,
      (u, v) => {
        const across = 2 * v - 1;
        const halfWidth =
          (width / 2) *
          (1 - 0.55 * (2 * u - 1) ** 4) *
          (1 + 0.12 * sampleFractal([u * 3, across, 0], 1, seed, 3));
        const flatPoint: Vector3 = [u * flatLength, across * halfWidth, 0];
        const phase = (u * foldCount + 0.22 * sampleNoise(u * 2, across * 0.6, seed)) * TAU;
        const amplitude = foldHeight * (0.85 + 0.3 * sampleNoise(u * 2.5, across * 0.7, seed + 9));
        const x =
          (u - 0.5) * length +
          0.3 * amplitude * Math.sin(2 * phase) +
          0.25 * amplitude * (1 - Math.cos(phase));
        const z = (amplitude / 2) * (1 - Math.cos(phase)) * (1 - 0.4 * across * across);
        const mottle = sampleFractal(flatPoint, 1, seed, 4, 0.7);
        let color = sampleRamp(colors, 0.5 + 0.25 * mottle);
        if (stripes) {
          const offset =
            flatPoint[0] * Math.sin(stripes.angle) +
            flatPoint[1] * Math.cos(stripes.angle) +
            0.25 * sampleFractal(flatPoint, 0.4, seed, 2);
          color = mixColors(
            color,
            stripes.color,
            0.8 * evaluateGaussian(getFraction(offset / stripes.spacing) - 0.5, stripes.width),
          );
        }
        if (edgeColor) color = mixColors(color, edgeColor, smoothStep(0.86, 1, Math.abs(across)));
        return {
          position: bendPoint([x, flatPoint[1], z + 0.015 * mottle], bendRadius),
          color,
          roughness,
          specular: 0.5,
        };
      },
    );
    return mesh.centerPositions();
  };
}
