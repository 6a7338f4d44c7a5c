import type { Intake } from './planEntry';
import { roundNumber } from './rounding';
import type { Settings } from './settings';

export type GoalSettings = Pick<Settings, 'kcalGoal' | 'goalAdjustment' | 'proteinGoal'>;
export type ProteinStatus = 'under' | 'onTarget' | 'over';

const HIGH_DAY_FACTOR = 1.2;

export function calculateDayGoal(settings: GoalSettings, isHighDay: boolean): Intake {
  const baseKcal = settings.kcalGoal + settings.goalAdjustment;
  return {
    kcal: isHighDay ? roundNumber(baseKcal * HIGH_DAY_FACTOR) : baseKcal,
    protein: settings.proteinGoal,
  };
}

/** Compares the whole grams that the user sees, so the colour always agrees with the number. */
export function getProteinStatus(protein: number, proteinGoal: number): ProteinStatus {
  const scaledProtein = roundNumber(protein) * 100;
  if (scaledProtein < proteinGoal * 80) return 'under';
  return scaledProtein > proteinGoal * 110 ? 'over' : 'onTarget';
}
