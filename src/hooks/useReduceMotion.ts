import { createContext, useContext } from 'react';

export const ReduceMotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return useContext(ReduceMotionContext);
}
