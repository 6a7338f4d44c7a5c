// The contract between the pipeline and a plating style.
import type { Random } from './random';
import type { Scene } from './scene';
import type { Vector3 } from './vector';

export interface Glaze {
  color: string;
  rimColor: string;
}

export interface PlatingContext {
  /** Empty when the style starts. The pipeline adds the table and the cloth afterwards. */
  scene: Scene;
  random: Random;
  /** Grams per serving. Throws if the recipe does not list `ingredientId`. */
  getGrams: (ingredientId: string) => number;
  /** Glaze colours that the table setting assigns to this dish. */
  glaze: Glaze;
}

/** The camera looks at `target` from -Y. */
export interface Framing {
  target: Vector3;
  /** Width of the picture in centimetres at the target. */
  frameWidth: number;
  /** Degrees above the table. The pipeline varies it by a few degrees per dish. */
  elevation: number;
  /** Moves the focal plane from `target` towards the camera. */
  focusOffset?: number;
  exposure?: number;
}

/** Adds the vessel and the food, garnish included, to `context.scene`. */
export type PlatingStyle<Description> = (context: PlatingContext, dish: Description) => Framing;

/** A random offset into the noise fields, which makes each body different. */
export const sampleSeed = ({ random }: PlatingContext): number => random.sampleUniform(0, 50);
