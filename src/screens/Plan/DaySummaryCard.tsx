import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SummaryCard } from '../../components/Card';
import { LabelledSwitch } from '../../components/LabelledSwitch';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Flex';
import type { ColorRole } from '../../constants/colors';
import { spacing } from '../../constants/spacing';
import type { DaySummary } from '../../domain/daySummary';
import type { Intake } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch } from '../../store/hooks';
import { toggleHighDay } from '../../store/slices/planSlice';
import { PROTEIN_STATUS_COLORS } from './proteinStatusColors';

interface GoalProgressProps {
  day: DaySummary;
  nutrient: keyof Intake;
  goalText: string;
  caption: string;
  color: ColorRole;
}

function GoalProgress({
  day,
  nutrient,
  goalText,
  caption,
  color,
}: GoalProgressProps): ReactElement {
  const { formatInteger } = useFormatter();
  const { fontScale } = useLayout();
  const goal = day.goal[nutrient];
  return (
    <View accessible style={[styles.progress, { flexBasis: 148 * fontScale }]}>
      <AppText variant="heading" color="onSummary">
        {formatInteger(day.planned[nutrient])}
        <AppText variant="caption" color="onSummaryMuted">{` ${goalText}`}</AppText>
      </AppText>
      <ProgressBar
        fraction={day.planned[nutrient] / goal}
        solidFraction={day.eaten[nutrient] / goal}
        color={color}
        trackColor="summaryTrack"
        height={8}
      />
      <AppText variant="caption" color="onSummaryMuted">
        {caption}
      </AppText>
    </View>
  );
}

export function DaySummaryCard({
  day,
  isEditable,
}: {
  day: DaySummary;
  isEditable: boolean;
}): ReactElement {
  const { t, formatWeekday, formatKcal, formatGrams } = useFormatter();
  const dispatch = useAppDispatch();
  const eatenProtein = t('plan.eaten', { amount: formatGrams(day.eaten.protein) });
  return (
    <SummaryCard style={styles.card}>
      <Row wrap spread style={styles.header}>
        <AppText variant="subheading" color="onSummary" role="heading">
          {formatWeekday(day.date)}
        </AppText>
        <LabelledSwitch
          label={t('plan.highDay')}
          isOn={day.isHighDay}
          isDisabled={!isEditable}
          isOnSummary
          onToggle={() => dispatch(toggleHighDay(day.date))}
        />
      </Row>
      <Row wrap style={styles.goals}>
        <GoalProgress
          day={day}
          nutrient="kcal"
          goalText={t('plan.ofKcalGoal', { goal: formatKcal(day.goal.kcal) })}
          caption={t('plan.eaten', { amount: formatKcal(day.eaten.kcal) })}
          color="onSummaryMuted"
        />
        <GoalProgress
          day={day}
          nutrient="protein"
          goalText={t('plan.ofProteinGoal', { goal: formatGrams(day.goal.protein) })}
          caption={`${eatenProtein} · ${t(`plan.proteinStatus.${day.proteinStatus}`)}`}
          color={PROTEIN_STATUS_COLORS[day.proteinStatus]}
        />
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: 12, gap: 0 },
  header: { rowGap: 0 },
  goals: { alignItems: 'flex-start', columnGap: 14 },
  progress: { flexGrow: 1, flexShrink: 1, gap: 4 },
});
