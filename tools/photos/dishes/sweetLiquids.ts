// Creams and syrups that breakfasts, desserts and snacks share.
import type { Drizzle, Liquid } from '../dish';

export const YOGHURT: Liquid = { color: '#f3efe4', texture: 'whipped' };
export const HONEY: Drizzle = { color: '#f6cc74' };
export const MAPLE_SYRUP: Drizzle = { color: '#e4a858' };
export const PEANUT_BUTTER: Drizzle = { color: '#c48c48', isOpaque: true };
