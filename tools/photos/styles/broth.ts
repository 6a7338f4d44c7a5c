// Clear soups: food below the surface shows through the broth, and toppings lie on it in groups.
import { parseColor } from '../color';
import { type BrothDish, type Portion, isNoodles, isPortion } from '../dish';
import { addBroth } from '../layouts/broth';
import { getCoveredArea, selectPieces } from '../layouts/coverage';
import { embedPieces, embedPortions } from '../layouts/embed';
import { addFinish } from '../layouts/finish';
import { addMeniscus } from '../layouts/liquid';
import { addStrands } from '../layouts/noodles';
import { resolvePortion } from '../layouts/portion';
import { type Region, createSector, getArea, growRegion } from '../layouts/region';
import { buildRegionMesh } from '../layouts/regionMesh';
import { addWholePieces } from '../layouts/whole';
import type { PlatingContext, PlatingStyle } from '../plating';
import { WHITE_GLAZE_COLOR, applyWhiteGlaze } from '../setting/palette';
import { addVessel } from '../setting/vessel';
import { frameVessel } from './framing';

const DEPTH = 1.5;

function addFloor({ scene }: PlatingContext, region: Region, level: number) {
  const mesh = buildRegionMesh(growRegion(region, 0.2), 0.4, (x, y) => ({
    position: [x, y, level],
    color: parseColor(WHITE_GLAZE_COLOR),
    specular: 0,
  }));
  scene.addInstance({ mesh, material: 'matte' });
}

function addTopping(context: PlatingContext, portion: Portion, region: Region) {
  const serving = resolvePortion(context, portion);
  if (serving.food.kind === 'whole')
    return addWholePieces(context, serving, region, serving.size[2] * 0.2);
  const area = Math.min(getCoveredArea([serving]), getArea(region) * 1.4);
  embedPieces(context, selectPieces([serving], area * 0.6), region, [0.2, 0.5]);
  embedPieces(context, selectPieces([serving], area * 0.4), growRegion(region, -0.5), [0.2, 0.4]);
}

export const plateBroth: PlatingStyle<BrothDish> = (context, dish) => {
  const { submerged = [], floating = [], toppings = [] } = dish;
  const vessel = addVessel(applyWhiteGlaze(context), dish.vessel ?? 'bowl');
  const level = vessel.height - 1.1;
  const bottom = level - DEPTH;
  const floor = vessel.getRegion(bottom);
  const surface = vessel.getRegion(level);
  addFloor(context, floor, bottom);
  for (const noodles of submerged.filter(isNoodles)) {
    addStrands(context, noodles, growRegion(floor, -0.2), 2);
    // A second layer breaks the surface in the middle of the bowl.
    addStrands(context, noodles, growRegion(floor, -1.4), 0.9);
  }
  embedPortions(context, submerged.filter(isPortion), growRegion(floor, 0.4), 0.75, [-0.9, 0.2]);
  const surfaceMesh = addBroth(context, dish.color, vessel.getRegion, bottom, level);
  context.scene.heightField.rasterizeMesh(surfaceMesh);
  embedPortions(context, floating, growRegion(surface, -0.3), 0.32, [0.35, 0.7]);
  const toppingArea = growRegion(surface, -1.1);
  const span = 260 / toppings.length;
  toppings.forEach((portion, index) => {
    const region =
      toppings.length > 1 ? createSector(toppingArea, 205 - index * span, span) : toppingArea;
    addTopping(context, portion, region);
  });
  addMeniscus(context, surfaceMesh);
  addFinish(context, dish, growRegion(surface, -0.8));
  return frameVessel(context, vessel);
};
