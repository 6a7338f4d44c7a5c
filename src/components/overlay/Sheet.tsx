import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from '../../constants/spacing';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useOverlay } from '../../hooks/useOverlay';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Flex';
import { OverlayProgressContext } from './OverlayLayer';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  title: string;
  caption?: string;
  children: ReactNode;
  /** The main action, which stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** A panel that slides up from the bottom edge. Show it with `openOverlay`. */
export function Sheet({ title, caption, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const { dismissOverlay } = useOverlay();
  const { height } = useLayout();
  const insets = useSafeAreaInsets();
  const progress = useContext(OverlayProgressContext);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the sheet's padding for it may slide underneath.
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
    >
      <Animated.View
        onAccessibilityEscape={dismissOverlay}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom + spacing.sm, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.header}>
          <Column fill style={styles.titles}>
            <AppText variant="subheading" role="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            {caption !== undefined && (
              <AppText variant="note" color="textMuted" maxFontSizeMultiplier={1.3}>
                {caption}
              </AppText>
            )}
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={dismissOverlay} />
        </Row>
        <SheetScrollView>{children}</SheetScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { alignItems: 'flex-start', padding: spacing.md, paddingBottom: spacing.sm },
  titles: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  footer: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
