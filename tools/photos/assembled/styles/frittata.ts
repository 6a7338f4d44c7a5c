import { addComponent } from '../../layouts/component';
import { embedPortions } from '../../layouts/embed';
import { addFinish } from '../../layouts/finish';
import { createEllipse } from '../../layouts/region';
import { DEGREE, TAU, smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type PlatingStyle, sampleSeed } from '../../plating';
import { type Vector2, createRotation, getLength } from '../../vector';
import type { FrittataDish } from '../dishTypes';
import { WEDGE_TIP_FRACTION, createWedge, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';
import { type Batter, sampleBatter } from '../surfaces/batters';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';

const RADIUS = 7.8;
const THICKNESS = 2.5;
const WEDGE_COUNT = 6;
/** Direction of the gap that the missing wedge leaves. */
const GAP_ANGLE = -72 * DEGREE;
const TIP_DISTANCE = RADIUS * WEDGE_TIP_FRACTION;

function buildWedgeMesh(batter: Batter, seed: number): Mesh {
  const outline = perturbOutline(createWedge(RADIUS, TAU / WEDGE_COUNT), 0.05, 0.6, seed);
  const getRimDistance = (x: number, y: number) =>
    Math.max(0, RADIUS - getLength(x + TIP_DISTANCE, y));
  const getRelief = (x: number, y: number) =>
    0.1 * sampleFractal([x, y, 0], 0.35, seed, 2) -
    0.8 * (1 - Math.min(1, getRimDistance(x, y) / 1.5)) ** 2.5;
  return buildSlabMesh(
    { outline, thickness: THICKNESS, edgeRadius: 0.15, getRelief },
    ({ point, heightFraction }) => {
      const rimDistance = getRimDistance(point[0], point[1]);
      const crustWeight = Math.max(
        smoothStep(0.92, 0.99, heightFraction),
        smoothStep(0.45, 0.2, rimDistance),
      );
      return sampleBatter(
        point,
        batter,
        { crustWeight, browning: batter.browning + 0.24 * smoothStep(1.8, 0.2, rimDistance) },
        seed,
      );
    },
  );
}

export const plateFrittata: PlatingStyle<FrittataDish> = (context, dish) => {
  const { scene, random } = context;
  addFlatPlate(context, 10.6);
  const getPosition = (angle: number, distance: number): Vector2 => [
    distance * Math.cos(angle),
    distance * Math.sin(angle) + 0.3,
  ];
  for (let index = dish.side ? 1 : 0; index < WEDGE_COUNT; index++) {
    const angle = GAP_ANGLE + (index * TAU) / WEDGE_COUNT;
    const [x, y] = getPosition(
      angle,
      TIP_DISTANCE + (index === 0 ? 1.9 : random.sampleUniform(0.12, 0.4)),
    );
    scene.addInstance({
      mesh: buildWedgeMesh(dish.batter, sampleSeed(context)),
      material: 'baked',
      matrix: createRotation(angle, 0, 0),
      translation: [x, y, PLATE_HEIGHT],
    });
    embedPortions(
      context,
      dish.pieces ?? [],
      createEllipse(x, y, 2.9, 2.5, angle / DEGREE),
      0.55,
      [0.4, 0.62],
    );
  }
  if (dish.side)
    addComponent(
      context,
      dish.side,
      createEllipse(...getPosition(GAP_ANGLE, 7.2), 2.5, 3.2, GAP_ANGLE / DEGREE),
      0.3,
    );
  addFinish(context, dish, createEllipse(0, 0.5, RADIUS - 1));
  return { target: [0, -0.3, 2], frameWidth: 20.6, elevation: 50, focusOffset: 2 };
};
