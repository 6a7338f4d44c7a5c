import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../constants/spacing';
import { getWeekDates, parseDateKey } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { getEntriesOnDate, MAX_ENTRIES_PER_DAY } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useWeekLabel } from '../../hooks/useWeekLabel';
import { useAppSelector } from '../../store/hooks';
import { selectWeek } from '../../store/selectors/planSelectors';
import { AppText } from '../AppText';
import { useCardStyles } from '../Card';
import { layoutStyles } from '../layoutStyles';
import { Column, Row } from '../Flex';
import { Touchable } from '../Touchable';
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
  const cardStyles = useCardStyles();
  const { t, formatShortWeekday, formatLongDate } = useFormatter();
  const { isNarrow, isLargeText } = useLayout();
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
        <AppText variant="subheading" color={isSelected || isFull ? color : 'text'}>
          {parseDateKey(date).getDate()}
        </AppText>
        <AppText variant="tab" color={isFull ? 'warning' : color}>
          {isFull ? t('plan.full') : `${entryCount}/${MAX_ENTRIES_PER_DAY}`}
        </AppText>
      </Touchable>
    );
  };

  return (
    <Column gap="xs">
      <Row gap="xs">
        <AppText variant="label" color="textMuted" style={layoutStyles.fill}>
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

const styles = StyleSheet.create({
  days: { rowGap: 4, columnGap: 4 },
  day: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.tile },
  quarterWidth: { width: '23.5%' },
});
