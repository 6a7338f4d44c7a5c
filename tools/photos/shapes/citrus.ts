import { type Color, mixColors, parseColor, sampleRamp } from '../color';
import { buildImplicitMesh } from '../isosurface';
import { TAU, getFraction, mixValues, smoothMaximum, smoothStep } from '../math';
import { sampleCells, sampleFractal, sampleNoise } from '../noise';
import { type Vector3, getLength, scaleVector } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** Citrus cross-section with the cut face up. A `depth` near `radius` gives half a fruit; `isHalved` gives a semicircle. */
export function defineCitrus({
  radius,
  depth,
  isHalved = false,
  peelColor,
  pithColor,
  fleshColors,
}: {
  radius: number;
  depth: number;
  isHalved?: boolean;
  peelColor: string;
  pithColor: string;
  fleshColors: string[];
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const extent = radius * 1.1;
    const segmentCount = 9;
    const getPeelDistance = (point: Vector3) =>
      getLength(point[0], point[1] * 1.03, point[2] * 0.85) -
      radius * (1 + 0.028 * sampleFractal(point, 0.3, seed, 2));
    return buildImplicitMesh(
      [-extent, -extent, -depth - 0.2],
      [extent, extent, 0.2],
      0.036,
      point => {
        const distance = smoothMaximum(
          getPeelDistance(point),
          Math.max(point[2], -depth - point[2]),
          0.06,
        );
        return isHalved ? smoothMaximum(distance, -point[1] - 0.1, 0.06) : distance;
      },
    ).applyShader(point => {
      const inset = -getPeelDistance(point);
      const r = getLength(point[0], point[1]);
      const angle = Math.atan2(point[1], point[0]);
      if (inset < 0.02) {
        const pore = smoothStep(0.5, 0.1, sampleCells(point, 9, seed).distance);
        return {
          color: scaleVector(parseColor(peelColor), 1 - 0.12 * pore),
          roughness: 0.3,
          subsurface: 0.4,
          height: -0.01 * pore,
        };
      }
      const phase =
        (angle / TAU) * segmentCount +
        0.28 * sampleNoise(Math.cos(angle) * 1.3, Math.sin(angle) * 1.3, seed) +
        0.02 * sampleFractal(point, 1.5, seed, 2);
      const membraneDistance =
        (((0.5 - Math.abs(getFraction(phase) - 0.5)) * TAU) / segmentCount) * r;
      const flesh = smoothStep(
        -0.012,
        0.035,
        -smoothMaximum(
          smoothMaximum(
            0.002 + 0.014 * sampleFractal(point, 0.8, seed + 1, 2) - membraneDistance,
            0.33 + 0.04 * sampleFractal(point, 0.6, seed + 2, 2) - inset,
            0.26,
          ),
          0.2 + 0.06 * sampleFractal(point, 2, seed, 1) - r,
          0.14,
        ),
      );
      const vesicle = sampleCells(
        [Math.cos(angle) * 2, Math.sin(angle) * 2, r * 0.33 + point[2]],
        5,
        seed,
      );
      const ridge = smoothStep(0, 0.3, vesicle.border);
      const fleshColor: Color = sampleRamp(
        fleshColors,
        0.15 + 0.45 * vesicle.value + 0.3 * ridge + 0.12 * sampleFractal(point, 1, seed),
      );
      return {
        color: mixColors(
          mixColors(
            peelColor,
            pithColor,
            smoothStep(0.06, 0.2, inset + 0.03 * sampleFractal(point, 9, seed, 1)),
          ),
          fleshColor,
          flesh,
        ),
        roughness: mixValues(0.5, 0.14, flesh),
        specular: mixValues(0.3, 0.7, flesh),
        height:
          flesh *
          (0.014 * ridge +
            0.024 * vesicle.value -
            0.035 +
            0.025 * sampleFractal(point, 1.4, seed + 3, 2)),
      };
    });
  };
}
