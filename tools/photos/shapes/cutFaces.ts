// Patterns of cut faces, shared by round slices and halves.
import { mixColors, sampleRamp } from '../color';
import { TAU, evaluateGaussian, getFraction, mixValues, smoothMinimum, smoothStep } from '../math';
import type { Surface } from '../mesh';
import { sampleCells, sampleFractal, sampleNoise, sampleSpecks } from '../noise';
import { hashToUnit } from '../random';
import { type Vector3, getLength, scaleVector } from '../vector';
import { applyBrowning, sampleGrillMarks } from './seasoning';

/** Shades a cut face. `x` and `y` are normalised so that the outline is the unit circle. */
export type CutFace = (x: number, y: number, seed: number) => Surface;

const sampleRadialFibres = (x: number, y: number, seed: number): number => {
  const angle = Math.atan2(y, x);
  return sampleNoise(Math.cos(angle) * 8, Math.sin(angle) * 8, getLength(x, y) * 2 + seed);
};

/** Concentric flesh, `colors` running from the centre to the outline, with an optional ring of seeds. */
export function defineRadialFace({
  colors,
  fibre = 0.06,
  ringCount = 0,
  seeds,
}: {
  colors: string[];
  fibre?: number;
  /** Number of visible layers, as in a leek. */
  ringCount?: number;
  seeds?: { color: string; radius: number; width: number; count: number };
}): CutFace {
  return (x, y, seed) => {
    const point: Vector3 = [x, y, 0];
    const angle = Math.atan2(y, x);
    const radius = getLength(x, y) * (1 + 0.05 * sampleFractal(point, 1.3, seed, 2));
    const fibres = sampleRadialFibres(x, y, seed);
    const gap = ringCount
      ? evaluateGaussian(
          getFraction(radius * ringCount + 0.5 * sampleFractal(point, 0.9, seed + 2, 2)) - 0.5,
          0.2,
        )
      : 0;
    let color = sampleRamp(
      colors,
      radius +
        fibre * fibres * smoothStep(1, 0.7, radius) +
        0.03 * sampleFractal(point, 9, seed, 1),
    );
    let seedWeight = 0;
    if (seeds) {
      const phase = (angle / TAU) * seeds.count + 0.4 * Math.sin(3 * angle + seed);
      const offset = seeds.width * (hashToUnit(Math.floor(phase + seed * 7)) - 0.5);
      const distance = getLength(
        (getFraction(phase + seed * 7) - 0.5) / 0.3,
        (radius - seeds.radius - offset) / seeds.width,
      );
      seedWeight = smoothStep(1.1, 0.6, distance);
      color = mixColors(color, seeds.color, seedWeight);
    }
    return {
      color: scaleVector(color, 1 - 0.2 * gap),
      roughness: 0.2,
      specular: 0.35,
      height:
        0.012 * sampleFractal(point, 2.5, seed + 3, 2) +
        0.1 * fibre * fibres +
        0.015 * seedWeight -
        0.05 * gap,
    };
  };
}

/** Tomato: walls of flesh around `chamberCount` chambers of jelly and seeds. */
export function defineTomatoFace(chamberCount: number): CutFace {
  return (x, y, seed) => {
    const point: Vector3 = [x, y, 0];
    const radius = getLength(x, y) + 0.04 * sampleFractal(point, 2, seed, 2);
    const phase = (Math.atan2(y, x) / TAU) * chamberCount + seed;
    const wallDistance = ((0.5 - Math.abs(getFraction(phase) - 0.5)) * TAU * radius) / chamberCount;
    const chamberDepth = smoothMinimum(
      smoothMinimum(wallDistance - 0.06, 0.77 - radius, 0.15),
      radius - 0.26,
      0.15,
    );
    const jelly = smoothStep(-0.02, 0.04, chamberDepth);
    const seedWeight =
      jelly * smoothStep(0.42, 0.28, sampleCells(point, 2.5 * chamberCount, seed).distance);
    const flesh = sampleRamp(
      ['#eca078', '#dc6844', '#dc6040', '#c84424'],
      radius + 0.22 * sampleFractal(point, 6, seed, 2),
    );
    const color = mixColors(mixColors(flesh, '#ac3c14', jelly), '#dca848', 0.85 * seedWeight);
    return {
      color,
      roughness: mixValues(0.26, 0.1, jelly),
      specular: 0.6,
      height: 0.03 * seedWeight - 0.05 * jelly,
    };
  };
}

/** Boiled egg with a yolk that is still soft at its centre. */
export const shadeEggFace: CutFace = (x, y, seed) => {
  const point: Vector3 = [x, y, 0];
  const radius =
    getLength((x + 0.1) * 1.22, y - 0.05 * Math.sin(seed)) / 0.64 +
    0.025 * sampleFractal(point, 2.5, seed);
  const yolk = smoothStep(1.02, 0.97, radius);
  const grain = sampleFractal(point, 9, seed, 2);
  const softness = smoothStep(0.8, 0.35, radius + 0.15 * sampleFractal(point, 2.5, seed + 1));
  const yolkColor = sampleRamp(['#f4cc5c', '#f0b030', '#e89416'], softness + 0.12 * grain);
  return {
    color: mixColors('#f1ede2', yolkColor, yolk),
    roughness: mixValues(0.25, mixValues(0.6, 0.15, softness), yolk),
    height:
      yolk * (0.02 * grain * (1 - softness) - 0.05 * softness) -
      0.025 * evaluateGaussian(radius - 1, 0.04),
  };
};

/** Strawberry cut lengthwise: a pale core with rays towards the skin. */
export const shadeStrawberryFace: CutFace = (x, y, seed) => {
  const radius = getLength(x, y);
  const core = getLength((x + 0.25) * 0.72, y * 1.9) + 0.05 * sampleFractal([x, y, 0], 3, seed, 2);
  const ray =
    evaluateGaussian(getFraction(Math.atan2(y, x + 0.3) * 2.55) - 0.5, 0.14) *
    smoothStep(0.45, 0.7, core) *
    smoothStep(1, 0.75, radius);
  const flesh = sampleRamp(
    ['#ea8c7c', '#e8786a', '#dc4838', '#bc1c1c'],
    radius + 0.08 * sampleRadialFibres(x, y, seed),
  );
  return {
    color: mixColors(
      flesh,
      '#f6dcc8',
      Math.max(0.85 * evaluateGaussian(core - 0.45, 0.17), 0.55 * ray),
    ),
    roughness: 0.18,
    specular: 0.55,
    height: -0.04 * evaluateGaussian(core, 0.25),
  };
};

/** Lean meat with specks of fat: sausage, chorizo. */
export function defineSpeckledFace(colors: string[], speckColor: string): CutFace {
  return (x, y, seed) => {
    const point: Vector3 = [x, y, 0];
    const grain = sampleFractal(point, 4, seed, 3, 0.8);
    const speck = sampleSpecks(point, 4.5, 0.6, seed);
    return {
      color: mixColors(sampleRamp(colors, 0.5 + 0.3 * grain), speckColor, 0.8 * speck),
      roughness: 0.24,
      specular: 0.6,
      height: 0.02 * grain,
    };
  };
}

/** Baked flesh that was roughened with a fork. `colors` run from the hollows to the toasted peaks. */
export function defineForkedFace(colors: string[]): CutFace {
  return (x, y, seed) => {
    const lump = sampleFractal([x * 1.8, y, 0], 2.2, seed, 4, 0.6);
    const interior = smoothStep(1, 0.8, getLength(x, y));
    const tone =
      0.35 +
      0.2 * lump +
      0.15 * sampleFractal([x * 1.8, y, 0], 0.9, seed + 1) +
      0.3 * (1 - interior);
    return {
      color: sampleRamp(colors, tone),
      roughness: 0.3,
      height: interior * (0.2 + 0.16 * lump),
    };
  };
}

/** Halved fruit with the hollow of its stone or core. `colors` run from the hollow to the skin. */
export function defineHollowFace(colors: string[], grillMarkStrength: number): CutFace {
  const shadeFlesh = defineRadialFace({ colors, fibre: 0.1 });
  return (x, y, seed) => {
    const flesh = shadeFlesh(x, y, seed);
    const hollow = Math.sqrt(Math.max(0, 1 - (getLength(x * 0.85, y) / 0.33) ** 2));
    const mark = hollow ? 0 : grillMarkStrength * sampleGrillMarks([x * 3, y * 3, 0], 1.4, seed);
    return {
      ...flesh,
      color: applyBrowning(flesh.color, 0.8 * mark),
      roughness: 0.15,
      height: -0.8 * hollow - 0.04 * mark,
    };
  };
}
