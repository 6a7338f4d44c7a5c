import { embedPortions } from '../../layouts/embed';
import { addFinish } from '../../layouts/finish';
import { createEllipse } from '../../layouts/region';
import { type PlatingStyle, sampleSeed } from '../../plating';
import { addVessel } from '../../setting/vessel';
import { type Vector3, createRotation } from '../../vector';
import { buildScoopMesh } from '../bodies/scoop';
import type { ScoopDish } from '../dishTypes';

const BOWL = { radius: 6.6, height: 3.8, baseFraction: 0.3 };
const SCOOP_RADIUS = 2.7;
const SCOOP_CENTERS: Vector3[] = [
  [-2.6, -1.7, 3.6],
  [2.7, -1.4, 3.6],
  [-0.2, 3, 3.6],
  [0, 0.5, 6.3],
];
/** The hollows between the lower scoops. */
const GAPS = [
  createEllipse(0.2, -4.4, 2.2, 1.3),
  createEllipse(4.1, 2.4, 1.8, 1.2, 120),
  createEllipse(-4.3, 2, 1.8, 1.2, 60),
];

export const plateScoops: PlatingStyle<ScoopDish> = (context, dish) => {
  const { scene, random } = context;
  addVessel(context, BOWL);
  for (const translation of SCOOP_CENTERS) {
    const matrix = createRotation(
      random.sampleSigned(1.2),
      random.sampleSigned(0.25),
      random.sampleSigned(0.25),
    );
    scene.addInstance({
      mesh: buildScoopMesh(SCOOP_RADIUS, dish.paste, sampleSeed(context)),
      material: 'baked',
      matrix,
      translation,
    });
  }
  for (const gap of GAPS) embedPortions(context, dish.toppings ?? [], gap, 0.9, [0.2, 0.4]);
  addFinish(context, dish, createEllipse(0, -0.4, 4.6));
  return { target: [0, 0, 4.2], frameWidth: 14.6, elevation: 42, focusOffset: 2.4 };
};
