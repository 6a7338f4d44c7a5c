import { Random } from '../random';
import { Mesh } from '../mesh';

/** Builds one variant. `variantIndex` matters only to ordered variants such as slices. */
export type ShapeGenerator = (random: Random, variantIndex: number) => Mesh;
