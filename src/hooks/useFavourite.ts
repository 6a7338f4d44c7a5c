import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectFavouriteIds } from '../store/selectors/recipeSelectors';
import { toggleFavourite } from '../store/thunks/favouriteThunks';

export function useFavourite(recipeId: string): [isFavourite: boolean, toggle: () => void] {
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectFavouriteIds(state).has(recipeId));
  return [isFavourite, () => dispatch(toggleFavourite(recipeId))];
}
