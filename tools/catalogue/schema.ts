import { z } from 'zod';
import { AISLES, ALLERGENS, ANIMAL_SOURCES, CATEGORIES } from '../../src/domain/catalogue';
import type { Ingredient, RecipeRecord } from '../../src/domain/catalogue';
import { LANGUAGES } from '../../src/domain/language';
import type { Problem } from './problem';

const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case identifier');
const text = z.string().regex(/^\S(.*\S)?$/, 'expected one line of text without outer whitespace');
const gramsPer100g = z.number().min(0).max(100);
const positiveInteger = z.int().positive();
// A record with enum keys requires every key.
const language = z.enum(LANGUAGES);

function hasNoDuplicates(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

const ingredientSchema: z.ZodType<Ingredient> = z.strictObject({
  id: slug,
  names: z.record(language, text),
  aisle: z.enum(AISLES),
  kcalPer100g: z.number().min(0).max(900),
  proteinPer100g: gramsPer100g,
  carbsPer100g: gramsPer100g,
  fatPer100g: gramsPer100g,
  pricePerKgEur: z.number().positive(),
  nutritionSource: z.strictObject({ table: z.enum(['ciqual', 'usda', 'bls']), id: text }),
  allergens: z.array(z.enum(ALLERGENS)).refine(hasNoDuplicates, 'repeats an allergen'),
  animalSources: z.array(z.enum(ANIMAL_SOURCES)).refine(hasNoDuplicates, 'repeats a source'),
  isPantryStaple: z.boolean(),
  gramsPerPiece: positiveInteger.optional(),
});

const amountSchema = z.strictObject({ ingredientId: slug, grams: positiveInteger });

const recipeSchema: z.ZodType<RecipeRecord> = z.strictObject({
  id: slug,
  titles: z.record(language, text),
  photoKey: slug,
  blurhash: z.string(),
  servings: positiveInteger,
  minutes: positiveInteger,
  costPerServingEur: z.number().positive(),
  eatenCold: z.boolean(),
  category: z.enum(CATEGORIES),
  isBulk: z.boolean(),
  isFree: z.boolean(),
  steps: z.record(language, z.array(text).min(3).max(4)),
  stepTimerMinutes: z.array(positiveInteger.nullable()),
  ingredients: z
    .array(amountSchema)
    .min(1)
    .refine(
      amounts => hasNoDuplicates(amounts.map(amount => amount.ingredientId)),
      'repeats an ingredientId',
    ),
  boosters: z
    .array(amountSchema.extend({ id: slug }))
    .min(2)
    .max(3)
    .refine(boosters => hasNoDuplicates(boosters.map(booster => booster.id)), 'repeats an id')
    .refine(
      boosters => hasNoDuplicates(boosters.map(booster => booster.ingredientId)),
      'repeats an ingredientId',
    ),
});

interface ParseResult<Item> {
  items: Item[];
  problems: Problem[];
}

function getItemId(item: unknown): string | undefined {
  return z.object({ id: z.string() }).safeParse(item).data?.id;
}

function parseItems<Item>(
  kind: string,
  schema: z.ZodType<Item>,
  fileName: string,
  json: unknown,
): ParseResult<Item> {
  if (!Array.isArray(json)) {
    return {
      items: [],
      problems: [{ subject: fileName, field: '(root)', message: 'expected an array' }],
    };
  }
  const results = json.map(value => schema.safeParse(value));
  return {
    items: results.flatMap(result => (result.success ? [result.data] : [])),
    problems: results.flatMap((result, index) =>
      (result.error?.issues ?? []).map(issue => ({
        subject: `${kind} ${getItemId(json[index]) ?? `${fileName}[${index}]`}`,
        field: issue.path.join('.') || '(root)',
        message: issue.message,
      })),
    ),
  };
}

export function parseIngredients(fileName: string, json: unknown): ParseResult<Ingredient> {
  return parseItems('ingredient', ingredientSchema, fileName, json);
}

export function parseRecipes(fileName: string, json: unknown): ParseResult<RecipeRecord> {
  return parseItems('recipe', recipeSchema, fileName, json);
}
