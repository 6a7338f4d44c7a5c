import { mixColors, sampleRamp } from '../color';
import { TAU, clampValue, mixValues, smoothStep } from '../math';
import { buildParametricMesh } from '../mesh';
import { sampleFractal, sampleNoise } from '../noise';
import type { Vector3 } from '../vector';
import { bendPoint, warpPoint } from './deformation';
import { getSuperellipsePoint } from './geometry';
import { applyBrowning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

export interface CrescentOptions {
  /** Arc length, radial width and height. */
  size: Vector3;
  bendRadius: number;
  /** From the concave side to the convex side. */
  colors: string[];
  /** Colour of the convex side. */
  skinColor?: string;
  /** 0 keeps the width constant; 1 narrows both ends to a point. */
  taper?: number;
  /** Narrowing of the height towards the concave side, 0..1. */
  wedge?: number;
  /** Amplitude of the warp of a softened piece, in centimetres. */
  limpness?: number;
  browning?: number;
  roughness?: number;
}

/** Curved strip that lies flat: pepper strips, onion slivers, celery, slices of avocado, apple and peach. */
export function defineCrescent(options: CrescentOptions): ShapeGenerator {
  const {
    size: [length, width, height],
    bendRadius,
    colors,
    skinColor,
    taper = 0,
    wedge = 0,
    limpness = 0.05,
    browning = 0,
    roughness = 0.2,
  } = options;
  const sideCount = Math.round(clampValue((width + height) * 36, 16, 96));
  const segmentCount = Math.round(clampValue(length * 18, 16, 120));
  return random => {
    const seed = random.sampleUniform(0, 99);
    const lengthVariation = taper < 0.9 ? 0.22 : 0.05;
    const actualLength = length * (1 + random.sampleSigned(lengthVariation));
    const actualBendRadius = bendRadius * (1 + random.sampleSigned(lengthVariation));
    const tone = random.sampleSigned(0.08);
    const mesh = buildParametricMesh(sideCount, segmentCount, true, (u, v) => {
      const along = -Math.cos(v * Math.PI);
      const [across, up] = getSuperellipsePoint(u * TAU, 5);
      const cap = (1 - Math.abs(along) ** 60) ** 0.5;
      const profile =
        mixValues(1, (1 - along * along) ** 0.55, taper) *
        (1 + 0.1 * sampleNoise(along * 1.3, seed, 0));
      const y = (width / 2) * (across * cap * profile + 1 - profile);
      const z = (height / 2) * up * cap * profile ** 0.4 * (1 - (wedge * (1 - across)) / 2);
      const point: Vector3 = [(along * actualLength) / 2, y, z];
      const streak = sampleFractal([point[0] * 0.25, y, z], 3.5, seed, 2);
      let color = sampleRamp(colors, (across + 1) / 2 + tone + 0.07 * streak);
      if (skinColor)
        color = mixColors(
          color,
          skinColor,
          smoothStep(0.84, 0.93, across) * (0.88 + 0.15 * streak),
        );
      const char =
        browning *
        smoothStep(
          -0.1,
          1.2,
          sampleFractal([point[0] * 0.6, y, z], 1, seed + 1, 4, 0.7) + 0.4 * along ** 4,
        );
      const relief = warpPoint(point, 2.2, 0.008 + 0.02 * browning, seed);
      return {
        position: warpPoint(bendPoint(relief, actualBendRadius), 0.3, limpness, seed),
        color: applyBrowning(color, char),
        roughness,
        specular: 0.55,
      };
    });
    return mesh.centerPositions();
  };
}
