// Checks the bundled catalogue and its photos. docs/catalogue.md lists the rules.
import path from 'node:path';
import { createCatalogue } from '../../src/domain/createCatalogue';
import { checkIngredients } from './ingredientRules';
import { checkPhotos } from './photoRules';
import { formatProblem } from './problem';
import type { Problem } from './problem';
import { checkQuotas } from './quotaRules';
import { listFileNames, readJson, readPhotos } from './readFiles';
import { checkRecipes } from './recipeRules';
import { parseIngredients, parseRecipes } from './schema';
import { checkSteps } from './stepRules';

const INGREDIENTS_PATH = 'src/data/ingredients.json';
const RECIPE_DIRECTORY = 'src/data/recipes';
const PHOTO_DIRECTORY = 'media/photos';

async function findProblems(): Promise<Problem[]> {
  const ingredientFile = parseIngredients(INGREDIENTS_PATH, readJson(INGREDIENTS_PATH));
  const recipeFiles = listFileNames(RECIPE_DIRECTORY).map(fileName =>
    parseRecipes(fileName, readJson(path.join(RECIPE_DIRECTORY, fileName))),
  );
  // The other rules rely on the format.
  const formatProblems = [ingredientFile, ...recipeFiles].flatMap(file => file.problems);
  if (formatProblems.length > 0) return formatProblems;

  const catalogue = createCatalogue(
    ingredientFile.items,
    recipeFiles.flatMap(file => file.items),
  );
  return [
    ...checkIngredients(catalogue),
    ...checkRecipes(catalogue),
    ...checkSteps(catalogue),
    ...checkQuotas(catalogue),
    ...checkPhotos(catalogue.recipes, await readPhotos(PHOTO_DIRECTORY)),
  ];
}

async function runCheck(): Promise<void> {
  const problems = await findProblems();
  if (problems.length === 0) {
    console.log('Catalogue check passed.');
    return;
  }
  console.error(problems.map(formatProblem).join('\n'));
  console.error(`Catalogue check failed. Problems: ${problems.length}.`);
  process.exitCode = 1;
}

void runCheck();
