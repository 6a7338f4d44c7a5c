import { mixColors, sampleRamp } from '../color';
import { clampValue, evaluateGaussian, smoothMaximum, smoothStep } from '../math';
import type { Surface } from '../mesh';
import { sampleCells, sampleFractal } from '../noise';
import { type Vector3, getLength } from '../vector';
import type { CutFace } from './cutFaces';
import { applyBrowning, applySeasoning } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';
import { buildCenteredMesh } from './signedDistance';

export interface OvoidOptions {
  length: number;
  width: number;
  skinColors: string[];
  /** Pattern of the cut face, which points up. Without it the body is whole. */
  face?: CutFace;
  /** Keeps only a slab of this thickness under the cut face. */
  thickness?: number;
  /** Narrowing towards +X, 0..1. */
  taper?: number;
  /** Colour of seeds set in dimples, as on a strawberry. */
  seedColor?: string;
  /** Depth of skin wrinkles. */
  wrinkle?: number;
  browning?: number;
  seasoning?: number;
  skinRoughness?: number;
  skinThickness?: number;
}

/** Whole or halved ovoid along X: boiled eggs, cherry tomatoes, strawberries, new potatoes, sprouts. */
export function defineOvoid(options: OvoidOptions): ShapeGenerator {
  const {
    length,
    width,
    skinColors,
    face,
    seedColor,
    thickness = width,
    taper = 0,
    wrinkle = 0,
    browning = 0,
    seasoning = 0,
    skinRoughness = 0.18,
    skinThickness = 0.045,
  } = options;
  return random => {
    const seed = random.sampleUniform(0, 99);
    const normalizePoint = (point: Vector3): Vector3 => {
      const x = (2 * point[0]) / length;
      const radius =
        (width / 2) *
        (1 - taper * clampValue(x, -1, 1)) *
        (1 + 0.035 * sampleFractal(point, 1 / width, seed, 1));
      return [x, point[1] / radius, point[2] / radius];
    };
    const getSkinDistance = (point: Vector3) =>
      ((getLength(...normalizePoint(point)) - 1) * width) / 2;
    const mesh = buildCenteredMesh(
      [length / 2, width * 0.58, width * 0.58],
      0.15,
      clampValue(width / 72, 0.03, 0.05),
      point =>
        face
          ? smoothMaximum(getSkinDistance(point), Math.max(point[2], -point[2] - thickness), 0.1)
          : getSkinDistance(point),
    );
    mesh.applyShader(point => {
      const inset = -getSkinDistance(point);
      const patch = sampleFractal(point, 0.7, seed + 1, 4, 0.65);
      const crease = sampleFractal([point[0] * 0.4, point[1], point[2]], 2.6, seed, 2);
      let surface: Surface = {
        color: sampleRamp(skinColors, 0.5 + 0.25 * patch + 2 * wrinkle * crease),
        roughness: skinRoughness,
        subsurface: 0.6,
        height: wrinkle * crease,
      };
      if (face && inset > skinThickness) {
        const [x, y] = normalizePoint(point);
        surface = face(x, y, seed);
      } else if (seedColor) {
        const { distance } = sampleCells([point[0] * 0.75, point[1], point[2]], 3.6, seed);
        surface = {
          ...surface,
          color: mixColors(surface.color, seedColor, smoothStep(0.3, 0.2, distance)),
          height: -0.05 * smoothStep(0.6, 0.2, distance),
        };
      }
      const sear = browning * (0.4 + 0.3 * patch + 0.35 * evaluateGaussian(inset - 0.12, 0.12));
      return applySeasoning(
        { ...surface, color: applyBrowning(surface.color, sear) },
        point,
        seasoning,
        seed,
      );
    });
    return mesh.centerPositions();
  };
}
