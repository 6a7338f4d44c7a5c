import type { ReactElement } from 'react';
import { Deferred } from '../../components/Deferred';
import { IconButton } from '../../components/IconButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { getWeekStart } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useSeed } from '../../hooks/useSeed';
import { useWeekLabel } from '../../hooks/useWeekLabel';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectSelectedDate } from '../../store/selectors/sessionSelectors';
import { PlannerOptionsSheet } from './PlannerOptionsSheet';
import { PreviewList } from './PreviewList';

export function FillPlanScreen({ route }: ScreenProps<'FillPlan'>): ReactElement {
  const { scope, dates } = route.params;
  const { t, formatLongDate } = useFormatter();
  const { openOverlay } = useOverlay();
  const selectedDate = useAppSelector(selectSelectedDate);
  const weekLabel = useWeekLabel(getWeekStart(selectedDate));
  const options = useAppSelector(state => state.settings.plannerOptions);
  const [seed, changeSeed] = useSeed();

  return (
    <Screen>
      <StackHeader
        title={t(`fill.${scope}`)}
        caption={scope === 'day' ? formatLongDate(selectedDate) : weekLabel}
      >
        <IconButton
          icon="options-outline"
          label={t('fill.options')}
          onPress={() => openOverlay(<PlannerOptionsSheet />)}
        />
      </StackHeader>
      <Deferred placeholder={<LoadingIndicator />}>
        <PreviewList dates={dates} options={options} seed={seed} onChangeSeed={changeSeed} />
      </Deferred>
    </Screen>
  );
}
