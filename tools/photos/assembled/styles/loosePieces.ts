// Pieces beside the dish, on its plate or on the table.
import type { Portion } from '../../dish';
import { type Region, createEllipse } from '../../layouts/region';
import type { PlatingContext } from '../../plating';
import { spacePortions } from './spacing';

/** Lays a few pieces of each portion in each of the regions. */
export function addLoosePieces(
  context: PlatingContext,
  portions: Portion[],
  regions: Region[],
): void {
  for (const region of regions) spacePortions(context, portions, region, 0.9, 0.03);
}

/** Lays pieces on the table around a vessel of `radius`. */
export function addTablePieces(context: PlatingContext, portions: Portion[], radius: number): void {
  const { scene } = context;
  const distance = radius + 1.8;
  scene.getVesselDepth = () => Infinity;
  const regions = [
    createEllipse(distance * 0.74, -distance * 0.66, 2.5, 1.2, 48),
    createEllipse(-distance * 0.84, -distance * 0.52, 1.8, 1.1, 122),
  ];
  for (const region of regions) spacePortions(context, portions, region, 0.4, -0.04);
}
