import { mixColors, sampleRamp } from '../color';
import { evaluateGaussian, getFraction, smoothStep } from '../math';
import { Mesh, buildParametricMesh } from '../mesh';
import { sampleFractal, sampleNoise } from '../noise';
import { type Vector3, createRotation } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** Veined leaf along +X with its base at the origin. A large `crumple` gives chopped herbs. */
export function defineLeaf({
  length,
  width,
  colors,
  veinColor,
  dome,
  crumple = 0.04,
  serration = 0,
  resolution = 64,
}: {
  length: number;
  width: number;
  colors: string[];
  veinColor: string;
  dome: number;
  crumple?: number;
  serration?: number;
  resolution?: number;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const tone = random.sampleUniform(0.25, 0.75);
    const curvature = random.sampleSigned(0.12);
    const arch = random.sampleUniform(0.6, 1.2);
    return buildParametricMesh(resolution, resolution, false, (u, v) => {
      const across = 2 * v - 1;
      const distance = Math.abs(across);
      const halfWidth =
        (width / 2) *
        (Math.sin(Math.PI * u ** 0.8) ** 0.85 + 0.015) *
        (1 +
          serration * (getFraction(u * 11) - 0.5) +
          crumple * 2 * sampleNoise(u * 3, Math.sign(across), seed));
      const phase =
        u * 5.2 -
        ((1.7 * distance ** 0.8 * halfWidth) / width) * 2 +
        (across > 0 ? 0.35 : 0) +
        0.08 * sampleNoise(u * 4, v * 4, seed);
      const veinDistance = Math.abs(getFraction(phase) - 0.5);
      const y = across * halfWidth;
      const midrib = evaluateGaussian(y, 0.018 * width * (1.3 - u));
      const vein = Math.max(
        midrib,
        0.55 * evaluateGaussian(veinDistance, 0.05) * (1 - 0.6 * distance),
      );
      const z =
        length *
          (0.16 * arch * Math.sin(u * Math.PI) +
            crumple * sampleNoise(u * 2, (y / width) * 2, seed)) +
        dome * (0.75 * Math.abs(y) - (2.3 * y * y) / width) +
        ((0.024 *
          width *
          Math.sin(veinDistance * Math.PI) ** 0.7 *
          smoothStep(0, 0.25, distance) *
          halfWidth) /
          width) *
          2;
      const position: Vector3 = [u * length, y + curvature * length * u * u, z];
      return {
        position,
        color: mixColors(
          sampleRamp(colors, tone + 0.15 * sampleFractal(position, 1.2, seed)),
          veinColor,
          vein * 0.7,
        ),
        roughness: 0.36,
        specular: 0.38,
      };
    });
  };
}

/** Leaves arranged in opposite pairs around one stem: a basil or mint tip. */
export function defineRosette({
  leaf,
  leafScales,
}: {
  leaf: ShapeGenerator;
  leafScales: number[];
}): ShapeGenerator {
  return random =>
    leafScales.reduce((mesh, scale, index) => {
      const pairIndex = index >> 1;
      const yaw = (index % 2) * Math.PI + pairIndex * 1.45 + random.sampleSigned(0.3);
      return mesh.appendMesh(
        leaf(random, 0),
        createRotation(yaw, -0.08 - 0.24 * pairIndex, random.sampleSigned(0.25), scale),
        [0, 0, pairIndex * 0.18],
      );
    }, new Mesh());
}

/** Leaflets that spread from one point: a parsley or coriander leaf. */
export function defineFan({
  leaf,
  leafCount,
}: {
  leaf: ShapeGenerator;
  leafCount: number;
}): ShapeGenerator {
  return random => {
    const mesh = new Mesh();
    for (let index = 0; index < leafCount; index++) {
      const offset = index - (leafCount - 1) / 2;
      mesh.appendMesh(
        leaf(random, 0),
        createRotation(
          offset * 0.95,
          random.sampleSigned(0.15),
          random.sampleSigned(0.25),
          1 - 0.15 * Math.abs(offset),
        ),
      );
    }
    return mesh.centerPositions();
  };
}
