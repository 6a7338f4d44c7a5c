import type { PlanEntry, RecipeEntry } from '../../../src/domain/planEntry';
import { isPro } from './model';
import type { Facts, Model } from './model';

function hasLog({ cookLogs }: Facts, date: string, recipeId: string): boolean {
  return cookLogs.some(log => log.date === date && log.recipeId === recipeId);
}

function addLog(facts: Facts, date: string, recipeId: string): void {
  if (!hasLog(facts, date, recipeId)) facts.cookLogs.push({ date, recipeId });
}

function listRecipeEntries({ entries }: Facts, recipeId: string): RecipeEntry[] {
  return entries
    .filter(entry => entry.kind === 'recipe')
    .filter(entry => entry.recipeId === recipeId);
}

function removeUnsharedLog(facts: Facts, date: string, recipeId: string): void {
  if (listRecipeEntries(facts, recipeId).some(entry => entry.cookLogDate === date)) return;
  facts.cookLogs = facts.cookLogs.filter(log => log.date !== date || log.recipeId !== recipeId);
}

function replaceEntry(facts: Facts, newEntry: PlanEntry): void {
  facts.entries = facts.entries.map(entry => (entry.id === newEntry.id ? newEntry : entry));
}

export function toggleEntryMark(model: Model, entry: PlanEntry): void {
  if (!isPro(model)) return;
  const { facts, today } = model;
  const { cookLogDate, ...unloggedEntry } = entry;
  if (entry.kind === 'quick') {
    replaceEntry(facts, { ...entry, cooked: !entry.cooked });
  } else if (cookLogDate) {
    replaceEntry(facts, { ...unloggedEntry, cooked: false });
    removeUnsharedLog(facts, cookLogDate, entry.recipeId);
  } else {
    const logDate = entry.date > today ? today : entry.date;
    replaceEntry(facts, { ...entry, cooked: true, cookLogDate: logDate });
    addLog(facts, logDate, entry.recipeId);
  }
}

/** In slot order. Without Pro, the plan is read-only and Mark cooked changes the log alone. */
function listMarkableEntries(model: Model, recipeId: string): RecipeEntry[] {
  if (!isPro(model)) return [];
  const entries = listRecipeEntries(model.facts, recipeId);
  return ['breakfast', 'lunch', 'dinner', 'snack'].flatMap(slot =>
    entries.filter(entry => entry.date === model.today && entry.slot === slot),
  );
}

/** The state of Mark cooked outside the plan. */
export function isCookedToday(model: Model, recipeId: string): boolean {
  return (
    hasLog(model.facts, model.today, recipeId) &&
    listMarkableEntries(model, recipeId).every(entry => entry.cooked)
  );
}

/** Mark cooked outside the plan concerns today's log, and never the log of another date. */
export function toggleRecipeMark(model: Model, recipeId: string): void {
  const { facts, today } = model;
  const entries = listMarkableEntries(model, recipeId);
  if (isCookedToday(model, recipeId)) {
    const entry = entries.find(({ cookLogDate }) => cookLogDate === today);
    if (entry) toggleEntryMark(model, entry);
    else removeUnsharedLog(facts, today, recipeId);
  } else {
    const entry = entries.find(({ cooked }) => !cooked);
    if (entry) toggleEntryMark(model, entry);
    else addLog(facts, today, recipeId);
  }
}

/** Gives an earlier version of an entry the mark that the same recipe has in the plan now. */
export function copyCurrentMark({ entries }: Facts, oldEntry: PlanEntry): PlanEntry {
  const getRecipeId = (entry: PlanEntry) => (entry.kind === 'recipe' ? entry.recipeId : null);
  const entry = entries.find(({ id }) => id === oldEntry.id);
  if (!entry || getRecipeId(entry) !== getRecipeId(oldEntry)) return oldEntry;
  return { ...oldEntry, cooked: entry.cooked, cookLogDate: entry.cookLogDate };
}
