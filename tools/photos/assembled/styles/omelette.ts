import { embedPortions } from '../../layouts/embed';
import { addFinish } from '../../layouts/finish';
import { createEllipse, createRegion } from '../../layouts/region';
import { DEGREE, smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type PlatingStyle, sampleSeed } from '../../plating';
import { type Vector3, createRotation, getLength, transformVector } from '../../vector';
import type { OmeletteDish } from '../dishTypes';
import { createArc, createRoundedPolygon, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';
import { sampleOmelette } from '../surfaces/sheets';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';
import { addLoosePieces } from './loosePieces';

const RADIUS = 8.9;
/** Y coordinate of the fold; the open edge faces the camera. */
const FOLD_Y = 3.6;
const YAW_DEGREES = -24;
const CENTER: Vector3 = [0.3, 0.7, PLATE_HEIGHT];

/** Half of the omelette; `depth` is the distance from the fold to the open edge. */
function buildHalfMesh(
  depth: number,
  getLift: (x: number, y: number) => number,
  seed: number,
): Mesh {
  const arc = createArc([0, 0], 1, Math.PI, 2 * Math.PI).map(([x, y]): [number, number] => [
    x * RADIUS,
    FOLD_Y + y * depth,
  ]);
  const outline = perturbOutline(createRoundedPolygon(arc, 12), 0.16, 0.45, seed);
  return buildSlabMesh({ outline, thickness: 0.7, edgeRadius: 0.34 }, ({ point }) =>
    sampleOmelette(point, seed),
  ).mapPositions(([x, y, z]) => [x, y, z + getLift(x, y)]);
}

export const plateOmelette: PlatingStyle<OmeletteDish> = (context, dish) => {
  const { scene } = context;
  addFlatPlate(context, 10.6);
  const matrix = createRotation(YAW_DEGREES * DEGREE, 0, 0);
  const seed = sampleSeed(context);
  scene.addInstance({
    mesh: buildHalfMesh(9.4, () => 0, seed),
    material: 'baked',
    matrix,
    translation: CENTER,
  });
  const inverse = createRotation(-YAW_DEGREES * DEGREE, 0, 0);
  const opening = createRegion((sceneX, sceneY) => {
    const [x, y] = transformVector(inverse, [sceneX - CENTER[0], sceneY - CENTER[1], 0]);
    return Math.min(1.7 - Math.abs(getLength(x * 1.05, y - FOLD_Y) - 7.1), FOLD_Y - 3.2 - y);
  });
  for (const portion of dish.filling)
    embedPortions(
      context,
      [portion],
      opening,
      portion === dish.filling[0] ? 1.5 : 0.32,
      [0.3, 0.5],
    );
  const getLift = (x: number, y: number) => {
    const arch =
      Math.max(0, 1 - (x / RADIUS) ** 2) ** 0.8 *
      Math.sqrt(smoothStep(FOLD_Y + 0.4, FOLD_Y - 3.4, y));
    return 0.3 + arch * (2.1 + 0.25 * sampleFractal([x, y, 0], 0.2, seed, 2));
  };
  scene.addInstance({
    mesh: buildHalfMesh(7, getLift, seed + 5),
    material: 'baked',
    matrix,
    translation: CENTER,
  });
  addLoosePieces(
    context,
    [dish.side],
    [createEllipse(-3, -7.2, 5, 1.6, YAW_DEGREES), createEllipse(2.9, 7.1, 4, 1.4, YAW_DEGREES)],
  );
  addFinish(context, dish, createEllipse(0.6, 1.4, 6, 2.4, YAW_DEGREES));
  return { target: [0, -0.4, 1.8], frameWidth: 20, elevation: 54, focusOffset: 2 };
};
