import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { DiscardDialog } from '../../components/overlay/DiscardDialog';
import { AddToPlanSheet } from '../../components/plan/AddToPlanSheet';
import type { Recipe } from '../../domain/catalogue';
import type { DateKey } from '../../domain/dates';
import type { RecipeEntry } from '../../domain/planEntry';
import { isSameServing } from '../../domain/scaling';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCookedMark } from '../../hooks/useCookedMark';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useOverlay } from '../../hooks/useOverlay';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { updatePlanEntry } from '../../store/thunks/planThunks';
import type { ServingEditor } from './useServingEditor';

function SaveEntryButton({
  entry,
  editor,
}: {
  entry: RecipeEntry;
  editor: ServingEditor;
}): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { reportChange } = usePlanFeedback();
  const isChanged = !isSameServing(entry, editor.serving);
  useLeaveConfirmation(isChanged, ({ confirmLeave, cancelLeave }) => (
    <DiscardDialog onDiscard={confirmLeave} onKeepEditing={cancelLeave} />
  ));

  const saveEntry = (): void => {
    reportChange(
      dispatch(updatePlanEntry(entry, { ...entry, ...editor.serving })),
      t('plan.saved'),
    );
  };
  return (
    <Button
      label={t('common.save')}
      isDisabled={!isChanged || editor.isTargetInvalid}
      onPress={saveEntry}
    />
  );
}

interface MealActionsProps {
  recipe: Recipe;
  entry: RecipeEntry | undefined;
  planDate: DateKey | undefined;
  editor: ServingEditor;
}

export function MealActions({ recipe, entry, planDate, editor }: MealActionsProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { openOverlay } = useOverlay();
  const { isLargeText } = useLayout();
  const isPro = useAppSelector(selectIsPro);
  const { isCooked, isReadOnly, setCooked } = useCookedMark(recipe.id, entry);

  const addToPlan = (): void => {
    if (!isPro) return navigation.navigate('Paywall');
    // From the meal picker, adding a meal returns to the plan.
    const onAdded = planDate === undefined ? undefined : () => navigation.popToTop();
    openOverlay(
      <AddToPlanSheet recipe={recipe} serving={editor.serving} date={planDate} onAdded={onAdded} />,
    );
  };

  if (isReadOnly) {
    return (
      <Button
        label={t('pro.unlock')}
        icon="lock-open-outline"
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={isCooked ? t('meal.cooked') : t('meal.markCooked')}
        icon={isCooked ? 'checkmark-circle' : 'checkmark-circle-outline'}
        isIconOnly={isLargeText}
        onPress={() => setCooked(!isCooked)}
      />
      {entry ? (
        <SaveEntryButton entry={entry} editor={editor} />
      ) : (
        <Button
          label={t('meal.addToPlan')}
          icon={isPro ? 'add' : 'lock-closed-outline'}
          isDisabled={editor.isTargetInvalid}
          onPress={addToPlan}
        />
      )}
    </ButtonRow>
  );
}
