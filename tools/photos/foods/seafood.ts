// Fish and shellfish. Weights are raw or drained.
import type { Food, FoodLibrary } from '../food';
import { defineCrustedBody } from '../shapes/crust';
import { defineFillet } from '../shapes/fillet';
import { defineGrain } from '../shapes/grain';
import { defineMackerelFillet } from '../shapes/mackerelFillet';
import { defineMeatPiece } from '../shapes/meatPiece';
import { defineMussel } from '../shapes/mussel';
import { definePrawn } from '../shapes/prawn';
import { defineRibbon } from '../shapes/ribbon';
import type { ShapeGenerator } from '../shapes/shapeGenerator';
import { DRESSED_MUSSEL } from './appetisers';
import { FACE_UP, createCarvedFood, createPiece, createWholeFood } from './foodKinds';
import { SMOKED_SALMON } from './palettes';

const SALMON_FLESH = ['#f7bb92', '#f3a474', '#ec8e5a'];
const SALMON_CRUST = ['#f2a86e', '#e6964a', '#c8762a', '#985018', '#62320f', '#381c0a'];
const WHITE_FLESH = ['#f4eee0', '#eee4d0', '#e4d6bc'];
const WHITE_CRUST = ['#f2e8d0', '#eedcb0', '#e4bc74', '#c88c40', '#945422', '#5c3012'];

const PRAWN: Partial<Food> = {
  variantCount: 4,
  tiltRange: [15, 15],
  scaleRange: [0.92, 1.1],
  penetration: 0.3,
};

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
  const buildPaleFillet = defineWhiteFillet(['#d8c4a0', '#f0e8d8', '#ece0c4', '#dcc498'], 0.04);
  const buildHerbCrumb = defineGrain({
    size: [0.36, 0.26, 0.22],
    colors: ['#5c7c24', '#dcb860', '#ecc470', '#dca450', '#c88838', '#a86428'],
    irregularity: 0.45,
    roughness: 0.5,
    segmentCount: 5,
  });
  return {
    fillet: createWholeFood('meat', 190, defineWhiteFillet(WHITE_CRUST, 0.4), { variantCount: 1 }),
    steamed: createWholeFood(
      'meat',
      190,
      defineFillet({
        size: [12, 5.6, 2.3],
        fleshColors: ['#f0e8d8', '#e4d8c0', '#d4c0a0'],
        crustColors: ['#94642c', '#b08850', '#ece0c8', '#f2eadc', '#ece0c8'],
        fatColor: '#b89868',
        flakeSpacing: 1.25,
        seasoning: 0,
      }),
      { variantCount: 1 },
    ),
    herbCrusted: createWholeFood(
      'meat',
      190,
      defineCrustedBody({
        body: buildPaleFillet,
        particle: buildHerbCrumb,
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
  };
}

const searedTuna = createCarvedFood(170, {
  size: [11, 6, 2.7],
  sliceCount: 9,
  crustColors: ['#dcc4a8', '#c8a884', '#a88054', '#7c5430', '#4c3018'],
  interiorColors: ['#ecc8b0', '#dca890', '#c08c74'],
  grillMarkStrength: 0.6,
});
const buildSesameSeed = defineGrain({
  size: [0.3, 0.17, 0.08],
  colors: ['#ecd098', '#d8a858', '#b47430'],
  taper: 0.35,
  segmentCount: 5,
});

export const SEAFOOD: FoodLibrary = {
  cod: createWhiteFishCuts(),
  mussels: {
    shelled: createPiece('meat', 6, defineMussel(3.4), FACE_UP),
    dressed: DRESSED_MUSSEL,
  },
  pollock: createWhiteFishCuts(),
  prawns: {
    seared: createPiece('meat', 13, definePrawn({ curlRadius: 1.45, browning: 0.45 }), PRAWN),
    poached: createPiece('meat', 12, definePrawn({ curlRadius: 1.35, browning: 0 }), PRAWN),
  },
  salmon: {
    fillet: createWholeFood(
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
  },
  'smoked-mackerel': {
    flakes: { ...createFlakes(['#eccc98', '#d49c50', '#ac6824', '#744018'], 4.5), revision: 1 },
    fillets: createWholeFood('meat', 42, defineMackerelFillet([11, 4.2, 1.5]), { penetration: 0 }),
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
  },
  'tinned-tuna': {
    flakes: createFlakes(['#e4c4a8', '#d4ac90', '#bc9074', '#a07458'], 3),
  },
  'tuna-steak': {
    sesameCrusted: {
      ...searedTuna,
      revision: 1,
      shape: defineCrustedBody({
        body: searedTuna.shape,
        particle: buildSesameSeed,
        particleCount: 330,
        isCovered: normal => normal[0] > -0.45 && normal[0] < 0.6,
      }),
    },
  },
};
