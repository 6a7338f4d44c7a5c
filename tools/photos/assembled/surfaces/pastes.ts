// Soft food without a shape of its own: creams, spreads, soaked oats and compotes.
import { mixColors, sampleRamp } from '../../color';
import { evaluateGaussian } from '../../math';
import type { Surface } from '../../mesh';
import { sampleFractal } from '../../noise';
import { type Vector3, getLength } from '../../vector';
import { type InclusionName, applyInclusions } from './inclusions';
import { TEXTURES, type TextureName } from './textures';

export interface Paste {
  /** From light to dark. */
  colors: string[];
  texture: TextureName;
  inclusions?: InclusionName[];
  /** Colour of a sauce that is folded through in streaks. */
  rippleColor?: string;
}

function sampleRipple([x, y, z]: Vector3, seed: number): number {
  const twist = 0.3 * z + 0.22 * getLength(x, y);
  const [cosine, sine] = [Math.cos(twist), Math.sin(twist)];
  const band = sampleFractal(
    [x * cosine - y * sine, x * sine + y * cosine, z * 0.8],
    0.24,
    seed,
    4,
    0.42,
  );
  return Math.min(1, 1.05 * evaluateGaussian(band, 0.13) + 0.22 * evaluateGaussian(band, 0.38));
}

export function samplePaste(point: Vector3, paste: Paste, seed: number): Surface {
  const { height, tone, roughness } = TEXTURES[paste.texture](point, seed);
  const baseColor = sampleRamp(paste.colors, 0.45 - 0.5 * tone);
  const { rippleColor } = paste;
  const color = rippleColor
    ? mixColors(baseColor, rippleColor, sampleRipple(point, seed))
    : baseColor;
  const surface = { color, height, roughness, specular: 0.6 * (1 - roughness) };
  return applyInclusions(surface, point, paste.inclusions ?? [], seed);
}
