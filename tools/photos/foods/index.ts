import type { FoodLibrary } from '../food';
import { EGGS_AND_CHEESE } from './eggsAndCheese';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { LEAVES } from './leaves';
import { MEAT } from './meat';
import { PLANT_PROTEINS } from './plantProteins';
import { ROOTS } from './roots';
import { SEAFOOD } from './seafood';
import { TOPPINGS } from './toppings';
import { VEGETABLES } from './vegetables';

export const FOODS: FoodLibrary = {
  ...EGGS_AND_CHEESE,
  ...FRUIT,
  ...GRAINS,
  ...LEAVES,
  ...MEAT,
  ...PLANT_PROTEINS,
  ...ROOTS,
  ...SEAFOOD,
  ...TOPPINGS,
  ...VEGETABLES,
};
