// Encodes the render passes of a scene as a JPEG.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { MAXIMUM_FILE_BYTES } from './quality';
import { applyToneMapping } from './toneMapping';

const JPEG_QUALITIES = [86, 82, 78, 74, 68, 60, 50];

const readPass = (sceneDirectory: string, name: string) =>
  new Float32Array(new Uint8Array(readFileSync(join(sceneDirectory, `${name}.raw`))).buffer);

/** Returns the JPEG of the highest quality that fits in `MAXIMUM_FILE_BYTES`. */
export async function encodePicture(
  sceneDirectory: string,
  outputSize: number,
  exposure: number,
): Promise<Buffer> {
  const pixels = readPass(sceneDirectory, 'output');
  const resolution = Math.sqrt(pixels.length / 3);
  const albedo = readPass(sceneDirectory, 'albedo');
  const highlight = readPass(sceneDirectory, 'highlight');
  const bytes = applyToneMapping({ pixels, albedo, highlight }, resolution, exposure);
  const image = sharp(bytes, { raw: { width: resolution, height: resolution, channels: 3 } })
    .flip()
    .resize(outputSize)
    .sharpen({ sigma: 0.6, m1: 0.4, m2: 0.6 });
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await image.clone().jpeg({ quality, mozjpeg: true }).toBuffer();
    if (jpeg.length <= MAXIMUM_FILE_BYTES) return jpeg;
  }
  throw new Error(
    `The JPEG exceeds MAXIMUM_FILE_BYTES (${MAXIMUM_FILE_BYTES}) at quality ${Math.min(...JPEG_QUALITIES)}`,
  );
}
