import { useRef } from 'react';

/** Wraps an action that closes its screen or sheet, so that a double tap runs it once. */
export function useSingleCall<Arguments extends unknown[]>(
  action: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const hasRun = useRef(false);
  return (...args) => {
    if (hasRun.current) return;
    hasRun.current = true;
    action(...args);
  };
}
