// A loose bed of leaves or shreds.
import { mixValues } from '../math';
import type { PlatingContext } from '../plating';
import { scaleVector } from '../vector';
import { selectPieces } from './coverage';
import { embedPieces } from './embed';
import { addFiller } from './filler';
import type { Serving } from './portion';
import { type Region, getArea, getMinorRadius, growRegion } from './region';

const LAYER_COUNT = 3;
/** The fraction of a layer's height that supports later layers. */
const SUPPORT_FRACTION = 0.45;

export function addLeafBed(
  context: PlatingContext,
  servings: Serving[],
  region: Region,
  height: number,
): void {
  const { heights } = context.scene.heightField;
  const inset = Math.min(1.2, getMinorRadius(region) * 0.4);
  addFiller(context, growRegion(region, -inset), height, scaleVector(servings[0].meanColor, 0.6));
  // A bed has low density, so a thin shred counts with the whole circle around it.
  const looseServings = servings.map(serving => ({ ...serving, solidity: 1 }));
  for (let layer = 0; layer < LAYER_COUNT; layer++) {
    const previousHeights = heights.slice();
    const layerRegion = growRegion(region, 0.7 - layer * inset * 0.4);
    embedPieces(
      context,
      selectPieces(looseServings, getArea(layerRegion) * 1.05),
      layerRegion,
      [0, 0.5],
    );
    for (let cell = 0; cell < heights.length; cell++)
      heights[cell] = mixValues(previousHeights[cell], heights[cell], SUPPORT_FRACTION);
  }
}
