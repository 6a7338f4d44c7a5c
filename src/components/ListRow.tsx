import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/spacing';
import { useLayout } from '../hooks/useLayout';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Flex';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  value?: string;
  icon?: IconName;
  /** Without it, the row only displays its value. */
  onPress?: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ListRow({
  label,
  value,
  icon,
  onPress,
  isDestructive,
  isLoading,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const { isLargeText } = useLayout();
  const content = (
    <>
      {icon && !isLargeText && <IconTile name={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      <Row
        fill
        wrap={!isLargeText}
        spread
        style={[listRowStyles.texts, isLargeText && listRowStyles.stackedTexts]}
      >
        <AppText color={isDestructive ? 'danger' : 'text'} style={listRowStyles.label}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="note" color="textMuted" style={listRowStyles.label}>
            {value}
          </AppText>
        )}
      </Row>
    </>
  );
  if (!onPress) return <View style={listRowStyles.row}>{content}</View>;
  return (
    <Touchable
      label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      disabled={isLoading}
      aria-busy={isLoading}
      style={listRowStyles.row}
    >
      {content}
      {isLoading && <ActivityIndicator color={colors.primary} aria-hidden />}
      {!isLoading && !isDestructive && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  texts: { rowGap: 0 },
  stackedTexts: { flexDirection: 'column', alignItems: 'stretch' },
  label: { flexShrink: 1 },
});
