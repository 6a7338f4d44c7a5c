import type { Recipe } from './catalogue';
import { pickRandomItem } from './random';
import type { RandomSource } from './random';

export function isRecipeLocked(recipe: Recipe, isPro: boolean): boolean {
  return !isPro && !recipe.isFree;
}

/** Keeps the order within the unlocked and within the locked recipes. */
export function sortUnlockedFirst(recipes: readonly Recipe[], isPro: boolean): Recipe[] {
  return [
    ...recipes.filter(recipe => !isRecipeLocked(recipe, isPro)),
    ...recipes.filter(recipe => isRecipeLocked(recipe, isPro)),
  ];
}

/** Picks an unlocked recipe when there is one, and avoids `previousId` when there is another. */
export function pickRandomRecipe(
  recipes: readonly Recipe[],
  { isPro, previousId }: { isPro: boolean; previousId: string | null },
  random: RandomSource,
): Recipe | undefined {
  const unlocked = recipes.filter(recipe => !isRecipeLocked(recipe, isPro));
  const candidates = unlocked.length > 0 ? unlocked : recipes;
  const others = candidates.filter(recipe => recipe.id !== previousId);
  return pickRandomItem(others.length > 0 ? others : candidates, random);
}
