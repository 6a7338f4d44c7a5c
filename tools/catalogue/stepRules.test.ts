import type { RecipeRecord } from '../../src/domain/catalogue';
import { getLocalized } from '../../src/domain/language';
import type { Language } from '../../src/domain/language';
import { formatProblem } from './problem';
import { checkSteps } from './stepRules';
import { createRecipe, createTestCatalogue } from './testCatalogue';

function listMessages(recipe: RecipeRecord): string[] {
  return checkSteps(createTestCatalogue(recipe)).map(formatProblem);
}

function createRecipeWithStep(language: Language, index: number, step: string): RecipeRecord {
  const { steps } = createRecipe();
  const changedSteps = [...getLocalized(steps, language)];
  changedSteps[index] = step;
  return createRecipe({ steps: { ...steps, [language]: changedSteps } });
}

it('accepts valid steps', () => {
  expect(listMessages(createRecipe())).toEqual([]);
});

it.each<[string, Language, number, string, string]>([
  ['an amount', 'de', 2, 'Mit 100 ml Wasser servieren.', 'steps.de.2: contains an amount'],
  [
    'a timer that the text lacks',
    'fr',
    0,
    'Cuisez 10 minutes.',
    'steps.fr.0: does not mention its timer of 12',
  ],
  ['a different temperature', 'es', 1, 'Hazlo a 65 °C.', 'steps.es.1: expected the temperatures'],
  ['an untranslated step', 'de', 2, 'Serve.', 'steps.de.2: is not translated'],
  ['a long step', 'en', 2, 'Stir. '.repeat(51), 'steps.en.2: has 306 characters'],
  ['an additional step', 'fr', 3, 'Dégustez.', 'steps.fr: expected 3 steps'],
  [
    'an oven without a temperature',
    'en',
    2,
    'Bake until golden.',
    'steps.en: uses the oven without',
  ],
  [
    'an unused ingredient',
    'en',
    0,
    'Wait 12 minutes.',
    'never uses the listed ingredient basmati-rice',
  ],
  ['an unlisted food', 'en', 2, 'Serve with butter.', 'ingredients: lacks "butter"'],
])('rejects %s', (_description, language, index, step, expectedMessage) => {
  expect(listMessages(createRecipeWithStep(language, index, step))).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});

it('does not read "peanut butter" as butter', () => {
  expect(listMessages(createRecipeWithStep('en', 2, 'Add peanut butter.'))).toEqual([
    'recipe chicken-rice: ingredients: lacks "peanut butter", which a step uses',
  ]);
});

it('requires a doneness cue for raw meat', () => {
  expect(listMessages(createRecipeWithStep('en', 1, 'Fry the chicken.'))).toContain(
    'recipe chicken-rice: steps.en: does not say how to tell that chicken-breast is done',
  );
});

it('requires one timer value per step', () => {
  expect(listMessages(createRecipe({ stepTimerMinutes: [12] }))).toEqual([
    expect.stringContaining('stepTimerMinutes: expected 3 values'),
  ]);
});

it('rejects a total time shorter than a timer', () => {
  expect(listMessages(createRecipe({ minutes: 10 }))).toEqual([
    expect.stringContaining('minutes: is 10'),
  ]);
});
