import type { ParseKeys } from 'i18next';
import { TOMORROW, WILDCARD } from '../support/AppDriver';
import type { AppDriver } from '../support/AppDriver';
import type { AppState, Step } from './types';

/** Longer than any run, so that the fake store's response stays pending. */
export const PENDING_DELAY_MS = '86400000';

export function tapButton(labelKey: ParseKeys): Step {
  return app => app.tapControl(app.t(labelKey));
}

export function tapTab(labelKey: ParseKeys): Step {
  return app => app.tapControl(app.t(labelKey), 'tab');
}

export function toggleFilter(labelKey: ParseKeys): Step {
  return app => app.tapControl(app.t(labelKey), 'checkbox');
}

export function fillField(labelKey: ParseKeys, text: string): Step {
  return app => app.fillField(app.t(labelKey), text);
}

/** Selects tomorrow's column in Plan. */
export function showTomorrow(app: AppDriver): Promise<void> {
  const date = app.formatter.formatLongDate(TOMORROW);
  return app.tapControl(`${date}${WILDCARD}`, 'tab');
}

/** Opens the menu of the first plan entry or grocery row called `name`. */
export function openOptions(app: AppDriver, name: string): Promise<void> {
  return app.tapFirstControl(app.t('common.optionsFor', { name }));
}

export function tickFirstIngredient(app: AppDriver): Promise<void> {
  return app.tapFirstControl(WILDCARD, 'checkbox');
}

export function expectText(
  key: ParseKeys,
  values: Record<string, string | number> = {},
): AppState['getReadyIndicator'] {
  return app => app.t(key, values);
}

export function createMealLink(recipeId: string): string {
  return `gramwise://meal/${recipeId}`;
}
