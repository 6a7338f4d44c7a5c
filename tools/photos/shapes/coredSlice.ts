import { mixColors, sampleRamp } from '../color';
import { buildImplicitMesh } from '../isosurface';
import { evaluateGaussian, smoothMaximum, smoothStep } from '../math';
import { sampleFractal, sampleNoise } from '../noise';
import { getLength } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** Cross-section with a three-lobed core and seeds: banana. */
export function defineCoredSlice({
  radius,
  thickness,
  fleshColors,
  coreColor,
  seedColor,
  edgeColor,
}: {
  radius: number;
  thickness: number;
  fleshColors: string[];
  coreColor: string;
  seedColor: string;
  edgeColor: string;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const extent = radius * 1.25;
    const stretch = random.sampleUniform(1.02, 1.14);
    const getOutline = (angle: number) =>
      radius *
      (1 +
        0.022 * Math.cos(5 * angle + seed) +
        0.03 * sampleNoise(Math.cos(angle), Math.sin(angle), seed) -
        0.022 *
          evaluateGaussian(sampleNoise(Math.cos(angle) * 2.2, Math.sin(angle) * 2.2, seed), 0.25));
    return buildImplicitMesh(
      [-extent, -extent, -thickness],
      [extent, extent, thickness],
      0.036,
      ([x, y, z]) =>
        smoothMaximum(
          getLength(x, y) - getOutline(Math.atan2(y, x)),
          Math.abs(z + 0.03 * sampleNoise(x * 0.4, y * 0.4, seed)) - thickness / 2,
          0.1,
        ),
    )
      .applyShader((point, normal) => {
        const angle = Math.atan2(point[1], point[0]) + 0.1 * sampleFractal(point, 2, seed, 2);
        const r = getLength(point[0], point[1]) / radius;
        const lobe = Math.cos(3 * angle + seed);
        const fibre = sampleNoise(Math.cos(angle) * 9, Math.sin(angle) * 9, r * 2.5 + seed);
        const grain = sampleFractal(point, 8, seed, 2);
        const side = smoothStep(0.7, 0.3, Math.abs(normal[2]));
        const core = smoothStep(0.1, -0.1, r - 0.36 - 0.12 * lobe + 0.05 * fibre);
        const septum = evaluateGaussian(lobe + 1, 0.12) * smoothStep(0.75, 0.3, r);
        let color = sampleRamp(
          fleshColors,
          0.4 +
            0.2 * fibre +
            0.15 * grain +
            0.15 * sampleFractal(point, 0.8, seed) +
            0.3 * evaluateGaussian(r - 0.62 - 0.08 * lobe, 0.06),
        );
        color = mixColors(color, coreColor, Math.max(core * (0.75 + 0.3 * fibre), septum * 0.6));
        const seedWeight =
          evaluateGaussian(r - 0.17, 0.085) *
          evaluateGaussian(lobe - 0.55, 0.35) *
          smoothStep(-0.6, 0.3, sampleFractal(point, 4, seed + 3, 1));
        color = mixColors(
          mixColors(color, seedColor, Math.max(seedWeight * 0.9, 0.3 * evaluateGaussian(r, 0.08))),
          edgeColor,
          side * (0.7 + 0.3 * grain),
        );
        return {
          color,
          roughness: 0.22 + 0.35 * side - 0.06 * core,
          specular: 0.5,
          height:
            0.004 * fibre + 0.003 * grain * (1 + 3 * side) - 0.012 * core - 0.015 * seedWeight,
        };
      })
      .mapPositions(([x, y, z]) => [x * stretch, y, z]);
  };
}
