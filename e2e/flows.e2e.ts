import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import type { TestContext } from 'node:test';
import type { Locator } from 'playwright-core';
import { AppDriver, WILDCARD } from './support/AppDriver';
import type { PreviewParameters } from './support/AppDriver';
import { collectConsoleErrors } from './support/browser';
import { waitUntilSettled } from './support/inspection';
import { readTestSettings, setUpBrowser } from './support/testSetup';

/** Locked for a free user, and matched by the "50 g+ protein" filter. */
const MEAL_ID = 'chicken-biryani-almonds';
const DAYS_FROM_TUESDAY = ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const { previewUrl } = readTestSettings();

function findCheckedBox(app: AppDriver, label: string): Locator {
  return app.findControls(label, 'checkbox').and(app.page.locator('[aria-checked="true"]'));
}

/** The accessible name of each day column: its date, meal count, kcal and protein. */
async function readWeek(app: AppDriver): Promise<string[]> {
  await app.openTab('plan');
  const columns = app.page.getByRole('tab', { name: /January/ });
  await columns.first().waitFor();
  return columns.evaluateAll(elements => elements.map(element => element.ariaLabel ?? ''));
}

async function shareGroceryList(app: AppDriver): Promise<string> {
  await app.openTab('grocery');
  await app.tapControl('Share list');
  const text = await app.page.waitForFunction(() => window.gramwisePreview.sharedTexts.pop());
  return (await text.jsonValue()) ?? '';
}

async function exportBackup(app: AppDriver): Promise<string> {
  await app.openTab('me');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapControl('Export a backup'),
  ]);
  return readFile(await download.path(), 'utf8');
}

function parseBackupData(backup: string): unknown {
  return { ...(JSON.parse(backup) as object), exportedAt: null };
}

async function finishOnboarding(app: AppDriver): Promise<void> {
  await app.tapControl('Continue');
  await app.fillField('Calories', '2200');
  await app.fillField('Protein', '170');
  await app.tapControl('Continue');
  await app.fillField('Starting weight (optional)', '82.5');
  await app.tapControl('Explore meals');
}

async function subscribeFromLockedMeal(app: AppDriver): Promise<void> {
  await app.tapControl('Search');
  await app.fillField('Search', app.getRecipeTitle(MEAL_ID));
  await app.tapControl(app.getRecipeTitle(MEAL_ID));
  await app.tapControl('Unlock with Pro');
  await app.tapControl('Start free trial');
  await app.tapControl('Continue');
}

async function planMealAndFillWeek(app: AppDriver): Promise<void> {
  await app.tapControl('Add to plan');
  await app.tapControl('Tuesday 12 January', 'checkbox');
  await app.tapControl('Add');
  await app.tapControl('Back');
  await app.openTab('plan');
  await app.tapControl('Plan options');
  await app.tapControl('Fill my week');
  await app.tapControl('Use this plan');
}

void describe('flows', () => {
  const openTestPage = setUpBrowser();

  async function launchApp(
    context: TestContext,
    parameters: PreviewParameters,
  ): Promise<{ app: AppDriver; consoleErrors: string[] }> {
    const app = new AppDriver(await openTestPage(context), 'en');
    const consoleErrors = collectConsoleErrors(app.page);
    await app.launchApp(previewUrl, { seed: '1', ...parameters });
    return { app, consoleErrors };
  }

  void it('takes a new user from onboarding to a shared grocery list, and persists the data', async context => {
    const { app, consoleErrors } = await launchApp(context, {});
    const scaledEntry = app.findControls(
      `Lunch${WILDCARD}${app.getRecipeTitle(MEAL_ID)}${WILDCARD}500 kcal ${WILDCARD}`,
    );

    await finishOnboarding(app);
    await app.tapControl('50 g+ protein', 'checkbox');
    await app.findText(`${WILDCARD} of ${WILDCARD} meals`).waitFor();
    await subscribeFromLockedMeal(app);
    await app.fillField('Calorie target', '500');
    await planMealAndFillWeek(app);
    await scaledEntry.waitFor();
    const week = await readWeek(app);
    for (const day of week.slice(1)) assert.match(day, /: [3-6] meals, .* of 2,200\skcal/);

    await app.openTab('grocery');
    await app.tapFirstControl(WILDCARD, 'checkbox');
    const groceryList = await shareGroceryList(app);
    assert.equal(groceryList.match(/^\[x\] /gm)?.length, 1);

    await waitUntilSettled(app.page);
    await app.page.reload();

    await findCheckedBox(app, '50 g+ protein').waitFor();
    assert.deepEqual(await readWeek(app), week);
    await scaledEntry.waitFor();
    assert.equal(await shareGroceryList(app), groceryList);
    await app.openTab('me');
    await app.findText('82.5 kg').waitFor();
    await app.findText('Gramwise Pro').waitFor();
    assert.deepEqual(consoleErrors, []);
  });

  void it('goes from an empty Plan to a full grocery list in three taps', async context => {
    const { app, consoleErrors } = await launchApp(context, { scenario: 'pro-empty' });
    await app.openTab('plan');
    await app.findText('Your week is wide open').waitFor();

    await app.tapControl('Fill my week');
    await app.tapControl('Use this plan');
    await app.openTab('grocery');

    const tickedCount = (await app.findText(`0 of ${WILDCARD} items ticked`).textContent()) ?? '';
    assert.ok(
      Number(tickedCount.split(' ')[2]) >= 20,
      `Expected at least 20 items: ${tickedCount}`,
    );
    const plannedDays = (await readWeek(app)).filter(day => /: [3-6] meals/.test(day));
    assert.deepEqual(
      plannedDays.map(day => day.split(' ')[0]),
      DAYS_FROM_TUESDAY,
    );
    assert.deepEqual(consoleErrors, []);
  });

  void it('restores an exported backup on another install', async context => {
    const { app, consoleErrors } = await launchApp(context, { scenario: 'pro-full-week' });
    const week = await readWeek(app);
    const backup = await exportBackup(app);

    await app.launchApp(previewUrl, { scenario: 'pro-empty' });
    await app.openTab('me');
    await app.pickFile('Import a backup', backup);
    await app.tapControl('Import');
    await app.findText('Backup imported').waitFor();

    assert.deepEqual(await readWeek(app), week);
    assert.deepEqual(parseBackupData(await exportBackup(app)), parseBackupData(backup));
    assert.deepEqual(consoleErrors, []);
  });
});
