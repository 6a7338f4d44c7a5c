// Pieces that are mixed into a batter or a cream, drawn as relief and colour on its surface.
import { mixColors, sampleRamp } from '../../color';
import { smoothStep } from '../../math';
import type { Surface } from '../../mesh';
import { sampleCells, sampleFractal, sampleNoise } from '../../noise';
import type { Vector3 } from '../../vector';
import { mixSurfaces } from './blend';

interface Inclusion {
  colors: string[];
  /** Cells per centimetre; a piece is about as wide as a cell. */
  frequency: number;
  /** Fraction of the cells that hold a piece. */
  density: number;
  /** 0 is round and 1 is torn. */
  irregularity: number;
  height: number;
  roughness: number;
  /** Colour of the juice that spreads around a piece. */
  stainColor?: string;
}

const DICE = { frequency: 1, density: 0.32, irregularity: 0.4, height: 0.07, roughness: 0.25 };
const FLECK = { frequency: 3.4, density: 0.2, irregularity: 1, height: 0.012, roughness: 0.4 };
const BERRY = { frequency: 0.66, density: 0.42, irregularity: 0.25, height: 0.05, roughness: 0.18 };
const SEED = { frequency: 5.6, density: 0.34, irregularity: 0.1, height: 0.02, roughness: 0.25 };

const INCLUSIONS = {
  blueberry: { ...BERRY, colors: ['#4c2440', '#241428'], stainColor: '#845068' },
  chia: { ...SEED, colors: ['#a09480', '#40382c', '#5c5040'], stainColor: '#c8bca4' },
  chocolateFlake: { ...FLECK, frequency: 3, density: 0.22, colors: ['#6c442c', '#3c2014'] },
  berrySkin: { ...FLECK, frequency: 7, density: 0.13, colors: ['#6c3460', '#3c1c3c'] },
  spice: { ...FLECK, frequency: 8, density: 0.1, colors: ['#c89868', '#a06c40'] },
  chocolate: { ...DICE, frequency: 1.15, colors: ['#58341e', '#381c10'], roughness: 0.3 },
  herb: { ...FLECK, colors: ['#5c8428', '#30501a'] },
  blendedHerb: { ...FLECK, frequency: 7, density: 0.12, colors: ['#90b058', '#5c8434'] },
  potato: {
    ...DICE,
    frequency: 0.55,
    density: 0.75,
    colors: ['#f4e4ac', '#dcb868'],
    stainColor: '#d8a850',
  },
  fish: { ...FLECK, frequency: 1.8, density: 0.5, height: 0.05, colors: ['#d8b490', '#a87850'] },
  raspberry: { ...BERRY, irregularity: 0.6, colors: ['#b83c48', '#841c2c'], stainColor: '#c06c64' },
  redPepper: { ...DICE, colors: ['#d85824', '#b03014'], stainColor: '#f0a040' },
  scatteredChia: { ...SEED, density: 0.1, colors: ['#8c8070', '#40382c'] },
  carrot: { ...FLECK, frequency: 2.6, density: 0.4, colors: ['#ec9438', '#d87420'] },
  spinach: {
    ...DICE,
    frequency: 1.1,
    density: 0.4,
    irregularity: 2,
    height: 0.02,
    colors: ['#74882c', '#38501c'],
    stainColor: '#b4b848',
  },
} satisfies Record<string, Inclusion>;

export type InclusionName = keyof typeof INCLUSIONS;

function applyInclusion(
  surface: Surface,
  point: Vector3,
  inclusion: Inclusion,
  seed: number,
): Surface {
  const { frequency, density, irregularity, stainColor } = inclusion;
  const warp = (irregularity * 0.2 * sampleFractal(point, frequency * 1.1, seed, 2)) / frequency;
  const cell = sampleCells([point[0] + warp, point[1] - warp, point[2] + warp], frequency, seed);
  if (cell.value > density) return surface;
  const detail = sampleNoise(point[0] * 4, point[1] * 4, point[2] * 4);
  // The border term clips a piece to its cell, which gives it straight cut edges.
  const depth = Math.min(0.52 - cell.distance, cell.border * 0.6 - 0.05) + 0.02 * detail;
  const stainWeight = 0.75 * smoothStep(-0.2, 0.03, depth) * smoothStep(0, 0.15, cell.border);
  const color = stainColor ? mixColors(surface.color, stainColor, stainWeight) : surface.color;
  const piece: Surface = {
    color: sampleRamp(inclusion.colors, (0.7 * cell.value) / density + 0.2 * detail + depth * 0.6),
    roughness: inclusion.roughness,
    specular: 0.4,
    subsurface: 0.3,
    height: (surface.height ?? 0) * 0.5 + inclusion.height * smoothStep(0, 0.18, depth),
  };
  return mixSurfaces({ ...surface, color }, piece, smoothStep(-0.02, 0.04, depth));
}

export function applyInclusions(
  surface: Surface,
  point: Vector3,
  names: readonly InclusionName[],
  seed: number,
): Surface {
  return names.reduce(
    (result, name, index) => applyInclusion(result, point, INCLUSIONS[name], seed + index * 3.7),
    surface,
  );
}
