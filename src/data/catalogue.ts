import type { Catalogue, Ingredient, RecipeRecord } from '../domain/catalogue';
import { createCatalogue } from '../domain/createCatalogue';
import ingredients from './ingredients.json';
import bulk from './recipes/bulk.json';
import desserts from './recipes/desserts.json';
import meat from './recipes/meat.json';
import poultry from './recipes/poultry.json';
import savouryBreakfasts from './recipes/savoury-breakfasts.json';
import seafood from './recipes/seafood.json';
import snacks from './recipes/snacks.json';
import sweetBreakfasts from './recipes/sweet-breakfasts.json';
import veganMains from './recipes/vegan-mains.json';
import vegetarianMains from './recipes/vegetarian-mains.json';

// JSON imports widen enums to `string`. `npm run catalogue:check` validates what these casts claim.
const RECIPE_THEMES = [
  poultry,
  sweetBreakfasts,
  seafood,
  meat,
  veganMains,
  savouryBreakfasts,
  vegetarianMains,
  desserts,
  bulk,
  snacks,
] as RecipeRecord[][];

/** Spreads each theme evenly over the result, so that neighbouring cards differ. */
function interleaveThemes(themes: RecipeRecord[][]): RecipeRecord[] {
  return themes
    .flatMap(theme => theme.map((record, index) => ({ record, position: index / theme.length })))
    .sort((first, second) => first.position - second.position)
    .map(({ record }) => record);
}

export const catalogue: Catalogue = createCatalogue(
  ingredients as Ingredient[],
  interleaveThemes(RECIPE_THEMES),
);
