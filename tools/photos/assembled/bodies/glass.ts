// Jars and drinking glasses as thin shells.
import { mixColors } from '../../color';
import { clampValue, evaluateGaussian, mixValues, smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import type { Vector2 } from '../../vector';
import { createArc, createSuperellipse } from '../geometry/outlines';
import { type WallProfile, buildWallMesh } from '../geometry/wall';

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

export const BASE_HEIGHT = 0.5;
export const WALL_THICKNESS = 0.24;

/** Inner radius at height `z`. */
export function getGlassRadius({ height, radius, taper, cornerRadius }: Glass, z: number): number {
  const cornerDepth = clampValue(1 - (z - BASE_HEIGHT) / cornerRadius);
  const cornerInset = cornerRadius * (1 - Math.sqrt(1 - 0.9 * cornerDepth ** 2));
  return radius * mixValues(taper, 1, z / height) - cornerInset;
}

export function sampleGlassProfile(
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
    ...sampleGlassProfile(glass, 0.02, height - 0.05, getThickness),
    ...createArc([lipRadius, height], lipRadius, 0, Math.PI).filter((_, index) => index % 4 === 0),
    [0.02, height - 0.8],
  ];
  return buildWallMesh(createSuperellipse(radius), profile, 0.09, ([, , z]) => ({
    color: mixColors(
      '#ffffff',
      '#e6eaea',
      Math.max(smoothStep(BASE_HEIGHT, 0, z), smoothStep(height - 0.2, height, z)),
    ),
    roughness: 0.04,
    specular: 0.6,
  }));
}
