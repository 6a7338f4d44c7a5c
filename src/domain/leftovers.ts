import type { Catalogue, IngredientAmount, IngredientsById } from './catalogue';
import { addCalendarDays } from './dates';
import type { DateKey } from './dates';
import { getMealAmounts, SLOTS } from './planEntry';
import type { PlanEntry, RecipeEntry } from './planEntry';

// The catalogue names every kind of rice grain `rice` or `<kind>-rice`.
const RICE_ID_PATTERN = /(^|-)rice$/;

/** How many days after cooking a dish may still be eaten: 1 with rice or seafood, otherwise 3. */
export function getLeftoverDayLimit(
  amounts: readonly IngredientAmount[],
  ingredientsById: IngredientsById,
): 1 | 3 {
  const isPerishable = amounts.some(({ ingredientId }) => {
    const sources = ingredientsById.get(ingredientId)?.animalSources ?? [];
    return (
      RICE_ID_PATTERN.test(ingredientId) ||
      sources.includes('fish') ||
      sources.includes('shellfish')
    );
  });
  return isPerishable ? 1 : 3;
}

function isEatenNoEarlier(candidate: PlanEntry, entry: PlanEntry): boolean {
  if (candidate.date !== entry.date) return candidate.date > entry.date;
  return SLOTS.indexOf(candidate.slot) >= SLOTS.indexOf(entry.slot);
}

/** The uncooked entries that can be cooked together with `entry` and eaten later, by date. */
export function findLeftoverEntries(
  entry: RecipeEntry,
  candidates: readonly PlanEntry[],
  catalogue: Catalogue,
): RecipeEntry[] {
  return candidates
    .filter(candidate => candidate.kind === 'recipe')
    .filter(candidate => candidate.recipeId === entry.recipeId && candidate.id !== entry.id)
    .filter(candidate => !candidate.cooked && isEatenNoEarlier(candidate, entry))
    .filter(candidate => {
      const amounts = [entry, candidate].flatMap(meal => getMealAmounts(meal, catalogue));
      const dayLimit = getLeftoverDayLimit(amounts, catalogue.ingredientsById);
      return candidate.date <= addCalendarDays(entry.date, dayLimit);
    })
    .sort((first, second) => first.date.localeCompare(second.date));
}

/** The earliest earlier date in `weekEntries` on which `entry` can be cooked along with another. */
export function findCookingDate(
  entry: PlanEntry,
  weekEntries: readonly PlanEntry[],
  catalogue: Catalogue,
): DateKey | undefined {
  const uncookedEntry = { ...entry, cooked: false };
  return weekEntries
    .filter(source => source.kind === 'recipe')
    .filter(
      source =>
        source.date < entry.date &&
        findLeftoverEntries(source, [uncookedEntry], catalogue).length > 0,
    )
    .map(source => source.date)
    .sort()[0];
}
