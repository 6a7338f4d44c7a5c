// npm runs scripts in the project's root directory.
import { resolve } from 'node:path';

export const RECIPE_DIRECTORY = resolve('src/data/recipes');
export const PHOTO_DIRECTORY = resolve('media/photos');
export const MANIFEST_PATH = resolve('tools/photos/manifest.json');
export const RENDER_SCRIPT_PATH = resolve('tools/photos/blender/render_scene.py');
export const DENOISE_SCRIPT_PATH = resolve('tools/photos/blender/denoise.py');
export const LOCK_DIRECTORY = resolve('build/photo-locks');
export const PREVIEW_DIRECTORY = resolve('build/photo-previews');
