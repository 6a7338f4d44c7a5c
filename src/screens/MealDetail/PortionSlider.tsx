import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { MIN_TOUCH_SIZE } from '../../constants/spacing';
import { PORTION_RANGE } from '../../domain/scaling';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../hooks/useTheme';

const { min, max, step } = PORTION_RANGE;
const PORTION_STEPS = Array.from(
  { length: (max - min) / step + 1 },
  (_, index) => min + index * step,
);

interface PortionSliderProps {
  portions: number;
  onChange: (portions: number) => void;
}

export function PortionSlider({ portions, onChange }: PortionSliderProps): ReactElement {
  const colors = useColors();
  const { t, formatDecimal, formatPortions } = useFormatter();
  return (
    <View>
      <Slider
        // React Native converts the `aria-` props only for its own components.
        accessibilityLabel={t('meal.portions')}
        accessibilityValue={{ text: formatPortions(portions) }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={portions}
        aria-valuetext={formatPortions(portions)}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={portions}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Row spread aria-hidden style={styles.labels}>
        {PORTION_STEPS.map(value => (
          <AppText
            key={value}
            variant={value === portions ? 'captionStrong' : 'caption'}
            color={value === portions ? 'primary' : 'textMuted'}
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {formatDecimal(value)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, marginHorizontal: 2 },
  labels: { columnGap: 0, marginTop: -4 },
  label: { width: 28 },
});
