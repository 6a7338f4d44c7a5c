import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlay/Dialog';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useSingleCall } from '../../hooks/useSingleCall';
import type { RepeatMode } from '../../store/thunks/planThunks';
import { useRepeatLastWeek } from './useRepeatLastWeek';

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
