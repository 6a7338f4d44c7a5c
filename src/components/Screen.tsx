import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';
import { layoutStyles } from './layoutStyles';

/** Keeps a focused field and its error above the keyboard and a footer that sticks to it. */
export const KEYBOARD_CLEARANCE = 120;

interface ScreenProps {
  children: ReactNode;
  /** Lets a photo extend under the status bar. */
  isFullBleed?: boolean;
}

export function Screen({ children, isFullBleed }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: isFullBleed ? 0 : top, paddingLeft: left, paddingRight: right };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

/** The container style of a scrolling screen's content, clear of the home bar and the raised tab. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const { bottom } = useSafeAreaInsets();
  return [layoutStyles.column, layoutStyles.content, { paddingBottom: bottom + spacing.xl }];
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const contentStyle = useContentStyle();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={layoutStyles.fill}
    >
      <View style={[contentStyle, layoutStyles.spaced]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main actions above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
      <View style={layoutStyles.column}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
