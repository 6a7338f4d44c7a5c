// The surface in a vessel on which solid food is laid.
import { parseColor } from '../color';
import { type Region, growRegion } from '../layouts/region';
import { buildRegionMesh } from '../layouts/regionMesh';
import { smoothMaximum } from '../math';
import type { PlatingContext } from '../plating';
import type { Vessel } from '../setting/vessel';

const MINIMUM_BOWL_HEIGHT = 3.5;

export const isDeep = ({ height }: Vessel): boolean => height >= MINIMUM_BOWL_HEIGHT;

/**
 * Returns the region that food may cover. A deep vessel gets a raised floor in its own glaze, so
 * that the food reaches the rim without pieces that the camera would never see.
 */
export function prepareFloor({ scene, glaze }: PlatingContext, vessel: Vessel): Region {
  if (!isDeep(vessel))
    return growRegion(vessel.getRegion(vessel.height), vessel.height < 2 ? -0.85 : -0.5);
  const level = vessel.height - (vessel.height < 4.5 ? 1.25 : 1.6);
  const region = vessel.getRegion(level);
  const mesh = buildRegionMesh(vessel.getRegion(level + 0.4), 0.1, (x, y) => ({
    position: [
      x,
      y,
      smoothMaximum(level - 0.5, scene.vesselHeightField.getHeight(x, y) - 0.06, 1.1),
    ],
    color: parseColor(glaze.color),
    roughness: 0.15,
  }));
  scene.addInstance({ mesh, material: 'ceramic' });
  return growRegion(region, 0.3);
}
