// Baked mixtures: a browned top crust over a crumb.
import { sampleRamp } from '../../color';
import { evaluateGaussian, smoothStep } from '../../math';
import type { Surface } from '../../mesh';
import { sampleFractal } from '../../noise';
import type { Vector3 } from '../../vector';
import { selectSurface } from './blend';
import { type Crumb, sampleCrumb } from './crumb';
import { type InclusionName, applyInclusions } from './inclusions';
import { TEXTURES, type TextureName } from './textures';

export interface Batter {
  crumb: Crumb;
  /** From unbrowned to darkest. */
  crustColors: string[];
  texture: TextureName;
  /** Height of the blisters on the crust; they brown first. */
  blisterHeight: number;
  crackDepth: number;
  roughness: number;
  /** Position in `crustColors` of the centre of the top. */
  browning: number;
  /** Height of the centre above the edge, when baked in a dish. */
  rise: number;
  inclusions?: InclusionName[];
}

const GOLDEN_CRUST = ['#ecd8a8', '#dcb878', '#c08c48', '#945c28', '#643818'];

export const BATTERS = {
  egg: {
    crumb: {
      colors: ['#f6e6a8', '#eed484', '#d4a850'],
      poreFrequency: 2.2,
      poreDepth: 0.07,
      moisture: 0.8,
    },
    crustColors: ['#f4e4ac', '#eed07c', '#dcaa50', '#b47430', '#80441c'],
    texture: 'aerated',
    blisterHeight: 0.1,
    crackDepth: 0,
    roughness: 0.3,
    browning: 0.2,
    rise: 0.5,
  },
  gratin: {
    crumb: { colors: ['#f8e8b8', '#e8c880'], poreFrequency: 1.5, poreDepth: 0.08, moisture: 1 },
    crustColors: ['#f4eac8', '#eed898', '#dcac54', '#ac6424', '#683414'],
    texture: 'smooth',
    blisterHeight: 0.13,
    crackDepth: 0,
    roughness: 0.22,
    browning: 0.2,
    rise: 0.5,
  },
  oats: {
    crumb: {
      colors: ['#ecd4a0', '#d4ac6c', '#946030'],
      poreFrequency: 2,
      poreDepth: 0.12,
      moisture: 0.4,
    },
    crustColors: ['#f0dcac', '#e0b874', '#c48c44', '#985c24', '#683814'],
    texture: 'oats',
    blisterHeight: 0.08,
    crackDepth: 0.1,
    roughness: 0.45,
    browning: 0.3,
    rise: 0.6,
  },
  chocolateCake: {
    crumb: {
      colors: ['#58321e', '#3c2012', '#200e08'],
      poreFrequency: 2.2,
      poreDepth: 0.13,
      moisture: 0.7,
    },
    crustColors: ['#38200f', '#4c2c1a', '#603a24', '#6c442c'],
    texture: 'aerated',
    blisterHeight: 0.05,
    crackDepth: 0.13,
    roughness: 0.4,
    browning: 0.4,
    rise: 1.5,
  },
  cheesecake: {
    crumb: {
      colors: ['#faf0d0', '#f2e0b0', '#e0c488'],
      poreFrequency: 3,
      poreDepth: 0.035,
      moisture: 0.5,
    },
    crustColors: ['#f4eacc', '#eed8a0', '#dcac60', '#ac6c30', '#78401c'],
    texture: 'smooth',
    blisterHeight: 0.015,
    crackDepth: 0,
    roughness: 0.35,
    browning: 0.2,
    rise: 0.25,
  },
  crumble: {
    crumb: {
      colors: ['#e8c88c', '#c8944c', '#84501c'],
      poreFrequency: 1.8,
      poreDepth: 0.16,
      moisture: 0.1,
    },
    crustColors: GOLDEN_CRUST,
    texture: 'crumbs',
    blisterHeight: 0.12,
    crackDepth: 0.1,
    roughness: 0.65,
    browning: 0.35,
    rise: 0.7,
  },
} satisfies Record<string, Batter>;

function sampleCrust(point: Vector3, batter: Batter, browning: number, seed: number): Surface {
  const texture = TEXTURES[batter.texture](point, seed);
  const blister = sampleFractal(point, 0.62, seed + 1, 4, 0.58);
  const crackLine = evaluateGaussian(sampleFractal(point, 0.3, seed + 2, 4, 0.5), 0.085);
  const crack = batter.crackDepth
    ? crackLine * smoothStep(-0.5, 0.3, sampleFractal(point, 0.3, seed, 1))
    : 0;
  const spot = smoothStep(0.1, 1.1, blister) * Math.min(0.42, 0.1 + 3.2 * batter.blisterHeight);
  const tone =
    browning + spot + 0.09 * sampleFractal(point, 0.22, seed + 3, 2) - 0.2 * texture.tone;
  return {
    color: sampleRamp(batter.crustColors, tone * (1 - 0.75 * crack)),
    roughness: batter.roughness,
    specular: 0.62 - 0.7 * batter.roughness,
    subsurface: 0.6,
    height: texture.height + batter.blisterHeight * blister - batter.crackDepth * crack,
  };
}

/** `crustWeight` is 0 on a cut face. `browning` is the position in `crustColors`. */
export function sampleBatter(
  point: Vector3,
  batter: Batter,
  { crustWeight, browning }: { crustWeight: number; browning: number },
  seed: number,
): Surface {
  const surface = selectSurface(
    () => sampleCrumb(point, batter.crumb, seed),
    () => sampleCrust(point, batter, browning, seed),
    crustWeight,
  );
  return applyInclusions(surface, point, batter.inclusions ?? [], seed);
}
