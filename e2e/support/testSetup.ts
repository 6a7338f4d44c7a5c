import { after, before } from 'node:test';
import type { TestContext } from 'node:test';
import type { Browser, Page } from 'playwright-core';
import { launchBrowser, openPage } from './browser';

/** What e2e/runTests.ts passes to each test file's process, as JSON in E2E_SETTINGS. */
export interface TestSettings {
  previewUrl: string;
  workerCount: number;
  statePattern?: string;
  variantPattern?: string;
}

export function readTestSettings(): TestSettings {
  const json = process.env.E2E_SETTINGS;
  if (!json) throw new Error('E2E_SETTINGS is unset; run this file through npm run test:e2e');
  return JSON.parse(json) as TestSettings;
}

/** Runs one browser for the enclosing suite. Returns a function that opens a page for one test. */
export function setUpBrowser(): (context: TestContext) => Promise<Page> {
  let browser: Browser;
  before(async () => {
    browser = await launchBrowser();
  });
  after(() => browser.close());
  return async context => {
    const page = await openPage(browser);
    context.after(() => page.close());
    return page;
  };
}
