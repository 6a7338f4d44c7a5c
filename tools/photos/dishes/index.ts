// One file of dish descriptions per recipe file.
import type { DishTable } from '../dish';
import { DISHES as BULK } from './bulk';
import { DISHES as DESSERTS } from './desserts';
import { DISHES as MEAT } from './meat';
import { DISHES as POULTRY } from './poultry';
import { DISHES as SAVOURY_BREAKFASTS } from './savoury-breakfasts';
import { DISHES as SEAFOOD } from './seafood';
import { DISHES as SNACKS } from './snacks';
import { DISHES as SWEET_BREAKFASTS } from './sweet-breakfasts';
import { DISHES as VEGAN_MAINS } from './vegan-mains';
import { DISHES as VEGETARIAN_MAINS } from './vegetarian-mains';

export const DISHES: DishTable = {
  ...BULK,
  ...DESSERTS,
  ...MEAT,
  ...POULTRY,
  ...SAVOURY_BREAKFASTS,
  ...SEAFOOD,
  ...SNACKS,
  ...SWEET_BREAKFASTS,
  ...VEGAN_MAINS,
  ...VEGETARIAN_MAINS,
};
