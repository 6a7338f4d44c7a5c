import { createContext, useContext } from 'react';
import type { ScaledSize } from 'react-native';

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** The window is under 360 pt wide. */
  isNarrow: boolean;
  /** The system text size is large enough that side-by-side content must stack. */
  isLargeText: boolean;
  /** The largest text scale at which the longest ingredient name fits a list row unsplit. */
  maxNameScale: number;
}

export function createLayout({ width, height, fontScale }: ScaledSize): Layout {
  const isNarrow = width < 360;
  return {
    width,
    height,
    fontScale,
    isNarrow,
    isLargeText: fontScale >= 1.25,
    maxNameScale: isNarrow ? 1.35 : 1.6,
  };
}

/** One subscription to the window's size serves every component. */
export const LayoutContext = createContext<Layout | null>(null);

export function useLayout(): Layout {
  const layout = useContext(LayoutContext);
  if (!layout) throw new Error('useLayout was called outside AppearanceProvider.');
  return layout;
}
