// Small assemblies of several ingredients. Each is a cut of its main ingredient.
import { defineAppleHalf } from '../shapes/appleHalf';
import { defineChunk } from '../shapes/chunk';
import { defineCube } from '../shapes/cube';
import {
  defineForkedFace,
  defineHollowFace,
  defineRadialFace,
  shadeEggFace,
} from '../shapes/cutFaces';
import { defineDollop } from '../shapes/dollop';
import { defineMeatPiece } from '../shapes/meatPiece';
import { defineMussel } from '../shapes/mussel';
import { defineMusselShell } from '../shapes/musselShell';
import { defineOvoid } from '../shapes/ovoid';
import { defineRibbon } from '../shapes/ribbon';
import { defineRoundSlice } from '../shapes/roundSlice';
import { defineSaladLeaf } from '../shapes/saladLeaf';
import { defineSkewer } from '../shapes/skewer';
import { defineStack } from '../shapes/stack';
import type { Vector3 } from '../vector';
import { createWholeFood } from './foodKinds';
import { CUCUMBER_SKIN, FRESH_CHEESE, ROMAINE_LEAF, SMOKED_SALMON, TOMATO_SKIN } from './palettes';

const YOLK_CREAM = ['#f4d470', '#eec050'];
const shadeCucumberFace = defineRadialFace({
  colors: ['#ccd89c', '#c4d494', '#dae4b4', '#d2e0a4', '#90b458'],
});

/** `count` positions on a sunflower spiral, over a dome with half-axes `radii` around `center`. */
function createDomePositions(count: number, center: Vector3, radii: Vector3): Vector3[] {
  return Array.from({ length: count }, (_, index) => {
    const distance = Math.sqrt(index / count);
    return [
      center[0] + radii[0] * distance * Math.cos(index * 2.4),
      center[1] + radii[1] * distance * Math.sin(index * 2.4),
      center[2] + radii[2] * (1 - distance * distance),
    ];
  });
}

export const DEVILLED_EGG = createWholeFood(
  'dairy',
  25,
  defineStack(
    defineOvoid({
      length: 5.4,
      width: 4.1,
      taper: 0.12,
      face: shadeEggFace,
      skinColors: FRESH_CHEESE,
    }),
    [
      {
        shape: defineDollop({
          radius: 1.45,
          height: 1.5,
          colors: YOLK_CREAM,
          swirl: 0.22,
          fleckColor: '#c8541c',
        }),
        positions: [[-0.2, 0, 0.75]],
      },
    ],
  ),
  { variantCount: 3 },
);

export const CUCUMBER_BOAT = createWholeFood(
  'fruit',
  55,
  defineStack(
    defineOvoid({ length: 11, width: 3.9, face: shadeCucumberFace, skinColors: CUCUMBER_SKIN }),
    [
      {
        shape: defineMeatPiece({
          size: [1.9, 1.5, 1.2],
          colors: ['#ecd0b4', '#e0b898', '#d09c7c'],
          browning: 0.5,
          seasoning: 0.15,
          fibreDepth: 0.07,
        }),
        positions: [-3.4, -2.5, -1.7, -0.8, 0, 0.8, 1.7, 2.5, 3.4].map((x, index) => [
          x,
          index % 2 ? 0.3 : -0.3,
          1.2 - 0.04 * x * x,
        ]),
      },
    ],
  ),
);

export const CUCUMBER_CANAPE = createWholeFood(
  'fruit',
  17,
  defineStack(
    defineRoundSlice({
      radius: 2.15,
      thickness: 1.1,
      face: shadeCucumberFace,
      skinColors: CUCUMBER_SKIN,
    }),
    [
      {
        shape: defineDollop({ radius: 1.5, height: 0.9, colors: FRESH_CHEESE, swirl: 0.12 }),
        positions: [[0, 0, 0.65]],
      },
      {
        shape: defineRibbon({
          length: 2.6,
          width: 1.8,
          foldHeight: 0.8,
          foldCount: 2,
          colors: SMOKED_SALMON,
          stripes: { color: '#f8c8a0', spacing: 0.6, angle: 0.9, width: 0.09 },
        }),
        positions: [[0, 0, 1.9]],
      },
    ],
  ),
  { variantCount: 3 },
);

const buildCherryTomato = defineOvoid({
  length: 2.6,
  width: 2.6,
  skinColors: TOMATO_SKIN,
});
const buildBasilLeaf = defineSaladLeaf({
  length: 2.8,
  width: 3.4,
  colors: ['#729a2e', '#548222', '#3c661a'],
  ribColor: '#93b458',
  ribWidth: 0.01,
  crumple: 0.3,
});

export const CAPRESE_SKEWER = createWholeFood(
  'dairy',
  25,
  defineStack(
    defineSkewer({
      pieces: [
        buildCherryTomato,
        defineOvoid({
          length: 2.5,
          width: 2.6,
          skinColors: FRESH_CHEESE,
          wrinkle: 0.012,
          skinRoughness: 0.28,
        }),
      ],
      pieceCount: 4,
      spacing: 2.45,
    }),
    [
      {
        shape: buildBasilLeaf,
        positions: [
          [-2.45, 0, 0.55],
          [2.45, 0, 0.55],
        ],
      },
    ],
  ),
);

export const LETTUCE_CUP = createWholeFood(
  'meat',
  40,
  defineStack(
    defineSaladLeaf({
      length: 11,
      width: 6.4,
      colors: ROMAINE_LEAF,
      ribColor: '#dee6b0',
      ribWidth: 0.06,
      ruffle: 0.5,
      bowlDepth: 1.8,
    }),
    [
      {
        shape: defineChunk({
          radius: 0.7,
          lobeCount: 16,
          lobeRadius: 0.26,
          relief: 0.5,
          colors: ['#d0a878', '#b8844c', '#94582a', '#643416'],
          roughness: 0.24,
        }),
        positions: createDomePositions(40, [0, 0, 0], [3.2, 1.5, 1]).map(([x, y, z], index) => [
          x,
          y,
          z + 0.2 * (index % 3),
        ]),
      },
    ],
  ),
);

export const FILLED_JACKET_POTATO = createWholeFood(
  'pasta',
  140,
  defineStack(
    defineOvoid({
      length: 10,
      width: 6.6,
      face: defineForkedFace(['#f4e4ac', '#f0d484', '#e4b458', '#b87430']),
      skinColors: ['#c08c48', '#9c642c', '#6c401c'],
      skinThickness: 0.3,
      wrinkle: 0.06,
      skinRoughness: 0.45,
    }),
    [
      {
        shape: defineDollop({
          radius: 2.3,
          height: 2.1,
          colors: FRESH_CHEESE,
          swirl: 0.3,
          fleckColor: '#5c8428',
        }),
        positions: [[0, 0, 1.45]],
      },
    ],
  ),
);

const defineDice = (colors: string[]) =>
  defineCube({ size: [0.48, 0.42, 0.34], colors, rounding: 0.3, roughness: 0.14 });

export const DRESSED_MUSSEL = createWholeFood(
  'meat',
  13,
  defineStack(defineMusselShell(6.8), [
    { shape: defineMussel(4.3), positions: [[0.5, -0.1, -0.15]], maximumYaw: 0.15 },
    {
      shape: defineDice(['#cc3c1c', '#b42410']),
      positions: createDomePositions(13, [-0.8, -0.2, 0.15], [1.6, 0.85, 0.6]),
    },
    {
      shape: defineDice(['#dcb8c8', '#984068']),
      positions: createDomePositions(3, [-0.4, -0.3, 0.3], [1.5, 0.8, 0.55]),
    },
  ]),
  { variantCount: 5 },
);

export const BAKED_APPLE_HALF = createWholeFood(
  'fruit',
  75,
  defineStack(
    defineAppleHalf({
      length: 7.2,
      width: 7.6,
      taper: -0.12,
      face: defineHollowFace(['#a86428', '#d8a858', '#f0dc9c', '#f2e2a8', '#e8cc84'], 0),
      skinColors: ['#d87c34', '#b83820', '#8c2418'],
      skinThickness: 0.16,
      wrinkle: 0.05,
      browning: 0.8,
    }),
    [
      {
        shape: defineCube({
          size: [0.95, 0.7, 0.5],
          colors: ['#d0a058', '#9c5c28', '#5c3014'],
          browning: 1,
          crumble: 1,
          rounding: 0.3,
          roughness: 0.16,
        }),
        positions: createDomePositions(20, [0, 0, 1.15], [1.6, 1.5, 0.9]),
      },
    ],
  ),
);
