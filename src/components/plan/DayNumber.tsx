import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/spacing';
import { parseDateKey } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';

const MAX_TEXT_SCALE = 1.7;

interface DayNumberProps {
  date: DateKey;
  isToday: boolean;
  isSelected: boolean;
}

/** The day of the month, in a filled circle for today. */
export function DayNumber({ date, isToday, isSelected }: DayNumberProps): ReactElement {
  const styles = useStyles();
  const textScale = Math.min(useLayout().fontScale, MAX_TEXT_SCALE);
  const plainColor = isSelected ? 'primary' : 'text';
  return (
    <View style={[styles.frame, isToday && [styles.today, { minWidth: 24 * textScale }]]}>
      <AppText
        variant="bodyStrong"
        color={isToday ? 'onPrimary' : plainColor}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {parseDateKey(date).getDate()}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { alignItems: 'center', paddingVertical: 2 },
  today: {
    paddingHorizontal: 4,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
