import { createSlice, current, isDraft } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { catalogue } from '../../data/catalogue';
import type { CookLog } from '../../domain/cookLog';
import { getWeekStart } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { getMissingGrams } from '../../domain/grocery';
import { deletePeriod, getPeriod, setPeriod } from '../../domain/periodMap';
import type { PeriodMap } from '../../domain/periodMap';
import { applyChangeToWeek, listChangedWeeks } from '../../domain/planChange';
import type { PlanChange } from '../../domain/planChange';
import type { EntryReference, PlanEntry } from '../../domain/planEntry';
import { toggleItem } from '../../domain/toggleItem';
import { createEmptyWeek, isWeekEmpty, MAX_CUSTOM_ITEMS_PER_WEEK } from '../../domain/userData';
import type { CustomGroceryItem, Week } from '../../domain/userData';

type Plan = PeriodMap<Week>;
type WeekAction<Payload> = PayloadAction<Payload & { weekStart: DateKey }>;

/** Runs `mutateWeek` on the week that contains `date`, and stores the week unless it is empty. */
function updateWeek(plan: Plan, date: DateKey, mutateWeek: (week: Week) => void): void {
  const weekStart = getWeekStart(date);
  const week = getPeriod(plan, weekStart) ?? createEmptyWeek();
  mutateWeek(week);
  if (isWeekEmpty(week)) deletePeriod(plan, weekStart);
  else setPeriod(plan, weekStart, week);
}

function findEntry(plan: Plan, { id, date }: EntryReference): PlanEntry | undefined {
  return getPeriod(plan, getWeekStart(date))?.entries.find(entry => entry.id === id);
}

const initialState: Plan = {};

/** The plan and its grocery state. The root reducer ignores these actions without Pro. */
export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    applyPlanChange(plan, { payload: change }: PayloadAction<PlanChange>) {
      for (const weekStart of listChangedWeeks(change)) {
        updateWeek(plan, weekStart, week => {
          // Reading a plain snapshot avoids one proxy per entry.
          const snapshot = isDraft(week) ? current(week) : week;
          Object.assign(week, applyChangeToWeek(snapshot, weekStart, change, catalogue));
        });
      }
    },
    markEntryCooked(plan, action: PayloadAction<{ entry: EntryReference; log: CookLog | null }>) {
      const entry = findEntry(plan, action.payload.entry);
      if (!entry) return;
      entry.cooked = true;
      if (action.payload.log) entry.cookLogDate = action.payload.log.date;
    },
    unmarkEntryCooked(
      plan,
      action: PayloadAction<{ entry: EntryReference; removedLog: CookLog | null }>,
    ) {
      const entry = findEntry(plan, action.payload.entry);
      if (!entry) return;
      entry.cooked = false;
      delete entry.cookLogDate;
    },
    toggleHighDay(plan, { payload: date }: PayloadAction<DateKey>) {
      updateWeek(plan, date, week => {
        week.highDays = toggleItem(week.highDays, date);
      });
    },
    toggleGroceryTick(plan, { payload }: WeekAction<{ ingredientId: string; grams: number }>) {
      updateWeek(plan, payload.weekStart, ({ tickedGrams }) => {
        const { ingredientId, grams } = payload;
        // A tap on a row that has grown since its tick marks the rest as bought.
        const isComplete =
          ingredientId in tickedGrams && getMissingGrams(grams, tickedGrams[ingredientId]) === 0;
        if (isComplete) delete tickedGrams[ingredientId];
        else tickedGrams[ingredientId] = grams;
      });
    },
    saveCustomItem(plan, { payload }: WeekAction<{ item: CustomGroceryItem }>) {
      updateWeek(plan, payload.weekStart, ({ customItems }) => {
        const index = customItems.findIndex(({ id }) => id === payload.item.id);
        if (index >= 0) customItems[index] = payload.item;
        else if (customItems.length < MAX_CUSTOM_ITEMS_PER_WEEK) customItems.push(payload.item);
      });
    },
    deleteCustomItem(plan, { payload }: WeekAction<{ id: string }>) {
      updateWeek(plan, payload.weekStart, week => {
        week.customItems = week.customItems.filter(({ id }) => id !== payload.id);
      });
    },
  },
});

export const {
  applyPlanChange,
  deleteCustomItem,
  markEntryCooked,
  saveCustomItem,
  toggleGroceryTick,
  toggleHighDay,
  unmarkEntryCooked,
} = planSlice.actions;
