import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';
import type { DateKey } from '../../domain/dates';
import { QUICK_KCAL_RULE, QUICK_PROTEIN_RULE } from '../../domain/numberInput';
import type { QuickEntry, QuickMeal, Slot } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useNameInput } from '../../hooks/useNameInput';
import { useNumberInput } from '../../hooks/useNumberInput';
import { useOverlay, useUnsavedInputGuard } from '../../hooks/useOverlay';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useSingleCall } from '../../hooks/useSingleCall';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addPlanEntries, updatePlanEntry } from '../../store/thunks/planThunks';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { layoutStyles } from '../layoutStyles';
import { NumberField } from '../NumberField';
import { Sheet } from '../overlay/Sheet';
import { Column, Row } from '../Flex';
import { TextField } from '../TextField';
import { SlotChips } from './SlotChips';

interface QuickEntrySheetProps {
  date: DateKey;
  /** The entry to edit. Without it, the sheet adds one. */
  entry?: QuickEntry;
  onSaved?: () => void;
}

export function QuickEntrySheet({ date, entry, onSaved }: QuickEntrySheetProps): ReactElement {
  const { t, formatInputValue, formatLongDate, formatWeekdayList } = useFormatter();
  const dispatch = useAppDispatch();
  const { closeOverlay } = useOverlay();
  const { reportChange } = usePlanFeedback();
  const recentMeals = useAppSelector(state => state.recentQuickMeals);
  const nameInput = useNameInput(entry?.name);
  const kcalInput = useNumberInput(QUICK_KCAL_RULE, entry?.kcal);
  const proteinInput = useNumberInput(QUICK_PROTEIN_RULE, entry?.protein);
  const [slot, setSlot] = useState<Slot>(entry?.slot ?? 'snack');
  const isSlotChanged = entry !== undefined && slot !== entry.slot;
  useUnsavedInputGuard(
    nameInput.isChanged || kcalInput.isChanged || proteinInput.isChanged || isSlotChanged,
  );
  const nameFieldRef = useRef<TextInput>(null);
  const kcalFieldRef = useRef<TextInput>(null);
  const proteinFieldRef = useRef<TextInput>(null);

  const { isLargeText } = useLayout();
  const numberFieldStyle = isLargeText ? styles.fullWidth : layoutStyles.fill;

  const fillFields = (meal: QuickMeal): void => {
    nameInput.setText(meal.name);
    kcalInput.setText(formatInputValue(meal.kcal));
    proteinInput.setText(formatInputValue(meal.protein));
  };
  const saveMeal = useSingleCall((meal: QuickMeal) => {
    closeOverlay();
    if (entry) {
      reportChange(dispatch(updatePlanEntry(entry, { ...entry, ...meal, slot })), t('plan.saved'));
    } else {
      reportChange(
        dispatch(addPlanEntries([{ ...meal, date, slot }])),
        t('plan.added', { days: formatWeekdayList([date]) }),
      );
    }
    onSaved?.();
  });
  const submitForm = (): void => {
    const name = nameInput.validateInput();
    const kcal = kcalInput.validateInput();
    const protein = proteinInput.validateInput();
    if (name === null) return nameFieldRef.current?.focus();
    if (kcal === null) return kcalFieldRef.current?.focus();
    if (protein === null) return proteinFieldRef.current?.focus();
    saveMeal({ kind: 'quick', name, kcal, protein });
  };

  return (
    <Sheet
      title={t('quickEntry.title')}
      caption={formatLongDate(date)}
      footer={<Button label={entry ? t('common.save') : t('common.add')} onPress={submitForm} />}
    >
      <TextField
        label={t('common.name')}
        placeholder={t('quickEntry.namePlaceholder')}
        value={nameInput.text}
        onChangeText={nameInput.setText}
        error={nameInput.error}
        ref={nameFieldRef}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => kcalFieldRef.current?.focus()}
      />
      <Row wrap style={styles.numberFields}>
        <Column style={numberFieldStyle}>
          <NumberField
            label={t('common.calories')}
            input={kcalInput}
            ref={kcalFieldRef}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => proteinFieldRef.current?.focus()}
          />
        </Column>
        <Column style={numberFieldStyle}>
          <NumberField label={t('common.protein')} input={proteinInput} ref={proteinFieldRef} />
        </Column>
      </Row>
      <SlotChips slot={slot} onChange={setSlot} />
      {!entry && recentMeals.length > 0 && (
        <Column gap="xs">
          <AppText variant="label" color="textMuted">
            {t('quickEntry.recent')}
          </AppText>
          <Row wrap gap="xs">
            {recentMeals.map(meal => (
              <Chip
                key={meal.name}
                role="button"
                icon="time-outline"
                label={meal.name}
                onPress={() => fillFields(meal)}
              />
            ))}
          </Row>
        </Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  numberFields: { alignItems: 'flex-start' },
  fullWidth: { width: '100%' },
});
