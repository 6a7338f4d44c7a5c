import type { Catalogue, Category, Recipe } from '../../src/domain/catalogue';
import { findExcludedIngredientIds, hasExcludedIngredient } from '../../src/domain/diet';
import type { Diet } from '../../src/domain/diet';
import { FILTER_IDS, matchesFilters } from '../../src/domain/filters';
import type { FilterId } from '../../src/domain/filters';
import type { Problem } from './problem';
import { calculateProteinPercent } from './recipeRules';

interface Range {
  min: number;
  max: number;
}

type Quota = [label: string, items: readonly unknown[], expectedCount: Range];

const APPROXIMATE_COUNT_TOLERANCE = 0.1;

const requireExactly = (count: number): Range => ({ min: count, max: count });
const requireAtLeast = (count: number): Range => ({ min: count, max: Infinity });
const requireAbout = (count: number): Range => {
  const tolerance = Math.round(count * APPROXIMATE_COUNT_TOLERANCE);
  return { min: count - tolerance, max: count + tolerance };
};

function formatRange({ min, max }: Range): string {
  if (min === max) return `exactly ${min}`;
  return max === Infinity ? `at least ${min}` : `${min} to ${max}`;
}

function selectByCategory(recipes: readonly Recipe[], category: Category): Recipe[] {
  return recipes.filter(recipe => recipe.category === category);
}

function selectByFilters(recipes: readonly Recipe[], filterIds: FilterId[]): Recipe[] {
  return recipes.filter(recipe => matchesFilters(recipe, filterIds));
}

function selectByDiet({ recipes, ingredients }: Catalogue, diet: Diet): Recipe[] {
  const excludedIds = findExcludedIngredientIds(ingredients, {
    diet,
    excludedAllergens: [],
    dislikedIngredientIds: [],
  });
  return recipes.filter(recipe => !hasExcludedIngredient(recipe.ingredients, excludedIds));
}

function listSizeQuotas({ recipes, ingredients }: Catalogue): Quota[] {
  return [
    ['recipes', recipes, requireExactly(214)],
    ['ingredients', ingredients, requireAbout(150)],
    ['breakfasts', selectByCategory(recipes, 'breakfast'), requireAbout(45)],
    ['mains', selectByCategory(recipes, 'main'), requireAbout(120)],
    ['desserts', selectByCategory(recipes, 'dessert'), requireAbout(25)],
    ['snacks', selectByCategory(recipes, 'snack'), requireAbout(24)],
    ['Bulk recipes', recipes.filter(recipe => recipe.isBulk), requireExactly(20)],
    ['free recipes', recipes.filter(recipe => recipe.isFree), requireExactly(20)],
  ];
}

function listFilterQuotas({ recipes }: Catalogue): Quota[] {
  const freeRecipes = recipes.filter(recipe => recipe.isFree);
  return FILTER_IDS.filter(filterId => filterId !== 'bulk').flatMap((filterId): Quota[] => [
    [`results of filter ${filterId}`, selectByFilters(recipes, [filterId]), requireAtLeast(20)],
    [
      `free results of filter ${filterId}`,
      selectByFilters(freeRecipes, [filterId]),
      requireAtLeast(3),
    ],
  ]);
}

function listNutritionQuotas(catalogue: Catalogue): Quota[] {
  const { recipes, ingredientsById } = catalogue;
  const getPercent = (recipe: Recipe): number => calculateProteinPercent(recipe, ingredientsById);
  const vegetarianRecipes = selectByDiet(catalogue, 'vegetarian');
  const veganRecipes = selectByDiet(catalogue, 'vegan');
  return [
    [
      'recipes from 45% protein',
      recipes.filter(recipe => getPercent(recipe) >= 45),
      requireAtLeast(40),
    ],
    [
      'recipes under 28% protein',
      recipes.filter(recipe => getPercent(recipe) < 28),
      requireAbout(35),
    ],
    ['vegetarian recipes', vegetarianRecipes, requireAtLeast(70)],
    [
      'vegetarian recipes from 40% protein',
      vegetarianRecipes.filter(recipe => getPercent(recipe) >= 40),
      requireAtLeast(15),
    ],
    [
      'free vegetarian recipes',
      vegetarianRecipes.filter(recipe => recipe.isFree),
      requireAtLeast(6),
    ],
    ['vegan recipes', veganRecipes, requireAtLeast(25)],
    ['vegan mains', selectByCategory(veganRecipes, 'main'), requireAtLeast(12)],
    ['vegan breakfasts', selectByCategory(veganRecipes, 'breakfast'), requireAtLeast(5)],
    ['free vegan recipes', veganRecipes.filter(recipe => recipe.isFree), requireAtLeast(3)],
  ];
}

/** The cases that the acceptance tests look up in the real catalogue. */
function listAcceptanceQuotas({ recipes }: Catalogue): Quota[] {
  const chickenRecipes = recipes.filter(recipe =>
    recipe.ingredients.some(
      ({ ingredientId, grams }) => ingredientId === 'chicken-breast' && grams === 200,
    ),
  );
  const riceBoosterRecipes = recipes.filter(recipe =>
    recipe.boosters.some(({ ingredientId }) => ingredientId.endsWith('-rice')),
  );
  const quickProteinRecipes = selectByFilters(recipes, ['highProtein', 'quick']);
  const emptyingFilterIds = FILTER_IDS.filter(
    filterId => selectByFilters(quickProteinRecipes, [filterId]).length === 0,
  );
  return [
    [
      'recipes at 450 kcal',
      recipes.filter(recipe => recipe.kcalPerServing === 450),
      requireAtLeast(1),
    ],
    ['recipes with 200 g of chicken-breast', chickenRecipes, requireAtLeast(2)],
    ['recipes with a rice booster', riceBoosterRecipes, requireAtLeast(1)],
    ['results of filters highProtein and quick', quickProteinRecipes, requireAtLeast(1)],
    ['third filters that empty highProtein and quick', emptyingFilterIds, requireAtLeast(1)],
  ];
}

export function checkQuotas(catalogue: Catalogue): Problem[] {
  return [listSizeQuotas, listFilterQuotas, listNutritionQuotas, listAcceptanceQuotas]
    .flatMap(listQuotas => listQuotas(catalogue))
    .filter(([, items, { min, max }]) => items.length < min || items.length > max)
    .map(([label, items, expectedCount]) => ({
      subject: 'catalogue',
      field: label,
      message: `found ${items.length}, expected ${formatRange(expectedCount)}`,
    }));
}
