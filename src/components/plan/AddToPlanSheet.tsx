import type { ReactElement } from 'react';
import type { Recipe } from '../../domain/catalogue';
import type { DateKey } from '../../domain/dates';
import { getEntriesOnDate, suggestSlot } from '../../domain/planEntry';
import type { RecipeMeal, Slot } from '../../domain/planEntry';
import type { Serving } from '../../domain/scaling';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useAppDispatch, useStateSnapshot } from '../../store/hooks';
import { selectWeekAround } from '../../store/selectors/planSelectors';
import { addPlanEntries } from '../../store/thunks/planThunks';
import { PositionSheet } from './PositionSheet';

interface AddToPlanSheetProps {
  recipe: Recipe;
  serving: Serving;
  /** The day that is selected at first. */
  date?: DateKey;
  onAdded?: () => void;
}

export function AddToPlanSheet({
  recipe,
  serving,
  date,
  onAdded,
}: AddToPlanSheetProps): ReactElement {
  const { t, getRecipeTitle, formatPortions, formatWeekdayList } = useFormatter();
  const dispatch = useAppDispatch();
  const { reportChange } = usePlanFeedback();
  const snapshot = useStateSnapshot();

  const getDefaultSlot = (day: DateKey | undefined): Slot => {
    const dayEntries = day ? getEntriesOnDate(selectWeekAround(snapshot, day).entries, day) : [];
    return suggestSlot(recipe.category, dayEntries);
  };

  const addEntries = (dates: DateKey[], slot: Slot): void => {
    const meal: RecipeMeal = { kind: 'recipe', recipeId: recipe.id, ...serving };
    const result = dispatch(
      addPlanEntries(dates.map(entryDate => ({ ...meal, date: entryDate, slot }))),
    );
    reportChange(result, t('plan.added', { days: formatWeekdayList(dates) }));
    if (result.status === 'applied') onAdded?.();
  };

  return (
    <PositionSheet
      title={t('meal.addToPlan')}
      caption={`${getRecipeTitle(recipe)} · ${formatPortions(serving.scale)}`}
      confirmLabel={t('common.add')}
      initialDate={date}
      getDefaultSlot={getDefaultSlot}
      onConfirm={addEntries}
    />
  );
}
