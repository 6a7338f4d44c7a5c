import { createEllipse } from '../../layouts/region';
import type { PlatingStyle } from '../../plating';
import type { BiteDish } from '../dishTypes';
import { addFlatPlate } from './plate';
import { addToppings } from './toppings';

export const plateBites: PlatingStyle<BiteDish> = (context, dish) => {
  const { plateRadius } = dish;
  addFlatPlate(context, plateRadius);
  const region = createEllipse(0, 0, plateRadius * 0.86, plateRadius * 0.84, 30);
  addToppings(context, { ...dish, toppings: [dish.bites] }, region);
  return { target: [0, 0, 1.6], frameWidth: plateRadius * 1.96, elevation: 50, focusOffset: 1.6 };
};
