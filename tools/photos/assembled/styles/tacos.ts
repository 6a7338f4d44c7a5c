import { addFinish } from '../../layouts/finish';
import { createEllipse } from '../../layouts/region';
import { DEGREE } from '../../math';
import { sampleFractal } from '../../noise';
import { createRotation } from '../../vector';
import { Mesh } from '../../mesh';
import type { PlatingStyle } from '../../plating';
import type { TacoDish } from '../dishTypes';
import { createSuperellipse, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';
import { sampleTortilla } from '../surfaces/sheets';
import { PLATE_HEIGHT, addFlatPlate } from './plate';
import { embedPortions, sampleSeed } from './toppings';

const RADIUS = 6.6;
const BEND_RADIUS = 4.1;
const YAW_DEGREES = 58;

/** A tortilla whose sides curl up around the X axis. */
function buildShellMesh(seed: number): Mesh {
  const outline = perturbOutline(createSuperellipse(RADIUS), 0.1, 0.35, seed);
  return buildSlabMesh({ outline, thickness: 0.22, edgeRadius: 0.1 }, ({ point }) =>
    sampleTortilla(point, seed),
  ).mapPositions(([x, y, z]) => {
    const distance = BEND_RADIUS - z + 0.16 * sampleFractal([x, y, 0], 0.2, seed, 2);
    const angle = (0.86 * y) / BEND_RADIUS;
    return [x, distance * Math.sin(angle), BEND_RADIUS - distance * Math.cos(angle)];
  });
}

export const plateTacos: PlatingStyle<TacoDish> = (context, dish) => {
  addFlatPlate(context, 11.4);
  const yaw = YAW_DEGREES * DEGREE;
  for (const offset of [-4.05, 4.05]) {
    const [x, y] = [offset * Math.sin(yaw), -offset * Math.cos(yaw) + 0.4];
    const mesh = buildShellMesh(sampleSeed(context));
    context.scene.addInstance({
      mesh,
      material: 'baked',
      matrix: createRotation(yaw, 0, 0),
      translation: [x, y, PLATE_HEIGHT + 0.1],
    });
    dish.layers.forEach((portion, index) => {
      const region = createEllipse(x, y, 5.9 - 0.3 * index, 2.9 - 0.45 * index, YAW_DEGREES);
      embedPortions(context, [portion], region, index === 0 ? 2.4 : 1, [0.1, 0.3]);
    });
    addFinish(context, dish, createEllipse(x, y, 5.4, 2.3, YAW_DEGREES));
  }
  embedPortions(
    context,
    dish.loosePieces ?? [],
    createEllipse(-3.6, -7.8, 3.4, 1.6, -25),
    0.8,
    [0, 0.05],
  );
  return { target: [0, 0, 2.2], frameWidth: 21.4, elevation: 54, focusOffset: 1.6 };
};
