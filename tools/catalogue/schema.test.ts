import { parseIngredients, parseRecipes } from './schema';
import { createIngredient, createRecipe, TEST_INGREDIENTS } from './testCatalogue';

const recipe = createRecipe();

describe('parseRecipes', () => {
  it('accepts a valid recipe', () => {
    expect(parseRecipes('meat.json', [recipe])).toEqual({ items: [recipe], problems: [] });
  });

  it.each([
    ['a missing language', { titles: { en: 'a', fr: 'a', es: 'a' } }, 'titles.de'],
    ['two steps', { steps: { ...recipe.steps, fr: ['a', 'b'] } }, 'steps.fr'],
    ['a blank step', { steps: { ...recipe.steps, fr: ['a', 'b', ' '] } }, 'steps.fr.2'],
    [
      'fractional grams',
      { ingredients: [{ ingredientId: 'egg', grams: 1.5 }] },
      'ingredients.0.grams',
    ],
    [
      'a repeated ingredient',
      { ingredients: [...recipe.ingredients, ...recipe.ingredients] },
      'ingredients',
    ],
    ['a single booster', { boosters: recipe.boosters.slice(1) }, 'boosters'],
    ['an unknown field', { rating: 5 }, '(root)'],
  ])('names the recipe and the field for %s', (_description, overrides, field) => {
    expect(parseRecipes('meat.json', [{ ...recipe, ...overrides }]).problems).toMatchObject([
      { subject: 'recipe chicken-rice', field },
    ]);
  });

  it('names the file and the index of an item without an id', () => {
    expect(parseRecipes('meat.json', [recipe, null]).problems).toMatchObject([
      { subject: 'recipe meat.json[1]' },
    ]);
  });

  it('rejects a file that is not an array', () => {
    expect(parseRecipes('meat.json', recipe).problems).toMatchObject([{ subject: 'meat.json' }]);
  });
});

describe('parseIngredients', () => {
  it('accepts valid ingredients', () => {
    expect(parseIngredients('ingredients.json', TEST_INGREDIENTS).problems).toEqual([]);
  });

  it('rejects an allergen outside the EU list', () => {
    const ingredient = { ...createIngredient('kiwi'), allergens: ['kiwi'] };
    expect(parseIngredients('ingredients.json', [ingredient]).problems).toMatchObject([
      { subject: 'ingredient kiwi', field: 'allergens.0' },
    ]);
  });
});
