// Rice, grains, short pasta and pieces of bread. Grains and pasta are weighed dry.
import { parseColor } from '../color';
import type { Food, FoodLibrary } from '../food';
import { defineChunk } from '../shapes/chunk';
import { defineCluster } from '../shapes/cluster';
import { defineCube } from '../shapes/cube';
import { defineGrain } from '../shapes/grain';
import { defineRoundSlice } from '../shapes/roundSlice';
import { defineTube } from '../shapes/tube';
import { createGrain, createPiece, createSlice, createSprinkle } from './foodKinds';

const RICE = { colors: ['#eee6d5', '#e8dcc2'], irregularity: 0.15, roughness: 0.18, specular: 0.8 };
const TOAST = ['#e4c48c', '#d0a05c', '#ac7034', '#74421c'];
const FLATBREAD = ['#f0dcac', '#ecd4a0'];

const buildToastedOat = defineGrain({
  size: [0.85, 0.52, 0.09],
  colors: ['#f0dcb0', '#dcb272', '#b87c3a'],
  grooveColor: '#96602a',
  irregularity: 0.24,
  roughness: 0.4,
  segmentCount: 18,
});
const buildGranolaCrumb = defineChunk({
  radius: 0.36,
  lobeCount: 12,
  lobeRadius: 0.17,
  relief: 0.4,
  colors: ['#e6bc74', '#cc9448', '#985a22'],
  roughness: 0.3,
  specular: 0.4,
});
const oatCluster = createPiece(
  'cereal',
  0.8,
  defineCluster({
    core: buildGranolaCrumb,
    pieces: [buildToastedOat],
    radius: 0.46,
    pieceCount: 8,
  }),
  { penetration: 0.3, scaleRange: [0.65, 1.25], tiltRange: [60, 180], tintVariation: 0.1 },
);
const createCroutons = (colors: string[]): Food =>
  createPiece(
    'crumb',
    2.2,
    defineCube({ size: 1.7, colors, browning: 1.1, crumble: 0.7, rounding: 0.08, roughness: 0.55 }),
  );
const createTriangles = (thickness: number, gramsPerPiece: number): Food =>
  createSlice(
    'crumb',
    gramsPerPiece,
    defineRoundSlice({
      radius: 5,
      thickness,
      portion: 'quarter',
      stretch: 0.85,
      face: () => ({ color: parseColor(FLATBREAD[0]), roughness: 0.6, specular: 0.15 }),
      skinColors: FLATBREAD,
      browning: 0.45,
      grillMarkStrength: 0.6,
    }),
    { variantCount: 2 },
  );

export const GRAINS: FoodLibrary = {
  'basmati-rice': {
    cooked: createGrain(
      'starch',
      0.02,
      defineGrain({ ...RICE, size: [0.86, 0.23, 0.2], bend: 0.12 }),
      24,
    ),
  },
  bulgur: {
    cooked: createGrain(
      'pasta',
      0.012,
      defineGrain({
        size: [0.44, 0.3, 0.24],
        colors: ['#e8d09c', '#d8b474', '#c09858'],
        irregularity: 0.35,
        segmentCount: 6,
      }),
      42,
    ),
  },
  couscous: {
    cooked: createGrain(
      'starch',
      0.005,
      defineGrain({
        size: [0.25, 0.22, 0.2],
        colors: ['#f0dca0', '#e8cc84'],
        irregularity: 0.25,
        segmentCount: 5,
      }),
      95,
    ),
  },
  granola: { clusters: oatCluster },
  oats: {
    flakes: createSprinkle('cereal', 0.1, buildToastedOat, {
      tiltRange: [25, 25],
      penetration: 0.06,
    }),
    clusters: oatCluster,
  },
  orzo: {
    cooked: createGrain(
      'pasta',
      0.045,
      defineGrain({
        size: [1.1, 0.42, 0.24],
        colors: ['#f2dc9c', '#eacc80'],
        taper: 0.1,
        roughness: 0.22,
      }),
      13,
    ),
  },
  penne: {
    cooked: createPiece(
      'pasta',
      1.1,
      defineTube({
        length: 3.7,
        radius: 0.56,
        wallThickness: 0.17,
        shear: 0.95,
        ridgeCount: 17,
        colors: ['#f0d088', '#ebc470'],
        cutColor: '#f2d898',
        resolution: [68, 40],
      }),
      {
        variantCount: 8,
        scaleRange: [0.95, 1.06],
        tiltRange: [8, 180],
        settleAngle: 30,
        tintVariation: 0.03,
      },
    ),
  },
  pitta: { triangles: createTriangles(0.6, 16) },
  quinoa: {
    cooked: createGrain(
      'starch',
      0.006,
      defineGrain({
        size: [0.3, 0.28, 0.19],
        colors: ['#ecdcb0', '#e0c890', '#c09c60'],
        grooveColor: '#f6efd8',
        segmentCount: 6,
      }),
      75,
    ),
  },
  'short-grain-rice': {
    cooked: createGrain(
      'starch',
      0.022,
      defineGrain({ ...RICE, size: [0.62, 0.3, 0.25], bend: 0.05 }),
      24,
    ),
  },
  'wholemeal-bread': { croutons: createCroutons(TOAST) },
};
