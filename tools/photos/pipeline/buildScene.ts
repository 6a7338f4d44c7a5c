// Builds the scene and the camera of one dish description.
import { parseColor } from '../color';
import type { Dish } from '../dish';
import { initializePhysics } from '../layouts/physics';
import { trimVariantCache } from '../layouts/variants';
import { Random, hashString } from '../random';
import { Scene } from '../scene';
import { selectTableSetting } from '../setting/palette';
import { addTable } from '../setting/table';
import { plateDish } from '../styles';

export interface DishInput {
  id: string;
  dish: Dish;
  /** Ingredient ID → grams per serving. */
  grams: Record<string, number>;
}

const F_NUMBER = 13;

const isPaleDish = (dish: Dish) =>
  dish.style === 'cream' || (dish.style === 'stew' && parseColor(dish.liquid.color)[2] > 0.2);

export async function buildScene({
  id,
  dish,
  grams,
}: DishInput): Promise<{ scene: Scene; camera: object; exposure: number }> {
  await initializePhysics();
  trimVariantCache();
  const key = `${id}:${dish.seed ?? 0}`;
  const setting = selectTableSetting(key, isPaleDish(dish));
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
