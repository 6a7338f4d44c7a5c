import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The state at the first render, for content that must not change with the store. */
export function useStateSnapshot(): RootState {
  const store = useStore<RootState>();
  const [snapshot] = useState(() => store.getState());
  return snapshot;
}
