import { mixColors, sampleRamp } from '../color';
import { clampValue, evaluateGaussian, smoothMaximum, smoothStep } from '../math';
import { sampleFractal, sampleNoise } from '../noise';
import { getLength } from '../vector';
import type { CutFace } from './cutFaces';
import { applyBrowning, applySeasoning, sampleGrillMarks } from './seasoning';
import type { ShapeGenerator } from './shapeGenerator';
import { buildCenteredMesh } from './signedDistance';

export interface RoundSliceOptions {
  radius: number;
  thickness: number;
  face: CutFace;
  skinColors: string[];
  /** Part of the full disc that remains. */
  portion?: 'whole' | 'half' | 'quarter' | 'eighth';
  /** Length divided by width; above 1 for a diagonal cut. */
  stretch?: number;
  /** Radius of a central hole divided by `radius`. */
  holeFraction?: number;
  /** Thins a half or quarter towards its straight edge, 0..1. */
  wedge?: number;
  skinThickness?: number;
  browning?: number;
  grillMarkStrength?: number;
  seasoning?: number;
}

/** Disc with a patterned face and a skin: cucumber, courgette, carrot, tomato, kiwi, sausage. */
export function defineRoundSlice(options: RoundSliceOptions): ShapeGenerator {
  const {
    radius,
    thickness,
    face,
    skinColors,
    portion = 'whole',
    stretch = 1.05,
    holeFraction = 0,
    wedge = 0,
    skinThickness = 0.07,
    browning = 0,
    grillMarkStrength = 0,
    seasoning = 0,
  } = options;
  return random => {
    const seed = random.sampleUniform(0, 99);
    const sear = browning * random.sampleUniform(0.55, 1.15);
    const getOutlineRadius = (x: number, y: number) =>
      radius * (1 + 0.035 * sampleNoise((0.8 * x) / radius, (0.8 * y) / radius, seed));
    const mesh = buildCenteredMesh(
      [radius * 1.06, radius * 1.06, thickness / 2],
      0.15,
      clampValue(radius / 42, 0.025, 0.05),
      ([x, y, z]) => {
        const distanceFromAxis = getLength(x, y);
        let side = distanceFromAxis - getOutlineRadius(x, y);
        if (holeFraction) side = Math.max(side, holeFraction * radius - distanceFromAxis);
        if (portion !== 'whole') side = smoothMaximum(side, -y - 0.05, 0.08);
        if (portion === 'quarter') side = smoothMaximum(side, -x - 0.05, 0.08);
        const halfThickness = (thickness / 2) * (1 - wedge * (1 - y / radius));
        if (portion === 'eighth') side = smoothMaximum(side, (y - x) * Math.SQRT1_2, 0.08);
        return smoothMaximum(
          side + (wedge * z * z) / radius,
          Math.abs(z) - halfThickness,
          0.07 + 0.12 * browning + 0.15 * wedge,
        );
      },
    );
    mesh.applyShader((point, normal) => {
      const [x, y, z] = point;
      const outlineRadius = getOutlineRadius(x, y);
      const inset = outlineRadius - getLength(x, y) - (wedge * z * z) / radius;
      const skin = smoothStep(skinThickness * 1.3, skinThickness * 0.6, inset);
      // The depth shifts the pattern, which would otherwise form stripes on the straight edges.
      const depth = portion === 'whole' ? 0 : thickness / 2 - Math.abs(z);
      const flesh = face(
        x / outlineRadius,
        (y + depth * (1 - Math.abs(normal[2]))) / outlineRadius,
        seed,
      );
      const mark = grillMarkStrength && grillMarkStrength * sampleGrillMarks(point, 1.3, seed);
      const patch =
        0.5 +
        0.33 * sampleFractal(point, 0.65, seed + 1, 4, 0.7) +
        0.25 * evaluateGaussian(inset - 0.3, 0.25);
      const fleshColor = applyBrowning(
        flesh.color,
        (sear * patch + 0.7 * mark) * smoothStep(0.3, 0.8, Math.abs(normal[2])),
      );
      const skinColor = sampleRamp(
        skinColors,
        0.5 + 0.35 * sampleFractal([x, y, z * 0.2], 2.5, seed),
      );
      const height =
        (flesh.height ?? 0) * (1 - skin) +
        sear * (0.04 * patch - 0.08 * smoothStep(0.1, 0.6, inset)) -
        0.03 * mark;
      return applySeasoning(
        {
          ...flesh,
          color: mixColors(fleshColor, skinColor, skin),
          subsurface: 1 - 0.8 * skin,
          height,
        },
        point,
        seasoning,
        seed,
      );
    });
    return mesh
      .mapPositions(([x, y, z]) => [
        x * stretch,
        y,
        z + (0.04 + 0.1 * browning) * sampleNoise(x * 0.35, y * 0.35, seed),
      ])
      .centerPositions();
  };
}
