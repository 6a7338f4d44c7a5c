import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Sheet } from '../../components/overlay/Sheet';
import { TextField } from '../../components/TextField';
import { AISLES } from '../../domain/catalogue';
import type { DateKey } from '../../domain/dates';
import { createUuid } from '../../domain/random';
import type { CustomGroceryItem } from '../../domain/userData';
import { ANIMATION_DURATION_MS } from '../../hooks/useAnimatedNumber';
import { useFormatter } from '../../hooks/useFormatter';
import { useNameInput } from '../../hooks/useNameInput';
import { useOverlay, useUnsavedInputGuard } from '../../hooks/useOverlay';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useServices } from '../../hooks/useServices';
import { useSingleCall } from '../../hooks/useSingleCall';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/sessionSelectors';
import { deleteCustomItem, saveCustomItem } from '../../store/slices/planSlice';

interface CustomItemSheetProps {
  weekStart: DateKey;
  /** The item to edit. Without it, the sheet adds one. */
  item?: CustomGroceryItem;
}

export function CustomItemSheet({ weekStart, item }: CustomItemSheetProps): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { getRandomNumber } = useServices();
  const { closeOverlay } = useOverlay();
  const showToast = useToast();
  const { reportRefusal } = usePlanFeedback();
  const isPro = useAppSelector(selectIsPro);
  const nameInput = useNameInput(item?.name);
  const [aisle, setAisle] = useState(item?.aisle ?? null);
  const nameFieldRef = useRef<TextInput>(null);
  useUnsavedInputGuard(nameInput.isChanged || (item !== undefined && aisle !== item.aisle));

  useEffect(() => {
    if (item) return;
    // On Android, `autoFocus` opens no keyboard in a modal that is still appearing.
    const timer = setTimeout(() => nameFieldRef.current?.focus(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [item]);

  const saveItem = useSingleCall((name: string) => {
    closeOverlay();
    if (!isPro) return reportRefusal('readOnly');
    const id = item?.id ?? createUuid(getRandomNumber);
    dispatch(
      saveCustomItem({ weekStart, item: { id, name, aisle, ticked: item?.ticked ?? false } }),
    );
    if (!item)
      showToast({
        message: t('grocery.itemAdded', { aisle: t(`aisles.${aisle ?? 'other'}`) }),
        tone: 'success',
      });
  });
  const submitForm = (): void => {
    const name = nameInput.validateInput();
    if (name !== null) saveItem(name);
  };
  const deleteItem = (deletedItem: CustomGroceryItem): void => {
    closeOverlay();
    if (!isPro) return reportRefusal('readOnly');
    dispatch(deleteCustomItem({ weekStart, id: deletedItem.id }));
    showToast({
      message: t('grocery.itemDeleted'),
      tone: 'success',
      onUndo: () => dispatch(saveCustomItem({ weekStart, item: deletedItem })),
    });
  };

  return (
    <Sheet
      title={item ? t('grocery.editItem') : t('grocery.addItem')}
      footer={
        <ButtonRow>
          {item && (
            <Button variant="danger" label={t('common.delete')} onPress={() => deleteItem(item)} />
          )}
          <Button label={item ? t('common.save') : t('common.add')} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <TextField
        label={t('common.name')}
        placeholder={t('grocery.itemPlaceholder')}
        value={nameInput.text}
        onChangeText={nameInput.setText}
        onSubmitEditing={submitForm}
        error={nameInput.error}
        ref={nameFieldRef}
      />
      <ChoiceChips
        label={t('grocery.aisle')}
        choices={[...AISLES, null]}
        value={aisle}
        getChoiceLabel={choice => t(`aisles.${choice ?? 'other'}`)}
        onChange={setAisle}
      />
    </Sheet>
  );
}
