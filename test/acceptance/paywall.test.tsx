import { screen } from '@testing-library/react-native';
import type { FakeBillingState } from '../../dev/billing.fake';
import { PRODUCT_IDS } from '../../src/services/billing';
import type { FakeServices } from '../fakes';
import {
  advanceTime,
  buildEntitlement,
  buildFreeUser,
  buildSubscriber,
  CAESAR_SALAD,
  getControl,
  getHeading,
  getTextAfter,
  launchApp,
  launchOnTab,
  listAccessibleNames,
  listTexts,
  openMeal,
  pressButton,
  pressButtonTwice,
  pressRadio,
  pressTab,
  restartApp,
  runAndSettle,
} from '../support';

const PAYWALL_TITLE = 'Your week, to the gram';
const SUCCESS_TITLE = 'Welcome to Gramwise Pro';
const UNREACHABLE_MESSAGE = 'The store can’t be reached. Please try again later.';
const FAILED_MESSAGE = 'The store couldn’t complete this. Please try again.';

/** Opens the Paywall from a locked meal. */
async function launchPaywall(state: Partial<FakeBillingState> = {}): Promise<FakeServices> {
  const services = await launchApp(buildFreeUser());
  Object.assign(services.billing.state, state);
  await openMeal(services, CAESAR_SALAD);
  await pressButton('Unlock with Pro');
  return services;
}

const listToasts = (): string[] =>
  listTexts(/^(The store|Your purchase|This subscription|There is no)/);

describe('plans', () => {
  test('they show the prices of the store, and the trial on the yearly one', async () => {
    await launchPaywall();

    expect(listAccessibleNames('radio')).toEqual([
      'Yearly, €29.99 a year, 7 days free',
      'Monthly, €4.99 a month',
    ]);
  });

  test('a user who has had the trial is not offered it', async () => {
    await launchPaywall({ isTrialEligible: false });

    expect(getControl('button', 'Subscribe')).toBeOnTheScreen();
    expect(screen.queryByText(/days free/)).not.toBeOnTheScreen();
  });

  test('an unreachable store is reported, and Retry loads them', async () => {
    const { billing } = await launchPaywall({ mode: 'unreachable' });
    expect(screen.getByText(/^The store can’t be reached/)).toBeOnTheScreen();
    billing.state.mode = 'succeed';

    await pressButton('Retry');

    expect(listAccessibleNames('radio')).toHaveLength(2);
  });

  test.each(['Terms of use', 'Privacy policy'])('%s opens from the Paywall', async title => {
    await launchPaywall();

    await pressButton(title);

    expect(getHeading(title)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('the success screen returns to the meal, now unlocked', async () => {
    await launchPaywall();

    await pressButton('Start free trial');
    expect(getHeading(SUCCESS_TITLE)).toBeOnTheScreen();
    await pressButton('Continue');

    expect(screen.getByText(CAESAR_SALAD.steps.en[0])).toBeOnTheScreen();
  });

  test('the chosen plan is bought', async () => {
    const { billing } = await launchPaywall();

    await pressRadio(/^Monthly/);
    await pressButton('Subscribe');

    expect(billing.requestedProductIds).toEqual([PRODUCT_IDS.monthly]);
  });

  test('a double tap starts one purchase', async () => {
    const { billing } = await launchPaywall();

    await pressButtonTwice('Start free trial');

    expect(billing.requestedProductIds).toEqual([PRODUCT_IDS.yearly]);
  });

  test.each([
    ['fail', [FAILED_MESSAGE]],
    ['cancel', []],
    ['pending', ['Your purchase is waiting for approval.']],
    ['expired', ['This subscription has ended.']],
    ['unreachable', [UNREACHABLE_MESSAGE]],
  ] as const)('mode "%s" stays on the Paywall and shows %j', async (mode, expectedToasts) => {
    const { billing } = await launchPaywall();
    billing.state.mode = mode;

    await pressButton('Start free trial');

    expect(listToasts()).toEqual(expectedToasts);
    expect(getHeading(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(getControl('button', 'Start free trial')).toBeEnabled();
  });

  test('a pending purchase unlocks Pro when it is approved', async () => {
    const { billing } = await launchPaywall({ mode: 'pending' });
    await pressButton('Start free trial');

    await runAndSettle(() => billing.approvePendingPurchase());

    expect(getHeading(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('a slow store shows a spinner and disables both buttons until it responds', async () => {
    const services = await launchPaywall();
    services.billing.state.delayMs = 5000;

    await pressButton('Start free trial');

    expect(getControl('button', 'Start free trial')).toBeBusy();
    expect(getControl('button', 'Start free trial')).toBeDisabled();
    expect(getControl('button', 'Restore purchases')).toBeDisabled();
    await advanceTime(services, 5000);
    expect(getHeading(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('a purchase that completes after the Paywall was closed still unlocks', async () => {
    const services = await launchPaywall();
    services.billing.state.delayMs = 5000;
    await pressButton('Start free trial');
    await pressButton('Close');

    await advanceTime(services, 5000);

    expect(screen.getByText(CAESAR_SALAD.steps.en[0])).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-22T07:59', 'Gramwise Pro'],
    ['2027-01-22T08:01', 'Subscription ended'],
  ])('a trial of 7 days that is not renewed shows at %s as "%s"', async (now, expectedStatus) => {
    const services = await launchPaywall();
    await pressButton('Start free trial');

    services.clock.setNow(new Date(now));
    await restartApp(services);
    await pressTab('Me');

    expect(getTextAfter('Status')).toBe(expectedStatus);
  });
});

describe('restore', () => {
  const subscription = buildEntitlement('2027-06-01T00:00');

  test('an owned subscription leads to the success screen', async () => {
    await launchPaywall({ subscription });

    await pressButton('Restore purchases');

    expect(getHeading(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['succeed', 'There is no subscription to restore.'],
    ['fail', FAILED_MESSAGE],
    ['expired', 'This subscription has ended.'],
    ['unreachable', UNREACHABLE_MESSAGE],
  ] as const)('without one, mode "%s" shows "%s"', async (mode, expectedToast) => {
    const { billing } = await launchPaywall();
    billing.state.mode = mode;

    await pressButton('Restore purchases');

    expect(listToasts()).toEqual([expectedToast]);
  });

  test('Me restores too', async () => {
    const { billing } = await launchOnTab('Me', buildFreeUser());
    billing.state.subscription = subscription;

    await pressButton('Restore purchases');

    expect(getTextAfter('Status')).toBe('Gramwise Pro');
  });
});

test('Manage subscription opens the page of the store', async () => {
  const { billing, links } = await launchOnTab('Me', buildSubscriber());

  await pressButton('Manage subscription');

  expect(links.openedUrls).toEqual([billing.getManagementUrl(PRODUCT_IDS.yearly)]);
});
