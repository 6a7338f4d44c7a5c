import { screen } from '@testing-library/react-native';
import { getI18n } from '../../src/i18n/getI18n';
import {
  addToPlan,
  buildEntry,
  buildFreeUser,
  buildSubscriber,
  buildWeights,
  CAESAR_SALAD,
  chooseEntryOption,
  formatInteger,
  FRIDAY,
  getCardProtein,
  getControl,
  getDaySummary,
  getHeading,
  getIngredient,
  getTextAfter,
  launchApp,
  listMealCards,
  listMealTitles,
  listAccessibleNames,
  listTexts,
  matchPrefix,
  MONDAY,
  mountAllRows,
  openMeal,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  pressTab,
  readEntries,
  RECIPES,
  restartApp,
  resumeApp,
  RICE_BOWL,
  selectDay,
  shiftDate,
  SOUVLAKI,
  sumKcal,
  SUNDAY,
  THURSDAY,
  typeKcalTarget,
  WEDNESDAY,
} from '../support';

// The product's twelve core acceptance checks.

test('1. a fresh install shows 20 unlocked meals first, and a lock on every other', async () => {
  await launchApp(buildFreeUser({ settings: { onboarded: false } }));
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Explore meals');

  await mountAllRows();

  const lockStates = listMealCards().map(card => card.endsWith(', Locked'));
  expect(lockStates).toEqual([...Array(20).fill(false), ...Array(194).fill(true)]);
});

describe('2. with the filters "50 g+ protein" and "20 minutes"', () => {
  beforeEach(async () => {
    await launchApp(buildFreeUser());
    await pressCheckbox('50 g+ protein');
    await pressCheckbox('20 minutes');
  });

  test('the cards are the meals that meet both', async () => {
    const matches = RECIPES.filter(recipe => getCardProtein(recipe) >= 50 && recipe.minutes <= 20);

    await mountAllRows();

    expect(listMealTitles().sort()).toEqual(matches.map(recipe => recipe.titles.en).sort());
  });

  test('a third filter without matches shows the empty state', async () => {
    await pressCheckbox('Desserts under 300 kcal');

    expect(getHeading('No meals match these filters')).toBeOnTheScreen();
    expect(listMealCards()).toEqual([]);
  });
});

test('3. a target of 675 kcal scales a meal of 450 kcal by 1.5', async () => {
  const services = await launchApp(buildSubscriber());
  await openMeal(services, CAESAR_SALAD);

  await typeKcalTarget('675');

  expect(screen.getByText('1.5 portions')).toBeOnTheScreen();
  expect(screen.getByText(/^(67\d|680) kcal$/)).toBeOnTheScreen();
  for (const { ingredientId, grams } of CAESAR_SALAD.ingredients) {
    const name = getIngredient(ingredientId).names.en;
    expect(getTextAfter(name)).toMatch(matchPrefix(`${Math.round(grams * 1.5)} g`));
  }
});

test('4. a rice booster counts in the day and in the grocery list', async () => {
  const rice = { ingredientId: 'basmati-rice', grams: 50 };
  const expectedKcal = formatInteger(sumKcal([...RICE_BOWL.ingredients, rice]));
  const services = await launchApp(buildSubscriber());
  await openMeal(services, RICE_BOWL);

  await pressCheckbox(/^Basmati rice/);
  await addToPlan('Tuesday');
  await pressButton('Back');

  await pressTab('Plan');
  expect(getDaySummary('Tuesday')).toContain(`1 meal, ${expectedKcal} of 2,000 kcal`);
  await pressTab('Grocery');
  expect(getControl('checkbox', 'Basmati rice, 110 g')).toBeOnTheScreen();
});

test('5. a high day raises a goal of 2000 kcal to 2400 and keeps the protein goal', async () => {
  await launchApp(buildSubscriber());
  await pressTab('Plan');
  await selectDay('Wednesday');

  await pressSwitch('High day +20%');

  expect(getDaySummary('Wednesday')).toContain('of 2,400 kcal');
  expect(getDaySummary('Thursday')).toContain('of 2,000 kcal');
  expect(screen.getByText('of 150 g protein')).toBeOnTheScreen();
});

test('6. two meals with 200 g of chicken give one row of 400 g under Meat and fish', async () => {
  const entries = [buildEntry(RICE_BOWL), buildEntry(SOUVLAKI, { date: FRIDAY })];
  await launchApp(buildSubscriber({ entries }));

  await pressTab('Grocery');
  await mountAllRows();

  expect(listAccessibleNames('checkbox', /Chicken/)).toEqual(['Chicken breast, 400 g']);
  expect(listTexts(/^(Meat and fish|Chicken breast|Dairy and eggs)$/)).toEqual([
    'Meat and fish',
    'Chicken breast',
    'Dairy and eggs',
  ]);
});

test('7. Repeat last week copies five entries to the same weekdays', async () => {
  const dates = [MONDAY, WEDNESDAY, WEDNESDAY, FRIDAY, SUNDAY];
  const entries = dates.map(date => buildEntry(SOUVLAKI, { date: shiftDate(date, -7) }));
  await launchApp(buildSubscriber({ entries }));
  await pressTab('Plan');

  await pressButton('Repeat last week');

  const mealCounts = listAccessibleNames('tab', /January/).map(name => /(\d) meal/.exec(name)?.[1]);
  expect(mealCounts).toEqual(['1', '0', '2', '0', '1', '0', '1']);
});

test('8. cooking on two days gives a streak of 2, which ends after a day without', async () => {
  const cookLogs = [{ date: MONDAY, recipeId: SOUVLAKI.id }];
  const services = await launchApp(buildFreeUser({ cookLogs }));
  await openMeal(services, RICE_BOWL);
  await pressButton('Mark cooked');
  await pressButton('Back');

  await pressTab('Me');
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  await resumeApp(services, `${WEDNESDAY}T08:00`);
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  await resumeApp(services, `${THURSDAY}T08:00`);
  expect(screen.getByText('0-day streak')).toBeOnTheScreen();
});

test('9. a loss of 0.1 kg in 14 days suggests 100 kcal less, and Apply lowers the goal', async () => {
  const weights = buildWeights({ 13: 80, 10: 80, 7: 80, 3: 79.9, 0: 79.9 });
  await launchApp(buildSubscriber({ weights }));
  await pressTab('Me');
  expect(getHeading('Lower your goal by 100 kcal?')).toBeOnTheScreen();

  await pressButton('Apply');

  await pressTab('Plan');
  expect(getDaySummary('Tuesday')).toContain('of 1,900 kcal');
});

test('10. Add to plan opens the Paywall for a free user, and adds nothing', async () => {
  const services = await launchApp(buildFreeUser());
  await openMeal(services, RICE_BOWL);

  await pressButton('Add to plan');

  expect(getHeading('Your week, to the gram')).toBeOnTheScreen();
  expect(readEntries(services)).toEqual([]);
});

test('11. a subscriber can edit the plan after a restart in airplane mode', async () => {
  const services = await launchApp(buildSubscriber({ entries: [buildEntry(RICE_BOWL)] }));
  services.billing.state.mode = 'unreachable';
  services.mediaStore.mode = 'fail';
  await restartApp(services);

  await pressTab('Plan');
  await chooseEntryOption(RICE_BOWL, 'Remove');

  expect(getDaySummary('Tuesday')).toContain('0 meals');
});

describe('12. after a switch to German', () => {
  async function switchToGerman(): Promise<void> {
    await pressTab('Me');
    await pressButton('Language, English');
    await pressRadio('Deutsch');
    await pressButton('Schließen');
  }

  test('titles, steps and the interface are in German', async () => {
    const services = await launchApp(buildFreeUser());

    await switchToGerman();
    await openMeal(services, RICE_BOWL);

    expect(getHeading(RICE_BOWL.titles.de)).toBeOnTheScreen();
    expect(getHeading('Zutaten')).toBeOnTheScreen();
    for (const step of RICE_BOWL.steps.de) expect(screen.getByText(step)).toBeOnTheScreen();
  });

  test('a text that German lacks is in English', async () => {
    const { tabs } = getI18n('de').getResourceBundle('de', 'translation');
    const missingText = jest.replaceProperty(tabs, 'grocery', undefined);
    await launchApp(buildFreeUser());

    await switchToGerman();

    const tabNames = listAccessibleNames('tab');
    missingText.restore();
    expect(tabNames).toEqual(['Entdecken', 'Favoriten', 'Plan', 'Grocery', 'Profil']);
  });
});
