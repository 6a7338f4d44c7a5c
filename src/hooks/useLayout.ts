import { createContext, useContext } from 'react';
import type { ScaledSize } from 'react-native';

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** The window is under 360 pt wide. */
  isNarrow: boolean;
  /** False in a window under 700 pt high, and at large text. */
  hasRoomForDecoration: boolean;
  /** The window is a tablet's: at least 700 pt wide. */
  isWide: boolean;
  /** The system text size is so large for a phone that side-by-side content must stack. */
  isLargeText: boolean;
  /** The largest text scale at which the longest ingredient name fits a list row unsplit. */
  maxNameScale: number;
}

export function createLayout({ width, height, fontScale }: ScaledSize): Layout {
  const isNarrow = width < 360;
  const isWide = width >= 700;
  const isLargeText = fontScale >= 1.25 && !isWide;
  const phoneNameScale = isNarrow ? 1.35 : 1.6;
  return {
    width,
    height,
    fontScale,
    isNarrow,
    isWide,
    isLargeText,
    hasRoomForDecoration: height >= 700 && !isLargeText,
    maxNameScale: isWide ? 2 : phoneNameScale,
  };
}

/** One subscription to the window's size serves every component. */
export const LayoutContext = createContext<Layout | null>(null);

export function useLayout(): Layout {
  const layout = useContext(LayoutContext);
  if (!layout) throw new Error('useLayout was called outside AppearanceProvider.');
  return layout;
}
