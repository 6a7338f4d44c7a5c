import type { Catalogue, Category, IngredientsById, Recipe } from '../../src/domain/catalogue';
import { BULK_KCAL_RANGE, FILTER_IDS, matchesFilters } from '../../src/domain/filters';
import { LANGUAGES } from '../../src/domain/language';
import {
  calculateCostEur,
  calculateMacros,
  KCAL_PER_PROTEIN_GRAM,
} from '../../src/domain/nutrition';
import { removeFloatError, roundNumber } from '../../src/domain/rounding';
import { attachSubject, checkUniqueness } from './problem';
import type { FieldProblem, Problem } from './problem';

const MIN_PROTEIN_PERCENT = 22;
const MIN_PROTEIN_GRAMS: Record<Category, number> = {
  main: 35,
  breakfast: 25,
  dessert: 15,
  snack: 15,
};
const MAX_SHARED_INGREDIENT_RATIO = 0.8;

/** The percentage of the recipe's unrounded kcal that protein supplies. */
export function calculateProteinPercent(recipe: Recipe, ingredientsById: IngredientsById): number {
  const { kcal, protein } = calculateMacros(recipe.ingredients, ingredientsById);
  return removeFloatError((100 * protein * KCAL_PER_PROTEIN_GRAM) / kcal);
}

function checkReferences(recipe: Recipe, ingredientsById: IngredientsById): FieldProblem[] {
  return (['ingredients', 'boosters'] as const).flatMap(field =>
    recipe[field]
      .filter(({ ingredientId }) => !ingredientsById.has(ingredientId))
      .map(({ ingredientId }) => ({ field, message: `unknown ingredientId ${ingredientId}` })),
  );
}

function checkProteinGrams(recipe: Recipe, ingredientsById: IngredientsById): FieldProblem[] {
  const grams = removeFloatError(calculateMacros(recipe.ingredients, ingredientsById).protein);
  const minGrams = MIN_PROTEIN_GRAMS[recipe.category];
  if (grams >= minGrams) return [];
  const message = `protein is ${roundNumber(grams, 2)} g, expected at least ${minGrams} g for a ${recipe.category}`;
  return [{ field: 'ingredients', message }];
}

function checkProteinPercent(recipe: Recipe, ingredientsById: IngredientsById): FieldProblem[] {
  const percent = calculateProteinPercent(recipe, ingredientsById);
  if (percent >= MIN_PROTEIN_PERCENT) return [];
  const message = `protein supplies ${roundNumber(percent, 2)}% of kcal, expected at least ${MIN_PROTEIN_PERCENT}%`;
  return [{ field: 'ingredients', message }];
}

function checkBulk(recipe: Recipe): FieldProblem[] {
  if (!recipe.isBulk) return [];
  const problems: FieldProblem[] = [];
  if (!matchesFilters(recipe, ['bulk'])) {
    const { min, max } = BULK_KCAL_RANGE;
    problems.push({
      field: 'isBulk',
      message: `has ${recipe.kcalPerServing} kcal, expected ${min} to ${max}`,
    });
  }
  if (recipe.isFree)
    problems.push({ field: 'isFree', message: 'must be false when isBulk is true' });
  return problems;
}

function checkCost(recipe: Recipe, ingredientsById: IngredientsById): FieldProblem[] {
  const expectedEur = roundNumber(calculateCostEur(recipe.ingredients, ingredientsById), 2);
  if (recipe.costPerServingEur === expectedEur) return [];
  const message = `is ${recipe.costPerServingEur}, expected ${expectedEur} from the ingredient prices`;
  return [{ field: 'costPerServingEur', message }];
}

function checkFilterRounding(recipe: Recipe, ingredientsById: IngredientsById): FieldProblem[] {
  const { kcal, protein } = calculateMacros(recipe.ingredients, ingredientsById);
  const exactRecipe: Recipe = {
    ...recipe,
    kcalPerServing: removeFloatError(kcal),
    proteinPerServing: removeFloatError(protein),
    costPerServingEur: removeFloatError(calculateCostEur(recipe.ingredients, ingredientsById)),
  };
  return FILTER_IDS.filter(
    filterId => matchesFilters(recipe, [filterId]) !== matchesFilters(exactRecipe, [filterId]),
  ).map(filterId => ({
    field: 'ingredients',
    message: `filter ${filterId} differs between the exact and the rounded value`,
  }));
}

/** Shared ingredients divided by the distinct ingredients of both recipes. */
function calculateSharedRatio(first: Recipe, second: Recipe): number {
  const ids = [...first.ingredients, ...second.ingredients].map(amount => amount.ingredientId);
  const combinedCount = new Set(ids).size;
  return (ids.length - combinedCount) / combinedCount;
}

function checkSimilarity(recipe: Recipe, earlierRecipes: readonly Recipe[]): FieldProblem[] {
  return earlierRecipes
    .filter(other => calculateSharedRatio(recipe, other) > MAX_SHARED_INGREDIENT_RATIO)
    .map(other => ({
      field: 'ingredients',
      message: `shares over ${MAX_SHARED_INGREDIENT_RATIO * 100}% of the combined ingredients with ${other.id}`,
    }));
}

export function checkRecipes({ recipes, ingredientsById }: Catalogue): Problem[] {
  return [
    ...checkUniqueness('recipe', recipes, 'id', ({ id }) => id),
    ...LANGUAGES.flatMap(language =>
      checkUniqueness('recipe', recipes, `titles.${language}`, ({ titles }) => titles[language]),
    ),
    ...recipes.flatMap((recipe, index) =>
      attachSubject(`recipe ${recipe.id}`, [
        ...checkReferences(recipe, ingredientsById),
        ...checkProteinGrams(recipe, ingredientsById),
        ...checkProteinPercent(recipe, ingredientsById),
        ...checkBulk(recipe),
        ...checkCost(recipe, ingredientsById),
        ...checkFilterRounding(recipe, ingredientsById),
        ...checkSimilarity(recipe, recipes.slice(0, index)),
      ]),
    ),
  ];
}
