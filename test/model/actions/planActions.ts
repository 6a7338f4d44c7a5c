import type { PlanEntry } from '../../../src/domain/planEntry';
import { buildPlanPreview, findSwapMeals } from '../../../src/store/plannerRequests';
import { toggleHighDay } from '../../../src/store/slices/planSlice';
import { setSelectedDate, shiftSelectedWeek } from '../../../src/store/slices/sessionSlice';
import { removePlanEntry, repeatLastWeek } from '../../../src/store/thunks/planThunks';
import { getRecipe, RECIPES } from '../../support/catalogue';
import { addDays, getMonday, listWeekDates } from '../reference/calendar';
import { isPro, toggleMember } from '../reference/model';
import { hasCapacity, listWeekEntries } from '../reference/plan';
import type { Simulation, Step } from '../simulation';
import {
  addEntries,
  addToRandomDays,
  createEntry,
  applyEditToModel,
  undoEdit,
  updateEntry,
} from './planEdits';
import {
  COMMON_RECIPES,
  hasVisibleEntry,
  listVisibleEntries,
  pickDate,
  pickInteger,
  pickItem,
  pickQuickMeal,
  pickRecipeMeal,
  pickSlot,
  pickVisibleEntry,
} from './randomValues';

function listCopiesOfLastWeek({ model }: Simulation): PlanEntry[] {
  return listWeekEntries(model.facts, addDays(model.selectedWeek, -7)).map(entry =>
    createEntry(entry, { date: addDays(entry.date, 7), slot: entry.slot }),
  );
}

function listFillableDates({ model }: Simulation): string[] {
  return listWeekDates(model.selectedWeek).filter(date => date >= model.today);
}

export const PLAN_ACTIONS: Record<string, Step> = {
  addRecipe: {
    weight: 10,
    runStep(simulation) {
      const recipe = pickItem(simulation, simulation.random() < 0.7 ? COMMON_RECIPES : RECIPES);
      addToRandomDays(simulation, pickRecipeMeal(simulation, recipe));
    },
  },
  addQuickEntry: {
    weight: 3,
    runStep(simulation) {
      const position = { date: pickDate(simulation), slot: pickSlot(simulation) };
      addEntries(simulation, [{ ...pickQuickMeal(simulation), ...position }]);
    },
  },
  copyEntry: {
    weight: 2,
    isAvailable: hasVisibleEntry,
    runStep: simulation => addToRandomDays(simulation, pickVisibleEntry(simulation)),
  },
  removeEntry: {
    weight: 10,
    isAvailable: hasVisibleEntry,
    runStep(simulation) {
      const entry = pickVisibleEntry(simulation);
      const result = simulation.store.dispatch(removePlanEntry(entry));
      applyEditToModel(simulation, { removed: [entry], added: [] }, result);
    },
  },
  moveEntry: {
    weight: 5,
    isAvailable: hasVisibleEntry,
    runStep(simulation) {
      const entry = pickVisibleEntry(simulation);
      updateEntry(simulation, entry, {
        ...entry,
        date: pickDate(simulation),
        slot: pickSlot(simulation),
      });
    },
  },
  editEntry: {
    weight: 3,
    isAvailable: hasVisibleEntry,
    runStep(simulation) {
      const entry = pickVisibleEntry(simulation);
      const meal =
        entry.kind === 'quick'
          ? pickQuickMeal(simulation)
          : pickRecipeMeal(simulation, getRecipe(entry.recipeId));
      updateEntry(simulation, entry, { ...entry, ...meal });
    },
  },
  // The planner has its own tests. Here its meals are input for both the app and the model.
  swapEntry: {
    weight: 2,
    isAvailable: hasVisibleEntry,
    runStep(simulation) {
      const entry = pickVisibleEntry(simulation);
      const seed = pickInteger(simulation, 0, 999);
      const [meal] = findSwapMeals(simulation.store.getState(), entry, seed, []);
      updateEntry(simulation, entry, { ...createEntry(meal, entry), id: entry.id });
    },
  },
  fillWeek: {
    weight: 1,
    isAvailable: simulation => isPro(simulation.model) && listFillableDates(simulation).length > 0,
    runStep(simulation) {
      const state = simulation.store.getState();
      const dates = listFillableDates(simulation);
      const seed = pickInteger(simulation, 0, 999);
      addEntries(
        simulation,
        buildPlanPreview(state, dates, state.settings.plannerOptions, seed).newEntries,
      );
      expect(simulation.undo).not.toBeNull();
    },
  },
  replaceWithLastWeek: {
    weight: 1,
    isAvailable: simulation => listCopiesOfLastWeek(simulation).length > 0,
    runStep(simulation) {
      const edit = {
        removed: listVisibleEntries(simulation),
        added: listCopiesOfLastWeek(simulation),
      };
      applyEditToModel(
        simulation,
        edit,
        simulation.store.dispatch(repeatLastWeek('replace')).result,
      );
    },
  },
  addLastWeek: {
    weight: 1,
    isAvailable: simulation => listCopiesOfLastWeek(simulation).length > 0,
    runStep(simulation) {
      const copies = listCopiesOfLastWeek(simulation);
      const entries = listVisibleEntries(simulation);
      const added: PlanEntry[] = [];
      for (const copy of copies)
        if (hasCapacity([...entries, ...added], copy.date)) added.push(copy);

      const { result, skippedCount } = simulation.store.dispatch(repeatLastWeek('add'));
      expect(skippedCount).toBe(copies.length - added.length);
      applyEditToModel(simulation, { removed: [], added }, result);
    },
  },
  undoEdit: { weight: 10, isAvailable: ({ undo }) => undo !== null, runStep: undoEdit },
  toggleHighDay: {
    weight: 3,
    runStep(simulation) {
      const { model, store } = simulation;
      const date = pickDate(simulation);
      store.dispatch(toggleHighDay(date));
      if (isPro(model)) model.facts.highDays = toggleMember(model.facts.highDays, date);
    },
  },
  switchWeek: {
    weight: 2,
    runStep(simulation) {
      const weekCount = pickItem(simulation, [-1, 1]);
      simulation.store.dispatch(shiftSelectedWeek(weekCount));
      simulation.model.selectedWeek = addDays(simulation.model.selectedWeek, 7 * weekCount);
    },
  },
  showToday: {
    weight: 3,
    runStep({ model, store }) {
      store.dispatch(setSelectedDate(model.today));
      model.selectedWeek = getMonday(model.today);
    },
  },
};
