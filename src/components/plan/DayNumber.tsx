import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/spacing';
import { parseDateKey } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';

interface DayNumberProps {
  date: DateKey;
  isToday: boolean;
  isSelected: boolean;
}

/** The day of the month, in a filled circle for today. */
export function DayNumber({ date, isToday, isSelected }: DayNumberProps): ReactElement {
  const styles = useStyles();
  const plainColor = isSelected ? 'primary' : 'text';
  return (
    <View style={[styles.frame, isToday && styles.today]}>
      <AppText
        variant="bodyStrong"
        color={isToday ? 'onPrimary' : plainColor}
        maxFontSizeMultiplier={1.8}
      >
        {parseDateKey(date).getDate()}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { alignItems: 'center', paddingVertical: 2 },
  today: {
    minWidth: 24,
    paddingHorizontal: 4,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
