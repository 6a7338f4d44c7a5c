// The final layer: a dollop, a drizzle and the garnish.
import type { DishBase } from '../dish';
import { DEGREE, clampValue } from '../math';
import type { PlatingContext } from '../plating';
import { getCoveredArea } from './coverage';
import { addDrizzle } from './drizzle';
import { addPuree } from './liquid';
import { type Serving, getFootprint, resolvePortion } from './portion';
import { type Region, createEllipse, getArea, getMinorRadius, growRegion } from './region';
import { scatterPieces } from './scatter';
import { addWholePieces } from './whole';

const MAXIMUM_GARNISH_COUNT = 400;

/** Lays up to two large pieces, such as lemon wedges, at the outline of `region`. */
function addEdgeGarnish(context: PlatingContext, serving: Serving, region: Region, angle: number) {
  const distance = getMinorRadius(region) * 0.86;
  const count = clampValue(serving.count, 1, 2);
  const x = region.center[0] + distance * Math.cos(angle * DEGREE);
  const y = region.center[1] + distance * Math.sin(angle * DEGREE);
  const area = createEllipse(
    x,
    y,
    serving.radius * (0.6 + 0.6 * count),
    serving.radius,
    angle + 90,
  );
  addWholePieces(context, { ...serving, count }, area, 0.2);
}

function addScatteredGarnish(context: PlatingContext, serving: Serving, region: Region) {
  const isGratedCheese = serving.food.material === 'cheese' && serving.radius < 0.4;
  // Fine garnish looks dense at a smaller coverage than leaves or nuts do.
  const maximumCoverage =
    clampValue(serving.radius * 0.12, 0.02, 0.08) *
    (serving.grams >= 8 ? 1.5 : 1) *
    (isGratedCheese ? 3.5 : 1);
  const area = clampValue(
    getCoveredArea([serving]),
    getArea(region) * maximumCoverage * 0.55,
    getArea(region) * maximumCoverage,
  );
  const count = clampValue(Math.round(area / getFootprint(serving)), 2, MAXIMUM_GARNISH_COUNT);
  const isLarge = serving.radius > 0.4;
  scatterPieces(context, serving, {
    region: growRegion(region, -getMinorRadius(region) * (isGratedCheese ? 0.4 : 0.08)),
    count,
    candidateCount: isLarge ? 3 : 1,
    isConcentrated: !isLarge,
  });
}

export function addFinish(
  context: PlatingContext,
  { dollop, drizzle, garnish = [] }: DishBase,
  region: Region,
): void {
  const { random } = context;
  const servings = garnish.map(portion => resolvePortion(context, portion));
  const isWhole = ({ food }: Serving) => food.kind === 'whole';
  if (dollop) {
    const radius = clampValue(getMinorRadius(region) * 0.33, 1.3, 2.5);
    const area = createEllipse(
      region.center[0] + random.sampleSigned(0.8),
      region.center[1] + 0.6,
      radius * 1.12,
      radius,
      random.sampleUniform(0, 180),
    );
    addPuree(context, dollop, area, radius * 0.62);
  }
  if (drizzle)
    addDrizzle(context, drizzle, {
      ...region,
      angle: region.getDepth ? random.sampleSigned(60) : region.angle,
    });
  servings
    .filter(isWhole)
    .forEach((serving, index) => addEdgeGarnish(context, serving, region, 15 + 140 * index));
  for (const serving of servings)
    if (!isWhole(serving)) addScatteredGarnish(context, serving, region);
}
