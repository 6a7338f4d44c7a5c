import type { Catalogue } from './catalogue';
import type { DateKey } from './dates';
import { calculateDayGoal, getProteinStatus } from './dayGoal';
import type { GoalSettings, ProteinStatus } from './dayGoal';
import { calculateIntake, getEntriesOnDate } from './planEntry';
import type { Intake, PlanEntry } from './planEntry';
import type { Week } from './userData';

export interface DaySummary {
  date: DateKey;
  /** In slot order. */
  entries: PlanEntry[];
  isHighDay: boolean;
  goal: Intake;
  planned: Intake;
  /** The cooked share of `planned`. */
  eaten: Intake;
  proteinStatus: ProteinStatus;
}

export function summarizeDay(
  date: DateKey,
  week: Pick<Week, 'entries' | 'highDays'>,
  goalSettings: GoalSettings,
  catalogue: Catalogue,
): DaySummary {
  const entries = getEntriesOnDate(week.entries, date);
  const cookedEntries = entries.filter(entry => entry.cooked);
  const isHighDay = week.highDays.includes(date);
  const goal = calculateDayGoal(goalSettings, isHighDay);
  const planned = calculateIntake(entries, catalogue);
  return {
    date,
    entries,
    isHighDay,
    goal,
    planned,
    eaten: calculateIntake(cookedEntries, catalogue),
    proteinStatus: getProteinStatus(planned.protein, goal.protein),
  };
}
