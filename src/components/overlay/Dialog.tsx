import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../constants/spacing';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { ButtonRow } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import type { TileTone } from '../IconTile';
import { OverlayProgressContext } from './OverlayLayer';

interface DialogProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: TileTone;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
  /** The buttons, which stay in view while the rest scrolls. */
  children: ReactNode;
}

/** A centred question or message. Show it with `openOverlay`. */
export function Dialog({ details, children, ...texts }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useLayout();
  const opacity = useContext(OverlayProgressContext);
  return (
    <View
      pointerEvents="box-none"
      style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <Animated.View style={[styles.panel, { maxWidth: 380 * fontScale, opacity }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState {...texts} isCompact />
          {details}
        </ScrollView>
        <View style={styles.buttons}>
          <ButtonRow>{children}</ButtonRow>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  panel: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs },
  buttons: { padding: spacing.md, paddingTop: spacing.sm },
}));
