import { sampleRamp } from '../color';
import { smoothStep } from '../math';
import { sampleFractal } from '../noise';
import { type Vector3, scaleVector } from '../vector';
import { warpPoint } from './deformation';
import { applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';
import { buildCenteredMesh, getSuperellipsoidDistance } from './signedDistance';

/** Soft, folded curd of scrambled egg. `colors` run from the ridges to the moist creases. */
export function defineCurd({ size, colors }: { size: Vector3; colors: string[] }): ShapeGenerator {
  const radii = scaleVector(size, 0.5);
  return random => {
    const seed = random.sampleUniform(0, 99);
    const sampleFold = ([x, y, z]: Vector3) =>
      Math.abs(sampleFractal([x * 0.45, y, z], 0.75, seed, 2, 0.4));
    return buildCenteredMesh(radii, 0.6, 0.05, point => {
      const body = getSuperellipsoidDistance(warpPoint(point, 0.5, 0.3, seed), radii, 2.4);
      return body + 0.16 * smoothStep(0.45, 0, sampleFold(point));
    }).applyShader(point => {
      const grain = sampleFractal(point, 2.6, seed + 1, 3, 0.7);
      const tone =
        0.4 +
        0.35 * smoothStep(0.3, 0, sampleFold(point)) +
        0.3 * sampleFractal(point, 0.7, seed + 2, 2) -
        0.1 * grain;
      return applySeasoning(
        { color: sampleRamp(colors, tone), roughness: 0.22, specular: 0.5, height: 0.04 * grain },
        point,
        0.05,
        seed,
      );
    });
  };
}
