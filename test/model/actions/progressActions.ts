import type { Focus } from '../../../src/domain/settings';
import { selectIsCookedToday } from '../../../src/store/selectors/planSelectors';
import {
  dismissSuggestion,
  resetGoalAdjustment,
  saveGoals,
} from '../../../src/store/slices/settingsSlice';
import { deleteWeight, saveWeight } from '../../../src/store/slices/weightsSlice';
import { setEntryCooked, setRecipeCooked } from '../../../src/store/thunks/cookingThunks';
import { applyGoalSuggestion } from '../../../src/store/thunks/goalThunks';
import { addDays, getDayNumber } from '../reference/calendar';
import { isCookedToday, toggleEntryMark, toggleRecipeMark } from '../reference/cooking';
import { suggestKcalChange } from '../reference/figures';
import type { Simulation, Step } from '../simulation';
import {
  COMMON_RECIPES,
  hasVisibleEntry,
  pickInteger,
  pickItem,
  pickVisibleEntry,
} from './randomValues';

/** A noisy sine (2 kg, 63 days), whose slope crosses every threshold of the rules. */
function pickKg(simulation: Simulation, date: string): number {
  const waveTenths = Math.round(20 * Math.sin(getDayNumber(date) / 10));
  return (800 + waveTenths + pickInteger(simulation, -2, 2)) / 10;
}

export const PROGRESS_ACTIONS: Record<string, Step> = {
  toggleEntryMark: {
    weight: 10,
    isAvailable: hasVisibleEntry,
    runStep(simulation) {
      const entry = pickVisibleEntry(simulation);
      simulation.store.dispatch(setEntryCooked(entry, !entry.cooked));
      toggleEntryMark(simulation.model, entry);
    },
  },
  toggleRecipeMark: {
    weight: 6,
    runStep(simulation) {
      const { model, store } = simulation;
      const plannedIds = model.facts.entries.flatMap(entry =>
        entry.kind === 'recipe' && entry.date === model.today ? entry.recipeId : [],
      );
      const id = pickItem(simulation, [...plannedIds, pickItem(simulation, COMMON_RECIPES).id]);
      for (let tapCount = pickInteger(simulation, 1, 2); tapCount > 0; tapCount -= 1) {
        const isCooked = isCookedToday(model, id);
        expect(selectIsCookedToday(store.getState(), id)).toBe(isCooked);
        store.dispatch(setRecipeCooked(id, !isCooked));
        toggleRecipeMark(model, id);
      }
    },
  },
  saveWeight: {
    weight: 10,
    runStep(simulation) {
      const { facts, today } = simulation.model;
      const date = addDays(today, -pickItem(simulation, [0, pickInteger(simulation, 1, 21)]));
      const weight = { date, kg: pickKg(simulation, date) };
      simulation.store.dispatch(saveWeight(weight));
      facts.weights = [...facts.weights.filter(other => other.date !== date), weight];
    },
  },
  deleteWeight: {
    weight: 2,
    isAvailable: ({ model }) => model.facts.weights.length > 0,
    runStep(simulation) {
      const { facts } = simulation.model;
      const { date } = pickItem(simulation, facts.weights);
      simulation.store.dispatch(deleteWeight(date));
      facts.weights = facts.weights.filter(weight => weight.date !== date);
    },
  },
  saveGoals: {
    weight: 1,
    runStep(simulation) {
      const { today, facts } = simulation.model;
      const { settings } = facts;
      const goals = {
        kcalGoal: pickItem(simulation, [settings.kcalGoal, 1200, 1299, 1999, 5000]),
        proteinGoal: pickInteger(simulation, 40, 400),
        focus: pickItem<Focus>(simulation, [
          settings.focus,
          settings.focus,
          'cut',
          'maintain',
          'bulk',
        ]),
      };
      simulation.store.dispatch(saveGoals({ goals, today }));
      if (goals.kcalGoal !== settings.kcalGoal) settings.goalAdjustment = 0;
      if (goals.focus !== settings.focus) settings.suggestionResumeDate = addDays(today, 14);
      Object.assign(settings, goals);
    },
  },
  // Also without a suggestion, as after a double tap.
  applySuggestion: {
    weight: 3,
    runStep({ model, store }) {
      store.dispatch(applyGoalSuggestion());
      const kcalChange = suggestKcalChange(model);
      if (kcalChange === null) return;
      model.facts.settings.goalAdjustment += kcalChange;
      model.facts.settings.suggestionResumeDate = addDays(model.today, 14);
    },
  },
  dismissSuggestion: {
    weight: 2,
    isAvailable: ({ model }) => suggestKcalChange(model) !== null,
    runStep({ model, store }) {
      store.dispatch(dismissSuggestion({ today: model.today }));
      model.facts.settings.suggestionResumeDate = addDays(model.today, 7);
    },
  },
  resetAdjustment: {
    weight: 0.5,
    isAvailable: ({ model }) => model.facts.settings.goalAdjustment !== 0,
    runStep({ model, store }) {
      store.dispatch(resetGoalAdjustment());
      model.facts.settings.goalAdjustment = 0;
    },
  },
};
