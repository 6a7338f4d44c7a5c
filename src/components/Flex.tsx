import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { spacing } from '../constants/spacing';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  /** Moves children that do not fit to the next line. */
  wrap?: boolean;
  /** Pushes the first and the last child to the edges. */
  spread?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: ColumnProps): ReactElement {
  return <View {...viewProps} style={[gap && gapStyles[gap], fill && styles.fill, style]} />;
}

export function Row({ gap = 'sm', wrap, spread, style, ...columnProps }: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const gapStyles = StyleSheet.create({
  xs: { rowGap: spacing.xs, columnGap: spacing.xs },
  sm: { rowGap: spacing.sm, columnGap: spacing.sm },
  md: { rowGap: spacing.md, columnGap: spacing.md },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
