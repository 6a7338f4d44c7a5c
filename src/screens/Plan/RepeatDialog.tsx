import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlay/Dialog';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { usePlanFeedback } from '../../hooks/usePlanFeedback';
import { useSingleCall } from '../../hooks/useSingleCall';
import { useAppDispatch } from '../../store/hooks';
import { repeatLastWeek } from '../../store/thunks/planThunks';

type RepeatMode = 'add' | 'replace';

/** Returns a function that copies last week and reports how many entries it copied and skipped. */
export function useRepeatLastWeek(): (mode: RepeatMode) => void {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { reportChange } = usePlanFeedback();
  return mode => {
    const { result, addedCount, skippedCount } = dispatch(repeatLastWeek(mode));
    const copied = t('plan.repeated', { count: addedCount });
    reportChange(
      result,
      skippedCount === 0 ? copied : `${copied} ${t('plan.skipped', { count: skippedCount })}`,
    );
  };
}

export function RepeatDialog(): ReactElement {
  const { t } = useFormatter();
  const { closeOverlay } = useOverlay();
  const copyLastWeek = useRepeatLastWeek();
  const confirmMode = useSingleCall((mode: RepeatMode) => {
    closeOverlay();
    copyLastWeek(mode);
  });
  return (
    <Dialog icon="repeat" title={t('plan.repeat')} message={t('plan.repeatQuestion')}>
      <Button label={t('common.cancel')} variant="secondary" onPress={closeOverlay} />
      <Button label={t('plan.replace')} variant="danger" onPress={() => confirmMode('replace')} />
      <Button label={t('common.add')} onPress={() => confirmMode('add')} />
    </Dialog>
  );
}
