// Arranges fruit, spoonfuls and garnish on and around a body.
import type { Portion } from '../../dish';
import { addComponent } from '../../layouts/component';
import { getCoveredArea, selectPieces } from '../../layouts/coverage';
import { addFinish } from '../../layouts/finish';
import { resolvePortion } from '../../layouts/portion';
import {
  type Region,
  createEllipse,
  createSector,
  getArea,
  getMinorRadius,
  growRegion,
} from '../../layouts/region';
import { clampValue } from '../../math';
import type { Vector2 } from '../../vector';
import type { PlatingContext } from '../../plating';
import { buildDollopMesh } from '../bodies/spread';
import type { ToppedDish } from '../dishTypes';
import type { Paste } from '../surfaces/pastes';
import { addSliceFan } from './fan';
import { spacePieces } from './spacing';

const MAXIMUM_PIECE_COUNT = 40;
/** Slices lie flat in a region that is larger than this. */
const MAXIMUM_FAN_RADIUS = 4.8;

export const sampleSeed = ({ random }: PlatingContext): number => random.sampleUniform(0, 50);

function spacePortions(
  context: PlatingContext,
  portions: Portion[],
  region: Region,
  coverage: number,
  sinkFraction: number,
) {
  if (portions.length === 0) return;
  const servings = portions.map(portion => resolvePortion(context, portion));
  const area = Math.min(getCoveredArea(servings), getArea(region) * coverage);
  spacePieces(
    context,
    selectPieces(servings, area).slice(0, MAXIMUM_PIECE_COUNT),
    region,
    sinkFraction,
  );
}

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
  const hasBoth = spoonful !== undefined && toppings.length > 0;
  if (spoonful) {
    const center: Vector2 = hasBoth ? [x - radius * 0.3, y + radius * 0.25] : [x, y];
    addSpoonful(context, spoonful, center, clampValue(radius * 0.68, 2.3, 2.9));
  }
  if (dish.sprinkles) spacePortions(context, [dish.sprinkles], finishRegion, 0.4, 0.15);
  const area = hasBoth
    ? createEllipse(x + radius * 0.32, y - radius * 0.42, radius * 0.9, radius * 0.52, 24)
    : region;
  const span = 360 / toppings.length;
  toppings.forEach((portion, index) => {
    const sector =
      toppings.length > 1 ? createSector(area, 160 + index * span, span + 14, area.center) : area;
    addTopping(context, portion, sector);
  });
  addFinish(context, dish, finishRegion);
}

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
