import { WILDCARD } from '../support/AppDriver';
import { expectText, fillField, tapButton, toggleFilter } from './steps';
import type { AppState } from './types';

export const EXPLORE_STATES: AppState[] = [
  {
    name: 'explore-free',
    parameters: { scenario: 'free' },
    getReadyIndicator: expectText('explore.bulkTitle'),
    scrollFractions: [1],
  },
  {
    name: 'explore-pro',
    parameters: { scenario: 'pro-full-week' },
    getReadyIndicator: expectText('explore.bulkTitle'),
  },
  {
    name: 'explore-offline',
    parameters: { scenario: 'free', photos: 'offline' },
    getReadyIndicator: app => app.page.getByTestId('blurhash').first(),
  },
  {
    name: 'explore-filtered',
    parameters: { scenario: 'free' },
    steps: [toggleFilter('filters.under500Kcal'), toggleFilter('filters.quick')],
    getReadyIndicator: expectText('common.clear'),
  },
  {
    name: 'explore-bulk',
    parameters: { scenario: 'free' },
    steps: [tapButton('explore.bulkTitle')],
    getReadyIndicator: expectText('common.clear'),
  },
  {
    name: 'explore-no-matches',
    parameters: { scenario: 'free' },
    steps: [toggleFilter('filters.under500Kcal'), toggleFilter('filters.bulk')],
    getReadyIndicator: expectText('explore.noMatches'),
  },
  {
    name: 'explore-search-empty',
    parameters: { scenario: 'free' },
    steps: [tapButton('explore.search')],
    getReadyIndicator: app => app.findControls(app.t('explore.search'), 'textbox'),
  },
  {
    name: 'explore-search-results',
    parameters: { scenario: 'free' },
    steps: [tapButton('explore.search'), fillField('explore.search', 'tofu')],
    getReadyIndicator: expectText('explore.resultCount', { shown: WILDCARD, total: WILDCARD }),
  },
  {
    name: 'explore-search-no-results',
    parameters: { scenario: 'free' },
    steps: [tapButton('explore.search'), fillField('explore.search', 'xyzzy '.repeat(16))],
    getReadyIndicator: expectText('explore.noSearchResults'),
  },
  {
    name: 'explore-hidden-by-diet',
    parameters: { scenario: 'pro-strict-diet' },
    getReadyIndicator: expectText('diet.noMeals'),
  },
  {
    name: 'favourites',
    parameters: { scenario: 'pro-full-week' },
    tab: 'favourites',
    getReadyIndicator: expectText('favourites.count', { count: 6 }),
    scrollFractions: [1],
  },
  {
    name: 'favourites-empty',
    parameters: { scenario: 'pro-empty' },
    tab: 'favourites',
    getReadyIndicator: expectText('favourites.emptyTitle'),
  },
  {
    name: 'favourites-locked',
    parameters: { scenario: 'subscription-expired' },
    tab: 'favourites',
    getReadyIndicator: expectText('favourites.count', { count: 6 }),
  },
  {
    name: 'favourites-diet-conflict',
    parameters: { scenario: 'pro-strict-diet' },
    tab: 'favourites',
    getReadyIndicator: expectText('meal.dietConflict'),
  },
];
