// A sauce, marinade or glaze painted onto a piece.
import { type Color, mixColors, parseColor } from '../color';
import { clampValue, mixValues, smoothStep } from '../math';
import { Mesh } from '../mesh';
import { sampleFractal } from '../noise';
import { scaleVector } from '../vector';

const getLuminance = ([red, green, blue]: Color) => 0.3 * red + 0.59 * green + 0.11 * blue;

/** Green vegetables take less coating, because a mix of green and red or brown looks spoiled. */
export function getCoatingStrength(color: Color, coating: string): number {
  if (color[1] > color[0] * 1.05 && getLuminance(color) < 0.4) return 0.14;
  // Vivid vegetables, such as sweetcorn and peppers, stay recognisable.
  if (color[2] < color[0] * 0.09) return 0.2;
  // A dark piece shows through a paler coating.
  return clampValue((0.55 * getLuminance(color)) / getLuminance(parseColor(coating)), 0.28, 0.6);
}

/** Blends `color` towards the coating, which keeps part of the shading that `meanColor` lacks. */
export function coatColor(color: Color, meanColor: Color, coating: string, weight: number): Color {
  const relativeLuminance = clampValue(getLuminance(color) / getLuminance(meanColor), 0.15, 1.3);
  const shaded = scaleVector(parseColor(coating), relativeLuminance ** 0.7);
  const [red, green, blue] = mixColors(color, shaded, weight);
  // A thin film absorbs blue first, which makes it amber instead of pink.
  return [red, green, Math.min(blue, mixColors(color, shaded, Math.sqrt(weight))[2])];
}

/** Returns a glossy copy of `source` with an uneven coating. A carved piece keeps its pale cut faces. */
export function coatMesh(
  source: Mesh,
  meanColor: Color,
  coating: string,
  strength: number,
  isCarved: boolean,
): Mesh {
  const mesh = new Mesh();
  mesh.positions = source.positions;
  mesh.quads = source.quads;
  const { attributes } = source;
  for (let index = 0; index < source.vertexCount; index++) {
    const offset = index * 6;
    const patchiness = sampleFractal(source.getPosition(index), 0.8, 3, 3, 0.6);
    const color: Color = [attributes[offset], attributes[offset + 1], attributes[offset + 2]];
    const exposure = isCarved ? smoothStep(0.36, 0.2, color[2] / color[0]) : 1;
    const weight = clampValue(exposure * strength * (1 + 0.75 * patchiness), 0, 0.95);
    mesh.addSurface({
      color: coatColor(color, meanColor, coating, weight),
      roughness: mixValues(attributes[offset + 3], 0.2, 0.7),
      specular: 0.38,
      subsurface: attributes[offset + 5],
    });
  }
  return mesh;
}
