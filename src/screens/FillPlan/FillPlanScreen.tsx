import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenFooter, useContentStyle } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { calculateDayGoal } from '../../domain/dayGoal';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useSeed } from '../../hooks/useSeed';
import { useSingleCall } from '../../hooks/useSingleCall';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector, useStateSnapshot } from '../../store/hooks';
import { buildPlanPreview } from '../../store/plannerRequests';
import { addPlanEntries } from '../../store/thunks/planThunks';
import { PlannerOptionsSheet } from './PlannerOptionsSheet';
import { PreviewDay } from './PreviewDay';
import { PreviewSummary } from './PreviewSummary';

export function FillPlanScreen({ route, navigation }: ScreenProps<'FillPlan'>): ReactElement {
  const { scope, dates } = route.params;
  const { t, formatIntake } = useFormatter();
  const dispatch = useAppDispatch();
  const contentStyle = useContentStyle();
  const { openOverlay } = useOverlay();
  const { reportChange } = usePlanFeedback();
  const snapshot = useStateSnapshot();
  const options = useAppSelector(state => state.settings.plannerOptions);
  const [seed, changeSeed] = useSeed();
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

  const goal = formatIntake(calculateDayGoal(snapshot.settings, false));
  return (
    <Screen>
      <StackHeader title={t(`fill.${scope}`)} caption={goal}>
        <IconButton
          icon="options-outline"
          label={t('fill.options')}
          onPress={() => openOverlay(<PlannerOptionsSheet />)}
        />
      </StackHeader>
      <FlatList
        data={preview.days.filter(day => day.entries.length > 0)}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <PreviewDay day={item} preview={preview} />}
        initialNumToRender={2}
        ListHeaderComponent={<PreviewSummary preview={preview} />}
        ListEmptyComponent={
          <EmptyState
            icon="nutrition-outline"
            title={t('plan.emptyDayTitle')}
            message={t('diet.description')}
          >
            <Button
              variant="secondary"
              label={t('diet.title')}
              onPress={() => navigation.replace('Diet')}
            />
          </EmptyState>
        }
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
              label={t('fill.tryAnother')}
              onPress={changeSeed}
            />
            <Button label={t('fill.usePlan')} onPress={applyPlan} />
          </ButtonRow>
        )}
      </ScreenFooter>
    </Screen>
  );
}
