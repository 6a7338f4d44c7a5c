import { TAU, createRotation, getLength, sampleRamp } from '../math';
import { Mesh, buildParametricMesh } from '../mesh';
import type { ShapeGenerator } from './shapeGenerator';

const SHELL_COLORS = ['#12121a', '#20222e', '#4a3c30'];
const NACRE_COLORS = ['#d4d4d4', '#98a0b0', '#2c3044'];

function buildValve(length: number, seed: number, isInside: boolean): Mesh {
  return buildParametricMesh(64, 28, true, (u, v) => {
    const fraction = isInside ? 1 - v : v;
    const along = fraction * Math.cos(u * TAU);
    const across = fraction * Math.sin(u * TAU) * (1 + 0.38 * along);
    const growthLine = Math.sin(getLength(along + 1, across * 0.6) * 34 + seed);
    const depth = length * (isInside ? 0.13 : 0.15 + 0.002 * growthLine) * (1 - fraction ** 2.4);
    return {
      position: [(along * length) / 2, length * 0.24 * (across + 1), -depth],
      color: isInside
        ? sampleRamp(NACRE_COLORS, fraction ** 3)
        : sampleRamp(SHELL_COLORS, 0.35 + 0.2 * growthLine - 0.4 * along),
      roughness: 0.2,
      subsurface: 0,
    };
  });
}

/** Steamed mussel along X with its shell open and `flesh` in the lower valve. */
export function defineMussel({
  length,
  flesh,
}: {
  length: number;
  flesh: ShapeGenerator;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const valve = buildValve(length, seed, false).appendMesh(buildValve(length, seed, true));
    const upperValve = new Mesh().appendMesh(valve).mapPositions(([x, y, z]) => [x, y, -z]);
    upperValve.quads.reverse();
    return valve
      .appendMesh(upperValve, createRotation(0, 0, random.sampleUniform(2, 2.7)), [0, 0.15, 0])
      .appendMesh(flesh(random, 0), undefined, [0.2, length * 0.24, -0.05])
      .centerPositions();
  };
}
