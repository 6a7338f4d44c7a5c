// Vegetables other than leaves, roots and onions.
import type { Food, FoodLibrary } from '../food';
import { defineCauliflower } from '../shapes/cauliflower';
import { defineChunk } from '../shapes/chunk';
import { defineCrescent } from '../shapes/crescent';
import { defineCube } from '../shapes/cube';
import { defineRadialFace, defineTomatoFace } from '../shapes/cutFaces';
import { alignWithY } from '../shapes/deformation';
import { defineFloret } from '../shapes/floret';
import { defineMushroomSlice } from '../shapes/mushroomSlice';
import { defineOvoid } from '../shapes/ovoid';
import { defineRoundSlice } from '../shapes/roundSlice';
import { defineSpear } from '../shapes/spear';
import { defineStrand } from '../shapes/strand';
import { defineTube } from '../shapes/tube';
import { CUCUMBER_BOAT, CUCUMBER_CANAPE } from './appetisers';
import {
  createLongPiece,
  createPiece,
  createSlice,
  createSmallPiece,
  createSprinkle,
} from './foodKinds';
import { CUCUMBER_SKIN, TOMATO_SKIN } from './palettes';

const AUBERGINE_SKIN = ['#24101c', '#3c1c2c', '#54303a'];
const COURGETTE_SKIN = ['#2c4416', '#46641e', '#7c9438'];
const AVOCADO_FLESH = ['#e6dc88', '#dcd878', '#bcc858', '#7ca034'];
const PEPPER_FLESH = ['#d86838', '#c4401c', '#ac2c12'];
const MUSHROOM = {
  fleshColors: ['#e0c8a0', '#c8a068', '#a06c38', '#643c1c'],
  capColors: ['#8c5c30', '#5c381c', '#3c2412'],
};

const shadeCourgetteFace = defineRadialFace({
  colors: ['#e0d898', '#dcd088', '#e8e0a4', '#e4e0a0', '#b4c464'],
  seeds: { color: '#efe6b8', radius: 0.4, width: 0.09, count: 11 },
});
const shadeCucumberFace = defineRadialFace({
  colors: ['#ccd89c', '#b0c480', '#b8cc88', '#dae4b4', '#d2e0a4', '#90b458'],
  seeds: { color: '#e8ecc8', radius: 0.36, width: 0.14, count: 12 },
});
const shadeAubergineFace = defineRadialFace({
  colors: ['#dcc488', '#d0b474', '#e0c890', '#ccb878'],
  seeds: { color: '#94683a', radius: 0.5, width: 0.06, count: 19 },
});
const courgetteDisc = {
  radius: 1.9,
  thickness: 0.6,
  face: shadeCourgetteFace,
  skinColors: COURGETTE_SKIN,
  browning: 0.6,
  seasoning: 0.2,
};
const cucumberDisc = {
  radius: 1.8,
  thickness: 0.32,
  face: shadeCucumberFace,
  skinColors: CUCUMBER_SKIN,
};
const cherryTomato = { length: 2.8, width: 2.55, skinColors: TOMATO_SKIN };
const asparagus = {
  radius: 0.44,
  colors: ['#a4b45c', '#789434', '#587828'],
  tipColors: ['#748c30', '#4c6424', '#4c4430'],
};
const greenBean = {
  radius: 0.39,
  flattening: 0.88,
  colors: ['#46621c', '#648226', '#8ca03a'],
  irregularity: 0.11,
  browning: 0.6,
  roughness: 0.22,
  specular: 0.5,
};
const broccoli = {
  radius: 1.9,
  budRadius: 0.06,
  budColors: ['#c4ca64', '#90aa3e', '#608830', '#3e622a'],
  stalkColors: ['#bcca78', '#9cb850', '#789c34'],
  browning: 0.6,
};
const FLORET: Partial<Food> = {
  variantCount: 3,
  penetration: 0.8,
  scaleRange: [0.85, 1.15],
  tiltRange: [60, 35],
  settleAngle: 8,
  tintVariation: 0.12,
};

export const VEGETABLES: FoodLibrary = {
  asparagus: {
    spears: createLongPiece('vegetable', 14, defineSpear({ ...asparagus, length: 12 }), {
      variantCount: 4,
    }),
  },
  aubergine: {
    slices: createSlice(
      'vegetable',
      30,
      defineRoundSlice({
        radius: 3,
        thickness: 0.8,
        face: shadeAubergineFace,
        skinColors: AUBERGINE_SKIN,
        skinThickness: 0.2,
        browning: 0.95,
        grillMarkStrength: 0.35,
        seasoning: 0.3,
      }),
      { variantCount: 3 },
    ),
  },
  avocado: {
    slices: createSlice(
      'fruit',
      10,
      alignWithY(
        defineCrescent({
          size: [6.6, 1.75, 0.75],
          bendRadius: 4,
          colors: AVOCADO_FLESH,
          skinColor: '#587c28',
          taper: 0.95,
          wedge: 0.5,
          roughness: 0.34,
        }),
      ),
    ),
    cubes: createPiece(
      'fruit',
      4,
      defineCube({
        size: 1.5,
        colors: ['#e2da80', '#c0c85c', '#94ac40'],
        skinColors: ['#a8bc48', '#7c9c34'],
        rounding: 0.22,
        roughness: 0.34,
      }),
      { tiltRange: [50, 90] },
    ),
  },
  broccoli: { florets: createPiece('floret', 16, defineFloret(broccoli), FLORET) },
  cauliflower: {
    florets: createPiece(
      'crumb',
      18,
      defineCauliflower({
        radius: 1.85,
        colors: ['#eee6cc', '#ecdcac', '#dcb068', '#a8682c', '#542c12'],
      }),
      {
        ...FLORET,
        tintVariation: 0.04,
      },
    ),
  },
  'cherry-tomatoes': {
    halves: createPiece(
      'redFruit',
      7,
      defineOvoid({ ...cherryTomato, face: defineTomatoFace(3) }),
      { tiltRange: [40, 50], variantCount: 4 },
    ),
    roasted: createPiece(
      'redFruit',
      13,
      defineOvoid({
        ...cherryTomato,
        skinColors: ['#e48038', '#cc4c20', '#b03414'],
        wrinkle: 0.022,
        browning: 0.75,
      }),
      { variantCount: 3, penetration: 0.4 },
    ),
  },
  chilli: {
    rings: createSprinkle(
      'redFruit',
      0.5,
      defineTube({
        length: 0.2,
        radius: 0.46,
        wallThickness: 0.12,
        shear: 0.6,
        irregularity: 0.12,
        isUpright: true,
        colors: ['#c02410', '#d43818'],
        cutColor: '#e45c30',
      }),
      { penetration: 0.1, tiltRange: [20, 20] },
    ),
  },
  courgette: {
    halfMoons: createPiece(
      'vegetable',
      6,
      defineRoundSlice({ ...courgetteDisc, portion: 'half' }),
      { variantCount: 4 },
    ),
  },
  cucumber: {
    slices: createSlice('fruit', 6, defineRoundSlice(cucumberDisc)),
    halfMoons: createPiece(
      'fruit',
      4,
      defineRoundSlice({ ...cucumberDisc, thickness: 0.5, portion: 'half' }),
      { variantCount: 4 },
    ),
    cubes: createPiece(
      'fruit',
      3.5,
      defineRoundSlice({ ...cucumberDisc, radius: 1.6, thickness: 1, portion: 'quarter' }),
      { variantCount: 4, tiltRange: [40, 70] },
    ),
    tunaBoats: CUCUMBER_BOAT,
    salmonCanapes: CUCUMBER_CANAPE,
    sticks: createLongPiece(
      'fruit',
      7,
      defineCrescent({
        size: [6, 0.9, 0.8],
        bendRadius: 60,
        colors: ['#bccc8c', '#dae4b4', '#b0c878'],
        skinColor: '#2c5020',
      }),
    ),
  },
  gherkins: {
    slices: createPiece(
      'vegetable',
      2,
      defineRoundSlice({
        radius: 0.95,
        thickness: 0.3,
        stretch: 1.3,
        face: defineRadialFace({ colors: ['#b0a858', '#a09c48', '#b4ac58', '#848830'] }),
        skinColors: ['#485018', '#646c24'],
      }),
    ),
  },
  'green-beans': {
    whole: createLongPiece(
      'vegetable',
      5,
      defineStrand({ ...greenBean, length: 8.2, bend: 0.11, hasTip: true, resolution: [28, 120] }),
      { variantCount: 8 },
    ),
    pieces: createPiece(
      'vegetable',
      2.6,
      defineStrand({ ...greenBean, length: 4, bend: 0.06, resolution: [28, 80] }),
      { tiltRange: [8, 40] },
    ),
  },
  mushrooms: {
    slices: createPiece(
      'meat',
      6,
      defineMushroomSlice({ ...MUSHROOM, radius: 1.75, thickness: 0.48 }),
      { tiltRange: [20, 20] },
    ),
    chopped: createSmallPiece(
      'meat',
      1.6,
      defineCube({
        size: [1, 0.85, 0.6],
        colors: MUSHROOM.fleshColors,
        skinColors: MUSHROOM.capColors,
        browning: 1,
        rounding: 0.3,
      }),
    ),
  },
  'red-pepper': {
    strips: createPiece(
      'redFruit',
      5,
      defineCrescent({
        size: [5.4, 0.55, 0.85],
        bendRadius: 4.2,
        colors: PEPPER_FLESH,
        taper: 0.35,
        limpness: 0.22,
        browning: 1.1,
      }),
      { tiltRange: [8, 70], variantCount: 8 },
    ),
    chunks: createPiece(
      'redFruit',
      7,
      defineCrescent({
        size: [2.8, 0.5, 2.2],
        bendRadius: 2.6,
        colors: PEPPER_FLESH,
        taper: 0.2,
        limpness: 0.2,
        browning: 1.2,
      }),
      { tiltRange: [30, 100] },
    ),
    sticks: createLongPiece(
      'redFruit',
      7,
      defineCrescent({ size: [6.5, 0.6, 1], bendRadius: 8, colors: PEPPER_FLESH, roughness: 0.15 }),
    ),
    diced: createSmallPiece(
      'redFruit',
      1.3,
      defineCube({
        size: [1.1, 1, 0.55],
        colors: ['#d45428', '#bc3818', '#8c2810'],
        skinColors: ['#bc3014', '#a42410'],
        rounding: 0.45,
        crumble: 0.5,
        browning: 0.6,
        roughness: 0.28,
      }),
    ),
  },
  tomato: {
    diced: createPiece(
      'redFruit',
      3.5,
      defineRoundSlice({
        radius: 1.6,
        thickness: 1.3,
        wedge: 0.45,
        portion: 'quarter',
        face: defineTomatoFace(3),
        skinColors: TOMATO_SKIN,
      }),
      { tiltRange: [50, 90] },
    ),
    slices: createSlice(
      'redFruit',
      20,
      defineRoundSlice({
        radius: 2.8,
        thickness: 0.55,
        face: defineTomatoFace(5),
        skinColors: TOMATO_SKIN,
      }),
      { variantCount: 3 },
    ),
    wedges: createPiece(
      'redFruit',
      15,
      defineRoundSlice({
        radius: 2.2,
        thickness: 1.7,
        wedge: 0.85,
        portion: 'half',
        face: defineTomatoFace(5),
        skinColors: TOMATO_SKIN,
      }),
      { variantCount: 3 },
    ),
  },
  'chopped-tomatoes': {
    pieces: createPiece(
      'sauce',
      12,
      defineChunk({
        radius: 0.6,
        lobeCount: 12,
        lobeRadius: 0.26,
        relief: 0.3,
        colors: ['#cc6026', '#b44218', '#983010'],
        roughness: 0.18,
        specular: 0.4,
      }),
      { scaleRange: [0.6, 1.1], variantCount: 4 },
    ),
  },
};
