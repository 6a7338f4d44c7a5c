import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { catalogue } from '../../data/catalogue';
import { AISLES } from '../../domain/catalogue';
import type { Aisle } from '../../domain/catalogue';
import type { DateKey } from '../../domain/dates';
import { buildGroceryRows, getMissingGrams, partitionGroceryRows } from '../../domain/grocery';
import type { GroceryRow } from '../../domain/grocery';
import type { CustomGroceryItem } from '../../domain/userData';
import { sortIngredientsByName } from '../../i18n/sortIngredientsByName';
import type { RootState } from '../types';
import {
  selectPlanAccess,
  selectSelectedWeek,
  selectSelectedWeekEntries,
  selectWeek,
} from './planSelectors';
import type { PlanAccess } from './planSelectors';
import { selectHasSubscribed, selectLanguage } from './sessionSelectors';

export interface GrocerySection {
  /** `other` holds custom items without an aisle. */
  aisle: Aisle | 'other';
  rows: GroceryRow[];
  customItemIds: string[];
}

export interface GroceryList {
  /** Only sections that hold something, in aisle order. */
  sections: GrocerySection[];
  atHomeRows: GroceryRow[];
  /** Without `atHomeRows`. */
  totalEur: number;
}

/** The list shows the ingredients of locked recipes, so an imported plan alone does not open it. */
export const selectGroceryAccess = (state: RootState): PlanAccess =>
  selectHasSubscribed(state) ? selectPlanAccess(state) : 'locked';

const selectSortedRows = createSelector(
  [selectSelectedWeekEntries, selectLanguage],
  (entries, language) => {
    const rowsById = new Map(
      buildGroceryRows(entries, catalogue).map(row => [row.ingredientId, row]),
    );
    return sortIngredientsByName(language).flatMap(({ id }) => rowsById.get(id) ?? []);
  },
);

/** Keeps its identity when an item is ticked or renamed, so that the list does not re-render. */
const selectCustomItemAisles = createSelector(
  [(state: RootState) => selectSelectedWeek(state).customItems],
  customItems => customItems.map(({ id, aisle }) => ({ id, aisle: aisle ?? 'other' })),
  {
    memoize: lruMemoize,
    memoizeOptions: {
      resultEqualityCheck: (previous: object[], next: object[]) =>
        previous.length === next.length &&
        previous.every((item, index) => shallowEqual(item, next[index])),
    },
  },
);

export const selectGroceryList = createSelector(
  [
    selectSortedRows,
    selectCustomItemAisles,
    (state: RootState) => state.settings.alwaysAtHomeIngredientIds,
  ],
  (rows, customItems, atHomeIds): GroceryList => {
    const { rowsToBuy, atHomeRows, totalEur } = partitionGroceryRows(rows, atHomeIds);
    const sections = [...AISLES, 'other' as const].map(aisle => ({
      aisle,
      rows: rowsToBuy.filter(row => row.ingredient.aisle === aisle),
      customItemIds: customItems.filter(item => item.aisle === aisle).map(item => item.id),
    }));
    return {
      sections: sections.filter(section => countSectionItems(section) > 0),
      atHomeRows,
      totalEur,
    };
  },
);

export function countSectionItems(section: GrocerySection): number {
  return section.rows.length + section.customItemIds.length;
}

export const selectTickedGrams = (
  state: RootState,
  weekStart: DateKey,
  ingredientId: string,
): number | undefined => selectWeek(state, weekStart).tickedGrams[ingredientId];

export const selectCustomItem = (
  state: RootState,
  weekStart: DateKey,
  id: string,
): CustomGroceryItem | undefined =>
  selectWeek(state, weekStart).customItems.find(item => item.id === id);

/** A row that has grown since it was ticked does not count. */
export function selectTickedCount(state: RootState, section: GrocerySection): number {
  const { tickedGrams, customItems } = selectSelectedWeek(state);
  const tickedRows = section.rows.filter(
    ({ ingredientId, grams }) =>
      ingredientId in tickedGrams && getMissingGrams(grams, tickedGrams[ingredientId]) === 0,
  );
  const tickedItems = customItems.filter(
    item => item.ticked && section.customItemIds.includes(item.id),
  );
  return tickedRows.length + tickedItems.length;
}
