// Converts the denoised linear image to sRGB bytes: highlights, tone curve, local contrast and grain.
import { blurGrid } from '../blur';
import { clampValue, mixValues, smoothStep } from '../math';
import { Random } from '../random';

const SHOULDER_START = 0.6;
const NEUTRAL_LUMA = 0.38;
const HUE_RETENTION = 0.45;
const CONTRAST = 0.26;
const LOCAL_CONTRAST = 0.16;
const SATURATION = 0.93;
const GRAIN_DEVIATION = 1.1;

const getLuma = (pixels: Float32Array, offset: number) =>
  0.3 * pixels[offset] + 0.59 * pixels[offset + 1] + 0.11 * pixels[offset + 2];

/** The highlight pass has no shadows, so it is masked by the light that reaches each pixel. */
function addHighlights(pixels: Float32Array, albedo: Float32Array, highlight: Float32Array) {
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const illumination = getLuma(pixels, offset) / (getLuma(albedo, offset) + 0.01);
    const glint = highlight[offset] * smoothStep(0.35, 0.85, illumination);
    for (let channel = 0; channel < 3; channel++) pixels[offset + channel] += glint;
  }
}

/** Darkens pale dishes and brightens dark ones, judged by the middle half of the picture. */
function computeAutoExposure(pixels: Float32Array, resolution: number): number {
  const margin = Math.round(resolution / 4);
  let lumaSum = 0;
  for (let row = margin; row < resolution - margin; row++)
    for (let column = margin; column < resolution - margin; column++)
      lumaSum += getLuma(pixels, (row * resolution + column) * 3);
  const meanLuma = lumaSum / (resolution - 2 * margin) ** 2;
  return clampValue((NEUTRAL_LUMA / meanLuma) ** 0.25, 0.88, 1.17);
}

function compressHighlight(linear: number): number {
  const range = 1 - SHOULDER_START;
  if (linear < SHOULDER_START) return Math.max(0, linear);
  return SHOULDER_START + range * (1 - Math.exp((SHOULDER_START - linear) / range));
}

function encodeWithContrast(linear: number): number {
  const encoded = linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
  return mixValues(encoded, smoothStep(0, 1, encoded), CONTRAST);
}

/** Compressing channels separately turns bright cream greenish, so they partly share one gain. */
function applyToneCurve(pixels: Float32Array, exposure: number) {
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const peak = exposure * Math.max(pixels[offset], pixels[offset + 1], pixels[offset + 2], 1e-4);
    const sharedGain = compressHighlight(peak) / peak;
    for (let channel = offset; channel < offset + 3; channel++) {
      const linear = Math.max(0, pixels[channel] * exposure);
      pixels[channel] = encodeWithContrast(
        mixValues(compressHighlight(linear), linear * sharedGain, HUE_RETENTION),
      );
    }
  }
}

function convertToBytes(pixels: Float32Array, resolution: number): Buffer {
  const luma = new Float32Array(resolution ** 2).map((_, index) => getLuma(pixels, index * 3));
  const blurredLuma = blurGrid(
    luma.slice(),
    [resolution, resolution],
    Math.round(resolution / 110),
  );
  const random = new Random(1);
  const bytes = Buffer.alloc(pixels.length);
  luma.forEach((value, index) => {
    const gain = 255 * (1 + LOCAL_CONTRAST * (value - blurredLuma[index]) * (1.15 - value) * 3);
    const grain = random.sampleNormal(GRAIN_DEVIATION);
    for (let channel = index * 3; channel < index * 3 + 3; channel++)
      bytes[channel] = clampValue(
        mixValues(value, pixels[channel], SATURATION) * gain + grain + 0.5,
        0,
        255,
      );
  });
  return bytes;
}

/** Overwrites `pixels`. */
export function applyToneMapping(
  { pixels, albedo, highlight }: Record<'pixels' | 'albedo' | 'highlight', Float32Array>,
  resolution: number,
  exposure: number,
): Buffer {
  addHighlights(pixels, albedo, highlight);
  applyToneCurve(pixels, exposure * computeAutoExposure(pixels, resolution));
  return convertToBytes(pixels, resolution);
}
