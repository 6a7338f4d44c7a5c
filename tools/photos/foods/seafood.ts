// Fish and shellfish. Weights are raw or drained.
import type { Food, FoodLibrary } from '../food';
import { defineCube } from '../shapes/cube';
import { defineFillet } from '../shapes/fillet';
import { defineGrain } from '../shapes/grain';
import { defineMeatPiece } from '../shapes/meatPiece';
import { defineMussel } from '../shapes/mussel';
import { definePatty } from '../shapes/patty';
import { definePrawn } from '../shapes/prawn';
import { defineRibbon } from '../shapes/ribbon';
import type { ShapeGenerator } from '../shapes/shapeGenerator';
import { defineSkewer } from '../shapes/skewer';
import { defineCrusted } from '../shapes/stack';
import { FACE_UP, createCarved, createPiece, createWhole } from './foodKinds';
import { CRUMB_COATING, SMOKED_SALMON } from './palettes';

const SALMON_FLESH = ['#f7bb92', '#f3a474', '#ec8e5a'];
const SALMON_CRUST = ['#f2a86e', '#e6964a', '#c8762a', '#985018', '#62320f', '#381c0a'];
const WHITE_FLESH = ['#f4eee0', '#eee4d0', '#e4d6bc'];
const WHITE_CRUST = ['#f2e8d0', '#eedcb0', '#e4bc74', '#c88c40', '#945422', '#5c3012'];

const createFlakes = (colors: string[], gramsPerPiece: number): Food =>
  createPiece(
    'meat',
    gramsPerPiece,
    defineMeatPiece({
      size: [2.3, 1.4, 0.8],
      colors,
      browning: 0.45,
      seasoning: 0.05,
      fibreDepth: 0.06,
      squareness: 3.5,
      roughness: 0.3,
    }),
    { variantCount: 7, scaleRange: [0.6, 1.25] },
  );

const defineWhiteFillet = (crustColors: string[], seasoning: number): ShapeGenerator =>
  defineFillet({
    size: [11.5, 6.2, 2.9],
    fleshColors: WHITE_FLESH,
    crustColors,
    fatColor: '#dcccb0',
    flakeSpacing: 1.05,
    seasoning,
    cornerRadius: 3.2,
  });

function createWhiteFishCuts(): Record<string, Food> {
  const steamedFillet = defineWhiteFillet(['#d8c4a0', '#f0e8d8', '#ece0c4', '#dcc498'], 0.04);
  const herbCrumb = defineGrain({
    size: [0.36, 0.26, 0.22],
    colors: ['#5c7c24', '#dcb860', '#ecc470', '#dca450', '#c88838', '#a86428'],
    irregularity: 0.45,
    roughness: 0.5,
    segmentCount: 5,
  });
  return {
    fillet: createWhole('meat', 190, defineWhiteFillet(WHITE_CRUST, 0.4), { variantCount: 1 }),
    steamed: createWhole('meat', 190, steamedFillet, { variantCount: 1 }),
    herbCrusted: createWhole(
      'meat',
      190,
      defineCrusted({
        body: steamedFillet,
        particle: herbCrumb,
        particleCount: 2600,
        isCovered: normal => normal[2] > 0.8,
      }),
      { variantCount: 1 },
    ),
    chunks: createPiece(
      'meat',
      22,
      defineMeatPiece({
        size: [3.6, 2.8, 1.8],
        colors: ['#f4eee4', ...WHITE_CRUST],
        browning: 0.45,
        seasoning: 0.25,
        fibreDepth: 0.045,
        squareness: 4,
      }),
      { ...FACE_UP, variantCount: 4 },
    ),
    flakes: createFlakes(WHITE_FLESH, 4),
    crumbed: createWhole(
      'cereal',
      170,
      definePatty({
        size: [12, 6.2, 2.2],
        colors: CRUMB_COATING,
        fleckColors: ['#7c8430'],
        flatness: 4,
        roughness: 0.4,
      }),
      { variantCount: 1 },
    ),
    goujons: createPiece(
      'cereal',
      36,
      definePatty({ size: [7, 2.5, 1.7], colors: CRUMB_COATING, flatness: 3, roughness: 0.4 }),
      { variantCount: 3, tiltRange: [6, 15] },
    ),
    cakes: createWhole(
      'cereal',
      60,
      definePatty({
        size: [6.2, 6, 2],
        colors: CRUMB_COATING,
        fleckColors: ['#5c7428'],
        flatness: 4,
        roughness: 0.32,
      }),
    ),
  };
}

const searedTuna = createCarved(170, {
  size: [11, 6, 2.7],
  sliceCount: 9,
  crustColors: ['#dcc4a8', '#c8a884', '#a88054', '#7c5430', '#4c3018'],
  interiorColors: ['#ecc8b0', '#dca890', '#c08c74'],
  grillMarkStrength: 0.6,
});
const sesameSeed = defineGrain({
  size: [0.3, 0.17, 0.08],
  colors: ['#ecd098', '#d8a858', '#b47430'],
  taper: 0.35,
  segmentCount: 5,
});

export const SEAFOOD: FoodLibrary = {
  cod: createWhiteFishCuts(),
  mussels: {
    shelled: createPiece('meat', 6, defineMussel(3.4), FACE_UP),
  },
  pollock: createWhiteFishCuts(),
  prawns: {
    seared: createPiece('meat', 13, definePrawn({ curlRadius: 1.45, browning: 0.45 }), {
      variantCount: 4,
      tiltRange: [15, 15],
      scaleRange: [0.92, 1.1],
      penetration: 0.3,
    }),
    poached: createPiece('meat', 12, definePrawn({ curlRadius: 1.35, browning: 0 }), {
      variantCount: 4,
      tiltRange: [15, 15],
      scaleRange: [0.92, 1.1],
      penetration: 0.3,
    }),
    skewers: createWhole(
      'meat',
      60,
      defineSkewer({
        pieces: [definePrawn({ curlRadius: 1.4, browning: 0.6 })],
        pieceCount: 4,
        spacing: 3.4,
      }),
    ),
  },
  salmon: {
    fillet: createWhole(
      'meat',
      170,
      defineFillet({
        size: [12.5, 5.6, 2.9],
        fleshColors: SALMON_FLESH,
        crustColors: SALMON_CRUST,
        fatColor: '#f9dcc0',
        flakeSpacing: 0.85,
      }),
      { variantCount: 1 },
    ),
    chunks: createPiece(
      'meat',
      15,
      defineMeatPiece({
        size: [2.8, 2.4, 1.9],
        colors: ['#f7b898', '#f4a47c', ...SALMON_CRUST.slice(1)],
        browning: 0.7,
        seasoning: 0.3,
        fibreDepth: 0.035,
        squareness: 5,
      }),
      { variantCount: 4 },
    ),
    flakes: createFlakes([...SALMON_FLESH, '#d4783c'], 4.5),
    cakes: createWhole(
      'meat',
      55,
      definePatty({
        size: [6.2, 6, 2],
        colors: SALMON_CRUST,
        fleckColors: ['#5c7428', '#f0a070'],
        flatness: 4,
      }),
    ),
  },
  'smoked-mackerel': {
    flakes: createFlakes(['#e4ccac', '#ccac80', '#b88440', '#7c5024'], 4.5),
    fillet: createWhole(
      'meat',
      90,
      defineFillet({
        size: [12, 4.4, 1.5],
        fleshColors: ['#e4ccac', '#d4b488', '#c09c6c'],
        crustColors: ['#dcb06c', '#cc9444', '#a86c28', '#70441c'],
        fatColor: '#e8d8b8',
        flakeSpacing: 0.6,
      }),
      { variantCount: 1 },
    ),
  },
  'smoked-salmon': {
    folded: createPiece(
      'redFruit',
      15,
      defineRibbon({
        length: 5.2,
        width: 3,
        foldHeight: 1.1,
        foldCount: 2,
        colors: SMOKED_SALMON,
        stripes: { color: '#f8c8a0', spacing: 0.7, angle: 0.9, width: 0.09 },
        roughness: 0.2,
      }),
      { ...FACE_UP, variantCount: 4, penetration: 0.4 },
    ),
    strips: createPiece(
      'redFruit',
      5,
      defineRibbon({
        length: 3.4,
        width: 1.4,
        foldHeight: 0.6,
        foldCount: 1,
        colors: SMOKED_SALMON,
        stripes: { color: '#f8c8a0', spacing: 0.6, angle: 0.9, width: 0.09 },
      }),
      FACE_UP,
    ),
  },
  'tinned-tuna': {
    flakes: createFlakes(['#e4c4a8', '#d4ac90', '#bc9074', '#a07458'], 3),
    cakes: createWhole(
      'meat',
      45,
      definePatty({
        size: [6.2, 6, 1.9],
        colors: CRUMB_COATING,
        fleckColors: ['#5c7428', '#d4ac90'],
        flatness: 4,
      }),
    ),
  },
  'tuna-steak': {
    sliced: searedTuna,
    sesameCrusted: {
      ...searedTuna,
      revision: 1,
      shape: defineCrusted({
        body: searedTuna.shape,
        particle: sesameSeed,
        particleCount: 330,
        isCovered: normal => normal[0] > -0.45 && normal[0] < 0.6,
      }),
    },
    whole: createWhole(
      'meat',
      170,
      defineMeatPiece({
        size: [10.5, 7, 2.2],
        colors: ['#dcc4a8', '#ccac84', '#ac8050', '#7c5028', '#3c2412'],
        browning: 0.7,
        seasoning: 0.7,
        grillMarkStrength: 1.2,
        squareness: 3.6,
      }),
      { variantCount: 1 },
    ),
    cubes: createPiece(
      'redFruit',
      7,
      defineCube({
        size: 1.8,
        colors: ['#c84c54', '#b03844', '#942c38'],
        rounding: 0.22,
        roughness: 0.18,
      }),
    ),
  },
};
