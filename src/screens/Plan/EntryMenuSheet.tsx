import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { PositionSheet } from '../../components/plan/PositionSheet';
import type { DateKey } from '../../domain/dates';
import type { PlanEntry, Slot } from '../../domain/planEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useSingleCall } from '../../hooks/useSingleCall';
import { useAppDispatch } from '../../store/hooks';
import { addPlanEntries, removePlanEntry, updatePlanEntry } from '../../store/thunks/planThunks';
import { SwapSheet } from './SwapSheet';

export function EntryMenuSheet({ entry }: { entry: PlanEntry }): ReactElement {
  const { t, getMealName, formatLongDate, formatWeekdayList } = useFormatter();
  const dispatch = useAppDispatch();
  const { openOverlay, closeOverlay } = useOverlay();
  const { reportChange } = usePlanFeedback();
  const name = getMealName(entry);

  const moveEntry = ([date = entry.date]: DateKey[], slot: Slot): void =>
    reportChange(
      dispatch(updatePlanEntry(entry, { ...entry, date, slot })),
      t('plan.moved', { days: formatWeekdayList([date]) }),
    );
  const copyEntry = (dates: DateKey[], slot: Slot): void =>
    reportChange(
      dispatch(addPlanEntries(dates.map(date => ({ ...entry, date, slot })))),
      t('plan.added', { days: formatWeekdayList(dates) }),
    );
  const removeEntry = useSingleCall(() => {
    closeOverlay();
    reportChange(dispatch(removePlanEntry(entry)), t('plan.removed'));
  });

  const openMoveSheet = (): void =>
    openOverlay(
      <PositionSheet
        title={t('plan.move')}
        caption={name}
        confirmLabel={t('plan.move')}
        initialDate={entry.date}
        getDefaultSlot={() => entry.slot}
        movedEntryId={entry.id}
        onConfirm={moveEntry}
      />,
    );
  const openCopySheet = (): void =>
    openOverlay(
      <PositionSheet
        title={t('plan.copy')}
        caption={name}
        confirmLabel={t('plan.copy')}
        getDefaultSlot={() => entry.slot}
        onConfirm={copyEntry}
      />,
    );

  return (
    <Sheet title={name} caption={`${formatLongDate(entry.date)} · ${t(`slots.${entry.slot}`)}`}>
      <ListGroup>
        {!entry.cooked && (
          <ListRow
            icon="swap-horizontal"
            label={t('plan.swap')}
            onPress={() => openOverlay(<SwapSheet entry={entry} />)}
          />
        )}
        <ListRow icon="arrow-redo-outline" label={t('plan.move')} onPress={openMoveSheet} />
        <ListRow icon="copy-outline" label={t('plan.copy')} onPress={openCopySheet} />
        <ListRow
          icon="trash-outline"
          label={t('plan.remove')}
          isDestructive
          onPress={removeEntry}
        />
      </ListGroup>
    </Sheet>
  );
}
