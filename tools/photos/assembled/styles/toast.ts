import { createEllipse } from '../../layouts/region';
import { DEGREE } from '../../math';
import { type PlatingContext, type PlatingStyle, sampleSeed } from '../../plating';
import { createRotation } from '../../vector';
import { BREADS, type Bread, buildBreadMesh, createBreadOutline } from '../bodies/bread';
import { buildSpreadMesh } from '../bodies/spread';
import type { ToastDish } from '../dishTypes';
import { scaleOutline } from '../geometry/outlines';
import type { Paste } from '../surfaces/pastes';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';
import { addLoosePieces } from './loosePieces';
import { addToppings } from './toppings';

/** Two open sandwiches side by side. */
function addSpreadSlices(context: PlatingContext, dish: ToastDish, bread: Bread, spread: Paste) {
  const { scene, random } = context;
  const angle = random.sampleItem([24, -24]);
  for (const side of [1, -1]) {
    const seed = sampleSeed(context);
    const distance = side * (bread.radii[1] + 0.15);
    const [x, y] = [-distance * Math.sin(angle * DEGREE), distance * Math.cos(angle * DEGREE)];
    const yaw = angle + side * 3;
    const matrix = createRotation(yaw * DEGREE, 0, 0);
    const z = PLATE_HEIGHT + 0.1;
    scene.addInstance({
      mesh: buildBreadMesh(bread, seed),
      material: 'baked',
      matrix,
      translation: [x, y, z],
    });
    const mesh = buildSpreadMesh(
      scaleOutline(createBreadOutline(bread, seed), 0.85),
      0.9,
      spread,
      seed,
    );
    scene.addInstance({
      mesh,
      material: 'dairy',
      matrix,
      translation: [x, y, z + bread.thickness - 0.1],
    });
    addToppings(
      context,
      dish,
      createEllipse(x, y, bread.radii[0] * 0.86, bread.radii[1] * 0.62, yaw),
    );
  }
}

/** Three slices on top of each other. */
function addStackedSlices(context: PlatingContext, dish: ToastDish, bread: Bread) {
  [-8, 38, 16].forEach((yaw, index) =>
    context.scene.addInstance({
      mesh: buildBreadMesh(bread, sampleSeed(context)),
      material: 'baked',
      matrix: createRotation(yaw * DEGREE, 0, 0),
      translation: [0, 0.5 * index - 0.2, PLATE_HEIGHT + index * (bread.thickness - 0.06)],
    }),
  );
  addLoosePieces(context, dish.loosePieces ?? [], [
    createEllipse(6.4, -4, 3.2, 1.2, 58),
    createEllipse(-4.4, -6.4, 3, 1, 146),
  ]);
  addToppings(context, dish, createEllipse(0, 0.8, 4.3));
}

export const plateToast: PlatingStyle<ToastDish> = (context, dish) => {
  const bread = BREADS[dish.bread];
  addFlatPlate(context, dish.spread ? 10.4 : 9.8);
  if (!dish.spread) {
    addStackedSlices(context, dish, bread);
    return { target: [0, 0, 3.2], frameWidth: 18.4, elevation: 44, focusOffset: 2.5 };
  }
  addSpreadSlices(context, dish, bread, dish.spread);
  return { target: [0, 0, 1.8], frameWidth: 19.4, elevation: 54, focusOffset: 1.6 };
};
