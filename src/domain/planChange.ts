import type { Catalogue } from './catalogue';
import { getWeekDates, getWeekStart } from './dates';
import type { DateKey } from './dates';
import { sumMealGrams, takeEntriesWithinLimit } from './planEntry';
import type { PlanEntry } from './planEntry';
import type { Week } from './userData';

/** Every edit of plan entries. Swapping `added` and `removed` gives its undo. */
export interface PlanChange {
  removed: PlanEntry[];
  /** An entry whose id is also in `removed` replaces that entry at its index. */
  added: PlanEntry[];
  /** Set by an undo: the ticks that the original change dropped, by week start. */
  restoredTicks?: Record<DateKey, Week['tickedGrams']>;
}

export function listChangedWeeks({ added, removed }: PlanChange): DateKey[] {
  const dates = new Set([...added, ...removed].map(entry => entry.date));
  return Array.from(new Set(Array.from(dates, getWeekStart)));
}

function changeEntries(entries: PlanEntry[], weekStart: DateKey, change: PlanChange): PlanEntry[] {
  const weekDates = getWeekDates(weekStart);
  const additions = change.added.filter(entry => weekDates.includes(entry.date));
  const keptEntries = entries.flatMap(entry => {
    if (!change.removed.some(({ id }) => id === entry.id)) return entry;
    return additions.find(({ id, date }) => id === entry.id && date === entry.date) ?? [];
  });
  const newEntries = additions.filter(entry => !keptEntries.some(({ id }) => id === entry.id));
  return [...keptEntries, ...takeEntriesWithinLimit(keptEntries, newEntries)];
}

/** Drops the ticks of ingredients that no entry needs. */
function pruneTicks(
  tickedGrams: Week['tickedGrams'],
  entries: PlanEntry[],
  catalogue: Catalogue,
): Week['tickedGrams'] {
  const neededGrams = sumMealGrams(entries, catalogue);
  return Object.fromEntries(Object.entries(tickedGrams).filter(([id]) => neededGrams.has(id)));
}

/** Returns the changed fields of `week`. An addition past the daily limit is left out. */
export function applyChangeToWeek(
  week: Week,
  weekStart: DateKey,
  change: PlanChange,
  catalogue: Catalogue,
): Pick<Week, 'entries' | 'tickedGrams'> {
  const entries = changeEntries(week.entries, weekStart, change);
  if (change.removed.length === 0 && !change.restoredTicks) {
    return { entries, tickedGrams: week.tickedGrams };
  }
  const tickedGrams = { ...change.restoredTicks?.[weekStart], ...week.tickedGrams };
  return { entries, tickedGrams: pruneTicks(tickedGrams, entries, catalogue) };
}

/** The ticks that `before` has and `after` lacks. */
export function findDroppedTicks(before: Week, after: Week): Week['tickedGrams'] {
  return Object.fromEntries(
    Object.entries(before.tickedGrams).filter(([id]) => !(id in after.tickedGrams)),
  );
}
