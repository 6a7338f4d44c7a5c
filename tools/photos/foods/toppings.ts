// Nuts, seeds, pickles, spices and chocolate.
import type { Food, FoodLibrary } from '../food';
import { defineCube } from '../shapes/cube';
import { defineRadialFace } from '../shapes/cutFaces';
import { defineGrain } from '../shapes/grain';
import { definePulse } from '../shapes/pulse';
import { defineRibbon } from '../shapes/ribbon';
import { defineRoundSlice } from '../shapes/roundSlice';
import { createPiece, createSmallPiece, createSprinkle } from './foodKinds';

const CHOCOLATE = ['#4c2c1c', '#382014', '#28160e'];

const createChoppedNuts = (colors: string[], skinColors: string[]): Food =>
  createSprinkle(
    'cereal',
    0.2,
    defineCube({
      size: [0.65, 0.48, 0.36],
      colors,
      skinColors,
      crumble: 1,
      rounding: 0.3,
      roughness: 0.42,
    }),
    { scaleRange: [0.5, 1.3], tiltRange: [40, 180], penetration: 0.08 },
  );
const createFlakes = (colors: string[], length: number, gramsPerPiece: number): Food =>
  createSprinkle(
    'matte',
    gramsPerPiece,
    defineGrain({
      size: [length, length * 0.7, 0.04],
      colors,
      irregularity: 0.45,
      roughness: 0.6,
      specular: 0.2,
      segmentCount: 8,
    }),
    { penetration: 0.02, scaleRange: [0.5, 1.3] },
  );

export const TOPPINGS: FoodLibrary = {
  almonds: {
    flaked: createSprinkle(
      'cereal',
      0.3,
      defineRoundSlice({
        radius: 0.5,
        stretch: 1.8,
        thickness: 0.1,
        face: defineRadialFace({ colors: ['#f2e4c0', '#eedcb0', '#e0bc7c'] }),
        skinColors: ['#cc9858', '#b07438'],
      }),
      { variantCount: 4, tiltRange: [20, 20] },
    ),
    chopped: createChoppedNuts(['#f0e0b8', '#e4c890'], ['#b07038', '#8c5024']),
    whole: createSmallPiece(
      'cereal',
      1.2,
      definePulse({
        size: [2.2, 1.2, 0.75],
        colors: ['#c08448', '#a46430', '#84481e'],
        taper: 0.35,
        bluntness: 0,
        wrinkle: 0.02,
        roughness: 0.5,
      }),
      { tiltRange: [15, 20] },
    ),
  },
  capers: {
    whole: createSprinkle(
      'vegetable',
      0.5,
      definePulse({
        size: [0.75, 0.62, 0.58],
        colors: ['#78783c', '#5c6428', '#444c20'],
        wrinkle: 0.02,
      }),
      { penetration: 0.1 },
    ),
  },
  'chilli-flakes': { flakes: createFlakes(['#d06420', '#a83414', '#701e0c'], 0.3, 0.015) },
  cinnamon: { ground: createFlakes(['#a86430', '#84481e'], 0.11, 0.003) },
  cocoa: { ground: createFlakes(['#64402c', '#482818'], 0.12, 0.01) },
  cumin: {
    seeds: createSprinkle(
      'matte',
      0.02,
      defineGrain({ size: [0.42, 0.1, 0.08], colors: ['#8c6c3c', '#644824'], segmentCount: 6 }),
    ),
  },
  'dark-chocolate': {
    chopped: createSprinkle(
      'sauce',
      0.35,
      defineCube({ size: [0.8, 0.6, 0.4], colors: CHOCOLATE, crumble: 0.5, roughness: 0.36 }),
      { scaleRange: [0.4, 1.3], tiltRange: [40, 40], penetration: 0.1 },
    ),
    shavings: createSprinkle(
      'matte',
      0.12,
      defineRibbon({
        length: 0.8,
        width: 0.6,
        foldHeight: 0.22,
        foldCount: 1,
        colors: CHOCOLATE,
        roughness: 0.4,
      }),
      { scaleRange: [0.4, 1.3], penetration: 0.08 },
    ),
  },
  'desiccated-coconut': {
    shreds: createSprinkle(
      'cheese',
      0.025,
      defineGrain({
        size: [0.45, 0.11, 0.06],
        colors: ['#f8f4ea', '#f0e6d0'],
        bend: 0.2,
        irregularity: 0.3,
        segmentCount: 6,
      }),
      { tintVariation: 0.01 },
    ),
  },
  'nutritional-yeast': { flakes: createFlakes(['#ecd080', '#dcb458'], 0.32, 0.04) },
  olives: {
    whole: createPiece(
      'vegetable',
      3.5,
      definePulse({
        size: [2.1, 1.5, 1.45],
        colors: ['#54303a', '#3c202a', '#28161c'],
        roughness: 0.16,
      }),
      { variantCount: 3 },
    ),
  },
  oregano: { dried: createFlakes(['#6c7038', '#4c5424'], 0.24, 0.01) },
  peanuts: {
    chopped: createChoppedNuts(['#ecd09c', '#dcb070'], ['#dcb070', '#c89050']),
    halves: createSprinkle(
      'cereal',
      0.45,
      definePulse({
        size: [1.25, 0.8, 0.45],
        colors: ['#e8c88c', '#dcb06c', '#c89450'],
        roughness: 0.35,
      }),
      { penetration: 0.1 },
    ),
  },
  'pumpkin-seeds': {
    whole: createSprinkle(
      'cereal',
      0.2,
      defineGrain({
        size: [1.05, 0.55, 0.15],
        colors: ['#84884c', '#5c6c34', '#48542c'],
        taper: 0.35,
        segmentCount: 14,
      }),
    ),
  },
  'sesame-seeds': {
    whole: createSprinkle(
      'matte',
      0.025,
      defineGrain({
        size: [0.29, 0.16, 0.07],
        colors: ['#f3e4bd', '#e8cf9a', '#d2a862'],
        taper: 0.35,
        segmentCount: 8,
      }),
      { penetration: 0.025 },
    ),
  },
  'smoked-paprika': { ground: createFlakes(['#c04818', '#983010'], 0.11, 0.004) },
  thyme: { dried: createFlakes(['#5c6834', '#444c24'], 0.24, 0.01) },
  walnuts: {
    chopped: createChoppedNuts(['#e4cc9c', '#c8a068'], ['#a87038', '#7c4c24']),
  },
};
