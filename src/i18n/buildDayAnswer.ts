import { weakMapMemoize } from '@reduxjs/toolkit';
import { SLOTS } from '../domain/planEntry';
import type { PlanEntry, Slot } from '../domain/planEntry';
import type { Formatter } from './getFormatter';

/** Cached, because each edit of the plan rebuilds its day's answer for the voice assistant. */
const formatSlotLine = weakMapMemoize(
  ({ t }: Formatter, slot: Slot, names: string): string =>
    `${t('common.labelledValue', { label: t(`slots.${slot}`), value: names })}.`,
);

/** The answer to "What am I eating today?" for one day's `entries`, one line per slot. */
export function buildDayAnswer(entries: readonly PlanEntry[], formatter: Formatter): string {
  const { t, getMealName } = formatter;
  if (entries.length === 0) return t('voice.nothingPlanned');
  return SLOTS.flatMap(slot => {
    const names = entries.filter(entry => entry.slot === slot).map(getMealName);
    return names.length === 0 ? [] : formatSlotLine(formatter, slot, names.join(', '));
  }).join('\n');
}
