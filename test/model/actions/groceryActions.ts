import type { Aisle } from '../../../src/domain/catalogue';
import {
  deleteCustomItem,
  saveCustomItem,
  toggleGroceryTick,
} from '../../../src/store/slices/planSlice';
import { toggleAlwaysAtHome } from '../../../src/store/slices/settingsSlice';
import { INGREDIENTS } from '../../support/catalogue';
import { roundHalfUp } from '../reference/figures';
import { isPro, toggleMember } from '../reference/model';
import type { Facts } from '../reference/model';
import { sumWeekGrams } from '../reference/plan';
import type { Simulation, Step } from '../simulation';
import { listVisibleEntries, NAMES, pickItem } from './randomValues';

const PANTRY_STAPLES = INGREDIENTS.filter(ingredient => ingredient.isPantryStaple);

function listVisibleItems({ model }: Simulation): Facts['customItems'] {
  return model.facts.customItems.filter(item => item.weekStart === model.selectedWeek);
}

function hasVisibleItem(simulation: Simulation): boolean {
  return listVisibleItems(simulation).length > 0;
}

export const GROCERY_ACTIONS: Record<string, Step> = {
  toggleTick: {
    weight: 10,
    isAvailable: simulation => listVisibleEntries(simulation).some(({ kind }) => kind === 'recipe'),
    runStep(simulation) {
      const { facts, selectedWeek: weekStart } = simulation.model;
      const [ingredientId, grams] = pickItem(
        simulation,
        Object.entries(sumWeekGrams(facts, weekStart)),
      );
      simulation.store.dispatch(toggleGroceryTick({ weekStart, ingredientId, grams }));
      if (!isPro(simulation.model)) return;

      const oldTick = facts.ticks.find(
        tick => tick.weekStart === weekStart && tick.ingredientId === ingredientId,
      );
      facts.ticks = facts.ticks.filter(tick => tick !== oldTick);
      // A tap on a row that says "200 g more" ticks the rest. Otherwise it toggles the tick.
      const isRemainderNeeded = !oldTick || roundHalfUp(grams) > roundHalfUp(oldTick.grams);
      if (isRemainderNeeded) facts.ticks.push({ weekStart, ingredientId, grams });
    },
  },
  addCustomItem: {
    weight: 2,
    runStep(simulation) {
      const { facts, selectedWeek: weekStart } = simulation.model;
      const item = {
        id: `item-${simulation.random()}`,
        name: pickItem(simulation, NAMES),
        aisle: pickItem<Aisle | null>(simulation, [null, 'produce', 'frozen']),
        ticked: false,
      };
      simulation.store.dispatch(saveCustomItem({ weekStart, item }));
      if (isPro(simulation.model)) facts.customItems.push({ weekStart, ...item });
    },
  },
  editCustomItem: {
    weight: 2,
    isAvailable: hasVisibleItem,
    runStep(simulation) {
      const modelItem = pickItem(simulation, listVisibleItems(simulation));
      const { weekStart, id, aisle, ticked } = modelItem;
      const item = { id, aisle, name: pickItem(simulation, NAMES), ticked: !ticked };
      simulation.store.dispatch(saveCustomItem({ weekStart, item }));
      if (isPro(simulation.model)) Object.assign(modelItem, item);
    },
  },
  deleteCustomItem: {
    weight: 2,
    isAvailable: hasVisibleItem,
    runStep(simulation) {
      const { facts } = simulation.model;
      const { weekStart, id } = pickItem(simulation, listVisibleItems(simulation));
      simulation.store.dispatch(deleteCustomItem({ weekStart, id }));
      if (isPro(simulation.model))
        facts.customItems = facts.customItems.filter(item => item.id !== id);
    },
  },
  toggleAlwaysAtHome: {
    weight: 1,
    runStep(simulation) {
      const { settings } = simulation.model.facts;
      const { id } = pickItem(simulation, PANTRY_STAPLES);
      simulation.store.dispatch(toggleAlwaysAtHome(id));
      if (!isPro(simulation.model)) return;
      settings.alwaysAtHomeIngredientIds = toggleMember(settings.alwaysAtHomeIngredientIds, id);
    },
  },
};
