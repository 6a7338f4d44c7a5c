import { sampleRamp } from '../../color';
import { addFinish } from '../../layouts/finish';
import { createEllipse } from '../../layouts/region';
import { DEGREE, smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type PlatingContext, type PlatingStyle, sampleSeed } from '../../plating';
import { type Vector3, addVectors, createRotation, transformVector } from '../../vector';
import { buildHamRollMesh } from '../bodies/roll';
import type { RollDish } from '../dishTypes';
import { createSuperellipse, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';
import { type Paste, samplePaste } from '../surfaces/pastes';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';
import { addLoosePieces } from './loosePieces';

const FILLING_RADIUS = 1.2;
const OUTER_RADIUS = 1.66;
const LENGTH = 8.4;
const YAW = -62 * DEGREE;
/** Offset across the rolls, in roll diameters, and layer index. */
const POSITIONS = [
  [-1.5, 0],
  [-0.5, 0],
  [0.5, 0],
  [1.5, 0],
  [-1, 1],
  [0, 1],
  [1, 1],
];
const GHERKIN_COLORS = ['#d0c878', '#a8a850', '#b4b058', '#4c5c1c'];

function buildGherkinMesh(seed: number): Mesh {
  const outline = perturbOutline(createSuperellipse(0.68), 0.05, 1, seed);
  return buildSlabMesh(
    { outline, thickness: 1, edgeRadius: 0.08, spacing: 0.025 },
    ({ point, inset }) => ({
      color: sampleRamp(
        GHERKIN_COLORS,
        0.3 +
          0.7 * smoothStep(0.2, 0.05, inset) +
          0.25 * smoothStep(0.2, 0.4, inset) * sampleFractal(point, 3.5, seed, 2),
      ),
      roughness: 0.15,
    }),
  );
}

function addRoll(context: PlatingContext, paste: Paste, translation: Vector3) {
  const { scene, random } = context;
  const seed = sampleSeed(context);
  const matrix = createRotation(YAW + random.sampleSigned(0.04), Math.PI / 2, 0);
  const getEndPosition = (depth: number) =>
    addVectors(translation, transformVector(matrix, [0, 0, LENGTH / 2 - depth]));
  const slab = {
    outline: createSuperellipse(FILLING_RADIUS + 0.15),
    thickness: 1,
    edgeRadius: 0.4,
    spacing: 0.035,
  };
  scene.addInstance({
    mesh: buildHamRollMesh(FILLING_RADIUS, LENGTH, seed),
    material: 'baked',
    matrix,
    translation,
  });
  scene.addInstance({
    mesh: buildSlabMesh(slab, ({ point }) => samplePaste(point, paste, seed)),
    material: 'baked',
    matrix,
    translation: getEndPosition(1),
  });
  scene.addInstance({
    mesh: buildGherkinMesh(seed),
    material: 'baked',
    matrix,
    translation: getEndPosition(0.65),
  });
}

export const plateHamRolls: PlatingStyle<RollDish> = (context, dish) => {
  addFlatPlate(context, 9.4);
  for (const [offset, layer] of POSITIONS) {
    const localPosition: Vector3 = [
      context.random.sampleSigned(0.4) - 0.8 - 0.5 * layer,
      offset * OUTER_RADIUS * 2,
      PLATE_HEIGHT + OUTER_RADIUS * (1 + 1.68 * layer),
    ];
    addRoll(context, dish.paste, transformVector(createRotation(YAW, 0, 0), localPosition));
  }
  addLoosePieces(context, dish.loosePieces ?? [], [createEllipse(2.6, -5.8, 4, 1.5, 28)]);
  addFinish(context, dish, createEllipse(0, 0.8, 4));
  return { target: [0, 0, 2.6], frameWidth: 18.6, elevation: 38, focusOffset: 3 };
};
