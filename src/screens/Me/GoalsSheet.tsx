import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { GoalsForm } from '../../components/GoalsForm';
import { Footnote } from '../../components/Footnote';
import { Sheet } from '../../components/overlay/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useGoalsInput } from '../../hooks/useGoalsInput';
import { useOverlay, useUnsavedInputGuard } from '../../hooks/useOverlay';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { saveGoals } from '../../store/slices/settingsSlice';

export function GoalsSheet(): ReactElement {
  const { t, formatSignedKcal } = useFormatter();
  const dispatch = useAppDispatch();
  const { closeOverlay } = useOverlay();
  const today = useAppSelector(selectToday);
  const settings = useAppSelector(state => state.settings);
  const input = useGoalsInput(settings);
  useUnsavedInputGuard(input.isChanged);

  const submitForm = (): void => {
    const goals = input.validateInput();
    if (!goals) return;
    dispatch(saveGoals({ goals, today }));
    closeOverlay();
  };

  return (
    <Sheet
      title={t('goals.edit')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <GoalsForm input={input} />
      {settings.goalAdjustment !== 0 && (
        <Footnote
          message={t('goals.adjustmentHint', { kcal: formatSignedKcal(settings.goalAdjustment) })}
        />
      )}
    </Sheet>
  );
}
