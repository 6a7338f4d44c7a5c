import { mixColors } from '../../color';
import { evaluateGaussian, smoothStep } from '../../math';
import { type Mesh, buildSphericalMesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import { scaleVector } from '../../vector';
import { type Paste, samplePaste } from '../surfaces/pastes';

/** A ball with the torn ridges that a scoop leaves, and a ragged flange below its equator. */
export function buildScoopMesh(radius: number, paste: Paste, seed: number): Mesh {
  return buildSphericalMesh(400, 200, direction => ({
    position: scaleVector(direction, radius),
    color: [0, 0, 0],
  })).applyShader(point => {
    const surface = samplePaste(point, paste, seed);
    const lump = sampleFractal(point, 0.75, seed, 3, 0.55);
    const flange = evaluateGaussian(point[2] / radius + 0.42 + 0.07 * lump, 0.15);
    const ridge = sampleFractal(
      [point[0] * 0.36, point[1] + 0.15 * lump, point[2]],
      2.3,
      seed,
      3,
      0.65,
    );
    const tear =
      smoothStep(0.15, 0.75, ridge) *
      smoothStep(-0.6, 0.5, sampleFractal(point, 0.35, seed + 2, 1));
    return {
      color: mixColors(surface.color, paste.colors[paste.colors.length - 1], 0.4 * tear),
      roughness: 0.45,
      specular: 0.25,
      height:
        (surface.height ?? 0) +
        0.08 * sampleFractal(point, 0.25, seed, 2) +
        0.015 * ridge -
        0.1 * tear +
        flange * (0.36 + 0.26 * lump),
    };
  });
}
