import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { CenteredScrollView } from '../../components/CenteredScrollView';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFooter, useContentStyle } from '../../components/Screen';
import type { DateKey } from '../../domain/dates';
import type { PlannerOptions } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useSingleCall } from '../../hooks/useSingleCall';
import { useAppDispatch, useStateSnapshot } from '../../store/hooks';
import { buildPlanPreview } from '../../store/plannerRequests';
import { addPlanEntries } from '../../store/thunks/planThunks';
import { PreviewDay } from './PreviewDay';
import { PreviewSummary } from './PreviewSummary';

interface PreviewListProps {
  dates: DateKey[];
  options: PlannerOptions;
  seed: number;
  onChangeSeed: () => void;
}

/** Runs the planner for `dates`, and shows its result above the buttons that accept or replace it. */
export function PreviewList({
  dates,
  options,
  seed,
  onChangeSeed,
}: PreviewListProps): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isLargeText } = useLayout();
  const contentStyle = useContentStyle();
  const { reportChange } = usePlanFeedback();
  const snapshot = useStateSnapshot();
  const preview = useMemo(
    () => buildPlanPreview(snapshot, dates, options, seed),
    [dates, options, seed, snapshot],
  );
  const { newEntries } = preview;

  const applyPlan = useSingleCall(() => {
    reportChange(
      dispatch(addPlanEntries(newEntries)),
      t('fill.applied', { count: newEntries.length }),
    );
    navigation.goBack();
  });

  const plannedDays = preview.days.filter(day => day.entries.length > 0);
  if (plannedDays.length === 0) {
    return (
      <CenteredScrollView>
        <EmptyState
          icon="nutrition-outline"
          title={t('plan.emptyDayTitle')}
          message={t(`fill.causes.${preview.shortfall?.cause ?? 'exclusions'}`)}
        >
          <Button label={t('diet.title')} onPress={() => navigation.replace('Diet')} />
        </EmptyState>
      </CenteredScrollView>
    );
  }

  return (
    <>
      <FlatList
        data={plannedDays}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <PreviewDay day={item} preview={preview} />}
        initialNumToRender={2}
        ListHeaderComponent={<PreviewSummary preview={preview} />}
        contentContainerStyle={contentStyle}
      />
      <ScreenFooter>
        {newEntries.length === 0 ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="refresh"
              isIconOnly={isLargeText}
              label={t('fill.tryAnother')}
              onPress={onChangeSeed}
            />
            <Button label={t('fill.usePlan')} onPress={applyPlan} />
          </ButtonRow>
        )}
      </ScreenFooter>
    </>
  );
}
