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
/** Only a suggestion's name has the dot between its calories and its protein. */
const selectLastSwap: Step = app => app.tapControl(`${WILDCARD} · ${WILDCARD}`);

export const PLAN_STATES: AppState[] = [
  {
    name: 'plan-locked',
    parameters: { scenario: 'free' },
    tab: 'plan',
    getReadyIndicator: expectText('pro.planTitle'),
  },
  {
    name: 'plan-empty-week',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    getReadyIndicator: expectText('plan.emptyWeekTitle'),
    scrollFractions: [1],
  },
  {
    name: 'plan-full-week',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    getReadyIndicator: expectText('week.current'),
    scrollFractions: [1],
  },
  {
    name: 'plan-offline',
    parameters: { scenario: 'pro-full-week', photos: 'offline' },
    tab: 'plan',
    getReadyIndicator: expectText('week.current'),
  },
  {
    name: 'plan-full-day-long-names',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    getReadyIndicator: expectText('week.current'),
    scrollFractions: [0.5, 1],
  },
  {
    name: 'plan-empty-past-week',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('week.showPrevious'), tapButton('week.showPrevious')],
    getReadyIndicator: expectText('plan.emptyDayMessage'),
  },
  {
    name: 'plan-diet-conflict',
    parameters: { scenario: 'pro-strict-diet' },
    tab: 'plan',
    getReadyIndicator: expectText('meal.dietConflict'),
  },
  {
    name: 'plan-read-only',
    parameters: { scenario: 'subscription-expired' },
    tab: 'plan',
    getReadyIndicator: expectText('pro.readOnly'),
    scrollFractions: [1],
  },
  {
    name: 'plan-read-only-empty-day',
    parameters: { scenario: 'subscription-expired' },
    tab: 'plan',
    steps: [tapButton('week.showNext')],
    getReadyIndicator: expectText('plan.emptyDayReadOnly'),
  },
  {
    name: 'plan-menu-sheet',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [tapButton('week.showNext'), tapButton('plan.menu')],
    getReadyIndicator: expectText('plan.menu'),
  },
  {
    name: 'plan-full-day-toast',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [tapButton('plan.addMeal')],
    getReadyIndicator: expectText('plan.dayFull', { max: MAX_ENTRIES_PER_DAY }),
  },
  {
    name: 'repeat-dialog',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [tapButton('plan.menu'), tapButton('plan.repeat')],
    getReadyIndicator: expectText('plan.repeatQuestion'),
  },
  {
    name: 'repeat-empty-toast',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('plan.repeat')],
    getReadyIndicator: expectText('plan.repeatEmpty'),
  },
  {
    name: 'repeat-skipped-toast',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [tapButton('plan.menu'), tapButton('plan.repeat'), tapButton('common.add')],
    getReadyIndicator: expectText('plan.skipped', { count: 1 }),
  },
  {
    name: 'entry-menu-sheet-long-name',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openQuickEntryMenu],
    getReadyIndicator: expectText('plan.swap'),
  },
  {
    name: 'entry-swap-sheet',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.swap')],
    getReadyIndicator: expectText('plan.swapMore'),
    scrollFractions: [1],
  },
  {
    name: 'entry-swap-none',
    parameters: { scenario: 'pro-strict-diet' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.swap')],
    getReadyIndicator: expectText('plan.swapNone'),
  },
  {
    name: 'entry-swapped-toast',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.swap'), selectLastSwap],
    getReadyIndicator: expectText('plan.swapped'),
  },
  {
    name: 'entry-move-sheet',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.move')],
    getReadyIndicator: expectText('plan.move'),
  },
  {
    name: 'entry-moved-toast',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.move'), selectTomorrow, tapButton('plan.move')],
    getReadyIndicator: expectText('plan.moved', { days: WILDCARD }),
  },
  {
    name: 'entry-copy-sheet-long-name',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openQuickEntryMenu, tapButton('plan.copy')],
    getReadyIndicator: expectText('plan.full'),
  },
  {
    name: 'entry-removed-toast',
    parameters: { scenario: 'pro-full-week' },
    tab: 'plan',
    steps: [openEntryMenu, tapButton('plan.remove')],
    getReadyIndicator: expectText('plan.removed'),
  },
  {
    name: 'meal-picker',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('plan.addMeal')],
    getReadyIndicator: expectText('quickEntry.description'),
  },
  {
    name: 'quick-entry-sheet',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [tapButton('week.showNext'), tapButton('plan.menu'), tapButton('quickEntry.title')],
    getReadyIndicator: expectText('quickEntry.recent'),
    scrollFractions: [1],
  },
  {
    name: 'quick-entry-invalid',
    parameters: { scenario: 'pro-empty' },
    tab: 'plan',
    steps: [tapButton('plan.menu'), tapButton('quickEntry.title'), tapButton('common.add')],
    getReadyIndicator: expectText('validation.nameEmpty'),
    scrollFractions: [1],
  },
  {
    name: 'quick-entry-edit',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openQuickEntry],
    getReadyIndicator: expectText('common.save'),
  },
  {
    name: 'quick-entry-discard-dialog',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openQuickEntry, fillField('common.name', 'Pizza'), tapButton('common.close')],
    getReadyIndicator: expectText('discard.title'),
  },
  {
    name: 'today-answer-sheet',
    parameters: { scenario: 'pro-full-week', link: 'gramwise://today' },
    getReadyIndicator: expectText('slots.breakfast'),
  },
  {
    name: 'today-answer-empty-without-speech',
    parameters: { scenario: 'pro-empty', link: 'gramwise://today', failing: 'speaker' },
    getReadyIndicator: expectText('voice.unavailable'),
  },
];
