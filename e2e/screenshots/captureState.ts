import path from 'node:path';
import type { Browser } from 'playwright-core';
import type { AppState } from '../states/types';
import { openPage } from '../support/browser';
import { getVariantName } from '../support/variants';
import type { Variant } from '../support/variants';
import { visitState } from '../support/visitState';

export interface CaptureOptions {
  previewUrl: string;
  variants: Variant[];
  outputDirectory: string;
  pixelRatio: number;
}

export interface Screenshot {
  /** The state's name, with the scroll position in percent when it is scrolled. */
  viewName: string;
  variant: Variant;
  filePath: string;
}

const JPEG_QUALITY = 90;

/** Writes `<outputDirectory>/<variant name>/<view name>.jpg` for each view of `state`. */
export async function captureState(
  browser: Browser,
  state: AppState,
  { previewUrl, variants, outputDirectory, pixelRatio }: CaptureOptions,
): Promise<Screenshot[]> {
  const page = await openPage(browser, pixelRatio);
  const screenshots: Screenshot[] = [];
  try {
    for await (const { variant, scrollFraction } of visitState(page, previewUrl, state, variants)) {
      const viewName =
        scrollFraction === null
          ? state.name
          : `${state.name}-scroll${Math.round(scrollFraction * 100)}`;
      const filePath = path.join(outputDirectory, getVariantName(variant), `${viewName}.jpg`);
      await page.screenshot({ path: filePath, quality: JPEG_QUALITY });
      screenshots.push({ viewName, variant, filePath });
    }
    return screenshots;
  } finally {
    await page.close();
  }
}
