// Bowls, plates, the skillet and the baking tray.
import { mixColors, parseColor } from '../color';
import type { VesselKind } from '../dish';
import { type Region, createRegion } from '../layouts/region';
import { DEGREE, TAU, evaluateGaussian, mixValues, smoothStep } from '../math';
import { type Mesh, buildParametricMesh } from '../mesh';
import { sampleFractal, sampleNoise } from '../noise';
import type { Glaze, PlatingContext } from '../plating';
import { type Vector3, createRotation, getLength, scaleVector } from '../vector';

export interface VesselShape {
  radius: number;
  height: number;
  /** Radius of the flat base divided by `radius`. */
  baseFraction: number;
  /** Makes the outline a rounded rectangle, `radius` deep and this many times as wide. */
  aspectRatio?: number;
  /** Cast iron with a handle instead of glazed ceramic. */
  isSkillet?: boolean;
}

export interface Vessel extends VesselShape {
  /** The inner cross-section at height `level`. */
  getRegion: (level: number) => Region;
}

const VESSEL_SHAPES: Record<VesselKind, VesselShape> = {
  bowl: { radius: 9.4, height: 5, baseFraction: 0.25 },
  shallowBowl: { radius: 10, height: 3.8, baseFraction: 0.4 },
  smallBowl: { radius: 7.6, height: 4.8, baseFraction: 0.2 },
  plate: { radius: 10.8, height: 1.9, baseFraction: 0.76 },
  skillet: { radius: 10, height: 3.2, baseFraction: 0.8, isSkillet: true },
  tray: { radius: 9.6, height: 2.4, baseFraction: 0.86, aspectRatio: 1.2 },
};
const FLOOR_HEIGHT = 0.6;
const LIP_RADIUS = 0.17;
const CAST_IRON = { color: '#2b2927', rimColor: '#3c3936' };

/** Distance from the centre to the rim in the direction `angle`, as a multiple of `radius`. */
function getOutlineFactor({ aspectRatio }: VesselShape, angle: number): number {
  if (!aspectRatio) return 1;
  return ((Math.cos(angle) / aspectRatio) ** 8 + Math.sin(angle) ** 8) ** (-1 / 8);
}

function getInnerHeight({ height, baseFraction }: VesselShape, radiusFraction: number): number {
  const t = Math.max(0, (radiusFraction - baseFraction) / (1 - baseFraction));
  return (
    FLOOR_HEIGHT +
    ((height - FLOOR_HEIGHT) * (1 - Math.sqrt(1 - 0.86 * t * t))) / (1 - Math.sqrt(0.14))
  );
}

/** [radius, height] along the outside (v < 0.2), the lip (v < 0.26) and the inside. */
function getProfile(shape: VesselShape, v: number): [number, number] {
  if (v < 0.2) {
    const t = mixValues(0.3, 1, v / 0.2);
    return [
      t * (shape.radius + 2 * LIP_RADIUS),
      getInnerHeight(shape, t) - FLOOR_HEIGHT * (1 - t ** 12),
    ];
  }
  if (v < 0.26) {
    const angle = ((v - 0.2) / 0.06) * Math.PI;
    return [
      shape.radius + LIP_RADIUS * (1 + Math.cos(angle)),
      shape.height + LIP_RADIUS * Math.sin(angle) * 0.8,
    ];
  }
  const t = 1 - ((v - 0.26) / 0.74) ** 1.4;
  return [
    t * shape.radius,
    getInnerHeight(shape, t) + 0.007 * Math.sin(t * shape.radius * 7) * smoothStep(1, 0.9, t),
  ];
}

function buildBodyMesh(shape: VesselShape, { color, rimColor }: Glaze): Mesh {
  return buildParametricMesh(280, 170, true, (u, v) => {
    const cosine = Math.cos(u * TAU);
    const sine = Math.sin(u * TAU);
    const [profileRadius, profileHeight] = getProfile(shape, v);
    const radius =
      profileRadius *
      getOutlineFactor(shape, u * TAU) *
      (1 + 0.006 * sampleNoise(cosine * 0.9, sine * 0.9, 2));
    const height =
      profileHeight + 0.07 * (profileHeight / shape.height) ** 2 * sampleNoise(cosine, sine, 7);
    const position: Vector3 = [radius * cosine, radius * sine, height];
    const lip =
      evaluateGaussian(v - 0.228, 0.018) * (0.85 + 0.25 * sampleFractal(position, 1.5, 4, 3, 0.8));
    const glazeStreaks =
      evaluateGaussian(v - 0.25, 0.07) *
      (1 + 0.7 * sampleFractal([cosine * 9, sine * 9, radius * 0.5], 1.5, 2, 2));
    const rimWeight = Math.min(1, lip + 0.22 * glazeStreaks);
    return {
      position,
      color: scaleVector(
        mixColors(color, rimColor, rimWeight),
        1 + 0.055 * sampleFractal(position, 0.5, 1, 4, 0.9),
      ),
      roughness: shape.isSkillet ? 0.42 : 0.15 + 0.12 * rimWeight,
      specular: 0.45,
    };
  });
}

function buildHandleMesh({ radius, height }: VesselShape): Mesh {
  return buildParametricMesh(32, 60, true, (u, v) => {
    const taper = Math.sqrt(1 - v ** 14);
    const halfWidth = (1.2 + 1.4 * evaluateGaussian(v, 0.12) + 0.4 * v) * taper;
    const y = Math.cos(u * TAU) * halfWidth;
    const x = Math.sqrt((radius + 0.15) ** 2 - y * y) + v * 11;
    return {
      position: [x, y, height - 0.4 + v * 1.2 + Math.sin(u * TAU) * 0.38 * taper],
      color: parseColor(CAST_IRON.color),
      roughness: 0.42,
    };
  });
}

export function addVessel(
  { scene, random, glaze }: PlatingContext,
  source: VesselKind | VesselShape,
): Vessel {
  const shape = typeof source === 'string' ? VESSEL_SHAPES[source] : source;
  const yaw = shape.aspectRatio ? random.sampleItem([-12, -7, 8, 13]) * DEGREE : 0;
  const getRimDistance = (x: number, y: number) =>
    shape.aspectRatio
      ? shape.radius * getOutlineFactor(shape, Math.atan2(y, x) - yaw)
      : shape.radius;
  if (shape.isSkillet) {
    const matrix = createRotation(random.sampleItem([42, 138, -42]) * DEGREE, 0, 0);
    scene.addInstance({ mesh: buildBodyMesh(shape, CAST_IRON), material: 'stone' });
    scene.addInstance({ mesh: buildHandleMesh(shape), material: 'stone', matrix });
  } else {
    scene.addInstance({
      mesh: buildBodyMesh(shape, glaze),
      material: 'ceramic',
      matrix: createRotation(yaw, 0, 0),
    });
  }
  scene.markVessel(shape.radius * (shape.aspectRatio ?? 1));
  scene.getVesselDepth = (x, y) => getRimDistance(x, y) - getLength(x, y);
  const getRegion = (level: number) => {
    let fraction = 1;
    while (fraction > shape.baseFraction && getInnerHeight(shape, fraction) > level)
      fraction -= 0.002;
    return createRegion((x, y) => getRimDistance(x, y) * fraction - getLength(x, y));
  };
  return { ...shape, getRegion };
}
