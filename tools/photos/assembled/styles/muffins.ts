import { embedPortions } from '../../layouts/embed';
import { addFinish } from '../../layouts/finish';
import { createEllipse } from '../../layouts/region';
import { smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type PlatingStyle, sampleSeed } from '../../plating';
import type { Vector2 } from '../../vector';
import type { MuffinDish } from '../dishTypes';
import { createSuperellipse, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';
import { type Batter, sampleBatter } from '../surfaces/batters';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';

const RADIUS = 3.3;
const HEIGHT = 3;
const CENTERS: Vector2[] = [
  [-1.5, 4.6],
  [4.7, 1.6],
  [-4.8, -1.4],
  [1.5, -4.4],
];

function buildMuffinMesh(batter: Batter, seed: number): Mesh {
  const slab = {
    outline: perturbOutline(createSuperellipse(RADIUS), 0.07, 0.5, seed),
    thickness: HEIGHT,
    edgeRadius: 0.4,
    getRelief: (x: number, y: number, inset: number) =>
      0.55 * smoothStep(0.2, 2, inset) + 0.2 * sampleFractal([x, y, 0], 0.4, seed, 2),
  };
  return buildSlabMesh(slab, ({ point, inset, heightFraction }) => {
    const rim = smoothStep(1, 0.2, inset) * (0.45 + 0.55 * smoothStep(0.6, 0.9, heightFraction));
    return sampleBatter(
      point,
      batter,
      { crustWeight: 1, browning: batter.browning + 0.36 * rim },
      seed,
    );
  }).mapPositions(([x, y, z]) => {
    const taper = 0.78 + 0.22 * Math.min(1, z / (HEIGHT - 0.4));
    return [x * taper, y * taper, z];
  });
}

export const plateMuffins: PlatingStyle<MuffinDish> = (context, dish) => {
  addFlatPlate(context, 9.6);
  for (const [x, y] of CENTERS) {
    const mesh = buildMuffinMesh(dish.batter, sampleSeed(context));
    context.scene.addInstance({ mesh, material: 'baked', translation: [x, y, PLATE_HEIGHT] });
    const top = createEllipse(x, y, RADIUS - 0.5);
    embedPortions(context, dish.pieces, top, 0.1, [0.6, 0.8]);
    addFinish(context, dish, top);
  }
  return { target: [0, 0, 2.2], frameWidth: 18, elevation: 44, focusOffset: 2.6 };
};
