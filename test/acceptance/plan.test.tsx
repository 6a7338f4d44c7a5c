import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { lightColors } from '../../src/constants/colors';
import type { PlanEntry } from '../../src/domain/planEntry';
import {
  buildEntry,
  buildQuickEntries,
  buildQuickEntry,
  buildSubscriber,
  formatInteger,
  FRIDAY,
  getControl,
  getDaySummary,
  launchApp,
  launchOnTab,
  listAccessibleNames,
  matchPrefix,
  MONDAY,
  openMeal,
  pressButton,
  pressButtonTwice,
  pressCheckbox,
  pressRadio,
  pressTab,
  readEntries,
  RICE_BOWL,
  selectDay,
  SOUVLAKI,
  sumKcal,
  TUESDAY,
  typeText,
} from '../support';

const DAY_FULL_MESSAGE = 'A day holds up to 6 meals. Remove one first.';

describe('the week', () => {
  test('has seven columns from Monday, with today selected', async () => {
    await launchOnTab('Plan', buildSubscriber());

    const days = listAccessibleNames('tab', /January/).map(name => name.slice(0, 3));
    expect(days).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
    expect(getControl('tab', /^Tuesday/)).toBeSelected();
  });

  test.each(['Plan', 'Grocery'])('"Go to this week" in %s returns to it', async tab => {
    await launchOnTab(tab, buildSubscriber());
    await pressButton('Show next week');

    await pressButton('Go to this week');

    expect(screen.getByText('This week · 11–17 Jan')).toBeOnTheScreen();
  });

  test.each([
    ['Show next week', 'Next week · 18–24 Jan'],
    ['Show previous week', 'Last week · 4–10 Jan'],
  ])('"%s" in Plan also moves Grocery', async (button, expectedWeek) => {
    await launchOnTab('Plan', buildSubscriber());

    await pressButton(button);
    await pressTab('Grocery');

    expect(screen.getByText(expectedWeek)).toBeOnTheScreen();
  });
});

describe('day totals', () => {
  function listBackgroundColors(weekday: string): string[] {
    return getControl('tab', matchPrefix(weekday))
      .findAll(node => node.type === 'View')
      .map(view => StyleSheet.flatten(view.props.style)?.backgroundColor);
  }

  test('unrounded amounts are summed, then rounded once', async () => {
    const entries = Array.from({ length: 5 }, () => buildEntry(RICE_BOWL, { scale: 0.37 }));
    const expectedKcal = formatInteger(5 * 0.37 * sumKcal(RICE_BOWL.ingredients));

    await launchOnTab('Plan', buildSubscriber({ entries }));

    expect(getDaySummary('Tuesday')).toContain(`5 meals, ${expectedKcal} of 2,000 kcal`);
  });

  test.each([
    [119, 'under target', lightColors.proteinUnder],
    [120, 'on target', lightColors.proteinOnTarget],
    [165, 'on target', lightColors.proteinOnTarget],
    [166, 'over target', lightColors.proteinOver],
  ])(
    '%i g of protein against a goal of 150 is %s, in %s',
    async (protein, expectedStatus, color) => {
      await launchOnTab('Plan', buildSubscriber({ entries: [buildQuickEntry({ protein })] }));

      expect(getDaySummary('Tuesday')).toContain(`${protein} g protein, ${expectedStatus}`);
      expect(listBackgroundColors('Tuesday')).toContain(color);
    },
  );

  test('a day over its calorie goal says by how much', async () => {
    await launchOnTab('Plan', buildSubscriber({ entries: [buildQuickEntry({ kcal: 2500 })] }));

    expect(screen.getByText('0 kcal eaten · 500 kcal over')).toBeOnTheScreen();
  });

  test('the status follows the planned protein, beside the cooked share', async () => {
    const entries = [buildQuickEntry({ protein: 100 }), buildQuickEntry({ cooked: true })];

    await launchOnTab('Plan', buildSubscriber({ entries }));

    expect(screen.getByText('30 g eaten · on target')).toBeOnTheScreen();
  });

  test.each([
    [{ kcalGoal: 1999 }, '2,399'],
    [{ kcalGoal: 2000, goalAdjustment: -100 }, '2,280'],
  ])('%j gives a high day of %s kcal', async (settings, expectedKcal) => {
    await launchOnTab('Plan', buildSubscriber({ settings, highDays: [TUESDAY] }));

    expect(getDaySummary('Tuesday')).toContain(`of ${expectedKcal} kcal`);
  });
});

describe('adding', () => {
  async function openAddToPlan(entries: PlanEntry[] = []) {
    const services = await launchApp(buildSubscriber({ entries }));
    await openMeal(services, RICE_BOWL);
    await pressButton('Add to plan');
    return services;
  }

  test('several days, past ones too, get an entry each in the chosen slot', async () => {
    const services = await openAddToPlan();
    await pressCheckbox(/^Monday/);
    await pressCheckbox(/^Friday/);
    await pressRadio('Dinner');

    await pressButton('Add');

    expect(readEntries(services)).toMatchObject([
      { date: MONDAY, slot: 'dinner', recipeId: RICE_BOWL.id },
      { date: FRIDAY, slot: 'dinner', recipeId: RICE_BOWL.id },
    ]);
  });

  test('the day picker reaches next week, and drops the days that are out of view', async () => {
    const services = await openAddToPlan();
    await pressCheckbox(/^Friday/);
    await pressButton('Show next week');
    await pressCheckbox(/^Monday 18/);

    await pressButton('Add');

    expect(readEntries(services)).toMatchObject([{ date: '2027-01-18' }]);
  });

  test('a main meal goes to dinner when the chosen day has a lunch', async () => {
    await openAddToPlan([buildEntry(SOUVLAKI, { date: FRIDAY })]);

    await pressCheckbox(/^Friday/);

    expect(getControl('radio', 'Dinner')).toBeChecked();
  });

  test('Add without a day asks for one', async () => {
    await openAddToPlan();

    await pressButton('Add');

    expect(screen.getByText('Choose a day.')).toBeOnTheScreen();
  });

  test('a double tap adds one entry', async () => {
    const services = await openAddToPlan();
    await pressCheckbox(/^Tuesday/);

    await pressButtonTwice('Add');

    expect(readEntries(services)).toHaveLength(1);
  });

  test('the day picker shows a day of six as full, and rejects it', async () => {
    await openAddToPlan(buildQuickEntries(FRIDAY, 6));

    await pressCheckbox('Friday 15 January, Full');

    expect(screen.getByText(DAY_FULL_MESSAGE)).toBeOnTheScreen();
    expect(getControl('checkbox', /^Friday/)).not.toBeChecked();
  });

  test('Add meal on a day of six is rejected', async () => {
    await launchOnTab('Plan', buildSubscriber({ entries: buildQuickEntries(TUESDAY, 6) }));

    await pressButton('Add meal');

    expect(screen.getByText(DAY_FULL_MESSAGE)).toBeOnTheScreen();
  });

  test('the meal picker adds to the selected day and returns to Plan', async () => {
    await launchOnTab('Plan', buildSubscriber());
    await selectDay('Thursday');
    await pressButton('Add meal');
    await typeText('Search', SOUVLAKI.titles.en);

    await pressButton(`Add ${SOUVLAKI.titles.en}`);
    await pressButton('Add');

    expect(getDaySummary('Thursday')).toContain('1 meal');
  });
});
