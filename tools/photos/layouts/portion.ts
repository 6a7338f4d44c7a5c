// Turns a portion of a dish description into a food, a piece count and meshes.
import type { Color } from '../color';
import type { Portion, PortionOptions } from '../dish';
import type { Food } from '../food';
import { findFood, getIngredientId } from '../foodReference';
import { clampValue } from '../math';
import type { Mesh } from '../mesh';
import type { PlatingContext } from '../plating';
import { type Vector3, scaleVector } from '../vector';
import { coatColor, coatMesh, getCoatingStrength } from './coating';
import { getVariant } from './variants';

export interface Serving {
  food: Food;
  grams: number;
  /** The number of pieces that `grams` yields. */
  count: number;
  /** Multiplies the size of each piece. */
  scale: number;
  /** Extent of a typical piece, with `scale` applied. */
  size: Vector3;
  /** Radius of the circle with the area that a typical piece covers. */
  radius: number;
  /** The fraction of that circle which the piece fills; small for a ring or a curved sliver. */
  solidity: number;
  meanColor: Color;
  coating?: string;
  getMesh: (variantIndex: number) => Mesh;
}

export const getPortionOptions = (portion: Portion): PortionOptions =>
  typeof portion === 'string' ? { food: portion } : portion;

/** Area that one piece covers. */
export const getFootprint = ({ radius }: Serving): number => Math.PI * radius * radius;

export function createServing(
  food: Food,
  grams: number,
  scale = 1,
  coating?: string,
  coatingFactor = 1,
): Serving {
  const typicalVariant = getVariant(food, food.kind === 'carved' ? food.variantCount >> 1 : 0);
  const [minimumScale, maximumScale] = food.scaleRange ?? [1, 1];
  const meanScale = (scale * (minimumScale + maximumScale)) / 2;
  const size = scaleVector(typicalVariant.size, meanScale);
  const [longest, middle] = [...size].sort((a, b) => b - a);
  const strength = coating
    ? getCoatingStrength(typicalVariant.meanColor, coating) *
      coatingFactor *
      (food.kind === 'whole' ? 0.55 : 1)
    : 0;
  const coatedMeshes = new Map<Mesh, Mesh>();
  return {
    food,
    grams,
    count: Math.max(1, Math.round(grams / food.gramsPerPiece)),
    scale,
    size,
    radius: Math.sqrt(longest * middle) / 2,
    solidity: clampValue(
      (typicalVariant.projectedArea * meanScale ** 2) / ((Math.PI * longest * middle) / 4),
      food.kind === 'leaf' ? 0.25 : 0.45,
      1,
    ),
    meanColor: coating
      ? coatColor(typicalVariant.meanColor, typicalVariant.meanColor, coating, strength)
      : typicalVariant.meanColor,
    coating,
    getMesh: variantIndex => {
      const { mesh, meanColor } = getVariant(food, variantIndex);
      if (!coating) return mesh;
      const coated =
        coatedMeshes.get(mesh) ??
        coatMesh(mesh, meanColor, coating, strength, food.kind === 'carved');
      coatedMeshes.set(mesh, coated);
      return coated;
    },
  };
}

/** `defaultCoating` applies unless the portion has a coating of its own. `coatingFactor` thins it. */
export function resolvePortion(
  context: PlatingContext,
  portion: Portion,
  defaultCoating?: string,
  coatingFactor = 1,
): Serving {
  const {
    food: reference,
    coating = defaultCoating,
    share = 1,
    scale,
  } = getPortionOptions(portion);
  const grams = context.getGrams(getIngredientId(reference)) * share;
  return createServing(findFood(reference), grams, scale, coating, coatingFactor);
}
