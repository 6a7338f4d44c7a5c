import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { Photo } from './photoRules';

const THUMBNAIL_SIZE_PIXELS = 64;

/** Omits hidden files, such as `.DS_Store`. */
export function listFileNames(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory).filter(fileName => !fileName.startsWith('.'));
}

export function readJson(filePath: string): unknown {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (cause) {
    throw new Error(`Cannot read ${filePath} as JSON`, { cause });
  }
}

async function decodeImage(filePath: string): Promise<Photo['image']> {
  try {
    const { format, width, height } = await sharp(filePath).metadata();
    const pixels = await sharp(filePath).resize(THUMBNAIL_SIZE_PIXELS).raw().toBuffer();
    return { format, width, height, pixelHash: createHash('sha256').update(pixels).digest('hex') };
  } catch {
    // `checkPhotos` reports the file as unreadable.
    return null;
  }
}

export function readPhotos(directory: string): Promise<Photo[]> {
  return Promise.all(
    listFileNames(directory).map(async fileName => {
      const filePath = path.join(directory, fileName);
      return { fileName, byteCount: statSync(filePath).size, image: await decodeImage(filePath) };
    }),
  );
}
