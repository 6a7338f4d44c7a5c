import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes';
import {
  buildQuickEntries,
  buildQuickEntry,
  buildSubscriber,
  choosePlanOption,
  getDaySummary,
  getField,
  getHeading,
  launchOnTab,
  listPlanEntries,
  listTexts,
  openEntry,
  pressButton,
  pressButtonTwice,
  pressCheckbox,
  pressTab,
  readEntries,
  restartApp,
  TUESDAY,
  typeText,
} from '../support';

async function typeQuickEntry(name: string, kcal: string, protein: string): Promise<void> {
  await choosePlanOption('Quick entry');
  await typeText('Name', name);
  await typeText('Calories', kcal);
  await typeText('Protein', protein);
}

function launchWithShake(): Promise<FakeServices> {
  return launchOnTab('Plan', buildSubscriber({ entries: [buildQuickEntry()] }));
}

test('a double tap on Add counts the entry once in the day', async () => {
  await launchOnTab('Plan', buildSubscriber());
  await typeQuickEntry('Pizza', '1.200', '42,5');

  await pressButtonTwice('Add');

  expect(getDaySummary('Tuesday')).toContain('1 meal, 1,200 of 2,000 kcal, 43 g protein');
});

test('the meal picker offers a quick entry when its search finds no meal', async () => {
  await launchOnTab('Plan', buildSubscriber());
  await pressButton('Add meal');

  await typeText('Search', 'doughnut');

  expect(screen.getByText('Quick entry')).toBeOnTheScreen();
});

test('stored calories are edited without digit grouping', async () => {
  await launchOnTab('Plan', buildSubscriber({ entries: [buildQuickEntry({ kcal: 3000 })] }));

  await openEntry('Snack');

  expect(getField('Calories')).toHaveDisplayValue('3000');
});

test('each invalid field shows its error, and nothing is added', async () => {
  const services = await launchOnTab('Plan', buildSubscriber());
  await typeQuickEntry('  ', 'x', '-1');

  await pressButton('Add');

  expect(listTexts(/^Enter a/)).toHaveLength(3);
  expect(readEntries(services)).toEqual([]);
});

test('a recent entry is offered again after a restart', async () => {
  const services = await launchOnTab('Plan', buildSubscriber());
  await typeQuickEntry('Pizza', '1200', '42.5');
  await pressButton('Add');
  await restartApp(services);
  await pressTab('Plan');
  await choosePlanOption('Quick entry');

  await pressButton('Pizza');
  await pressButton('Add');

  const pizza = { name: 'Pizza', kcal: 1200, protein: 42.5 };
  expect(readEntries(services)).toMatchObject([pizza, pizza]);
});

test('the meal picker offers it, and returns to Plan', async () => {
  await launchOnTab('Plan', buildSubscriber());
  await pressButton('Add meal');
  await pressButton(/^Quick entry/);
  await typeText('Name', 'Latte');
  await typeText('Calories', '120');
  await typeText('Protein', '0');

  await pressButton('Add');

  expect(listPlanEntries()).toEqual(['Snack, Latte, 120 kcal · 0 g protein']);
});

test('an entry can be corrected', async () => {
  await launchWithShake();
  await openEntry('Snack');

  await typeText('Calories', '200');
  await pressButton('Save');

  expect(listPlanEntries()).toEqual(['Snack, Shake, 200 kcal · 30 g protein']);
});

test('a seventh entry is rejected', async () => {
  await launchOnTab('Plan', buildSubscriber({ entries: buildQuickEntries(TUESDAY, 6) }));

  await choosePlanOption('Quick entry');

  expect(screen.getByText('A day holds up to 6 meals. Remove one first.')).toBeOnTheScreen();
});

test('it adds no groceries', async () => {
  await launchWithShake();

  await pressTab('Grocery');

  expect(getHeading('Plan meals to build your list')).toBeOnTheScreen();
});

test('eating it adds no streak', async () => {
  await launchWithShake();

  await pressCheckbox('Eaten: Shake');
  await pressTab('Me');

  expect(screen.getByText('0-day streak')).toBeOnTheScreen();
});
