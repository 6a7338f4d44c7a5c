// Brings the picture of one recipe up to date.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { updateBlurhash } from './blurhash';
import type { DishInput } from './buildScene';
import { computeInputHash } from './inputHash';
import type { Job } from './jobs';
import { tryAcquireLock } from './lock';
import { PHOTOGRAPH, readManifest, writeManifestEntry } from './manifest';
import { PHOTO_DIRECTORY } from './paths';
import type { QualityName } from './quality';
import { renderDish } from './renderDish';

export interface RunOptions {
  quality: QualityName;
  /** Pictures written anywhere but `PHOTO_DIRECTORY` touch neither the manifest nor the recipes. */
  outputDirectory: string;
  isForced: boolean;
  threadCount: number;
}

export const getPicturePath = ({ photoKey }: Job, directory: string): string =>
  join(directory, `${photoKey}.jpg`);

function getInput({ id, dish, grams }: Job): DishInput {
  if (!dish) throw new Error(`Recipe "${id}" has no description in tools/photos/dishes`);
  return { id, dish, grams };
}

export function shouldRenderJob(job: Job, { outputDirectory, isForced }: RunOptions): boolean {
  if (outputDirectory !== PHOTO_DIRECTORY) return true;
  const entry = readManifest()[job.id];
  if (entry === PHOTOGRAPH) return false;
  const isMissing = !existsSync(getPicturePath(job, outputDirectory));
  return isForced || isMissing || !job.dish || entry !== computeInputHash(getInput(job));
}

/** Resolves to false if another process has rendered, or is rendering, the picture. */
export async function runJob(job: Job, options: RunOptions): Promise<boolean> {
  const input = getInput(job);
  const path = getPicturePath(job, options.outputDirectory);
  if (options.outputDirectory !== PHOTO_DIRECTORY) {
    await renderDish(input, options.quality, path, options.threadCount);
    return true;
  }
  const release = tryAcquireLock(`dish-${job.id}`);
  if (!release) return false;
  try {
    if (!shouldRenderJob(job, options)) return false;
    await renderDish(input, options.quality, path, options.threadCount);
    await updateBlurhash(job.recipePath, job.photoKey, path);
    await writeManifestEntry(job.id, computeInputHash(input));
    return true;
  } finally {
    release();
  }
}
