import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../constants/spacing';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface LabelledSwitchProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onToggle: () => void;
  isDisabled?: boolean;
  isOnSummary?: boolean;
}

/** The label and the switch are one touch target. */
export function LabelledSwitch({
  label,
  hint,
  isOn,
  onToggle,
  isDisabled,
  isOnSummary,
}: LabelledSwitchProps): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onToggle}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <View style={styles.texts}>
        <AppText
          variant={isOnSummary ? 'note' : 'bodyStrong'}
          color={isOnSummary ? 'onSummaryMuted' : 'text'}
        >
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="note" color="textMuted">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
  texts: { flexShrink: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.switchThumb },
  disabled: { opacity: 0.6 },
}));
