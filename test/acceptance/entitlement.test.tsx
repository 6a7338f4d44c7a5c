import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes';
import type { FakeServices } from '../fakes';
import {
  advanceTime,
  buildEntitlement,
  buildEntry,
  buildExpiredSubscriber,
  buildFreeUser,
  buildSubscriber,
  CAESAR_SALAD,
  chooseEntryOption,
  choosePlanOption,
  getControl,
  getHeading,
  getTextAfter,
  launchApp,
  launchOnTab,
  listMealCards,
  listPlanEntries,
  listAccessibleNames,
  listTexts,
  openEntry,
  openMeal,
  pressButton,
  pressRadio,
  pressTab,
  queryControl,
  readCookLogs,
  readEntries,
  readStorage,
  restartApp,
  resumeApp,
  RICE_BOWL,
  runAndSettle,
  TUESDAY,
  typeText,
} from '../support';

const READ_ONLY_MESSAGE = 'Your subscription has ended. Your plan is kept, but can’t be changed.';
const MINUTE_MS = 60_000;
const ENTRY = buildEntry(RICE_BOWL);

/** The three days after expiry end at 08:00:30, half a minute after the launch. */
function launchBeforeExpiry(tab: string): Promise<FakeServices> {
  const entitlement = buildEntitlement('2027-01-09T08:00:30');
  return launchOnTab(tab, buildSubscriber({ entitlement, entries: [ENTRY] }));
}

describe('cached Pro', () => {
  test.each([
    ['unreachable', '2027-01-09T08:01', 'Gramwise Pro'],
    ['unreachable', '2027-01-09T07:59', 'Subscription ended'],
    ['succeed', '2027-01-09T08:01', 'Gramwise Pro'],
    ['succeed', '2027-01-09T07:59', 'Subscription ended'],
  ] as const)(
    'with nothing owned in mode "%s", an expiry at %s launches as "%s"',
    async (mode, expiresAt, expectedStatus) => {
      const services = createFakeServices();
      services.billing.state.mode = mode;
      await launchApp(buildSubscriber({ entitlement: buildEntitlement(expiresAt) }), services);

      await pressTab('Me');

      expect(getTextAfter('Status')).toBe(expectedStatus);
    },
  );

  test('it expires while the app stays open', async () => {
    const services = await launchBeforeExpiry('Plan');
    expect(screen.queryByText(READ_ONLY_MESSAGE)).not.toBeOnTheScreen();

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
  });

  test('it expires on the return to the foreground', async () => {
    const services = await launchBeforeExpiry('Plan');

    await resumeApp(services, `${TUESDAY}T09:00`);

    expect(screen.getByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
  });

  test('a renewal found on the return to the foreground extends it', async () => {
    const services = await launchBeforeExpiry('Plan');
    services.billing.state.subscription = buildEntitlement('2028-01-09T08:00');

    await resumeApp(services, `${TUESDAY}T09:00`);

    expect(screen.queryByText(READ_ONLY_MESSAGE)).not.toBeOnTheScreen();
  });

  test('a refund ends it at once, and for later launches', async () => {
    const services = await launchOnTab('Me', buildSubscriber());
    services.billing.state.subscription = buildEntitlement('2027-12-01T00:00');

    await runAndSettle(() => services.billing.refundSubscription());
    expect(getTextAfter('Status')).toBe('Subscription ended');

    services.billing.state.mode = 'unreachable';
    await restartApp(services);
    await pressTab('Me');
    expect(getTextAfter('Status')).toBe('Subscription ended');
  });

  test('no lock shows while a slow store has not responded', async () => {
    const services = createFakeServices();
    services.billing.state.delayMs = MINUTE_MS;

    await launchApp(buildSubscriber({ settings: { activeFilters: ['bulk'] } }), services);

    expect(listMealCards()).not.toEqual([]);
    expect(screen.queryByLabelText(/Locked$/)).not.toBeOnTheScreen();
  });

  test('an open locked meal hides its steps when Pro expires', async () => {
    const services = await launchBeforeExpiry('Explore');
    await openMeal(services, CAESAR_SALAD);
    await pressButton('Cook mode');

    await advanceTime(services, MINUTE_MS);

    expect(screen.queryByText(CAESAR_SALAD.steps.en[0])).not.toBeOnTheScreen();
    expect(getControl('button', 'Unlock with Pro')).toBeOnTheScreen();
  });
});

test.each([
  ['Plan', 'Plan your week in one tap'],
  ['Grocery', 'Shop from one list'],
])('a free user sees what %s offers, with the Paywall button', async (tab, headline) => {
  await launchOnTab(tab, buildFreeUser());
  expect(getHeading(headline)).toBeOnTheScreen();

  await pressButton('Unlock with Pro');

  expect(getHeading('Your week, to the gram')).toBeOnTheScreen();
});

test.each([
  ['Plan', /^Changing your plan needs Gramwise Pro/],
  ['Grocery', /^Shop from one list/],
])('with an imported plan and no subscription ever, %s shows %s', async (tab, expectedText) => {
  await launchOnTab(tab, buildFreeUser({ entries: [ENTRY] }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('after the subscription has ended', () => {
  const launchExpired = (tab: string): Promise<FakeServices> =>
    launchOnTab(tab, buildExpiredSubscriber({ entries: [ENTRY] }));

  test('Plan shows the entries under a banner, without a way to change them', async () => {
    await launchExpired('Plan');

    expect(screen.getByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
    expect(listPlanEntries()).toHaveLength(1);
    expect(getControl('switch', 'High day +20%')).toBeDisabled();
    expect(getControl('checkbox', /^Cooked/)).toBeDisabled();
    expect(listAccessibleNames('button', /^(Add meal|Fill|Options for)/)).toEqual([]);
  });

  test('Grocery shows the rows under a banner, without a way to change them', async () => {
    await launchExpired('Grocery');

    expect(screen.getByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
    expect(getControl('checkbox', 'Chicken breast, 200 g')).toBeDisabled();
    expect(queryControl('button', 'Add an item')).not.toBeOnTheScreen();
  });

  test('an opened entry cannot be marked cooked', async () => {
    await launchExpired('Plan');

    await openEntry('Lunch');

    expect(queryControl('button', 'Mark cooked')).not.toBeOnTheScreen();
    expect(getControl('button', 'Unlock with Pro')).toBeOnTheScreen();
  });

  test('Mark cooked outside the plan logs the day and leaves the plan unchanged', async () => {
    const services = await launchExpired('Explore');
    await openMeal(services, RICE_BOWL);

    await pressButton('Mark cooked');

    expect(readCookLogs(services)).toHaveLength(1);
    expect(readEntries(services)).toEqual([ENTRY]);
  });

  test('renewing makes the plan editable again', async () => {
    await launchExpired('Plan');

    await pressButton('Renew');
    await pressButton('Start free trial');
    await pressButton('Continue');

    expect(getControl('button', 'Add meal')).toBeEnabled();
  });
});

describe('a control that was opened before Pro expired changes nothing, and says why', () => {
  async function typeCustomItem(): Promise<void> {
    await pressButton('Add an item');
    await typeText('Name', 'Coffee');
  }

  test.each([
    ['Plan', 'Remove', () => pressButton(`Options for ${RICE_BOWL.titles.en}`)],
    ['Plan', 'Move', () => chooseEntryOption(RICE_BOWL, 'Move').then(() => pressRadio(/^Friday/))],
    ['Plan', 'Use this plan', () => choosePlanOption('Fill this day')],
    ['Grocery', 'Add', typeCustomItem],
  ])('%s: %s', async (tab, button, openControl) => {
    const services = await launchBeforeExpiry(tab);
    await openControl();
    await advanceTime(services, MINUTE_MS);
    const storage = readStorage(services);

    await pressButton(button);

    expect(readStorage(services)).toEqual(storage);
    // The banner and the toast.
    expect(listTexts(/^Your subscription/)).toEqual([READ_ONLY_MESSAGE, READ_ONLY_MESSAGE]);
  });
});
