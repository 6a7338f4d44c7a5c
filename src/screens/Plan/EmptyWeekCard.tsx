import type { ReactElement } from 'react';
import { Button, ButtonRow, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useFormatter } from '../../hooks/useFormatter';
import type { PlanActions } from './usePlanActions';

/** Offers Fill my week first, then the other ways to start a week. */
export function EmptyWeekCard({ actions }: { actions: PlanActions }): ReactElement {
  const { t } = useFormatter();
  return (
    <Card>
      <EmptyState
        icon="sparkles-outline"
        title={t('plan.emptyWeekTitle')}
        message={t('plan.emptyWeekMessage')}
        isCompact
      />
      {actions.fillWeek && (
        <Button icon="sparkles" label={t('fill.week')} onPress={actions.fillWeek} />
      )}
      <ButtonRow>
        {actions.fillDay && (
          <Button variant="secondary" label={t('fill.day')} onPress={actions.fillDay} />
        )}
        <Button
          variant="secondary"
          icon="add"
          label={t('plan.addMeal')}
          onPress={actions.addMeal}
        />
      </ButtonRow>
      <TextButton icon="repeat" label={t('plan.repeat')} onPress={actions.repeatLastWeek} />
    </Card>
  );
}
