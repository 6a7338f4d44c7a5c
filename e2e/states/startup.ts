import { WILDCARD } from '../support/AppDriver';
import { expectText, fillField, tapButton, toggleFilter } from './steps';
import type { AppState } from './types';

export const STARTUP_STATES: AppState[] = [
  {
    name: 'startup-loading',
    parameters: { storage: 'unresponsive' },
    getReadyIndicator: app => app.page.getByRole('progressbar', { name: app.t('common.loading') }),
  },
  {
    name: 'startup-unreadable-storage',
    parameters: { storage: 'unreadable' },
    getReadyIndicator: expectText('errors.unreadableTitle'),
  },
  {
    name: 'startup-newer-version',
    parameters: { storage: 'newer-version' },
    getReadyIndicator: expectText('errors.newerVersionTitle'),
  },
  {
    name: 'startup-damaged-data-dialog',
    parameters: { storage: 'corrupt' },
    getReadyIndicator: expectText('errors.invalidValuesTitle'),
  },
  {
    name: 'write-failure-banner',
    parameters: { storage: 'failing-writes' },
    steps: [toggleFilter('filters.under500Kcal')],
    getReadyIndicator: expectText('errors.writeFailed'),
  },
  {
    name: 'crash',
    parameters: { scenario: 'free', failing: 'photo-cache' },
    getReadyIndicator: expectText('errors.crashTitle'),
    // React reports error 520 when it retries a failed background render synchronously.
    expectedConsoleError: /Injected failure of service "photo-cache"|React error #520/,
  },
  {
    name: 'onboarding-language',
    parameters: { scenario: 'first-launch' },
    getReadyIndicator: expectText('onboarding.welcomeTitle'),
    scrollFractions: [1],
  },
  {
    name: 'onboarding-goals',
    parameters: { scenario: 'first-launch' },
    steps: [tapButton('common.continue')],
    getReadyIndicator: expectText('onboarding.goalsTitle'),
    scrollFractions: [1],
  },
  {
    name: 'onboarding-goals-invalid',
    parameters: { scenario: 'first-launch' },
    steps: [
      tapButton('common.continue'),
      fillField('common.calories', '99'),
      tapButton('common.continue'),
    ],
    getReadyIndicator: expectText('validation.wholeNumberRange', { min: WILDCARD, max: WILDCARD }),
  },
  {
    name: 'onboarding-weight',
    parameters: { scenario: 'first-launch' },
    steps: [tapButton('common.continue'), tapButton('common.continue')],
    getReadyIndicator: expectText('onboarding.weightTitle'),
  },
  {
    name: 'onboarding-weight-invalid',
    parameters: { scenario: 'first-launch' },
    steps: [
      tapButton('common.continue'),
      tapButton('common.continue'),
      fillField('onboarding.weightLabel', '7'),
      tapButton('onboarding.finish'),
    ],
    getReadyIndicator: expectText('validation.numberRange', { min: WILDCARD, max: WILDCARD }),
  },
];
