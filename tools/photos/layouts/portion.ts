// Turns a portion of a dish description into a food, a piece count and meshes.
import type { Portion, PortionOptions } from '../dish';
import type { Food } from '../food';
import { findFood, getIngredientId } from '../foodReference';
import type { Color, Vector3 } from '../math';
import type { Mesh } from '../mesh';
import type { PlatingContext } from '../plating';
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
  meanColor: Color;
  coating?: string;
  getMesh: (variantIndex: number) => Mesh;
}

export const getPortionOptions = (portion: Portion): PortionOptions =>
  typeof portion === 'string' ? { food: portion } : portion;

/** Area that one piece covers. */
export const getFootprint = ({ radius }: Serving): number => Math.PI * radius * radius;

export function createServing(food: Food, grams: number, scale = 1, coating?: string): Serving {
  const typical = getVariant(food, food.kind === 'carved' ? food.variantCount >> 1 : 0);
  const [minimumScale, maximumScale] = food.scaleRange ?? [1, 1];
  const size = typical.size.map(
    extent => (extent * scale * (minimumScale + maximumScale)) / 2,
  ) as Vector3;
  const [longest, middle] = [...size].sort((a, b) => b - a);
  const strength = coating
    ? getCoatingStrength(typical.meanColor, coating) * (food.kind === 'carved' ? 0.6 : 1)
    : 0;
  const coatedMeshes = new Map<Mesh, Mesh>();
  return {
    food,
    grams,
    count: Math.max(1, Math.round(grams / food.gramsPerPiece)),
    scale,
    size,
    radius: Math.sqrt(longest * middle) / 2,
    meanColor: coating
      ? coatColor(typical.meanColor, typical.meanColor, coating, strength)
      : typical.meanColor,
    coating,
    getMesh: variantIndex => {
      const { mesh, meanColor } = getVariant(food, variantIndex);
      if (!coating) return mesh;
      const coated = coatedMeshes.get(mesh) ?? coatMesh(mesh, meanColor, coating, strength);
      coatedMeshes.set(mesh, coated);
      return coated;
    },
  };
}

/** `defaultCoating` applies unless the portion has a coating of its own. */
export function resolvePortion(
  context: PlatingContext,
  portion: Portion,
  defaultCoating?: string,
): Serving {
  const {
    food: reference,
    coating = defaultCoating,
    share = 1,
    scale,
  } = getPortionOptions(portion);
  const grams = context.getGrams(getIngredientId(reference)) * share;
  return createServing(findFood(reference), grams, scale, coating);
}
