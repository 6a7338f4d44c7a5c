import { sampleRamp } from '../color';
import { buildImplicitMesh } from '../isosurface';
import { smoothMinimum } from '../math';
import { sampleFractal } from '../noise';
import { type Vector3, getDistance, getLength, scaleVector } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** Union of noisy lobes: mince, crumbs, cooked tomato, crumbled cheese. */
export function defineChunk({
  radius,
  lobeCount,
  lobeRadius,
  colors,
  relief,
  roughness = 0.3,
  specular = 0.7,
}: {
  radius: number;
  lobeCount: number;
  lobeRadius: number;
  colors: string[];
  relief: number;
  roughness?: number;
  specular?: number;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const tone = random.sampleSigned(0.15);
    const extent = radius + lobeRadius * 1.9;
    const lobes = Array.from({ length: lobeCount }, () => {
      const [x, y, z] = scaleVector(
        random.sampleDirection(),
        radius * random.sampleUniform(0.1, 1) ** 0.6,
      );
      return {
        center: [x, y * 0.8, z * 0.6] as Vector3,
        radius: lobeRadius * random.sampleUniform(0.6, 1.25),
      };
    });
    return buildImplicitMesh(
      [-extent, -extent, -extent],
      [extent, extent, extent],
      Math.max(extent / 20, 0.02),
      point => {
        let distance = 9;
        for (const lobe of lobes)
          distance = smoothMinimum(
            distance,
            getDistance(point, lobe.center) - lobe.radius,
            lobeRadius * 0.35,
          );
        return distance + relief * lobeRadius * sampleFractal(point, 0.55 / lobeRadius, seed, 2);
      },
    ).applyShader(point => {
      const detail = sampleFractal(point, 2 / lobeRadius, seed + 1, 2);
      const color = sampleRamp(
        colors,
        0.25 +
          tone +
          (0.35 * getLength(...point)) / extent +
          0.2 * sampleFractal(point, 2.5, seed + 2) +
          0.1 * detail,
      );
      return {
        color,
        roughness,
        specular,
        subsurface: 0.5,
        height: detail * relief * lobeRadius * 0.15,
      };
    });
  };
}
