import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MealThumbnail } from '../../components/meals/MealThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../constants/spacing';
import { parseDateKey } from '../../domain/dates';
import type { DaySummary } from '../../domain/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { createStylesHook } from '../../hooks/useTheme';
import { useAppDispatch } from '../../store/hooks';
import { setSelectedDate } from '../../store/slices/sessionSlice';
import { PROTEIN_STATUS_COLORS } from './proteinStatusColors';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_SIZE = 32;
const THUMBNAIL_OVERLAP = 10;

interface DayColumnProps {
  day: DaySummary;
  isSelected: boolean;
  isToday: boolean;
  /** Without it, the seven columns share the screen's width. */
  width: number | undefined;
}

export const DayColumn = memo(function DayColumn({
  day,
  isSelected,
  isToday,
  width,
}: DayColumnProps): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const { t, formatShortWeekday, formatLongDate, formatInteger, formatKcal, formatProtein } =
    useFormatter();
  const { date, entries, goal, planned, eaten } = day;
  const shownCount =
    entries.length > MAX_THUMBNAIL_COUNT ? MAX_THUMBNAIL_COUNT - 1 : entries.length;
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
        <AppText
          variant="bodyStrong"
          color={isToday || isSelected ? 'primary' : 'text'}
          style={isToday && styles.today}
        >
          {parseDateKey(date).getDate()}
        </AppText>
        {day.isHighDay && <Icon name="flash" size={11} color="highDay" />}
      </View>
      <View style={styles.thumbnails}>
        {entries.slice(0, shownCount).map(entry => (
          <View key={entry.id} style={styles.thumbnail}>
            <MealThumbnail meal={entry} size={THUMBNAIL_SIZE} isRound />
          </View>
        ))}
        {shownCount < entries.length && (
          <View style={styles.overflowCount}>
            <AppText variant="tab">{`+${entries.length - shownCount}`}</AppText>
          </View>
        )}
        {entries.length === 0 && <View style={styles.emptyThumbnail} />}
      </View>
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

const circle = {
  width: THUMBNAIL_SIZE,
  height: THUMBNAIL_SIZE,
  borderRadius: radius.full,
  borderWidth: 1.5,
};

const useStyles = createStylesHook(colors => ({
  column: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.tile },
  shared: { flex: 1 },
  dayNumber: { flexDirection: 'row', alignItems: 'center' },
  today: { textDecorationLine: 'underline' },
  thumbnails: {
    height: MAX_THUMBNAIL_COUNT * (THUMBNAIL_SIZE - THUMBNAIL_OVERLAP) + THUMBNAIL_OVERLAP,
    marginVertical: 3,
  },
  thumbnail: { marginBottom: -THUMBNAIL_OVERLAP },
  overflowCount: {
    ...circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.surface,
    backgroundColor: colors.track,
  },
  emptyThumbnail: {
    ...circle,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    opacity: 0.5,
  },
  goal: { marginTop: -2 },
  bar: { alignSelf: 'stretch', marginHorizontal: 5, marginVertical: 2 },
}));
