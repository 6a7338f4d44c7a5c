import { screen } from '@testing-library/react-native';
import type { PlanEntry } from '../../src/domain/planEntry';
import type { FakeServices } from '../fakes';
import {
  buildEntry,
  buildQuickEntries,
  buildQuickEntry,
  buildSubscriber,
  chooseEntryOption,
  choosePlanOption,
  FRIDAY,
  getCardKcal,
  getDaySummary,
  launchOnTab,
  listPlanEntries,
  listAccessibleNames,
  pressButton,
  pressButtonTwice,
  pressCheckbox,
  pressRadio,
  readEntries,
  RICE_BOWL,
  shiftDate,
  SOUVLAKI,
  TUESDAY,
} from '../support';

const LAST_TUESDAY = shiftDate(TUESDAY, -7);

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

    expect(listPlanEntries()[0]).toMatch(/^Dinner, /);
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

describe('Swap', () => {
  const lunch = buildEntry(RICE_BOWL);
  const otherMeals = buildQuickEntry({ kcal: 2000 - getCardKcal(RICE_BOWL), protein: 100 });
  const listOffers = (): string[] => listAccessibleNames('button', /kcal/);

  async function openSwap(): Promise<FakeServices> {
    const services = await launchOnTab('Plan', buildSubscriber({ entries: [lunch, otherMeals] }));
    await chooseEntryOption(RICE_BOWL, 'Swap');
    return services;
  }

  test('it offers five other meals that each keep the day on target', async () => {
    await openSwap();

    const offers = listOffers();

    expect(offers).toHaveLength(5);
    for (const offer of offers) {
      const kcal = Number(/(\d+) kcal/.exec(offer)?.[1]);
      expect(offer).not.toContain(RICE_BOWL.titles.en);
      expect(Math.abs(otherMeals.kcal + kcal - 2000)).toBeLessThanOrEqual(40);
    }
  });

  test('Show others repeats no meal', async () => {
    await openSwap();
    const firstOffers = listOffers();

    await pressButton('Show others');

    expect(new Set([...firstOffers, ...listOffers()]).size).toBe(10);
  });

  test('it is not offered for a cooked entry', async () => {
    await launchOnTab('Plan', buildSubscriber({ entries: [lunch] }));
    await pressCheckbox(/^Cooked/);

    await pressButton(`Options for ${RICE_BOWL.titles.en}`);

    expect(listAccessibleNames('button')).toEqual(['Close', 'Move', 'Copy', 'Remove']);
  });

  test('the chosen meal takes the slot, which can be undone', async () => {
    const services = await openSwap();
    const [offer] = listOffers();

    await pressButton(offer);
    expect(listPlanEntries()[0]).toBe(`Lunch, ${offer}`);

    await pressButton('Undo');
    expect(readEntries(services)).toContainEqual(lunch);
    expect(readEntries(services)).toHaveLength(2);
  });
});
