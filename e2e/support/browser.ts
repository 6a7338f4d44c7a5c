import { existsSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { chromium } from 'playwright-core';
import type { Browser, Page } from 'playwright-core';
import { VIEWPORTS } from './variants';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 30_000;

const inspectorScript = buildSync({
  entryPoints: [path.join(__dirname, '../inspector/index.ts')],
  bundle: true,
  write: false,
}).outputFiles[0].text;

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is unset`);
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Unhinted glyphs have the fractional widths that phones use, so lines break as they do there.
    args: ['--disable-gpu', '--font-render-hinting=none'],
  });
}

/** A page with its own empty storage, and with `window.inspector` in every document. */
export async function openPage(browser: Browser, deviceScaleFactor = 1): Promise<Page> {
  const page = await browser.newPage({
    viewport: VIEWPORTS[390],
    deviceScaleFactor,
    reducedMotion: 'reduce',
    timezoneId: 'UTC',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript(inspectorScript);
  return page;
}

/** Returns a list that grows with each console error and uncaught exception of `page`. */
export function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('console', message => {
    if (message.type() === 'error')
      errors.push(`console error: ${message.text()} (${message.location().url})`);
  });
  page.on('pageerror', error => errors.push(`console error: uncaught ${error.message}`));
  return errors;
}
