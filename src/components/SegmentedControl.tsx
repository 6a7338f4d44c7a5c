import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, shadows, spacing } from '../constants/spacing';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceChips';
import { Touchable } from './Touchable';

/** Switches between views of the content below it. */
export function SegmentedControl<Value>({
  choices,
  value,
  getChoiceLabel,
  onChange,
}: Omit<ChoiceProps<Value>, 'label'>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {choices.map(choice => (
        <Touchable
          key={String(choice)}
          role="tab"
          label={getChoiceLabel(choice)}
          aria-selected={choice === value}
          onPress={() => onChange(choice)}
          style={[styles.segment, choice === value && styles.selected]}
        >
          <AppText
            variant="label"
            color={choice === value ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1.35}
            isCentered
          >
            {getChoiceLabel(choice)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.sheet,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sheet,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
