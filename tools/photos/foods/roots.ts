// Roots, squash and the onion family.
import type { FoodLibrary } from '../food';
import { defineCrescent } from '../shapes/crescent';
import { defineCube } from '../shapes/cube';
import { defineRadialFace } from '../shapes/cutFaces';
import { defineGrain } from '../shapes/grain';
import { defineOvoid } from '../shapes/ovoid';
import { defineRoundSlice } from '../shapes/roundSlice';
import { defineTube } from '../shapes/tube';
import { defineWedge } from '../shapes/wedge';
import type { Vector3 } from '../vector';
import { FILLED_JACKET_POTATO } from './appetisers';
import {
  createLongPiece,
  createPiece,
  createShred,
  createSlice,
  createSmallPiece,
  createSprinkle,
} from './foodKinds';

const POTATO_FLESH = ['#f5de9c', '#efc870', '#dfa244', '#b86c20', '#7c3e12', '#48220c'];
const POTATO_SKIN = ['#dcaa58', '#b87c30', '#7c481a'];
const SWEET_POTATO_FLESH = ['#f4a848', '#ea8a2c', '#c4641c', '#7c3a12', '#3c1c0a'];
const SWEET_POTATO_SKIN = ['#a85c34', '#84402a', '#582818'];
const CARROT_FLESH = ['#e89034', '#e07c24', '#cc681a'];
const ONION_FLESH = ['#ecd8a4', '#e4c484', '#d8ac60'];
const RED_ONION_FLESH = ['#ecdce0', '#dcb8c8', '#a04870'];

const carrotDisc = {
  radius: 1.25,
  thickness: 0.5,
  stretch: 1.25,
  skinColors: CARROT_FLESH,
  face: defineRadialFace({ colors: ['#ec9434', '#ea8c2c', '#f2a848', '#e87c22', '#e47820'] }),
};
const shadePotatoFace = defineRadialFace({ colors: ['#f0d088', '#f2d490', '#ecc878'], fibre: 0.2 });
const newPotato = {
  length: 4.2,
  width: 3.3,
  face: shadePotatoFace,
  skinColors: ['#e0bc74', '#cc9c50', '#a87434'],
  skinRoughness: 0.32,
};
const onionSliver = {
  size: [4.4, 0.32, 0.55] as Vector3,
  bendRadius: 2.3,
  taper: 0.5,
  limpness: 0.25,
};

export const ROOTS: FoodLibrary = {
  beetroot: {
    cubes: createPiece(
      'redFruit',
      5,
      defineCube({
        size: 1.6,
        colors: ['#7c1c2c', '#5c1020', '#3c0a14'],
        browning: 0.7,
        crumble: 0.35,
        roughness: 0.26,
      }),
    ),
    wedges: createPiece(
      'redFruit',
      12,
      defineWedge({
        length: 4.2,
        radius: 1.9,
        fleshColors: ['#a02448', '#8c1838', '#70102c', '#500c20'],
        skinColors: ['#70102c', '#500c20'],
      }),
      { tiltRange: [5, 25] },
    ),
  },
  'butternut-squash': {
    cubes: createPiece(
      'pasta',
      9,
      defineCube({
        size: 1.9,
        colors: ['#f6b844', '#f09c2c', '#d0741c', '#884412', '#48220a'],
        browning: 0.9,
        seasoning: 0.25,
        rounding: 0.22,
      }),
    ),
  },
  carrot: {
    slices: createPiece('vegetable', 4, defineRoundSlice({ ...carrotDisc, browning: 0.3 }), {
      variantCount: 4,
    }),
    grated: createShred(
      'cheese',
      0.7,
      defineCrescent({
        size: [4, 0.24, 0.18],
        bendRadius: 7,
        colors: CARROT_FLESH,
        taper: 0.5,
        limpness: 0.25,
        roughness: 0.3,
      }),
    ),
    sticks: createLongPiece(
      'vegetable',
      6,
      defineCrescent({
        size: [6, 0.9, 0.8],
        bendRadius: 40,
        colors: CARROT_FLESH,
        taper: 0.2,
        browning: 0.7,
      }),
    ),
    rawSticks: createLongPiece(
      'vegetable',
      6,
      defineCrescent({
        size: [6.5, 0.9, 0.8],
        bendRadius: 60,
        colors: CARROT_FLESH,
        roughness: 0.35,
      }),
    ),
    diced: createSmallPiece(
      'vegetable',
      1.3,
      defineCube({ size: 0.85, colors: CARROT_FLESH, rounding: 0.25, browning: 0.6, crumble: 0.3 }),
    ),
  },
  garlic: {
    slices: createSprinkle(
      'cheese',
      0.4,
      defineGrain({
        size: [1.1, 0.7, 0.1],
        colors: ['#efdca4', '#dcb464'],
        taper: 0.25,
        segmentCount: 16,
      }),
    ),
  },
  ginger: {
    shreds: createSprinkle(
      'cheese',
      0.3,
      defineCrescent({ size: [2.2, 0.14, 0.12], bendRadius: 8, colors: ['#ecd488', '#e0c06c'] }),
    ),
  },
  leek: {
    slices: createPiece(
      'vegetable',
      6,
      defineRoundSlice({
        radius: 1.05,
        thickness: 0.55,
        stretch: 1.3,
        holeFraction: 0.25,
        face: defineRadialFace({
          colors: ['#d4cc68', '#dcdc94', '#c8d480', '#98b450'],
          ringCount: 4,
        }),
        skinColors: ['#b8c470', '#7c9c3c'],
        browning: 0.4,
      }),
      { variantCount: 4 },
    ),
  },
  onion: {
    slivers: createPiece(
      'fruit',
      3,
      defineCrescent({ ...onionSliver, colors: ONION_FLESH, browning: 0.8 }),
      { variantCount: 8, tiltRange: [8, 40] },
    ),
  },
  potato: {
    wedges: createPiece(
      'pasta',
      24,
      defineWedge({ length: 6, radius: 2.25, fleshColors: POTATO_FLESH, skinColors: POTATO_SKIN }),
      { tiltRange: [5, 25] },
    ),
    cubes: createPiece(
      'pasta',
      10,
      defineCube({
        size: 2,
        colors: POTATO_FLESH,
        browning: 1,
        seasoning: 0.3,
        rounding: 0.24,
        crumble: 0.25,
      }),
    ),
    boiled: createPiece(
      'pasta',
      15,
      defineOvoid({
        ...newPotato,
        length: 3.7,
        width: 2.9,
        browning: 0.15,
        seasoning: 0.12,
        wrinkle: 0.012,
      }),
      { tiltRange: [30, 100] },
    ),
    halves: createPiece(
      'pasta',
      20,
      defineOvoid({ ...newPotato, browning: 0.65, seasoning: 0.3, wrinkle: 0.02 }),
      { variantCount: 4 },
    ),
    chips: createLongPiece(
      'pasta',
      10,
      defineCube({ size: [6.5, 1.1, 1.05], colors: POTATO_FLESH, browning: 1, seasoning: 0.25 }),
      { variantCount: 4 },
    ),
    quarkFilled: FILLED_JACKET_POTATO,
  },
  radishes: {
    slices: createSlice(
      'fruit',
      2.5,
      defineRoundSlice({
        radius: 1.3,
        thickness: 0.2,
        face: defineRadialFace({
          colors: ['#e8e2dc', '#f0ece6', '#e8e0dc', '#f0eae4', '#ecd0d4'],
          fibre: 0.2,
        }),
        skinColors: ['#cc2c4c', '#b01c3c'],
      }),
    ),
  },
  'red-onion': {
    slivers: createPiece(
      'fruit',
      2.5,
      defineCrescent({
        ...onionSliver,
        size: [4.8, 0.3, 0.3],
        limpness: 0.12,
        colors: RED_ONION_FLESH,
        skinColor: '#802850',
      }),
      { variantCount: 8, tiltRange: [8, 25], penetration: 0.15 },
    ),
    roasted: createPiece(
      'fruit',
      6,
      defineCrescent({
        size: [4.2, 0.4, 1.5],
        bendRadius: 2,
        taper: 0.85,
        limpness: 0.15,
        colors: ['#d8b0a8', '#b06c7c', '#74304c'],
        browning: 0.8,
      }),
      { tiltRange: [15, 80] },
    ),
    diced: createSmallPiece(
      'fruit',
      0.9,
      defineCube({
        size: [0.7, 0.6, 0.35],
        colors: ['#ecdce0', '#dcc0cc'],
        skinColors: ['#a04068', '#802850'],
      }),
    ),
  },
  'spring-onion': {
    rings: createSprinkle(
      'vegetable',
      0.4,
      defineTube({
        length: 0.2,
        radius: 0.3,
        wallThickness: 0.095,
        shear: 0.9,
        irregularity: 0.15,
        isUpright: true,
        colors: ['#457018', '#689426', '#9cb850', '#d8dea0'],
        cutColor: '#aac468',
      }),
      { variantCount: 14, penetration: 0.14, tiltRange: [35, 45], settleAngle: 25 },
    ),
    shreds: createSprinkle(
      'cheese',
      0.3,
      defineCrescent({
        size: [4.2, 0.24, 0.12],
        bendRadius: 3.2,
        colors: ['#a8c45c', '#5c8c24', '#447018'],
        taper: 0.6,
        limpness: 0.2,
      }),
      { penetration: 0.12 },
    ),
  },
  'sweet-potato': {
    cubes: createPiece(
      'pasta',
      9,
      defineCube({
        size: 1.9,
        colors: SWEET_POTATO_FLESH,
        browning: 0.9,
        seasoning: 0.3,
        rounding: 0.2,
      }),
    ),
    wedges: createPiece(
      'pasta',
      26,
      defineWedge({
        length: 7,
        radius: 2.1,
        fleshColors: SWEET_POTATO_FLESH,
        skinColors: SWEET_POTATO_SKIN,
      }),
      { tiltRange: [5, 25] },
    ),
  },
};
