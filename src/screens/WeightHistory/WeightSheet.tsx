import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { NumberField } from '../../components/NumberField';
import { Sheet } from '../../components/overlay/Sheet';
import { WEIGHT_RULE } from '../../domain/numberInput';
import type { WeightEntry } from '../../domain/userData';
import { useFormatter } from '../../hooks/useFormatter';
import { useNumberInput } from '../../hooks/useNumberInput';
import { useOverlay, useUnsavedInputGuard } from '../../hooks/useOverlay';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector, useStateSnapshot } from '../../store/hooks';
import { selectWeightOnDate } from '../../store/selectors/progressSelectors';
import { selectToday } from '../../store/selectors/sessionSelectors';
import { deleteWeight, saveWeight } from '../../store/slices/weightsSlice';
import { MonthCalendar } from './MonthCalendar';

/** Corrects or deletes `entry`. Without it, adds a weight on a date up to today. */
export function WeightSheet({ entry }: { entry?: WeightEntry }): ReactElement {
  const { t, formatDate, formatBodyWeight } = useFormatter();
  const dispatch = useAppDispatch();
  const { closeOverlay } = useOverlay();
  const showToast = useToast();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState(entry?.date ?? today);
  // A snapshot, so that the closing sheet does not name the weight that it has just saved.
  const replacedEntry = selectWeightOnDate(useStateSnapshot(), date);
  const input = useNumberInput(WEIGHT_RULE, entry?.kg);
  useUnsavedInputGuard(input.isChanged);

  const submitForm = (): void => {
    const kg = input.validateInput();
    if (kg === null) return;
    dispatch(saveWeight({ date, kg }));
    closeOverlay();
    showToast({
      message: t('weight.saved'),
      tone: 'success',
      onUndo: replacedEntry && (() => dispatch(saveWeight(replacedEntry))),
    });
  };
  const deleteEntry = (deletedEntry: WeightEntry): void => {
    dispatch(deleteWeight(deletedEntry.date));
    closeOverlay();
    showToast({
      message: t('weight.deleted'),
      tone: 'success',
      onUndo: () => dispatch(saveWeight(deletedEntry)),
    });
  };

  return (
    <Sheet
      title={entry ? t('weight.title') : t('weight.add')}
      caption={formatDate(date)}
      footer={
        <ButtonRow>
          {entry && (
            <Button
              variant="danger"
              label={t('common.delete')}
              onPress={() => deleteEntry(entry)}
            />
          )}
          <Button label={t('common.save')} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <NumberField label={t('weight.weight')} input={input} onSubmitEditing={submitForm} />
      {!entry && (
        <Footnote
          message={
            replacedEntry
              ? t('weight.replaces', { weight: formatBodyWeight(replacedEntry.kg) })
              : t('weight.noneOnDate')
          }
        />
      )}
      {!entry && <MonthCalendar selectedDate={date} maxDate={today} onChange={setDate} />}
    </Sheet>
  );
}
