import type { Meal, PlanEntry, PlanPosition } from '../../../src/domain/planEntry';
import {
  addPlanEntries,
  undoPlanChange,
  updatePlanEntry,
} from '../../../src/store/thunks/planThunks';
import type { PlanChangeResult } from '../../../src/store/thunks/planThunks';
import { copyCurrentMark } from '../reference/cooking';
import { applyEdit, findRejectionStatus } from '../reference/plan';
import type { Edit } from '../reference/plan';
import type { Simulation } from '../simulation';
import { pickDate, pickInteger, pickSlot } from './randomValues';

/** An uncooked entry, whose id the app has yet to choose. */
export function createEntry(meal: Meal, { date, slot }: PlanPosition): PlanEntry {
  const entry: PlanEntry = { ...meal, id: '', date, slot, cooked: false };
  delete entry.cookLogDate;
  return entry;
}

/** Applies `edit` to the model, given the `result` of the same edit in the app. */
export function applyEditToModel(
  simulation: Simulation,
  { removed, added }: Edit,
  result: PlanChangeResult,
): void {
  expect(result.status).toBe(
    findRejectionStatus(simulation.model, { removed, added }) ?? 'applied',
  );
  simulation.undo = null;
  if (result.status !== 'applied') return;

  const appIds = result.undoChange.removed.map(({ id }) => id);
  const edit = {
    removed,
    added: added.map((entry, index) => ({ ...entry, id: entry.id || appIds[index] })),
  };
  const droppedTicks = applyEdit(simulation.model.facts, edit);
  simulation.undo = { appChange: result.undoChange, edit, droppedTicks };
}

export function addEntries(simulation: Simulation, meals: (Meal & PlanPosition)[]): void {
  const added = meals.map(meal => createEntry(meal, meal));
  applyEditToModel(
    simulation,
    { removed: [], added },
    simulation.store.dispatch(addPlanEntries(meals)),
  );
}

/** Adds `meal` to one, two or three days at once. */
export function addToRandomDays(simulation: Simulation, meal: Meal): void {
  const slot = pickSlot(simulation);
  const dates = Array.from({ length: pickInteger(simulation, 1, 3) }, () => pickDate(simulation));
  addEntries(
    simulation,
    [...new Set(dates)].map(date => ({ ...meal, date, slot })),
  );
}

export function updateEntry(simulation: Simulation, entry: PlanEntry, newEntry: PlanEntry): void {
  const result = simulation.store.dispatch(updatePlanEntry(entry, newEntry));
  applyEditToModel(simulation, { removed: [entry], added: [newEntry] }, result);
}

/** Undo reverts the edit alone: a cooked mark that changed since then stays as it is now. */
export function undoEdit(simulation: Simulation): void {
  const { model, store, undo } = simulation;
  if (!undo) throw new Error('simulation.undo is null');
  simulation.undo = null;

  const added = undo.edit.removed.map(entry => copyCurrentMark(model.facts, entry));
  const edit = { removed: undo.edit.added, added };
  const { status } = store.dispatch(undoPlanChange(undo.appChange));
  expect(status).toBe(findRejectionStatus(model, edit) ?? 'applied');
  if (status !== 'applied') return;
  applyEdit(model.facts, edit);
  model.facts.ticks.push(...undo.droppedTicks);
}
