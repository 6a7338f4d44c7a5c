// Curries, stews, thick soups and eggs in sauce: pieces half sunk in a liquid.
import type { StewDish } from '../dish';
import { addComponent } from '../layouts/component';
import { getCoveredArea, selectPieces } from '../layouts/coverage';
import { embedPieces } from '../layouts/embed';
import { addFinish } from '../layouts/finish';
import { addFilling, addMeniscus } from '../layouts/liquid';
import { type Serving, resolvePortion } from '../layouts/portion';
import { createPieces } from '../layouts/pose';
import { type Region, createRegion, getArea, getDepth, growRegion } from '../layouts/region';
import { addWholePieces } from '../layouts/whole';
import { DEGREE, clampValue } from '../math';
import type { PlatingContext, PlatingStyle } from '../plating';
import { addVessel } from '../setting/vessel';
import { frameVessel } from './framing';

/** Splits `surface` along a chord into a smaller part at the back and a larger one in front. */
function splitSurface(surface: Region, angle: number): [Region, Region] {
  const getOffset = (x: number, y: number) =>
    x * Math.cos(angle * DEGREE) + y * Math.sin(angle * DEGREE) - 2.2;
  return [
    createRegion((x, y) => Math.min(getDepth(surface, x, y), getOffset(x, y) + 0.5)),
    createRegion((x, y) => Math.min(getDepth(surface, x, y), -getOffset(x, y))),
  ];
}

function addSunkPieces(context: PlatingContext, { liquid, pieces, top }: StewDish, region: Region) {
  const servings = pieces.map(portion => resolvePortion(context, portion, liquid.color, 0.68));
  if (servings.length === 0) return;
  const isFine = ({ radius }: { radius: number }) => radius < 0.4;
  const fineServings = servings.filter(isFine);
  const coarseServings = servings.filter(serving => !isFine(serving));
  const area = getArea(region);
  // Lentils and rice are too small to share a count limit with the other pieces.
  for (let layer = 0; layer < 3 && fineServings.length > 0; layer++)
    embedPieces(context, selectPieces(fineServings, area * 0.16), region, [0.1, 0.7]);
  if (coarseServings.length === 0) return;
  const coverage = top ? 0.55 : clampValue((1.2 * getCoveredArea(coarseServings)) / area, 0.6, 0.8);
  embedPieces(context, selectPieces(coarseServings, area * coverage), region, [0.42, 0.75]);
  if (!top)
    embedPieces(
      context,
      selectPieces(coarseServings, area * 0.1),
      growRegion(region, -1.5),
      [0.5, 0.7],
    );
}

function addTop(context: PlatingContext, serving: Serving, region: Region) {
  if (serving.food.kind === 'whole')
    addWholePieces(context, serving, region, serving.size[2] * 0.3);
  else
    embedPieces(context, createPieces(serving, Math.min(serving.count, 14)), region, [0.15, 0.35]);
}

export const plateStew: PlatingStyle<StewDish> = (context, dish) => {
  const vessel = addVessel(context, dish.vessel ?? (dish.side ? 'shallowBowl' : 'bowl'));
  const level = Math.max(1.1, vessel.height - 1.2);
  const surface = vessel.getRegion(level);
  const [sideRegion, stewRegion] = dish.side
    ? splitSurface(surface, context.random.sampleItem([40, 140, 160, 20]))
    : [surface, surface];
  const filling = addFilling(context, dish.liquid, surface, level);
  addSunkPieces(context, dish, stewRegion);
  addMeniscus(context, filling);
  if (dish.side) addComponent(context, dish.side, growRegion(sideRegion, 0.2));
  for (const serving of (dish.top ?? []).map(portion => resolvePortion(context, portion)))
    addTop(context, serving, growRegion(stewRegion, -0.9));
  addFinish(context, dish, growRegion(stewRegion, -0.6));
  return frameVessel(context, vessel);
};
