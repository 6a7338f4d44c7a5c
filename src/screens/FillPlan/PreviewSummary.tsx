import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { SummaryCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Flex';
import { calculateDayGoal } from '../../domain/dayGoal';
import { findMiss } from '../../domain/planner/shortfall';
import type { Shortfall } from '../../domain/planner/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import type { PlanPreview } from '../../store/plannerRequests';
import { selectGoalSettings } from '../../store/selectors/planSelectors';

function ShortfallNotice({ shortfall }: { shortfall: Shortfall }): ReactElement {
  const { t, formatGrams, formatKcal } = useFormatter();
  const navigation = useAppNavigation();
  const { kind, dayCount, averageGap, cause } = shortfall;
  const gap = kind === 'proteinLow' ? formatGrams(averageGap) : formatKcal(averageGap);
  return (
    <Notice
      message={`${t(`fill.shortfall.${kind}`, { count: dayCount, gap })} ${t(`fill.causes.${cause}`)}`}
    >
      {cause === 'exclusions' && (
        <TextButton
          label={t('common.edit')}
          color="warning"
          onPress={() => navigation.replace('Diet')}
        />
      )}
    </Notice>
  );
}

function Figure({ caption, value }: { caption: string; value: string }): ReactElement {
  return (
    <Column accessible style={styles.figure}>
      <AppText variant="caption" color="onSummaryMuted" maxFontSizeMultiplier={1.5}>
        {caption}
      </AppText>
      <AppText variant="title" color="onSummary">
        {value}
      </AppText>
    </Column>
  );
}

export function PreviewSummary({ preview }: { preview: PlanPreview }): ReactElement {
  const { t, formatPrice, formatIntake } = useFormatter();
  const goal = calculateDayGoal(useAppSelector(selectGoalSettings), false);
  const onTargetCount = preview.days.filter(day => findMiss(day.planned, day.goal) === null).length;
  const counts = [
    t('fill.newMeals', { count: preview.newEntries.length }),
    t('fill.ingredientCount', { count: preview.ingredientCount }),
  ];
  return (
    <Column gap="sm">
      <SummaryCard>
        <Row wrap>
          <Figure
            caption={t('fill.daysOnTarget')}
            value={t('common.countOfTotal', { done: onTargetCount, total: preview.days.length })}
          />
          <Figure caption={t('fill.weekCost')} value={formatPrice(preview.weekCostEur)} />
        </Row>
        <Column accessible>
          <AppText variant="caption" color="onSummaryMuted" maxFontSizeMultiplier={1.5}>
            {t('common.labelledValue', { label: t('goals.title'), value: formatIntake(goal) })}
          </AppText>
          <AppText variant="caption" color="onSummaryMuted" maxFontSizeMultiplier={1.5}>
            {counts.join(' · ')}
          </AppText>
        </Column>
      </SummaryCard>
      {preview.shortfall && <ShortfallNotice shortfall={preview.shortfall} />}
      {!preview.shortfall && preview.newEntries.length === 0 && (
        <Notice tone="primary" icon="checkmark-circle-outline" message={t('fill.nothingToAdd')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: '100%' } });
