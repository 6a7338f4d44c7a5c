import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/spacing';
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
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ footnote: { flexDirection: 'row', gap: spacing.xs } });
