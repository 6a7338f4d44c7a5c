// Arranges fruit, spoonfuls and garnish on a body.
import type { Portion } from '../../dish';
import { addComponent } from '../../layouts/component';
import { addFinish } from '../../layouts/finish';
import { resolvePortion } from '../../layouts/portion';
import {
  type Region,
  createEllipse,
  createSector,
  getMinorRadius,
  growRegion,
} from '../../layouts/region';
import { clampValue } from '../../math';
import { type PlatingContext, sampleSeed } from '../../plating';
import type { Vector2 } from '../../vector';
import { buildDollopMesh } from '../bodies/spread';
import type { ToppedDish } from '../dishTypes';
import type { Paste } from '../surfaces/pastes';
import { addSliceFan } from './fan';
import { spacePortions } from './spacing';

/** Slices lie flat in a region that is larger than this. */
const MAXIMUM_FAN_RADIUS = 4.8;

function addTopping(context: PlatingContext, portion: Portion, region: Region) {
  const serving = resolvePortion(context, portion);
  const { food, radius, count } = serving;
  if (food.kind === 'slice' && region.radii[0] < MAXIMUM_FAN_RADIUS)
    return addSliceFan(context, serving, region);
  if (food.kind === 'slice' || food.kind === 'whole') return addComponent(context, portion, region);
  spacePortions(context, [portion], region, 1.3, 0.2);
  if (count > 12 && getMinorRadius(region) > radius * 2.8) {
    spacePortions(context, [portion], growRegion(region, -radius * 1.5), 0.6, 0.25);
  }
}

function addSpoonful(context: PlatingContext, paste: Paste, [x, y]: Vector2, radius: number) {
  const { scene } = context;
  const support = scene.heightField.createCopy(1.2);
  const mesh = buildDollopMesh([radius, radius * 0.62], paste, sampleSeed(context));
  mesh.mapPositions(([dx, dy, z]) => [
    x + dx,
    y + dy,
    z + support.getHeight(x + dx * 0.7, y + dy * 0.7) - 0.15,
  ]);
  scene.addInstance({ mesh, material: 'dairy' });
}

/** Adds the spoonful and the toppings within `region`, and the finish within `finishRegion`. */
export function addToppings(
  context: PlatingContext,
  dish: ToppedDish,
  region: Region,
  finishRegion = region,
): void {
  const { toppings = [], spoonful } = dish;
  const radius = getMinorRadius(region);
  const [x, y] = region.center;
  const hasSpoonfulAndToppings = spoonful !== undefined && toppings.length > 0;
  if (spoonful) {
    const center: Vector2 = hasSpoonfulAndToppings ? [x - radius * 0.3, y + radius * 0.25] : [x, y];
    addSpoonful(context, spoonful, center, clampValue(radius * 0.68, 2.3, 2.9));
  }
  if (dish.sprinkles) spacePortions(context, [dish.sprinkles], finishRegion, 0.4, 0.15);
  const toppingRegion = hasSpoonfulAndToppings
    ? createEllipse(x + radius * 0.32, y - radius * 0.42, radius * 0.9, radius * 0.52, 24)
    : region;
  const span = 360 / toppings.length;
  toppings.forEach((portion, index) => {
    const sector =
      toppings.length > 1
        ? createSector(toppingRegion, 160 + index * span, span + 14, toppingRegion.center)
        : toppingRegion;
    addTopping(context, portion, sector);
  });
  addFinish(context, dish, finishRegion);
}
