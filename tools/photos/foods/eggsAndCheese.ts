// Eggs and cheese.
import type { Food, FoodLibrary } from '../food';
import { defineCube } from '../shapes/cube';
import { defineCurd } from '../shapes/curd';
import { shadeEggFace } from '../shapes/cutFaces';
import { defineDollop } from '../shapes/dollop';
import { defineFriedEgg } from '../shapes/friedEgg';
import { defineMeatPiece } from '../shapes/meatPiece';
import { defineOvoid } from '../shapes/ovoid';
import { defineRibbon } from '../shapes/ribbon';
import { defineStrand } from '../shapes/strand';
import { CAPRESE_SKEWER, DEVILLED_EGG } from './appetisers';
import { FACE_UP, createPiece, createSlice, createSprinkle, createWholeFood } from './foodKinds';
import { EGG_WHITE, FRESH_CHEESE } from './palettes';

const FETA = ['#f0ead8', '#eae0c4', '#e0d2ac'];
const HALLOUMI = ['#f4ead0', '#ecd498', '#d8a050', '#a86028', '#5c2e12'];

const createGratedCheese = (colors: string[], length: number, gramsPerPiece: number): Food =>
  createSprinkle(
    'cheese',
    gramsPerPiece,
    defineStrand({
      length,
      radius: 0.06 + length * 0.04,
      flattening: 0.4,
      bend: 0.2,
      colors,
      irregularity: 0.3,
      roughness: 0.45,
      specular: 0.25,
      resolution: [10, 20],
    }),
    {
      variantCount: 14,
      penetration: 0.13,
      scaleRange: [0.5, 1.2],
      tiltRange: [10, 30],
      tintVariation: 0.02,
    },
  );
const createCurds = (colors: string[]): Food =>
  createPiece('dairy', 6, defineCurd({ size: [3.2, 2.1, 1.15], colors }), {
    variantCount: 6,
    penetration: 0.55,
    scaleRange: [0.65, 1.25],
    tintVariation: 0.03,
  });
const createMeltedCheese = (colors: string[]): Food =>
  createPiece(
    'dairy',
    10,
    defineDollop({
      radius: 1.9,
      height: 0.45,
      colors,
      swirl: 0.03,
      browning: 0.7,
      roughness: 0.2,
    }),
    { ...FACE_UP, variantCount: 3 },
  );

export const EGGS_AND_CHEESE: FoodLibrary = {
  cheddar: {
    grated: createGratedCheese(['#f6d478', '#f0bc50'], 1.8, 0.15),
  },
  'cottage-cheese': {
    dollop: createWholeFood(
      'dairy',
      110,
      defineDollop({
        radius: 3.2,
        height: 2.3,
        colors: ['#f2eddf', '#e6dabc'],
        swirl: 0.08,
        curdHeight: 0.26,
      }),
      { penetration: 0.6 },
    ),
  },
  egg: {
    halves: createWholeFood(
      'dairy',
      27,
      defineOvoid({
        length: 5.4,
        width: 4.1,
        taper: 0.12,
        face: shadeEggFace,
        skinColors: EGG_WHITE,
        skinRoughness: 0.24,
      }),
      { penetration: 0.5 },
    ),
    devilled: DEVILLED_EGG,
    fried: createWholeFood('dairy', 55, defineFriedEgg({ radius: 4.7, browning: 1 }), {
      isDraped: true,
    }),
    poached: createWholeFood('dairy', 55, defineFriedEgg({ radius: 3.2, browning: 0 }), {
      variantCount: 3,
      isDraped: true,
    }),
    ribbons: createPiece(
      'cheese',
      0.5,
      defineCurd({ size: [4, 1.3, 0.26], colors: ['#fcf6e0', '#f8e8a8', '#f4d468'] }),
      { variantCount: 8, scaleRange: [0.55, 1.15], tiltRange: [4, 8] },
    ),
    scrambled: createCurds(['#f8ebbc', '#f6d670', '#eeb840']),
  },
  feta: {
    crumbled: createPiece(
      'dairy',
      1.4,
      defineCube({
        size: [1.1, 0.9, 0.75],
        colors: FETA,
        crumble: 1.4,
        rounding: 0.3,
        roughness: 0.45,
      }),
      { variantCount: 6, scaleRange: [0.5, 1.25], penetration: 0.12, tintVariation: 0.01 },
    ),
  },
  halloumi: {
    slices: createSlice(
      'dairy',
      24,
      defineCube({
        size: [3.2, 6, 0.9],
        colors: HALLOUMI,
        browning: 1.15,
        grillMarkStrength: 0.8,
        rounding: 0.35,
        crumble: 0.3,
      }),
      { variantCount: 3 },
    ),
  },
  mozzarella: {
    torn: createPiece(
      'dairy',
      9,
      defineMeatPiece({
        size: [2.6, 2, 1.3],
        colors: FRESH_CHEESE,
        browning: 0,
        seasoning: 0,
        fibreDepth: 0.03,
        squareness: 2.4,
      }),
      { variantCount: 4, tintVariation: 0.01 },
    ),
    capreseSkewers: CAPRESE_SKEWER,
    melted: createMeltedCheese(['#f6efd8', '#f0dca8']),
  },
  parmesan: {
    grated: createGratedCheese(['#fff3d0', '#fbe6ac'], 0.95, 0.05),
    shavings: createSprinkle(
      'cheese',
      1,
      defineRibbon({
        length: 2.4,
        width: 1.2,
        foldHeight: 0.25,
        foldCount: 1,
        colors: ['#f6eac4', '#eedca4'],
        roughness: 0.5,
      }),
      { penetration: 0.1, tintVariation: 0.02 },
    ),
  },
};
