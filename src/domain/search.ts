import type { Catalogue, Recipe } from './catalogue';
import { getLocalized } from './language';
import type { Language } from './language';

const LIGATURES: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss' };
const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Lower case, without accents, ligatures or punctuation. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[œæß]/g, ligature => LIGATURES[ligature] ?? ligature)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[-‐–.,;:!?'’"“”«»()&/\s]+/g, ' ');
}

/** The text that queries are matched against. "Hähnchen" gives "hahnchen haehnchen". */
export function createSearchText(text: string): string {
  const spelledOut = text
    .toLowerCase()
    .replace(/[äöü]/g, umlaut => UMLAUT_SPELLINGS[umlaut] ?? umlaut);
  return `${normalizeText(text)} ${normalizeText(spelledOut)}`;
}

export function parseSearchTerms(query: string): string[] {
  return normalizeText(query)
    .split(' ')
    .filter(term => term !== '');
}

export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every(term => searchText.includes(term));
}

/** Search texts by recipe id. */
export type SearchIndex = ReadonlyMap<string, { title: string; titleAndIngredients: string }>;

export function createSearchIndex(catalogue: Catalogue, language: Language): SearchIndex {
  const ingredientTexts = new Map(
    catalogue.ingredients.map(({ id, names }) => [
      id,
      createSearchText(getLocalized(names, language)),
    ]),
  );
  return new Map(
    catalogue.recipes.map(recipe => {
      const title = createSearchText(getLocalized(recipe.titles, language));
      const names = recipe.ingredients.map(({ ingredientId }) => ingredientTexts.get(ingredientId));
      return [recipe.id, { title, titleAndIngredients: [title, ...names].join(' ') }];
    }),
  );
}

/** Title matches come first. A locked recipe matches by its title only. */
export function searchRecipes(
  recipes: readonly Recipe[],
  terms: readonly string[],
  index: SearchIndex,
  isLocked: (recipe: Recipe) => boolean,
): Recipe[] {
  const titleMatches: Recipe[] = [];
  const ingredientMatches: Recipe[] = [];
  for (const recipe of recipes) {
    const texts = index.get(recipe.id);
    if (!texts) continue;
    if (matchesSearchTerms(texts.title, terms)) {
      titleMatches.push(recipe);
    } else if (!isLocked(recipe) && matchesSearchTerms(texts.titleAndIngredients, terms)) {
      ingredientMatches.push(recipe);
    }
  }
  return [...titleMatches, ...ingredientMatches];
}
