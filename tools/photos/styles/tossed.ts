// One heap that fills the vessel, with an optional component on top.
import type { Component, TossedDish } from '../dish';
import { addComponent, getComponentKind } from '../layouts/component';
import { addFinish } from '../layouts/finish';
import { addHeap } from '../layouts/heap';
import { type Region, createEllipse, getArea, growRegion } from '../layouts/region';
import type { PlatingContext, PlatingStyle } from '../plating';
import { addVessel } from '../setting/vessel';
import { isDeep, prepareFloor } from './floor';
import { frameVessel } from './framing';
import { estimateArea } from './partition';

function addTop(context: PlatingContext, top: Component, floor: Region) {
  const kind = getComponentKind(top);
  const isLaidOut = kind === 'carved' || kind === 'whole' || kind === 'slice';
  const area = Math.min(estimateArea(context, top), getArea(floor) * (isLaidOut ? 0.62 : 0.36));
  const radius = Math.sqrt(area / Math.PI);
  const elongation = isLaidOut ? 1.28 : 1.05;
  const angle = 90 + context.random.sampleItem([-1, 1]) * (kind === 'carved' ? 35 : 62);
  addComponent(
    context,
    top,
    createEllipse(0, -0.3, radius * elongation, radius / elongation, angle),
    0.6,
  );
}

export const plateTossedDish: PlatingStyle<TossedDish> = (context, dish) => {
  const vessel = addVessel(context, dish.vessel ?? 'shallowBowl');
  const floor = prepareFloor(context, vessel);
  const height = (isDeep(vessel) ? 2 : 1.3) * (dish.top ? 0.55 : 1);
  addHeap(context, dish, floor, vessel.aspectRatio ? 0.4 : height);
  if (dish.top) addTop(context, dish.top, floor);
  addFinish(context, dish, growRegion(floor, -1));
  return frameVessel(context, vessel);
};
