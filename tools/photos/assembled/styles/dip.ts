import { addComponent } from '../../layouts/component';
import { addFinish } from '../../layouts/finish';
import { resolvePortion } from '../../layouts/portion';
import { createEllipse } from '../../layouts/region';
import { DEGREE } from '../../math';
import { type PlatingStyle, sampleSeed } from '../../plating';
import { buildCeramicDishMesh } from '../bodies/ceramicDish';
import { FILLING_THICKNESS, buildCreamTopMesh } from '../bodies/filling';
import type { DipDish } from '../dishTypes';
import { createSuperellipse } from '../geometry/outlines';
import { addSliceFan, isWedge } from './fan';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';

const RADIUS = 4.7;
const HEIGHT = 3;
const POT_DISTANCE = 3.5;
const POT_GLAZE = { color: '#c9b79c', rimColor: '#7c5c3c' };

/** A pot of dip at the back of a plate, with the dippers in front of it. */
export const plateDip: PlatingStyle<DipDish> = (context, dish) => {
  const { scene, random } = context;
  addFlatPlate(context, 9.8);
  const angle = random.sampleItem([62, 118]);
  const createRegionAt = (direction: number, distance: number, length: number, width: number) =>
    createEllipse(
      distance * Math.cos(direction * DEGREE),
      distance * Math.sin(direction * DEGREE),
      length,
      width,
      direction + 90,
    );
  [-54, 54].forEach((offset, index) => {
    const dipper = dish.dippers[index % dish.dippers.length];
    const region = createRegionAt(angle + 180 + offset, 5.5, 5.4, 3);
    const serving = resolvePortion(context, dipper);
    if (isWedge(serving)) addSliceFan(context, serving, { ...region, radii: [4.2, 3] });
    else addComponent(context, dipper, region, 0.6);
  });
  const top = createRegionAt(angle, POT_DISTANCE, RADIUS - 0.6, RADIUS - 0.6);
  const [x, y] = top.center;
  const pot = buildCeramicDishMesh(
    { radii: [RADIUS, RADIUS], exponent: 2, height: HEIGHT, fluteCount: 0, handle: 'none' },
    POT_GLAZE,
  );
  scene.addInstance({ mesh: pot, material: 'ceramic', translation: [x, y, PLATE_HEIGHT] });
  scene.addInstance({
    mesh: buildCreamTopMesh(createSuperellipse(RADIUS), dish.paste, 1, sampleSeed(context)),
    material: 'dairy',
    translation: [x, y, PLATE_HEIGHT + HEIGHT - 0.4 - FILLING_THICKNESS],
  });
  addFinish(context, dish, top);
  return { target: [0, 0, 2], frameWidth: 19.2, elevation: 58, focusOffset: 1, exposure: 0.96 };
};
