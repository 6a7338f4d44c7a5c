import { readdirSync } from 'node:fs';
import path from 'node:path';

export const IOS_SOURCE_DIRECTORY = 'ios/Gramwise';
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main/java/app/gramwise';

/** Paths under `directory`, at any depth, that end in one of `extensions`. */
export function listFiles(directory: string, extensions: readonly string[]): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => extensions.includes(path.extname(relativePath)))
    .map(relativePath => path.join(directory, relativePath));
}
