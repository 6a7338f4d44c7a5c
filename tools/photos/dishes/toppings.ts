// Toppings that breakfasts and desserts share.
import type { Drizzle, Portion } from '../dish';

export const HONEY: Drizzle = { color: '#f6cc74' };
export const MAPLE_SYRUP: Drizzle = { color: '#ecbc74' };
export const PEANUT_BUTTER: Drizzle = { color: '#b87c3c', isOpaque: true };
export const CHOCOLATE_SHAVINGS: Portion = {
  food: 'dark-chocolate:shavings',
  scale: 0.7,
  share: 4,
};
