import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../constants/colors';
import { radius, spacing } from '../constants/spacing';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface PillProps {
  text: string;
  icon?: IconName;
  color?: ColorRole;
  background?: ColorRole;
}

/** A short status that is not a control. */
export function Pill({
  text,
  icon,
  color = 'primary',
  background = 'primarySurface',
}: PillProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
