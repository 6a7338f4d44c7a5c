import { catalogue } from '../../src/data/catalogue';
import { getWeekDates } from '../../src/domain/dates';
import { calculateDayGoal } from '../../src/domain/dayGoal';
import { isEntitlementActive } from '../../src/domain/entitlement';
import { getPeriod, listPeriods } from '../../src/domain/periodMap';
import { calculateIntake, getEntriesOnDate } from '../../src/domain/planEntry';
import { loadStoredData } from '../../src/storage/loadStoredData';
import { createMemoryStorage } from '../memoryStorage';
import { buildScenario, SCENARIO_NAMES, TEN_YEARS_IN_WEEKS, writeStoredData } from '.';

const NOW = new Date(2027, 0, 12, 8);
const WEEK_START = '2027-01-11';

it.each(SCENARIO_NAMES)(
  '%s loads from storage unchanged',
  async name => {
    const data = buildScenario(name, NOW, 'de');
    const storage = createMemoryStorage();
    await writeStoredData(storage, data);
    const expected = { status: 'loaded', data, hasInvalidValues: false };
    expect(await loadStoredData(storage, 'en')).toEqual(expected);
  },
  60_000,
);

it('builds the same data from the same arguments', () => {
  expect(buildScenario('pro-full-week', NOW)).toEqual(buildScenario('pro-full-week', NOW));
});

it('gives an active subscription to all but three scenarios', () => {
  const names = SCENARIO_NAMES.filter(
    name => !isEntitlementActive(buildScenario(name, NOW).entitlement, NOW.getTime()),
  );
  expect(names).toEqual(['first-launch', 'free', 'subscription-expired']);
});

it.each(['pro-full-week', 'ten-years'] as const)(
  '%s plans days within 15 percent of the goals',
  name => {
    const { plan, settings } = buildScenario(name, NOW);
    const week = getPeriod(plan, WEEK_START)!;
    for (const date of getWeekDates(WEEK_START)) {
      const intake = calculateIntake(getEntriesOnDate(week.entries, date), catalogue);
      const goal = calculateDayGoal(settings, week.highDays.includes(date));
      expect(Math.abs(intake.kcal / goal.kcal - 1)).toBeLessThan(0.15);
      expect(Math.abs(intake.protein / goal.protein - 1)).toBeLessThan(0.15);
    }
  },
);

it('has 6 entries and a weight a day in ten-years', () => {
  const { plan, weights } = buildScenario('ten-years', NOW);
  const dayCount = TEN_YEARS_IN_WEEKS * 7;
  expect(listPeriods(plan).flatMap(([, week]) => week.entries).length).toBe(dayCount * 6);
  expect(listPeriods(weights).flatMap(([, month]) => month).length).toBe(dayCount);
});
