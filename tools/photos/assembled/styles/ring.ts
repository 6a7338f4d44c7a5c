import { addComponent } from '../../layouts/component';
import { addFinish } from '../../layouts/finish';
import { resolvePortion } from '../../layouts/portion';
import { addPiece, createPieces } from '../../layouts/pose';
import { createEllipse } from '../../layouts/region';
import { TAU } from '../../math';
import type { PlatingStyle } from '../../plating';
import type { RingDish } from '../dishTypes';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';

const PLATE_RADIUS = 10;
const RING_RADIUS = 5.9;
const PIECE_COUNT = 9;

export const plateRing: PlatingStyle<RingDish> = (context, dish) => {
  const { random } = context;
  addFlatPlate(context, PLATE_RADIUS);
  addComponent(context, dish.center, createEllipse(0, 0, 2.7), 0.8);
  const serving = resolvePortion(context, dish.pieces);
  createPieces(serving, PIECE_COUNT).forEach((piece, index) => {
    const angle = (index / PIECE_COUNT) * TAU + random.sampleSigned(0.04);
    const distance = RING_RADIUS + random.sampleSigned(0.25);
    const pose = {
      x: distance * Math.cos(angle),
      y: distance * Math.sin(angle),
      yaw: angle + random.sampleUniform(0.05, 0.3),
      pitch: -0.08,
      roll: random.sampleSigned(0.1),
      scale: serving.scale * random.sampleUniform(0.94, 1.05),
    };
    addPiece(context, piece, pose, PLATE_HEIGHT);
  });
  addFinish(context, dish, createEllipse(0, 0, PLATE_RADIUS - 1.5));
  return { target: [0, -0.2, 1.4], frameWidth: 20, elevation: 56, focusOffset: 1.4 };
};
