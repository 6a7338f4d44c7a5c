import { mixColors, sampleRamp } from '../color';
import { evaluateGaussian, smoothStep } from '../math';
import { buildSphericalMesh } from '../mesh';
import { sampleFractal } from '../noise';
import type { Vector3 } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

/** From the belly to the back. */
const SKIN_COLORS = ['#dcb870', '#cc9844', '#b0782c', '#846034', '#585038'];
const FLESH_COLORS = ['#f0dcbc', '#dcb888', '#b88450'];

/** Smoked fillet along X, skin up: a golden belly, a barred back and a flaked end at -X. */
export function defineMackerelFillet([length, width, height]: Vector3): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const getHalfWidth = (along: number) => (width / 2) * (1 - 0.66 * smoothStep(-0.4, 1.1, along));
    return buildSphericalMesh(170, 260, ([b, c, along]) => {
      const bluntness = (1 - along * along + 1e-6) ** -0.4;
      const y = b * bluntness * getHalfWidth(along);
      const z = (c * bluntness * getHalfWidth(along) * height) / width;
      const tear = smoothStep(-0.7, -1, along) * sampleFractal([0, y, z], 1.1, seed, 2);
      return { position: [(along * length) / 2 + 0.35 * tear, y, z], color: [1, 1, 1] };
    }).applyShader(point => {
      const [x, y, z] = point;
      const across = y / getHalfWidth((2 * x) / length);
      const warp = sampleFractal(point, 0.8, seed, 2);
      const wrinkle = sampleFractal([x, y * 0.25, z], 3, seed + 1, 2);
      const bar =
        smoothStep(-0.1, 0.45, Math.sin(x * 8.5 + 2.2 * Math.sin(across * 6) + 1.8 * warp)) *
        smoothStep(-0.2, 0.1, across);
      const skinColor = mixColors(
        sampleRamp(SKIN_COLORS, 0.45 + 0.45 * across + 0.24 * warp + 0.05 * wrinkle),
        '#1c1a18',
        Math.max(0.92 * bar, 0.45 * evaluateGaussian(across + 0.08, 0.035)),
      );
      const fibre = sampleFractal([x * 0.25, y, z], 2.6, seed + 2, 3);
      const skin =
        smoothStep(0.02, 0.14, z + 0.06 * warp) *
        smoothStep(-0.37, -0.36, (x + 0.5 * warp) / length);
      return {
        color: mixColors(sampleRamp(FLESH_COLORS, 0.35 - 0.3 * fibre), skinColor, skin),
        roughness: 0.3 - 0.1 * skin,
        specular: 0.55,
        subsurface: 1 - skin,
        height: skin * (0.04 + 0.018 * wrinkle) + (1 - skin) * 0.07 * fibre + 0.04 * warp,
      };
    });
  };
}
