import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

interface DeferredProps {
  /** Shown until `children` have rendered for the first time. */
  placeholder?: ReactNode;
  children: ReactNode;
}

/**
 * Renders `children` in the background, so that the rest of the screen answers a tap first. After
 * a change, the previous `children` stay on screen until the new ones are ready.
 */
export function Deferred({ placeholder = null, children }: DeferredProps): ReactNode {
  return useDeferredValue(children, placeholder);
}
