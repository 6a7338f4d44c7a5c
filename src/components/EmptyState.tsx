import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/spacing';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { TileTone } from './IconTile';
import { Column } from './Flex';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: TileTone;
  /** Less padding and a smaller icon, for use inside a screen's content. */
  isCompact?: boolean;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  isCompact,
  children,
}: EmptyStateProps): ReactElement {
  const { fontScale, hasRoomForDecoration } = useLayout();
  const isSmall = isCompact || !hasRoomForDecoration;
  return (
    <Column
      gap="xs"
      style={[styles.container, { maxWidth: 360 * fontScale }, isSmall && styles.compact]}
    >
      <IconTile name={icon} size={isSmall ? 48 : 72} tone={tone} />
      <AppText variant="subheading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" maxFontSizeMultiplier={1.5} isCentered>
        {message}
      </AppText>
      {children && (
        <Column gap="xs" style={[styles.actions, { maxWidth: 280 * fontScale }]}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    paddingVertical: 56,
  },
  compact: { paddingVertical: spacing.xs },
  title: { marginTop: spacing.xs },
  actions: { width: '100%', marginTop: spacing.sm },
});
