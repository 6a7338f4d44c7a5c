import { parseColor, sampleRamp } from '../color';
import { TAU, clampValue, evaluateGaussian, mixValues, smoothStep } from '../math';
import { Mesh, buildParametricMesh, buildSphericalMesh, buildSweptMesh } from '../mesh';
import { sampleFractal } from '../noise';
import { type Vector3, addVectors, createAlignment, mixVectors, normalizeVector } from '../vector';
import { getLatticeDirection } from './geometry';
import type { ShapeGenerator } from './shapeGenerator';

/** Oblate sphere with a five-pointed calyx and a waxy bloom: blueberries. */
export function defineBerry({
  radius,
  skinColor,
  bloomColor,
}: {
  radius: number;
  skinColor: string;
  bloomColor: string;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const bloomBias = random.sampleUniform(0.3, 0.8);
    const calyxSize = random.sampleUniform(0.27, 0.36);
    return buildSphericalMesh(60, 72, direction => {
      const [x, y, z] = direction;
      const polarAngle = Math.acos(z);
      const calyxWave =
        Math.cos(5 * Math.atan2(y, x) + seed) + 0.6 * sampleFractal(direction, 4, seed, 1);
      const lipRadius = calyxSize * (1 - 0.13 * calyxWave);
      const lip = evaluateGaussian(polarAngle - lipRadius, 0.06);
      const cavity = smoothStep(lipRadius, lipRadius - 0.09, polarAngle);
      const scale = radius * (1 + 0.03 * sampleFractal(direction, 0.8, seed, 2));
      const bloom =
        clampValue(
          bloomBias +
            0.26 * sampleFractal(direction, 0.8, seed + 1, 5, 0.72) -
            0.35 * smoothStep(0.4, 1, sampleFractal([x, y * 0.4, z], 1.3, seed + 2)),
        ) *
        (1 - 0.85 * cavity);
      return {
        position: [
          x * scale,
          y * scale,
          z * scale * 0.82 +
            radius *
              (lip * (0.07 + 0.035 * calyxWave) -
                0.15 * cavity +
                0.07 * evaluateGaussian(polarAngle, 0.07)),
        ],
        color: mixVectors(parseColor(skinColor), parseColor(bloomColor), bloom),
        roughness: 0.3 + 0.36 * bloom,
        specular: 0.4,
      };
    });
  };
}

/** Hollow thimble of drupelets: raspberries, blackberries. */
export function defineAggregateBerry({
  radius,
  height,
  drupeletCount,
  colors,
}: {
  radius: number;
  height: number;
  drupeletCount: number;
  colors: string[];
}): ShapeGenerator {
  return random => {
    const mesh = new Mesh();
    const tone = random.sampleUniform(0.3, 0.7);
    const seed = random.sampleUniform(0, 99);
    const drupeletRadius = (radius * 2.4) / Math.sqrt(drupeletCount);
    const mapDirection = (direction: Vector3, scale: number): Vector3 => {
      const width =
        radius *
        scale *
        (1 - 0.17 * direction[2]) *
        (1 + 0.06 * sampleFractal(direction, 0.7, seed, 1));
      return [direction[0] * width, direction[1] * width, ((direction[2] * height) / 2) * scale];
    };
    mesh.appendMesh(
      buildParametricMesh(16, 10, true, (u, v) => {
        const z = mixValues(-0.72, 1, v);
        const ringRadius = Math.sqrt(Math.max(0, 1 - z * z));
        return {
          position: mapDirection(
            [ringRadius * Math.cos(u * TAU), ringRadius * Math.sin(u * TAU), z],
            0.88,
          ),
          color: sampleRamp(colors, 0.6),
          subsurface: 0,
        };
      }),
    );
    for (let index = 0; index < drupeletCount; index++) {
      const direction = normalizeVector(
        addVectors(getLatticeDirection(index, drupeletCount, -0.8), random.sampleDirection(), 0.06),
      );
      const center = mapDirection(direction, random.sampleUniform(0.96, 1.04));
      const size = drupeletRadius * random.sampleUniform(0.88, 1.12) * (1 - 0.12 * direction[2]);
      const drupeletTone =
        tone + random.sampleSigned(0.14) + 0.18 * sampleFractal(direction, 0.8, seed, 1);
      mesh.appendMesh(
        buildSphericalMesh(12, 8, ([x, y, z]) => ({
          position: [x * 1.15, y, z * 0.85 - 0.06 * evaluateGaussian(y, 0.2) * z],
          color: sampleRamp(colors, drupeletTone + 0.35 * (z - 0.6)),
          roughness: 0.24 + 0.22 * drupeletTone,
          specular: 0.42,
        })),
        createAlignment(direction, size),
        center,
      );
      if (random.sampleUniform() < 0.4) {
        const styleDirection = addVectors(direction, random.sampleDirection(), 0.7);
        const root = addVectors(center, direction, size * 0.9);
        mesh.appendMesh(
          buildSweptMesh(
            3,
            1,
            t => addVectors(root, styleDirection, t * 0.15),
            () => 0.006,
            () => ({ color: parseColor('#d9a070'), subsurface: 0 }),
          ),
        );
      }
    }
    return mesh;
  };
}
