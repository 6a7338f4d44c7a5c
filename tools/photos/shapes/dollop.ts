import { mixColors, sampleRamp } from '../color';
import { TAU, clampValue, getFraction, smoothStep } from '../math';
import { buildSphericalMesh } from '../mesh';
import { sampleCells, sampleFractal, sampleNoise, sampleSpecks } from '../noise';
import { getLength } from '../vector';
import { applyBrowning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';

export interface DollopOptions {
  radius: number;
  height: number;
  colors: string[];
  /** Depth of the spiral left by a spoon. */
  swirl?: number;
  /** Height of curds or coarse pieces. */
  curdHeight?: number;
  fleckColor?: string;
  /** Strength of the browned patches of melted cheese. */
  browning?: number;
  roughness?: number;
}

/** Spoonful of something soft: yoghurt, cottage cheese, hummus, mash, pesto. */
export function defineDollop({
  radius,
  height,
  colors,
  fleckColor,
  swirl = 0.25,
  curdHeight = 0,
  browning = 0,
  roughness = 0.24,
}: DollopOptions): ShapeGenerator {
  return random => {
    const seed = random.sampleUniform(0, 99);
    const segmentCount = Math.round(clampValue(radius * 70, 100, 280));
    const mesh = buildSphericalMesh(segmentCount, segmentCount, ([x, y, z]) => {
      const fraction = getLength(x, y);
      const outline =
        radius * (1 + (0.09 + 0.16 * browning) * sampleFractal([x, y, z * 0.3], 0.8, seed, 2));
      const phase =
        fraction * 2.1 + Math.atan2(y, x) / TAU + 0.2 * sampleNoise(x * 1.2, y * 1.2, seed);
      const ridge =
        (Math.sin(Math.PI * getFraction(phase) ** 1.7) + 0.07 * Math.sin(phase * TAU * 5)) *
        smoothStep(0, 0.25, fraction) *
        smoothStep(0, 0.5, z);
      const top = height * (0.55 * z + 0.3 * (1 - fraction ** 1.5)) + swirl * ridge;
      return {
        position: [x * outline * 1.08, y * outline, z > 0 ? top : height * 0.2 * z],
        color: [1, 1, 1],
      };
    });
    return mesh.applyShader(point => {
      const curd = curdHeight && smoothStep(0.85, 0.1, sampleCells(point, 2.2, seed).distance);
      const grain = sampleFractal(point, 2, seed, 3);
      let color = sampleRamp(colors, 0.5 + 0.25 * grain - 0.3 * curd);
      if (fleckColor) color = mixColors(color, fleckColor, sampleSpecks(point, 4.5, 0.35, seed));
      const blister = browning * smoothStep(-0.3, 1.1, sampleFractal(point, 0.85, seed + 1, 3));
      return {
        color: applyBrowning(color, blister),
        roughness,
        specular: 0.5,
        height: 0.08 * blister + curdHeight * (curd + 0.2 * grain) + 0.008 * grain,
      };
    });
  };
}
