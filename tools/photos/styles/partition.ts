// Shares a vessel among components according to the recipe's grams.
import { sumValues } from '../collections';
import { type Component, isNoodles, isPortion, isPuree } from '../dish';
import { getComponentKind } from '../layouts/component';
import { getFootprint, resolvePortion } from '../layouts/portion';
import { type Region, createRegion, createSector, getDepth, growRegion } from '../layouts/region';
import type { PlatingContext } from '../plating';

/** `angle` and `span` are in degrees. */
export interface Sector {
  component: Component;
  angle: number;
  span: number;
}

/** Neighbouring sectors overlap by this distance, which leaves no gap between them. */
const OVERLAP = 0.45;

/** Cooked weight divided by the dry weight that recipes state for grains and noodles. */
const COOKED_WEIGHT_RATIO = 2.4;

/** The area in square centimetres that a component would cover on a plate. */
export function estimateArea(context: PlatingContext, component: Component): number {
  const getHeapArea = (grams: number) => 2.2 * grams ** (2 / 3);
  if (isPuree(component)) return getHeapArea(context.getGrams(component.puree)) * 0.85;
  if (isNoodles(component))
    return getHeapArea(context.getGrams(component.noodles) * COOKED_WEIGHT_RATIO);
  if (!isPortion(component))
    return (
      component.mix.reduce((sum, item) => sum + estimateArea(context, item) ** 1.5, 0) ** (2 / 3)
    );
  const serving = resolvePortion(context, component);
  switch (serving.food.kind) {
    case 'whole':
      return serving.count * getFootprint(serving) * 1.3;
    case 'carved':
      return 85;
    case 'grain':
      return getHeapArea(serving.grams * COOKED_WEIGHT_RATIO);
    case 'leaf':
      return getHeapArea(serving.grams * 2);
    default:
      return getHeapArea(serving.grams);
  }
}

/** Divides `totalSpan` degrees in proportion to `areas`; consecutive sectors touch. */
export function divideAngle(
  areas: number[],
  startAngle: number,
  totalSpan: number,
): { angle: number; span: number }[] {
  const areaSum = sumValues(areas);
  const weights = areas.map(area => Math.max(area, (0.5 * areaSum) / areas.length));
  const weightSum = sumValues(weights);
  let boundary = startAngle;
  return weights.map(weight => {
    const span = (totalSpan * weight) / weightSum;
    boundary += span;
    return { angle: boundary - span / 2, span: Math.abs(span) };
  });
}

/** The first component lies in front, left or right of the centre, and takes about half at most. */
export function partitionVessel(context: PlatingContext, components: Component[]): Sector[] {
  const [firstArea, ...otherAreas] = components.map(component => estimateArea(context, component));
  const otherAreaSum = sumValues(otherAreas);
  const maximumFirstArea = otherAreaSum * (otherAreas.length > 1 ? 0.95 : 1.35);
  const areas =
    otherAreas.length > 0
      ? [Math.min(firstArea * 1.15, maximumFirstArea), ...otherAreas]
      : [firstArea];
  const sectors = divideAngle(areas, 0, 360 * context.random.sampleItem([-1, 1]));
  const isCarved = getComponentKind(components[0]) === 'carved';
  const rotation =
    -90 + context.random.sampleItem([-1, 1]) * (isCarved ? 52 : 24) - sectors[0].angle;
  return sectors.map(({ angle, span }, index) => ({
    component: components[index],
    angle: angle + rotation,
    span,
  }));
}

export function createOverlappingSector(floor: Region, { angle, span }: Sector): Region {
  if (span >= 360) return floor;
  const sector = createSector(growRegion(floor, -OVERLAP), angle, span);
  return createRegion((x, y) => getDepth(sector, x, y) + OVERLAP);
}
