import type { Localized } from './language';

/** In the order in which the grocery list shows them. */
export const AISLES = [
  'produce',
  'meat_fish',
  'dairy',
  'bakery',
  'dry_goods',
  'frozen',
  'condiments',
] as const;
export type Aisle = (typeof AISLES)[number];

/** The 14 allergens of Annex II to EU Regulation 1169/2011. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const ANIMAL_SOURCES = [
  'dairy',
  'rennet',
  'egg',
  'honey',
  'fish',
  'shellfish',
  'poultry',
  'beef',
  'lamb',
  'pork',
] as const;
export type AnimalSource = (typeof ANIMAL_SOURCES)[number];

export const CATEGORIES = ['breakfast', 'main', 'dessert', 'snack'] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Ingredient {
  id: string;
  names: Localized<string>;
  aisle: Aisle;
  kcalPer100g: number;
  proteinPer100g: number;
  /** Excludes fibre, as on EU labels. */
  carbsPer100g: number;
  fatPer100g: number;
  pricePerKgEur: number;
  nutritionSource: { table: 'ciqual' | 'usda' | 'bls'; id: string };
  allergens: Allergen[];
  animalSources: AnimalSource[];
  isPantryStaple: boolean;
  /** Set only for ingredients that are bought by the piece. */
  gramsPerPiece?: number;
}

export interface IngredientAmount {
  ingredientId: string;
  grams: number;
}

export interface Booster extends IngredientAmount {
  id: string;
}

/** A recipe as stored in `src/data/recipes/*.json`. All grams are per serving. */
export interface RecipeRecord {
  id: string;
  titles: Localized<string>;
  photoKey: string;
  blurhash: string;
  servings: number;
  minutes: number;
  costPerServingEur: number;
  eatenCold: boolean;
  category: Category;
  isBulk: boolean;
  isFree: boolean;
  steps: Localized<string[]>;
  stepTimerMinutes: (number | null)[];
  ingredients: IngredientAmount[];
  boosters: Booster[];
}

export interface Recipe extends RecipeRecord {
  /** The whole number on the card. Filters and the calorie target use it. */
  kcalPerServing: number;
  /** The whole number of grams on the card. */
  proteinPerServing: number;
}

export type IngredientsById = ReadonlyMap<string, Ingredient>;

export interface Catalogue {
  recipes: readonly Recipe[];
  recipesById: ReadonlyMap<string, Recipe>;
  ingredients: readonly Ingredient[];
  ingredientsById: IngredientsById;
}
