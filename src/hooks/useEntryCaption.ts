import { catalogue } from '../data/catalogue';
import { findCookingDate } from '../domain/leftovers';
import type { PlanEntry } from '../domain/planEntry';
import { useAppSelector } from '../store/hooks';
import { useFormatter } from './useFormatter';

/** The entry's slot and, with "cook once, eat twice" on, the day whose leftovers it is. */
export function useEntryCaption(entry: PlanEntry, weekEntries: readonly PlanEntry[]): string {
  const { t, formatWeekdayList } = useFormatter();
  const isCookingOnce = useAppSelector(state => state.settings.plannerOptions.cookOnceEatTwice);
  const cookingDate = isCookingOnce ? findCookingDate(entry, weekEntries, catalogue) : undefined;
  const slotName = t(`slots.${entry.slot}`);
  return cookingDate
    ? `${slotName} · ${t('plan.leftovers', { days: formatWeekdayList([cookingDate]) })}`
    : slotName;
}
