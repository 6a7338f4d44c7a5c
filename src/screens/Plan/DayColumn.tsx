import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { DayNumber } from '../../components/plan/DayNumber';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../constants/spacing';
import type { DaySummary } from '../../domain/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedDate } from '../../store/slices/sessionSlice';
import { DayThumbnails } from './DayThumbnails';
import { PROTEIN_STATUS_COLORS } from './proteinStatusColors';

interface DayColumnProps {
  day: DaySummary;
  isSelected: boolean;
  isToday: boolean;
  isWeekEmpty: boolean;
  /** Without it, the seven columns share the screen's width. */
  width: number | undefined;
}

export const DayColumn = memo(function DayColumn({
  day,
  isSelected,
  isToday,
  isWeekEmpty,
  width,
}: DayColumnProps): ReactElement {
  const dispatch = useAppDispatch();
  const cardStyles = useCardStyles();
  const { t, formatShortWeekday, formatLongDate, formatInteger, formatKcal, formatProtein } =
    useFormatter();
  const { date, entries, goal, planned, eaten } = day;
  const label = t('plan.daySummary', {
    date: formatLongDate(date),
    meals: t('common.mealCount', { count: entries.length }),
    kcal: formatInteger(planned.kcal),
    kcalGoal: formatKcal(goal.kcal),
    protein: formatProtein(planned.protein),
    status: t(`plan.proteinStatus.${day.proteinStatus}`),
  });

  return (
    <Touchable
      role="tab"
      label={[label, isToday && t('common.today'), day.isHighDay && t('plan.highDay')]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      onPress={() => dispatch(setSelectedDate(date))}
      style={[
        cardStyles.surface,
        styles.column,
        width === undefined ? styles.shared : { width },
        isSelected && cardStyles.selected,
      ]}
    >
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday || isSelected ? 'primary' : 'textMuted'}
      >
        {formatShortWeekday(date)}
      </AppText>
      <View style={styles.dayNumber}>
        <DayNumber date={date} isToday={isToday} isSelected={isSelected} />
        {day.isHighDay && <Icon name="flash" size={11} color="highDay" />}
      </View>
      <DayThumbnails entries={entries} isWeekEmpty={isWeekEmpty} />
      <AppText variant="captionStrong">{formatInteger(planned.kcal)}</AppText>
      <AppText variant="caption" color="textMuted" style={styles.goal}>
        {formatInteger(goal.kcal)}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar
          fraction={planned.protein / goal.protein}
          solidFraction={eaten.protein / goal.protein}
          color={PROTEIN_STATUS_COLORS[day.proteinStatus]}
          height={5}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  column: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.tile },
  shared: { flex: 1 },
  dayNumber: { flexDirection: 'row', alignItems: 'center' },
  goal: { marginTop: -2 },
  bar: { alignSelf: 'stretch', marginHorizontal: 5, marginVertical: 2 },
});
