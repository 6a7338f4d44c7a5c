// Salad leaves, cooked greens and fresh herbs.
import type { Food, FoodLibrary } from '../food';
import { defineCrescent } from '../shapes/crescent';
import { defineFan, defineLeaf, defineRosette } from '../shapes/leaf';
import { buildPakChoiHalf } from '../shapes/pakChoi';
import { defineSaladLeaf } from '../shapes/saladLeaf';
import type { ShapeGenerator } from '../shapes/shapeGenerator';
import { defineSprig } from '../shapes/sprig';
import { defineTube } from '../shapes/tube';
import { LETTUCE_CUP } from './appetisers';
import { createLeaf, createPiece, createShred, createSprinkle, createWholeFood } from './foodKinds';
import { ROMAINE_LEAF } from './palettes';

const HERB_GREENS = ['#385418', '#507422', '#6c8c2e'];
const HERB_LEAF: Partial<Food> = { variantCount: 5, penetration: 0.1, settleAngle: 30 };

const buildBasilLeaf = defineLeaf({
  length: 3.4,
  width: 2.1,
  colors: ['#3c661a', '#548222', '#729a2e'],
  veinColor: '#93b458',
  dome: 0.5,
  resolution: 40,
});
const buildMintLeaf = defineLeaf({
  length: 2.6,
  width: 1.7,
  colors: ['#446824', '#5c8030', '#7c983c'],
  veinColor: '#44681e',
  dome: 0.3,
  serration: 0.22,
  resolution: 44,
});
const createChoppedHerb = (colors: string[]): Food =>
  createSprinkle(
    'leaf',
    0.06,
    defineLeaf({
      length: 0.55,
      width: 0.38,
      colors,
      veinColor: '#5c882c',
      dome: 0.2,
      crumple: 0.2,
      resolution: 8,
    }),
    { variantCount: 14, scaleRange: [0.45, 1.3] },
  );
const createLobedHerb = (colors: string[]): Food => {
  const buildLeaflet = defineLeaf({
    length: 1.35,
    width: 0.85,
    colors,
    veinColor: '#7ca444',
    dome: 0.15,
    serration: 0.5,
    crumple: 0.07,
    resolution: 22,
  });
  return createSprinkle('leaf', 0.5, defineFan({ leaf: buildLeaflet, leafCount: 3 }), HERB_LEAF);
};
const createHerbTip = (leaf: ShapeGenerator): Food =>
  createWholeFood('leaf', 5, defineRosette({ leaf, leafScales: [1, 0.9, 0.72, 0.62, 0.34, 0.3] }), {
    penetration: 0.1,
  });
const createShreddedCabbage = (colors: string[], skinColor: string): Food =>
  createShred(
    'cheese',
    1.1,
    defineCrescent({
      size: [4.8, 0.26, 0.34],
      bendRadius: 4.5,
      colors,
      skinColor,
      taper: 0.5,
      limpness: 0.4,
      roughness: 0.26,
    }),
  );

export const LEAVES: FoodLibrary = {
  basil: {
    leaves: createSprinkle('leaf', 0.9, buildBasilLeaf, { ...HERB_LEAF, scaleRange: [0.55, 0.95] }),
  },
  chives: {
    chopped: createSprinkle(
      'vegetable',
      0.06,
      defineTube({
        length: 0.55,
        radius: 0.1,
        wallThickness: 0.035,
        shear: 0.3,
        colors: HERB_GREENS,
        cutColor: '#8cb04c',
        resolution: [10, 20],
      }),
    ),
  },
  coriander: {
    leaves: createLobedHerb(['#40641c', '#587c26', '#749030']),
    chopped: createChoppedHerb(HERB_GREENS),
  },
  dill: {
    sprigs: createSprinkle(
      'leaf',
      0.5,
      defineSprig({ length: 2.6, colors: ['#426e22', '#64922e'] }),
      HERB_LEAF,
    ),
    chopped: createChoppedHerb(HERB_GREENS),
  },
  mint: {
    leaves: createSprinkle('leaf', 0.7, buildMintLeaf, { ...HERB_LEAF, scaleRange: [0.55, 0.95] }),
    tip: createHerbTip(buildMintLeaf),
  },
  'pak-choi': {
    leaves: createLeaf(
      'leaf',
      12,
      defineSaladLeaf({
        length: 7,
        width: 3.1,
        colors: ['#80982c', '#5c7c20', '#44601c'],
        ribColor: '#dce0a0',
        ribWidth: 0.16,
        stemFraction: 0.35,
        ruffle: 0.4,
        crumple: 0.5,
        roughness: 0.22,
      }),
    ),
    halves: createWholeFood('vegetable', 60, buildPakChoiHalf, { variantCount: 3 }),
  },
  parsley: { chopped: createChoppedHerb(HERB_GREENS) },
  'red-cabbage': { shredded: createShreddedCabbage(['#5c1c50', '#c898c0', '#702460'], '#4c1444') },
  rocket: {
    leaves: createLeaf(
      'leaf',
      0.9,
      defineSaladLeaf({
        length: 6.5,
        width: 2.3,
        colors: ['#789430', '#5c7c24', '#48641c'],
        ribColor: '#a0b864',
        ribWidth: 0.02,
        lobes: [5, 0.75],
        stemFraction: 0.2,
        crumple: 0.4,
      }),
    ),
  },
  romaine: {
    torn: createLeaf(
      'leaf',
      4,
      defineSaladLeaf({
        length: 5.4,
        width: 4.2,
        colors: ROMAINE_LEAF,
        ribColor: '#dee6b0',
        ribWidth: 0.06,
        ruffle: 0.45,
        crumple: 0.35,
        roughness: 0.28,
      }),
    ),
    shredded: createShred(
      'leaf',
      1.3,
      defineSaladLeaf({
        length: 5,
        width: 1.1,
        colors: ['#ccd88c', '#a0c054', '#6c9830'],
        ribColor: '#c8d884',
        ruffle: 0.25,
        crumple: 0.45,
      }),
    ),
    porkCups: LETTUCE_CUP,
  },
  spinach: {
    wilted: createLeaf(
      'leaf',
      4,
      defineSaladLeaf({
        length: 4.2,
        width: 2.1,
        colors: ['#446820', '#325418', '#264414'],
        ribColor: '#64842c',
        ribWidth: 0.015,
        stemFraction: 0.15,
        ruffle: 0.3,
        crumple: 0.62,
        roughness: 0.18,
      }),
    ),
  },
  'white-cabbage': {
    shredded: createShreddedCabbage(['#e4e4b8', '#dce0a4', '#c8d488'], '#bccc78'),
    braised: createPiece(
      'leaf',
      5,
      defineSaladLeaf({
        length: 5,
        width: 2,
        colors: ['#e8d898', '#d0c870', '#a4ac4c'],
        ribColor: '#f2e6bc',
        ribWidth: 0.09,
        ruffle: 0.25,
        crumple: 0.42,
        roughness: 0.2,
      }),
      { variantCount: 8, tiltRange: [12, 25] },
    ),
  },
};
