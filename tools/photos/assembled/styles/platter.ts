import { addComponent } from '../../layouts/component';
import { addDrizzle } from '../../layouts/drizzle';
import { addFinish } from '../../layouts/finish';
import { createEllipse, createRegion, createSector, growRegion } from '../../layouts/region';
import { DEGREE } from '../../math';
import { type PlatingContext, type PlatingStyle, sampleSeed } from '../../plating';
import { addVessel } from '../../setting/vessel';
import { frameVessel } from '../../styles/framing';
import { sortByLayingOrder } from '../../styles/layingOrder';
import { divideAngle, estimateArea } from '../../styles/partition';
import { createRotation, getLength } from '../../vector';
import { BREADS, type Bread, buildBreadMesh } from '../bodies/bread';
import type { PlatterDish } from '../dishTypes';

const BREAD_SCALE = 0.8;

/** Two overlapping slices that lean on the rim in the direction `angle`, in radians. */
function addBread(context: PlatingContext, bread: Bread, angle: number) {
  [0.4, -0.36].forEach((offset, index) => {
    const direction = angle + offset;
    context.scene.addInstance({
      mesh: buildBreadMesh(bread, sampleSeed(context)),
      material: 'baked',
      matrix: createRotation(direction - Math.PI / 2, 9 * index * DEGREE, 13 * DEGREE, BREAD_SCALE),
      translation: [6.3 * Math.cos(direction), 6.3 * Math.sin(direction), 1.15 + index * 0.75],
    });
  });
}

export const platePlatter: PlatingStyle<PlatterDish> = (context, dish) => {
  const { components, top } = dish;
  const vessel = addVessel(context, 'plate');
  const angle = context.random.sampleItem([58, 122]) * DEGREE;
  addBread(context, BREADS[dish.bread], angle);
  const foodRegion = createRegion((x, y) =>
    Math.min(
      vessel.radius - 1.2 - getLength(x, y),
      3.9 - x * Math.cos(angle) - y * Math.sin(angle),
    ),
  );
  const areas = components.map(component => estimateArea(context, component));
  const entries = divideAngle(areas, angle / DEGREE + 20, 320).map((sector, index) => ({
    component: components[index],
    region:
      components.length > 1
        ? createSector(foodRegion, sector.angle, sector.span + 8, [0, 0])
        : foodRegion,
  }));
  for (const { component, region } of sortByLayingOrder(entries))
    addComponent(context, component, region, 1);
  if (dish.drizzle) addDrizzle(context, dish.drizzle, growRegion(foodRegion, -0.4));
  const [x, y] = entries[0].region.center;
  if (top) addComponent(context, top, createEllipse(x, y, 6.2, 3.8, angle / DEGREE + 90));
  addFinish(context, { garnish: dish.garnish }, growRegion(foodRegion, -0.8));
  return frameVessel(context, vessel);
};
