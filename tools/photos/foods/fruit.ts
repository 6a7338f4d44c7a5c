// Fresh, frozen and dried fruit.
import type { Food, FoodLibrary } from '../food';
import { defineAggregateBerry, defineBerry } from '../shapes/berry';
import { defineCitrus } from '../shapes/citrus';
import { defineCoredSlice } from '../shapes/coredSlice';
import { defineCrescent } from '../shapes/crescent';
import { defineCube } from '../shapes/cube';
import { defineHollowFace, defineRadialFace, shadeStrawberryFace } from '../shapes/cutFaces';
import { alignWithY } from '../shapes/deformation';
import { defineOvoid } from '../shapes/ovoid';
import { definePulse } from '../shapes/pulse';
import { defineRoundSlice } from '../shapes/roundSlice';
import { defineTruffle } from '../shapes/truffle';
import type { Vector3 } from '../vector';
import { BAKED_APPLE_HALF } from './appetisers';
import { FACE_UP, createPiece, createSlice, createSmallPiece, createWholeFood } from './foodKinds';

const LEMON = {
  peelColor: '#e8bc22',
  pithColor: '#ebe2ba',
  fleshColors: ['#e6d692', '#d8bf5c', '#bf9e38'],
};
const LIME = {
  peelColor: '#5c8c20',
  pithColor: '#dce4ac',
  fleshColors: ['#ccd488', '#acbc58', '#8ca03c'],
};
const ORANGE = {
  peelColor: '#ec8418',
  pithColor: '#f2dcac',
  fleshColors: ['#f6b450', '#f09424', '#e07814'],
};
const APPLE_FLESH = ['#eadca8', '#f0e6bc', '#ece2ac'];
const MANGO_FLESH = ['#f8c038', '#f4a820', '#ec9418'];
const PEACH_FLESH = ['#dc7038', '#f4b448', '#f6bc50', '#f2a840'];
const PINEAPPLE_FLESH = ['#f6e8b0', '#f6e090', '#f2c848', '#e8b030'];
const BERRY: Partial<Food> = {
  variantCount: 5,
  penetration: 0.2,
  scaleRange: [0.85, 1.15],
  tiltRange: [70, 70],
  settleAngle: 0,
  tintVariation: 0.1,
};

const strawberry = {
  length: 3.5,
  width: 2.8,
  taper: 0.3,
  skinColors: ['#d83424', '#c01c18', '#a41214'],
  seedColor: '#d8b04c',
};
const bananaSlice = {
  radius: 1.48,
  thickness: 0.6,
  fleshColors: ['#f0dfb4', '#e9d198', '#dcbc7a'],
  coreColor: '#d2ac6a',
  seedColor: '#5e402a',
  edgeColor: '#e2c78c',
};
const fruitSlice = { size: [5.8, 1.8, 0.75] as Vector3, bendRadius: 4, taper: 0.95, wedge: 0.7 };

export const FRUIT: FoodLibrary = {
  apple: {
    slices: createSlice(
      'fruit',
      10,
      alignWithY(
        defineCrescent({
          ...fruitSlice,
          bendRadius: 5,
          colors: APPLE_FLESH,
          skinColor: '#bc3424',
          roughness: 0.3,
        }),
      ),
    ),
    bakedHalves: BAKED_APPLE_HALF,
    cooked: createPiece(
      'fruit',
      3.5,
      defineCube({
        size: 1.35,
        colors: ['#ecc878', '#dca450', '#b87430', '#84481c'],
        browning: 0.8,
        rounding: 0.3,
        roughness: 0.16,
      }),
    ),
  },
  banana: {
    slices: createSlice('fruit', 7, defineCoredSlice(bananaSlice), { rowPitch: 14 }),
    caramelised: createSlice(
      'fruit',
      9,
      defineRoundSlice({
        radius: 1.5,
        thickness: 0.8,
        stretch: 1.25,
        face: defineRadialFace({
          colors: ['#c89c58', '#dcb874', '#ecd498', '#e8cc88'],
          seeds: { color: '#6c4828', radius: 0.2, width: 0.07, count: 6 },
        }),
        skinColors: ['#e8cc88', '#d8ac5c'],
        browning: 0.95,
      }),
    ),
  },
  blueberries: {
    whole: createPiece(
      'matte',
      1.8,
      defineBerry({ radius: 0.66, skinColor: '#151220', bloomColor: '#64708e' }),
      BERRY,
    ),
  },
  cherries: {
    whole: createPiece(
      'redFruit',
      5,
      definePulse({
        size: [1.9, 1.85, 1.65],
        colors: ['#8c1020', '#640a18', '#440610'],
        beak: 0.03,
        bluntness: 0.1,
        roughness: 0.12,
      }),
      BERRY,
    ),
  },
  dates: {
    chopped: createSmallPiece(
      'sauce',
      1.2,
      defineCube({
        size: [1.2, 0.85, 0.6],
        colors: ['#945428', '#6c3418', '#44200e'],
        skinColors: ['#542410', '#38160a'],
        rounding: 0.4,
        crumble: 0.6,
      }),
    ),
    whole: createPiece(
      'sauce',
      7,
      definePulse({
        size: [3.4, 1.7, 1.4],
        colors: ['#8c4820', '#602810', '#3c180a'],
        bluntness: 0.35,
        wrinkle: 0.05,
        roughness: 0.22,
      }),
      { variantCount: 3, tiltRange: [8, 40] },
    ),
    cocoaBalls: createWholeFood('matte', 4, defineTruffle(1.75), { variantCount: 4 }),
  },
  lemon: {
    wedge: createWholeFood(
      'fruit',
      15,
      defineCitrus({ ...LEMON, radius: 2.4, depth: 0.8, isHalved: true }),
      { settleAngle: 25 },
    ),
  },
  lime: {
    wedge: createWholeFood(
      'fruit',
      12,
      defineCitrus({ ...LIME, radius: 2.1, depth: 0.8, isHalved: true }),
      { settleAngle: 25 },
    ),
  },
  mango: {
    cubes: createPiece(
      'fruit',
      4,
      defineCube({ size: 1.5, colors: MANGO_FLESH, rounding: 0.22, roughness: 0.16 }),
    ),
  },
  orange: {
    slices: createSlice(
      'fruit',
      14,
      defineCitrus({ ...ORANGE, radius: 2.7, depth: 0.55, isHalved: true }),
      { variantCount: 2 },
    ),
    rounds: createSlice(
      'fruit',
      28,
      defineCitrus({ ...ORANGE, pithColor: '#f6c880', radius: 2.6, depth: 0.55 }),
      { variantCount: 2 },
    ),
  },
  peach: {
    slices: createSlice(
      'fruit',
      12,
      alignWithY(
        defineCrescent({
          ...fruitSlice,
          size: [5.4, 1.7, 1.1],
          bendRadius: 2.9,
          colors: PEACH_FLESH,
          skinColor: '#c43c28',
        }),
      ),
    ),
    grilledHalves: createWholeFood(
      'fruit',
      65,
      defineOvoid({
        length: 6,
        width: 5.8,
        face: defineHollowFace(['#a83420', ...PEACH_FLESH], 1),
        skinColors: ['#e8883c', '#c84428', '#a02c24'],
        browning: 0.2,
        skinRoughness: 0.45,
      }),
    ),
  },
  pineapple: {
    chunks: createPiece(
      'fruit',
      6,
      defineRoundSlice({
        radius: 3.4,
        thickness: 1,
        portion: 'eighth',
        holeFraction: 0.3,
        stretch: 1,
        face: defineRadialFace({ colors: PINEAPPLE_FLESH, fibre: 0.3 }),
        skinColors: PINEAPPLE_FLESH.slice(2),
      }),
      { ...FACE_UP, variantCount: 4, revision: 1 },
    ),
  },
  raspberries: {
    whole: createPiece(
      'redFruit',
      4.5,
      defineAggregateBerry({
        radius: 0.78,
        height: 1.8,
        drupeletCount: 96,
        colors: ['#8c0c1a', '#bc1e2e', '#d64c58'],
      }),
      { ...BERRY, variantCount: 4, penetration: 0.1, tiltRange: [140, 60] },
    ),
  },
  strawberries: {
    halves: createPiece('redFruit', 8, defineOvoid({ ...strawberry, face: shadeStrawberryFace }), {
      variantCount: 4,
      tiltRange: [20, 110],
    }),
    slices: createSlice(
      'redFruit',
      5,
      defineOvoid({ ...strawberry, face: shadeStrawberryFace, thickness: 0.5 }),
    ),
    whole: createPiece('redFruit', 15, defineOvoid(strawberry), { variantCount: 3 }),
  },
};
