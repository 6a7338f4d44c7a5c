// Jars and drinking glasses as thin shells, and the layered contents that show through them.
import {
  type Vector2,
  evaluateGaussian,
  getLength,
  mixColors,
  mixValues,
  sampleFractal,
  smoothStep,
} from '../../math';
import type { Mesh, Surface } from '../../mesh';
import type { GlassDish } from '../dishTypes';
import { createArc, createSuperellipse } from '../geometry/outlines';
import { type WallProfile, buildWallMesh } from '../geometry/wall';
import { selectSurface } from '../surfaces/blend';
import { samplePaste } from '../surfaces/pastes';

export interface Glass {
  height: number;
  /** Inner radius at the rim. */
  radius: number;
  /** Inner radius at the base, divided by `radius`. */
  taper: number;
  /** Radius of the curve between the base and the wall. */
  cornerRadius: number;
  threadCount: number;
}

export const GLASSES = {
  jar: { height: 8.4, radius: 4.1, taper: 1.02, cornerRadius: 0.8, threadCount: 2 },
  tumbler: { height: 7.2, radius: 4.3, taper: 0.84, cornerRadius: 0.5, threadCount: 0 },
  tulip: { height: 6.8, radius: 4.6, taper: 0.94, cornerRadius: 2.3, threadCount: 0 },
  highball: { height: 10.6, radius: 3.8, taper: 0.8, cornerRadius: 0.4, threadCount: 0 },
} satisfies Record<string, Glass>;

export type GlassName = keyof typeof GLASSES;

const BASE_HEIGHT = 0.75;
const WALL_THICKNESS = 0.24;

/** Inner radius at height `z`. */
export function getGlassRadius({ height, radius, taper, cornerRadius }: Glass, z: number): number {
  const cornerDepth = Math.min(1, Math.max(0, 1 - (z - BASE_HEIGHT) / cornerRadius));
  const cornerInset = cornerRadius * (1 - Math.sqrt(1 - 0.9 * cornerDepth ** 2));
  return radius * mixValues(taper, 1, z / height) - cornerInset;
}

function sampleProfile(
  glass: Glass,
  bottom: number,
  top: number,
  getOffset: (z: number) => number,
): WallProfile {
  return Array.from({ length: 121 }, (_, index): Vector2 => {
    const z = mixValues(bottom, top, index / 120);
    return [getGlassRadius(glass, z) - glass.radius + getOffset(z), z];
  });
}

export function buildGlassMesh(glass: Glass): Mesh {
  const { height, radius, threadCount } = glass;
  const getThickness = (z: number) => {
    const threads = Array.from({ length: threadCount }, (_, index) =>
      evaluateGaussian(z - height + 0.55 + index * 0.55, 0.12),
    );
    return WALL_THICKNESS + 0.13 * Math.max(0, ...threads) - 0.2 * smoothStep(0.25, 0, z) ** 2;
  };
  const lipRadius = WALL_THICKNESS / 2;
  const profile: WallProfile = [
    ...sampleProfile(glass, 0.02, height - 0.05, getThickness),
    ...createArc([lipRadius, height], lipRadius, 0, Math.PI).filter((_, index) => index % 4 === 0),
    [0.02, height - 0.8],
  ];
  return buildWallMesh(createSuperellipse(radius), profile, 0.09, ([, , z]) => ({
    color: mixColors(
      '#fdfefe',
      '#dfe8e6',
      Math.max(smoothStep(BASE_HEIGHT, 0, z), smoothStep(height - 0.2, height, z)),
    ),
    roughness: 0.04,
    specular: 0.6,
  }));
}

/** The side of the contents, from the glass's base up to `level`. */
export function buildContentsMesh(
  glass: Glass,
  layers: GlassDish['layers'],
  level: number,
  seed: number,
): Mesh {
  const shareSum = layers.reduce((sum, [, share]) => sum + share, 0);
  const profile: WallProfile = [
    [-glass.radius * 0.7, BASE_HEIGHT],
    ...sampleProfile(glass, BASE_HEIGHT, level, () => 0),
  ];
  return buildWallMesh(createSuperellipse(glass.radius), profile, 0.04, point => {
    const waviness = 0.3 * sampleFractal(point, 0.26, seed, 3, 0.5);
    const sampleLayer = (index: number, bottom: number): Surface => {
      const [paste, share] = layers[index];
      const top = bottom + ((level - BASE_HEIGHT) * share) / shareSum;
      const weight =
        index === layers.length - 1 ? 0 : smoothStep(top - 0.07, top + 0.07, point[2] + waviness);
      return selectSurface(
        () => samplePaste(point, paste, seed),
        () => sampleLayer(index + 1, top),
        weight,
      );
    };
    const surface = sampleLayer(0, BASE_HEIGHT);
    // The glass flattens the relief. A vertical wall mirrors no lamp, so its highlight is painted.
    const cosine = point[0] / getLength(point[0], point[1]);
    const highlight =
      0.2 * evaluateGaussian(cosine + 0.72, 0.07) + 0.07 * evaluateGaussian(cosine - 0.55, 0.12);
    const [red, green, blue] = surface.color.map(channel => mixValues(channel, 1, highlight));
    return {
      color: [red, green, blue],
      roughness: 0.1,
      specular: 0.2,
      height: Math.min(0, (surface.height ?? 0) * 0.5 - 0.04),
    };
  });
}
