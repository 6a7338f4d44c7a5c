import { APP_STATES } from '../states';
import type { AppState } from '../states/types';
import { ALL_VARIANTS, getVariantName } from './variants';
import type { Variant } from './variants';

function filterByName<Item>(
  items: Item[],
  getName: (item: Item) => string,
  pattern: string,
): Item[] {
  const matches = items.filter(item => new RegExp(pattern).test(getName(item)));
  if (matches.length > 0) return matches;
  throw new Error(`Pattern "${pattern}" matches none of: ${items.map(getName).join(', ')}`);
}

export function selectStates(pattern = ''): AppState[] {
  return filterByName(APP_STATES, state => state.name, pattern);
}

export function selectVariants(pattern = ''): Variant[] {
  return filterByName(ALL_VARIANTS, getVariantName, pattern);
}
