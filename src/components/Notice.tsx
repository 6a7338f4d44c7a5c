import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../constants/spacing';
import { useLayout } from '../hooks/useLayout';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { TileTone } from './IconTile';
import { layoutStyles } from './layoutStyles';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: TileTone;
  /** A `TextButton` with the next action. */
  children?: ReactNode;
}

/** A tinted banner for something that the user should know before going on. */
export function Notice({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { isLargeText, isNarrow } = useLayout();
  const isStacked = isLargeText || isNarrow;
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={tone} />
        <AppText variant="note" color={tone} maxFontSizeMultiplier={1.6} style={layoutStyles.fill}>
          {message}
        </AppText>
        {!isStacked && children}
      </View>
      {isStacked && children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radius.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
