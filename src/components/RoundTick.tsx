import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';
import { Icon } from './Icon';

interface RoundTickProps {
  isTicked: boolean;
  /** Draws the tick in outline, for something that is only partly done. */
  isPartial?: boolean;
}

/** Decorative: the surrounding control carries the checked state. */
export function RoundTick({ isTicked, isPartial }: RoundTickProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isTicked && styles.ticked, isPartial && styles.partial]}>
      {isTicked && <Icon name="checkmark" size={16} color={isPartial ? 'warning' : 'onPrimary'} />}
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
  partial: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
