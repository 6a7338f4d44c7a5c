// Soya, seitan and pulses. Beans are weighed drained; lentils and soya mince are weighed dry.
import type { Food, FoodLibrary } from '../food';
import { defineChunk } from '../shapes/chunk';
import { type CubeOptions, defineCube } from '../shapes/cube';
import { defineGrain } from '../shapes/grain';
import { defineMeatPiece } from '../shapes/meatPiece';
import { definePulse } from '../shapes/pulse';
import type { Vector3 } from '../vector';
import {
  createGrain,
  createPiece,
  createSlice,
  createSmallPiece,
  createWholeFood,
} from './foodKinds';

const TOFU = ['#f0deac', '#e6ba64', '#cc8834', '#9c581c', '#643210'];
const SMOKED_TOFU = ['#ecd8ac', '#dcb470', '#c08440', '#945424', '#5c3012'];
const TEMPEH = ['#e0bc78', '#c89048', '#a86428', '#784018', '#44220c'];
const SEITAN = ['#dcbc8c', '#c49458', '#a46830', '#70401a', '#3c1e0c'];
const CHICKPEA = {
  size: [1.15, 1.02, 0.98] as Vector3,
  beak: 0.11,
  wrinkle: 0.01,
  roughness: 0.34,
};

const createCrumbles = (colors: string[], gramsPerPiece: number): Food =>
  createPiece(
    'sauce',
    gramsPerPiece,
    defineChunk({
      radius: 0.6,
      lobeCount: 12,
      lobeRadius: 0.27,
      relief: 0.45,
      colors,
      roughness: 0.28,
      specular: 0.45,
    }),
    {
      variantCount: 6,
      penetration: 0.34,
      scaleRange: [0.6, 1.3],
      tiltRange: [50, 50],
      tintVariation: 0.1,
    },
  );

function createBlockCuts(colors: string[], texture: Partial<CubeOptions>): Record<string, Food> {
  const fried = { colors, browning: 1.15, seasoning: 0.15, ...texture };
  return {
    cubes: createPiece('pasta', 10, defineCube({ ...fried, size: 2 })),
    slices: createSlice(
      'pasta',
      22,
      defineCube({
        ...fried,
        size: [2.6, 6, 0.9],
        browning: 1,
        grillMarkStrength: 0.8,
        rounding: 0.25,
      }),
      { variantCount: 3 },
    ),
  };
}

export const PLANT_PROTEINS: FoodLibrary = {
  'black-beans': {
    whole: createSmallPiece(
      'sauce',
      0.8,
      definePulse({
        size: [1.2, 0.78, 0.62],
        colors: ['#3c2428', '#26181c', '#1a1216'],
        bend: 0.08,
        hilumColor: '#c8b8a8',
        roughness: 0.22,
      }),
    ),
  },
  chickpeas: {
    whole: createSmallPiece(
      'pasta',
      1,
      definePulse({ ...CHICKPEA, colors: ['#e8c888', '#dcb46c', '#cca058'] }),
    ),
    roasted: createSmallPiece(
      'pasta',
      1,
      definePulse({
        ...CHICKPEA,
        colors: ['#e4b460', '#d49440', '#bc7430'],
        browning: 0.55,
        wrinkle: 0.018,
      }),
    ),
  },
  edamame: {
    whole: createSmallPiece(
      'vegetable',
      0.9,
      definePulse({
        size: [1.35, 0.95, 0.7],
        colors: ['#a8b858', '#8ca444', '#748c34'],
        bend: 0.06,
        hilumColor: '#c8d48c',
      }),
    ),
  },
  'green-lentils': {
    cooked: createGrain(
      'sauce',
      0.08,
      defineGrain({
        size: [0.62, 0.56, 0.28],
        colors: ['#b09458', '#8c7040', '#685030'],
        roughness: 0.28,
      }),
      18,
    ),
  },
  'kidney-beans': {
    whole: createSmallPiece(
      'sauce',
      1.2,
      definePulse({
        size: [1.7, 0.9, 0.72],
        colors: ['#8c3428', '#70221e', '#541818'],
        bend: 0.13,
        hilumColor: '#d8b8a0',
        roughness: 0.22,
      }),
    ),
  },
  peas: {
    whole: createSmallPiece(
      'vegetable',
      0.5,
      definePulse({
        size: [0.88, 0.84, 0.8],
        colors: ['#94ac40', '#78942c', '#608024'],
        bluntness: 0,
      }),
    ),
  },
  'red-lentils': {
    cooked: createGrain(
      'pasta',
      0.035,
      defineGrain({
        size: [0.55, 0.5, 0.2],
        colors: ['#f0bc60', '#e49c40', '#d88834'],
        irregularity: 0.15,
      }),
      22,
    ),
  },
  seitan: {
    strips: createPiece(
      'meat',
      9,
      defineMeatPiece({
        size: [4.6, 2.2, 0.7],
        colors: SEITAN,
        browning: 0.95,
        squareness: 6,
        curl: 0.25,
      }),
      { tiltRange: [8, 25] },
    ),
    chunks: createPiece(
      'meat',
      11,
      defineMeatPiece({ size: [2.8, 2.2, 1.6], colors: SEITAN, browning: 0.95 }),
    ),
  },
  'silken-tofu': {
    block: createWholeFood(
      'dairy',
      125,
      defineCube({
        size: [6, 5, 3],
        colors: ['#f0e8d0', '#eadfc0'],
        rounding: 0.1,
        roughness: 0.18,
      }),
    ),
  },
  'smoked-tofu': createBlockCuts(SMOKED_TOFU, { crumble: 0.2 }),
  'soy-mince': {
    crumbled: createCrumbles(['#b8885a', '#986238', '#744220', '#4a260e'], 0.5),
  },
  tempeh: createBlockCuts(TEMPEH, { beanColor: '#d8a858' }),
  tofu: {
    ...createBlockCuts(TOFU, { crumble: 0.25 }),
    plain: createPiece(
      'dairy',
      8,
      defineCube({
        size: 1.8,
        colors: ['#ece0bc', '#e0cc9c', '#d4b880'],
        crumble: 0.45,
        rounding: 0.07,
      }),
      { tintVariation: 0.01 },
    ),
    scrambled: createCrumbles(['#f6e08c', '#f0cc5c', '#e4b040'], 1.9),
  },
  'white-beans': {
    whole: createSmallPiece(
      'pasta',
      1.1,
      definePulse({
        size: [1.6, 0.88, 0.72],
        colors: ['#f0e4c8', '#e8d6b0', '#dcc498'],
        bend: 0.09,
        hilumColor: '#d0b484',
        roughness: 0.3,
      }),
      { tintVariation: 0.03 },
    ),
  },
  sweetcorn: {
    kernels: createSmallPiece(
      'vegetable',
      0.4,
      definePulse({
        size: [0.85, 0.8, 0.5],
        colors: ['#f6d048', '#f0bc2c', '#e8ac20'],
        taper: 0.28,
        bluntness: 0.55,
        tipColor: '#f4e4a4',
        roughness: 0.2,
      }),
      { tintVariation: 0.04 },
    ),
  },
};
