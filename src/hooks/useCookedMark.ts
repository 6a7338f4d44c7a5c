import type { EntryReference } from '../domain/planEntry';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectEntry, selectIsCookedToday } from '../store/selectors/planSelectors';
import { selectIsPro } from '../store/selectors/sessionSelectors';
import { setEntryCooked, setRecipeCooked } from '../store/thunks/cookingThunks';

export interface CookedMark {
  isCooked: boolean;
  setCooked: (isCooked: boolean) => void;
}

/** The mark of a plan entry, or today's mark of the recipe when there is no editable entry. */
export function useCookedMark(recipeId: string, reference: EntryReference | undefined): CookedMark {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state =>
    reference && selectIsPro(state) ? selectEntry(state, reference) : undefined,
  );
  const isCookedToday = useAppSelector(state => selectIsCookedToday(state, recipeId));
  return {
    isCooked: entry ? entry.cooked : isCookedToday,
    setCooked: isCooked =>
      dispatch(entry ? setEntryCooked(entry, isCooked) : setRecipeCooked(recipeId, isCooked)),
  };
}
