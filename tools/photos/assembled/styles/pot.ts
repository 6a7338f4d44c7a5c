import { embedPortions } from '../../layouts/embed';
import { createEllipse } from '../../layouts/region';
import { DEGREE } from '../../math';
import { type PlatingContext, type PlatingStyle, sampleSeed } from '../../plating';
import { addVessel } from '../../setting/vessel';
import { type Vector2, createRotation } from '../../vector';
import { CERAMIC_DISHES, buildCeramicDishMesh } from '../bodies/ceramicDish';
import { FILLING_THICKNESS, buildBakedTopMesh, buildCreamTopMesh } from '../bodies/filling';
import type { PotDish } from '../dishTypes';
import { createSuperellipse } from '../geometry/outlines';
import { addTablePieces } from './loosePieces';
import { addToppings } from './toppings';

interface Opening {
  radii: Vector2;
  exponent: number;
  level: number;
  yawDegrees: number;
}

function addPot(context: PlatingContext, pot: PotDish['pot']): Opening {
  const { scene, random, glaze } = context;
  if (pot === 'bowl') {
    const level = 3.9;
    const { radii } = addVessel(context, { radius: 6.6, height: 4.6, baseFraction: 0.2 }).getRegion(
      level,
    );
    return { radii: [radii[0] + 0.1, radii[1] + 0.1], exponent: 2, level, yawDegrees: 0 };
  }
  const dish = CERAMIC_DISHES[pot];
  const yawDegrees = pot === 'mug' ? -22 : random.sampleItem([-32, 32]);
  const matrix = createRotation(yawDegrees * DEGREE, 0, 0);
  scene.addInstance(
    { mesh: buildCeramicDishMesh(dish, glaze), material: 'ceramic', matrix },
    false,
  );
  scene.markVessel(dish.radii[0] + 0.3);
  return {
    radii: dish.radii,
    exponent: dish.exponent,
    level: dish.height - (pot === 'mug' ? -0.1 : 0.5),
    yawDegrees,
  };
}

export const platePot: PlatingStyle<PotDish> = (context, dish) => {
  const { scene } = context;
  const { filling, pieces = [] } = dish;
  const { radii, exponent, level, yawDegrees } = addPot(context, dish.pot);
  const outline = createSuperellipse(radii[0], radii[1], exponent);
  const isBaked = 'crumb' in filling;
  const seed = sampleSeed(context);
  scene.addInstance({
    mesh: isBaked
      ? buildBakedTopMesh(outline, filling, seed)
      : buildCreamTopMesh(outline, filling, 1, seed),
    material: isBaked ? 'baked' : 'dairy',
    matrix: createRotation(yawDegrees * DEGREE, 0, 0),
    translation: [0, 0, level - FILLING_THICKNESS],
  });
  const surface = createEllipse(0, 0, radii[0] - 0.4, radii[1] - 0.4, yawDegrees);
  embedPortions(context, pieces, surface, dish.pieceCoverage ?? 0.3, [0.4, 0.62]);
  addToppings(
    context,
    dish,
    createEllipse(
      radii[1] * 0.08,
      radii[1] * 0.12,
      radii[0] * 0.72,
      radii[1] * 0.6,
      yawDegrees || 35,
    ),
    surface,
  );
  const isSmall = radii[0] < 5.5;
  if (dish.loosePieces) {
    addTablePieces(context, dish.loosePieces, radii[0] + 0.3);
    scene.vesselRadius += 3;
  }
  return {
    target: [dish.pot === 'mug' ? 0.9 : 0, 0, level * (isSmall ? 0.74 : 0.9)],
    frameWidth: radii[0] * 2 + (isSmall ? 4.2 : 2.4) + (dish.pot === 'mug' ? 2 : 0),
    elevation: isSmall ? 46 : 58,
    focusOffset: 1.6,
    exposure: isBaked ? 1 : 0.94,
  };
};
