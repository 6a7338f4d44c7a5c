import type { IngredientAmount, IngredientsById } from './catalogue';

export const KCAL_PER_PROTEIN_GRAM = 4;
const KCAL_PER_CARB_GRAM = 4;
const KCAL_PER_FAT_GRAM = 9;

export interface Macros {
  kcal: number;
  protein: number;
  carbs: number;
  fat: number;
}

/** Unrounded. An ingredient id that the catalogue lacks counts as nothing. */
export function calculateMacros(
  amounts: readonly IngredientAmount[],
  ingredientsById: IngredientsById,
): Macros {
  const macros: Macros = { kcal: 0, protein: 0, carbs: 0, fat: 0 };
  for (const { ingredientId, grams } of amounts) {
    const ingredient = ingredientsById.get(ingredientId);
    if (!ingredient) continue;
    macros.kcal += (grams * ingredient.kcalPer100g) / 100;
    macros.protein += (grams * ingredient.proteinPer100g) / 100;
    macros.carbs += (grams * ingredient.carbsPer100g) / 100;
    macros.fat += (grams * ingredient.fatPer100g) / 100;
  }
  return macros;
}

/** Unrounded. */
export function calculateCostEur(
  amounts: readonly IngredientAmount[],
  ingredientsById: IngredientsById,
): number {
  let costEur = 0;
  for (const { ingredientId, grams } of amounts) {
    costEur += (grams / 1000) * (ingredientsById.get(ingredientId)?.pricePerKgEur ?? 0);
  }
  return costEur;
}

/** Each macronutrient's share of the energy that the three supply together, from 0 to 1. */
export function calculateEnergyShares({ protein, carbs, fat }: Macros): Omit<Macros, 'kcal'> {
  const totalKcal =
    protein * KCAL_PER_PROTEIN_GRAM + carbs * KCAL_PER_CARB_GRAM + fat * KCAL_PER_FAT_GRAM;
  return {
    protein: (protein * KCAL_PER_PROTEIN_GRAM) / totalKcal,
    carbs: (carbs * KCAL_PER_CARB_GRAM) / totalKcal,
    fat: (fat * KCAL_PER_FAT_GRAM) / totalKcal,
  };
}
