import { mixColors } from '../../color';
import { createEllipse } from '../../layouts/region';
import { TAU, smoothStep } from '../../math';
import { type Mesh, buildSweptMesh } from '../../mesh';
import { type PlatingStyle, sampleSeed } from '../../plating';
import type { Scene } from '../../scene';
import { type Vector3, addVectors } from '../../vector';
import { FILLING_THICKNESS, buildCreamTopMesh } from '../bodies/filling';
import { GLASSES, buildGlassMesh, getGlassRadius } from '../bodies/glass';
import { buildContentsMesh } from '../bodies/glassContents';
import { buildGlintsMesh } from '../bodies/glassGlints';
import type { GlassDish } from '../dishTypes';
import { createSuperellipse } from '../geometry/outlines';
import { addTablePieces } from './loosePieces';
import { addToppings } from './toppings';

function buildStrawMesh(level: number, side: number, stripeColor: string): Mesh {
  const getCenter = (t: number): Vector3 => [
    side * (1.7 + 1.9 * t),
    1.5 + 0.9 * t,
    level - 1 + 6.5 * t,
  ];
  return buildSweptMesh(
    40,
    160,
    getCenter,
    () => 0.32,
    () => ({ color: [0, 0, 0] }),
  ).applyShader(([, , z], normal) => ({
    color: mixColors(
      '#f0ece2',
      stripeColor,
      smoothStep(-0.25, 0.25, Math.sin((z / 1.5) * TAU + Math.atan2(normal[1], normal[0]))),
    ),
    roughness: 0.6,
    specular: 0.15,
  }));
}

/** Repeats everything in the scene as a second serving in the background. */
function addSecondServing(scene: Scene, offset: Vector3) {
  for (const instance of [...scene.instances]) {
    scene.addInstance(
      { ...instance, translation: addVectors(instance.translation, offset) },
      false,
    );
  }
}

export const plateGlass: PlatingStyle<GlassDish> = (context, dish) => {
  const { scene, random } = context;
  const { layers, isDrink = false } = dish;
  const glass = GLASSES[dish.glass];
  const level = glass.height - (isDrink ? 0.6 : 0.75);
  const radius = getGlassRadius(glass, level);
  const seed = sampleSeed(context);
  const side = random.sampleItem([-1, 1]);
  scene.markVessel(radius + 0.3);
  scene.addInstance({ mesh: buildGlassMesh(glass), material: 'glass' }, false);
  scene.addInstance({ mesh: buildGlintsMesh(glass), material: 'glassContents' }, false);
  scene.addInstance({
    mesh: buildContentsMesh(glass, dish, level - (isDrink ? 0 : 0.1), seed),
    material: 'glassContents',
  });
  const top = buildCreamTopMesh(
    createSuperellipse(radius - (isDrink ? 0.09 : 0.03)),
    layers[layers.length - 1][0],
    isDrink ? 0.12 : 1,
    seed,
  );
  // The underside narrows, so that it stays behind the wall of a tapered glass.
  const [narrowingStart, narrowingEnd] = isDrink ? [FILLING_THICKNESS - 0.06, 0.2] : [0.2, 0];
  top.mapPositions(([x, y, z]) => {
    const factor = 1 - 0.08 * smoothStep(narrowingStart, narrowingEnd, z);
    return [x * factor, y * factor, z];
  });
  scene.addInstance({
    mesh: top,
    material: 'dairy',
    translation: [0, 0, level - FILLING_THICKNESS],
  });
  const toppingRegion = createEllipse(
    0.4 * side,
    0.9,
    radius * (isDrink ? 0.5 : 0.7),
    radius * 0.56,
  );
  // Garnish goes on the cream in front of the toppings; a drizzle covers the whole top.
  const finishRegion =
    dish.toppings && !dish.drizzle
      ? createEllipse(0, -radius * 0.5, radius * 0.75, radius * 0.38)
      : createEllipse(0, 0, radius - 0.5);
  addToppings(context, dish, toppingRegion, finishRegion);
  if (isDrink)
    scene.addInstance(
      { mesh: buildStrawMesh(level, -side, context.glaze.rimColor), material: 'matte' },
      false,
    );
  addSecondServing(scene, [side * (radius + 3.2), radius + 4.6, 0]);
  addTablePieces(context, dish.loosePieces ?? [], radius + 0.2);
  scene.vesselRadius = radius + 4.5;
  return {
    target: [side * 0.3, 0, glass.height * 0.58],
    frameWidth: 3.2 + glass.radius * 1.05 + glass.height * 0.87,
    elevation: isDrink ? 31 : 36,
    focusOffset: 2.6,
  };
};
