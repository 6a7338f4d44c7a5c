import { clampValue } from './math';

/** Linear RGB. */
export type Color = [number, number, number];
const colorCache = new Map<string, Color>();
/** Converts '#rrggbb' (sRGB) to linear RGB; a linear colour is returned unchanged. */
export function parseColor(source: string | Color): Color {
  if (typeof source !== 'string') return source;
  let color = colorCache.get(source);
  if (!color) {
    color = [1, 3, 5]
      .map(offset => parseInt(source.slice(offset, offset + 2), 16) / 255)
      .map(v => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4)) as Color;
    colorCache.set(source, color);
  }
  return color;
}
const mixChannel = (a: number, b: number, weight: number) =>
  (a + 0.004) * ((b + 0.004) / (a + 0.004)) ** weight - 0.004;
/** Geometric interpolation: approximates pigment absorption and avoids grey midpoints. */
export function mixColors(from: string | Color, to: string | Color, weight: number): Color {
  const a = parseColor(from),
    b = parseColor(to);
  if (weight <= 0) return a;
  if (weight >= 1) return b;
  return [
    mixChannel(a[0], b[0], weight),
    mixChannel(a[1], b[1], weight),
    mixChannel(a[2], b[2], weight),
  ];
}
export function sampleRamp(stops: readonly string[], position: number): Color {
  const scaled = clampValue(position) * (stops.length - 1),
    index = Math.floor(scaled);
  return mixColors(stops[index], stops[Math.min(index + 1, stops.length - 1)], scaled - index);
}
/** Raises each channel to `exponent`: above 1 gives a deeper shade, below 1 a paler one. */
export const raiseColor = ([red, green, blue]: Color, exponent: number): Color => [
  red ** exponent,
  green ** exponent,
  blue ** exponent,
];
