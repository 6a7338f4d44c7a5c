// Noodles: bundles of parallel strands that curl over a mound.
import { findMinimum, sumValues } from '../collections';
import { type Color, mixColors } from '../color';
import type { Noodles } from '../dish';
import { TAU, clampValue, smoothStep } from '../math';
import { type Mesh, buildParametricMesh } from '../mesh';
import { sampleFractal } from '../noise';
import type { PlatingContext } from '../plating';
import type { Random } from '../random';
import { type Vector2, type Vector3, getLength, scaleVector } from '../vector';
import { addFiller } from './filler';
import { type Region, getArea, getDepth, getMinorRadius, growRegion, samplePoint } from './region';

const STEP_LENGTH = 0.14;
const POINT_COUNT = 120;
const CANDIDATE_COUNT = 10;
const DEFAULT_WIDTH = 0.26;

/** A path of slowly changing curvature that turns back before it leaves `region`. */
function tracePath(region: Region, random: Random): Vector2[] {
  let [x, y] = samplePoint(region, random, 0.9);
  const turnSign = random.sampleItem([-1, 1]);
  let heading =
    Math.atan2(y - region.center[1], x - region.center[0]) +
    turnSign * (TAU / 4) +
    random.sampleSigned(1.3);
  const seed = random.sampleUniform(0, 100);
  const curvature =
    turnSign / clampValue(random.sampleUniform(0.3, 0.8) * getMinorRadius(region), 1.5, 6);
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const steeringWeight = smoothStep(
      0.7,
      -0.3,
      getDepth(region, x + Math.cos(heading) * 0.8, y + Math.sin(heading) * 0.8),
    );
    const side = Math.sign(
      Math.sin(Math.atan2(region.center[1] - y, region.center[0] - x) - heading),
    );
    const noisyCurvature =
      curvature + 0.4 * sampleFractal([index * STEP_LENGTH, seed, 0], 0.13, 0, 1);
    heading += STEP_LENGTH * (noisyCurvature * (1 - steeringWeight) + side * steeringWeight * 1.1);
    x += Math.cos(heading) * STEP_LENGTH;
    y += Math.sin(heading) * STEP_LENGTH;
    return [x, y];
  });
}

/** Unit vector to the left of the path at `index`. */
function getSideDirection(path: (Vector2 | Vector3)[], index: number): Vector2 {
  const from = path[Math.max(0, index - 1)];
  const to = path[Math.min(path.length - 1, index + 1)];
  const length = getLength(to[0] - from[0], to[1] - from[1]) || 1;
  return [(from[1] - to[1]) / length, (to[0] - from[0]) / length];
}

function smoothValues(values: number[], radius: number): number[] {
  return values.map((_, index) => {
    const neighbors = values.slice(Math.max(0, index - radius), index + radius + 1);
    return sumValues(neighbors) / neighbors.length;
  });
}

/** Approximates the light that scatters through a strand, without which pasta looks grey. */
const compensateScattering = ([red, green, blue]: Color): Color => [
  red,
  green * (green / red) ** 0.3,
  blue * (blue / red) ** 0.18,
];

function buildStrand(
  path: Vector3[],
  { color, coating, width = DEFAULT_WIDTH, isFlat }: Noodles,
  random: Random,
): Mesh {
  const halfThickness = isFlat ? 0.07 : width / 2;
  const brightness = random.sampleUniform(0.92, 1.05);
  const seed = random.sampleUniform(0, 100);
  return buildParametricMesh(8, path.length - 1, true, (u, v) => {
    const index = Math.round(v * (path.length - 1));
    const [sideX, sideY] = getSideDirection(path, index);
    const cap = index === 0 || index === path.length - 1 ? 0 : 1;
    const across = (Math.cos(u * TAU) * cap * width) / 2;
    const twist = isFlat ? 0.8 * sampleFractal([v * 3, seed, 0], 1, 0, 1) : 0;
    const [x, y, z] = path[index];
    const position: Vector3 = [
      x + sideX * across,
      y + sideY * across,
      z + Math.sin(u * TAU) * cap * halfThickness + across * twist,
    ];
    const coatingWeight = coating
      ? clampValue(0.45 + 0.4 * sampleFractal(position, 0.9, seed, 3, 0.7))
      : 0;
    return {
      position,
      color: scaleVector(
        compensateScattering(mixColors(color, coating ?? color, coatingWeight)),
        brightness,
      ),
      roughness: 0.22,
      specular: 0.55,
    };
  });
}

/** Lays strands on the height field in `region`. `coverage` is their area divided by the region's. */
export function addStrands(
  { scene, random }: PlatingContext,
  noodles: Noodles,
  region: Region,
  coverage: number,
): void {
  const { width = DEFAULT_WIDTH, isFlat } = noodles;
  const support = scene.heightField.createCopy(0.8);
  const bundleSize = clampValue(Math.round(1 / width), 2, 5);
  const bundleCount = Math.ceil(
    (coverage * getArea(region)) / (bundleSize * width * POINT_COUNT * STEP_LENGTH),
  );
  const isUncovered = ([x, y]: Vector2) =>
    scene.heightField.getHeight(x, y) < support.getHeight(x, y) + 0.1;
  for (let bundleIndex = 0; bundleIndex < bundleCount; bundleIndex++) {
    // The path with the most uncovered points is selected, so that the strands cover the region evenly.
    const candidates = Array.from({ length: CANDIDATE_COUNT }, () => tracePath(region, random));
    const centerline = findMinimum(candidates, path => -path.filter(isUncovered).length);
    for (let strandIndex = 0; strandIndex < bundleSize; strandIndex++) {
      const path = centerline.map(([x, y], index): Vector2 => {
        const [sideX, sideY] = getSideDirection(centerline, index);
        const offset =
          (strandIndex - (bundleSize - 1) / 2) * width * 1.1 +
          0.42 * sampleFractal([index * STEP_LENGTH, strandIndex * 3, bundleIndex * 3], 0.14, 0, 1);
        return [x + sideX * offset, y + sideY * offset];
      });
      const supports = path.map(([x, y]) =>
        Math.min(scene.heightField.getHeight(x, y), support.getHeight(x, y) + 1.3),
      );
      const heights = smoothValues(smoothValues(supports, 5), 4);
      const points = path.map(([x, y], index): Vector3 => {
        // Both ends dip into the heap.
        const sinkDepth = 0.7 * smoothStep(12, 0, Math.min(index, POINT_COUNT - 1 - index));
        const height = heights[index] + (isFlat ? 0.16 : width * 0.55) - sinkDepth;
        return [x, y, Math.max(height, scene.vesselHeightField.getHeight(x, y) + width * 0.4)];
      });
      scene.addInstance({ mesh: buildStrand(points, noodles, random), material: 'pasta' });
    }
  }
}

export function addNoodleNest(
  context: PlatingContext,
  noodles: Noodles,
  region: Region,
  height: number,
): void {
  const color = mixColors(noodles.color, noodles.coating ?? noodles.color, 0.6);
  addFiller(context, growRegion(region, -0.9), height, scaleVector(color, 0.55));
  addStrands(context, noodles, region, 2.3);
}
