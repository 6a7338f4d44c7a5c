import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Button } from '../Button';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Dialog
      icon="create-outline"
      tone="warning"
      title={t('discard.title')}
      message={t('discard.message')}
    >
      <Button label={t('discard.confirm')} variant="danger" onPress={onDiscard} />
      <Button label={t('discard.cancel')} onPress={onKeepEditing} />
    </Dialog>
  );
}
