import type { Locator, Page } from 'playwright-core';
import type { AppState } from '../states/types';
import { AppDriver } from './AppDriver';
import { scrollToFraction, waitUntilSettled } from './inspection';
import { VIEWPORTS } from './variants';
import type { Variant } from './variants';

/** A state as it is shown in one variant, at one scroll position. */
export interface StateView {
  variant: Variant;
  /** Null at the state's ready indicator. */
  scrollFraction: number | null;
}

const RANDOM_SEED = '1';

/** Returns the state's ready indicator. */
async function navigateToState(
  page: Page,
  previewUrl: string,
  state: AppState,
  { language, textScale }: Variant,
): Promise<Locator> {
  const app = new AppDriver(page, language);
  await app.launchApp(previewUrl, {
    seed: RANDOM_SEED,
    textScale: String(textScale),
    ...state.parameters,
  });
  if (state.tab) await app.openTab(state.tab);
  for (const runStep of state.steps ?? []) await runStep(app);
  const readyIndicator = state.getReadyIndicator(app);
  return typeof readyIndicator === 'string' ? app.findText(readyIndicator) : readyIndicator;
}

/**
 * Shows `state` in each of `variants`, and yields once each view has settled. Only a change of
 * language loads the page again.
 */
export async function* visitState(
  page: Page,
  previewUrl: string,
  state: AppState,
  variants: Variant[],
): AsyncGenerator<StateView> {
  let loaded: { variant: Variant; readyIndicator: Locator } | undefined;
  for (const variant of variants) {
    await page.setViewportSize(VIEWPORTS[variant.width]);
    await page.emulateMedia({ colorScheme: variant.theme });
    if (loaded?.variant.language !== variant.language) {
      loaded = { variant, readyIndicator: await navigateToState(page, previewUrl, state, variant) };
    } else if (loaded.variant.textScale !== variant.textScale) {
      await page.evaluate(
        textScale => window.gramwisePreview.setTextScale?.(textScale),
        variant.textScale,
      );
      loaded.variant = variant;
    }
    await waitUntilSettled(page);
    if (state.scrollFractions) await scrollToFraction(page, 0);
    await loaded.readyIndicator.evaluate(element => element.scrollIntoView({ block: 'nearest' }));
    await waitUntilSettled(page);
    yield { variant, scrollFraction: null };

    for (const scrollFraction of state.scrollFractions ?? []) {
      if (await scrollToFraction(page, scrollFraction)) yield { variant, scrollFraction };
    }
  }
}
