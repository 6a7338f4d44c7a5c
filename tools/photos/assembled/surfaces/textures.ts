// Small-scale relief of soft food. Each texture returns a height and a tone in -1..1.
import { smoothStep } from '../../math';
import { sampleCells, sampleFractal } from '../../noise';
import type { Vector3 } from '../../vector';

export interface TextureSample {
  height: number;
  /** Positive values are lighter. */
  tone: number;
  roughness: number;
}

type Texture = (point: Vector3, seed: number) => TextureSample;

function warpPoint(point: Vector3, amplitude: number, frequency: number, seed: number): Vector3 {
  const first = amplitude * sampleFractal(point, frequency, seed, 1);
  const second = amplitude * sampleFractal(point, frequency, seed + 1, 1);
  return [point[0] + first, point[1] + second, point[2] + first - second];
}

export const TEXTURES = {
  smooth: (point, seed) => {
    const lump = sampleFractal(point, 1.2, seed, 3);
    return { height: 0.012 * lump, tone: 0.2 * lump, roughness: 0.24 };
  },
  aerated: (point, seed) => {
    const lump = sampleFractal(point, 2.2, seed, 3, 0.7);
    const cell = sampleCells(point, 5, seed);
    const bubble = smoothStep(0.15 + 0.25 * cell.value, 0.1, cell.distance);
    return { height: 0.014 * lump - 0.035 * bubble, tone: 0.25 * lump - bubble, roughness: 0.36 };
  },
  powder: (point, seed) => {
    const grain = sampleFractal(point, 6, seed, 2, 0.9);
    return {
      height: 0.014 * grain,
      tone: 0.5 * grain + 0.4 * sampleFractal(point, 0.6, seed, 2),
      roughness: 0.85,
    };
  },
  froth: (point, seed) => {
    const cell = sampleCells(point, 4.2, seed);
    const bubble = smoothStep(
      0.1 + 0.42 * cell.value ** 3,
      0.08 + 0.25 * cell.value ** 3,
      cell.distance,
    );
    return {
      height: -0.03 * bubble,
      tone: 0.5 * sampleFractal(point, 0.5, seed, 4, 0.7) - 1.1 * bubble,
      roughness: 0.25,
    };
  },
  curds: (point, seed) => {
    const cell = sampleCells(warpPoint(point, 0.1, 1.5, seed), 1.9, seed);
    const curd = smoothStep(0.85, 0.15, cell.distance) * (0.5 + 0.5 * cell.value);
    return { height: 0.24 * curd - 0.06, tone: 1.6 * curd - 0.5, roughness: 0.22 + 0.15 * curd };
  },
  mashed: (point, seed) => {
    const cell = sampleCells(warpPoint(point, 0.16, 1.1, seed), 1.3, seed);
    const chunk = smoothStep(0, 0.35, cell.border) * cell.value;
    const pulp = sampleFractal(point, 2.2, seed, 3, 0.65);
    return {
      height: 0.2 * chunk + 0.05 * pulp,
      tone: 1.2 * (cell.value - 0.5) * smoothStep(0, 0.2, cell.border) + 0.35 * pulp,
      roughness: 0.33,
    };
  },
  oats: (point, seed) => {
    const cell = sampleCells(warpPoint(point, 0.17, 1.1, seed), 1.9, seed);
    const flake = smoothStep(0.66, 0.42, cell.distance) * smoothStep(0.02, 0.2, cell.border);
    const grain = sampleFractal(point, 4, seed, 2);
    return {
      height: 0.11 * flake * (0.3 + cell.value) + 0.016 * grain,
      tone: flake * (1.7 * cell.value - 0.9) + 0.25 * grain,
      roughness: 0.3 + 0.15 * flake,
    };
  },
  grains: (point, seed) => {
    const cell = sampleCells(point, 3.8, seed);
    const grain = smoothStep(0.7, 0.2, cell.distance);
    const clump = sampleFractal(point, 0.8, seed, 2);
    return {
      height: 0.11 * grain + 0.09 * clump,
      tone: 1.4 * grain - 0.9 * cell.value,
      roughness: 0.3,
    };
  },
  crumbs: (point, seed) => {
    const clump = sampleCells(warpPoint(point, 0.14, 1.6, seed), 1.5, seed);
    const grain = sampleFractal(point, 3.6, seed, 2, 0.8);
    const rise = smoothStep(0, 0.4, clump.border) * (0.3 + 0.7 * clump.value);
    return {
      height: 0.2 * rise + 0.04 * grain,
      tone: 1.3 * rise + 0.45 * grain - 0.4,
      roughness: 0.7,
    };
  },
  compote: (point, seed) => {
    const cell = sampleCells(warpPoint(point, 0.12, 1.2, seed), 1.1, seed);
    const fruit = smoothStep(0.7, 0.25, cell.distance);
    const pulp = sampleFractal(point, 3, seed, 2, 0.7);
    return {
      height: 0.2 * fruit + 0.02 * pulp,
      tone: 0.75 - 1.5 * fruit + 0.55 * pulp,
      roughness: 0.12,
    };
  },
} satisfies Record<string, Texture>;

export type TextureName = keyof typeof TEXTURES;
