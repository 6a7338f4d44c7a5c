// Computes a picture's blurhash and stores it in the recipe file.
import { readFileSync, writeFileSync } from 'node:fs';
import { encode } from 'blurhash';
import sharp from 'sharp';
import { runWithLock } from './lock';

const SAMPLE_SIZE = 32;
const COMPONENT_COUNT = 4;

async function computeBlurhash(photoPath: string): Promise<string> {
  const pixels = await sharp(readFileSync(photoPath))
    .resize(SAMPLE_SIZE, SAMPLE_SIZE)
    .ensureAlpha()
    .raw()
    .toBuffer();
  return encode(
    new Uint8ClampedArray(pixels),
    SAMPLE_SIZE,
    SAMPLE_SIZE,
    COMPONENT_COUNT,
    COMPONENT_COUNT,
  );
}

/** Replaces the first blurhash after the recipe's `photoKey`, and keeps the rest of the text as it is. */
export function replaceBlurhash(recipeText: string, photoKey: string, blurhash: string): string {
  const pattern = new RegExp(`("photoKey": "${photoKey}",\\s*"blurhash": ")[^"]*`);
  if (!pattern.test(recipeText)) throw new Error(`No "blurhash" follows photoKey "${photoKey}"`);
  return recipeText.replace(pattern, (_, prefix: string) => prefix + blurhash);
}

export async function updateBlurhash(
  recipePath: string,
  photoKey: string,
  photoPath: string,
): Promise<void> {
  const blurhash = await computeBlurhash(photoPath);
  await runWithLock('recipes', () => {
    const text = readFileSync(recipePath, 'utf8');
    const updatedText = replaceBlurhash(text, photoKey, blurhash);
    if (updatedText !== text) writeFileSync(recipePath, updatedText);
  });
}
