import { clampNumber } from './rounding';

// The format is described at https://github.com/woltapp/blurhash/blob/master/Algorithm.md.
const BASE83_DIGITS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz#$%*+,-.:;=?@[]^_{|}~';

type Rgb = [red: number, green: number, blue: number];

function decodeBase83(digits: string): number {
  return Array.from(digits).reduce((value, digit) => value * 83 + BASE83_DIGITS.indexOf(digit), 0);
}

function convertSrgbToLinear(byte: number): number {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function convertLinearToSrgb(linear: number): number {
  const value = clampNumber(linear, 0, 1);
  return Math.round(
    255 * (value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055),
  );
}

function decodeAverageBytes(blurhash: string): Rgb {
  const packed = decodeBase83(blurhash.slice(2, 6));
  return [packed >> 16, (packed >> 8) & 255, packed & 255];
}

/** The cosine components in linear RGB, row by row, starting with the average colour. */
function decodeComponents(blurhash: string): Rgb[] {
  const maxAmplitude = (decodeBase83(blurhash.charAt(1)) + 1) / 166;
  const decodeAmplitude = (quantized: number): number => {
    const value = ((Math.floor(quantized) % 19) - 9) / 9;
    return value * Math.abs(value) * maxAmplitude;
  };
  const [red, green, blue] = decodeAverageBytes(blurhash);
  const components: Rgb[] = [
    [convertSrgbToLinear(red), convertSrgbToLinear(green), convertSrgbToLinear(blue)],
  ];
  for (let offset = 6; offset < blurhash.length; offset += 2) {
    const packed = decodeBase83(blurhash.slice(offset, offset + 2));
    components.push([
      decodeAmplitude(packed / 361),
      decodeAmplitude(packed / 19),
      decodeAmplitude(packed),
    ]);
  }
  return components;
}

export function getAverageColor(blurhash: string): string {
  return `rgb(${decodeAverageBytes(blurhash).join(',')})`;
}

export interface BlurhashSample {
  /** From 0 at the left edge to 1 at the right edge. */
  x: number;
  /** From 0 at the top edge to 1 at the bottom edge. */
  y: number;
  color: string;
}

/** The colour at the centre of each cell of a `gridSize` × `gridSize` grid, row by row. */
export function sampleBlurhash(blurhash: string, gridSize: number): BlurhashSample[] {
  const columnCount = (decodeBase83(blurhash.charAt(0)) % 9) + 1;
  const components = decodeComponents(blurhash);
  return Array.from({ length: gridSize ** 2 }, (_, cellIndex) => {
    const x = ((cellIndex % gridSize) + 0.5) / gridSize;
    const y = (Math.floor(cellIndex / gridSize) + 0.5) / gridSize;
    const linear: Rgb = [0, 0, 0];
    components.forEach(([red, green, blue], index) => {
      const weight =
        Math.cos(Math.PI * x * (index % columnCount)) *
        Math.cos(Math.PI * y * Math.floor(index / columnCount));
      linear[0] += red * weight;
      linear[1] += green * weight;
      linear[2] += blue * weight;
    });
    return { x, y, color: `rgb(${linear.map(convertLinearToSrgb).join(',')})` };
  });
}
