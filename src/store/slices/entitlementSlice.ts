import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { CachedEntitlement } from '../../domain/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: null as CachedEntitlement | null,
  reducers: {
    cacheEntitlement: (_previous, action: PayloadAction<CachedEntitlement>) => action.payload,
  },
});

export const { cacheEntitlement } = entitlementSlice.actions;
