import { sampleRamp } from '../../color';
import { evaluateGaussian, smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import { createSuperellipse, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';
import { mixSurfaces } from '../surfaces/blend';
import { samplePores } from '../surfaces/crumb';
import { type InclusionName, applyInclusions } from '../surfaces/inclusions';

export interface PancakeShape {
  radius: number;
  thickness: number;
  inclusions: InclusionName[];
}

/** From the pale side to the darkest part of a face. */
const COLORS = ['#f6e6bc', '#eccc8c', '#d49c50', '#ac682c', '#7c401a'];

export function buildPancakeMesh(shape: PancakeShape, seed: number): Mesh {
  const { radius, thickness, inclusions } = shape;
  const outline = perturbOutline(createSuperellipse(radius), radius * 0.028, 0.2, seed);
  const slab = { outline, thickness, edgeRadius: Math.min(0.62, thickness * 0.48), spacing: 0.05 };
  return buildSlabMesh(slab, ({ point, inset, heightFraction }) => {
    const fineNoise = sampleFractal(point, 1.5, seed, 4, 0.75);
    const coarseNoise = sampleFractal(point, 0.3, seed + 1, 2);
    const face = smoothStep(0.03, 0.36, inset + 0.04 * fineNoise + 0.05 * coarseNoise);
    const ring = evaluateGaussian(inset - thickness * 0.55 + 0.1 * coarseNoise, 0.22);
    const seam = evaluateGaussian(
      heightFraction - 0.46 + 0.12 * coarseNoise + 0.04 * fineNoise,
      0.09,
    );
    const pore = samplePores(point, 2.6, seed) * (1 - 0.72 * face);
    const faceBrowning =
      0.5 + 0.12 * smoothStep(0.8, 2.2, inset) + 0.1 * coarseNoise + 0.075 * fineNoise;
    const browning =
      0.12 + 0.05 * fineNoise + face * (faceBrowning - 0.1 + 0.14 * ring - 0.9 * pore);
    const surface = {
      color: sampleRamp(COLORS, browning + (0.3 * pore + 0.1 * seam) * (1 - face)),
      roughness: 0.62 - 0.17 * face,
      specular: 0.1 + 0.12 * face,
      height: (0.035 * fineNoise - 0.07 * seam) * (1 - face) + 0.006 * fineNoise - 0.09 * pore,
    };
    // Fruit is dotted onto the cooking pancake, so little of it reaches the side.
    const surfaceWithFruit = applyInclusions(surface, point, inclusions, seed);
    return mixSurfaces(
      surface,
      surfaceWithFruit,
      Math.max(smoothStep(0.1, 0.4, inset), smoothStep(0.35, 0.5, coarseNoise)),
    );
  }).mapPositions(([x, y, z]) => {
    const edgeWeight = (x * x + y * y) / radius ** 2;
    return [x, y, z + edgeWeight * (0.13 * sampleFractal([x, y, 0], 0.14, seed, 1) - 0.14)];
  });
}
