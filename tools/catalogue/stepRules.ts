import type { Catalogue, IngredientsById, Recipe } from '../../src/domain/catalogue';
import { getLocalized, LANGUAGES } from '../../src/domain/language';
import type { Language } from '../../src/domain/language';
import { findFoodTerms, getFoodTerms } from './foodTerms';
import { attachSubject } from './problem';
import type { FieldProblem, Problem } from './problem';

const MAX_STEP_LENGTH = 300;
const AMOUNT_PATTERN =
  /[\d½¼¾]\s*(k?g|[mcd]?l|grams?|grammes?|gramm|gramos?|tbsp|tsp|tablespoons?|teaspoons?|cups?|cuillères?|cucharad\p{L}+|EL|TL)(?![\p{L}’])/iu;
const OVEN_PATTERN = /\b(oven|bake|roast)\b/i;
const OVEN_TEMPERATURE_PATTERN = /\b[12]\d\d\s°C/;
const DONENESS_PATTERN =
  /\b(\d\d\s°C|pink|no longer red|opaque|flakes? easily|cooked through|browned all over|yields? to a fork|(beef|lamb|pork) (is|are) tender)\b/;
const READY_TO_EAT_IDS = ['chorizo', 'ham', 'mussels', 'smoked-mackerel', 'smoked-salmon'];
// "pepper" names the red pepper, and also the seasoning, which recipes do not list.
const UNLISTED_TERMS = ['pepper'];

function extractNumbers(step: string): number[] {
  return (step.match(/\d+/g) ?? []).map(Number);
}

function extractTemperatures(step: string): string {
  return (step.match(/\d+(?=\s°C)/g) ?? []).sort().join(', ');
}

function checkStepText(recipe: Recipe, language: Language, index: number): FieldProblem[] {
  const step = getLocalized(recipe.steps, language)[index];
  const timerMinutes = recipe.stepTimerMinutes[index];
  const expectedTemperatures = extractTemperatures(recipe.steps.en[index]);
  const messages: string[] = [];
  if (step.length > MAX_STEP_LENGTH) {
    messages.push(`has ${step.length} characters, expected at most ${MAX_STEP_LENGTH}`);
  }
  if (AMOUNT_PATTERN.test(step)) messages.push('contains an amount, which would not scale');
  if (timerMinutes !== null && !extractNumbers(step).includes(timerMinutes)) {
    messages.push(`does not mention its timer of ${timerMinutes} minutes`);
  }
  if (extractTemperatures(step) !== expectedTemperatures) {
    messages.push(`expected the temperatures of the English step: [${expectedTemperatures}] °C`);
  }
  if (language !== 'en' && step === recipe.steps.en[index]) messages.push('is not translated');
  return messages.map(message => ({ field: `steps.${language}.${index}`, message }));
}

function checkStepTexts(recipe: Recipe): FieldProblem[] {
  const stepCount = recipe.steps.en.length;
  if (recipe.stepTimerMinutes.length !== stepCount) {
    return [{ field: 'stepTimerMinutes', message: `expected ${stepCount} values, one per step` }];
  }
  return LANGUAGES.flatMap(language => {
    const steps = getLocalized(recipe.steps, language);
    if (steps.length !== stepCount) {
      return [
        { field: `steps.${language}`, message: `expected ${stepCount} steps, as in English` },
      ];
    }
    return steps.flatMap((_step, index) => checkStepText(recipe, language, index));
  });
}

// Steps can run in parallel, so only the longest timer is a lower bound for `minutes`.
function checkTotalMinutes({ minutes, stepTimerMinutes }: Recipe): FieldProblem[] {
  const longestMinutes = Math.max(...stepTimerMinutes.map(timerMinutes => timerMinutes ?? 0));
  if (minutes >= longestMinutes) return [];
  return [
    { field: 'minutes', message: `is ${minutes}, less than a step timer of ${longestMinutes}` },
  ];
}

function checkOvenTemperature(recipe: Recipe): FieldProblem[] {
  const text = recipe.steps.en.join(' ');
  if (!OVEN_PATTERN.test(text) || OVEN_TEMPERATURE_PATTERN.test(text)) return [];
  return [{ field: 'steps.en', message: 'uses the oven without a temperature in °C' }];
}

function checkDoneness(recipe: Recipe, ingredientsById: IngredientsById): FieldProblem[] {
  if (DONENESS_PATTERN.test(recipe.steps.en.join(' '))) return [];
  return recipe.ingredients
    .filter(({ ingredientId }) => {
      const ingredient = ingredientsById.get(ingredientId);
      const isFrozenAnimalFood =
        ingredient?.aisle === 'frozen' && ingredient.animalSources.length > 0;
      const isMeatOrFish = ingredient?.aisle === 'meat_fish' || isFrozenAnimalFood;
      return isMeatOrFish && !READY_TO_EAT_IDS.includes(ingredientId);
    })
    .map(({ ingredientId }) => ({
      field: 'steps.en',
      message: `does not say how to tell that ${ingredientId} is done`,
    }));
}

function checkFoodUsage(recipe: Recipe, catalogueTerms: readonly string[]): FieldProblem[] {
  const usedTerms = findFoodTerms(recipe.steps.en.join(' '), catalogueTerms);
  const listedIds = recipe.ingredients.map(amount => amount.ingredientId);
  const allowedTerms = [...listedIds.flatMap(getFoodTerms), ...UNLISTED_TERMS];
  return [
    ...listedIds
      .filter(id => !getFoodTerms(id).some(term => usedTerms.includes(term)))
      .map(id => ({ field: 'steps.en', message: `never uses the listed ingredient ${id}` })),
    ...usedTerms
      .filter(term => !allowedTerms.includes(term))
      .map(term => ({ field: 'ingredients', message: `lacks "${term}", which a step uses` })),
  ];
}

export function checkSteps({ recipes, ingredients, ingredientsById }: Catalogue): Problem[] {
  const catalogueTerms = ingredients.flatMap(({ id }) => getFoodTerms(id));
  return recipes.flatMap(recipe =>
    attachSubject(`recipe ${recipe.id}`, [
      ...checkStepTexts(recipe),
      ...checkTotalMinutes(recipe),
      ...checkOvenTemperature(recipe),
      ...checkDoneness(recipe, ingredientsById),
      ...checkFoodUsage(recipe, catalogueTerms),
    ]),
  );
}
