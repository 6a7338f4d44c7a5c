// Builds, measures and caches the meshes of a food.
import type { Color } from '../color';
import type { Food } from '../food';
import type { Mesh } from '../mesh';
import { Random, hashInteger } from '../random';
import { type Vector3, addVectors, crossVectors } from '../vector';

export interface Variant {
  mesh: Mesh;
  /** A sample of the vertices, for contact tests and collision hulls. */
  contactPoints: Vector3[];
  /** Extent along X, Y and Z. */
  size: Vector3;
  /** The largest of the areas that the mesh covers when seen along X, Y or Z. */
  projectedArea: number;
  meanColor: Color;
}

const CONTACT_POINT_COUNT = 160;
const MAXIMUM_CACHED_VERTEX_COUNT = 5_000_000;
const cache = new Map<Food, Variant[]>();
let cachedVertexCount = 0;

function computeProjectedArea(mesh: Mesh): number {
  const stride = Math.ceil(mesh.quads.length / 4000) * 2 + 1;
  const areas = [0, 0, 0];
  for (let offset = 0; offset < mesh.quads.length; offset += 4 * stride) {
    const [a, b, c, d] = mesh.quads.slice(offset, offset + 4).map(index => mesh.getPosition(index));
    // The cross product of the diagonals is twice the area, and a closed mesh has two sides.
    crossVectors(addVectors(c, a, -1), addVectors(d, b, -1)).forEach((value, axis) => {
      areas[axis] += (Math.abs(value) * stride) / 4;
    });
  }
  return Math.max(...areas);
}

function buildVariant(food: Food, variantIndex: number): Variant {
  const random = new Random(hashInteger(variantIndex + 1));
  const mesh = food.shape(random, variantIndex);
  const indices = Array.from(
    { length: Math.min(CONTACT_POINT_COUNT, Math.ceil(mesh.vertexCount / 4)) },
    () => Math.floor(random.sampleUniform(0, mesh.vertexCount)),
  );
  const contactPoints = indices.map(index => mesh.getPosition(index));
  const getExtent = (axis: number) => {
    const values = contactPoints.map(point => point[axis]);
    return Math.max(...values) - Math.min(...values);
  };
  const getMeanChannel = (channel: number) =>
    indices.reduce((sum, index) => sum + mesh.attributes[index * 6 + channel], 0) / indices.length;
  return {
    mesh,
    contactPoints,
    size: [getExtent(0), getExtent(1), getExtent(2)],
    projectedArea: computeProjectedArea(mesh),
    meanColor: [getMeanChannel(0), getMeanChannel(1), getMeanChannel(2)],
  };
}

/** `index` wraps around at the food's `variantCount`. */
export function getVariant(food: Food, index: number): Variant {
  const variants = cache.get(food) ?? [];
  const variantIndex = index % food.variantCount;
  cache.set(food, variants);
  if (!variants[variantIndex]) {
    variants[variantIndex] = buildVariant(food, variantIndex);
    cachedVertexCount += variants[variantIndex].mesh.vertexCount;
  }
  return variants[variantIndex];
}

/** Bounds the memory of a long run; call it between dishes. */
export function trimVariantCache(): void {
  if (cachedVertexCount < MAXIMUM_CACHED_VERTEX_COUNT) return;
  cache.clear();
  cachedVertexCount = 0;
}
