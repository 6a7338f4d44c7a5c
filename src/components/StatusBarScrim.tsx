import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../hooks/useTheme';

/** Darkens the top of a photo, so that a light status bar reads on any picture. */
export function StatusBarScrim(): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" aria-hidden style={[styles.scrim, { height: top * 2 }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.onPhotoControl} stopOpacity={0.7} />
            <Stop offset={0.45} stopColor={colors.onPhotoControl} stopOpacity={0.55} />
            <Stop offset={1} stopColor={colors.onPhotoControl} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', top: 0, left: 0, right: 0 } });
