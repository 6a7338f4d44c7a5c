import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { radius, shadows, spacing } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useCardStyles();
  return <View {...viewProps} style={[styles.surface, styles.padded, style]} />;
}

/** The dark card for a screen's key figures. Its text uses the `onSummary` colours. */
export function SummaryCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useCardStyles();
  return <View {...viewProps} style={[styles.summary, styles.padded, style]} />;
}

/** For controls that look like a card. */
export const useCardStyles = createStylesHook(colors => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  selected: {
    backgroundColor: colors.primarySurface,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  summary: { backgroundColor: colors.summarySurface, borderRadius: radius.card },
  padded: { padding: spacing.md, gap: spacing.sm },
}));
