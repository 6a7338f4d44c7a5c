import { SLOTS } from '../domain/planEntry';
import type { PlanEntry } from '../domain/planEntry';
import type { Formatter } from './getFormatter';

/** The answer to "What am I eating today?" for one day's `entries`, one line per slot. */
export function buildDayAnswer(
  entries: readonly PlanEntry[],
  { t, getMealName }: Formatter,
): string {
  if (entries.length === 0) return t('voice.nothingPlanned');
  return SLOTS.flatMap(slot => {
    const names = entries.filter(entry => entry.slot === slot).map(getMealName);
    if (names.length === 0) return [];
    return `${t('common.labelledValue', { label: t(`slots.${slot}`), value: names.join(', ') })}.`;
  }).join('\n');
}
