import { LONG_QUICK_MEAL } from '../../dev/scenarios/edgeCases';
import { MAX_ENTRIES_PER_DAY } from '../../src/domain/planEntry';
import { TOMORROW, WILDCARD } from '../support/AppDriver';
import { expectText, fillField, openOptions, tapButton } from './steps';
import type { AppState, Step } from './types';

/** The day's last entry is not cooked yet, so its menu offers Swap. */
const openEntryMenu: Step = app => app.tapControl(app.t('common.optionsFor', { name: WILDCARD }));
const openQuickEntry: Step = app =>
  app.tapControl(`${app.t('slots.dinner')}${WILDCARD}${LONG_QUICK_MEAL.name}`);
const selectTomorrow: Step = app => app.tapControl(app.formatter.formatLongDate(TOMORROW), 'radio');
const openQuickEntryMenu: Step = app => openOptions(app, LONG_QUICK_MEAL.name);
const selectLastSwap: Step = app => app.tapControl(`${WILDCARD} · ${WILDCARD}`);

export const PLAN_STATES: AppState[] = [
  {
    name: 'plan-locked',
    parameters: { scenario: 'free' },
    tab: 'plan',
    getLandmark: expectText('pro.planTitle'),
  },
  {
    name: 'plan-empty-week',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    getLandmark: expectText('plan.emptyWeekTitle'),
    scrollFractions: [1],
  },
  {
    name: 'plan-full-week',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    getLandmark: expectText('week.current'),
    scrollFractions: [1],
  },
  {
    name: 'plan-offline',
    parameters: { scenario: 'pro-full-week', photos: 'offline' },
    tab: 'plan',
    getLandmark: expectText('week.current'),
  },
  {
    name: 'plan-full-day-long-names',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    getLandmark: expectText('week.current'),
    scrollFractions: [0.5, 1],
  },
  {
    name: 'plan-empty-past-week',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('week.showPrevious'), tapButton('week.showPrevious')],
    getLandmark: expectText('plan.emptyDayMessage'),
  },
  {
    name: 'plan-diet-conflict',
    parameters: { scenario: 'pro-strict-diet' },
    tab: 'plan',
    getLandmark: expectText('meal.dietConflict'),
  },
  {
    name: 'plan-read-only',
    parameters: { scenario: 'subscription-expired' },
    tab: 'plan',
    getLandmark: expectText('pro.readOnly'),
    scrollFractions: [1],
  },
  {
    name: 'plan-read-only-empty-day',
    parameters: { scenario: 'subscription-expired' },
    tab: 'plan',
    steps: [tapButton('week.showNext')],
    getLandmark: expectText('plan.emptyDayReadOnly'),
  },
  {
    name: 'plan-menu-sheet',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [tapButton('week.showNext'), tapButton('plan.menu')],
    getLandmark: expectText('plan.menu'),
  },
  {
    name: 'plan-full-day-toast',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [tapButton('plan.addMeal')],
    getLandmark: expectText('plan.dayFull', { max: MAX_ENTRIES_PER_DAY }),
  },
  {
    name: 'repeat-dialog',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [tapButton('plan.menu'), tapButton('plan.repeat')],
    getLandmark: expectText('plan.repeatQuestion'),
  },
  {
    name: 'repeat-empty-toast',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('plan.repeat')],
    getLandmark: expectText('plan.repeatEmpty'),
  },
  {
    name: 'repeat-skipped-toast',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [tapButton('plan.menu'), tapButton('plan.repeat'), tapButton('common.add')],
    getLandmark: expectText('plan.skipped', { count: 1 }),
  },
  {
    name: 'entry-menu-sheet-long-name',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openQuickEntryMenu],
    getLandmark: expectText('plan.swap'),
  },
  {
    name: 'entry-swap-sheet',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.swap')],
    getLandmark: expectText('plan.swapMore'),
    scrollFractions: [1],
  },
  {
    name: 'entry-swap-none',
    parameters: { scenario: 'pro-strict-diet' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.swap')],
    getLandmark: expectText('plan.swapNone'),
  },
  {
    name: 'entry-swapped-toast',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.swap'), selectLastSwap],
    getLandmark: expectText('plan.swapped'),
  },
  {
    name: 'entry-move-sheet',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.move')],
    getLandmark: expectText('plan.move'),
  },
  {
    name: 'entry-moved-toast',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.move'), selectTomorrow, tapButton('plan.move')],
    getLandmark: expectText('plan.moved', { days: WILDCARD }),
  },
  {
    name: 'entry-copy-sheet-long-name',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openQuickEntryMenu, tapButton('plan.copy')],
    getLandmark: expectText('plan.full'),
  },
  {
    name: 'entry-removed-toast',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.remove')],
    getLandmark: expectText('plan.removed'),
  },
  {
    name: 'meal-picker',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('plan.addMeal')],
    getLandmark: expectText('quickEntry.description'),
  },
  {
    name: 'quick-entry-sheet',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [tapButton('week.showNext'), tapButton('plan.menu'), tapButton('quickEntry.title')],
    getLandmark: expectText('quickEntry.recent'),
    scrollFractions: [1],
  },
  {
    name: 'quick-entry-invalid',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('plan.menu'), tapButton('quickEntry.title'), tapButton('common.add')],
    getLandmark: expectText('validation.nameEmpty'),
    scrollFractions: [1],
  },
  {
    name: 'quick-entry-edit',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openQuickEntry],
    getLandmark: expectText('common.save'),
  },
  {
    name: 'quick-entry-discard-dialog',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openQuickEntry, fillField('common.name', 'Pizza'), tapButton('common.close')],
    getLandmark: expectText('discard.title'),
  },
  {
    name: 'today-answer-sheet',
    parameters: { scenario: 'pro-full-week', link: 'gramwise://today' },
    getLandmark: expectText('voice.speakAgain'),
  },
  {
    name: 'today-answer-empty-without-speech',
    parameters: { scenario: 'pro-empty', link: 'gramwise://today', failing: 'speaker' },
    getLandmark: expectText('voice.unavailable'),
  },
];
