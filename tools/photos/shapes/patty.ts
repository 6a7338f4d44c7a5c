import { mixColors, sampleRamp } from '../color';
import { smoothStep } from '../math';
import { sampleCells, sampleFractal } from '../noise';
import { type Vector3, getLength, scaleVector } from '../vector';
import { warpPoint } from './deformation';
import { applySeasoning, sampleGrillMarks } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';
import { buildCenteredMesh } from './signedDistance';

export interface PattyOptions {
  size: Vector3;
  /** From pale to charred. */
  colors: string[];
  /** Colours of visible pieces in the mixture, such as herbs or sweetcorn. */
  fleckColors?: string[];
  /** 2 is a ball; 4 has a flat top and bottom. */
  flatness?: number;
  grillMarkStrength?: number;
}

/** Browned body of a minced mixture: meatballs, kofte. */
export function definePatty({
  size,
  colors,
  fleckColors = [],
  flatness = 2,
  grillMarkStrength = 0,
}: PattyOptions): ShapeGenerator {
  const radii = scaleVector(size, 0.5);
  return random => {
    const seed = random.sampleUniform(0, 99);
    const mesh = buildCenteredMesh(radii, 0.45, size[0] > 5 ? 0.052 : 0.045, point => {
      const radial = getLength(point[0] / radii[0], point[1] / radii[1]);
      const normalized =
        (radial ** flatness + Math.abs(point[2] / radii[2]) ** flatness) ** (1 / flatness);
      return (
        (normalized - 1) * radii[2] +
        0.11 * (radii[2] / radii[1]) * sampleFractal(point, 0.42, seed, 2)
      );
    });
    return mesh.applyShader((point, normal) => {
      const granule = sampleCells(warpPoint(point, 2, 0.1, seed), 2.8, seed);
      const bulge = smoothStep(0.85, 0.15, granule.distance);
      const lump = sampleFractal(point, 1.1, seed + 1, 3, 0.7);
      const mark =
        grillMarkStrength &&
        grillMarkStrength * sampleGrillMarks(point, 1.8, seed) * smoothStep(0.3, 0.8, normal[2]);
      const tone =
        0.2 +
        0.2 * normal[2] ** 2 +
        0.2 * sampleFractal(point, 0.42, seed + 2, 2) +
        0.13 * lump +
        0.24 * bulge +
        0.35 * mark;
      let color = sampleRamp(colors, tone);
      const fleckIndex = Math.floor(granule.value * 9);
      if (fleckIndex < fleckColors.length)
        color = mixColors(color, fleckColors[fleckIndex], 0.85 * smoothStep(0.3, 0.6, bulge));
      return applySeasoning(
        {
          color,
          roughness: 0.22,
          specular: 0.55,
          subsurface: 0.3,
          height: 0.085 * bulge + 0.05 * lump - 0.06 * mark,
        },
        point,
        0.3,
        seed,
      );
    });
  };
}
