// The sector bowl: components side by side, on a bed of the softest one.
import type { Component, SectorDish } from '../dish';
import { addComponent, getComponentKind } from '../layouts/component';
import { addFinish } from '../layouts/finish';
import { growRegion } from '../layouts/region';
import type { PlatingStyle } from '../plating';
import { addVessel } from '../setting/vessel';
import { isDeep, prepareFloor } from './floor';
import { frameVessel } from './framing';
import { sortByLayingOrder } from './layingOrder';
import { createOverlappingSector, partitionVessel } from './partition';

const canFormBed = (component: Component) =>
  ['grain', 'noodles', 'leaf'].includes(getComponentKind(component));

export const plateSectors: PlatingStyle<SectorDish> = (context, dish) => {
  const bed = sortByLayingOrder(
    dish.sectors.filter(canFormBed).map(component => ({ component })),
  )[0];
  const vessel = addVessel(context, dish.vessel ?? (bed ? 'bowl' : 'shallowBowl'));
  const floor = prepareFloor(context, vessel);
  if (bed && isDeep(vessel)) addComponent(context, bed.component, growRegion(floor, -0.3), 0.1);
  for (const sector of sortByLayingOrder(partitionVessel(context, dish.sectors)))
    addComponent(context, sector.component, createOverlappingSector(floor, sector));
  addFinish(context, dish, growRegion(floor, -0.8));
  return frameVessel(context, vessel);
};
