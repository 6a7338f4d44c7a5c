// The layers that show through the wall of a glass.
import type { Color } from '../../color';
import { evaluateGaussian, mixValues, smoothStep } from '../../math';
import type { Mesh, Surface } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type Vector3, getLength } from '../../vector';
import type { GlassDish } from '../dishTypes';
import { createSuperellipse } from '../geometry/outlines';
import { type WallProfile, buildWallMesh } from '../geometry/wall';
import { selectSurface } from '../surfaces/blend';
import { samplePores } from '../surfaces/crumb';
import { samplePaste } from '../surfaces/pastes';
import { BASE_HEIGHT, type Glass, sampleGlassProfile } from './glass';

type Layers = GlassDish['layers'];

/** Offsets the blue of the skylight, which dominates on the shaded side of the glass. */
const WHITE_BALANCE_GAIN: Color = [1, 0.97, 0.95];

function sampleLayers(point: Vector3, layers: Layers, level: number, seed: number): Surface {
  const shareSum = layers.reduce((sum, [, share]) => sum + share, 0);
  const [x, y, z] = point;
  const sampleLayer = (index: number, bottom: number): Surface => {
    const [paste, share] = layers[index];
    if (index === layers.length - 1) return samplePaste(point, paste, seed);
    const top = bottom + ((level - BASE_HEIGHT) * share) / shareSum;
    const wave =
      0.2 * sampleFractal(point, 0.24, seed + index * 3, 2) +
      0.1 * sampleFractal(point, 1.1, seed + index, 3, 0.7);
    const blendWidth =
      0.05 + 0.3 * smoothStep(-0.2, 1, sampleFractal([x, y, z * 0.3], 0.6, seed - index, 2));
    const weight = smoothStep(top - blendWidth, top + blendWidth, z + wave);
    return selectSurface(
      () => samplePaste(point, paste, seed),
      () => sampleLayer(index + 1, top),
      weight,
    );
  };
  return sampleLayer(0, BASE_HEIGHT);
}

/** The side of the contents, from the glass's base up to `level`. */
export function buildContentsMesh(
  glass: Glass,
  { layers, isDrink }: GlassDish,
  level: number,
  seed: number,
): Mesh {
  const profile: WallProfile = [
    [-glass.radius * 0.7, BASE_HEIGHT],
    ...sampleGlassProfile(glass, BASE_HEIGHT, level, () => 0),
  ];
  return buildWallMesh(createSuperellipse(glass.radius), profile, 0.035, point => {
    const [x, y, z] = point;
    const surface = sampleLayers(point, layers, level, seed);
    const crease = evaluateGaussian(sampleFractal([x, y, z * 2.2], 0.2, seed + 7, 2), 0.07);
    const pocketDensity = smoothStep(0, 0.7, sampleFractal(point, 0.3, seed + 9, 1));
    const airPocket =
      pocketDensity * Math.max(isDrink ? 0 : crease, samplePores(point, 2.6, seed) ** 2);
    // A vertical wall reflects no light source, so highlights are baked into the vertex colours.
    const cosine = x / getLength(x, y);
    const highlight = 0.14 * evaluateGaussian(cosine + 0.66, 0.13);
    const shading = 0.93 - 0.09 * cosine;
    const color = surface.color.map((channel, index) =>
      mixValues(
        channel ** (1 + 0.6 * airPocket) *
          shading *
          WHITE_BALANCE_GAIN[index] *
          (1 - 0.12 * airPocket),
        1.2,
        highlight,
      ),
    ) as Color;
    return {
      color,
      roughness: 0.1,
      specular: 0.1,
      height: Math.min(0, (surface.height ?? 0) * 0.8 - 0.06) - 0.06 * airPocket,
    };
  });
}
