import { millisecondsInHour } from 'date-fns/constants';
import { BATCH_RECIPE_ID } from '../../dev/scenarios/edgeCases';
import { MAX_ENTRIES_PER_DAY } from '../../src/domain/planEntry';
import { TODAY, TOMORROW, WILDCARD } from '../support/AppDriver';
import {
  createMealLink,
  expectText,
  fillField,
  showTomorrow,
  tapButton,
  tapTab,
  tickFirstIngredient,
} from './steps';
import type { AppState, Step } from './types';

/** Free, with boosters, and with a timer on each of its four steps. */
const FREE_MEAL_LINK = createMealLink('sesame-chicken-rice-bowl');

const openBatchEntry: Step = app =>
  app.tapControl(`${app.t('slots.lunch')}${WILDCARD}${app.getRecipeTitle(BATCH_RECIPE_ID)}`);
const tickBatchEntry: Step = app =>
  app.tapControl(
    app.t('plan.cookedEntry', { name: app.getRecipeTitle(BATCH_RECIPE_ID) }),
    'checkbox',
  );
const followBatchLink: Step = app =>
  app.page.evaluate(url => window.gramwisePreview.emitUrl(url), createMealLink(BATCH_RECIPE_ID));
const refundSubscription: Step = app =>
  app.page.evaluate(() => window.gramwisePreview.billing.refundSubscription());
const startTimer: Step = app => app.tapControl(app.t('cook.startTimer', { duration: WILDCARD }));
const advanceOneHour: Step = app =>
  app.page.evaluate(
    durationMs => window.gramwisePreview.advanceClock(durationMs),
    millisecondsInHour,
  );
const selectToday: Step = app => app.tapControl(app.formatter.formatLongDate(TODAY), 'checkbox');
const selectTomorrow: Step = app =>
  app.tapControl(app.formatter.formatLongDate(TOMORROW), 'checkbox');
const selectBooster: Step = app => app.tapFirstControl(`${WILDCARD} · +${WILDCARD}`, 'checkbox');
const toggleBatchCooking: Step = app =>
  app.tapControl(app.t('meal.batchTitle', { days: WILDCARD }), 'switch');

export const MEAL_STATES: AppState[] = [
  {
    name: 'meal-free',
    parameters: { scenario: 'free', link: FREE_MEAL_LINK },
    getReadyIndicator: expectText('meal.perServing', { kcal: WILDCARD, protein: WILDCARD }),
    scrollFractions: [0.35, 0.7, 1],
  },
  {
    name: 'meal-pro',
    parameters: { scenario: 'pro-empty', link: FREE_MEAL_LINK },
    getReadyIndicator: expectText('meal.perServing', { kcal: WILDCARD, protein: WILDCARD }),
    scrollFractions: [0.35],
  },
  {
    name: 'meal-offline',
    parameters: { scenario: 'free', photos: 'offline', link: FREE_MEAL_LINK },
    getReadyIndicator: expectText('meal.addToPlan'),
  },
  {
    name: 'meal-locked',
    parameters: { scenario: 'free', link: createMealLink('salmon-potato-wedges') },
    getReadyIndicator: expectText('meal.lockedMessage'),
  },
  {
    name: 'meal-unknown',
    parameters: { scenario: 'free', link: createMealLink('no-such-meal') },
    getReadyIndicator: expectText('meal.unknownMessage'),
  },
  {
    name: 'meal-bulk',
    parameters: { scenario: 'pro-empty', link: createMealLink('chicken-biryani-almonds') },
    getReadyIndicator: expectText('meal.kcalTargetHint'),
  },
  {
    name: 'meal-target-largest',
    parameters: { scenario: 'pro-empty', link: FREE_MEAL_LINK },
    steps: [tapTab('meal.kcalTarget'), fillField('meal.kcalTarget', '3000')],
    getReadyIndicator: expectText('meal.kcalTargetHint'),
  },
  {
    name: 'meal-target-incomplete',
    parameters: { scenario: 'pro-empty', link: FREE_MEAL_LINK },
    steps: [tapTab('meal.kcalTarget'), fillField('meal.kcalTarget', '5')],
    getReadyIndicator: expectText('validation.wholeNumberRange', { min: WILDCARD, max: WILDCARD }),
  },
  {
    name: 'meal-target-invalid',
    parameters: { scenario: 'pro-empty', link: FREE_MEAL_LINK },
    steps: [tapTab('meal.kcalTarget'), fillField('meal.kcalTarget', '5000')],
    getReadyIndicator: expectText('validation.wholeNumberRange', { min: WILDCARD, max: WILDCARD }),
  },
  {
    name: 'meal-cooked-with-booster',
    parameters: { scenario: 'pro-empty', link: FREE_MEAL_LINK },
    steps: [selectBooster, tapButton('meal.markCooked')],
    getReadyIndicator: expectText('meal.boosters'),
  },
  {
    name: 'meal-cooked-in-plan-toast',
    parameters: { scenario: 'pro-empty', link: createMealLink(BATCH_RECIPE_ID) },
    steps: [
      tapButton('meal.addToPlan'),
      selectTomorrow,
      tapButton('common.add'),
      tapButton('common.back'),
      tapTab('tabs.plan'),
      showTomorrow,
      tickBatchEntry,
      followBatchLink,
      tapButton('meal.cooked'),
    ],
    getReadyIndicator: expectText('meal.cookedInPlan'),
  },
  {
    name: 'meal-diet-conflict',
    parameters: { scenario: 'pro-strict-diet', link: FREE_MEAL_LINK },
    getReadyIndicator: expectText('meal.dietConflictDetail', { ingredients: WILDCARD }),
  },
  {
    name: 'meal-entry',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openBatchEntry],
    getReadyIndicator: expectText('common.save'),
  },
  {
    name: 'meal-entry-read-only',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openBatchEntry, refundSubscription],
    getReadyIndicator: expectText('pro.readOnly'),
  },
  {
    name: 'meal-entry-batch-cooking',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openBatchEntry, toggleBatchCooking],
    getReadyIndicator: expectText('meal.batchStorageNextDay'),
  },
  {
    name: 'meal-entry-discard-dialog',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openBatchEntry, selectBooster, tapButton('common.back')],
    getReadyIndicator: expectText('discard.title'),
  },
  {
    name: 'meal-entry-saved-toast',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'plan',
    steps: [openBatchEntry, selectBooster, tapButton('common.save')],
    getReadyIndicator: expectText('plan.saved'),
  },
  {
    name: 'add-to-plan-sheet',
    parameters: { scenario: 'pro-full-week', link: FREE_MEAL_LINK },
    steps: [tapButton('meal.addToPlan'), selectToday],
    getReadyIndicator: expectText('week.current'),
    scrollFractions: [1],
  },
  {
    name: 'add-to-plan-no-day',
    parameters: { scenario: 'pro-empty', link: FREE_MEAL_LINK },
    steps: [tapButton('meal.addToPlan'), tapButton('common.add')],
    getReadyIndicator: expectText('plan.chooseDay'),
  },
  {
    name: 'add-to-plan-full-day',
    parameters: { scenario: 'pro-edge-cases', link: FREE_MEAL_LINK },
    steps: [tapButton('meal.addToPlan'), selectToday],
    getReadyIndicator: expectText('plan.dayFull', { max: MAX_ENTRIES_PER_DAY }),
  },
  {
    name: 'add-to-plan-toast',
    parameters: { scenario: 'pro-empty', link: FREE_MEAL_LINK },
    steps: [tapButton('meal.addToPlan'), selectToday, tapButton('common.add')],
    getReadyIndicator: expectText('plan.added', { days: WILDCARD }),
  },
  {
    name: 'cook-first-step',
    parameters: { scenario: 'free', link: FREE_MEAL_LINK },
    steps: [tapButton('cook.title')],
    getReadyIndicator: expectText('cook.next'),
    scrollFractions: [1],
  },
  {
    name: 'cook-ingredients',
    parameters: { scenario: 'free', link: FREE_MEAL_LINK },
    steps: [tapButton('cook.title'), tapTab('meal.ingredients'), tickFirstIngredient],
    getReadyIndicator: expectText('cook.goToStep', { number: 1 }),
  },
  {
    name: 'cook-timers',
    parameters: { scenario: 'free', link: FREE_MEAL_LINK },
    steps: [
      tapButton('cook.title'),
      startTimer,
      advanceOneHour,
      tapButton('cook.next'),
      startTimer,
    ],
    getReadyIndicator: expectText('cook.timerDone'),
  },
  {
    name: 'cook-last-step',
    parameters: { scenario: 'free', link: FREE_MEAL_LINK },
    steps: [
      tapButton('cook.title'),
      tapButton('cook.next'),
      tapButton('cook.next'),
      tapButton('cook.next'),
    ],
    getReadyIndicator: expectText('meal.markCooked'),
  },
  {
    name: 'cook-leave-dialog',
    parameters: { scenario: 'free', link: FREE_MEAL_LINK },
    steps: [tapButton('cook.title'), startTimer, tapButton('common.close')],
    getReadyIndicator: expectText('cook.leaveTitle'),
  },
  {
    name: 'cook-finished-toast',
    parameters: { scenario: 'free', link: FREE_MEAL_LINK },
    steps: [
      tapButton('cook.title'),
      tapButton('cook.next'),
      tapButton('cook.next'),
      tapButton('cook.next'),
      tapButton('meal.markCooked'),
    ],
    getReadyIndicator: expectText('cook.cookedToast'),
  },
];
