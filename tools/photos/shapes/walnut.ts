import {
  type Vector3,
  evaluateGaussian,
  sampleFractal,
  sampleNoise,
  sampleRamp,
  scaleVector,
  smoothMinimum,
} from '../math';
import { buildCenteredMesh, getSuperellipsoidDistance } from './geometry';
import type { ShapeGenerator } from './shapeGenerator';

/** Two ridged lobes around a central seam: walnut and pecan halves. */
export function defineWalnut({
  size,
  colors,
}: {
  size: Vector3;
  colors: string[];
}): ShapeGenerator {
  const lobeRadii: Vector3 = [size[0] / 2, size[1] * 0.27, size[2] / 2];
  return random => {
    const seed = random.sampleUniform(0, 99);
    const sampleFurrow = ([x, y, z]: Vector3) =>
      evaluateGaussian(sampleNoise(x * 1.1 + seed, Math.abs(y) * 1.1, z * 0.6), 0.25);
    return buildCenteredMesh(scaleVector(size, 0.55), 0.15, 0.04, point => {
      const lobe = getSuperellipsoidDistance(
        [point[0], Math.abs(point[1]) - size[1] * 0.25, point[2]],
        lobeRadii,
        2.3,
      );
      const seam = getSuperellipsoidDistance(point, [size[0] * 0.38, 0.2, size[2] * 0.42], 2);
      return smoothMinimum(lobe + 0.15 * sampleFurrow(point), seam, 0.08);
    }).applyShader(point => ({
      color: sampleRamp(
        colors,
        0.3 + 0.45 * sampleFurrow(point) + 0.15 * sampleFractal(point, 3, seed),
      ),
      roughness: 0.42,
      specular: 0.35,
    }));
  };
}
