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
import { findMiss } from '../../domain/planner/shortfall';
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
  const { width, fontScale } = useLayout();
  // Under 375 pt, two goals fit side by side only with each goal under its number.
  const isCompact = width < 375;
  const goal = day.goal[nutrient];
  return (
    <View accessible style={[styles.progress, { flexBasis: (isCompact ? 118 : 148) * fontScale }]}>
      <View style={!isCompact && styles.inlineFigures}>
        <AppText variant="heading" color="onSummary">
          {formatInteger(day.planned[nutrient])}
        </AppText>
        <AppText variant="caption" color="onSummaryMuted">
          {goalText}
        </AppText>
      </View>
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
  const excessKcal = day.planned.kcal - day.goal.kcal;
  const kcalCaption = [
    t('plan.eaten', { amount: formatKcal(day.eaten.kcal) }),
    findMiss(day.planned, day.goal)?.kind === 'kcalHigh' &&
      t('plan.kcalOver', { amount: formatKcal(excessKcal) }),
  ];
  const proteinCaption = [
    day.eaten.protein > 0 && t('plan.eaten', { amount: formatGrams(day.eaten.protein) }),
    t(`plan.proteinStatus.${day.proteinStatus}`),
  ];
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
          caption={kcalCaption.filter(Boolean).join(' · ')}
          color="onSummaryMuted"
        />
        <GoalProgress
          day={day}
          nutrient="protein"
          goalText={t('plan.ofProteinGoal', { goal: formatGrams(day.goal.protein) })}
          caption={proteinCaption.filter(Boolean).join(' · ')}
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
  inlineFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
  progress: { flexGrow: 1, flexShrink: 1, gap: 4 },
});
