// Colour and relief of thick soups, sauces, porridge, mash and yoghurt.
import { type Color, mixColors, parseColor, raiseColor } from '../color';
import type { Liquid } from '../dish';
import { TAU, getFraction, smoothStep } from '../math';
import type { Surface } from '../mesh';
import { sampleCells, sampleFractal, sampleNoise, sampleSpecks } from '../noise';
import { type Vector3, getLength, scaleVector } from '../vector';

interface Texture {
  /** Amplitudes in centimetres of broad waves, fine pulp, embedded lumps and spoon marks. */
  waves: number;
  pulp: number;
  lumps: number;
  spoonMarks: number;
  /** Amplitude of the variation in colour. */
  mottling: number;
  /** Opacity of the droplets of oil. */
  oil: number;
  roughness: number;
}

const TEXTURES: Record<Liquid['texture'], Texture> = {
  creamy: {
    waves: 0.17,
    pulp: 0.022,
    lumps: 0.05,
    spoonMarks: 0.14,
    mottling: 0.36,
    oil: 0.4,
    roughness: 0.17,
  },
  chunky: {
    waves: 0.22,
    pulp: 0.05,
    lumps: 0.15,
    spoonMarks: 0,
    mottling: 0.55,
    oil: 0.3,
    roughness: 0.2,
  },
  porridge: {
    waves: 0.17,
    pulp: 0.025,
    lumps: 0.15,
    spoonMarks: 0.12,
    mottling: 0.16,
    oil: 0,
    roughness: 0.22,
  },
  mash: {
    waves: 0.2,
    pulp: 0.026,
    lumps: 0.03,
    spoonMarks: 0.45,
    mottling: 0.14,
    oil: 0,
    roughness: 0.3,
  },
  whipped: {
    waves: 0.12,
    pulp: 0.006,
    lumps: 0,
    spoonMarks: 0.65,
    mottling: 0.03,
    oil: 0,
    roughness: 0.2,
  },
};

/** The turn of a noise-perturbed spiral around the origin that the point lies on. */
function getSpiralPhase(x: number, y: number, seed: number): number {
  const dx = x + 0.7 * sampleNoise(x * 0.15, y * 0.15, seed + 1);
  const dy = y + 0.7 * sampleNoise(x * 0.15, y * 0.15, seed + 5);
  return getLength(dx, dy) / 1.9 + Math.atan2(dy, dx) / TAU;
}

function getSpoonMark(x: number, y: number, phase: number, seed: number): number {
  const sawtooth = getFraction(phase);
  const strength =
    smoothStep(0.5, 1.8, getLength(x, y)) * (0.85 + 0.35 * sampleNoise(x * 0.2, y * 0.2, seed + 8));
  const streak = sampleFractal(
    [Math.cos(phase * TAU) * 1.2, Math.sin(phase * TAU) * 1.2, (x + y) * 0.13],
    1.4,
    3,
    2,
  );
  const crest = 0.8 + 0.07 * sampleFractal([x, y, 0], 0.7, 4, 2);
  return (
    strength *
    (smoothStep(0, crest + 0.1, sawtooth) ** 2 * smoothStep(1, crest, sawtooth) -
      0.3 +
      0.042 * streak)
  );
}

/** Offsets the shift towards pure red that interreflection and the tone curve cause in a sauce. */
const compensateHueShift = ([red, green, blue]: Color): Color => [
  red * 0.97,
  0.955 * green * Math.max(1, red / green / 3) ** 0.33,
  blue * 0.85,
];

/** `x` and `y` are relative to the centre of the spoon marks. `height` is the relief. */
export function sampleLiquid(
  { color: baseColor, texture, flecks = [], swirl }: Liquid,
  x: number,
  y: number,
  seed: number,
): Surface & { height: number } {
  const { waves, pulp, lumps, spoonMarks, mottling, oil, roughness } = TEXTURES[texture];
  const point: Vector3 = [x, y, seed];
  const wave = sampleFractal(point, 0.33, 2, 2, 0.45);
  const grain = sampleFractal(point, 1.7, 6, 3, 0.65);
  const phase = getSpiralPhase(x, y, seed);
  let color = raiseColor(
    oil > 0 ? compensateHueShift(parseColor(baseColor)) : parseColor(baseColor),
    1 + mottling * 0.42 * (0.8 * grain - 0.6 * wave),
  );
  let height =
    waves * wave + pulp * grain + (spoonMarks && spoonMarks * getSpoonMark(x, y, phase, seed));
  if (lumps > 0) {
    const cell = sampleCells(
      [x + 0.3 * sampleNoise(x, y, 3) + 0.06 * grain, y + 0.3 * sampleNoise(x, y, 9), seed],
      2,
      2,
    );
    const lump = cell.value < 0.8 ? smoothStep(0.8, 0.25, cell.distance) : 0;
    const shade = texture === 'porridge' ? 1 + 0.7 * cell.value : 0.7 + cell.value;
    color = mixColors(color, raiseColor(color, shade), lump * Math.min(1, lumps * 7));
    height += lumps * lump;
  }
  if (oil > 0) {
    const droplets =
      sampleSpecks(point, 2.6, 0.3 + 0.3 * wave, 7) + smoothStep(0.55, 0.8, 0.4 * grain - wave);
    const [red, green, blue] = color;
    color = mixColors(
      color,
      [red * 0.95, green * 0.66, blue * 0.2],
      oil * Math.min(1, droplets) * 1.4,
    );
  }
  if (swirl) {
    const band = Math.sin((phase + 0.14 * wave + 0.035 * grain) * TAU) + 0.5 * wave;
    color = mixColors(
      color,
      swirl,
      smoothStep(0.35, 0.85, band) * smoothStep(5.8, 4.2, getLength(x, y)),
    );
  }
  flecks.forEach((fleck, index) => {
    const mask = sampleSpecks(point, 4.2 + index, 0.24, index + 11);
    color = mixColors(color, fleck, mask * 0.9);
    height += 0.02 * mask;
  });
  return { color: scaleVector(color, 0.97), roughness, specular: oil > 0 ? 0.28 : 0.45, height };
}
