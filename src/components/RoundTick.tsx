import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';
import { Icon } from './Icon';

/** Decorative: the surrounding control carries the checked state. */
export function RoundTick({ isTicked }: { isTicked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isTicked && styles.ticked]}>
      {isTicked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
