import { useState } from 'react';
import { useServices } from './useServices';

/** A random seed for the planner, and a function that replaces it. */
export function useSeed(): [seed: number, changeSeed: () => void] {
  const { getRandomNumber } = useServices();
  const createSeed = (): number => Math.floor(getRandomNumber() * 2 ** 31);
  const [seed, setSeed] = useState(createSeed);
  return [seed, () => setSeed(createSeed())];
}
