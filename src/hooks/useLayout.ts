import { useWindowDimensions } from 'react-native';

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** The window is under 360 pt wide. */
  isNarrow: boolean;
  /** The system text size is large enough that side-by-side content must stack. */
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return { width, height, fontScale, isNarrow: width < 360, isLargeText: fontScale >= 1.25 };
}
