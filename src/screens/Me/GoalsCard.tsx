import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { SummaryCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { Column, Row } from '../../components/Flex';
import { spacing } from '../../constants/spacing';
import { calculateDayGoal } from '../../domain/dayGoal';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGoalSettings } from '../../store/selectors/planSelectors';
import { resetGoalAdjustment } from '../../store/slices/settingsSlice';
import { GoalsSheet } from './GoalsSheet';

export function GoalsCard(): ReactElement {
  const { t, formatInteger, formatGrams, formatSignedKcal } = useFormatter();
  const { isNarrow, isLargeText } = useLayout();
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlay();
  const goalSettings = useAppSelector(selectGoalSettings);
  const focus = useAppSelector(state => state.settings.focus);
  const goal = calculateDayGoal(goalSettings, false);
  const figures = [
    { value: formatInteger(goal.kcal), caption: t('common.calories') },
    { value: formatGrams(goal.protein), caption: t('common.protein') },
    { value: t(`goals.focuses.${focus}`), caption: t('goals.focus') },
  ];
  const editButton = {
    label: t('common.edit'),
    icon: 'create-outline',
    color: 'onSummaryAccent',
    onPress: () => openOverlay(<GoalsSheet />),
  } as const;

  return (
    <SummaryCard style={styles.card}>
      <Row>
        <AppText variant="subheading" color="onSummary" role="heading" style={layoutStyles.fill}>
          {t('goals.title')}
        </AppText>
        {isNarrow || isLargeText ? (
          <IconButton {...editButton} variant="plain" />
        ) : (
          <TextButton {...editButton} />
        )}
      </Row>
      <Row wrap>
        {figures.map(({ value, caption }) => (
          <Column key={caption} accessible style={styles.figure}>
            <AppText variant={isNarrow ? 'subheading' : 'heading'} color="onSummary">
              {value}
            </AppText>
            <AppText variant="caption" color="onSummaryMuted">
              {caption}
            </AppText>
          </Column>
        ))}
      </Row>
      {goalSettings.goalAdjustment !== 0 && (
        <Row wrap={isLargeText} spread style={styles.adjustment}>
          <AppText variant="note" color="onSummaryMuted" style={layoutStyles.shrink}>
            {t('goals.adjustment', { kcal: formatSignedKcal(goalSettings.goalAdjustment) })}
          </AppText>
          <TextButton
            label={t('goals.resetAdjustment')}
            color="onSummaryAccent"
            onPress={() => dispatch(resetGoalAdjustment())}
          />
        </Row>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 2 },
  figure: { flexGrow: 1 },
  adjustment: { rowGap: 0, marginTop: spacing.xs, marginBottom: -spacing.sm },
});
