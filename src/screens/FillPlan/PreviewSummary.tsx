import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { SummaryCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Flex';
import type { Shortfall } from '../../domain/planner/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { PlanPreview } from '../../store/plannerRequests';

function ShortfallNotice({ shortfall }: { shortfall: Shortfall }): ReactElement {
  const { t, formatGrams, formatKcal } = useFormatter();
  const { kind, dayCount, averageGap, cause } = shortfall;
  const gap = kind === 'proteinLow' ? formatGrams(averageGap) : formatKcal(averageGap);
  return (
    <Notice
      message={`${t(`fill.shortfall.${kind}`, { count: dayCount, gap })} ${t(`fill.causes.${cause}`)}`}
    />
  );
}

export function PreviewSummary({ preview }: { preview: PlanPreview }): ReactElement {
  const { t, formatPrice } = useFormatter();
  return (
    <Column gap="sm">
      <SummaryCard>
        <Row wrap spread>
          <Column accessible>
            <AppText variant="caption" color="onSummaryMuted">
              {t('fill.weekCost')}
            </AppText>
            <AppText variant="title" color="onSummary">
              {formatPrice(preview.weekCostEur)}
            </AppText>
          </Column>
          <Column accessible>
            <AppText variant="note" color="onSummaryMuted">
              {t('fill.newMeals', { count: preview.newEntries.length })}
            </AppText>
            <AppText variant="note" color="onSummaryMuted">
              {t('fill.ingredientCount', { count: preview.ingredientCount })}
            </AppText>
          </Column>
        </Row>
      </SummaryCard>
      {preview.shortfall && <ShortfallNotice shortfall={preview.shortfall} />}
      {!preview.shortfall && preview.newEntries.length === 0 && (
        <Notice tone="primary" icon="checkmark-circle-outline" message={t('fill.nothingToAdd')} />
      )}
    </Column>
  );
}
