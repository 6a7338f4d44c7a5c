import type { EntryReference } from '../domain/planEntry';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectEntry, selectIsCookedToday } from '../store/selectors/planSelectors';
import { selectIsPro } from '../store/selectors/sessionSelectors';
import { setEntryCooked, setRecipeCooked } from '../store/thunks/cookingThunks';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

export interface CookedMark {
  isCooked: boolean;
  /** True for a plan entry without Pro. */
  isReadOnly: boolean;
  /** Changes the mark and reports the result in a toast. */
  setCooked: (isCooked: boolean) => void;
}

/** The mark of a plan entry, or today's mark of the recipe when there is no entry. */
export function useCookedMark(recipeId: string, reference: EntryReference | undefined): CookedMark {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isPro = useAppSelector(selectIsPro);
  const entry = useAppSelector(state => reference && selectEntry(state, reference));
  const isCookedToday = useAppSelector(state => selectIsCookedToday(state, recipeId));

  const setCooked = (isCooked: boolean): void => {
    if (entry) {
      dispatch(setEntryCooked(entry, isCooked));
    } else if (dispatch(setRecipeCooked(recipeId, isCooked)) === 'logShared') {
      return showToast({ message: t('meal.cookedInPlan'), tone: 'info' });
    }
    if (isCooked) showToast({ message: t('cook.cookedToast'), tone: 'success' });
  };

  return {
    isCooked: entry ? entry.cooked : isCookedToday,
    isReadOnly: entry !== undefined && !isPro,
    setCooked,
  };
}
