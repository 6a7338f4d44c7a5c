import { mixColors, sampleRamp } from '../color';
import { clampValue, evaluateGaussian, smoothMaximum, smoothStep } from '../math';
import { sampleCells, sampleFractal } from '../noise';
import { type Vector3, addVectors } from '../vector';
import { applySeasoning, sampleGrillMarks } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';
import { buildCenteredMesh } from './signedDistance';

export interface CubeOptions {
  /** Edge length, or length, width and height. */
  size: number | Vector3;
  /** From raw to charred. */
  colors: string[];
  browning?: number;
  seasoning?: number;
  /** Colours of a skin on one face. */
  skinColors?: string[];
  /** Depth of pits and broken edges: 0 is a knife cut, 1 is crumbled feta. */
  crumble?: number;
  /** Edge radius divided by the shortest edge. */
  rounding?: number;
  grillMarkStrength?: number;
  /** Colour of embedded beans, as in tempeh. */
  beanColor?: string;
  roughness?: number;
}

/** Irregular block with browned edges: tofu, tempeh, cheese, diced vegetables and fruit. */
export function defineCube(options: CubeOptions): ShapeGenerator {
  const {
    size,
    colors,
    skinColors,
    beanColor,
    browning = 0,
    seasoning = 0,
    crumble = 0,
    rounding = 0.14,
    grillMarkStrength = 0,
    roughness = 0.24,
  } = options;
  const edges: Vector3 = typeof size === 'number' ? [size, size, size] : size;
  const shortestEdge = Math.min(...edges);
  const meanEdge = Math.cbrt(edges[0] * edges[1] * edges[2]);
  const cellSize = clampValue(meanEdge / 36, 0.035, 0.055);
  return random => {
    const seed = random.sampleUniform(0, 99);
    const radii = edges.map(edge => (edge / 2) * random.sampleUniform(0.84, 1.1)) as Vector3;
    const shear = random.sampleSigned(0.16);
    const getFaceDistances = ([x, y, z]: Vector3): Vector3 => [
      Math.abs(x + shear * y) - radii[0],
      Math.abs(y) - radii[1] * (1 + (shear * z) / meanEdge),
      Math.abs(z) - radii[2],
    ];
    const mesh = buildCenteredMesh(radii, 0.3 * meanEdge + 0.1, cellSize, point => {
      const [a, b, c] = getFaceDistances(point);
      const edgeRadius = shortestEdge * rounding;
      const box = smoothMaximum(smoothMaximum(a, b, edgeRadius), c, edgeRadius);
      return (
        box +
        shortestEdge *
          (0.04 + 0.06 * crumble) *
          sampleFractal(point, 0.7 / meanEdge, seed, 3, 0.5 + 0.3 * crumble)
      );
    });
    return mesh.applyShader((point, normal) => {
      const edge = evaluateGaussian(
        getFaceDistances(point).sort((a, b) => b - a)[1],
        shortestEdge * 0.16,
      );
      const detail = sampleFractal(point, 4, seed, 2, 0.8);
      const patch = sampleFractal(addVectors(point, normal, 1.2), 0.55, seed + 1);
      const mark =
        grillMarkStrength &&
        grillMarkStrength *
          sampleGrillMarks(point, 1.5, seed) *
          smoothStep(0.5, 0.9, Math.abs(normal[2]));
      const bean = beanColor
        ? smoothStep(
            0.08,
            0.25,
            sampleCells([point[0] * 0.7, point[1], point[2]], 2.1, seed).border,
          )
        : 0;
      const sear =
        0.17 +
        0.2 * patch +
        0.04 * detail +
        edge * (0.2 + 0.2 * sampleFractal(point, 0.9, seed + 2, 2));
      const tone = 0.15 + 0.06 * detail + 0.06 * patch + browning * sear + 0.5 * mark;
      let color = sampleRamp(colors, tone);
      if (beanColor) color = mixColors(color, beanColor, 0.6 * bean);
      const skin = skinColors ? smoothStep(0.16, 0.08, radii[2] - point[2]) : 0;
      if (skinColors)
        color = mixColors(color, sampleRamp(skinColors, 0.5 + 0.3 * patch + 0.15 * detail), skin);
      const height =
        (0.008 + 0.012 * browning + 0.025 * crumble) * detail * (1 - skin) +
        0.035 * bean -
        0.04 * mark;
      return applySeasoning(
        { color, roughness, specular: 0.55, subsurface: clampValue(1 - tone) * (1 - skin), height },
        point,
        seasoning,
        seed,
      );
    });
  };
}
