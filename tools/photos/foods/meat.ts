// Cooked meat. Weights are raw.
import type { Food, FoodLibrary } from '../food';
import { defineChunk } from '../shapes/chunk';
import { defineCube } from '../shapes/cube';
import { defineSpeckledFace } from '../shapes/cutFaces';
import { defineMeatPiece } from '../shapes/meatPiece';
import { definePatty } from '../shapes/patty';
import { defineRibbon } from '../shapes/ribbon';
import { defineRoundSlice } from '../shapes/roundSlice';
import type { ShapeGenerator } from '../shapes/shapeGenerator';
import { defineSkewer } from '../shapes/skewer';
import type { Vector3 } from '../vector';
import {
  FACE_UP,
  createCarvedFood,
  createPiece,
  createSmallPiece,
  createWholeFood,
} from './foodKinds';

const POULTRY = ['#f0deb8', '#e6c07c', '#d09840', '#a86420', '#6c3812', '#30180a'];
const POACHED_POULTRY = ['#ecdab8', '#e0c494', '#cca870', '#b0844c'];
const THIGH = ['#e8c890', '#d8a450', '#bc7828', '#904c16', '#582a0c', '#26150a'];
const BEEF = ['#c8987c', '#ac7848', '#885222', '#562c10', '#281408'];
const PORK = ['#e8ccac', '#d8a870', '#bc7c3c', '#8c4c20', '#502610'];
const BROWNED_MINCE = ['#b8885a', '#986238', '#744220', '#4a260e', '#28140a'];
const PALE_MINCE = ['#e0c090', '#cca064', '#ac7438', '#7c481e', '#44240e'];
const HAM = ['#e8b0a0', '#dc9488', '#d08078'];
const POULTRY_CRUST = ['#e8c892', '#d4a056', '#b4722e', '#824618', '#4e280e', '#26150a'];
const RED_MEAT_CRUST = ['#b07c48', '#8c5426', '#683816', '#48240e', '#2c1608', '#1a0e06'];

const defineMeatChunk = (colors: string[]): ShapeGenerator =>
  defineMeatPiece({ size: [3, 2.3, 1.7], colors, browning: 1, squareness: 4 });

/** The cuts that every whole muscle shares. */
function createMuscleCuts(colors: string[]): Record<string, Food> {
  return {
    chunks: createPiece('meat', 14, defineMeatChunk(colors), { penetration: 0.35 }),
    strips: createPiece(
      'meat',
      12,
      defineMeatPiece({ size: [5, 2.2, 0.7], colors, browning: 1, squareness: 6, curl: 0.3 }),
      {
        tiltRange: [8, 25],
        penetration: 0.3,
      },
    ),
    skewers: createWholeFood(
      'meat',
      80,
      defineSkewer({
        pieces: [0, 1, 2].map(() =>
          defineMeatPiece({ size: [2.4, 3, 2.1], colors, browning: 1.05, grillMarkStrength: 0.8 }),
        ),
        pieceCount: 5,
        spacing: 2.2,
      }),
    ),
  };
}

function createPoultryCuts(): Record<string, Food> {
  const breast = {
    size: [12.5, 7.2, 2.7] as Vector3,
    sliceCount: 9,
    crustColors: POULTRY_CRUST,
    interiorColors: ['#f3e4cc', '#e8cfae', '#cfa880'],
    grillMarkStrength: 1,
  };
  return {
    sliced: createCarvedFood(190, breast),
    ...createMuscleCuts(POULTRY),
    shredded: createPiece(
      'meat',
      4,
      defineMeatPiece({
        size: [3.5, 1.3, 0.65],
        colors: POACHED_POULTRY,
        browning: 0.55,
        seasoning: 0.05,
        fibreDepth: 0.06,
        squareness: 3,
        curl: 0.15,
        roughness: 0.3,
      }),
      { variantCount: 7, tiltRange: [12, 60] },
    ),
    poached: createPiece(
      'meat',
      7,
      defineMeatPiece({
        size: [4.2, 1.7, 0.7],
        colors: ['#f0dfc0', '#e4cca0', '#d0b078', '#b88c50'],
        browning: 0.7,
        seasoning: 0.04,
        fibreDepth: 0.055,
        curl: 0.12,
        roughness: 0.26,
      }),
      { variantCount: 6, tiltRange: [10, 25] },
    ),
    whole: createWholeFood(
      'meat',
      180,
      defineMeatPiece({
        size: [11.5, 6.6, 2.3],
        colors: POULTRY,
        browning: 0.9,
        seasoning: 0.9,
        grillMarkStrength: 1,
        squareness: 2.4,
      }),
      { variantCount: 1 },
    ),
  };
}

function createMinceCuts(colors: string[]): Record<string, Food> {
  const fleckColors = ['#485820'];
  return {
    crumbled: createPiece(
      'sauce',
      1.5,
      defineChunk({
        radius: 0.62,
        lobeCount: 16,
        lobeRadius: 0.23,
        relief: 0.5,
        colors: colors.slice(0, 4),
        roughness: 0.24,
        specular: 0.45,
      }),
      {
        variantCount: 6,
        penetration: 0.36,
        scaleRange: [0.6, 1.3],
        tiltRange: [50, 50],
        tintVariation: 0.14,
      },
    ),
    meatballs: createPiece(
      'meat',
      28,
      definePatty({ size: [3.4, 3.3, 3.1], colors, fleckColors }),
      { variantCount: 3, scaleRange: [0.95, 1.05] },
    ),
    kofte: createWholeFood(
      'meat',
      48,
      definePatty({
        size: [5.6, 3.7, 2.2],
        colors,
        fleckColors,
        flatness: 3,
        grillMarkStrength: 1,
      }),
    ),
  };
}

export const MEAT: FoodLibrary = {
  'beef-mince': createMinceCuts(BROWNED_MINCE),
  'beef-steak': {
    sliced: createCarvedFood(180, {
      size: [12, 6.8, 2.5],
      sliceCount: 9,
      crustColors: RED_MEAT_CRUST,
      interiorColors: ['#dc9470', '#c86c50', '#a45434'],
      grillMarkStrength: 0.8,
    }),
    ...createMuscleCuts(BEEF),
  },
  'chicken-breast': createPoultryCuts(),
  'chicken-thigh': {
    whole: createWholeFood(
      'meat',
      95,
      defineMeatPiece({
        size: [7.4, 6, 2.2],
        colors: THIGH,
        browning: 1,
        seasoning: 0.9,
        grillMarkStrength: 0.4,
        squareness: 2.8,
        curl: 0.2,
      }),
    ),
    sliced: createCarvedFood(180, {
      size: [11.5, 6.6, 2.3],
      sliceCount: 8,
      crustColors: THIGH,
      interiorColors: ['#e8d0b0', '#d8b890', '#b89068'],
      grillMarkStrength: 0.5,
    }),
    ...createMuscleCuts(THIGH),
  },
  chorizo: {
    slices: createPiece(
      'meat',
      3.5,
      defineRoundSlice({
        radius: 1.25,
        thickness: 0.42,
        face: defineSpeckledFace(['#c04c20', '#9c3014', '#701e0e'], '#e49450'),
        skinColors: ['#84240e', '#5c180a'],
        browning: 0.35,
      }),
      { variantCount: 4 },
    ),
  },
  ham: {
    folded: createPiece(
      'meat',
      16,
      defineRibbon({
        length: 5.4,
        width: 3.6,
        foldHeight: 1.1,
        foldCount: 2,
        colors: HAM,
        edgeColor: '#c07c5c',
        roughness: 0.32,
      }),
      { ...FACE_UP, variantCount: 3, penetration: 0.4 },
    ),
    diced: createSmallPiece(
      'meat',
      1.2,
      defineCube({ size: [1.15, 1.05, 0.55], colors: HAM, browning: 0.4 }),
    ),
  },
  'lamb-leg': createMuscleCuts(BEEF),
  'pork-mince': createMinceCuts(['#d0a878', '#b8844c', '#94582a', '#643416', '#34190a']),
  'pork-tenderloin': {
    medallions: createWholeFood(
      'meat',
      45,
      defineMeatPiece({
        size: [5, 4.4, 1.7],
        colors: PORK,
        browning: 1.05,
        seasoning: 0.7,
        squareness: 2.8,
      }),
      { variantCount: 3 },
    ),
    ...createMuscleCuts(PORK),
  },
  'turkey-breast': createPoultryCuts(),
  'turkey-mince': createMinceCuts(PALE_MINCE),
};
