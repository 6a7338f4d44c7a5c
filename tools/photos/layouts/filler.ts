// The hidden mound that supports a heap from inside.
import type { Color } from '../color';
import { sampleFractal } from '../noise';
import type { PlatingContext } from '../plating';
import { scaleVector } from '../vector';
import type { Region } from './region';
import { buildRegionMesh, getDomeHeight } from './regionMesh';

/** The filler has the colour of the food on it, so that it looks like more food through any gap. */
export function addFiller(
  { scene }: PlatingContext,
  region: Region,
  height: number,
  color: Color,
): void {
  const support = scene.heightField.createCopy(0.6);
  const mesh = buildRegionMesh(
    region,
    0.12,
    (x, y, inwardFraction) => {
      const coarseNoise = sampleFractal([x, y, 0], 0.4, 2, 2);
      const fineNoise = sampleFractal([x, y, 0], 2, 5, 1);
      const elevation =
        (height * (1 + 0.14 * coarseNoise) + 0.1 + 0.08 * fineNoise) *
        getDomeHeight(inwardFraction);
      return {
        position: [x, y, support.getHeight(x, y) + elevation - 0.04],
        color: scaleVector(color, 0.8 + 0.2 * fineNoise),
        roughness: 0.4,
        specular: 0.2,
      };
    },
    0.3,
  );
  scene.addInstance({ mesh, material: 'crumb' });
}
