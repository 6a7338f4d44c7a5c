import { createContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useColors } from '../../hooks/useTheme';

/** From 0 (hidden) to 1 (shown). Sheets slide and dialogs fade with it. */
export const OverlayProgressContext = createContext(new Animated.Value(1));

interface OverlayLayerProps {
  isVisible: boolean;
  onPressBackdrop: () => void;
  children: ReactNode;
}

/** A dimmed backdrop under a sheet or a dialog. It takes no touches while it fades out. */
export function OverlayLayer({
  isVisible,
  onPressBackdrop,
  children,
}: OverlayLayerProps): ReactElement {
  const colors = useColors();
  const progress = useAnimatedNumber(isVisible ? 1 : 0, 0);
  return (
    <View pointerEvents={isVisible ? 'auto' : 'none'} style={StyleSheet.absoluteFill}>
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onPressBackdrop}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity: progress }]}
      />
      <OverlayProgressContext value={progress}>{children}</OverlayProgressContext>
    </View>
  );
}
