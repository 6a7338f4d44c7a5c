import { plateAssembledDish } from '../assembled';
import type { Dish } from '../dish';
import type { PlatingStyle } from '../plating';
import { plateBroth } from './broth';
import { plateCream } from './cream';
import { plateMainAndSides } from './plate';
import { plateSectors } from './sectors';
import { plateStew } from './stew';
import { plateTossedDish } from './tossed';

export const plateDish: PlatingStyle<Dish> = (context, dish) => {
  switch (dish.style) {
    case 'sectors':
      return plateSectors(context, dish);
    case 'plate':
      return plateMainAndSides(context, dish);
    case 'tossed':
      return plateTossedDish(context, dish);
    case 'stew':
      return plateStew(context, dish);
    case 'broth':
      return plateBroth(context, dish);
    case 'cream':
      return plateCream(context, dish);
    default:
      return plateAssembledDish(context, dish);
  }
};
