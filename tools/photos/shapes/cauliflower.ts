import { sampleRamp } from '../color';
import { smoothMinimum, smoothStep } from '../math';
import { sampleCells, sampleFractal } from '../noise';
import { type Vector3, addVectors, getDistance, getLength, scaleVector } from '../vector';
import { getLatticeDirection } from './geometry';
import type { ShapeGenerator } from './shapeGenerator';
import { buildCenteredMesh, getSegmentDistance } from './signedDistance';

const LOBE_COUNT = 13;

/** Roasted cauliflower floret: a knobbly head of lobes on a short, branching stalk. */
export function defineCauliflower({
  radius,
  colors,
}: {
  radius: number;
  colors: string[];
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const root: Vector3 = [0, 0, -radius * 1.05];
    const lobes = Array.from({ length: LOBE_COUNT }, (_, index) => {
      const [x, y, z] = addVectors(
        getLatticeDirection(index, LOBE_COUNT, 0.1),
        random.sampleDirection(),
        0.12,
      );
      return {
        center: scaleVector([x * 1.1, y, z * 0.75], radius * 0.7),
        radius: radius * random.sampleUniform(0.28, 0.39),
      };
    });
    const getHeadDistance = (point: Vector3) =>
      Math.min(...lobes.map(lobe => getDistance(point, lobe.center) - lobe.radius));
    const getStalkDistance = (point: Vector3) =>
      Math.min(...lobes.map(lobe => getSegmentDistance(point, root, lobe.center))) - radius * 0.13;
    const mesh = buildCenteredMesh([radius, radius, radius], radius * 0.35, 0.042, point =>
      smoothMinimum(getHeadDistance(point), getStalkDistance(point), 0.06),
    );
    return mesh.applyShader((point, normal) => {
      const head = smoothStep(0.08, 0, getHeadDistance(point));
      const bump = smoothStep(0.9, 0.1, sampleCells(point, 3, seed).distance);
      const grain = sampleFractal(point, 6, seed, 1);
      const exposure =
        smoothStep(0.72, 1.08, getLength(point[0], point[1], point[2] * 1.2) / radius) *
        smoothStep(-0.6, 0.2, normal[2]);
      const tone =
        0.1 +
        head *
          exposure *
          (0.2 + 0.4 * bump + 0.42 * sampleFractal(point, 0.5, seed + 1, 2) + 0.16 * grain);
      return {
        color: sampleRamp(colors, tone),
        roughness: 0.42,
        subsurface: 1 - 0.8 * head,
        height: head * (0.11 * bump + 0.035 * grain),
      };
    });
  };
}
