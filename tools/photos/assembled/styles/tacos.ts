import { embedPortions } from '../../layouts/embed';
import { addFiller } from '../../layouts/filler';
import { addFinish } from '../../layouts/finish';
import { resolvePortion } from '../../layouts/portion';
import { addPiece, createPieces, samplePose } from '../../layouts/pose';
import { createEllipse, getRegionPoint } from '../../layouts/region';
import { DEGREE } from '../../math';
import type { Mesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type PlatingContext, type PlatingStyle, sampleSeed } from '../../plating';
import { createRotation } from '../../vector';
import type { TacoDish } from '../dishTypes';
import { createSuperellipse, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';
import { sampleTortilla } from '../surfaces/sheets';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';

const RADIUS = 6.4;
const BEND_RADIUS = 2.85;
const YAW_DEGREES = 52;
/** Distance of each taco from the middle one. */
const OFFSETS = [-5.6, 0, 5.6];
/** Height of the hidden mound that lifts the filling towards the rim of the shell. */
const FILLER_HEIGHT = 1.5;
const FILLING_COUNT = 4;

/** A tortilla whose sides curl up around the X axis. */
function buildShellMesh(seed: number): Mesh {
  const outline = perturbOutline(createSuperellipse(RADIUS), 0.1, 0.35, seed);
  return buildSlabMesh({ outline, thickness: 0.22, edgeRadius: 0.1 }, ({ point }) =>
    sampleTortilla(point, seed),
  ).mapPositions(([x, y, z]) => {
    const distance = BEND_RADIUS - z + 0.16 * sampleFractal([x, y, 0], 0.2, seed, 2);
    const angle = (0.72 * y) / BEND_RADIUS;
    return [x, distance * Math.sin(angle), BEND_RADIUS - distance * Math.cos(angle)];
  });
}

function addTaco(context: PlatingContext, dish: TacoDish, x: number, y: number) {
  const createOpening = (length: number, width: number) =>
    createEllipse(x, y, length, width, YAW_DEGREES);
  context.scene.addInstance({
    mesh: buildShellMesh(sampleSeed(context)),
    material: 'baked',
    matrix: createRotation(YAW_DEGREES * DEGREE, 0, 0),
    translation: [x, y, PLATE_HEIGHT + 0.1],
  });
  const slawColor = resolvePortion(context, dish.slaw).meanColor;
  addFiller(context, createOpening(5.2, 1.7), FILLER_HEIGHT, slawColor);
  embedPortions(context, [dish.slaw], createOpening(5.7, 1.9), 1.8, [0.1, 0.5]);
  const filling = resolvePortion(context, dish.filling);
  const support = context.scene.heightField.createCopy(0.6);
  createPieces(filling, FILLING_COUNT).forEach((piece, index) => {
    const along = (index - (FILLING_COUNT - 1) / 2) * 2.3;
    const position = getRegionPoint(createOpening(1, 1), along, index % 2 ? 0.35 : -0.35);
    const pose = samplePose(filling, position, context.random);
    addPiece(context, piece, pose, support.getHeight(...position) + 0.35);
  });
  addFinish(context, dish, createOpening(5.4, 1.7));
}

export const plateTacos: PlatingStyle<TacoDish> = (context, dish) => {
  addFlatPlate(context, 11.6);
  const yaw = YAW_DEGREES * DEGREE;
  for (const offset of OFFSETS)
    addTaco(context, dish, offset * Math.sin(yaw), 0.3 - offset * Math.cos(yaw));
  const limeRegion = createEllipse(-5, -6.9, 3.4, 1.4, -38);
  embedPortions(context, dish.loosePieces ?? [], limeRegion, 0.8, [0, 0.05]);
  return { target: [0, -0.6, 2.2], frameWidth: 20.2, elevation: 46, focusOffset: 2 };
};
