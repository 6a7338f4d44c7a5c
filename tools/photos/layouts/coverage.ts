// Derives piece counts from the recipe's grams and the area to be covered.
import { sumValues } from '../collections';
import { clampValue } from '../math';
import { type Serving, getFootprint } from './portion';
import { type Piece, createPieces } from './pose';

/** Below 1, this raises the share of minor ingredients so that each one is visible. */
const SHARE_EXPONENT = 0.7;
const MEAT_WEIGHT_FACTOR = 1.3;
const MAXIMUM_COUNT = 420;

/** Area that all pieces of the servings cover when laid side by side. */
export const getCoveredArea = (servings: Serving[]): number =>
  servings.reduce((sum, serving) => sum + serving.count * getFootprint(serving), 0);

/** Pieces that together cover about `area`, shared among the servings by their grams. */
export function selectPieces(servings: Serving[], area: number): Piece[] {
  const weights = servings.map(
    ({ food, grams, count, radius, solidity }) =>
      Math.sqrt(grams * count * radius * radius * solidity) ** SHARE_EXPONENT *
      (food.material === 'meat' ? MEAT_WEIGHT_FACTOR : 1),
  );
  const weightSum = sumValues(weights);
  return servings.flatMap((serving, index) => {
    const count = Math.round(
      (area * weights[index]) / weightSum / (getFootprint(serving) * serving.solidity),
    );
    return createPieces(serving, clampValue(count, Math.min(2, serving.count), MAXIMUM_COUNT));
  });
}
