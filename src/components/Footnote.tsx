import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/spacing';
import { typography } from '../constants/typography';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface FootnoteProps {
  message: string;
  icon?: IconName;
}

/** Small print with an icon. */
export function Footnote({
  message,
  icon = 'information-circle-outline',
}: FootnoteProps): ReactElement {
  const { fontScale } = useLayout();
  const lineHeight =
    typography.caption.lineHeight * Math.min(fontScale, typography.caption.maxScale);
  return (
    <View style={styles.footnote}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={16} color="textMuted" />
      </View>
      <AppText variant="caption" color="textMuted" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
});
