import { selectFavouriteIds } from '../selectors/recipeSelectors';
import { addFavourite, removeFavourite } from '../slices/favouritesSlice';
import type { AppThunk } from '../types';

export const saveFavourite =
  (recipeId: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    if (selectFavouriteIds(getState()).has(recipeId)) return;
    dispatch(addFavourite({ recipeId, createdAt: clock.getNow().toISOString() }));
  };

export const toggleFavourite =
  (recipeId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectFavouriteIds(getState()).has(recipeId)) dispatch(removeFavourite(recipeId));
    else dispatch(saveFavourite(recipeId));
  };
