// Minimal valid data for the tests of the rules.
import type { Catalogue, Ingredient, RecipeRecord } from '../../src/domain/catalogue';
import { createCatalogue } from '../../src/domain/createCatalogue';

export function createIngredient(id: string, overrides: Partial<Ingredient> = {}): Ingredient {
  return {
    id,
    names: { en: id, fr: id, es: id, de: id },
    aisle: 'produce',
    kcalPer100g: 0,
    proteinPer100g: 0,
    carbsPer100g: 0,
    fatPer100g: 0,
    pricePerKgEur: 10,
    nutritionSource: { table: 'ciqual', id: '1' },
    allergens: [],
    animalSources: [],
    isPantryStaple: false,
    ...overrides,
  };
}

export const TEST_INGREDIENTS = [
  createIngredient('chicken-breast', {
    aisle: 'meat_fish',
    kcalPer100g: 100,
    proteinPer100g: 20,
    animalSources: ['poultry'],
  }),
  createIngredient('basmati-rice', { kcalPer100g: 350 }),
  createIngredient('butter', { allergens: ['milk'], animalSources: ['dairy'] }),
  createIngredient('peanut-butter', { allergens: ['peanuts'] }),
];

/** By default 375 kcal, 40 g of protein and 2.50 EUR with `TEST_INGREDIENTS`. */
export function createRecipe(overrides: Partial<RecipeRecord> = {}): RecipeRecord {
  const id = overrides.id ?? 'chicken-rice';
  return {
    id,
    titles: { en: id, fr: id, es: id, de: id },
    photoKey: id,
    blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    servings: 1,
    minutes: 25,
    costPerServingEur: 2.5,
    eatenCold: false,
    category: 'main',
    isBulk: false,
    isFree: false,
    steps: {
      en: ['Boil the rice for 12 minutes.', 'Fry the chicken to 75 °C.', 'Serve.'],
      fr: ['Cuisez le riz 12 minutes.', 'Cuisez le poulet à 75 °C.', 'Servez.'],
      es: ['Cuece el arroz 12 minutos.', 'Haz el pollo a 75 °C.', 'Sirve.'],
      de: ['Reis 12 Minuten kochen.', 'Hähnchen auf 75 °C braten.', 'Servieren.'],
    },
    stepTimerMinutes: [12, null, null],
    ingredients: [
      { ingredientId: 'chicken-breast', grams: 200 },
      { ingredientId: 'basmati-rice', grams: 50 },
    ],
    boosters: [
      { id: 'butter', ingredientId: 'butter', grams: 10 },
      { id: 'peanut-butter', ingredientId: 'peanut-butter', grams: 20 },
    ],
    ...overrides,
  };
}

export function createTestCatalogue(...recipes: RecipeRecord[]): Catalogue {
  return createCatalogue(TEST_INGREDIENTS, recipes);
}
