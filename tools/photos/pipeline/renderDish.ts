// Renders one dish description to a JPEG file.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Dish } from '../dish';
import { initializePhysics } from '../layouts/physics';
import { trimVariantCache } from '../layouts/variants';
import { parseColor } from '../color';
import { Random, hashString } from '../random';
import { Scene } from '../scene';
import { LIGHTING } from '../setting/lighting';
import { selectTableSetting } from '../setting/palette';
import { addTable } from '../setting/table';
import { plateDish } from '../styles';
import { runBlender, runDenoiser } from './externalTools';
import { encodePicture } from './postprocess';
import { QUALITIES, type QualityName } from './quality';
import { writeSceneFiles } from './sceneFiles';

export interface DishInput {
  id: string;
  dish: Dish;
  /** Ingredient ID → grams per serving. */
  grams: Record<string, number>;
}

const F_NUMBER = 13;

const isPale = (dish: Dish) =>
  dish.style === 'cream' || (dish.style === 'stew' && parseColor(dish.liquid.color)[2] > 0.2);

export async function buildScene({
  id,
  dish,
  grams,
}: DishInput): Promise<{ scene: Scene; camera: object; exposure: number }> {
  await initializePhysics();
  trimVariantCache();
  const key = `${id}:${dish.seed ?? 0}`;
  const setting = selectTableSetting(key, isPale(dish));
  const scene = new Scene();
  const getGrams = (ingredientId: string) => {
    if (!(ingredientId in grams))
      throw new Error(`Recipe "${id}" does not list ingredient "${ingredientId}"`);
    return grams[ingredientId];
  };
  const random = new Random(hashString(`${key}:layout`));
  const { exposure = 1, ...framing } = plateDish(
    { scene, random, getGrams, glaze: setting.glaze },
    dish,
  );
  addTable(scene, setting);
  const elevation = Math.min(
    88,
    framing.elevation + (setting.elevationOffset * framing.elevation) / 60,
  );
  const camera = { focusOffset: 0, ...framing, elevation, fNumber: F_NUMBER };
  return { scene, camera, exposure };
}

export async function renderDish(
  input: DishInput,
  qualityName: QualityName,
  outputPath: string,
  threadCount = 1,
): Promise<void> {
  const quality = QUALITIES[qualityName];
  const { scene, camera, exposure } = await buildScene(input);
  const sceneDirectory = mkdtempSync(join(tmpdir(), 'dish-scene-'));
  try {
    writeSceneFiles(
      scene,
      { camera, lighting: LIGHTING, render: { ...quality, threadCount } },
      sceneDirectory,
    );
    runBlender(sceneDirectory, threadCount);
    runDenoiser(sceneDirectory, quality.resolution, threadCount);
    const jpeg = await encodePicture(sceneDirectory, quality.outputSize, exposure);
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, jpeg);
  } finally {
    rmSync(sceneDirectory, { recursive: true });
  }
}
