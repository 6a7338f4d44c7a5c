import type { Mesh } from '../mesh';
import type { Random } from '../random';

/** Builds one variant. `variantIndex` matters only to ordered variants such as slices. */
export type ShapeGenerator = (random: Random, variantIndex: number) => Mesh;
