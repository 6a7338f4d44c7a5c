import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { TodayAnswerSheet } from '../../components/plan/TodayAnswerSheet';
import type { DaySummary } from '../../domain/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useSingleCall } from '../../hooks/useSingleCall';
import type { PlanActions } from './usePlanActions';

interface PlanMenuSheetProps {
  day: DaySummary;
  /** Undefined while the plan is read-only. */
  actions: PlanActions | undefined;
}

export function PlanMenuSheet({ day, actions }: PlanMenuSheetProps): ReactElement {
  const { t, formatLongDate } = useFormatter();
  const { openOverlay, closeOverlay } = useOverlay();

  const runAction = useSingleCall((action: () => void) => {
    closeOverlay();
    action();
  });
  const renderRow = (
    icon: IconName,
    label: string,
    action: (() => void) | undefined,
  ): ReactElement | undefined =>
    action && <ListRow icon={icon} label={label} onPress={() => runAction(action)} />;

  return (
    <Sheet title={t('plan.menu')} caption={formatLongDate(day.date)}>
      <ListGroup>
        {renderRow('sparkles-outline', t('fill.week'), actions?.fillWeek)}
        {renderRow('today-outline', t('fill.day'), actions?.fillDay)}
        {renderRow('cafe-outline', t('quickEntry.title'), actions?.addQuickEntry)}
        {renderRow('repeat', t('plan.repeat'), actions?.repeatLastWeek)}
        {renderRow('volume-high-outline', t('voice.question'), () =>
          openOverlay(<TodayAnswerSheet />),
        )}
      </ListGroup>
    </Sheet>
  );
}
