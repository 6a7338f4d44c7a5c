import { sampleRamp } from '../color';
import { clampValue, evaluateGaussian, smoothStep } from '../math';
import { sampleFractal, sampleNoise } from '../noise';
import { type Vector3, scaleVector } from '../vector';
import { warpPoint } from './deformation';
import { applySeasoning, sampleGrillMarks } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';
import { buildCenteredMesh, getSuperellipsoidDistance } from './signedDistance';

export interface MeatPieceOptions {
  size: Vector3;
  /** From the unbrowned flesh to charred. */
  colors: string[];
  browning: number;
  seasoning?: number;
  grillMarkStrength?: number;
  /** Depth of the fibres along X: about 0.02 for a cut piece, 0.08 for a torn one. */
  fibreDepth?: number;
  /** Superellipsoid exponent: 2 is rounded, 4 is cut square. */
  squareness?: number;
  /** Height of the waves of a thin strip, in centimetres. */
  curl?: number;
  roughness?: number;
}

/** Fibrous piece of cooked meat or fish: chunks, strips, shreds, flakes, thighs, steaks. */
export function defineMeatPiece(options: MeatPieceOptions): ShapeGenerator {
  const {
    size,
    colors,
    browning,
    seasoning = 0.5,
    grillMarkStrength = 0,
    fibreDepth = 0.022,
    squareness = 3.2,
    curl = 0,
    roughness = 0.2,
  } = options;
  const meanEdge = Math.cbrt(size[0] * size[1] * size[2]);
  const warpAmplitude = Math.min(0.62, meanEdge * 0.135);
  return random => {
    const seed = random.sampleUniform(0, 99);
    const radii = size.map(edge => (edge / 2) * random.sampleUniform(0.85, 1.12)) as Vector3;
    const taper = random.sampleItem([-1, 1]) * random.sampleUniform(0.1, 0.28);
    const mesh = buildCenteredMesh(
      scaleVector(radii, 1.2),
      warpAmplitude + 0.2,
      clampValue(meanEdge / 50, 0.035, 0.052),
      point => {
        const [x, y, z] = warpPoint(point, 0.5 / meanEdge + 0.08, warpAmplitude, seed);
        const narrowing = 1 + taper * clampValue(x / radii[0], -1, 1);
        return getSuperellipsoidDistance([x, y / narrowing, z], radii, squareness);
      },
    );
    mesh.applyShader((point, normal) => {
      const fibrePoint: Vector3 = [
        point[0] * 0.18,
        point[1] + 0.12 * sampleNoise(point[0] * 0.5, point[1] * 0.5, seed),
        point[2],
      ];
      const fibre = sampleFractal(fibrePoint, 2.8, seed, 3, 0.75);
      const crack = evaluateGaussian(sampleFractal(fibrePoint, 0.7, seed + 1, 2), 0.09);
      const lump = sampleFractal(point, 1.1, seed + 2, 3);
      const detail = sampleFractal(point, 5, seed + 3, 2, 0.8);
      const contact = smoothStep(
        0.35,
        0.95,
        Math.max(Math.abs(normal[2]), 0.8 * Math.abs(normal[1])),
      );
      const mark =
        grillMarkStrength &&
        grillMarkStrength * sampleGrillMarks(point, 1.8, seed) * smoothStep(0.4, 0.8, normal[2]);
      const sear =
        0.12 +
        0.32 * contact +
        0.17 * lump +
        0.17 * sampleFractal(point, 0.4, seed + 4, 1) +
        0.07 * detail -
        0.18 * crack;
      const tone =
        0.12 -
        1.3 * fibreDepth * fibre * (1 - 0.7 * browning * contact) +
        browning * sear +
        0.4 * mark;
      const height =
        fibreDepth * (fibre * (1 - 0.6 * browning * contact) - 2.5 * crack) +
        0.06 * lump +
        0.014 * detail -
        0.05 * mark;
      return applySeasoning(
        {
          color: sampleRamp(colors, tone),
          roughness: roughness + 0.12 * mark,
          specular: 0.42,
          subsurface: clampValue(0.9 - tone),
          height,
        },
        point,
        seasoning,
        seed,
      );
    });
    return mesh.mapPositions(([x, y, z]) => [
      x,
      y + curl * Math.sin(0.7 * x + 2 * seed),
      z + curl * Math.sin(x + 0.6 * y + seed),
    ]);
  };
}
