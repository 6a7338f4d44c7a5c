// Components side by side: the sector bowl, and the plate with a main and sides.
import type { Component, Liquid, PlateDish, SectorDish } from '../dish';
import { addComponent, getComponentKind } from '../layouts/component';
import { addFinish } from '../layouts/finish';
import { addPuree } from '../layouts/liquid';
import { type Region, createRegion, createSector, getDepth, growRegion } from '../layouts/region';
import type { PlatingContext, PlatingStyle } from '../plating';
import { addVessel } from '../setting/vessel';
import { frameVessel, isDeep, prepareFloor } from './framing';
import { divideAngle, estimateArea, sortByLayingOrder } from './partition';

/** Neighbouring sectors overlap by this distance, which leaves no gap between them. */
const OVERLAP = 0.45;
const SAUCE_DEPTH = 0.4;

/** Returns the region of the first component, which lies in front, left or right of the centre. */
function addSectors(
  context: PlatingContext,
  components: Component[],
  floor: Region,
  sauce?: Liquid,
): Region {
  const [firstArea, ...otherAreas] = components.map(component => estimateArea(context, component));
  const otherAreaSum = otherAreas.reduce((sum, area) => sum + area, 0);
  const areas = [
    Math.min(firstArea * 1.15, otherAreaSum * (otherAreas.length > 1 ? 0.95 : 1.35)) || 1,
    ...otherAreas,
  ];
  const direction = context.random.sampleItem([-1, 1]);
  const sectors = divideAngle(areas, 0, 360 * direction);
  const isCarved = getComponentKind(components[0]) === 'carved';
  const rotation =
    -90 + context.random.sampleItem([-1, 1]) * (isCarved ? 52 : 24) - sectors[0].angle;
  const entries = components.map((component, index) => {
    const sector = createSector(
      growRegion(floor, -OVERLAP),
      sectors[index].angle + rotation,
      sectors[index].span,
    );
    const region =
      components.length === 1 ? floor : createRegion((x, y) => getDepth(sector, x, y) + OVERLAP);
    return { component, region };
  });
  if (sauce) addPuree(context, sauce, growRegion(entries[0].region, -0.3), SAUCE_DEPTH);
  for (const { component, region } of sortByLayingOrder(entries))
    addComponent(context, component, region);
  return entries[0].region;
}

const canFormBed = (component: Component) =>
  ['grain', 'noodles', 'leaf'].includes(getComponentKind(component));

export const plateSectors: PlatingStyle<SectorDish> = (context, dish) => {
  const bed = sortByLayingOrder(
    dish.sectors.filter(canFormBed).map(component => ({ component })),
  )[0];
  const vessel = addVessel(context, dish.vessel ?? (bed ? 'bowl' : 'shallowBowl'));
  const floor = prepareFloor(context, vessel);
  if (bed && isDeep(vessel)) addComponent(context, bed.component, growRegion(floor, -0.3), 0.1);
  addSectors(context, dish.sectors, floor);
  addFinish(context, dish, growRegion(floor, -0.8));
  return frameVessel(context, vessel);
};

export const plateMainAndSides: PlatingStyle<PlateDish> = (context, dish) => {
  const vessel = addVessel(context, dish.vessel ?? 'plate');
  const floor = prepareFloor(context, vessel);
  const mainRegion = addSectors(context, [dish.main, ...dish.sides], floor, dish.sauce);
  const { center, radii, angle } = mainRegion;
  addFinish(
    context,
    { dollop: dish.dollop, drizzle: dish.drizzle },
    { center, angle, radii: [radii[0] * 0.85, radii[1] * 0.85] },
  );
  addFinish(context, { garnish: dish.garnish }, growRegion(floor, -0.8));
  return frameVessel(context, vessel);
};
