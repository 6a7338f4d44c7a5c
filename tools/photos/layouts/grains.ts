// A mound of rice or another grain: a filler covered with clumps and single grains.
import { mixColors } from '../color';
import type { HeightField } from '../heightField';
import { sampleFractal } from '../noise';
import type { PlatingContext } from '../plating';
import type { Vector2 } from '../vector';
import { addFiller } from './filler';
import { type Serving, createServing, getFootprint } from './portion';
import { addPiece, samplePose } from './pose';
import { type Region, getArea, getDepth, growRegion } from './region';
import { scatterPieces } from './scatter';

const MAXIMUM_GRID_COUNT = 3500;

/** Covers `support` with pieces on a jittered hexagonal grid. */
function coverSurface(
  context: PlatingContext,
  serving: Serving,
  region: Region,
  support: HeightField,
  liftRange: Vector2,
) {
  const { scene, random } = context;
  const spacing = Math.max(serving.radius * 1.2, Math.sqrt(getArea(region) / MAXIMUM_GRID_COUNT));
  const extent = Math.max(...region.radii) * 1.6;
  let variantIndex = 0;
  for (let row = 0; row * spacing * 0.87 < 2 * extent; row++)
    for (let column = 0; column * spacing < 2 * extent; column++) {
      const x =
        region.center[0] - extent + (column + (row % 2) / 2 + random.sampleSigned(0.25)) * spacing;
      const y = region.center[1] - extent + (row * 0.87 + random.sampleSigned(0.25)) * spacing;
      const depth = getDepth(region, x, y) + 0.25 * sampleFractal([x, y, 0], 0.4, 1, 1);
      if (depth < serving.radius * 0.3 || scene.getVesselDepth(x, y) < serving.radius + 0.3)
        continue;
      const height =
        support.getHeight(x, y) + serving.radius * random.sampleUniform(liftRange[0], liftRange[1]);
      addPiece(
        context,
        { serving, variantIndex: variantIndex++ },
        samplePose(serving, [x, y], random),
        height,
      );
    }
}

export function addGrainMound(
  context: PlatingContext,
  serving: Serving,
  region: Region,
  height: number,
): void {
  const { clump } = serving.food;
  addFiller(
    context,
    growRegion(region, -0.35),
    height,
    mixColors(serving.meanColor, '#d8b878', 0.15),
  );
  const support = context.scene.heightField.createCopy(0.3);
  if (clump) {
    const clumps = createServing(clump, serving.grams, serving.scale, serving.coating);
    coverSurface(context, clumps, region, support, [-0.35, 0.25]);
  } else {
    coverSurface(context, serving, region, support, [0, 0.9]);
  }
  const count = Math.min(500, Math.round((0.2 * getArea(region)) / getFootprint(serving)));
  scatterPieces(context, serving, { region, count, candidateCount: 2 });
}
