import { useState } from 'react';
import type { ReactElement } from 'react';
import { addCalendarDays, DAYS_PER_WEEK, getWeekStart } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import { MAX_ENTRIES_PER_DAY } from '../../domain/planEntry';
import type { Slot } from '../../domain/planEntry';
import { toggleItem } from '../../domain/toggleItem';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useSingleCall } from '../../hooks/useSingleCall';
import { useAppSelector } from '../../store/hooks';
import { selectSelectedDate } from '../../store/selectors/sessionSelectors';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { Column } from '../Flex';
import { FieldError } from '../TextField';
import { DayPicker } from './DayPicker';
import { SlotChips } from './SlotChips';

interface PositionSheetProps {
  title: string;
  caption: string;
  confirmLabel: string;
  initialDate?: DateKey;
  /** The slot to use until the user picks one. `date` is the first selected day. */
  getDefaultSlot: (date: DateKey | undefined) => Slot;
  /** Set when moving an entry, which takes exactly one day. */
  movedEntryId?: string;
  /** `dates` is sorted and not empty. */
  onConfirm: (dates: DateKey[], slot: Slot) => void;
}

/** Asks for the days and the slot to which a meal is added, copied or moved. */
export function PositionSheet({
  title,
  caption,
  confirmLabel,
  initialDate,
  getDefaultSlot,
  movedEntryId,
  onConfirm,
}: PositionSheetProps): ReactElement {
  const { t } = useFormatter();
  const { closeOverlay } = useOverlay();
  const selectedDate = useAppSelector(selectSelectedDate);
  const [dates, setDates] = useState(initialDate ? [initialDate] : []);
  const [weekStart, setWeekStart] = useState(getWeekStart(initialDate ?? selectedDate));
  const [chosenSlot, setChosenSlot] = useState<Slot | null>(null);
  const [error, setError] = useState<string | null>(null);
  const isSingleDay = movedEntryId !== undefined;

  const slot = chosenSlot ?? getDefaultSlot(dates[0]);

  // Clears the selection, so that nothing is added to a day that is out of view.
  const shiftWeek = (weekCount: number): void => {
    setWeekStart(addCalendarDays(weekStart, weekCount * DAYS_PER_WEEK));
    setDates([]);
  };
  const pressDate = (date: DateKey, isFull: boolean): void => {
    if (isFull && !dates.includes(date))
      return setError(t('plan.dayFull', { max: MAX_ENTRIES_PER_DAY }));
    setError(null);
    setDates(isSingleDay ? [date] : toggleItem(dates, date).sort());
  };
  const confirmPosition = useSingleCall(() => {
    closeOverlay();
    onConfirm(dates, slot);
  });
  const submitForm = (): void =>
    dates.length > 0 ? confirmPosition() : setError(t('plan.chooseDay'));

  return (
    <Sheet
      title={title}
      caption={caption}
      footer={<Button label={confirmLabel} onPress={submitForm} />}
    >
      <Column gap="xs">
        <DayPicker
          weekStart={weekStart}
          onShiftWeek={shiftWeek}
          selectedDates={dates}
          role={isSingleDay ? 'radio' : 'checkbox'}
          movedEntryId={movedEntryId}
          onPressDate={pressDate}
        />
        {error !== null && <FieldError message={error} />}
      </Column>
      <SlotChips slot={slot} onChange={setChosenSlot} />
    </Sheet>
  );
}
