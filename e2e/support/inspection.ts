import axe from 'axe-core';
import type { Page } from 'playwright-core';

export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(() => window.inspector.waitUntilSettled());
}

/** Resolves to false when the position stays the same. */
export async function scrollToFraction(page: Page, fraction: number): Promise<boolean> {
  const hasMoved = await page.evaluate(value => window.inspector.scrollToFraction(value), fraction);
  if (hasMoved) await waitUntilSettled(page);
  return hasMoved;
}

/** Clipped, overlapping and split text, missing translations and small touch targets. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => window.inspector.findLayoutFaults());
}

/** Views that a phone's Yoga lays out differently from the browser's CSS. */
export function findYogaFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => window.inspector.findYogaFaults());
}

/** The serious and critical findings of axe-core. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(() => window.inspector.findAccessibilityFaults());
}
