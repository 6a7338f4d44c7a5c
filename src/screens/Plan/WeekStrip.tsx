import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectDaySummaries } from '../../store/selectors/planSelectors';
import { selectSelectedDate, selectToday } from '../../store/selectors/sessionSelectors';
import { DayColumn } from './DayColumn';

const COLUMN_GAP = 4;
const SCROLLING_COLUMN_WIDTH = 50;

/** The seven day columns. They scroll sideways on a narrow screen, and at large text on a phone. */
export function WeekStrip(): ReactElement {
  const days = useAppSelector(selectDaySummaries);
  const selectedDate = useAppSelector(selectSelectedDate);
  const today = useAppSelector(selectToday);
  const { width, fontScale, isNarrow, isWide } = useLayout();
  const scrollRef = useRef<ScrollView>(null);

  const columnWidth = SCROLLING_COLUMN_WIDTH * Math.min(fontScale, 2);
  const isScrolling = isNarrow || (fontScale > 1.1 && !isWide);
  const isWeekEmpty = days.every(day => day.entries.length === 0);
  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  const selectedOffset = Math.max(
    0,
    (selectedIndex + 0.5) * (columnWidth + COLUMN_GAP) + spacing.md - width / 2,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: selectedOffset, animated: false });
  }, [selectedOffset]);

  const columns = (
    <View role="tablist" style={styles.columns}>
      {days.map((day, index) => (
        <DayColumn
          // Keyed by weekday, so that the bars ease from one week to the next.
          key={index}
          day={day}
          isSelected={day.date === selectedDate}
          isToday={day.date === today}
          isWeekEmpty={isWeekEmpty}
          width={isScrolling ? columnWidth : undefined}
        />
      ))}
    </View>
  );
  if (!isScrolling) return columns;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {columns}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  scrollView: { marginHorizontal: -spacing.md },
  scrollContent: { paddingHorizontal: spacing.md, paddingVertical: 1 },
});
