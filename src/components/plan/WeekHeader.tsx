import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { getWeekStart } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useWeekLabel } from '../../hooks/useWeekLabel';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSelectedWeekStart, selectToday } from '../../store/selectors/sessionSelectors';
import { setSelectedDate, shiftSelectedWeek } from '../../store/slices/sessionSlice';
import { TextButton } from '../Button';
import { layoutStyles } from '../layoutStyles';
import { TabHeader } from '../TabHeader';
import { WeekArrows } from './WeekArrows';

/** The header of Plan and Grocery, which share the selected week. */
export function WeekHeader({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectSelectedWeekStart);
  const weekLabel = useWeekLabel(weekStart);
  return (
    <>
      <TabHeader title={title} caption={weekLabel}>
        <WeekArrows onShift={weekCount => dispatch(shiftSelectedWeek(weekCount))} />
        {children}
      </TabHeader>
      {weekStart !== getWeekStart(today) && (
        <View style={[layoutStyles.column, styles.currentWeekButton]}>
          <TextButton
            icon="today-outline"
            label={t('week.showCurrent')}
            onPress={() => dispatch(setSelectedDate(today))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  currentWeekButton: { alignItems: 'flex-start', marginTop: -spacing.sm },
});
