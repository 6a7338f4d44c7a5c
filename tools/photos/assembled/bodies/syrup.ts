// Syrup that pools on a round body, runs down its sides and collects on the plate.
import { parseColor, raiseColor } from '../../color';
import { DEGREE, evaluateGaussian, smoothStep } from '../../math';
import type { Mesh, Surface } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type Vector3, getLength } from '../../vector';
import { buildCoatingMesh } from '../geometry/coating';
import { createSuperellipse, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';

export interface SyrupFlow {
  /** Transmittance. */
  color: string;
  radius: number;
  topHeight: number;
}

/** Direction in degrees, half width, and length as a fraction of the body's height. */
const STREAMS = [
  [-58, 0.62, 2],
  [-104, 0.4, 0.55],
  [-143, 0.5, 2],
  [-18, 0.36, 0.4],
];

function getSyrupSurface(color: string, depth: number): Surface {
  return {
    color: raiseColor(parseColor(color), 1.1 * Math.sqrt(depth)),
    roughness: 0.09,
    specular: 0.8 * smoothStep(0, 0.25, depth),
    height: 0.012 + 0.15 * Math.sqrt(depth),
  };
}

function getCoverage([x, y, z]: Vector3, { radius, topHeight }: SyrupFlow, seed: number): number {
  const distance = getLength(x, y);
  const direction = Math.atan2(y, x);
  const noiseOffset = sampleFractal([x, y, z], 0.35, seed, 2);
  const descent = Math.max(0, topHeight - z) / topHeight;
  const pool = z > topHeight - 0.6 ? 0.8 * (radius * 0.7 + 0.45 * noiseOffset - distance) : -1;
  const streams = STREAMS.map(([angle, halfWidth, length]) => {
    const offset = Math.abs((direction - angle * DEGREE) * distance + 0.16 * noiseOffset);
    const width = halfWidth * (1 + 1.4 * evaluateGaussian(distance - radius * 0.6, radius * 0.25));
    const tip = Math.sqrt(smoothStep(length, length - 0.14, descent));
    return (tip * width - offset) / halfWidth;
  });
  return Math.min(1, Math.max(pool, ...streams));
}

/** `body` is in scene coordinates, centred on the Z axis. */
export function buildSyrupMesh(body: Mesh, flow: SyrupFlow, seed: number): Mesh {
  return buildCoatingMesh(
    body,
    point => getCoverage(point, flow, seed),
    depth => getSyrupSurface(flow.color, depth),
  );
}

export function buildPuddleMesh(color: string, radius: number, seed: number): Mesh {
  const outline = perturbOutline(createSuperellipse(radius), radius * 0.13, 0.2, seed);
  return buildSlabMesh(
    { outline, thickness: 0.16, edgeRadius: 0.079, spacing: 0.06 },
    ({ inset }) => ({
      ...getSyrupSurface(color, 0.35 + 0.65 * smoothStep(0, 0.5, inset)),
      height: 0,
    }),
  );
}
