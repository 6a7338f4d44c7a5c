// One factory per food kind. Each supplies the placement defaults of its kind.
import type { Food } from '../food';
import type { MaterialName } from '../materials';
import { defineClump } from '../shapes/cluster';
import { defineMeatSlice } from '../shapes/meatSlice';
import type { ShapeGenerator } from '../shapes/shapeGenerator';

type FoodFactory = (
  material: MaterialName,
  gramsPerPiece: number,
  shape: ShapeGenerator,
  overrides?: Partial<Food>,
) => Food;
type PlacementDefaults = Omit<Food, 'material' | 'gramsPerPiece' | 'shape'>;

function defineFactory(defaults: PlacementDefaults): FoodFactory {
  return (material, gramsPerPiece, shape, overrides) => ({
    ...defaults,
    material,
    gramsPerPiece,
    shape,
    ...overrides,
  });
}

export const createPiece = defineFactory({
  kind: 'piece',
  variantCount: 5,
  penetration: 0.25,
  tiltRange: [30, 30],
  settleAngle: 25,
});
/** A bean-sized piece without a presentation side. */
export const createSmallPiece = defineFactory({
  kind: 'piece',
  variantCount: 6,
  penetration: 0.15,
  tiltRange: [25, 180],
  settleAngle: 15,
  tintVariation: 0.1,
});
export const createLongPiece = defineFactory({
  kind: 'long',
  variantCount: 6,
  penetration: 0.22,
  tiltRange: [4, 25],
  settleAngle: 18,
});
export const createLeaf = defineFactory({
  kind: 'leaf',
  variantCount: 7,
  penetration: 0.45,
  scaleRange: [0.75, 1.15],
  tiltRange: [15, 20],
  settleAngle: 25,
  tintVariation: 0.12,
});
export const createShred = defineFactory({
  kind: 'leaf',
  variantCount: 12,
  penetration: 0.25,
  scaleRange: [0.7, 1.15],
  tiltRange: [8, 40],
  settleAngle: 20,
  tintVariation: 0.1,
});
export const createSlice = defineFactory({
  kind: 'slice',
  variantCount: 4,
  penetration: 0.15,
  scaleRange: [0.9, 1.06],
  settleAngle: 25,
  rowPitch: 16,
  tintVariation: 0.03,
});
export const createWholeFood = defineFactory({
  kind: 'whole',
  variantCount: 2,
  penetration: 0.25,
  scaleRange: [0.97, 1.03],
  tiltRange: [4, 4],
  settleAngle: 14,
  tintVariation: 0.02,
});
export const createSprinkle = defineFactory({
  kind: 'sprinkle',
  variantCount: 8,
  penetration: 0.04,
  scaleRange: [0.75, 1.2],
  settleAngle: 40,
});

/** A body of `gramsPerBody` that is carved into `options.sliceCount` consecutive slices. */
export function createCarvedFood(
  gramsPerBody: number,
  options: Parameters<typeof defineMeatSlice>[0],
): Food {
  return {
    kind: 'carved',
    material: 'meat',
    shape: defineMeatSlice(options),
    variantCount: options.sliceCount,
    gramsPerPiece: gramsPerBody / options.sliceCount,
    penetration: 0.5,
    scaleRange: [1, 1],
    rowPitch: 25,
    tintVariation: 0.015,
  };
}

/** A grain together with the clump of `grainsPerClump` grains that forms most of its mound. */
export function createGrain(
  material: MaterialName,
  gramsPerPiece: number,
  shape: ShapeGenerator,
  grainsPerClump: number,
): Food {
  const clump: Food = {
    kind: 'grain',
    material,
    shape: defineClump({ piece: shape, radius: 0.56, pieceCount: grainsPerClump }),
    variantCount: 8,
    gramsPerPiece: gramsPerPiece * grainsPerClump,
    penetration: 0.6,
    scaleRange: [0.95, 1.05],
    tiltRange: [30, 30],
    settleAngle: 0,
    tintVariation: 0.02,
  };
  return {
    ...clump,
    shape,
    gramsPerPiece,
    clump,
    variantCount: 16,
    penetration: 0.1,
    scaleRange: [0.82, 1.12],
    tiltRange: [30, 180],
    settleAngle: 12,
  };
}

/** Overrides for a piece that is shown with its cut face or its head up. */
export const FACE_UP: Partial<Food> = { tiltRange: [18, 18], settleAngle: 10 };
