// A plate with a main component in front and sides behind it.
import { type PlateDish, isPuree } from '../dish';
import { HeightField } from '../heightField';
import { addPuddle } from '../layouts/broth';
import { addComponent, getComponentKind } from '../layouts/component';
import { addFinish } from '../layouts/finish';
import { addPuree } from '../layouts/liquid';
import { type Region, createRegion, getDepth, growRegion } from '../layouts/region';
import type { PlatingContext, PlatingStyle } from '../plating';
import { applyWhiteGlaze } from '../setting/palette';
import { addVessel } from '../setting/vessel';
import { prepareFloor } from './floor';
import { frameVessel } from './framing';
import { sortByLayingOrder } from './layingOrder';
import { type Sector, createOverlappingSector, partitionVessel } from './partition';

const SAUCE_DEPTH = 0.4;
/** Degrees by which the sides reach around each end of a solid main component. */
const SIDE_EXTENSION = 16;

/** Lays a solid main component flat on the plate, then the sides in the area that it leaves free. */
function addAroundSolidMain(
  context: PlatingContext,
  [main, ...sides]: Sector[],
  mainRegion: Region,
  floor: Region,
) {
  const isSoft = ({ component }: Sector) => isPuree(component);
  for (const side of sides.filter(isSoft))
    addComponent(context, side.component, createOverlappingSector(floor, side));
  const { heights } = context.scene.heightField;
  const previousHeights = heights.slice();
  addComponent(context, main.component, mainRegion);
  const occupancy = new HeightField(
    heights.map((height, cell) => (height > previousHeights[cell] + 0.3 ? 1 : 0)),
  ).createCopy(2);
  for (const side of sortByLayingOrder(sides.filter(sector => !isSoft(sector)))) {
    const sector = createOverlappingSector(floor, {
      ...side,
      span: side.span + (2 * SIDE_EXTENSION) / sides.length,
    });
    const region = createRegion((x, y) =>
      Math.min(getDepth(sector, x, y), 4 * (0.55 - occupancy.getHeight(x, y))),
    );
    addComponent(context, side.component, region);
  }
}

export const plateMainAndSides: PlatingStyle<PlateDish> = (context, dish) => {
  const vessel = addVessel(
    dish.puddle ? applyWhiteGlaze(context) : context,
    dish.vessel ?? 'plate',
  );
  const floor = prepareFloor(context, vessel);
  const sectors = partitionVessel(context, [dish.main, ...dish.sides]);
  const mainRegion = createOverlappingSector(floor, sectors[0]);
  if (dish.sauce) addPuree(context, dish.sauce, growRegion(mainRegion, -0.3), SAUCE_DEPTH);
  if (dish.puddle) addPuddle(context, dish.puddle, growRegion(mainRegion, 0.6));
  if (getComponentKind(dish.main) === 'whole')
    addAroundSolidMain(context, sectors, mainRegion, floor);
  else
    for (const sector of sortByLayingOrder(sectors))
      addComponent(context, sector.component, createOverlappingSector(floor, sector));
  const { center, radii, angle } = mainRegion;
  addFinish(
    context,
    { dollop: dish.dollop, drizzle: dish.drizzle, garnish: dish.mainGarnish },
    { center, angle, radii: [radii[0] * 0.85, radii[1] * 0.85] },
  );
  addFinish(context, { garnish: dish.garnish }, growRegion(floor, -0.8));
  return frameVessel(context, vessel);
};
