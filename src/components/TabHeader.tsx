import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../constants/spacing';
import { typography } from '../constants/typography';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Row } from './Flex';

interface TabHeaderProps {
  title: string;
  caption: string;
  /** Spans the window, to line up with a photo grid. */
  isFullWidth?: boolean;
  /** The header's buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, caption, isFullWidth, children }: TabHeaderProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View style={[layoutStyles.column, styles.header, isFullWidth && styles.fullWidth]}>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
        {caption}
      </AppText>
      <Row wrap spread gap="xs" style={styles.titleRow}>
        <AppText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={isNarrow ? 1 : typography.title.maxScale}
        >
          {title}
        </AppText>
        <Row gap="xs">{children}</Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  titleRow: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
  fullWidth: { maxWidth: '100%' },
});
