import type { Locator } from 'playwright-core';
import type { AppDriver, PreviewParameters, Tab } from '../support/AppDriver';

/** One screen, sheet, dialog, toast or state of the app, and how to reach it in any language. */
export interface AppState {
  name: string;
  parameters: PreviewParameters;
  /** Opened before `steps`. */
  tab?: Tab;
  steps?: Step[];
  /** Proves that the state was reached, and is scrolled into view. A string is a shown text. */
  getReadyIndicator: (app: AppDriver) => string | Locator;
  /** Further scroll positions to show, from 0 (top) to 1 (end), where the content is long enough. */
  scrollFractions?: number[];
  /** Matches the console errors that the state causes intentionally. */
  expectedConsoleError?: RegExp;
}

export type Step = (app: AppDriver) => Promise<unknown>;
