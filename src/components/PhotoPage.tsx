import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, radius, spacing } from '../constants/spacing';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { createStylesHook, useStatusBarStyle } from '../hooks/useTheme';
import { StatusBarScrim } from './StatusBarScrim';
import { layoutStyles } from './layoutStyles';
import { KEYBOARD_CLEARANCE, Screen, ScreenFooter, useContentStyle } from './Screen';
import { Row } from './Flex';

interface PhotoPageProps {
  /** Fills a frame of `photoHeight`, which starts under the status bar. */
  photo: ReactNode;
  photoHeight: number;
  /** The top bar's content. The bar is transparent until the photo has scrolled away. */
  renderBar: (isOverPhoto: boolean) => ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls up over a full-width photo. */
export function PhotoPage({
  photo,
  photoHeight,
  renderBar,
  footer,
  children,
}: PhotoPageProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const navigation = useAppNavigation();
  const statusBarStyle = useStatusBarStyle();
  const { top } = useSafeAreaInsets();
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const barHeight = top + MIN_TOUCH_SIZE + 2 * spacing.xs;

  useEffect(() => {
    navigation.setOptions({ statusBarStyle: isOverPhoto ? 'light' : statusBarStyle });
    return () => navigation.setOptions({ statusBarStyle });
  }, [isOverPhoto, navigation, statusBarStyle]);

  const updateBar = (scrollOffset: number): void => {
    if (navigation.isFocused())
      setIsOverPhoto(scrollOffset < photoHeight - radius.sheet - barHeight);
  };

  return (
    <Screen isFullBleed>
      <View
        pointerEvents="box-none"
        style={[styles.bar, !isOverPhoto && styles.solidBar, { paddingTop: top + spacing.xs }]}
      >
        {isOverPhoto && <StatusBarScrim />}
        <Row spread pointerEvents="box-none">
          {renderBar(isOverPhoto)}
        </Row>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => updateBar(event.nativeEvent.contentOffset.y)}
        style={layoutStyles.fill}
      >
        <View style={{ height: photoHeight }}>{photo}</View>
        <View style={styles.panel}>
          <View style={[contentStyle, layoutStyles.spaced]}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  solidBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  panel: {
    marginTop: -radius.sheet,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
