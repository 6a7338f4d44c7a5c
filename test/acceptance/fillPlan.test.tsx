import { screen } from '@testing-library/react-native';
import type { RecipeEntry } from '../../src/domain/planEntry';
import type { FakeServices } from '../fakes';
import {
  buildEntry,
  buildQuickEntries,
  buildQuickEntry,
  buildSubscriber,
  choosePlanOption,
  formatTotal,
  FRIDAY,
  getControl,
  getRecipe,
  getTextAfter,
  launchOnTab,
  listEntryAmounts,
  listAccessibleNames,
  listTexts,
  MONDAY,
  pressButton,
  pressButtonTwice,
  pressRadio,
  pressSwitch,
  pressTab,
  readEntries,
  restartApp,
  RICE_BOWL,
  SATURDAY,
  shiftDate,
  SOUVLAKI,
  sumKcal,
  sumProtein,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support';
import type { UserOptions } from '../support';

const REMAINING_DATES = [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY];
const DEFAULT_OPTIONS = { mealsPerDay: null, maxWeekdayMinutes: null, cookOnceEatTwice: false };

async function openPreview(options: UserOptions = {}, scope = 'Fill my week') {
  const services = await launchOnTab('Plan', buildSubscriber(options));
  await choosePlanOption(scope);
  return services;
}

async function fillWeek(options?: UserOptions): Promise<FakeServices> {
  const services = await openPreview(options);
  await pressButton('Use this plan');
  return services;
}

const readDay = (services: FakeServices, date: string): RecipeEntry[] =>
  readEntries(services).filter(entry => entry.date === date) as RecipeEntry[];

function expectKcalNear(entries: RecipeEntry[], goalKcal: number): void {
  const kcal = sumKcal(entries.flatMap(listEntryAmounts));
  expect(Math.abs(kcal - goalKcal)).toBeLessThanOrEqual(0.02 * goalKcal);
}

describe('Fill my week', () => {
  test('three taps lead from an empty Plan to a grocery list at the previewed cost', async () => {
    const services = await launchOnTab('Plan', buildSubscriber());

    await pressButton('Fill my week');
    const previewedCost = getTextAfter('Groceries for the week');
    await pressButton('Use this plan');
    await pressTab('Grocery');

    const amounts = (readEntries(services) as RecipeEntry[]).flatMap(listEntryAmounts);
    expect(previewedCost).toBe(formatTotal(amounts));
    expect(getTextAfter('Estimated total')).toBe(previewedCost);
  });

  test('today and each later day meet both goals, and past days stay empty', async () => {
    const services = await fillWeek();

    expect(readDay(services, MONDAY)).toEqual([]);
    for (const date of REMAINING_DATES) {
      const protein = Math.round(sumProtein(readDay(services, date).flatMap(listEntryAmounts)));
      expectKcalNear(readDay(services, date), 2000);
      expect(protein).toBeGreaterThanOrEqual(150);
      expect(protein).toBeLessThanOrEqual(165);
    }
  });

  test('a high day gets 20% more', async () => {
    const services = await fillWeek({ highDays: [FRIDAY] });

    expectKcalNear(readDay(services, FRIDAY), 2400);
  });

  test('an existing quick entry stays and counts', async () => {
    const quickEntry = buildQuickEntry({ slot: 'dinner', kcal: 700, protein: 40 });

    const services = await fillWeek({ entries: [quickEntry] });

    const [firstEntry, ...newEntries] = readDay(services, TUESDAY);
    const kcal = 700 + sumKcal(newEntries.flatMap(listEntryAmounts));
    expect(firstEntry).toEqual(quickEntry);
    expect(Math.abs(kcal - 2000)).toBeLessThanOrEqual(40);
  });

  test('a day never gets more than six entries', async () => {
    const services = await fillWeek({ entries: buildQuickEntries(TUESDAY, 5) });

    expect(readDay(services, TUESDAY)).toHaveLength(6);
  });

  test('leaving the preview adds nothing', async () => {
    const services = await openPreview();

    await pressButton('Back');

    expect(readEntries(services)).toEqual([]);
  });

  test('Try another previews other meals', async () => {
    await openPreview();
    const firstPreview = listTexts();

    await pressButton('Try another');

    expect(listTexts()).not.toEqual(firstPreview);
  });

  test('Undo removes only the new entries', async () => {
    const entries = [buildEntry(RICE_BOWL)];
    const services = await fillWeek({ entries });

    await pressButton('Undo');

    expect(readEntries(services)).toEqual(entries);
  });

  test('it is not offered for a past week', async () => {
    await launchOnTab('Plan', buildSubscriber());

    await pressButton('Show previous week');

    expect(listAccessibleNames('button', /^Fill/)).toEqual([]);
  });

  test('the preview counts the days that are on target', async () => {
    await openPreview();

    expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  });

  test('goals that cannot be met give the closest plan, with what is short and why', async () => {
    await openPreview({ settings: { kcalGoal: 1200, proteinGoal: 400 } });

    expect(
      screen.getByText(/^On 6 days, protein is about \d+ g a day short\. No mix/),
    ).toBeOnTheScreen();
    expect(getControl('button', 'Use this plan')).toBeEnabled();
  });
});

test('a double tap in Fill this day plans that day, once', async () => {
  const services = await openPreview({}, 'Fill this day');

  await pressButtonTwice('Use this plan');

  expect(readEntries(services)).toEqual(readDay(services, TUESDAY));
  expectKcalNear(readDay(services, TUESDAY), 2000);
});

describe('options', () => {
  test('five meals a day applies to the open preview', async () => {
    const services = await openPreview();
    await pressButton('Options');
    await pressRadio('5');
    await pressButton('Done');

    await pressButton('Use this plan');

    expect(REMAINING_DATES.map(date => readDay(services, date).length)).toEqual(Array(6).fill(5));
  });

  test('the longest cooking time holds on weekdays', async () => {
    const plannerOptions = { ...DEFAULT_OPTIONS, maxWeekdayMinutes: 20 };

    const services = await fillWeek({ settings: { plannerOptions } });

    const minutes = [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY]
      .flatMap(date => readDay(services, date))
      .map(entry => getRecipe(entry.recipeId).minutes);
    expect(minutes).not.toEqual([]);
    expect(Math.max(...minutes)).toBeLessThanOrEqual(20);
  });

  test('"Cook once, eat twice" repeats dinners as lunches within three days', async () => {
    const plannerOptions = { ...DEFAULT_OPTIONS, cookOnceEatTwice: true };

    const services = await fillWeek({ settings: { plannerOptions } });

    const entries = readEntries(services) as RecipeEntry[];
    const isLeftoverOf = (dinner: RecipeEntry, { slot, recipeId, date }: RecipeEntry): boolean =>
      slot === 'lunch' &&
      recipeId === dinner.recipeId &&
      date > dinner.date &&
      date <= shiftDate(dinner.date, 3);
    const repeatedDinners = entries.filter(
      dinner => dinner.slot === 'dinner' && entries.some(entry => isLeftoverOf(dinner, entry)),
    );
    expect(repeatedDinners.length).toBeGreaterThanOrEqual(3);
  });

  test('"Cook once, eat twice" names the day of the leftovers', async () => {
    const plannerOptions = { ...DEFAULT_OPTIONS, cookOnceEatTwice: true };
    const entries = [buildEntry(SOUVLAKI, { date: MONDAY, slot: 'dinner' }), buildEntry(SOUVLAKI)];

    await launchOnTab('Plan', buildSubscriber({ entries, settings: { plannerOptions } }));

    expect(screen.getByText('Lunch · Leftovers from Monday')).toBeOnTheScreen();
  });

  test('they survive a restart', async () => {
    const services = await openPreview({}, 'Fill this day');
    await pressButton('Options');
    await pressRadio('30 min');
    await pressSwitch('Cook once, eat twice');

    await restartApp(services);
    await pressTab('Plan');
    await pressButton('Fill this day');
    await pressButton('Options');

    expect(getControl('radio', 'Auto')).toBeChecked();
    expect(getControl('radio', '30 min')).toBeChecked();
    expect(getControl('switch', 'Cook once, eat twice')).toBeChecked();
  });
});
