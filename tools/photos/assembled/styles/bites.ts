import { createEllipse } from '../../layouts/region';
import type { PlatingStyle } from '../../plating';
import type { BiteDish } from '../dishTypes';
import { addFlatPlate } from './flatPlate';
import { addTablePieces } from './loosePieces';
import { addToppings } from './toppings';

export const plateBites: PlatingStyle<BiteDish> = (context, dish) => {
  const { plateRadius } = dish;
  addFlatPlate(context, plateRadius);
  const region = createEllipse(0, 0, plateRadius * 0.86, plateRadius * 0.84, 30);
  addToppings(context, { ...dish, toppings: [dish.bites] }, region);
  if (dish.loosePieces) {
    addTablePieces(context, dish.loosePieces, plateRadius);
    context.scene.vesselRadius += 3;
  }
  const frameWidth = plateRadius * (dish.loosePieces ? 2.3 : 1.96);
  return { target: [0, 0, 1.6], frameWidth, elevation: 50, focusOffset: 1.6 };
};
