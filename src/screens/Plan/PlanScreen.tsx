import type { ReactElement } from 'react';
import { TextButton } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { ProOffer } from '../../components/plan/ProOffer';
import { ReadOnlyNotice } from '../../components/plan/ReadOnlyNotice';
import { TodayAnswerSheet } from '../../components/plan/TodayAnswerSheet';
import { WeekHeader } from '../../components/plan/WeekHeader';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useAppSelector } from '../../store/hooks';
import {
  selectPlanAccess,
  selectSelectedDaySummary,
  selectSelectedWeekEntries,
} from '../../store/selectors/planSelectors';
import { DayEntries } from './DayEntries';
import { DaySummaryCard } from './DaySummaryCard';
import { EmptyWeekCard } from './EmptyWeekCard';
import { PlanMenuSheet } from './PlanMenuSheet';
import { usePlanActions } from './usePlanActions';
import { WeekStrip } from './WeekStrip';

function WeekPlan({ isEditable }: { isEditable: boolean }): ReactElement {
  const { t } = useFormatter();
  const { openOverlay } = useOverlay();
  const day = useAppSelector(selectSelectedDaySummary);
  const isWeekEmpty = useAppSelector(state => selectSelectedWeekEntries(state).length === 0);
  const planActions = usePlanActions(day);
  const actions = isEditable ? planActions : undefined;
  const shouldOfferFill = isEditable && isWeekEmpty && planActions.fillWeek !== undefined;

  return (
    <Screen>
      <WeekHeader title={t('tabs.plan')}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('plan.menu')}
          onPress={() => openOverlay(<PlanMenuSheet day={day} actions={actions} />)}
        />
      </WeekHeader>
      <ScreenScrollView>
        {!isEditable && <ReadOnlyNotice />}
        <WeekStrip />
        {shouldOfferFill && <EmptyWeekCard actions={planActions} />}
        <DaySummaryCard day={day} isEditable={isEditable} />
        <Deferred>
          {!shouldOfferFill && <DayEntries day={day} actions={actions} />}
          <TextButton
            icon="volume-high-outline"
            label={t('voice.question')}
            onPress={() => openOverlay(<TodayAnswerSheet />)}
          />
        </Deferred>
      </ScreenScrollView>
    </Screen>
  );
}

export function PlanScreen(): ReactElement {
  const { t } = useFormatter();
  const access = useAppSelector(selectPlanAccess);
  if (access !== 'locked') return <WeekPlan isEditable={access === 'editable'} />;
  return (
    <ProOffer
      tabTitle={t('tabs.plan')}
      headline={t('pro.planTitle')}
      benefits={[
        { icon: 'sparkles-outline', text: t('pro.planBenefitFill') },
        { icon: 'swap-horizontal', text: t('pro.planBenefitSwap') },
        { icon: 'flash-outline', text: t('pro.planBenefitHighDay') },
      ]}
    />
  );
}
