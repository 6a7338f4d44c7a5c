import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Flex';
import type { DaySummary } from '../../domain/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { EntryCard } from './EntryCard';
import type { PlanActions } from './usePlanActions';

interface DayEntriesProps {
  day: DaySummary;
  /** Undefined while the plan is read-only. */
  actions: PlanActions | undefined;
}

export function DayEntries({ day, actions }: DayEntriesProps): ReactElement {
  const { t } = useFormatter();
  const isEmpty = day.entries.length === 0;
  return (
    <Column gap="sm">
      {isEmpty && (
        <Card>
          <EmptyState
            icon="restaurant-outline"
            title={t('plan.emptyDayTitle')}
            message={actions ? t('plan.emptyDayMessage') : t('plan.emptyDayReadOnly')}
            isCompact
          />
        </Card>
      )}
      {day.entries.map(entry => (
        <EntryCard key={entry.id} entry={entry} isEditable={actions !== undefined} />
      ))}
      {actions && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="add"
            label={t('plan.addMeal')}
            onPress={actions.addMeal}
          />
          {isEmpty && actions.fillDay && (
            <Button icon="sparkles" label={t('fill.day')} onPress={actions.fillDay} />
          )}
          {!isEmpty && actions.fillWeek && (
            <Button
              variant="secondary"
              icon="sparkles"
              label={t('fill.week')}
              onPress={actions.fillWeek}
            />
          )}
        </ButtonRow>
      )}
    </Column>
  );
}
