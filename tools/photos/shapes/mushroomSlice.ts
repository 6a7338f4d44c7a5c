import { mixColors, sampleRamp } from '../color';
import { evaluateGaussian, smoothMaximum, smoothStep } from '../math';
import { sampleFractal } from '../noise';
import { getLength } from '../vector';
import { warpPoint } from './deformation';
import { applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';
import { buildCenteredMesh } from './signedDistance';

/** Lengthwise slice of a cooked mushroom: cap, gills and stem. */
export function defineMushroomSlice({
  radius,
  thickness,
  fleshColors,
  capColors,
}: {
  radius: number;
  thickness: number;
  fleshColors: string[];
  capColors: string[];
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const stemLength = radius * random.sampleUniform(0.55, 0.85);
    const tone = random.sampleSigned(0.12);
    const getCapDistance = (x: number, y: number) => getLength(x, y * 1.2) - radius;
    const getGillDistance = (x: number, y: number) =>
      getLength((Math.abs(x) - radius * 0.47) * 0.8, y + radius * 0.1) - radius * 0.09;
    const getOutlineDistance = (x: number, y: number) => {
      const cap = smoothMaximum(
        getCapDistance(x, y),
        -y - radius * (0.1 + 0.25 * (x / radius) ** 2),
        radius * 0.25,
      );
      const stem = smoothMaximum(Math.abs(x) - radius * 0.3, Math.abs(y) - stemLength, 0.2);
      return smoothMaximum(Math.min(cap, stem), -getGillDistance(x, y), 0.1);
    };
    const mesh = buildCenteredMesh([radius, radius, thickness / 2], 0.2, 0.04, ([x, y, z]) =>
      smoothMaximum(getOutlineDistance(x, y), Math.abs(z) - thickness / 2, 0.18),
    );
    mesh.applyShader(point => {
      const [x, y] = point;
      const detail = sampleFractal([x, y * 0.4, point[2]], 4, seed, 2);
      const patch = sampleFractal(point, 0.8, seed + 1);
      const flesh = sampleRamp(
        fleshColors,
        0.33 +
          tone +
          0.2 * patch +
          0.06 * detail +
          0.3 * evaluateGaussian(getOutlineDistance(x, y), 0.25),
      );
      const skin = Math.max(
        smoothStep(-0.17, -0.05, getCapDistance(x, y)),
        smoothStep(radius * 0.17, radius * 0.05, getGillDistance(x, y)),
      );
      const color = mixColors(flesh, sampleRamp(capColors, 0.5 + 0.3 * patch), skin);
      return applySeasoning(
        {
          color,
          roughness: 0.2,
          specular: 0.6,
          subsurface: 0.5,
          height: 0.012 * detail + 0.03 * patch,
        },
        point,
        0.15,
        seed,
      );
    });
    return mesh.mapPositions(point => warpPoint(point, 0.35, 0.16, seed)).centerPositions();
  };
}
