import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes';
import {
  addToPlan,
  advanceTime,
  buildEntry,
  buildFreeUser,
  buildSubscriber,
  createServicesAt,
  getDaySummary,
  launchApp,
  listAccessibleNames,
  MONDAY,
  openMeal,
  pressButton,
  pressTab,
  readCookLogs,
  readEntries,
  readWeights,
  resumeApp,
  RICE_BOWL,
  SOUVLAKI,
  TUESDAY,
  typeText,
} from '../support';
import { setTimeZone } from '../timeZone';

const MINUTE_MS = 60_000;

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'in %s, a meal added to Tuesday is stored and shown on Tuesday 12',
  async timeZone => {
    setTimeZone(timeZone);
    const services = await launchApp(buildSubscriber(), createServicesAt(`${MONDAY}T20:00`));
    await openMeal(services, RICE_BOWL);

    await addToPlan('Tuesday');
    await pressButton('Back');
    await pressTab('Plan');

    expect(readEntries(services)).toMatchObject([{ date: '2027-01-12' }]);
    expect(getDaySummary('Tuesday')).toMatch(/^Tuesday 12 January: 1 meal/);
  },
);

test('in Berlin at 00:30, Mark cooked logs the local date', async () => {
  setTimeZone('Europe/Berlin');
  const services = await launchApp(buildFreeUser(), createServicesAt('2027-01-11T00:30'));
  await openMeal(services, RICE_BOWL);

  await pressButton('Mark cooked');

  expect(readCookLogs(services)).toEqual([{ date: '2027-01-11', recipeId: RICE_BOWL.id }]);
});

test.each(['Plan', 'Grocery'])(
  'in the US on a Sunday, %s shows the week from Monday',
  async tab => {
    setTimeZone('America/New_York');
    const services = createServicesAt('2027-01-17T21:00');
    services.device.localeTags = ['en-US'];
    await launchApp(buildSubscriber(), services);

    await pressTab(tab);

    expect(screen.getByText('This week · 11–17 Jan')).toBeOnTheScreen();
  },
);

describe('after the background from Sunday 23:00 to Monday 08:00', () => {
  async function resumeOnTab(tab: string): Promise<FakeServices> {
    setTimeZone('Europe/Berlin');
    const entries = [
      buildEntry(RICE_BOWL, { date: '2027-01-17' }),
      buildEntry(SOUVLAKI, { date: '2027-01-18' }),
    ];
    const services = createServicesAt('2027-01-17T23:00');
    await launchApp(buildSubscriber({ entries }), services);
    await pressTab(tab);
    await resumeApp(services, '2027-01-18T08:00');
    return services;
  }

  test('Plan shows the new week', async () => {
    await resumeOnTab('Plan');

    expect(screen.getByText('This week · 18–24 Jan')).toBeOnTheScreen();
  });

  test('a weight is saved for Monday', async () => {
    const services = await resumeOnTab('Me');

    await typeText('Today’s weight', '80');
    await pressButton('Save');

    expect(readWeights(services)).toEqual([{ date: '2027-01-18', kg: 80 }]);
  });

  test('the voice answer lists the meals of Monday', async () => {
    const services = await resumeOnTab('Plan');

    await pressButton('What am I eating today?');

    expect(services.speaker.utterances).toMatchObject([{ text: `Lunch: ${SOUVLAKI.titles.en}.` }]);
  });
});

test('today changes at midnight while the app stays open', async () => {
  const services = await launchApp(buildSubscriber(), createServicesAt(`${TUESDAY}T23:59`));
  await pressTab('Plan');

  await advanceTime(services, MINUTE_MS);

  expect(listAccessibleNames('tab', /Today/)).toEqual([expect.stringMatching(/^Wednesday 13/)]);
});

test.each([
  ['2027-03-29T00:10', 3],
  ['2027-03-30T23:50', 3],
  ['2027-03-31T00:10', 0],
])('in Berlin, logs across the clock change give at %s a streak of %i', async (now, streak) => {
  setTimeZone('Europe/Berlin');
  const dates = ['2027-03-27', '2027-03-28', '2027-03-29'];
  const cookLogs = dates.map(date => ({ date, recipeId: RICE_BOWL.id }));
  await launchApp(buildFreeUser({ cookLogs }), createServicesAt(now));

  await pressTab('Me');

  expect(screen.getByText(`${streak}-day streak`)).toBeOnTheScreen();
});

test('Repeat last week keeps the weekdays across a clock change', async () => {
  setTimeZone('Europe/Berlin');
  const entries = ['2027-10-25', '2027-10-31'].map(date => buildEntry(RICE_BOWL, { date }));
  const services = createServicesAt('2027-11-01T08:00');
  await launchApp(buildSubscriber({ entries }), services);
  await pressTab('Plan');

  await pressButton('Repeat last week');

  const copies = readEntries(services).slice(entries.length);
  expect(copies).toMatchObject([{ date: '2027-11-01' }, { date: '2027-11-07' }]);
});

test('an entry keeps its day after a time zone change from Berlin to Los Angeles', async () => {
  setTimeZone('Europe/Berlin');
  const services = createServicesAt(`${TUESDAY}T08:00`);
  await launchApp(buildSubscriber({ entries: [buildEntry(RICE_BOWL)] }), services);
  await pressTab('Plan');

  setTimeZone('America/Los_Angeles');
  await resumeApp(services, `${MONDAY}T23:30`);

  expect(getDaySummary('Monday')).toMatch(/0 meals.*Today/);
  expect(getDaySummary('Tuesday')).toContain('1 meal');
});
