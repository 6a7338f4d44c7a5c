// Layers and spoonfuls of a paste.
import { smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import type { Vector2 } from '../../vector';
import { type Outline, createSuperellipse, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh, getDomeRelief } from '../geometry/slab';
import { type Paste, samplePaste } from '../surfaces/pastes';
import { sampleSwirl } from '../surfaces/swirl';

export function buildSpreadMesh(
  outline: Outline,
  thickness: number,
  paste: Paste,
  seed: number,
): Mesh {
  const slab = {
    outline: perturbOutline(outline, 0.22, 0.4, seed),
    thickness: thickness * 0.6,
    edgeRadius: thickness * 0.29,
    getRelief: (x: number, y: number, inset: number) =>
      smoothStep(0, 1.1, inset) * (0.4 * thickness + 0.3 * sampleSwirl(x * 0.7, y, 1.6, seed)),
  };
  return buildSlabMesh(slab, ({ point }) => samplePaste(point, paste, seed));
}

export function buildDollopMesh([radius, height]: Vector2, paste: Paste, seed: number): Mesh {
  const slab = {
    outline: perturbOutline(createSuperellipse(radius), radius * 0.07, 0.3, seed),
    thickness: 0.6,
    edgeRadius: 0.29,
    spacing: 0.04,
    getRelief: (x: number, y: number, inset: number) => {
      const dome = Math.max(0, getDomeRelief(x, y, inset)) ** 0.9;
      return (
        (height - 0.6) * dome + 0.5 * smoothStep(0, 0.7, inset) * sampleSwirl(x, y, 1.25, seed)
      );
    },
  };
  return buildSlabMesh(slab, ({ point }) => samplePaste(point, paste, seed));
}
