// manifest.json: recipe ID → the input hash of its picture, or "photograph".
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { runWithLock } from './lock';
import { MANIFEST_PATH } from './paths';

/** The entry of a picture that the renderer must never overwrite. */
export const PHOTOGRAPH = 'photograph';

export function readManifest(): Record<string, string | undefined> {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Record<string, string>;
}

export function writeManifestEntry(recipeId: string, inputHash: string): Promise<void> {
  return runWithLock('manifest', () => {
    const entries = Object.entries({ ...readManifest(), [recipeId]: inputHash }).sort(([a], [b]) =>
      a < b ? -1 : 1,
    );
    // Renaming is atomic, so that a concurrent reader never sees a partial file.
    const temporaryPath = `${MANIFEST_PATH}.tmp`;
    writeFileSync(temporaryPath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
    renameSync(temporaryPath, MANIFEST_PATH);
  });
}
