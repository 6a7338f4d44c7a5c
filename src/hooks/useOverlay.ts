import { createContext, useContext, useEffect } from 'react';
import type { ReactElement } from 'react';

export interface Overlay {
  /** Shows a `Sheet` or a `Dialog`, in place of the one that is open. Asks first when that has unsaved input. */
  openOverlay: (content: ReactElement) => void;
  closeOverlay: () => void;
  /** As `closeOverlay`, but asks first when the content has unsaved input. */
  dismissOverlay: () => void;
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void;
}

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) throw new Error('useOverlay was called outside OverlayProvider.');
  return overlay;
}

/** While `hasUnsavedInput` is true, dismissing the surrounding sheet asks for confirmation. */
export function useUnsavedInputGuard(hasUnsavedInput: boolean): void {
  const { setHasUnsavedInput } = useOverlay();
  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}
