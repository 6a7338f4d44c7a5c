import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { listRowStyles } from '../../components/ListRow';
import { describeMeal, MealSummary } from '../../components/meals/MealSummary';
import { Sheet } from '../../components/overlay/Sheet';
import { Touchable } from '../../components/Touchable';
import { catalogue } from '../../data/catalogue';
import { calculateIntake, createPlanEntry } from '../../domain/planEntry';
import type { PlanEntry, RecipeMeal } from '../../domain/planEntry';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useSeed } from '../../hooks/useSeed';
import { useSingleCall } from '../../hooks/useSingleCall';
import { useAppDispatch, useStateSnapshot } from '../../store/hooks';
import { findSwapMeals } from '../../store/plannerRequests';
import { updatePlanEntry } from '../../store/thunks/planThunks';

export function SwapSheet({ entry }: { entry: PlanEntry }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { closeOverlay } = useOverlay();
  const { reportChange } = usePlanFeedback();
  const snapshot = useStateSnapshot();
  const [seed] = useSeed();
  const [meals, setMeals] = useState(() => findSwapMeals(snapshot, entry, seed, []));
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  // After the last suggestions, the first ones show again.
  const showOtherMeals = (): void => {
    const shownIds = [...skippedIds, ...meals.map(meal => meal.recipeId)];
    const otherMeals = findSwapMeals(snapshot, entry, seed, shownIds);
    setSkippedIds(otherMeals.length > 0 ? shownIds : []);
    setMeals(otherMeals.length > 0 ? otherMeals : findSwapMeals(snapshot, entry, seed, []));
  };

  const swapMeal = useSingleCall((meal: RecipeMeal) => {
    closeOverlay();
    reportChange(
      dispatch(updatePlanEntry(entry, createPlanEntry(entry.id, meal, entry))),
      t('plan.swapped'),
    );
  });

  const openDietSettings = (): void => {
    closeOverlay();
    navigation.navigate('Diet');
  };

  return (
    <Sheet
      title={t('plan.swap')}
      caption={`${t('plan.swapFor', { name: formatter.getMealName(entry) })}\n${formatter.formatIntake(calculateIntake([entry], catalogue))}`}
      footer={
        meals.length > 0 && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('plan.swapMore')}
            onPress={showOtherMeals}
          />
        )
      }
    >
      {meals.length === 0 ? (
        <EmptyState
          icon="swap-horizontal"
          title={t('plan.swapNoneTitle')}
          message={t('plan.swapNone')}
          isCompact
        >
          <Button label={t('diet.title')} onPress={openDietSettings} />
        </EmptyState>
      ) : (
        <ListGroup>
          {meals.map(meal => (
            <Touchable
              key={meal.recipeId}
              label={describeMeal(meal, formatter)}
              onPress={() => swapMeal(meal)}
              style={listRowStyles.row}
            >
              <MealSummary meal={meal} />
              <Icon name="swap-horizontal" color="primary" />
            </Touchable>
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
