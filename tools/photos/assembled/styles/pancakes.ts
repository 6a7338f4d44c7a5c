import { createEllipse } from '../../layouts/region';
import { type PlatingContext, type PlatingStyle, sampleSeed } from '../../plating';
import { type Vector3, addVectors } from '../../vector';
import { buildPancakeMesh } from '../bodies/pancake';
import { buildPuddleMesh, buildSyrupMesh } from '../bodies/syrup';
import type { PancakeDish } from '../dishTypes';
import { PLATE_HEIGHT, addFlatPlate } from './flatPlate';
import { addLoosePieces } from './loosePieces';
import { addToppings } from './toppings';

const SIZES = {
  large: { radius: 5.5, thickness: 1.25, count: 5 },
  small: { radius: 4.2, thickness: 1.7, count: 4 },
};
/** Syrup is transparent, so it needs a pale plate to keep its colour. */
const PALE_GLAZE = { color: '#e9e5da', rimColor: '#9a8262' };

/** Returns the height of the stack's top. */
function addStack(
  context: PlatingContext,
  { size, inclusions = [], syrupColor }: PancakeDish,
): number {
  const { scene, random } = context;
  const { radius, thickness, count } = SIZES[size];
  const pitch = thickness * 0.93;
  const topHeight = PLATE_HEIGHT + pitch * (count - 1) + thickness;
  const syrupSeed = sampleSeed(context);
  for (let index = 0; index < count; index++) {
    const shape = {
      radius: radius * (1.04 - 0.02 * index + random.sampleSigned(0.025)),
      thickness,
      inclusions,
    };
    const lateralOffset = index === count - 1 ? 0 : 0.36;
    const offset: Vector3 = [
      random.sampleSigned(lateralOffset),
      random.sampleSigned(lateralOffset),
      PLATE_HEIGHT + index * pitch,
    ];
    const mesh = buildPancakeMesh(shape, sampleSeed(context)).mapPositions(position =>
      addVectors(position, offset),
    );
    scene.addInstance({ mesh, material: 'baked' });
    if (!syrupColor) continue;
    const syrup = buildSyrupMesh(mesh, { color: syrupColor, radius, topHeight }, syrupSeed);
    if (syrup.vertexCount > 0) scene.addInstance({ mesh: syrup, material: 'syrup' }, false);
  }
  if (syrupColor) {
    const mesh = buildPuddleMesh(syrupColor, radius + 0.7, syrupSeed);
    scene.addInstance(
      { mesh, material: 'syrup', translation: [0.2, -0.9, PLATE_HEIGHT - 0.07] },
      false,
    );
  }
  return topHeight;
}

export const platePancakes: PlatingStyle<PancakeDish> = (context, dish) => {
  const { radius } = SIZES[dish.size];
  addFlatPlate(dish.syrupColor ? { ...context, glaze: PALE_GLAZE } : context, radius + 4.3);
  const distance = radius + 1.9;
  const topHeight = addStack(context, dish);
  addLoosePieces(context, dish.loosePieces ?? [], [
    createEllipse(distance * 0.8, -distance * 0.6, 3, 1.2, 53),
    createEllipse(-distance * 0.68, -distance * 0.73, 2, 1.1, 137),
  ]);
  addToppings(context, dish, createEllipse(0, 0.2, radius * 0.68));
  return {
    target: [0, 0, topHeight * 0.5],
    frameWidth: radius + 11.8,
    elevation: 37,
    focusOffset: 3,
  };
};
