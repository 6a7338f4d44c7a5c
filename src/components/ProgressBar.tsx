import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { ColorRole } from '../constants/colors';
import { radius } from '../constants/spacing';
import { clampNumber } from '../domain/rounding';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useColors } from '../hooks/useTheme';

// Keeps every fill left of the track until the first layout reports the real width.
const UNMEASURED_WIDTH = 10_000;

interface FillProps {
  fraction: number;
  trackWidth: Animated.Value;
  color: string;
  opacity: number;
}

/** Slides in from the left, because a transform animates off the JavaScript thread. */
function Fill({ fraction, trackWidth, color, opacity }: FillProps): ReactElement {
  const offsetFraction = useAnimatedNumber(clampNumber(fraction, 0, 1) - 1);
  const translateX = useMemo(
    () => Animated.multiply(offsetFraction, trackWidth),
    [offsetFraction, trackWidth],
  );
  return (
    <Animated.View
      style={[styles.fill, { backgroundColor: color, opacity, transform: [{ translateX }] }]}
    />
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** When set, only this much is solid, and the rest of `fraction` is paler. */
  solidFraction?: number;
  color?: ColorRole;
  trackColor?: ColorRole;
  height?: number;
}

/** Decorative: text beside it states the value. */
export function ProgressBar({
  fraction,
  solidFraction,
  color = 'accent',
  trackColor = 'track',
  height = 6,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const [trackWidth] = useState(() => new Animated.Value(UNMEASURED_WIDTH));
  const fillProps = { trackWidth, color: colors[color] };
  return (
    <View
      aria-hidden
      onLayout={event => trackWidth.setValue(event.nativeEvent.layout.width)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      {solidFraction !== undefined && <Fill {...fillProps} fraction={fraction} opacity={0.5} />}
      <Fill {...fillProps} fraction={solidFraction ?? fraction} opacity={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.full, overflow: 'hidden' },
  fill: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.full },
});
