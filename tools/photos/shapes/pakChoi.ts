import { sampleRamp } from '../color';
import { TAU, mixValues, smoothStep } from '../math';
import { Mesh, buildParametricMesh } from '../mesh';
import { sampleNoise } from '../noise';
import { createRotation } from '../vector';
import { defineSaladLeaf } from './saladLeaf';
import type { ShapeGenerator } from './shapeGenerator';

const STALK_COLORS = ['#eeecc8', '#dce4ac', '#bcd080', '#98b858'];
const STALK_LENGTH = 6;
/** Position of each stalk across the head, from -1 to 1. */
const STALK_OFFSETS = [-1, 1, -0.5, 0.5, 0];

const buildBlade = defineSaladLeaf({
  length: 5.2,
  width: 3.2,
  colors: ['#587c24', '#3c641c', '#2c5018'],
  ribColor: '#b8cc80',
  ribWidth: 0.05,
  ruffle: 0.2,
  crumple: 0.32,
  roughness: 0.2,
});

function buildStalkMesh(offset: number, seed: number): Mesh {
  return buildParametricMesh(36, 70, true, (u, t) => {
    const bulge = Math.sin(Math.PI * Math.min(1, t * 1.15) ** 0.55);
    const cap = Math.sqrt(smoothStep(0, 0.06, t));
    const halfWidth = cap * mixValues(0.26, 0.72, bulge);
    const groove = sampleNoise(Math.cos(u * TAU) * 4, t * 0.6, seed);
    return {
      position: [
        (t - 1) * STALK_LENGTH,
        offset * (0.2 + 1.05 * bulge + 0.55 * t) + halfWidth * Math.cos(u * TAU),
        (1 - offset * offset) * (0.25 + 0.55 * bulge) +
          halfWidth * (0.75 + 0.03 * groove) * Math.sin(u * TAU),
      ],
      color: sampleRamp(STALK_COLORS, 0.1 + 0.65 * t + 0.15 * offset * offset + 0.1 * groove),
      roughness: 0.2,
    };
  });
}

/** Half a head of steamed pak choi along X: a bulb of pale stalks that end in dark blades. */
export const buildPakChoiHalf: ShapeGenerator = random => {
  const mesh = new Mesh();
  for (const offset of STALK_OFFSETS) {
    mesh.appendMesh(buildStalkMesh(offset, random.sampleUniform(0, 99)));
    mesh.appendMesh(
      buildBlade(random, 0),
      createRotation(offset * 0.25 + random.sampleSigned(0.1), 0, -offset * 0.35, 0.95),
      [1.5 + random.sampleSigned(0.4), offset * 1.15, 0.45 * (1 - offset * offset)],
    );
  }
  return mesh.centerPositions();
};
