import { useState } from 'react';
import { KCAL_GOAL_RULE, PROTEIN_GOAL_RULE } from '../domain/numberInput';
import type { Focus, Goals } from '../domain/settings';
import { useNumberInput } from './useNumberInput';
import type { NumberInput } from './useNumberInput';

export interface GoalsInput {
  focus: Focus;
  setFocus: (focus: Focus) => void;
  kcalInput: NumberInput;
  proteinInput: NumberInput;
  isChanged: boolean;
  /** Returns the goals, or null after showing the errors. */
  validateInput: () => Goals | null;
}

export function useGoalsInput(initialGoals: Goals): GoalsInput {
  const [focus, setFocus] = useState(initialGoals.focus);
  const kcalInput = useNumberInput(KCAL_GOAL_RULE, initialGoals.kcalGoal);
  const proteinInput = useNumberInput(PROTEIN_GOAL_RULE, initialGoals.proteinGoal);
  return {
    focus,
    setFocus,
    kcalInput,
    proteinInput,
    isChanged: focus !== initialGoals.focus || kcalInput.isChanged || proteinInput.isChanged,
    validateInput: () => {
      const kcalGoal = kcalInput.validateInput();
      const proteinGoal = proteinInput.validateInput();
      return kcalGoal === null || proteinGoal === null ? null : { focus, kcalGoal, proteinGoal };
    },
  };
}
