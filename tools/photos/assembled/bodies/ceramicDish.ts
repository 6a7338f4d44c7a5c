// Straight-sided ovenware: ramekins, mugs and baking dishes.
import { mixColors, parseColor } from '../../color';
import { TAU, evaluateGaussian, smoothStep } from '../../math';
import { type Mesh, buildParametricMesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import type { Glaze } from '../../plating';
import { type Vector2, scaleVector } from '../../vector';
import { createArc, createSuperellipse } from '../geometry/outlines';
import { type WallProfile, buildWallMesh } from '../geometry/wall';

export interface CeramicDish {
  /** Inner radii at the rim. */
  radii: Vector2;
  exponent: number;
  height: number;
  fluteCount: number;
  handle: 'none' | 'loop' | 'lugs';
}

export const CERAMIC_DISHES = {
  ramekin: { radii: [5, 5], exponent: 2, height: 4.6, fluteCount: 56, handle: 'none' },
  mug: { radii: [4.3, 4.3], exponent: 2, height: 6.8, fluteCount: 0, handle: 'loop' },
  roundDish: { radii: [7, 7], exponent: 2, height: 3.6, fluteCount: 0, handle: 'lugs' },
  ovalDish: { radii: [9.2, 6.9], exponent: 2.3, height: 3.6, fluteCount: 0, handle: 'lugs' },
} satisfies Record<string, CeramicDish>;

export type CeramicDishName = keyof typeof CERAMIC_DISHES;

const WALL_THICKNESS = 0.46;

function buildHandleMesh(center: Vector2, isUpright: boolean, color: string): Mesh {
  const [loopWidth, loopLength] = isUpright ? [2.3, 2.1] : [1.5, 2.1];
  return buildParametricMesh(90, 28, true, (u, v) => {
    const tubeOffset = 0.36 * Math.cos(v * TAU);
    const x = center[0] + (loopWidth + tubeOffset) * Math.cos(u * TAU);
    const across = (loopLength + tubeOffset) * Math.sin(u * TAU);
    const depth = (isUpright ? 0.6 : 0.3) * Math.sin(v * TAU);
    // The half of the loop that would enter the dish collapses into its wall.
    const outerX = Math.sign(center[0]) * Math.max(Math.abs(x), Math.abs(center[0]));
    return {
      position: isUpright
        ? [outerX, -depth, center[1] + across]
        : [outerX, across, center[1] + depth],
      color: parseColor(color),
      roughness: 0.15,
    };
  });
}

export function buildCeramicDishMesh(dish: CeramicDish, glaze: Glaze): Mesh {
  const { radii, height, fluteCount, handle } = dish;
  const lipRadius = WALL_THICKNESS / 2;
  const profile: WallProfile = [
    ...createArc([-0.45, 0.6], 0.6, -Math.PI / 2, 0).filter((_, index) => index % 5 === 0),
    ...createArc([lipRadius, height], lipRadius, 0, Math.PI).filter((_, index) => index % 4 === 0),
    [-0.15, height - 2.2],
  ];
  const mesh = buildWallMesh(
    createSuperellipse(radii[0], radii[1], dish.exponent),
    profile,
    0.07,
    (point, normal) => {
      const [x, y, z] = point;
      const rim =
        evaluateGaussian(z - height - lipRadius, 0.2) *
        (0.8 + 0.2 * sampleFractal(point, 1.5, 4, 3));
      const isOuterFace = normal[0] * x + normal[1] * y > 0;
      const band = isOuterFace
        ? smoothStep(0.5, 0.9, z) * smoothStep(height - 0.6, height - 0.9, z)
        : 0;
      const mottling = 1 + 0.05 * sampleFractal(point, 0.5, 1, 3, 0.9);
      return {
        color: scaleVector(mixColors(glaze.color, glaze.rimColor, rim), mottling),
        roughness: 0.14,
        height: band * 0.09 * (Math.abs(Math.sin((Math.atan2(y, x) * fluteCount) / 2)) - 0.5),
      };
    },
  );
  const wallX = radii[0] + 0.12;
  if (handle === 'loop')
    mesh.appendMesh(buildHandleMesh([wallX, height * 0.54], true, glaze.color));
  if (handle === 'lugs') {
    for (const x of [-wallX, wallX])
      mesh.appendMesh(buildHandleMesh([x, height - 0.45], false, glaze.color));
  }
  return mesh;
}
