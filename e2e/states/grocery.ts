import { AT_HOME_INGREDIENT_ID, LONG_ITEM_NAME } from '../../dev/scenarios/edgeCases';
import { MAX_CUSTOM_ITEMS_PER_WEEK } from '../../src/domain/userData';
import { WILDCARD } from '../support/AppDriver';
import { scrollToFraction, waitUntilSettled } from '../support/inspection';
import { expectText, fillField, openOptions, tapButton } from './steps';
import type { AppState, Step } from './types';

const openLongItem: Step = app => openOptions(app, LONG_ITEM_NAME);
const expandAtHomeSection: Step = async app => {
  await waitUntilSettled(app.page);
  // The section is the list's footer, which moves until the virtualised rows above it are mounted.
  let hasMoved = true;
  while (hasMoved) hasMoved = await scrollToFraction(app.page, 1);
  await app.tapControl(`${app.t('grocery.alwaysAtHome')} (1)`);
};
const openFirstRow: Step = app => openOptions(app, WILDCARD);
const openAtHomeRow: Step = app =>
  app.tapControl(app.formatter.getIngredientName(AT_HOME_INGREDIENT_ID));

export const GROCERY_STATES: AppState[] = [
  {
    name: 'grocery-locked',
    parameters: { scenario: 'free' },
    tab: 'grocery',
    getReadyIndicator: expectText('pro.groceryTitle'),
  },
  {
    name: 'grocery-empty',
    parameters: { scenario: 'pro-empty' },
    tab: 'grocery',
    getReadyIndicator: expectText('grocery.emptyTitle'),
  },
  {
    name: 'grocery-list',
    parameters: { scenario: 'pro-full-week' },
    tab: 'grocery',
    getReadyIndicator: expectText('grocery.estimatedTotal'),
    scrollFractions: [1],
  },
  {
    name: 'grocery-read-only',
    parameters: { scenario: 'subscription-expired' },
    tab: 'grocery',
    getReadyIndicator: expectText('pro.readOnly'),
  },
  {
    name: 'grocery-long-name-outdated-ticks',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'grocery',
    getReadyIndicator: () => LONG_ITEM_NAME,
  },
  {
    name: 'grocery-at-home',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'grocery',
    steps: [expandAtHomeSection],
    getReadyIndicator: app => app.formatter.getIngredientName(AT_HOME_INGREDIENT_ID),
  },
  {
    name: 'grocery-ingredient-sheet',
    parameters: { scenario: 'pro-full-week' },
    tab: 'grocery',
    steps: [openFirstRow],
    getReadyIndicator: expectText('grocery.neededFor'),
  },
  {
    name: 'grocery-staple-sheet',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'grocery',
    steps: [expandAtHomeSection, openAtHomeRow],
    getReadyIndicator: expectText('grocery.alwaysAtHomeHint'),
  },
  {
    name: 'grocery-item-sheet',
    parameters: { scenario: 'pro-empty' },
    tab: 'grocery',
    steps: [tapButton('grocery.addItem')],
    getReadyIndicator: expectText('grocery.aisle'),
    scrollFractions: [1],
  },
  {
    name: 'grocery-item-name-too-long',
    parameters: { scenario: 'pro-empty' },
    tab: 'grocery',
    steps: [
      tapButton('grocery.addItem'),
      fillField('common.name', LONG_ITEM_NAME.repeat(2)),
      tapButton('common.add'),
    ],
    getReadyIndicator: expectText('validation.nameTooLong', { max: WILDCARD }),
  },
  {
    name: 'grocery-item-edit-sheet',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'grocery',
    steps: [openLongItem],
    getReadyIndicator: expectText('grocery.editItem'),
  },
  {
    name: 'grocery-item-added-toast',
    parameters: { scenario: 'pro-empty' },
    tab: 'grocery',
    steps: [
      tapButton('grocery.addItem'),
      fillField('common.name', 'Espresso'),
      tapButton('common.add'),
    ],
    getReadyIndicator: expectText('grocery.itemAdded', { aisle: WILDCARD }),
  },
  {
    name: 'grocery-item-deleted-toast',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'grocery',
    steps: [openLongItem, tapButton('common.delete')],
    getReadyIndicator: expectText('grocery.itemDeleted'),
  },
  {
    name: 'grocery-item-limit-toast',
    parameters: { scenario: 'pro-edge-cases' },
    tab: 'grocery',
    steps: [tapButton('week.showNext'), tapButton('grocery.addItem')],
    getReadyIndicator: expectText('grocery.itemLimit', { max: MAX_CUSTOM_ITEMS_PER_WEEK }),
  },
  {
    name: 'grocery-share-failed-toast',
    parameters: { scenario: 'pro-edge-cases', failing: 'sharing' },
    tab: 'grocery',
    steps: [tapButton('grocery.share')],
    getReadyIndicator: expectText('common.shareFailed'),
  },
];
