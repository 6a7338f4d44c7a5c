// Shares a vessel among components according to the recipe's grams.
import type { Component } from '../dish';
import { getComponentKind, isPuree } from '../layouts/component';
import { isNoodles, isPortion } from '../layouts/heap';
import { getFootprint, resolvePortion } from '../layouts/portion';
import type { PlatingContext } from '../plating';

/** Cooked weight divided by the dry weight that recipes state for grains and noodles. */
const SWELLING = 2.4;

/** The area in square centimetres that a component would cover on a plate. */
export function estimateArea(context: PlatingContext, component: Component): number {
  const getHeapArea = (grams: number) => 2.2 * grams ** (2 / 3);
  if (isPuree(component)) return getHeapArea(context.getGrams(component.puree)) * 0.85;
  if (isNoodles(component)) return getHeapArea(context.getGrams(component.noodles) * SWELLING);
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
      return getHeapArea(serving.grams * SWELLING);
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
  const areaSum = areas.reduce((sum, area) => sum + area, 0);
  const weights = areas.map(area => Math.max(area, (0.5 * areaSum) / areas.length));
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  let boundary = startAngle;
  return weights.map(weight => {
    const span = (totalSpan * weight) / weightSum;
    boundary += span;
    return { angle: boundary - span / 2, span: Math.abs(span) };
  });
}

const LAYING_ORDER = [
  'puree',
  'grain',
  'noodles',
  'leaf',
  'mix',
  'piece',
  'long',
  'slice',
  'carved',
  'whole',
  'sprinkle',
];

/** Soft components come first, so that firm ones lean on them. */
export function sortByLayingOrder<Entry extends { component: Component }>(
  entries: Entry[],
): Entry[] {
  const getRank = ({ component }: Entry) => LAYING_ORDER.indexOf(getComponentKind(component));
  return [...entries].sort((a, b) => getRank(a) - getRank(b));
}
