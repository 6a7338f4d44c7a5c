import { screen } from '@testing-library/react-native';
import type { PlanEntry } from '../../src/domain/planEntry';
import {
  buildEntry,
  buildQuickEntries,
  buildQuickEntry,
  buildSubscriber,
  chooseEntryOption,
  choosePlanOption,
  formatInteger,
  FRIDAY,
  getControl,
  getDaySummary,
  launchApp,
  launchOnTab,
  listPlanEntries,
  listSpokenNames,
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
  shiftDate,
  SOUVLAKI,
  sumKcal,
  TUESDAY,
  typeText,
} from '../support';

const DAY_FULL = 'A day holds up to 6 meals. Remove one first.';
const LAST_TUESDAY = shiftDate(TUESDAY, -7);

describe('the week', () => {
  test('has seven columns from Monday, with today selected', async () => {
    await launchOnTab('Plan', buildSubscriber());

    const days = listSpokenNames('tab', /January/).map(name => name.slice(0, 3));
    expect(days).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
    expect(getControl('tab', /^Tuesday/)).toBeSelected();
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
  test('unrounded amounts are summed, then rounded once', async () => {
    const entries = Array.from({ length: 5 }, () => buildEntry(RICE_BOWL, { scale: 0.37 }));
    const expectedKcal = formatInteger(5 * 0.37 * sumKcal(RICE_BOWL.ingredients));

    await launchOnTab('Plan', buildSubscriber({ entries }));

    expect(getDaySummary('Tuesday')).toContain(`5 meals, ${expectedKcal} of 2,000 kcal`);
  });

  test.each([
    [119, 'under target'],
    [120, 'on target'],
    [165, 'on target'],
    [166, 'over target'],
  ])('%i g of protein against a goal of 150 is %s', async (protein, expectedStatus) => {
    await launchOnTab('Plan', buildSubscriber({ entries: [buildQuickEntry({ protein })] }));

    expect(getDaySummary('Tuesday')).toContain(`${protein} g protein, ${expectedStatus}`);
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

  test('the day picker reaches next week', async () => {
    const services = await openAddToPlan();
    await pressButton('Show next week');
    await pressCheckbox(/^Monday 18/);

    await pressButton('Add');

    expect(readEntries(services)).toMatchObject([{ date: '2027-01-18' }]);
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

  test('the day picker shows a day of six as full, and refuses it', async () => {
    await openAddToPlan(buildQuickEntries(FRIDAY, 6));

    await pressCheckbox('Friday 15 January, Full');

    expect(screen.getByText(DAY_FULL)).toBeOnTheScreen();
    expect(getControl('checkbox', /^Friday/)).not.toBeChecked();
  });

  test('Add meal on a day of six is refused', async () => {
    await launchOnTab('Plan', buildSubscriber({ entries: buildQuickEntries(TUESDAY, 6) }));

    await pressButton('Add meal');

    expect(screen.getByText(DAY_FULL)).toBeOnTheScreen();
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

describe('the menu of an entry', () => {
  const entry = buildEntry(RICE_BOWL, { scale: 1.5, boosterIds: ['avocado'] });

  async function chooseOption(option: string) {
    const services = await launchOnTab('Plan', buildSubscriber({ entries: [entry] }));
    await chooseEntryOption(RICE_BOWL, option);
    return services;
  }

  test('Remove can be undone', async () => {
    const services = await chooseOption('Remove');
    expect(listPlanEntries()).toEqual([]);

    await pressButton('Undo');

    expect(readEntries(services)).toEqual([entry]);
  });

  test('Move sends it to another week and slot', async () => {
    const services = await chooseOption('Move');
    await pressButton('Show next week');
    await pressRadio(/^Monday 18/);
    await pressRadio('Dinner');

    await pressButton('Move');

    expect(readEntries(services)).toEqual([{ ...entry, date: '2027-01-18', slot: 'dinner' }]);
  });

  test('Copy adds the same serving to another day', async () => {
    const services = await chooseOption('Copy');
    await pressCheckbox(/^Friday/);

    await pressButton('Copy');

    const copy = { ...entry, date: FRIDAY, id: expect.not.stringMatching(entry.id) };
    expect(readEntries(services)).toEqual([entry, copy]);
  });

  test('Move changes the slot on a day of six', async () => {
    const entries = [entry, ...buildQuickEntries(TUESDAY, 5)];
    await launchOnTab('Plan', buildSubscriber({ entries }));
    await chooseEntryOption(RICE_BOWL, 'Move');
    await pressRadio('Dinner');

    await pressButton('Move');

    expect(listPlanEntries()[0]).toMatch(matchPrefix(`Dinner, ${RICE_BOWL.titles.en}`));
  });
});

describe('Repeat last week', () => {
  const lastWeekEntry = buildEntry(RICE_BOWL, { date: LAST_TUESDAY, scale: 2 });
  const thisWeekEntry = buildEntry(SOUVLAKI);

  async function repeatLastWeek(...entries: PlanEntry[]) {
    const services = await launchOnTab('Plan', buildSubscriber({ entries }));
    await choosePlanOption('Repeat last week');
    return services;
  }

  test('a copy has a new id and is not cooked', async () => {
    const cookedEntry = { ...lastWeekEntry, cooked: true, cookLogDate: LAST_TUESDAY };

    const services = await repeatLastWeek(cookedEntry);

    const id = expect.not.stringMatching(lastWeekEntry.id);
    expect(readEntries(services)).toEqual([cookedEntry, { ...lastWeekEntry, date: TUESDAY, id }]);
  });

  test('an empty last week is reported', async () => {
    await repeatLastWeek();

    expect(screen.getByText('Last week has no meals to repeat.')).toBeOnTheScreen();
  });

  test.each([
    ['Add', [SOUVLAKI.id, RICE_BOWL.id]],
    ['Replace', [RICE_BOWL.id]],
    ['Cancel', [SOUVLAKI.id]],
  ])('with entries in the week, a double tap on %s leaves %j', async (choice, expectedIds) => {
    const services = await repeatLastWeek(lastWeekEntry, thisWeekEntry);

    await pressButtonTwice(choice);

    const weekEntries = readEntries(services).slice(1);
    expect(weekEntries).toMatchObject(expectedIds.map(recipeId => ({ recipeId })));
  });

  test('Add stops at six a day and says how many it skipped', async () => {
    await repeatLastWeek(...buildQuickEntries(LAST_TUESDAY, 3), ...buildQuickEntries(TUESDAY, 5));

    await pressButton('Add');

    expect(screen.getByText(/^1 meal copied\. 2 skipped/)).toBeOnTheScreen();
    expect(getDaySummary('Tuesday')).toContain('6 meals');
  });

  test('Replace can be undone', async () => {
    const services = await repeatLastWeek(lastWeekEntry, thisWeekEntry);
    await pressButton('Replace');

    await pressButton('Undo');

    expect(readEntries(services)).toEqual([lastWeekEntry, thisWeekEntry]);
  });

  test('a double tap on an empty week copies once', async () => {
    await launchOnTab('Plan', buildSubscriber({ entries: [lastWeekEntry] }));

    await pressButtonTwice('Repeat last week');

    expect(getDaySummary('Tuesday')).toContain('1 meal');
  });
});
