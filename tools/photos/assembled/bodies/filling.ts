// The visible top of the contents of a container.
import { smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import type { Outline } from '../geometry/outlines';
import { buildSlabMesh, getDomeRelief } from '../geometry/slab';
import { type Batter, sampleBatter } from '../surfaces/batters';
import { type Paste, samplePaste } from '../surfaces/pastes';
import { sampleSwirl } from '../surfaces/swirl';

/** Height of a filling's edge above the origin of its mesh. */
export const FILLING_THICKNESS = 0.5;

/** `stiffness` is 0 for a level liquid and 1 for a cream that holds a peak. */
export function buildCreamTopMesh(
  outline: Outline,
  paste: Paste,
  stiffness: number,
  seed: number,
): Mesh {
  const swirlDepth = paste.texture === 'smooth' || paste.texture === 'aerated' ? 0.62 : 0.2;
  const getRelief = (x: number, y: number, inset: number) =>
    stiffness *
    (0.75 * getDomeRelief(x, y, inset) +
      0.12 * sampleFractal([x, y, 0], 0.3, seed, 2) +
      swirlDepth * smoothStep(0, 0.7, inset) * sampleSwirl(x + 0.5, y + 0.8, 1.55, seed));
  const slab = {
    outline,
    thickness: FILLING_THICKNESS,
    edgeRadius: 0.04 + 0.16 * stiffness,
    spacing: 0.035,
    getRelief,
  };
  return buildSlabMesh(slab, ({ point, inset }) => {
    const surface = samplePaste(point, paste, seed);
    return { ...surface, height: (surface.height ?? 0) * smoothStep(0, 0.3, inset) };
  });
}

export function buildBakedTopMesh(outline: Outline, batter: Batter, seed: number): Mesh {
  const getRelief = (x: number, y: number, inset: number) =>
    batter.rise * getDomeRelief(x, y, inset) ** 0.75 +
    0.12 * smoothStep(0, 1, inset) * sampleFractal([x, y, 0], 0.3, seed, 2);
  const slab = {
    outline,
    thickness: FILLING_THICKNESS,
    edgeRadius: 0.24,
    spacing: 0.04,
    getRelief,
  };
  return buildSlabMesh(slab, ({ point, inset }) => {
    const edge = smoothStep(1.5, 0.1, inset + 0.3 * sampleFractal(point, 0.5, seed, 2));
    return sampleBatter(
      point,
      batter,
      { crustWeight: 1, browning: batter.browning + 0.34 * edge },
      seed,
    );
  });
}
