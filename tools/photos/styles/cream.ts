// Yoghurt, porridge and smoothie bowls with a crescent of toppings.
import type { CreamDish } from '../dish';
import { addComponent } from '../layouts/component';
import { addFinish } from '../layouts/finish';
import { addFilling, addMeniscus } from '../layouts/liquid';
import { createRegion, createSector, getDepth, growRegion } from '../layouts/region';
import { DEGREE } from '../math';
import type { PlatingStyle } from '../plating';
import { addVessel } from '../setting/vessel';
import { getLength } from '../vector';
import { frameVessel } from './framing';
import { sortByLayingOrder } from './layingOrder';
import { divideAngle, estimateArea } from './partition';

/** Degrees of the bowl that one, two, and three or more toppings take. */
const TOTAL_SPANS = [150, 190, 235];

export const plateCream: PlatingStyle<CreamDish> = (context, dish) => {
  const { random } = context;
  const vessel = addVessel(context, dish.vessel ?? 'smallBowl');
  const level = Math.max(1.1, vessel.height - 0.95);
  const surface = vessel.getRegion(level);
  const filling = addFilling(context, dish.cream, surface, level);
  const middleAngle = 90 + random.sampleSigned(55);
  const span =
    TOTAL_SPANS[Math.min(dish.toppings.length, TOTAL_SPANS.length) - 1] *
    random.sampleItem([-1, 1]);
  const cutoutX = -3 * Math.cos(middleAngle * DEGREE);
  const cutoutY = -3 * Math.sin(middleAngle * DEGREE);
  const crescent = createRegion((x, y) =>
    Math.min(getDepth(surface, x, y) - 0.35, getLength(x - cutoutX, y - cutoutY) - 2.6),
  );
  const areas = dish.toppings.map(topping => estimateArea(context, topping));
  const entries = divideAngle(areas, middleAngle - span / 2, span).map((sector, index) => ({
    component: dish.toppings[index],
    region: createSector(crescent, sector.angle, sector.span + 6, [cutoutX * 0.3, cutoutY * 0.3]),
  }));
  for (const { component, region } of sortByLayingOrder(entries))
    addComponent(context, component, region, 0.2);
  addMeniscus(context, filling);
  addFinish(context, dish, growRegion(surface, -0.9));
  return { ...frameVessel(context, vessel), focusOffset: 0.6 };
};
