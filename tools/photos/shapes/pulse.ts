import { mixColors, sampleRamp } from '../color';
import { clampValue, evaluateGaussian, smoothStep } from '../math';
import { buildSphericalMesh } from '../mesh';
import { sampleFractal } from '../noise';
import { type Vector3, getDistance } from '../vector';
import { applyBrowning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

export interface PulseOptions {
  size: Vector3;
  colors: string[];
  /** Kidney curvature divided by the length. */
  bend?: number;
  /** Narrowing towards +X, 0..1. */
  taper?: number;
  /** 0 is an ellipsoid; 0.5 has blunt ends. */
  bluntness?: number;
  /** Colour of the scar on the concave side. */
  hilumColor?: string;
  /** Colour that the +X end fades to. */
  tipColor?: string;
  /** Height of the point and depth of the seam of a chickpea, divided by the length. */
  beak?: number;
  /** Depth of lengthwise skin wrinkles. */
  wrinkle?: number;
  browning?: number;
  roughness?: number;
}

/** Smooth seed-like body along X: beans, peas, chickpeas, sweetcorn, olives, nuts, small fruit. */
export function definePulse(options: PulseOptions): ShapeGenerator {
  const {
    size,
    colors,
    hilumColor,
    tipColor,
    bend = 0,
    taper = 0,
    bluntness = 0.12,
    beak = 0,
    wrinkle = 0.006,
    browning = 0,
    roughness = 0.26,
  } = options;
  const segmentCount = Math.round(clampValue(size[0] * 30, 16, 72));
  return random => {
    const seed = random.sampleUniform(0, 99);
    const tone = random.sampleUniform(0.2, 0.8);
    const length = size[0] * random.sampleUniform(0.92, 1.08);
    return buildSphericalMesh(segmentCount, segmentCount, direction => {
      const [b, c, a] = direction;
      const lump = 1 + (0.04 + 0.3 * beak) * sampleFractal(direction, 0.8, seed, 2);
      const seam = beak * evaluateGaussian(b, 0.14) * smoothStep(0, 0.5, c);
      const profile =
        (1 - a * a + 1e-6) ** (-bluntness / 2) * (1 - taper * a) * lump * (1 - 0.6 * seam);
      const x =
        (a / 2 + beak * evaluateGaussian(getDistance(direction, [0, 0.3, 0.95]), 0.3)) * length;
      return {
        position: [
          x,
          (b * profile * size[1]) / 2 + bend * length * (0.4 - a * a),
          (c * profile * size[2]) / 2,
        ],
        color: [1, 1, 1],
      };
    }).applyShader((point, normal) => {
      const crease = sampleFractal([point[0] * 0.3, point[1], point[2]], 4.5, seed, 2);
      let color = sampleRamp(
        colors,
        tone + 0.2 * sampleFractal(point, 1.2, seed + 1) - (0.06 + 6 * wrinkle) * crease,
      );
      if (tipColor) color = mixColors(color, tipColor, smoothStep(0.15, 0.5, point[0] / length));
      if (hilumColor && normal[1] < 0)
        color = mixColors(
          color,
          hilumColor,
          evaluateGaussian(point[0], 0.1 * length) * evaluateGaussian(point[2], 0.05),
        );
      color = applyBrowning(
        color,
        browning * smoothStep(-0.4, 1.1, sampleFractal(point, 0.9, seed + 2, 4, 0.7)),
      );
      return { color, roughness: roughness + 0.05 * crease, height: wrinkle * crease };
    });
  };
}
