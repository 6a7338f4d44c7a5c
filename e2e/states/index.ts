import { BACKUP_STATES } from './backup';
import { EXPLORE_STATES } from './explore';
import { FILL_STATES } from './fill';
import { GROCERY_STATES } from './grocery';
import { ME_STATES } from './me';
import { MEAL_STATES } from './meal';
import { PAYWALL_STATES } from './paywall';
import { PLAN_STATES } from './plan';
import { STARTUP_STATES } from './startup';
import type { AppState } from './types';

/** The table that both the state checks and the screenshots iterate over. */
export const APP_STATES: AppState[] = [
  ...STARTUP_STATES,
  ...EXPLORE_STATES,
  ...MEAL_STATES,
  ...PLAN_STATES,
  ...FILL_STATES,
  ...GROCERY_STATES,
  ...PAYWALL_STATES,
  ...ME_STATES,
  ...BACKUP_STATES,
];
