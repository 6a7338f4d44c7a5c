// Colours and liquids that several dishes share.
import type { Drizzle, Liquid } from '../dish';

export const SOY_GLAZE = '#a05a1e';
export const TOMATO_SAUCE = '#bc4c16';
export const PAPRIKA_RUB = '#c8682a';
export const EGG_NOODLE = '#ecc873';
export const RICE_NOODLE = '#efe7d2';
export const SPAGHETTI = '#efcf85';
export const HERB_FLECK = '#47651e';

export const YOGHURT: Liquid = { color: '#f4f0e4', texture: 'whipped' };
export const YOGHURT_DRIZZLE: Drizzle = { color: '#f4eedd', isOpaque: true };
export const TOMATO_STEW: Liquid = { color: '#ac3e14', texture: 'chunky', flecks: ['#3c3412'] };
