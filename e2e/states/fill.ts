import { WILDCARD } from '../support/AppDriver';
import { expectText, showTomorrow, tapButton } from './steps';
import type { AppState, Step } from './types';

const toggleCookOnce: Step = app => app.tapControl(app.t('fill.cookOnce'), 'switch');

export const FILL_STATES: AppState[] = [
  {
    name: 'fill-week-preview',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('fill.week')],
    getReadyIndicator: expectText('fill.weekCost'),
    scrollFractions: [1],
  },
  {
    name: 'fill-day-preview',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [showTomorrow, tapButton('plan.menu'), tapButton('fill.day')],
    getReadyIndicator: expectText('fill.alreadyPlanned'),
  },
  {
    name: 'fill-options-sheet',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('fill.week'), tapButton('fill.options')],
    getReadyIndicator: expectText('fill.mealsPerDay'),
    scrollFractions: [1],
  },
  {
    name: 'fill-leftovers',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [
      tapButton('fill.week'),
      tapButton('fill.options'),
      toggleCookOnce,
      tapButton('common.done'),
      tapButton('fill.usePlan'),
      showTomorrow,
    ],
    getReadyIndicator: expectText('plan.leftovers', { days: WILDCARD }),
  },
  {
    name: 'fill-shortfall-goals',
    parameters: { scenario: 'pro-unreachable-goals' },
    tab: 'plan',
    steps: [tapButton('fill.week')],
    getReadyIndicator: expectText('fill.causes.goals'),
  },
  {
    name: 'fill-shortfall-exclusions',
    parameters: { scenario: 'pro-strict-diet' },
    tab: 'plan',
    steps: [tapButton('week.showNext'), tapButton('fill.week')],
    getReadyIndicator: expectText('fill.causes.exclusions'),
  },
  {
    name: 'fill-nothing-to-add',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [
      tapButton('fill.day'),
      tapButton('fill.usePlan'),
      tapButton('plan.menu'),
      tapButton('fill.day'),
    ],
    getReadyIndicator: expectText('fill.nothingToAdd'),
  },
  {
    name: 'fill-applied-toast',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('fill.week'), tapButton('fill.usePlan')],
    getReadyIndicator: expectText('common.undo'),
  },
];
