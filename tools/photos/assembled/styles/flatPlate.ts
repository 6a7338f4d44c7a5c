import type { PlatingContext } from '../../plating';
import { addVessel } from '../../setting/vessel';

/** Height of a plate's flat base above the table. */
export const PLATE_HEIGHT = 0.6;

export function addFlatPlate(context: PlatingContext, radius: number): void {
  addVessel(context, { radius, height: 1.5, baseFraction: 0.84 });
}
