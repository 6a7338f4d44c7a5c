// The glazes, table surfaces and cloths that pictures rotate through.
import type { Glaze, PlatingContext } from '../plating';
import { Random, hashString } from '../random';

export interface TableSurface {
  pattern: 'marble' | 'plaster' | 'wood';
  /** From dark to light. */
  colors: string[];
}

export interface TableSetting {
  glaze: Glaze;
  surface: TableSurface;
  /** `angle` is the direction in degrees from the vessel to the cloth. */
  cloth: { color: string; stripeColor?: string; angle: number };
  /** Degrees added to the camera's elevation. */
  elevationOffset: number;
}

const PALE_GLAZES = [
  { color: '#e6e4da', rimColor: '#9a8262' },
  { color: '#ecebe6', rimColor: '#2f4a78' },
  { color: '#d5ddd2', rimColor: '#9a8262' },
  { color: '#e2d6c0', rimColor: '#7a5c3c' },
];
const COLORED_GLAZES = [
  { color: '#84979a', rimColor: '#6a5236' },
  { color: '#93a9b4', rimColor: '#8a7458' },
  { color: '#3c5068', rimColor: '#a08a6a' },
  { color: '#3a3b3d', rimColor: '#7a6a56' },
  { color: '#8f9e86', rimColor: '#6a5236' },
  { color: '#446a6a', rimColor: '#b09a76' },
];
const SURFACES: TableSurface[] = [
  { pattern: 'marble', colors: ['#b5ada2', '#d9d4ca', '#e6e2da'] },
  { pattern: 'marble', colors: ['#9fa3a6', '#d2d4d4', '#e4e4e2'] },
  { pattern: 'plaster', colors: ['#bfae96', '#d6c8b2', '#e2d7c5'] },
  { pattern: 'plaster', colors: ['#93a29a', '#aebbb2', '#c2ccc3'] },
  { pattern: 'plaster', colors: ['#c2a496', '#d8bfb2', '#e3d0c4'] },
  { pattern: 'plaster', colors: ['#8b99a6', '#a9b5bf', '#bfc8cf'] },
  { pattern: 'plaster', colors: ['#3e4144', '#54585b', '#6a6d6f'] },
  { pattern: 'wood', colors: ['#9c7c58', '#bd9f78', '#d0b892'] },
  { pattern: 'wood', colors: ['#54402f', '#755a42', '#8f7356'] },
];
const CLOTHS = [
  { color: '#c4b9a6' },
  { color: '#9aa6a6' },
  { color: '#a3ac98' },
  { color: '#b98a72' },
  { color: '#ad9868' },
  { color: '#66788c' },
  { color: '#dcd6c8', stripeColor: '#586e8c' },
  { color: '#d8cfbe', stripeColor: '#a85a48' },
];

/** The same `key` always selects the same setting. Pale food needs a coloured glaze. */
export function selectTableSetting(key: string, isPaleFood: boolean): TableSetting {
  const random = new Random(hashString(key));
  const glazes = isPaleFood ? COLORED_GLAZES : [...PALE_GLAZES, ...PALE_GLAZES, ...COLORED_GLAZES];
  return {
    glaze: random.sampleItem(glazes),
    surface: random.sampleItem(SURFACES),
    cloth: { ...random.sampleItem(CLOTHS), angle: random.sampleItem([38, 142, 150, 30, 215, -35]) },
    elevationOffset: random.sampleUniform(-4, 8),
  };
}

export const WHITE_GLAZE_COLOR = '#eeebe2';

/** A clear liquid tints the glaze behind it, so only a white glaze keeps its colour true. */
export function applyWhiteGlaze(context: PlatingContext): PlatingContext {
  return { ...context, glaze: { ...context.glaze, color: WHITE_GLAZE_COLOR } };
}
