import { expectText, PENDING_DELAY_MS, tapButton } from './steps';
import type { AppState, Step } from './types';

/** Lets the prices load, then keeps every later call pending. */
const suspendBilling: Step = async app => {
  await app.findText(app.t('paywall.startTrial')).waitFor();
  await app.page.evaluate(delayMs => {
    window.gramwisePreview.billing.state.delayMs = delayMs;
  }, Number(PENDING_DELAY_MS));
};

export const PAYWALL_STATES: AppState[] = [
  {
    name: 'paywall-trial',
    parameters: { scenario: 'free' },
    tab: 'plan',
    steps: [tapButton('pro.unlock')],
    getReadyIndicator: expectText('paywall.title'),
    scrollFractions: [0.5, 1],
  },
  {
    name: 'paywall-without-trial',
    parameters: { scenario: 'subscription-expired' },
    tab: 'plan',
    steps: [tapButton('pro.renew')],
    getReadyIndicator: expectText('paywall.subscribe'),
  },
  {
    name: 'paywall-loading',
    parameters: { scenario: 'free', billingDelayMs: PENDING_DELAY_MS },
    tab: 'plan',
    steps: [tapButton('pro.unlock')],
    getReadyIndicator: expectText('paywall.loadingPrices'),
  },
  {
    name: 'paywall-offline',
    parameters: { scenario: 'free', billing: 'unreachable', photos: 'offline' },
    tab: 'plan',
    steps: [tapButton('pro.unlock')],
    getReadyIndicator: expectText('paywall.productsFailed'),
  },
  {
    name: 'paywall-purchasing',
    parameters: { scenario: 'free' },
    tab: 'plan',
    steps: [tapButton('pro.unlock'), suspendBilling, tapButton('paywall.startTrial')],
    getReadyIndicator: app => app.page.locator('[aria-busy="true"]'),
  },
  {
    name: 'paywall-failed-toast',
    parameters: { scenario: 'free', billing: 'fail' },
    tab: 'plan',
    steps: [tapButton('pro.unlock'), tapButton('paywall.startTrial')],
    getReadyIndicator: expectText('paywall.outcomes.failed'),
  },
  {
    name: 'paywall-pending-toast',
    parameters: { scenario: 'free', billing: 'pending' },
    tab: 'plan',
    steps: [tapButton('pro.unlock'), tapButton('paywall.startTrial')],
    getReadyIndicator: expectText('paywall.outcomes.pending'),
  },
  {
    name: 'paywall-success',
    parameters: { scenario: 'free' },
    tab: 'plan',
    steps: [tapButton('pro.unlock'), tapButton('paywall.startTrial')],
    getReadyIndicator: expectText('paywall.successTitle'),
  },
  {
    name: 'restore-pending',
    parameters: { scenario: 'free', billingDelayMs: PENDING_DELAY_MS },
    tab: 'me',
    steps: [tapButton('paywall.restore')],
    getReadyIndicator: app => app.page.locator('[aria-busy="true"]'),
  },
  {
    name: 'restore-active-toast',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [tapButton('paywall.restore')],
    getReadyIndicator: expectText('paywall.outcomes.active'),
  },
  {
    name: 'restore-ended-toast',
    parameters: { scenario: 'free', billing: 'expired' },
    tab: 'me',
    steps: [tapButton('paywall.restore')],
    getReadyIndicator: expectText('paywall.outcomes.inactive'),
  },
  {
    name: 'restore-nothing-toast',
    parameters: { scenario: 'free' },
    tab: 'me',
    steps: [tapButton('paywall.restore')],
    getReadyIndicator: expectText('paywall.outcomes.nothingOwned'),
  },
  {
    name: 'restore-offline-toast',
    parameters: { scenario: 'free', billing: 'unreachable' },
    tab: 'me',
    steps: [tapButton('paywall.restore')],
    getReadyIndicator: expectText('paywall.outcomes.unreachable'),
  },
  {
    name: 'manage-failed-toast',
    parameters: { scenario: 'pro-empty', failing: 'links' },
    tab: 'me',
    steps: [tapButton('me.manage')],
    getReadyIndicator: expectText('me.manageFailed'),
  },
];
