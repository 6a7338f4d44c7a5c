import { addMonths } from 'date-fns/addMonths';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../constants/spacing';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  formatDateKey,
  getMonthKey,
  getWeekDates,
  getWeekStart,
  parseDateKey,
} from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';

// The most that a month spans. A constant height keeps the arrows in place between months.
const WEEK_COUNT = 6;

interface MonthCalendarProps {
  selectedDate: DateKey;
  /** Later dates cannot be chosen. */
  maxDate: DateKey;
  onChange: (date: DateKey) => void;
}

export function MonthCalendar({
  selectedDate,
  maxDate,
  onChange,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const { t, formatMonth, formatShortWeekday, formatLongDate } = useFormatter();
  const [monthStart, setMonthStart] = useState(`${getMonthKey(selectedDate)}-01`);

  const firstWeekStart = getWeekStart(monthStart);
  const weekStarts = Array.from({ length: WEEK_COUNT }, (_, index) =>
    addCalendarDays(firstWeekStart, index * DAYS_PER_WEEK),
  );
  const shiftMonth = (monthCount: number): void =>
    setMonthStart(formatDateKey(addMonths(parseDateKey(monthStart), monthCount)));

  const renderDay = (date: DateKey): ReactElement => {
    if (getMonthKey(date) !== getMonthKey(monthStart))
      return <View key={date} style={styles.day} />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        label={formatLongDate(date)}
        aria-checked={isSelected}
        disabled={date > maxDate}
        onPress={() => onChange(date)}
        style={[styles.day, isSelected && styles.selected, date > maxDate && styles.disabled]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {parseDateKey(date).getDate()}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View>
      <Row gap="xs" style={styles.header}>
        <AppText variant="button" style={layoutStyles.fill}>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon="chevron-back"
          label={t('weight.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('weight.nextMonth')}
          isDisabled={getMonthKey(monthStart) >= getMonthKey(maxDate)}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {getWeekDates(firstWeekStart).map(date => (
          <AppText
            key={date}
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={layoutStyles.fill}
          >
            {formatShortWeekday(date)}
          </AppText>
        ))}
      </View>
      {weekStarts.map(weekStart => (
        <View key={weekStart} style={styles.week}>
          {getWeekDates(weekStart).map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { marginBottom: spacing.xs },
  // The negative margin keeps each day 44 pt wide on a 320 pt screen.
  week: { flexDirection: 'row', marginHorizontal: -12 },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
