// Pairs each recipe with its dish description.
import { readFileSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { RecipeRecord } from '../../../src/domain/catalogue';
import type { Dish } from '../dish';
import { DISHES } from '../dishes';
import { RECIPE_DIRECTORY } from './paths';

export interface Job {
  id: string;
  title: string;
  photoKey: string;
  recipePath: string;
  grams: Record<string, number>;
  /** Undefined if the recipe has no description yet. */
  dish?: Dish;
}

export function readJobs(): Job[] {
  const fileNames = readdirSync(RECIPE_DIRECTORY).filter(name => name.endsWith('.json'));
  return fileNames.flatMap(fileName => {
    const recipePath = join(RECIPE_DIRECTORY, fileName);
    const recipes = JSON.parse(readFileSync(recipePath, 'utf8')) as RecipeRecord[];
    return recipes.map(({ id, titles, photoKey, ingredients }) => ({
      id,
      title: titles.en,
      photoKey,
      recipePath,
      grams: Object.fromEntries(
        ingredients.map(({ ingredientId, grams }) => [ingredientId, grams]),
      ),
      dish: DISHES[id],
    }));
  });
}

/** A selector is a recipe ID or the name of a recipe file. No selector selects every job. */
export function selectJobs(jobs: Job[], selectors: string[]): Job[] {
  if (selectors.length === 0) return jobs;
  const selectedJobs = selectors.flatMap(selector => {
    const matches = jobs.filter(
      ({ id, recipePath }) =>
        id === selector || basename(recipePath, '.json') === basename(selector, '.json'),
    );
    if (matches.length === 0)
      throw new Error(`"${selector}" is neither a recipe ID nor a recipe file name`);
    return matches;
  });
  return [...new Set(selectedJobs)];
}
