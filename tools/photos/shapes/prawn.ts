import { sampleRamp } from '../color';
import { TAU, evaluateGaussian, getFraction, mixValues, smoothStep } from '../math';
import { buildParametricMesh, buildSphericalMesh } from '../mesh';
import { sampleFractal } from '../noise';
import { type Vector3, createRotation } from '../vector';
import { warpPoint } from './deformation';
import { applyBrowning, applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

const SEGMENT_COUNT = 7;
const FLESH_COLORS = ['#f8e6d4', '#f6c8a4', '#f09c68', '#e4703c', '#cc4c24'];

/** Peeled, cooked prawn that is curled on its side, with a tail fan. */
export function definePrawn({
  curlRadius,
  browning,
}: {
  curlRadius: number;
  browning: number;
}): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const sweep = random.sampleUniform(4.1, 4.7);
    const getPosition = (t: number, outward: number, up: number): Vector3 => {
      const radius = curlRadius * (1.08 - 0.26 * t) + outward;
      return [radius * Math.cos(t * sweep) * 1.1, radius * Math.sin(t * sweep), up];
    };
    const mesh = buildParametricMesh(56, 170, true, (u, t) => {
      const outward = Math.cos(u * TAU);
      const up = -Math.sin(u * TAU);
      const phase = getFraction(t ** 1.15 * SEGMENT_COUNT + 0.16 * outward);
      const joint = evaluateGaussian(Math.min(phase, 1 - phase), 0.1);
      const vein = evaluateGaussian(up, 0.13) * Math.max(0, outward) * smoothStep(0.85, 0.6, t);
      const cap = Math.sqrt(1 - smoothStep(0.07, 0, t) ** 2) * smoothStep(1, 0.98, t);
      const thickness =
        curlRadius *
        mixValues(0.6, 0.17, t ** 1.5) *
        cap *
        (1 - 0.08 * joint + 0.05 * phase - 0.14 * vein);
      const position = warpPoint(
        getPosition(t, outward * thickness, up * thickness * 0.8),
        1.6,
        0.035,
        seed,
      );
      const mottle = sampleFractal(position, 3.5, seed, 3, 0.8);
      const pigment =
        0.3 +
        0.24 * outward +
        0.3 * smoothStep(0.25, 0.9, phase) * smoothStep(-0.9, 0.2, outward) +
        0.22 * t * t +
        0.08 * mottle -
        0.2 * joint -
        0.25 * vein;
      const sear =
        browning *
        up *
        up *
        smoothStep(-0.5, 1, sampleFractal(position, 0.9, seed + 1) + 0.3 * mottle) *
        (1 - joint);
      const color = applyBrowning(sampleRamp(FLESH_COLORS, pigment), sear);
      return {
        ...applySeasoning(
          { color, roughness: 0.2, specular: 0.65 },
          position,
          0.4 * browning,
          seed,
        ),
        position,
      };
    });
    for (const spread of [-0.3, 0.3]) {
      const blade = buildSphericalMesh(14, 18, ([b, c, a]) => ({
        position: [(a + 0.85) * curlRadius * 0.42, b * curlRadius * (0.16 + 0.06 * a), c * 0.07],
        color: sampleRamp(FLESH_COLORS, 0.78 + 0.22 * a + 0.08 * Math.sin(b * 9)),
        roughness: 0.18,
      }));
      mesh.appendMesh(
        blade,
        createRotation(sweep + Math.PI / 2 - 0.15 + spread, -0.15, spread),
        getPosition(0.96, 0, 0),
      );
    }
    return mesh.centerPositions();
  };
}
