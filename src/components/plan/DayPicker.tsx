import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/spacing';
import { typography } from '../../constants/typography';
import { getWeekDates } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { getEntriesOnDate, MAX_ENTRIES_PER_DAY } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { useWeekLabel } from '../../hooks/useWeekLabel';
import { useAppSelector } from '../../store/hooks';
import { selectWeek } from '../../store/selectors/planSelectors';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { AppText } from '../AppText';
import { useCardStyles } from '../Card';
import { layoutStyles } from '../layoutStyles';
import { Column, Row } from '../Flex';
import { Touchable } from '../Touchable';
import { DayNumber } from './DayNumber';
import { WeekArrows } from './WeekArrows';

interface DayPickerProps {
  weekStart: DateKey;
  onShiftWeek: (weekCount: number) => void;
  selectedDates: readonly DateKey[];
  role: 'checkbox' | 'radio';
  /** An entry that is being moved, and so does not count towards its day's limit. */
  movedEntryId?: string;
  onPressDate: (date: DateKey, isFull: boolean) => void;
}

export function DayPicker({
  weekStart,
  onShiftWeek,
  selectedDates,
  role,
  movedEntryId,
  onPressDate,
}: DayPickerProps): ReactElement {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { t, formatShortWeekday, formatLongDate } = useFormatter();
  const { isNarrow, isLargeText } = useLayout();
  const today = useAppSelector(selectToday);
  const weekLabel = useWeekLabel(weekStart);
  const entries = useAppSelector(state => selectWeek(state, weekStart).entries);

  const renderDay = (date: DateKey): ReactElement => {
    const entryCount = getEntriesOnDate(entries, date).filter(
      ({ id }) => id !== movedEntryId,
    ).length;
    const isFull = entryCount >= MAX_ENTRIES_PER_DAY;
    const isSelected = selectedDates.includes(date);
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        key={date}
        role={role}
        label={`${formatLongDate(date)}, ${isFull ? t('plan.full') : t('common.mealCount', { count: entryCount })}`}
        aria-checked={isSelected}
        onPress={() => onPressDate(date, isFull)}
        style={[
          cardStyles.surface,
          styles.day,
          isNarrow || isLargeText ? styles.quarterWidth : layoutStyles.fill,
          isSelected && cardStyles.selected,
        ]}
      >
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.5}>
          {formatShortWeekday(date)}
        </AppText>
        <DayNumber date={date} isToday={date === today} isSelected={isSelected} />
        {isFull ? (
          <AppText variant="tab" color="warning">
            {t('plan.full')}
          </AppText>
        ) : (
          <Row style={styles.dots}>
            {Array.from({ length: entryCount }, (_, index) => (
              <View key={index} style={styles.dot} />
            ))}
          </Row>
        )}
      </Touchable>
    );
  };

  return (
    <Column gap="xs">
      <Row gap="xs">
        <AppText
          variant="label"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          style={layoutStyles.fill}
        >
          {weekLabel}
        </AppText>
        <WeekArrows onShift={onShiftWeek} />
      </Row>
      <Row wrap style={styles.days}>
        {getWeekDates(weekStart).map(renderDay)}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  days: { rowGap: 4, columnGap: 4 },
  day: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.tile },
  quarterWidth: { width: '23.5%' },
  dots: { height: typography.tab.lineHeight, columnGap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.full, backgroundColor: colors.accent },
}));
