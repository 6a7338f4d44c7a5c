import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Favourite } from '../../domain/userData';

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: [] as Favourite[],
  reducers: {
    addFavourite(favourites, action: PayloadAction<Favourite>) {
      favourites.push(action.payload);
    },
    removeFavourite(favourites, action: PayloadAction<string>) {
      return favourites.filter(({ recipeId }) => recipeId !== action.payload);
    },
  },
});

export const { addFavourite, removeFavourite } = favouritesSlice.actions;
