import { mixColors, sampleRamp } from '../color';
import { smoothStep } from '../math';
import { buildSphericalMesh } from '../mesh';
import { sampleFractal, sampleSpecks } from '../noise';
import { scaleVector } from '../vector';
import type { ShapeGenerator } from './shapeGenerator';

const COCOA_COLORS = ['#4c2c1c', '#744830', '#8c5c3c', '#a06c48'];

/** Rolled ball that is dusted with cocoa, with a few specks of oat showing. */
export function defineTruffle(radius: number): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    return buildSphericalMesh(220, 120, direction => ({
      position: scaleVector(
        direction,
        radius * (1 + 0.03 * sampleFractal(direction, 0.9, seed, 2)),
      ),
      color: [1, 1, 1],
    })).applyShader(point => {
      const powder = sampleFractal(point, 6, seed, 2, 0.9);
      const dusting = smoothStep(-1.1, 0.3, sampleFractal(point, 0.8, seed + 1, 4, 0.7));
      const oat = sampleSpecks(point, 3.2, 0.14, seed);
      const cocoa = sampleRamp(COCOA_COLORS, 0.1 + 0.5 * dusting + 0.16 * powder);
      return {
        color: mixColors(cocoa, '#dcc090', 0.8 * oat),
        roughness: 0.9,
        specular: 0.05,
        height: 0.014 * powder + 0.025 * dusting + 0.03 * oat,
      };
    });
  };
}
