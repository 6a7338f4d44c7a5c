// The contract between the food library (foods/) and the code that arranges food.
import type { MaterialName } from './materials';
import type { Mesh } from './mesh';
import type { Random } from './random';

/** Selects the layout and the piece count of a food. */
export type FoodKind =
  /** Under 1 cm and eaten in bulk (rice, quinoa, lentils): covers a mound. */
  | 'grain'
  /** Any loose piece that can be piled (cubes, florets, beans, pasta, prawns, berries). */
  | 'piece'
  /** Long along X (green beans, asparagus): piled roughly in parallel. */
  | 'long'
  /** Thin and light (salad leaves, shreds): laid in overlapping layers. */
  | 'leaf'
  /** Flat, face up (cucumber, banana, avocado): overlaps along X in a row, or is piled in a mix. */
  | 'slice'
  /** Variants 0..variantCount-1 are consecutive slices, along X, of one body (chicken breast). */
  | 'carved'
  /** Large and presented +Z up (fillet, thigh, fried egg, lemon wedge): positioned one by one. */
  | 'whole'
  /** Tiny garnish (seeds, chopped herbs, grated cheese): scattered on top. */
  | 'sprinkle';

/** One cut of one catalogue ingredient. Meshes are in centimetres, centred on the origin, +Z up. */
export interface Food {
  kind: FoodKind;
  shape: (random: Random, variantIndex: number) => Mesh;
  material: MaterialName;
  variantCount: number;
  /** Catalogue grams (raw or dry, as the recipe weighs them) that one piece represents. */
  gramsPerPiece: number;
  /** Permitted penetration into the supporting surface; approximates soft contact. */
  penetration: number;
  /** Bounds of the random scale of a piece. */
  scaleRange?: [number, number];
  /** Maximum initial [pitch, roll] in degrees. */
  tiltRange?: [number, number];
  /** Maximum tilt in degrees added while settling; 0 disables settling. */
  settleAngle?: number;
  /** Amplitude of the random variation in brightness between pieces. */
  tintVariation?: number;
  /** Pitch in degrees of a `slice` or `carved` piece in a row. */
  rowPitch?: number;
  /** For a `whole` food with a flat underside at z = 0: bends over the food below it. */
  isDraped?: boolean;
  /** For a `grain`: a cluster of grains about 1.5 cm wide, which forms most of a mound. */
  clump?: Food;
  /** Increment to mark the pictures that show this food as out of date. */
  revision?: number;
}

/** Catalogue ingredient ID → cut name → food. The first cut is the default. */
export type FoodLibrary = Record<string, Record<string, Food>>;
