import { mixColors, sampleRamp } from '../color';
import { clampValue, evaluateGaussian, getFraction, smoothStep } from '../math';
import { buildParametricMesh } from '../mesh';
import { sampleFractal, sampleNoise } from '../noise';
import type { Vector3 } from '../vector';
import { warpPoint } from './deformation';
import type { ShapeGenerator } from './shapeGenerator';

export interface SaladLeafOptions {
  length: number;
  width: number;
  /** From the midrib to the edge. */
  colors: string[];
  ribColor: string;
  /** Width of the midrib divided by `width`. */
  ribWidth?: number;
  /** Height of the waves along the edge. */
  ruffle?: number;
  /** Number and depth (0..1) of the lobes on each side. */
  lobes?: [count: number, depth: number];
  /** Amplitude of the warp that crumples the blade; large when wilted. */
  crumple?: number;
  /** Part of `length` that is bare stem. */
  stemFraction?: number;
  /** Depth of a leaf that is used as a cup. */
  bowlDepth?: number;
  roughness?: number;
}

/** Large leaf centred on the origin: spinach, lettuce, rocket, kale, pak choi. */
export function defineSaladLeaf(options: SaladLeafOptions): ShapeGenerator {
  const {
    length,
    width,
    colors,
    ribColor,
    ribWidth = 0.03,
    ruffle = 0.08,
    lobes = [0, 0],
    crumple = 0.2,
    stemFraction = 0,
    bowlDepth = 0,
    roughness = 0.34,
  } = options;
  return random => {
    const seed = random.sampleUniform(0, 99);
    const tone = random.sampleSigned(0.2);
    const cupping = random.sampleUniform(-0.25, 0.5);
    const mesh = buildParametricMesh(
      Math.round(length * 17),
      Math.round(width * 8) * 2 + 8,
      false,
      (u, v) => {
        const across = 2 * v - 1;
        const distance = Math.abs(across);
        const t = clampValue((u - stemFraction) / (1 - stemFraction));
        const notch =
          lobes[1] *
          (1 - Math.abs(Math.sin(t * lobes[0] * Math.PI + Math.sign(across) * 0.4)) ** 1.2) *
          smoothStep(0.8, 0.62, t);
        const bladeWidth =
          (width / 2) *
          Math.sin(Math.PI * t) ** 0.55 *
          (1 - notch) *
          (1 + 0.09 * sampleNoise(u * 5, Math.sign(across), seed));
        const y = across * Math.max(bladeWidth, u < 0.5 ? 0.05 + ribWidth * width : 0);
        const point: Vector3 = [(u - 0.5) * length, y, 0];
        const veinDistance = Math.abs(
          getFraction(
            t * 5.5 - (3.2 * Math.abs(y)) / width + 0.15 * sampleFractal(point, 0.8, seed, 2),
          ) - 0.5,
        );
        const rib = evaluateGaussian(y, (0.03 + ribWidth * width) * (1.35 - u));
        const vein = Math.max(
          rib,
          0.4 * evaluateGaussian(veinDistance, 0.06) * (1 - 0.6 * distance),
        );
        const wave =
          ruffle *
          ((2 * y) / width) ** 2 *
          sampleFractal([point[0], y * 0.35, 0], 0.9, seed + 1, 2, 0.7);
        const pucker =
          0.07 * Math.sqrt(veinDistance) +
          (0.03 + 0.12 * ruffle) * sampleFractal(point, 1.5, seed + 2, 2);
        const arch = bowlDepth
          ? bowlDepth * ((2 * u - 1) ** 2 + ((2 * y) / width) ** 2)
          : (cupping * 2 * y * y) / width + 0.1 * length * Math.sin(u * Math.PI);
        const z = arch + wave + pucker * (1 - rib);
        const position = warpPoint(
          warpPoint([point[0], y, z], 0.28, crumple, seed),
          0.75,
          crumple * crumple * 0.5,
          seed + 3,
        );
        const color = sampleRamp(
          colors,
          0.2 + 0.35 * distance + 0.3 * t + tone + 0.12 * sampleFractal(point, 0.9, seed + 4),
        );
        return {
          position,
          color: mixColors(color, ribColor, t ? 0.85 * vein : 0.85),
          roughness,
          specular: 0.4,
        };
      },
    );
    return mesh.centerPositions();
  };
}
