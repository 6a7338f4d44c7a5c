// Slices of bread.
import { mixColors, sampleRamp } from '../../color';
import { smoothStep } from '../../math';
import type { Mesh } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type Outline, createSuperellipse, perturbOutline } from '../geometry/outlines';
import { buildSlabMesh } from '../geometry/slab';
import { selectSurface } from '../surfaces/blend';
import { type Crumb, sampleCrumb } from '../surfaces/crumb';

export interface Bread {
  radii: [number, number];
  /** Superellipse exponent of the outline. */
  exponent: number;
  thickness: number;
  crumb: Crumb;
  crustColors: string[];
  /** Strength, 0..1, of the browning on the cut face. */
  toasting: number;
}

const WHOLEMEAL: Bread = {
  radii: [6.4, 4.5],
  exponent: 2.9,
  thickness: 1.45,
  crumb: {
    colors: ['#e8cc98', '#c8a068', '#845828'],
    poreFrequency: 1.8,
    poreDepth: 0.2,
    moisture: 0,
  },
  crustColors: ['#c88c48', '#9c5c24', '#5c3012'],
  toasting: 0.85,
};

export const BREADS = {
  wholemeal: WHOLEMEAL,
  rye: {
    ...WHOLEMEAL,
    radii: [6.4, 4.1],
    exponent: 3.6,
    thickness: 1.15,
    crumb: {
      colors: ['#a8805a', '#7c5434', '#40260f'],
      poreFrequency: 2.4,
      poreDepth: 0.12,
      moisture: 0.2,
    },
    crustColors: ['#7c4c28', '#54301a', '#341c0e'],
    toasting: 0,
  },
  frenchToast: {
    ...WHOLEMEAL,
    radii: [5.4, 5],
    exponent: 4.6,
    thickness: 1.8,
    crumb: {
      colors: ['#f8dc88', '#ecc060', '#c08838'],
      poreFrequency: 1.6,
      poreDepth: 0.08,
      moisture: 0.6,
    },
    toasting: 1,
  },
} satisfies Record<string, Bread>;

export type BreadName = keyof typeof BREADS;

export function createBreadOutline({ radii, exponent }: Bread, seed: number): Outline {
  const outline = createSuperellipse(radii[0], radii[1], exponent);
  // A loaf is domed on one side and flat on the other.
  const domed = outline.map(([x, y]): [number, number] => [
    x * (1 - (0.2 * y) / radii[1] / exponent),
    y,
  ]);
  return perturbOutline(domed, 0.42 / exponent, 0.25, seed);
}

export function buildBreadMesh(bread: Bread, seed: number): Mesh {
  const slab = {
    outline: createBreadOutline(bread, seed),
    thickness: bread.thickness,
    edgeRadius: 0.14,
    spacing: 0.04,
    getRelief: (x: number, y: number) => 0.06 * sampleFractal([x, y, 0], 0.25, seed, 2),
  };
  return buildSlabMesh(slab, ({ point, inset }) => {
    const patch = sampleFractal(point, 0.45, seed, 3, 0.65);
    const sampleFace = () => {
      const crumb = sampleCrumb(point, bread.crumb, seed);
      const exposure = smoothStep(-0.4, 0.05, crumb.height / bread.crumb.poreDepth);
      const browning = smoothStep(-0.7, 0.8, patch + 0.7 * smoothStep(0.9, 0.1, inset));
      const color = mixColors(crumb.color, '#8c5020', 0.8 * bread.toasting * exposure * browning);
      return { ...crumb, color };
    };
    const sampleCrust = () => {
      const grain = sampleFractal(point, 2.6, seed, 3, 0.8);
      return {
        color: sampleRamp(bread.crustColors, 0.48 + 0.26 * patch - 0.17 * grain),
        roughness: 0.55,
        specular: 0.16,
        height: 0.028 * grain + 0.05 * patch,
      };
    };
    return selectSurface(sampleFace, sampleCrust, smoothStep(0.3, 0.1, inset + 0.05 * patch));
  });
}
