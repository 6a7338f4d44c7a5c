import { mixColors, sampleRamp } from '../color';
import { TAU, mixValues, smoothStep } from '../math';
import { buildParametricMesh } from '../mesh';
import { sampleCells, sampleFractal } from '../noise';
import { type Vector3, getDistance, scaleVector } from '../vector';
import { applyBrowning, applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

const YOLK_COLORS = ['#f6c648', '#f2a81e', '#ea9010'];

/** Egg with a domed yolk. `browning` crisps the edge; 0 suits an egg set in a sauce. */
export function defineFriedEgg({
  radius,
  browning,
}: {
  radius: number;
  browning: number;
}): ShapeGenerator {
  const yolkRadius = 1.65;
  return random => {
    const seed = random.sampleUniform(0, 99);
    const yolkCenter: Vector3 = [
      random.sampleSigned(radius * 0.14),
      random.sampleSigned(radius * 0.14),
      0,
    ];
    return buildParametricMesh(260, 110, true, (u, v) => {
      const direction: Vector3 = [Math.cos(u * TAU), Math.sin(u * TAU), 0];
      const fraction = 1 - v;
      const outline =
        radius *
        (1 +
          0.1 * sampleFractal(direction, 0.8, seed, 2) +
          0.02 * fraction ** 6 * sampleFractal(direction, 5, seed, 2));
      const point = scaleVector(direction, outline * fraction);
      const yolkDistance = getDistance(point, yolkCenter) / yolkRadius;
      const yolk = smoothStep(1.03, 0.94, yolkDistance);
      const lump = sampleFractal(point, 0.7, seed + 1, 3);
      const edgeNoise = sampleFractal(point, 3, seed + 2, 3, 0.8);
      const rim = smoothStep(0.78, 1, fraction + 0.06 * lump);
      const blister =
        smoothStep(0.35, 0.1, sampleCells(point, 1.8, seed).distance) *
        smoothStep(0.5, 0.7, fraction);
      const whiteHeight =
        0.2 +
        0.3 * smoothStep(0.75, 0.55, fraction + 0.1 * lump) +
        0.04 * lump -
        0.08 * blister +
        0.07 * rim * edgeNoise;
      const height =
        whiteHeight * smoothStep(1, 0.97, fraction) +
        0.85 * Math.max(0, 1 - (yolkDistance / 1.08) ** 2) ** 0.7;
      const white = applyBrowning(
        mixColors('#f1eee4', '#f2dfae', smoothStep(1.35, 1, yolkDistance)),
        browning * rim * (0.6 + 0.3 * edgeNoise + 0.2 * lump),
      );
      const color = mixColors(white, sampleRamp(YOLK_COLORS, 1.05 - yolkDistance ** 2), yolk);
      const surface = applySeasoning(
        { color, roughness: mixValues(0.22, 0.1, yolk), specular: 0.55 },
        point,
        0.1,
        seed,
      );
      return { ...surface, position: [point[0], point[1], height] };
    });
  };
}
